import * as ExpoCalendar from 'expo-calendar/legacy';
import { Platform } from 'react-native';

import { biometrics } from './biometrics';
import { documents } from './documents';
import { createEncryptedDatabase } from './encryptedDatabase';
import { links } from './links';
import { nativeCrypto } from './nativeCrypto';
import { output } from './output';
import { QrCamera, scanner } from './scanner';
import { secrets } from './secrets';
import { sqliteDriver } from './sqliteDriver';
import { system } from './system';
import type { Device } from '../ports/device';
import { createCalendarAdapter } from './calendar/calendarAdapter';
import { notifications } from './notifications';
import { speech } from './speech';
import { TimePicker } from './TimePicker';

export function createPhoneDevice(
  entryParts: Pick<Device, 'android' | 'files' | 'loadCloud'>,
): Device {
  return {
    ...entryParts,
    databaseFile: createEncryptedDatabase(sqliteDriver, secrets, nativeCrypto),
    secrets,
    crypto: nativeCrypto,
    biometrics,
    documents,
    calendar: createCalendarAdapter(ExpoCalendar, Platform.OS === 'ios' ? 'ios' : 'android'),
    notifications,
    output,
    scanner,
    speech,
    views: { QrCamera, TimePicker },
    links,
    system,
  };
}
