import type { Transaction } from './database';
import type { Columns } from './noteColumns';

/** Inserts or updates any number of rows with one statement. All rows have the same columns. */
export async function upsertRows(
  transaction: Transaction,
  table: string,
  rows: readonly Columns[],
): Promise<void> {
  const [firstRow] = rows;
  if (!firstRow) return;

  const columns = Object.keys(firstRow);
  // Without a WHERE clause, SQLite parses ON CONFLICT as the start of a join constraint.
  await transaction.query(
    `INSERT INTO ${table} (${columns.join(', ')})
     SELECT ${columns.map((_, index) => `value ->> ${index}`).join(', ')} FROM json_each(?) WHERE true
     ON CONFLICT DO UPDATE SET ${columns.map((column) => `${column} = excluded.${column}`).join(', ')}`,
    JSON.stringify(rows.map((row) => columns.map((column) => row[column]))),
  );
}
