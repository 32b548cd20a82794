import { AppError } from '../model/errors';
import type { CryptoPort } from '../ports/crypto';
import type { DatabaseFile, SecretStore, SqlConnection } from '../ports/storage';

export const DATABASE_KEY_NAME = 'database-key';

/** File operations, including SQLite's `-wal` and `-shm` files. */
export interface DatabaseDriver {
  hasFile(): boolean;
  openFile(): Promise<SqlConnection>;
  renameFile(suffix: string): Promise<void>;
  deleteFile(): Promise<void>;
}

async function applyKey(
  connection: SqlConnection,
  hexKey: string,
  isExistingFile: boolean,
): Promise<void> {
  await connection.execAsync(`PRAGMA key = "x'${hexKey}'"`);

  // Plain SQLite accepts the key pragma and then writes plaintext.
  const cipherVersions = await connection.getAllAsync('PRAGMA cipher_version', []);
  if (cipherVersions.length === 0) throw new AppError('encryptionUnavailable');

  // A wrong key first fails here. A file truncated to zero bytes would pass for a new database.
  const schemaRows = await connection.getAllAsync('SELECT 1 FROM sqlite_master LIMIT 1', []);
  if (isExistingFile && schemaRows.length === 0) throw new AppError('databaseUnreadable');
}

/** A SQLCipher database under a random 256-bit key that lives in the secret store. */
export function createEncryptedDatabase(
  driver: DatabaseDriver,
  secrets: SecretStore,
  { generateBytes }: CryptoPort,
): DatabaseFile {
  async function createKey(): Promise<string> {
    const hexKey = Array.from(generateBytes(32), (byte) => byte.toString(16).padStart(2, '0')).join(
      '',
    );
    await secrets.setSecret(DATABASE_KEY_NAME, hexKey);
    return hexKey;
  }

  return {
    async connect() {
      const isExistingFile = driver.hasFile();
      const hexKey = isExistingFile
        ? await secrets.getSecret(DATABASE_KEY_NAME)
        : await createKey();
      if (hexKey === null) throw new AppError('databaseKeyMissing');

      const connection = await driver.openFile();
      try {
        await applyKey(connection, hexKey, isExistingFile);
        return connection;
      } catch (error) {
        await connection.closeAsync();
        throw error instanceof AppError ? error : new AppError('databaseUnreadable', {}, error);
      }
    },

    async eraseDatabase() {
      await driver.deleteFile();
      await secrets.removeSecret(DATABASE_KEY_NAME);
    },

    async setAside() {
      const suffix = `unreadable-${Date.now()}`;
      const hexKey = await secrets.getSecret(DATABASE_KEY_NAME);
      if (hexKey !== null) await secrets.setSecret(`${DATABASE_KEY_NAME}.${suffix}`, hexKey);
      await driver.renameFile(suffix);
    },
  };
}
