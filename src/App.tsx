import { QueryClientProvider } from '@tanstack/react-query';
import { type ReactNode, useEffect, useState } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';
import { useStore } from 'zustand';

import { AppFrame } from './components/AppFrame';
import { LockGate } from './components/lock/LockGate';
import { OverlayHost } from './components/OverlayHost';
import { useLayoutDirection } from './hooks/useLayoutDirection';
import { AppNavigator } from './navigation/AppNavigator';
import type { Device } from './ports/device';
import { RecoveryScreen } from './screens/recovery/RecoveryScreen';
import { Runtime } from './services/runtime';
import type { Services } from './services/services';
import { RuntimeContext, ServicesContext } from './store/contexts';
import { createQueryClient, invalidateOnChange } from './store/queryClient';
import { reportError } from './store/toasts';

/** Leaves the database queue to the first screen's reads. */
const BACKGROUND_WORK_DELAY_MS = 300;

export function createRuntime(device: Device): Runtime {
  const runtime = new Runtime(device, reportError);
  runtime.startServices();
  return runtime;
}

function ReadyApp({ services, children }: { services: Services; children: ReactNode }): ReactNode {
  const [queryClient] = useState(createQueryClient);
  const direction = useLayoutDirection(services);
  const theme = useStore(services.settings, (settings) => settings.theme);

  useEffect(() => invalidateOnChange(queryClient, services.database), [queryClient, services]);
  useEffect(() => services.device.system.applyTheme(theme), [services, theme]);

  useEffect(() => {
    const timer = setTimeout(services.startBackgroundWork, BACKGROUND_WORK_DELAY_MS);
    return () => clearTimeout(timer);
  }, [services]);

  return (
    <ServicesContext value={services}>
      <QueryClientProvider client={queryClient}>
        <AppFrame theme={theme} direction={direction}>
          <LockGate>{children}</LockGate>
        </AppFrame>
      </QueryClientProvider>
    </ServicesContext>
  );
}

export function App({ runtime }: { runtime: Runtime }): ReactNode {
  const intents = useStore(runtime.store, (state) =>
    state.status === 'ready' ? state.services.intents : undefined,
  );

  useEffect(() => intents?.listenForIntents(), [intents]);
  useEffect(() => intents?.listenForNotificationTaps(), [intents]);

  return (
    <AppShell runtime={runtime}>
      <AppNavigator />
    </AppShell>
  );
}

/** The providers, start-up states and lock. The widget's setup screen is a second root inside one. */
export function AppShell({
  runtime,
  children,
}: {
  runtime: Runtime;
  children: ReactNode;
}): ReactNode {
  const state = useStore(runtime.store);

  useEffect(() => {
    if (state.status !== 'starting') runtime.device.system.hideSplash();
  }, [runtime, state.status]);

  return (
    <RuntimeContext value={runtime}>
      <GestureHandlerRootView>
        <SafeAreaProvider initialMetrics={initialWindowMetrics}>
          <KeyboardProvider>
            {state.status === 'ready' && <ReadyApp services={state.services}>{children}</ReadyApp>}
            {state.status === 'failed' && (
              <AppFrame theme="system" direction={runtime.device.system.getLayoutDirection()}>
                <OverlayHost>
                  <RecoveryScreen runtime={runtime} error={state.error} />
                </OverlayHost>
              </AppFrame>
            )}
          </KeyboardProvider>
        </SafeAreaProvider>
      </GestureHandlerRootView>
    </RuntimeContext>
  );
}
