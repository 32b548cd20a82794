import type { CryptoPort } from './crypto';
import type { LinkPort } from './links';
import type { DatabaseFile, SecretStore } from './storage';
import type { SystemPort } from './system';

/** Everything that an entry point hands to the app. */
export interface Device {
  databaseFile: DatabaseFile;
  secrets: SecretStore;
  crypto: CryptoPort;
  system: SystemPort;
  links: LinkPort;
}
