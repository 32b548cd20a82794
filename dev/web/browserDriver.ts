import { deleteDatabaseAsync, openDatabaseAsync } from 'expo-sqlite';

import type { DatabaseDriver } from '../../src/device/encryptedDatabase';
import { AppError } from '../../src/model/errors';

const FILE_NAME_KEY = 'simulator.databaseName';
/** Long enough for the previous page to release the lock on a reload. */
const TAB_LOCK_TIMEOUT_MS = 2_000;

let hasTabLock = false;

/** The browser's SQLite file can be open in only one tab. The lock lasts until the tab closes. */
function acquireTabLock(): Promise<void> {
  return new Promise((resolve, reject) => {
    navigator.locks
      .request('tickfold-database', { signal: AbortSignal.timeout(TAB_LOCK_TIMEOUT_MS) }, () => {
        hasTabLock = true;
        resolve();
        return new Promise(() => {});
      })
      .catch((error: unknown) => reject(new AppError('databaseInUse', {}, error)));
  });
}

function getFileName(): string {
  return localStorage.getItem(FILE_NAME_KEY) ?? 'tickfold.db';
}

/** expo-sqlite's web build. It has no SQLCipher, so the browser's database is not encrypted. */
export const browserDriver: DatabaseDriver = {
  hasFile: () => localStorage.getItem(`simulator.exists.${getFileName()}`) !== null,

  async openFile() {
    if (!hasTabLock) await acquireTabLock();
    const connection = await openDatabaseAsync(getFileName());
    if (!this.hasFile()) {
      // A reload before the first migration must not leave a file that looks truncated.
      await connection.execAsync('CREATE TABLE IF NOT EXISTS browser_marker (id)');
      localStorage.setItem(`simulator.exists.${getFileName()}`, 'true');
    }
    return connection;
  },

  async deleteFile() {
    await deleteDatabaseAsync(getFileName());
    localStorage.removeItem(`simulator.exists.${getFileName()}`);
  },

  // The web build cannot rename a file, so the next database takes a new name.
  renameFile: async (suffix) => localStorage.setItem(FILE_NAME_KEY, `after-${suffix}.db`),
};
