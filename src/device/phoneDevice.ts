import { createEncryptedDatabase } from './encryptedDatabase';
import { links } from './links';
import { nativeCrypto } from './nativeCrypto';
import { secrets } from './secrets';
import { sqliteDriver } from './sqliteDriver';
import { system } from './system';
import type { Device } from '../ports/device';

export function createPhoneDevice(): Device {
  return {
    databaseFile: createEncryptedDatabase(sqliteDriver, secrets, nativeCrypto),
    secrets,
    crypto: nativeCrypto,
    links,
    system,
  };
}
