import { getLocales } from 'expo-localization';
import { ExpoSpeechRecognitionModule as recognizer } from 'expo-speech-recognition';
import { Platform } from 'react-native';

import { matchLanguageTag } from '../model/languages';
import type { SpeechPort } from '../ports/capture';

/** Before Android 13 there is no continuous mode, and on-device recognition is only a hint. */
const IS_BEFORE_ANDROID_13 = Platform.OS === 'android' && Platform.Version < 33;

export const speech: SpeechPort = {
  async chooseRecognizer(preferredTag) {
    // The call rejects on a phone whose recogniser cannot list its languages.
    const { locales, installedLocales } = await recognizer
      .getSupportedLocales({})
      .catch(() => ({ locales: [], installedLocales: [] }));
    const canRunOnDevice = !IS_BEFORE_ANDROID_13 && recognizer.supportsOnDeviceRecognition();
    const installedTag = canRunOnDevice
      ? matchLanguageTag(preferredTag, installedLocales)
      : undefined;
    if (!installedTag)
      return {
        languageTag: matchLanguageTag(preferredTag, locales) ?? preferredTag,
        isOnDevice: false,
      };

    // iOS vouches only for the phone's own language, and silently uses its servers for any other.
    return {
      languageTag: installedTag,
      isOnDevice: Platform.OS !== 'ios' || installedTag === getLocales()[0].languageTag,
    };
  },

  async requestPermission(isOnDevice) {
    const response = await (isOnDevice
      ? recognizer.requestMicrophonePermissionsAsync()
      : recognizer.requestPermissionsAsync());
    return response.granted;
  },

  startListening({ languageTag, isOnDevice, onResult, onEnd }) {
    let errorCode: string | null = null;
    const removeListeners = (): void =>
      subscriptions.forEach((subscription) => subscription.remove());
    const subscriptions = [
      recognizer.addListener('result', ({ results, isFinal }) =>
        onResult(results[0]?.transcript ?? '', isFinal),
      ),
      recognizer.addListener('error', ({ error }) => (errorCode = error)),
      recognizer.addListener('end', () => {
        removeListeners();
        onEnd(errorCode);
      }),
    ];

    recognizer.start({
      lang: languageTag,
      interimResults: true,
      addsPunctuation: true,
      continuous: !IS_BEFORE_ANDROID_13,
      requiresOnDeviceRecognition: isOnDevice,
    });
    return () => {
      removeListeners();
      recognizer.abort();
    };
  },
};
