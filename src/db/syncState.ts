import { IN_JSON_ARRAY, type Reader, type Transaction } from './database';
import { selectNoteIds } from './noteReads';
import { upsertRows } from './upsert';

export interface SyncRow {
  id: string;
  /** The cloud version that was last merged or uploaded, or 0. */
  syncVersion: number;
  dirty: 0 | 1;
}

export interface SyncedVersion {
  id: string;
  syncVersion: number;
  /** The note becomes clean only if it still has this `updatedAt`. Null leaves it dirty. */
  cleanUpdatedAt: number | null;
}

/** A note is held if its cloud document cannot be read, or if it is too large for one. */
export type HoldReason = 'unreadable' | 'tooLarge';

export function readSyncRows(reader: Reader, noteIds: readonly string[]): Promise<SyncRow[]> {
  return reader.query(
    `SELECT id, sync_version AS syncVersion, dirty FROM notes WHERE id ${IN_JSON_ARRAY}`,
    JSON.stringify(noteIds),
  );
}

/** A locked note that still awaits encryption is not uploaded, and an unreadable one is not overwritten. */
export function readUploadableIds(reader: Reader): Promise<string[]> {
  return selectNoteIds(
    reader,
    `WHERE dirty = 1 AND NOT (locked AND salt IS NULL)
     AND id NOT IN (SELECT note_id FROM sync_holds WHERE reason = 'unreadable')`,
  );
}

export async function writeSyncedVersions(
  transaction: Transaction,
  versions: readonly SyncedVersion[],
): Promise<void> {
  await transaction.query(
    `UPDATE notes
     SET sync_version = value ->> 'syncVersion', dirty = updated_at IS NOT value ->> 'cleanUpdatedAt'
     FROM json_each(?) WHERE notes.id = value ->> 'id'`,
    JSON.stringify(versions),
  );
  await transaction.query(
    `DELETE FROM sync_holds WHERE note_id ${IN_JSON_ARRAY}`,
    JSON.stringify(versions.map(({ id }) => id)),
  );
}

export function writeHolds(
  transaction: Transaction,
  noteIds: readonly string[],
  reason: HoldReason,
): Promise<void> {
  return upsertRows(
    transaction,
    'sync_holds',
    noteIds.map((noteId) => ({ note_id: noteId, reason })),
  );
}

export function readHolds(reader: Reader): Promise<{ noteId: string; reason: HoldReason }[]> {
  return reader.query('SELECT note_id AS noteId, reason FROM sync_holds');
}

export async function resetSyncState(transaction: Transaction): Promise<void> {
  await transaction.query('UPDATE notes SET sync_version = 0, dirty = 1 WHERE sync_version > 0');
  await transaction.query('DELETE FROM sync_holds');
}
