import pLimit from 'p-limit';

import { MIGRATIONS } from './migrations';
import { AppError } from '../model/errors';
import type { Settings } from '../model/settings';
import type { DatabaseFile, SqlConnection, SqlValue } from '../ports/storage';
import type { Unsubscribe } from '../ports/system';

/** What one committed transaction changed. */
export interface Change {
  noteIds: Set<string>;
  /** Changed tables, other than those that hold a note's own fields. */
  tables: Set<'labels' | 'calendarLinks'>;
  /** True if a note may have gained or lost a date or a reminder. */
  affectsSchedule?: boolean;
  /** True if a locked note was written. Any copy of its plain text has to go at once. */
  hasLockedNote?: boolean;
  settings: Partial<Settings>;
  /** Lets a writer recognise its own change. */
  origin?: object;
}

export interface Reader {
  query<Row>(sql: string, ...params: SqlValue[]): Promise<Row[]>;
}

export interface Transaction extends Reader {
  installId: string;
  now: number;
  /** Writers record here what they changed. It is published after the commit. */
  change: Change;
}

/** SQL for "is one of the values in this JSON array parameter". */
export const IN_JSON_ARRAY = 'IN (SELECT value FROM json_each(?))';

/** One connection behind one queue, so that no read or write lands inside another's transaction. */
export class Database {
  private readonly enqueue = pLimit(1);
  private readonly listeners = new Set<(change: Change) => void>();
  private readonly reader: Reader;

  constructor(
    private readonly connection: SqlConnection,
    private readonly installId: string,
    readonly getTime: () => number,
  ) {
    this.reader = { query: (sql, ...params) => connection.getAllAsync(sql, params) };
  }

  read<Result>(operation: (reader: Reader) => Promise<Result>): Promise<Result> {
    return this.enqueue(() => operation(this.reader));
  }

  /** Runs `operation` in a transaction, then notifies the subscribers. */
  write<Result>(
    operation: (transaction: Transaction) => Promise<Result>,
    origin?: object,
  ): Promise<Result> {
    return this.enqueue(async () => {
      const change: Change = { noteIds: new Set(), tables: new Set(), settings: {}, origin };
      const result = await runInTransaction(this.connection, () =>
        operation({ ...this.reader, installId: this.installId, now: this.getTime(), change }),
      );
      this.listeners.forEach((listener) => listener(change));
      return result;
    });
  }

  subscribe(listener: (change: Change) => void): Unsubscribe {
    this.listeners.add(listener);
    return () => void this.listeners.delete(listener);
  }

  close(): Promise<void> {
    return this.enqueue(() => this.connection.closeAsync());
  }
}

async function runInTransaction<Result>(
  connection: SqlConnection,
  operation: () => Promise<Result>,
): Promise<Result> {
  await connection.execAsync('BEGIN IMMEDIATE');
  try {
    const result = await operation();
    await connection.execAsync('COMMIT');
    return result;
  } catch (error) {
    // After SQLITE_FULL, SQLite has already rolled back, and ROLLBACK's own error would hide the cause.
    await Promise.allSettled([connection.execAsync('ROLLBACK')]);
    throw error;
  }
}

async function applyMigrations(connection: SqlConnection): Promise<void> {
  const [row] = await connection.getAllAsync<{ user_version: number }>('PRAGMA user_version', []);
  const storedVersion = row?.user_version ?? 0;
  if (storedVersion > MIGRATIONS.length) throw new AppError('databaseTooNew');

  await connection.execAsync(`
    PRAGMA journal_mode = WAL;
    PRAGMA foreign_keys = ON;
    PRAGMA secure_delete = ON;
    PRAGMA busy_timeout = 5000;
    PRAGMA temp_store = MEMORY;
    PRAGMA cache_size = -32000;
  `);

  for (const [index, migration] of MIGRATIONS.entries()) {
    if (index < storedVersion) continue;
    await runInTransaction(connection, () =>
      connection.execAsync(`${migration} PRAGMA user_version = ${index + 1};`),
    );
  }
}

export async function openDatabase(
  file: DatabaseFile,
  getTime: () => number = () => Date.now(),
): Promise<Database> {
  const connection = await file.connect();
  try {
    await applyMigrations(connection);
    const [installation] = await connection.getAllAsync<{ id: string }>(
      'SELECT id FROM installation',
      [],
    );
    if (!installation) throw new Error('Table installation has no row.');
    return new Database(connection, installation.id, getTime);
  } catch (error) {
    await connection.closeAsync();
    throw error instanceof AppError ? error : new AppError('databaseUnreadable', {}, error);
  }
}
