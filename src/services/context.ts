import { createStore, type StoreApi } from 'zustand/vanilla';

import { type SystemUiKind, SystemUiTracker } from './systemUi';
import type { Database } from '../db/database';
import type { Settings } from '../model/settings';
import type { Device } from '../ports/device';
import { Keyring } from './lock/keyring';
import { Cipher } from '../crypto/cipher';
import { readSettings, writeSettings } from '../db/settings';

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
  runSystemUi: <Result>(showUi: () => Promise<Result>, kind?: SystemUiKind) => Promise<Result>;
  getLockDelayMs: () => number;
  /** Registers work to do before the database closes. */
  addCleanup: (cleanup: () => void | Promise<void>) => void;
  stopServices: () => Promise<void>;
}

export type UndoAction = () => Promise<void>;

export async function createServiceContext(
  device: Device,
  database: Database,
  reportError: ServiceContext['reportError'],
): Promise<ServiceContext> {
  const storedSettings = await database.read(readSettings);
  const settings = createStore(() => storedSettings);
  database.subscribe((change) => {
    if (Object.keys(change.settings).length > 0) settings.setState(change.settings);
  });

  const cipher = new Cipher(device.crypto);
  const systemUi = new SystemUiTracker(database.getTime);
  const cleanups: (() => void | Promise<void>)[] = [];

  return {
    device,
    database,
    cipher,
    keyring: new Keyring(cipher),
    settings,
    changeSettings: (patch) => database.write((transaction) => writeSettings(transaction, patch)),
    reportError,
    onForeground: (listener) =>
      cleanups.push(
        device.system.onActivityChange((activity) => activity === 'active' && listener()),
      ),
    runSystemUi: systemUi.runSystemUi,
    getLockDelayMs: systemUi.getLockDelayMs,
    addCleanup: (cleanup) => cleanups.push(cleanup),

    async stopServices() {
      for (const cleanup of cleanups) await cleanup();
      await database.close();
    },
  };
}
