import { SimulatedAndroid } from './android';
import { SimulatedBiometrics } from './biometrics';
import { SimulatedCalendarApp } from './calendarApp';
import { createCalendarModule } from './calendarModule';
import { SimulatedDisk } from './disk';
import { SimulatedLinks } from './links';
import { SimulatedNotifications } from './notifications';
import { SimulatedPermissions } from './permissions';
import type { KeyValueStorage } from './persistedStore';
import { SimulatedSecrets } from './secrets';
import { SimulatedSpeech } from './speech';
import { SimulatedSystem } from './system';
import { createCalendarAdapter } from '../../src/device/calendar/calendarAdapter';
import type { PhonePlatform } from '../../src/device/calendar/eventCodec';
import { createEncryptedDatabase, type DatabaseDriver } from '../../src/device/encryptedDatabase';
import type { CryptoPort } from '../../src/ports/crypto';
import type { Device } from '../../src/ports/device';

/** The controls of the simulated phone, for the device panel and for tests. */
export interface Simulator {
  disk: SimulatedDisk;
  android: SimulatedAndroid;
  speech: SimulatedSpeech;
  biometrics: SimulatedBiometrics;
  permissions: SimulatedPermissions;
  calendar: SimulatedCalendarApp;
  notifications: SimulatedNotifications;
  links: SimulatedLinks;
  secrets: SimulatedSecrets;
  system: SimulatedSystem;
}

type HeadlessDevice = Omit<Device, 'views' | 'documents' | 'files' | 'output' | 'scanner'>;

interface SimulatorOptions {
  driver: DatabaseDriver;
  storage: KeyValueStorage;
  platform?: PhonePlatform;
  loadCloud?: Device['loadCloud'];
}

export const webCrypto: CryptoPort = {
  subtle: crypto.subtle,
  generateBytes: (length) => crypto.getRandomValues(new Uint8Array(length)),
  createId: () => crypto.randomUUID(),
};

/** Builds a phone out of stand-ins that run in both Node and the browser. */
export function createSimulatedDevice({
  driver,
  storage,
  platform = 'android',
  loadCloud = null,
}: SimulatorOptions): {
  device: HeadlessDevice;
  simulator: Simulator;
} {
  const system = new SimulatedSystem();
  const permissions = new SimulatedPermissions(storage);
  const simulator: Simulator = {
    permissions,
    calendar: new SimulatedCalendarApp(storage),
    notifications: new SimulatedNotifications(storage, permissions),
    disk: new SimulatedDisk(),
    biometrics: new SimulatedBiometrics(storage),
    links: new SimulatedLinks(),
    secrets: new SimulatedSecrets(storage),
    system,
    android: new SimulatedAndroid(storage, permissions, system),
    speech: new SimulatedSpeech(permissions),
  };

  const device: HeadlessDevice = {
    databaseFile: createEncryptedDatabase(
      simulator.disk.wrapDriver(driver),
      simulator.secrets,
      webCrypto,
    ),
    secrets: simulator.secrets,
    crypto: webCrypto,
    speech: simulator.speech,
    android:
      platform === 'android' ? { system: simulator.android, widgets: simulator.android } : null,
    loadCloud,
    biometrics: simulator.biometrics,
    calendar: createCalendarAdapter(
      createCalendarModule(simulator.calendar, permissions, platform),
      platform,
    ),
    notifications: simulator.notifications,
    links: simulator.links,
    system: simulator.system.port,
  };
  return { device, simulator };
}
