import { requireNativeModule } from 'expo';

import type { AndroidSystemPort } from '../ports/android';

export interface AndroidModule extends AndroidSystemPort {
  /** The grant lasts until the phone restarts, so repeat it before each drawing. */
  grantWidgetImagesToLauncher(): Promise<void>;
}

/** Loads the Kotlin module in modules/tickfold-android. It throws on iOS. */
export function loadAndroidModule(): AndroidModule {
  return requireNativeModule<AndroidModule>('TickfoldAndroid');
}
