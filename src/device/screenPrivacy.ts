import * as ScreenCapture from 'expo-screen-capture';
import { Platform } from 'react-native';

export async function setScreenPrivacy(isPrivate: boolean): Promise<void> {
  if (Platform.OS === 'ios') {
    await (isPrivate
      ? ScreenCapture.enableAppSwitcherProtectionAsync(1)
      : ScreenCapture.disableAppSwitcherProtectionAsync());
    return;
  }

  // The library ignores a repeated call, though a recreated activity has lost the flag.
  await ScreenCapture.allowScreenCaptureAsync();
  if (isPrivate) await ScreenCapture.preventScreenCaptureAsync();
}
