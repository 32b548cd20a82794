import './page.css';

import { registerRootComponent } from 'expo';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useStore } from 'zustand';

import { createBrowserDevice } from './browserDevice';
import { installBrowserShims } from './browserShims';
import { App, AppShell, createRuntime } from '../../src/App';
import { runAction } from '../../src/store/toasts';
import { insertSampleNotes } from '../sample/sampleNotes';
import { DevicePanel } from './panel/DevicePanel';
import { WidgetSetupScreen } from '../../src/widget/WidgetSetupScreen';
import { linkSampleNotes } from '../sample/sampleLinks';

installBrowserShims();

const query = new URLSearchParams(location.search);
const { device, simulator } = createBrowserDevice(
  query.get('platform') === 'ios' ? 'ios' : 'android',
);
const runtime = createRuntime(device);

// Browser tests drive the simulated phone through this global.
Object.assign(window, { simulator });

const launchLink = query.get('link');
if (launchLink) simulator.links.sendIntent({ type: 'link', url: launchLink });
if (query.has('sample')) {
  runAction(async () => {
    const services = await runtime.getServices();
    const wasEmpty = await insertSampleNotes(
      services,
      Number(query.get('sample')),
      Number(query.get('seed') ?? 1),
    );
    if (wasEmpty && query.has('linked'))
      await linkSampleNotes(services, Number(query.get('linked')));
  });
}

simulator.android.onWidgetAdded = async (widgetId) => {
  const { widgets } = await runtime.getServices();
  await widgets?.registerAddedWidget(widgetId);
  widgets?.redrawWidgets();
};

function Preview(): ReactNode {
  const direction = useStore(simulator.system.store, (state) => state.direction);
  const setupWidgetId = useStore(simulator.android.store, (state) => state.setupWidgetId);
  return (
    <>
      <main className="phone">
        <View {...{ dir: direction }} style={{ flex: 1 }}>
          {setupWidgetId === null ? (
            <App runtime={runtime} />
          ) : (
            <AppShell runtime={runtime}>
              <WidgetSetupScreen
                widgetId={setupWidgetId}
                onFinish={() => simulator.android.store.setState({ setupWidgetId: null })}
              />
            </AppShell>
          )}
        </View>
      </main>
      <DevicePanel simulator={simulator} />
    </>
  );
}

registerRootComponent(Preview);
