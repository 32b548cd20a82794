import { AppError } from './errors';
import { foldText } from './folding';
import { MAX_ITEM_LENGTH } from './limits';
import { parseListText } from './listText';
import { type ChecklistItem, isBlank } from './note';
import { diffText, splitIntoChunks, type TextRange } from './text';

type Items = readonly ChecklistItem[];

export interface Caret {
  itemId: string;
  offset: number;
}

/**
 * `caret` is set when the edit moves it. Splitting, joining and pasting all leave the caret in the
 * item that had it, so the focused input is never replaced and the keyboard stays up.
 */
export interface ChecklistEdit {
  items: Items;
  caret?: Caret;
}

function replaceItem(items: Items, itemId: string, replacements: Items): Items {
  return items.flatMap((item) => (item.id === itemId ? replacements : item));
}

export function findItem(items: Items, itemId: string): ChecklistItem | undefined {
  return items.find((item) => item.id === itemId);
}

export function patchItem(items: Items, itemId: string, patch: Partial<ChecklistItem>): Items {
  return items.map((item) => (item.id === itemId ? { ...item, ...patch } : item));
}

export function removeItem(items: Items, itemId: string): Items {
  return items.filter((item) => item.id !== itemId);
}

export function uncheckAllItems(items: Items): Items {
  return items.map((item) => (item.checked ? { ...item, checked: false } : item));
}

export function removeCheckedItems(items: Items): Items {
  return items.filter((item) => !item.checked);
}

/** Splits an item at the selection. The checked state stays with the first part that has text. */
export function splitItem(
  items: Items,
  itemId: string,
  selection: TextRange,
  newId: string,
): ChecklistEdit {
  const item = findItem(items, itemId);
  if (!item) return { items };

  const isHeadEmpty = selection.start === 0;
  const head = {
    id: newId,
    text: item.text.slice(0, selection.start),
    checked: item.checked && !isHeadEmpty,
  };
  const tail = {
    id: itemId,
    text: item.text.slice(selection.end),
    checked: item.checked && isHeadEmpty,
  };
  return { items: replaceItem(items, itemId, [head, tail]), caret: { itemId, offset: 0 } };
}

/** Returns the item shown `distance` rows from the given one, within the same section. */
export function findNeighbor(
  items: Items,
  itemId: string,
  distance: number,
  moveChecked: boolean,
): ChecklistItem | undefined {
  const item = findItem(items, itemId);
  if (!item) return undefined;

  const section = moveChecked ? items.filter(({ checked }) => checked === item.checked) : items;
  return section[section.indexOf(item) + distance];
}

/** Joins an item with the one shown above it. */
export function joinWithPrevious(
  items: Items,
  itemId: string,
  moveChecked: boolean,
): ChecklistEdit {
  const item = findItem(items, itemId);
  const previous = findNeighbor(items, itemId, -1, moveChecked);
  if (!item || !previous) return { items };

  const joined = {
    id: itemId,
    text: previous.text + item.text,
    checked: previous.text === '' ? item.checked : previous.checked,
  };
  return {
    items: replaceItem(removeItem(items, itemId), previous.id, [joined]),
    caret: { itemId, offset: previous.text.length },
  };
}

/** Moves an item to the index of `targetId`. The other items keep their relative order. */
export function moveItem(items: Items, itemId: string, targetId: string): Items {
  const item = findItem(items, itemId);
  const targetIndex = items.findIndex(({ id }) => id === targetId);
  if (!item || targetIndex < 0 || itemId === targetId) return items;

  const others = removeItem(items, itemId);
  return [...others.slice(0, targetIndex), item, ...others.slice(targetIndex)];
}

/** Replaces the selection with the items parsed from `pastedText`. */
function pasteIntoItem(
  items: Items,
  item: ChecklistItem,
  selection: TextRange,
  pastedText: string,
  createId: () => string,
): ChecklistEdit {
  const textBefore = item.text.slice(0, selection.start);
  const tail = item.text.slice(selection.end);
  // The parser trims lines, but spaces between the paste and the text after it must stay.
  const textAfter =
    tail === '' ? '' : (/ *$/.exec(pastedText.slice(-MAX_ITEM_LENGTH))?.[0] ?? '') + tail;

  const [first = { text: '', checked: false }, ...others] = parseListText(textBefore + pastedText);
  const lines = [{ ...first, checked: first.checked || item.checked }, ...others];
  const chunks = lines.flatMap(({ text, checked }, index) => {
    const fullText = index === lines.length - 1 ? text + textAfter : text;
    return splitIntoChunks(fullText, MAX_ITEM_LENGTH).map((chunk) => ({ text: chunk, checked }));
  });
  const pastedItems = chunks.map((chunk, index) => ({
    ...chunk,
    id: index === chunks.length - 1 ? item.id : createId(),
  }));

  const lastLength = chunks.at(-1)?.text.length ?? 0;
  return {
    items: replaceItem(items, item.id, pastedItems),
    caret: { itemId: item.id, offset: Math.max(0, lastLength - textAfter.length) },
  };
}

/** Applies the new text of an item's input, which may come from typing, Enter or a paste. */
export function applyItemInput(
  items: Items,
  itemId: string,
  text: string,
  createId: () => string,
): ChecklistEdit {
  const item = findItem(items, itemId);
  if (!item || item.text === text) return { items };

  const { start, removedLength, inserted } = diffText(item.text, text);
  const selection = { start, end: start + removedLength };
  if (inserted === '\n') return splitItem(items, itemId, selection, createId());

  const isKeystroke = [...inserted].length <= 1;
  const isTooLong = text.length > MAX_ITEM_LENGTH;
  if (isKeystroke && isTooLong) throw new AppError('itemTooLong', { limit: MAX_ITEM_LENGTH });

  const isMarkedLine =
    !isKeystroke && item.text === '' && parseListText(text)[0]?.text !== text.trim();
  if (inserted.includes('\n') || isTooLong || isMarkedLine) {
    return pasteIntoItem(items, item, selection, inserted, createId);
  }
  return { items: patchItem(items, itemId, { text }) };
}

export interface Progress {
  checkedCount: number;
  itemCount: number;
}

/** Blank rows are not counted. */
export function getProgress(items: Items): Progress {
  const filledItems = items.filter((item) => !isBlank(item.text));
  return {
    checkedCount: filledItems.filter((item) => item.checked).length,
    itemCount: filledItems.length,
  };
}

const MAX_SUGGESTION_COUNT = 3;

// Items are immutable, so a long list is folded once and not on every keystroke.
const foldedTextCache = new WeakMap<ChecklistItem, string>();

function getFoldedText(item: ChecklistItem): string {
  const foldedText = foldedTextCache.get(item) ?? foldText(item.text.trim());
  foldedTextCache.set(item, foldedText);
  return foldedText;
}

/** Finds checked items with a word that starts with the text of the given unchecked item. */
export function findCheckedMatches(items: Items, itemId: string): Items {
  const typedItem = findItem(items, itemId);
  if (!typedItem || typedItem.checked || isBlank(typedItem.text)) return [];

  const prefix = ` ${getFoldedText(typedItem)}`;
  return items
    .filter((item) => item.checked && ` ${getFoldedText(item)}`.includes(prefix))
    .sort((first, second) => first.text.length - second.text.length)
    .slice(0, MAX_SUGGESTION_COUNT);
}
