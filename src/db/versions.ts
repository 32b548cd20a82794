import type { Reader, Transaction } from './database';
import { type Draft, getPublicContent, type Note, type StoredDraft } from '../model/note';

export interface EarlierVersion {
  id: number;
  editedAt: number;
  draft: Draft;
}

/** Triggers keep the newest ten per note, and delete them all when it is locked or purged. */
export async function insertVersion(
  transaction: Transaction,
  note: StoredDraft & Pick<Note, 'id' | 'editedAt'>,
): Promise<void> {
  const content = getPublicContent(note);
  if (!content) return;
  await transaction.query(
    `INSERT INTO versions (note_id, edited_at, draft)
     SELECT id, ?, ? FROM notes WHERE id = ? AND NOT locked AND NOT purged`,
    note.editedAt,
    JSON.stringify({ title: note.title, content }),
    note.id,
  );
}

export async function readVersions(reader: Reader, noteId: string): Promise<EarlierVersion[]> {
  const rows = await reader.query<{ id: number; editedAt: number; draft: string }>(
    'SELECT id, edited_at AS editedAt, draft FROM versions WHERE note_id = ? ORDER BY id DESC',
    noteId,
  );
  return rows.map((row) => ({ ...row, draft: JSON.parse(row.draft) as Draft }));
}
