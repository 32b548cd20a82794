/** Unifies line endings. SQLite bindings mishandle NUL, the byte-order mark and lone surrogates. */
export function normalizeText(text: string): string {
  return text
    .replace(/\r\n?|[\u0085\u2028\u2029]/g, '\n')
    .replace(/[\0\uFEFF]/g, '')
    .replace(/[\ud800-\udbff][\udc00-\udfff]|[\ud800-\udfff]/g, (match) =>
      match.length === 2 ? match : '\uFFFD',
    );
}

/** Converts full-width, Arabic and Persian digits. In the last two, zero is at a multiple of 16. */
export function normalizeDigits(text: string): string {
  return text.normalize('NFKC').replace(/[٠-٩۰-۹]/g, (digit) => String(digit.charCodeAt(0) % 16));
}

function isLowSurrogate(text: string, index: number): boolean {
  const codeUnit = text.charCodeAt(index);
  return codeUnit >= 0xdc00 && codeUnit <= 0xdfff;
}

/** Returns at most `maxLength` code units, without splitting a surrogate pair. */
export function truncateText(text: string, maxLength: number): string {
  return text.slice(0, isLowSurrogate(text, maxLength) ? maxLength - 1 : maxLength);
}

/** Splits text into chunks of at most `maxLength`, after a space where there is one. */
export function splitIntoChunks(text: string, maxLength: number): string[] {
  const chunks: string[] = [];
  let remainder = text;

  while (remainder.length > maxLength) {
    const longestChunk = truncateText(remainder, maxLength);
    const chunkLength = longestChunk.lastIndexOf(' ') + 1 || longestChunk.length;
    chunks.push(remainder.slice(0, chunkLength));
    remainder = remainder.slice(chunkLength);
  }
  return [...chunks, remainder];
}

export function getFirstLine(text: string): string {
  return /\S.*/.exec(text)?.[0].trim() ?? '';
}

export interface TextRange {
  start: number;
  end: number;
}

export interface TextDiff {
  start: number;
  removedLength: number;
  inserted: string;
}

/** Describes `next` as one contiguous replacement in `previous`. */
export function diffText(previous: string, next: string): TextDiff {
  const sharedLength = Math.min(previous.length, next.length);

  let start = 0;
  while (start < sharedLength && previous.charCodeAt(start) === next.charCodeAt(start)) start++;

  let suffixLength = 0;
  while (
    suffixLength < sharedLength - start &&
    previous.charCodeAt(previous.length - 1 - suffixLength) ===
      next.charCodeAt(next.length - 1 - suffixLength)
  ) {
    suffixLength++;
  }

  return {
    start,
    removedLength: previous.length - start - suffixLength,
    inserted: next.slice(start, next.length - suffixLength),
  };
}

// Chinese and Japanese put no spaces between words, so each of their characters counts as one.
const WORD_PATTERN = /[\u3040-\u30ff\u3400-\u9fff]|[\p{L}\p{N}][^\s\u3040-\u30ff\u3400-\u9fff]*/gu;

export function countWords(text: string): number {
  return text.match(WORD_PATTERN)?.length ?? 0;
}

const NEEDS_SPACE_AFTER_PATTERN = /[^\s\u3000-\u30ff\u3400-\u9fff\uff00-\uffef]$/;
const NEEDS_SPACE_BEFORE_PATTERN = /^[^\s\p{P}\u3040-\u30ff\u3400-\u9fff]/u;

/** Replaces the selection with a phrase, with a space wherever it would touch another word. */
export function splicePhrase(
  text: string,
  selection: TextRange,
  phrase: string,
): { text: string; caretOffset: number } {
  const before = text.slice(0, selection.start);
  const after = text.slice(selection.end);
  const head = `${before}${NEEDS_SPACE_AFTER_PATTERN.test(before) ? ' ' : ''}${phrase}`;
  return {
    text: `${head}${NEEDS_SPACE_BEFORE_PATTERN.test(after) ? ' ' : ''}${after}`,
    caretOffset: head.length,
  };
}
