import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

import type { ExpoConfig } from 'expo/config';

import en from './src/i18n/locales/en.json';

const APPLICATION_ID = 'app.tickfold';
const ACCENT_COLOR = '#2563eb';

const LOCALES_DIRECTORY = path.join(__dirname, 'src/i18n/locales');
const languages = readdirSync(LOCALES_DIRECTORY).map((fileName) => path.parse(fileName).name);

/** Both platforms name Simplified Chinese by its script. */
function getPlatformLocale(language: string): string {
  return language === 'zh' ? 'zh-Hans' : language;
}

function readUsageTexts(language: string): Record<string, string> {
  const { permissions } = JSON.parse(
    readFileSync(path.join(LOCALES_DIRECTORY, `${language}.json`), 'utf8'),
  ) as typeof en;
  return {
    NSCalendarsUsageDescription: permissions.calendar,
    NSCalendarsFullAccessUsageDescription: permissions.calendar,
    NSCameraUsageDescription: permissions.camera,
    NSFaceIDUsageDescription: permissions.faceId,
    NSMicrophoneUsageDescription: permissions.microphone,
    NSPhotoLibraryUsageDescription: permissions.photos,
    NSSpeechRecognitionUsageDescription: permissions.speech,
  };
}

const config: ExpoConfig = {
  name: 'Tickfold',
  slug: 'tickfold',
  scheme: 'tickfold',
  version: '1.0.0',
  platforms: ['android', 'ios'],
  userInterfaceStyle: 'automatic',
  icon: './assets/icon.png',
  locales: Object.fromEntries(
    languages.map((language) => [getPlatformLocale(language), { ios: readUsageTexts(language) }]),
  ),
  ios: { bundleIdentifier: APPLICATION_ID, supportsTablet: true },
  android: {
    package: APPLICATION_ID,
    // A system backup would copy notification text, which is stored outside the encrypted database.
    allowBackup: false,
    permissions: ['POST_NOTIFICATIONS', 'SCHEDULE_EXACT_ALARM', 'SYSTEM_ALERT_WINDOW'],
    // Libraries declare these, and the system pickers need none of them.
    blockedPermissions: ['READ_EXTERNAL_STORAGE', 'WRITE_EXTERNAL_STORAGE', 'READ_MEDIA_IMAGES'],
    adaptiveIcon: {
      foregroundImage: './assets/icon-foreground.png',
      monochromeImage: './assets/icon-foreground.png',
      backgroundColor: ACCENT_COLOR,
    },
  },
  plugins: [
    './plugins/withoutPushEntitlement.js',
    ['expo-calendar', { calendarPermission: en.permissions.calendar, remindersPermission: false }],
    ['expo-notifications', { icon: './assets/notification.png', color: ACCENT_COLOR }],
    ['expo-sqlite', { useSQLCipher: true }],
    ['expo-secure-store', { faceIDPermission: en.permissions.faceId }],
    ['expo-local-authentication', { faceIDPermission: en.permissions.faceId }],
    'react-native-quick-crypto',
    // No supportsRTL: on iOS it would undo the direction that a language override sets.
    ['expo-localization', { supportedLocales: languages.map(getPlatformLocale) }],
    [
      'expo-camera',
      { cameraPermission: en.permissions.camera, microphonePermission: en.permissions.microphone },
    ],
    // Giving this plugin `false` for the camera or microphone would remove it from the whole app.
    ['expo-image-picker', { photosPermission: en.permissions.photos }],
    [
      'expo-speech-recognition',
      {
        microphonePermission: en.permissions.microphone,
        speechRecognitionPermission: en.permissions.speech,
      },
    ],
    [
      'react-native-android-widget',
      {
        widgets: [
          {
            name: 'Note',
            label: 'Tickfold',
            minWidth: '110dp',
            minHeight: '110dp',
            resizeMode: 'horizontal|vertical',
            widgetFeatures: 'reconfigurable',
          },
        ],
      },
    ],
    './plugins/withPrivateWidgetImages.js',
    ['expo-sharing', { android: { enabled: true, singleShareMimeTypes: ['text/plain'] } }],
    './plugins/withoutIntentReplay.js',
    [
      'expo-splash-screen',
      {
        image: './assets/mark.png',
        imageWidth: 96,
        backgroundColor: '#f9fafb',
        dark: { backgroundColor: '#111827' },
      },
    ],
  ],
};

export default config;
