import './device/pluralRules';

import { registerRootComponent } from 'expo';
import { preventAutoHideAsync } from 'expo-splash-screen';
import { Platform } from 'react-native';
import {
  registerWidgetConfigurationScreen,
  registerWidgetTaskHandler,
} from 'react-native-android-widget';

import { App, AppShell, createRuntime } from './App';
import { loadAndroidModule } from './device/androidModule';
import { createPhoneDevice } from './device/phoneDevice';
import type { Device } from './ports/device';
import type { Runtime } from './services/runtime';
import { WidgetHost } from './widget/widgetHost';
import { WidgetSetupScreen } from './widget/WidgetSetupScreen';

type EntryParts = Pick<Device, 'files' | 'loadCloud'>;

function startAndroidRuntime(entryParts: EntryParts): Runtime {
  const system = loadAndroidModule();
  const widgets = new WidgetHost(() => system.grantWidgetImagesToLauncher());
  const runtime = createRuntime(createPhoneDevice({ ...entryParts, android: { system, widgets } }));

  registerWidgetTaskHandler(widgets.createTaskHandler(runtime));
  registerWidgetConfigurationScreen(({ widgetInfo, setResult }) => (
    <AppShell runtime={runtime}>
      <WidgetSetupScreen widgetId={String(widgetInfo.widgetId)} onFinish={setResult} />
    </AppShell>
  ));
  return runtime;
}

/** Registers the app with Android or iOS. Both phone entry points call this. */
export function registerPhoneApp(entryParts: EntryParts): void {
  void preventAutoHideAsync();

  const runtime =
    Platform.OS === 'android'
      ? startAndroidRuntime(entryParts)
      : createRuntime(createPhoneDevice({ ...entryParts, android: null }));
  registerRootComponent(() => <App runtime={runtime} />);
}
