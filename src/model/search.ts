import { foldText } from './folding';
import { normalizeText, type TextRange, truncateText } from './text';

const CONTEXT_BEFORE_LENGTH = 30;
const SNIPPET_LENGTH = 160;
const SCAN_STEP_LENGTH = 500;

/** A character with the marks and Hangul jamo that folding may merge into it. */
const CLUSTER_PATTERN = /[\s\S][\p{M}\uff9e\uff9f\u1160-\u11ff]*/gu;

export interface TextSegment {
  text: string;
  isMatch: boolean;
}

export interface Highlights {
  title: TextSegment[];
  /** Null when only the title matches. */
  snippet: TextSegment[] | null;
}

/** Splits a query into folded words. No character has a special meaning. */
export function parseSearchTerms(query: string): string[] {
  return [...new Set(foldText(normalizeText(query)).split(/\s+/))].filter((term) => term !== '');
}

/** Splits the original text at its matches, which folding may have lengthened or shortened. */
export function markMatches(text: string, terms: readonly string[]): TextSegment[] {
  const foldedText = foldText(text);
  const matchRanges: TextRange[] = [];
  for (const term of terms) {
    for (
      let start = foldedText.indexOf(term);
      start >= 0;
      start = foldedText.indexOf(term, start + 1)
    ) {
      matchRanges.push({ start, end: start + term.length });
    }
  }
  if (matchRanges.length === 0) return [{ text, isMatch: false }];

  const segments: TextSegment[] = [];
  let foldedOffset = 0;
  for (const cluster of text.match(CLUSTER_PATTERN) ?? []) {
    const clusterStart = foldedOffset;
    foldedOffset += /^[ -~]$/.test(cluster) ? 1 : foldText(cluster).length;
    const isMatch = matchRanges.some(
      ({ start, end }) => start < foldedOffset && end > clusterStart,
    );

    const lastSegment = segments.at(-1);
    if (lastSegment?.isMatch === isMatch) lastSegment.text += cluster;
    else segments.push({ text: cluster, isMatch });
  }
  return segments;
}

/** Scans in overlapping windows, so that a long note is mapped only around its first match. */
function findFirstMatchOffset(text: string, terms: readonly string[]): number | null {
  for (let offset = 0; offset < text.length; offset += SCAN_STEP_LENGTH) {
    const [first, second] = markMatches(
      text.slice(offset, offset + SCAN_STEP_LENGTH + SNIPPET_LENGTH),
      terms,
    );
    if (first?.isMatch) return offset;
    if (first && second) return offset + first.text.length;
  }
  return null;
}

function buildSnippet(text: string, terms: readonly string[]): TextSegment[] | null {
  const matchOffset = findFirstMatchOffset(text, terms);
  if (matchOffset === null) return null;

  let start = truncateText(text, Math.max(0, matchOffset - CONTEXT_BEFORE_LENGTH)).length;
  if (start > 0) start += text.slice(start, matchOffset).search(/\s/) + 1;

  const excerpt = truncateText(text.slice(start), SNIPPET_LENGTH);
  const prefix = start > 0 ? '…' : '';
  const suffix = start + excerpt.length < text.length ? '…' : '';
  return markMatches(prefix + excerpt.trim().replace(/\s*\n\s*/g, ' · ') + suffix, terms);
}

export function buildHighlights(title: string, text: string, terms: readonly string[]): Highlights {
  return { title: markMatches(title, terms), snippet: buildSnippet(text, terms) };
}
