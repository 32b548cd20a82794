import { beforeAll, describe, expect, test } from '@jest/globals';

import { runTool } from './runTool';

let manifest;
let gradleProperties;
let ios;

const getName = (element) => element.$['android:name'];

beforeAll(() => {
  const { modResults } = JSON.parse(
    runTool('expo', 'config', '--type', 'introspect', '--json'),
  )._internal;
  ({
    manifest: { manifest },
    gradleProperties,
  } = modResults.android);
  ios = modResults.ios;
});

describe('Android', () => {
  test('asks for exactly the permissions that features need', () => {
    const permissions = manifest['uses-permission'].filter(
      (element) => element.$['tools:node'] !== 'remove',
    );
    expect(
      permissions.map((element) => getName(element).replace('android.permission.', '')).sort(),
    ).toEqual([
      'CAMERA',
      'INTERNET',
      'POST_NOTIFICATIONS',
      'READ_CALENDAR',
      'RECORD_AUDIO',
      'SCHEDULE_EXACT_ALARM',
      'SYSTEM_ALERT_WINDOW',
      'USE_BIOMETRIC',
      'USE_FINGERPRINT',
      'VIBRATE',
      'WRITE_CALENDAR',
    ]);
  });

  test('turns SQLCipher on', () => {
    expect(gradleProperties).toContainEqual(
      expect.objectContaining({ key: 'expo.sqlite.useSQLCipher', value: 'true' }),
    );
  });

  test('turns system backup off', () =>
    expect(manifest.application[0].$['android:allowBackup']).toBe('false'));

  test('registers the widget and its setup screen', () => {
    const { receiver, activity } = manifest.application[0];
    expect([...receiver, ...activity].map(getName)).toEqual(
      expect.arrayContaining(['.widget.Note', '.WidgetConfigurationActivity']),
    );
  });

  test('closes the widget’s image provider to other apps', () => {
    const provider = manifest.application[0].provider.find((element) =>
      getName(element).endsWith('RNWidgetImageProvider'),
    );
    expect(provider.$['android:exported']).toBe('false');
  });

  test('registers the link scheme and receives shared text', () => {
    const { 'intent-filter': filters } = manifest.application[0].activity.find(
      (element) => getName(element) === '.MainActivity',
    );
    expect(filters.flatMap((filter) => filter.data ?? []).map((data) => data.$)).toEqual(
      expect.arrayContaining([
        { 'android:scheme': 'tickfold' },
        { 'android:mimeType': 'text/plain' },
      ]),
    );
  });

  test('autolinks the Kotlin module', () => {
    expect(
      runTool('expo-modules-autolinking', 'resolve', '--platform', 'android', '--json'),
    ).toContain('app.tickfold.system.TickfoldAndroidModule');
  });
});

describe('iOS', () => {
  test('has exactly the usage texts that features need, each in the app’s own words', () => {
    const usageTexts = Object.fromEntries(
      Object.entries(ios.infoPlist).filter(([key]) => key.endsWith('UsageDescription')),
    );
    const ownWords = expect.stringMatching(/^Tickfold /);
    expect(usageTexts).toEqual({
      NSCalendarsUsageDescription: ownWords,
      NSCalendarsFullAccessUsageDescription: ownWords,
      NSCameraUsageDescription: ownWords,
      NSFaceIDUsageDescription: ownWords,
      NSMicrophoneUsageDescription: ownWords,
      NSPhotoLibraryUsageDescription: ownWords,
      NSSpeechRecognitionUsageDescription: ownWords,
    });
  });

  test('has no entitlement, not even push', () => expect(ios.entitlements).toEqual({}));

  test('turns SQLCipher on', () =>
    expect(ios.podfileProperties['expo.sqlite.useSQLCipher']).toBe('true'));

  test('registers the link scheme', () =>
    expect(ios.infoPlist.CFBundleURLTypes[0].CFBundleURLSchemes).toContain('tickfold'));
});
