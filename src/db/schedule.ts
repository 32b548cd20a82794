import type { Reader, Transaction } from './database';
import { selectNoteIds, selectSummaries } from './noteReads';
import { upsertRows } from './upsert';
import type { TimeRange } from '../model/agenda';
import { toDayKey } from '../model/days';
import type { NoteSummary } from '../model/summary';

export function readDatedNoteIds(reader: Reader): Promise<string[]> {
  return selectNoteIds(
    reader,
    `WHERE id IN (
       SELECT id FROM notes WHERE date IS NOT NULL
       UNION SELECT note_id FROM calendar_links WHERE link ->> 'status' != 'unlinked' OR link ->> 'isOwned'
     )`,
  );
}

export function readReminderNotes(reader: Reader): Promise<NoteSummary[]> {
  return selectSummaries(
    reader,
    'INDEXED BY notes_with_reminder WHERE reminder IS NOT NULL AND deleted_at IS NULL',
  );
}

/** Returns the notes dated in the range, and every note whose reminder may occur in it. */
export function readAgendaNotes(reader: Reader, { from, to }: TimeRange): Promise<NoteSummary[]> {
  return selectSummaries(
    reader,
    `WHERE deleted_at IS NULL AND id IN (
       SELECT id FROM notes WHERE date IS NOT NULL
         AND (date ->> 'startAt' BETWEEN ? AND ? OR date ->> 'day' BETWEEN ? AND ?)
       UNION SELECT id FROM notes WHERE reminder IS NOT NULL
     )`,
    from,
    to,
    toDayKey(from),
    toDayKey(to),
  );
}

/** Maps a note id to the last time that the user was known to have seen its reminder. */
export async function readAcknowledgements(reader: Reader): Promise<Map<string, number>> {
  const rows = await reader.query<{ noteId: string; time: number }>(
    'SELECT note_id AS noteId, time FROM reminder_acknowledgements',
  );
  return new Map(rows.map(({ noteId, time }) => [noteId, time]));
}

export function writeAcknowledgements(
  transaction: Transaction,
  noteIds: readonly string[],
): Promise<void> {
  return upsertRows(
    transaction,
    'reminder_acknowledgements',
    noteIds.map((noteId) => ({ note_id: noteId, time: transaction.now })),
  );
}
