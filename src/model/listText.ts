import { MAX_ITEM_LENGTH } from './limits';
import { type ChecklistItem, type Draft, isBlank, type PlainContent } from './note';
import { normalizeDigits, normalizeText, splitIntoChunks } from './text';

export type ParsedItem = Omit<ChecklistItem, 'id'>;

// A dash, asterisk or number is a marker only before whitespace, so "-5 °C" and "1.5 kg" stay whole.
const BULLET_PATTERN = /^(?:[•◦▪▫‣⁃●○■・\uF0B7]\s*|[-–—*+·]\s+|[-–—*·]$)/;
const NUMBER_PATTERN = /^\(?([\d０-９٠-٩۰-۹]{1,4})(?:[.)]\s+|、\s*)/;
const CHECKED_PATTERN = /^(?:\[\s*[xX✓✔]\s*\]|[☑☒✅✓✔]\uFE0F?)\s*/;
const UNCHECKED_PATTERN = /^(?:\[\s*\]|[☐□⬜]\uFE0F?)\s*/;

function readLeadingNumber(line: string): number {
  const digits = NUMBER_PATTERN.exec(line)?.[1];
  return digits ? Number(normalizeDigits(digits)) : NaN;
}

function parseLines(text: string): ParsedItem[] {
  const lines = normalizeText(text)
    .split(/[\n\v\f]/)
    .map((line) => line.trim());
  const numbers = new Set(lines.map(readLeadingNumber).filter(Number.isInteger));

  return lines.map((line) => {
    // A number is a marker only as part of a count, so "15. März" and "(415) 555-0134" stay whole.
    const number = readLeadingNumber(line);
    const isNumbered = number === 1 || numbers.has(number - 1) || numbers.has(number + 1);

    const unmarked = line.replace(isNumbered ? NUMBER_PATTERN : BULLET_PATTERN, '');
    const checked = CHECKED_PATTERN.test(unmarked);
    return { text: unmarked.replace(checked ? CHECKED_PATTERN : UNCHECKED_PATTERN, ''), checked };
  });
}

/** Reads one item per non-blank line. A line over the item limit becomes several items. */
export function parseListText(text: string): ParsedItem[] {
  return parseLines(text)
    .filter((item) => !isBlank(item.text))
    .flatMap((item) =>
      splitIntoChunks(item.text, MAX_ITEM_LENGTH).map((chunk) => ({ ...item, text: chunk })),
    );
}

/** Tells whether `parseListText` has to split a line of this text. */
export function hasOverlongLine(text: string): boolean {
  return parseLines(text).some((item) => item.text.length > MAX_ITEM_LENGTH);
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
