import { requireNativeModule } from 'expo';

import type { AndroidSystemPort } from '../ports/android';
import type { Shortcut } from '../ports/links';

export interface AndroidModule extends AndroidSystemPort {
  setShortcuts(shortcuts: Shortcut[]): Promise<void>;
  /** The grant lasts until the phone restarts, so repeat it before each drawing. */
  grantWidgetImagesToLauncher(): Promise<void>;
}

/** Loads the Kotlin module in modules/tickfold-android. It throws on iOS. */
export function loadAndroidModule(): AndroidModule {
  return requireNativeModule<AndroidModule>('TickfoldAndroid');
}
