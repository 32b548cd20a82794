import { i18n } from '../../../i18n';
import {
  type ChecklistEdit,
  findItem,
  findNeighbor,
  joinWithPrevious,
  moveItem,
  patchItem,
  removeItem,
  splitItem,
} from '../../../model/checklist';
import { createBlankItem } from '../../../model/draft';
import { MAX_ITEM_LENGTH } from '../../../model/limits';
import { hasOverlongLine } from '../../../model/listText';
import type { ChecklistItem } from '../../../model/note';
import type { TextRange } from '../../../model/text';
import { editItems, editItemText, getSessionItems } from '../../../services/editor/commands';
import type { EditorSession } from '../../../services/editor/editorSession';
import { postToast } from '../../../store/toasts';
import type { Editor } from '../editorContext';

function applyEdit({ session, focus }: Editor, { items, caret }: ChecklistEdit): void {
  editItems(session, items);
  if (caret) focus.requestFocus(caret.itemId, caret.offset);
}

/** Returns the items above the checked section, which is all of them when there is none. */
function getTopSection(session: EditorSession): ChecklistItem[] {
  const { moveChecked } = session.state.attributes;
  return getSessionItems(session).filter((item) => !moveChecked || !item.checked);
}

function getNeighbor(
  session: EditorSession,
  itemId: string,
  distance: number,
): ChecklistItem | undefined {
  return findNeighbor(
    getSessionItems(session),
    itemId,
    distance,
    session.state.attributes.moveChecked,
  );
}

export function reportSplitLines(text: string): void {
  if (hasOverlongLine(text)) postToast(i18n.t('checklist.lineSplit', { limit: MAX_ITEM_LENGTH }));
}

export function changeItemText({ session, focus }: Editor, itemId: string, text: string): void {
  const caret = editItemText(session, itemId, text);
  if (!caret) return;
  focus.requestFocus(caret.itemId, caret.offset);
  reportSplitLines(text);
}

export function splitAtSelection(editor: Editor, itemId: string, selection: TextRange): void {
  const { session } = editor;
  applyEdit(editor, splitItem(getSessionItems(session), itemId, selection, session.createId()));
}

export function joinWithItemAbove(editor: Editor, itemId: string): void {
  const { session } = editor;
  const items = getSessionItems(session);

  if (getNeighbor(session, itemId, -1)) {
    applyEdit(editor, joinWithPrevious(items, itemId, session.state.attributes.moveChecked));
  } else if (findItem(items, itemId)?.text === '' && getNeighbor(session, itemId, 1)) {
    deleteItem(editor, itemId);
  }
}

/** Reuses a blank last row, so that repeated taps do not pile up empty items. */
export function addItem(editor: Editor): void {
  const { session } = editor;
  const lastItem = getTopSection(session).at(-1);
  if (lastItem?.text === '') return editor.focus.requestFocus(lastItem.id, 0);

  const item = createBlankItem(session.createId());
  applyEdit(editor, {
    items: [...getSessionItems(session), item],
    caret: { itemId: item.id, offset: 0 },
  });
}

export function focusFirstItem(editor: Editor): void {
  const [firstItem] = getTopSection(editor.session);
  if (firstItem) editor.focus.requestFocus(firstItem.id, firstItem.text.length);
  else addItem(editor);
}

/** Removing the focused input would drop the keyboard, so a neighbor takes the caret first. */
function passFocusToNeighbor({ session, focus }: Editor, itemId: string): void {
  if (!focus.isFocused(itemId)) return;
  const neighbor = getNeighbor(session, itemId, -1) ?? getNeighbor(session, itemId, 1);
  if (neighbor) focus.requestFocus(neighbor.id, neighbor.text.length);
}

export function deleteItem(editor: Editor, itemId: string): void {
  passFocusToNeighbor(editor, itemId);
  editItems(editor.session, removeItem(getSessionItems(editor.session), itemId));
}

export function setItemChecked(editor: Editor, itemId: string, checked: boolean): void {
  const { session } = editor;
  if (session.state.attributes.moveChecked) passFocusToNeighbor(editor, itemId);
  editItems(session, patchItem(getSessionItems(session), itemId, { checked }));
}

/** Moves an item by up to `distance` rows within its section, and returns how far it went. */
export function shiftItem({ session }: Editor, itemId: string, distance: number): number {
  for (let steps = distance; steps !== 0; steps -= Math.sign(distance)) {
    const target = getNeighbor(session, itemId, steps);
    if (target) {
      editItems(session, moveItem(getSessionItems(session), itemId, target.id));
      return steps;
    }
  }
  return 0;
}

/** Unchecks the existing item and clears the typed row, which stays ready for the next entry. */
export function reuseCheckedItem(editor: Editor, typedId: string, checkedId: string): void {
  const items = patchItem(getSessionItems(editor.session), checkedId, { checked: false });
  applyEdit(editor, {
    items: patchItem(items, typedId, { text: '' }),
    caret: { itemId: typedId, offset: 0 },
  });
}
