import type { ExpoConfig } from 'expo/config';

import en from './src/i18n/locales/en.json';

const APPLICATION_ID = 'app.tickfold';
const ACCENT_COLOR = '#2563eb';

const SHORTCUT_ICON = {
  foregroundImage: './assets/icon-foreground.png',
  backgroundColor: ACCENT_COLOR,
};

const config: ExpoConfig = {
  name: 'Tickfold',
  slug: 'tickfold',
  scheme: 'tickfold',
  version: '1.0.0',
  platforms: ['android', 'ios'],
  userInterfaceStyle: 'automatic',
  icon: './assets/icon.png',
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
    ['expo-quick-actions', { androidIcons: { compose: SHORTCUT_ICON, task: SHORTCUT_ICON } }],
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
