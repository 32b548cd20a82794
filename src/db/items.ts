import { IN_JSON_ARRAY, type Transaction } from './database';
import type { Columns } from './noteColumns';
import { upsertRows } from './upsert';
import type { ChecklistItem } from '../model/note';

export function encodeItem(noteId: string, item: ChecklistItem, position: number): Columns {
  return { note_id: noteId, id: item.id, position, checked: Number(item.checked), text: item.text };
}

function isSameItem(item: ChecklistItem, other: ChecklistItem | undefined): boolean {
  return item.id === other?.id && item.text === other.text && item.checked === other.checked;
}

/** Writes only the rows in which `next` differs from `stored`. */
export async function writeItemChanges(
  transaction: Transaction,
  noteId: string,
  stored: readonly ChecklistItem[],
  next: readonly ChecklistItem[],
): Promise<void> {
  const nextIds = new Set(next.map((item) => item.id));
  const removedIds = stored.map((item) => item.id).filter((id) => !nextIds.has(id));
  if (removedIds.length > 0) {
    await transaction.query(
      `DELETE FROM items WHERE note_id = ? AND id ${IN_JSON_ARRAY}`,
      noteId,
      JSON.stringify(removedIds),
    );
  }

  const changedRows = next.flatMap((item, position) =>
    isSameItem(item, stored[position]) ? [] : [encodeItem(noteId, item, position)],
  );
  await upsertRows(transaction, 'items', changedRows);
}
