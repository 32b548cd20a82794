import { SimulatedDisk } from './disk';
import { SimulatedLinks } from './links';
import type { KeyValueStorage } from './persistedStore';
import { SimulatedSecrets } from './secrets';
import { SimulatedSystem } from './system';
import { createEncryptedDatabase, type DatabaseDriver } from '../../src/device/encryptedDatabase';
import type { CryptoPort } from '../../src/ports/crypto';
import type { Device } from '../../src/ports/device';

/** The controls of the simulated phone, for the device panel and for tests. */
export interface Simulator {
  disk: SimulatedDisk;
  links: SimulatedLinks;
  secrets: SimulatedSecrets;
  system: SimulatedSystem;
}

interface SimulatorOptions {
  driver: DatabaseDriver;
  storage: KeyValueStorage;
}

export const webCrypto: CryptoPort = {
  generateBytes: (length) => crypto.getRandomValues(new Uint8Array(length)),
  createId: () => crypto.randomUUID(),
};

/** Builds a phone out of stand-ins that run in both Node and the browser. */
export function createSimulatedDevice({ driver, storage }: SimulatorOptions): {
  device: Device;
  simulator: Simulator;
} {
  const simulator: Simulator = {
    disk: new SimulatedDisk(),
    links: new SimulatedLinks(),
    secrets: new SimulatedSecrets(storage),
    system: new SimulatedSystem(),
  };

  const device: Device = {
    databaseFile: createEncryptedDatabase(
      simulator.disk.wrapDriver(driver),
      simulator.secrets,
      webCrypto,
    ),
    secrets: simulator.secrets,
    crypto: webCrypto,
    links: simulator.links,
    system: simulator.system.port,
  };
  return { device, simulator };
}
