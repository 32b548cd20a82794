import { AppError } from './errors';
import { MAX_BODY_LENGTH, MAX_ITEM_COUNT, MAX_ITEM_LENGTH, MAX_TITLE_LENGTH } from './limits';
import { formatContent, parseListText } from './listText';
import type { ChecklistItem, Draft, NoteType, PlainContent } from './note';
import { normalizeText, truncateText } from './text';

/** Throws an AppError that names the first limit the draft exceeds. */
export function assertWithinLimits({ title, content }: Draft): void {
  if (title.length > MAX_TITLE_LENGTH)
    throw new AppError('titleTooLong', { limit: MAX_TITLE_LENGTH });

  if (content.type === 'text') {
    if (content.body.length > MAX_BODY_LENGTH) {
      throw new AppError('bodyTooLong', { limit: MAX_BODY_LENGTH });
    }
  } else if (content.items.length > MAX_ITEM_COUNT) {
    throw new AppError('tooManyItems', { limit: MAX_ITEM_COUNT });
  } else if (content.items.some((item) => item.text.length > MAX_ITEM_LENGTH)) {
    throw new AppError('itemTooLong', { limit: MAX_ITEM_LENGTH });
  }
}

export function createBlankItem(id: string): ChecklistItem {
  return { id, text: '', checked: false };
}

/** Builds content of the given type from text. A checklist always gets at least one row. */
export function buildContent(type: NoteType, text: string, createId: () => string): PlainContent {
  if (type === 'text') return { type, body: normalizeText(text) };

  const items = parseListText(text).map((item) => ({ ...item, id: createId() }));
  return { type, items: items.length > 0 ? items : [createBlankItem(createId())] };
}

/** Converts a text note to a checklist, or a checklist to a text note. */
export function convertDraft({ title, content }: Draft, createId: () => string): Draft {
  const otherType = content.type === 'text' ? 'checklist' : 'text';
  return { title, content: buildContent(otherType, formatContent(content), createId) };
}

/** Appends a suffix such as "(copy)", shortening the title if the result would be too long. */
export function appendTitleSuffix(title: string, suffix: string): string {
  return `${truncateText(title.trim(), MAX_TITLE_LENGTH - suffix.length - 1)} ${suffix}`.trim();
}
