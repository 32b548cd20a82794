import type { StoreApi } from 'zustand/vanilla';

import type { Database } from '../db/database';
import type { Settings } from '../model/settings';
import type { Device } from '../ports/device';
import type { Keyring } from './lock/keyring';
import type { Cipher } from '../crypto/cipher';

/** What every service is built on. */
export interface ServiceContext {
  device: Device;
  database: Database;
  cipher: Cipher;
  keyring: Keyring;
  /** Mirrors the settings table. */
  settings: StoreApi<Settings>;
  changeSettings: (patch: Partial<Settings>) => Promise<void>;
  /** Tells the user about a failure in background work, which has no caller to throw to. */
  reportError: (error: unknown) => void;
  /** Calls the listener each time the app returns to the foreground. */
  onForeground: (listener: () => void) => void;
  /** Wraps a call that shows a picker, share sheet or permission dialog over the app. */
  runSystemUi: <Result>(showUi: () => Promise<Result>) => Promise<Result>;
  /** Registers work to do before the database closes. */
  addCleanup: (cleanup: () => void | Promise<void>) => void;
}

export type UndoAction = () => Promise<void>;
