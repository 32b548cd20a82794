import { MAX_ITEM_LENGTH } from './limits';
import { type ChecklistItem, type Draft, isBlank, type PlainContent } from './note';
import { normalizeText, splitIntoChunks } from './text';

export type ParsedItem = Omit<ChecklistItem, 'id'>;

// A dash, asterisk or number is a marker only before whitespace, so "-5 °C" and "1.5 kg" stay whole.
const BULLET_PATTERN =
  /^(?:[•◦▪▫‣⁃●○■・\uF0B7]\s*|\p{Nd}{1,4}、\s*|(?:[-–—*+·]|\(?\p{Nd}{1,4}\)|\p{Nd}{1,3}\.)\s+)/u;
const BARE_BULLET_PATTERN = /^[-–—*·]$/;
const CHECKED_PATTERN = /^(?:\[\s*[xX✓✔]\s*\]|[☑☒✅✓✔]\uFE0F?)\s*/;
const UNCHECKED_PATTERN = /^(?:\[\s*\]|[☐□⬜]\uFE0F?)\s*/;

function parseLine(line: string): ParsedItem {
  const text = line.trim().replace(BARE_BULLET_PATTERN, '').replace(BULLET_PATTERN, '');
  const checked = CHECKED_PATTERN.test(text);
  return { text: text.replace(checked ? CHECKED_PATTERN : UNCHECKED_PATTERN, ''), checked };
}

/** Reads one item per non-blank line. A line over the item limit becomes several items. */
export function parseListText(text: string): ParsedItem[] {
  return normalizeText(text)
    .split(/[\n\v\f]/)
    .map(parseLine)
    .filter((item) => !isBlank(item.text))
    .flatMap((item) =>
      splitIntoChunks(item.text, MAX_ITEM_LENGTH).map((chunk) => ({ ...item, text: chunk })),
    );
}

/** Tells whether `parseListText` has to split a line of this text. */
export function hasOverlongLine(text: string): boolean {
  return text.split('\n').some((line) => parseLine(line).text.length > MAX_ITEM_LENGTH);
}

export function formatItem({ checked, text }: ParsedItem): string {
  return `${checked ? '☑' : '☐'} ${text}`;
}

/** Returns the body, or a checklist as ☐/☑ lines that `parseListText` reads back. */
export function formatContent(content: PlainContent): string {
  if (content.type === 'text') return content.body;
  return content.items
    .filter((item) => !isBlank(item.text))
    .map(formatItem)
    .join('\n');
}

export function formatDraft({ title, content }: Draft): string {
  return [title, formatContent(content)].filter((part) => !isBlank(part)).join('\n\n');
}
