import type { ChecklistItem } from '../../../model/note';

export const ADD_ITEM_ROW = 'row:add-item';
export const CHECKED_HEADING_ROW = 'row:checked-heading';

// A row gets a new key in the checked section. If it kept its key, React Native would move it by
// detaching every row that it passes, and the focused one would lose the keyboard.
const CHECKED_PREFIX = 'checked:';

export function getRowItemId(rowKey: string): string {
  return rowKey.replace(CHECKED_PREFIX, '');
}

/** The keys hold no text, so typing leaves them equal and the list does not render again. */
export function buildRowKeys(
  items: readonly ChecklistItem[],
  moveChecked: boolean,
  isExpanded: boolean,
): string[] {
  const topKeys = items.filter((item) => !moveChecked || !item.checked).map((item) => item.id);
  const bottomKeys = items
    .filter((item) => moveChecked && item.checked)
    .map((item) => CHECKED_PREFIX + item.id);

  if (bottomKeys.length === 0) return [...topKeys, ADD_ITEM_ROW];
  return [...topKeys, ADD_ITEM_ROW, CHECKED_HEADING_ROW, ...(isExpanded ? bottomKeys : [])];
}
