import { existsSync, renameSync, rmSync } from 'node:fs';

import Sqlite from 'better-sqlite3-multiple-ciphers';

import type { DatabaseDriver } from '../../src/device/encryptedDatabase';

/** A real SQLite file in SQLCipher 4's format. */
export function createNodeDriver(filePath: string): DatabaseDriver {
  return {
    hasFile: () => existsSync(filePath),
    renameFile: async (suffix) => renameSync(filePath, `${filePath}.${suffix}`),

    deleteFile: async () => rmSync(filePath),

    async openFile() {
      const sqlite = new Sqlite(filePath);
      sqlite.pragma('cipher = sqlcipher');
      sqlite.pragma('legacy = 4');
      return {
        execAsync: async (sql) => void sqlite.exec(sql),
        closeAsync: async () => void sqlite.close(),
        async getAllAsync(sql, params) {
          // better-sqlite3 binds ?1 and ?2 by name, where expo-sqlite binds them by position.
          const numberedCount = new Set(sql.match(/\?\d+/g)).size;
          const numbered = params.slice(0, numberedCount).map((value, index) => [index + 1, value]);
          const bindings = [...params.slice(numberedCount), Object.fromEntries(numbered)];

          const statement = sqlite.prepare(sql);
          if (statement.reader) return statement.all(...bindings);
          statement.run(...bindings);
          return [];
        },
      };
    },
  };
}
