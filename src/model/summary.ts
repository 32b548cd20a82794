import { millisecondsInDay } from 'date-fns/constants';

import { getProgress, type Progress } from './checklist';
import { TRASH_RETENTION_DAYS } from './limits';
import { formatItem, type ParsedItem } from './listText';
import { getPublicContent, isBlank, type NoteAttributes, type StoredDraft } from './note';
import { getFirstLine, truncateText } from './text';

const PREVIEW_TEXT_LENGTH = 280;
const PREVIEW_LINE_LENGTH = 80;
const PREVIEW_ITEM_COUNT = 6;

export type Preview =
  | { type: 'text'; text: string }
  | ({ type: 'checklist'; items: ParsedItem[] } & Progress)
  | { type: 'locked' };

/** What a card needs. It never holds the content of a locked note. */
export interface NoteSummary extends NoteAttributes {
  id: string;
  title: string;
  preview: Preview;
  labelIds: readonly string[];
}

export function abbreviateText(text: string, maxLength: number): string {
  return text.length > maxLength ? `${truncateText(text, maxLength)}…` : text;
}

export function buildPreview(draft: StoredDraft): Preview {
  const content = getPublicContent(draft);
  if (!content) return { type: 'locked' };
  if (content.type === 'text') {
    return { type: 'text', text: abbreviateText(content.body.trim(), PREVIEW_TEXT_LENGTH) };
  }

  const filledItems = content.items.filter((item) => !isBlank(item.text));
  const uncheckedItems = filledItems.filter((item) => !item.checked);
  const items = (uncheckedItems.length > 0 ? uncheckedItems : filledItems)
    .slice(0, PREVIEW_ITEM_COUNT)
    .map(({ text, checked }) => ({
      text: abbreviateText(text.trim(), PREVIEW_LINE_LENGTH),
      checked,
    }));
  return { type: 'checklist', items, ...getProgress(filledItems) };
}

/** Returns the title, or else the first line. It is empty for an untitled locked note. */
export function getDisplayTitle({
  title,
  preview,
}: Pick<NoteSummary, 'title' | 'preview'>): string {
  if (!isBlank(title) || preview.type === 'locked') return title.trim();
  if (preview.type === 'checklist') return preview.items[0]?.text ?? '';
  return abbreviateText(getFirstLine(preview.text), PREVIEW_LINE_LENGTH);
}

export const TRASH_RETENTION_MS = TRASH_RETENTION_DAYS * millisecondsInDay;

export function getTrashDaysLeft(deletedAt: number, now: number): number {
  const daysLeft = Math.ceil((deletedAt + TRASH_RETENTION_MS - now) / millisecondsInDay);
  return Math.min(TRASH_RETENTION_DAYS, daysLeft);
}

/** Returns a preview as plain text, or null for a locked note. */
export function formatPreview(preview: Preview): string | null {
  if (preview.type === 'locked') return null;
  return preview.type === 'text' ? preview.text : preview.items.map(formatItem).join('\n');
}
