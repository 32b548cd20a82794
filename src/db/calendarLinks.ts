import { IN_JSON_ARRAY, type Reader, type Transaction } from './database';
import { upsertRows } from './upsert';
import type { CalendarLink } from '../model/calendar';

export async function readCalendarLinks(
  reader: Reader,
  noteIds: readonly string[],
): Promise<CalendarLink[]> {
  const rows = await reader.query<{ link: string }>(
    `SELECT link FROM calendar_links WHERE note_id ${IN_JSON_ARRAY}`,
    JSON.stringify(noteIds),
  );
  return rows.map((row) => JSON.parse(row.link) as CalendarLink);
}

export async function readCalendarLink(
  reader: Reader,
  noteId: string,
): Promise<CalendarLink | null> {
  const [link] = await readCalendarLinks(reader, [noteId]);
  return link ?? null;
}

/** Lists the events that have a note outside the trash. */
export async function readLinkedOccurrences(
  reader: Reader,
): Promise<Pick<CalendarLink, 'eventId' | 'eventDate'>[]> {
  const [row] = await reader.query<{ json: string }>(
    `SELECT json_group_array(json_object('eventId', link -> 'eventId', 'eventDate', link -> 'eventDate')) AS json
     FROM calendar_links CROSS JOIN notes ON notes.id = note_id
     WHERE deleted_at IS NULL AND link ->> 'status' = 'linked'`,
  );
  return JSON.parse(row?.json ?? '[]');
}

export async function writeCalendarLink(
  transaction: Transaction,
  link: CalendarLink,
): Promise<void> {
  await upsertRows(transaction, 'calendar_links', [
    { note_id: link.noteId, link: JSON.stringify(link) },
  ]);
  transaction.change.tables.add('calendarLinks');
}
