import { IN_JSON_ARRAY, type Reader, type Transaction } from './database';
import { selectNoteIds } from './noteReads';
import { recordLocalChange } from './noteWrites';
import { buildSortKey } from '../model/folding';
import { buildNameKey, type Label } from '../model/labels';

export async function readLabels(reader: Reader): Promise<Label[]> {
  const labels = await reader.query<Label>('SELECT id, name FROM labels');
  return labels.sort((first, second) =>
    buildSortKey(first.name) < buildSortKey(second.name) ? -1 : 1,
  );
}

export async function findLabelByName(reader: Reader, name: string): Promise<Label | undefined> {
  const [label] = await reader.query<Label>(
    'SELECT id, name FROM labels WHERE name_key = ?',
    buildNameKey(name),
  );
  return label;
}

/** Counts each label's notes among `noteIds`, or else among the notes on Home. */
export async function readLabelCounts(
  reader: Reader,
  noteIds?: readonly string[],
): Promise<Record<string, number>> {
  const rows = await reader.query<{ labelId: string; noteCount: number }>(
    `SELECT label_id AS labelId, count(*) AS noteCount FROM note_labels
     WHERE note_id ${noteIds ? IN_JSON_ARRAY : `IN (SELECT id FROM notes WHERE status = 'active')`}
     GROUP BY label_id`,
    ...(noteIds ? [JSON.stringify(noteIds)] : []),
  );
  return Object.fromEntries(rows.map((row) => [row.labelId, row.noteCount]));
}

/** Returns the label with this name, inserting it with `id` if there is none. */
export async function findOrInsertLabel(
  transaction: Transaction,
  { id, name }: Label,
): Promise<Label> {
  const existingLabel = await findLabelByName(transaction, name);
  if (existingLabel) return existingLabel;

  await transaction.query(
    'INSERT INTO labels (id, name, name_key, created_at) VALUES (?, ?, ?, ?)',
    id,
    name,
    buildNameKey(name),
    transaction.now,
  );
  transaction.change.tables.add('labels');
  return { id, name };
}

/** Labels sync by name inside their notes, so changing a label changes those notes. */
async function recordLabelChange(transaction: Transaction, labelId: string): Promise<string[]> {
  const noteIds = await selectNoteIds(
    transaction,
    'JOIN note_labels ON note_id = notes.id WHERE label_id = ?',
    labelId,
  );
  await recordLocalChange(transaction, noteIds);
  transaction.change.tables.add('labels');
  return noteIds;
}

export async function writeLabelName(transaction: Transaction, { id, name }: Label): Promise<void> {
  await transaction.query(
    'UPDATE labels SET name = ?, name_key = ? WHERE id = ?',
    name,
    buildNameKey(name),
    id,
  );
  await recordLabelChange(transaction, id);
}

/** Returns the ids of the notes that had the label. */
export async function deleteLabelRow(transaction: Transaction, labelId: string): Promise<string[]> {
  const noteIds = await recordLabelChange(transaction, labelId);
  await transaction.query('DELETE FROM labels WHERE id = ?', labelId);
  return noteIds;
}
