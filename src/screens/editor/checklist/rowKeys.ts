import type { ChecklistItem } from '../../../model/note';

export const ADD_ITEM_ROW = 'row:add-item';
export const CHECKED_HEADING_ROW = 'row:checked-heading';

/** Lists the rows as item ids and the two keys above. It holds no text, so typing leaves it equal. */
export function buildRowKeys(
  items: readonly ChecklistItem[],
  moveChecked: boolean,
  isExpanded: boolean,
): string[] {
  const topIds = items.filter((item) => !moveChecked || !item.checked).map((item) => item.id);
  const bottomIds = items.filter((item) => moveChecked && item.checked).map((item) => item.id);

  if (bottomIds.length === 0) return [...topIds, ADD_ITEM_ROW];
  return [...topIds, ADD_ITEM_ROW, CHECKED_HEADING_ROW, ...(isExpanded ? bottomIds : [])];
}
