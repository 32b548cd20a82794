import type { AndroidFeatures } from './android';
import type { BiometricVault } from './biometrics';
import type { CalendarPort } from './calendar';
import type { ScannerPort, SpeechPort } from './capture';
import type { Cloud } from './cloud';
import type { CryptoPort } from './crypto';
import type { DocumentPort } from './documents';
import type { FileStore, OutputPort } from './files';
import type { LinkPort } from './links';
import type { NotificationPort } from './notifications';
import type { DatabaseFile, SecretStore } from './storage';
import type { SystemPort } from './system';
import type { NativeViews } from './views';

/** Everything that an entry point hands to the app. */
export interface Device {
  databaseFile: DatabaseFile;
  secrets: SecretStore;
  crypto: CryptoPort;
  system: SystemPort;
  links: LinkPort;
  files: FileStore;
  output: OutputPort;
  scanner: ScannerPort;
  speech: SpeechPort;
  /** Null on iOS. */
  android: AndroidFeatures | null;
  /** Null in a build that has no Firebase project. */
  loadCloud: (() => Promise<Cloud>) | null;
  biometrics: BiometricVault;
  documents: DocumentPort;
  calendar: CalendarPort;
  notifications: NotificationPort;
  views: NativeViews;
}
