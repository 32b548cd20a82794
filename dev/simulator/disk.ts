import { createStore } from 'zustand/vanilla';

import type { DatabaseDriver } from '../../src/device/encryptedDatabase';
import type { SqlConnection, SqlValue } from '../../src/ports/storage';

/** Wraps a real SQLite connection, to inject storage faults and observe statements. */
export class SimulatedDisk {
  readonly store = createStore(() => ({ isFull: false, commitDelayMs: 0, hasSqlCipher: true }));
  /** Called before each statement. If it throws, the statement fails. */
  onStatement: (sql: string) => void = () => {};

  wrapDriver(driver: DatabaseDriver): DatabaseDriver {
    return { ...driver, openFile: async () => this.wrapConnection(await driver.openFile()) };
  }

  private async injectFaults(sql: string): Promise<void> {
    this.onStatement(sql);

    const { isFull, commitDelayMs } = this.store.getState();
    if (isFull && /^\s*(INSERT|UPDATE)/.test(sql)) throw new Error('database or disk is full');
    if (sql === 'COMMIT' && commitDelayMs > 0)
      await new Promise((resolve) => setTimeout(resolve, commitDelayMs));
  }

  private wrapConnection(connection: SqlConnection): SqlConnection {
    return {
      closeAsync: () => connection.closeAsync(),
      execAsync: async (sql) => {
        await this.injectFaults(sql);
        await connection.execAsync(sql);
      },
      getAllAsync: async <Row>(sql: string, params: SqlValue[]) => {
        await this.injectFaults(sql);
        // Only SQLCipher itself answers this pragma.
        const isCipherCheck = sql === 'PRAGMA cipher_version' && this.store.getState().hasSqlCipher;
        return connection.getAllAsync<Row>(isCipherCheck ? 'PRAGMA compile_options' : sql, params);
      },
    };
  }
}
