import { IN_JSON_ARRAY, type Reader } from './database';
import { selectBoolean, SHARED_JSON_FIELDS } from './noteColumns';
import type { Note } from '../model/note';
import type { NoteSummary } from '../model/summary';
import type { SqlValue } from '../ports/storage';

const SUMMARY_JSON = `json_object(${SHARED_JSON_FIELDS}, 'preview', json(preview))`;

const ITEMS_JSON = `json((
  SELECT json_group_array(
    json_object('id', items.id, 'text', text, 'checked', ${selectBoolean('checked')})
    ORDER BY position
  ) FROM items WHERE note_id = notes.id
))`;

const NOTE_JSON = `json_object(
  ${SHARED_JSON_FIELDS},
  'locked', ${selectBoolean('locked')},
  'purged', ${selectBoolean('purged')},
  'createdAt', created_at, 'updatedAt', updated_at, 'editedAt', edited_at,
  'versionVector', json(version_vector), 'textRevision', text_revision,
  'dateRevision', date_revision,
  'content', json(CASE
    WHEN salt IS NOT NULL
      THEN json_object('type', 'encrypted', 'noteType', type, 'salt', salt, 'ciphertext', body)
    WHEN type = 'text' THEN json_object('type', type, 'body', body)
    ELSE json_object('type', type, 'items', ${ITEMS_JSON})
  END)
)`;

async function selectJson<Value>(
  reader: Reader,
  expression: string,
  clauses: string,
  params: SqlValue[],
): Promise<Value[]> {
  const rows = await reader.query<{ json: string }>(
    `SELECT ${expression} AS json FROM notes ${clauses}`,
    ...params,
  );
  return rows.map((row) => JSON.parse(row.json) as Value);
}

/** `clauses` is the SQL that follows `FROM notes`, here and in the two functions below. */
export function selectNotes(
  reader: Reader,
  clauses: string,
  ...params: SqlValue[]
): Promise<Note[]> {
  return selectJson(reader, NOTE_JSON, clauses, params);
}

export function selectSummaries(
  reader: Reader,
  clauses: string,
  ...params: SqlValue[]
): Promise<NoteSummary[]> {
  return selectJson(reader, SUMMARY_JSON, clauses, params);
}

export async function selectNoteIds(
  reader: Reader,
  clauses: string,
  ...params: SqlValue[]
): Promise<string[]> {
  // One JSON array crosses the native bridge much faster than thousands of rows.
  const [row] = await reader.query<{ ids: string }>(
    `SELECT json_group_array(id) AS ids FROM (SELECT notes.id FROM notes ${clauses})`,
    ...params,
  );
  return JSON.parse(row?.ids ?? '[]') as string[];
}

/** The result includes tombstones and is in no particular order. */
export function readNotes(reader: Reader, noteIds: readonly string[]): Promise<Note[]> {
  return selectNotes(reader, `WHERE id ${IN_JSON_ARRAY}`, JSON.stringify(noteIds));
}

export async function readNote(reader: Reader, noteId: string): Promise<Note | undefined> {
  const [note] = await selectNotes(reader, 'WHERE id = ?', noteId);
  return note;
}

/** The result excludes tombstones and is in no particular order. */
export function readSummaries(reader: Reader, noteIds: readonly string[]): Promise<NoteSummary[]> {
  return selectSummaries(
    reader,
    `WHERE id ${IN_JSON_ARRAY} AND NOT purged`,
    JSON.stringify(noteIds),
  );
}
