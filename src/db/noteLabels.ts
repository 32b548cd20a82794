import { IN_JSON_ARRAY, type Transaction } from './database';
import { recordLocalChange } from './noteWrites';

/** Maps a label id to whether it should be assigned. */
export type LabelAssignments = Record<string, boolean>;

const ASSIGN_SQL = `
  INSERT OR IGNORE INTO note_labels (note_id, label_id)
  SELECT notes.id, labels.id FROM labels, notes
  WHERE labels.id = ? AND notes.id ${IN_JSON_ARRAY} AND NOT purged
  RETURNING note_id AS noteId`;

const UNASSIGN_SQL = `
  DELETE FROM note_labels WHERE label_id = ? AND note_id ${IN_JSON_ARRAY}
  RETURNING note_id AS noteId`;

/** Returns the ids of the notes that changed. */
export async function writeLabelAssignment(
  transaction: Transaction,
  noteIds: readonly string[],
  labelId: string,
  isAssigned: boolean,
): Promise<string[]> {
  const rows = await transaction.query<{ noteId: string }>(
    isAssigned ? ASSIGN_SQL : UNASSIGN_SQL,
    labelId,
    JSON.stringify(noteIds),
  );
  const changedIds = rows.map((row) => row.noteId);
  await recordLocalChange(transaction, changedIds);
  return changedIds;
}
