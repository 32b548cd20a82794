import './device/pluralRules';

import { registerRootComponent } from 'expo';
import { preventAutoHideAsync } from 'expo-splash-screen';

import { App, createRuntime } from './App';
import type { Device } from './ports/device';

/** Registers the app with Android or iOS. Both phone entry points call this. */
export function registerPhoneApp(device: Device): void {
  void preventAutoHideAsync();

  const runtime = createRuntime(device);
  registerRootComponent(() => <App runtime={runtime} />);
}
