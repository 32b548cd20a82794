export type SqlValue = string | number | null;

/** The part of expo-sqlite's `SQLiteDatabase` that the app uses. */
export interface SqlConnection {
  execAsync(sql: string): Promise<void>;
  getAllAsync<Row>(sql: string, params: SqlValue[]): Promise<Row[]>;
  closeAsync(): Promise<void>;
}

export interface DatabaseFile {
  /** Opens the database, creating it only if there is no file. */
  connect(): Promise<SqlConnection>;
  /** Keeps the file and its key under another name, so that the next `connect` starts empty. */
  setAside(): Promise<void>;
  eraseDatabase(): Promise<void>;
}

/** The Android Keystore or the iOS keychain. */
export interface SecretStore {
  getSecret(name: string): Promise<string | null>;
  setSecret(name: string, value: string): Promise<void>;
  removeSecret(name: string): Promise<void>;
}
