import escapeHtml from 'escape-html';

import { type ChecklistItem, type Draft, isBlank } from './note';
import { truncateText } from './text';

/** A file name holds 255 bytes, and a code unit takes up to three. */
const MAX_FILE_STEM_LENGTH = 60;

const STYLES = `
  @page { margin: 48pt; }
  body { margin: 0; font: 12pt/1.5 -apple-system, Roboto, sans-serif; color: #1a1a1a; }
  h1 { margin: 0 0 12pt; font-size: 20pt; }
  h1, p, span { min-width: 0; white-space: pre-wrap; overflow-wrap: anywhere; }
  p { margin: 0; min-height: 1.5em; }
  .item { display: flex; gap: 8pt; margin-bottom: 4pt; break-inside: avoid; }
  .checked { color: #4b5563; text-decoration: line-through; }
`;

function renderItem({ text, checked }: ChecklistItem): string {
  // U+FE0E asks for the text form of ☑, which phones otherwise draw as an emoji.
  const box = checked ? '☑\uFE0E' : '☐';
  return `<div class="item" dir="auto"><div>${box}</div><span class="${checked ? 'checked' : ''}">${escapeHtml(text)}</span></div>`;
}

/** Builds the page for PDF and print. Each line takes its own text direction. */
export function buildPrintHtml({ title, content }: Draft): string {
  const heading = isBlank(title) ? '' : `<h1 dir="auto">${escapeHtml(title)}</h1>`;
  const blocks =
    content.type === 'text'
      ? content.body.split('\n').map((line) => `<p dir="auto">${escapeHtml(line)}</p>`)
      : content.items.filter((item) => !isBlank(item.text)).map(renderItem);

  return `<!DOCTYPE html><html><head><meta charset="utf-8"><title>${escapeHtml(title)}</title><style>${STYLES}</style></head><body>${heading}${blocks.join('')}</body></html>`;
}

/** Keeps letters, digits, emoji and harmless punctuation, so any system accepts the name. */
export function buildFileName(title: string, extension: string): string {
  const safeTitle = title.replace(/[^\p{L}\p{M}\p{N}\p{So}_,'’()!-]+/gu, ' ').trim();
  const stem = truncateText(safeTitle, MAX_FILE_STEM_LENGTH).trim();
  const isUnusable = /^(|con|prn|aux|nul|com\d|lpt\d)$/i.test(stem);
  return `${isUnusable ? `Tickfold ${stem}`.trim() : stem}.${extension}`;
}
