import type { Reader, Transaction } from './database';
import { upsertRows } from './upsert';
import { DEFAULT_SETTINGS, type Settings } from '../model/settings';

export async function readSettings(reader: Reader): Promise<Settings> {
  const rows = await reader.query<{ key: string; value: string }>(
    'SELECT key, value FROM settings',
  );
  return {
    ...DEFAULT_SETTINGS,
    ...Object.fromEntries(rows.map(({ key, value }) => [key, JSON.parse(value)])),
  };
}

export async function writeSettings(
  transaction: Transaction,
  patch: Partial<Settings>,
): Promise<void> {
  const rows = Object.entries(patch).map(([key, value]) => ({ key, value: JSON.stringify(value) }));
  await upsertRows(transaction, 'settings', rows);
  Object.assign(transaction.change.settings, patch);
}
