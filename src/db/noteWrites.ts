import { IN_JSON_ARRAY, type Transaction } from './database';
import { encodeItem, writeItemChanges } from './items';
import { type Columns, encodeAttributes, encodeDraft, encodeNote } from './noteColumns';
import { upsertRows } from './upsert';
import {
  DEFAULT_ATTRIBUTES,
  type EncryptedContent,
  getItems,
  type Note,
  type NoteAttributes,
  type StoredDraft,
} from '../model/note';

export type NewNote = StoredDraft & Partial<NoteAttributes> & Pick<Note, 'id' | 'labelIds'>;

function announceNotes(transaction: Transaction, noteIds: readonly string[]): void {
  noteIds.forEach((noteId) => transaction.change.noteIds.add(noteId));
}

async function deleteChildRows(
  transaction: Transaction,
  noteIds: readonly string[],
): Promise<void> {
  for (const table of ['items', 'note_labels']) {
    await transaction.query(
      `DELETE FROM ${table} WHERE note_id ${IN_JSON_ARRAY}`,
      JSON.stringify(noteIds),
    );
  }
}

/** Stores whole notes exactly as given, over any with the same ids, and marks them dirty. */
export async function putNotes(transaction: Transaction, notes: readonly Note[]): Promise<void> {
  if (notes.length === 0) return;

  const noteIds = notes.map((note) => note.id);
  await deleteChildRows(transaction, noteIds);
  await upsertRows(transaction, 'notes', notes.map(encodeNote));
  await upsertRows(
    transaction,
    'items',
    notes.flatMap(({ id, content }) =>
      getItems(content).map((item, position) => encodeItem(id, item, position)),
    ),
  );
  await transaction.query(
    `INSERT OR IGNORE INTO note_labels (note_id, label_id)
     SELECT value ->> 0, labels.id FROM json_each(?) CROSS JOIN labels ON labels.id = value ->> 1`,
    JSON.stringify(notes.flatMap(({ id, labelIds }) => labelIds.map((labelId) => [id, labelId]))),
  );
  announceNotes(transaction, noteIds);
  transaction.change.affectsSchedule ||= notes.some(
    (note) => note.date !== null || note.reminder !== null,
  );
  transaction.change.hasLockedNote ||= notes.some((note) => note.locked);
}

export async function insertNote(transaction: Transaction, fields: NewNote): Promise<Note> {
  const { installId, now } = transaction;
  const note: Note = {
    ...DEFAULT_ATTRIBUTES,
    ...fields,
    createdAt: now,
    updatedAt: now,
    editedAt: now,
    purged: false,
    versionVector: { [installId]: 1 },
    textRevision: `${installId}:1`,
    dateRevision: `${installId}:1`,
  };
  await putNotes(transaction, [note]);
  return note;
}

const NEXT_CHANGE_COUNT = `(coalesce(version_vector ->> ('$."' || ?1 || '"'), 0) + 1)`;
const NEXT_REVISION = `?1 || ':' || ${NEXT_CHANGE_COUNT}`;

/**
 * Every local change to stored notes goes through here. Besides setting `columns`, it advances
 * the version vector and `updated_at`, and marks the notes dirty.
 */
export async function recordLocalChange(
  transaction: Transaction,
  noteIds: readonly string[],
  columns: Columns = {},
  { isTextChange = false } = {},
): Promise<{ textRevision: string }[]> {
  if (noteIds.length === 0) return [];

  const assignments = [
    `version_vector = json_patch(version_vector, json_object(?1, ${NEXT_CHANGE_COUNT}))`,
    'updated_at = max(?2, updated_at + 1)',
    'dirty = 1',
    ...(isTextChange ? [`text_revision = ${NEXT_REVISION}`] : []),
    ...('date' in columns ? [`date_revision = ${NEXT_REVISION}`] : []),
    ...Object.keys(columns).map((column) => `${column} = ?`),
  ];
  announceNotes(transaction, noteIds);
  return transaction.query(
    `UPDATE notes SET ${assignments.join(', ')} WHERE id ${IN_JSON_ARRAY} AND NOT purged
     ${isTextChange ? 'RETURNING text_revision AS textRevision' : ''}`,
    transaction.installId,
    transaction.now,
    ...Object.values(columns),
    JSON.stringify(noteIds),
  );
}

export async function writeAttributes(
  transaction: Transaction,
  noteIds: readonly string[],
  attributes: Partial<NoteAttributes>,
): Promise<void> {
  await recordLocalChange(transaction, noteIds, encodeAttributes(attributes));
  transaction.change.affectsSchedule ||= 'date' in attributes || 'reminder' in attributes;
}

/** Replaces the `stored` title and content with `next`, and returns the new text revision. */
export async function writeDraft(
  transaction: Transaction,
  stored: Pick<Note, 'id' | 'content'>,
  next: StoredDraft,
  editedAt: number,
): Promise<string> {
  const columns = { ...encodeDraft(next), edited_at: editedAt };
  const [row] = await recordLocalChange(transaction, [stored.id], columns, { isTextChange: true });
  if (!row) throw new Error(`Cannot write a draft: note id ${stored.id} is missing or purged.`);

  await writeItemChanges(transaction, stored.id, getItems(stored.content), getItems(next.content));
  transaction.change.hasLockedNote ||= next.locked;
  return row.textRevision;
}

/** Stores the same text under another key. It syncs, but adds only 1 ms, so it never beats an edit. */
export async function writeCiphertext(
  transaction: Transaction,
  note: Note,
  content: EncryptedContent,
): Promise<void> {
  await recordLocalChange(
    { ...transaction, now: 0 },
    [note.id],
    encodeDraft({ title: note.title, content, locked: true }),
  );
  await writeItemChanges(transaction, note.id, getItems(note.content), []);
}

/** Empties notes into tombstones, which stay so that sync can tell other devices. */
export async function purgeNotes(
  transaction: Transaction,
  noteIds: readonly string[],
): Promise<void> {
  await deleteChildRows(transaction, noteIds);
  await recordLocalChange(transaction, noteIds, {
    ...encodeAttributes({ ...DEFAULT_ATTRIBUTES, deletedAt: transaction.now }),
    ...encodeDraft({ title: '', content: { type: 'text', body: '' }, locked: false }),
    purged: 1,
  });
}
