import { diffText, type TextRange } from './text';

/** Events closer together than this were queued by the platform, not typed after seeing a result. */
const EVENT_BATCH_MS = 50;

/** Follows the caret of one text input through the events that a phone sends out of order. */
export class CaretTracker {
  selection: TextRange;
  private isBackspacePending = false;
  private unannouncedDeletionAt = -Infinity;
  private lastSplit: { head: string; nativeLength: number; time: number } | null = null;

  constructor(textLength: number) {
    this.selection = { start: textLength, end: textLength };
  }

  recordSelection(selection: TextRange): void {
    this.selection = selection;
  }

  moveCaret(offset: number): void {
    this.selection = { start: offset, end: offset };
  }

  /** The selection event arrives after the text event, which can be too late for the next key. */
  recordTextChange(previous: string, next: string, time: number): void {
    const { start, inserted } = diffText(previous, next);
    this.moveCaret(start + inserted.length);

    if (inserted === '' && !this.isBackspacePending) this.unannouncedDeletionAt = time;
    this.isBackspacePending = false;
  }

  /**
   * Returns true if the key was pressed at the start of the text. Android reports the Backspace
   * that deletes the last composed character after that deletion, and that one does not count.
   */
  recordBackspace(time: number): boolean {
    if (time - this.unannouncedDeletionAt < EVENT_BATCH_MS) {
      this.unannouncedDeletionAt = -Infinity;
      return false;
    }
    const isAtStart = this.selection.end === 0;
    this.isBackspacePending = !isAtStart;
    return isAtStart;
  }

  recordSplit(text: string, time: number): void {
    this.lastSplit = { head: text.slice(0, this.selection.start), nativeLength: text.length, time };
  }

  /**
   * A letter typed right after Enter can reach the native input before the split does. Its event
   * then still starts with the text that went to the item above, which this removes.
   */
  removeStaleHead(text: string, time: number): string {
    const split = this.lastSplit;
    this.lastSplit = null;
    if (!split || time - split.time >= EVENT_BATCH_MS) return text;
    if (text.length !== split.nativeLength + 1 || !text.startsWith(split.head)) return text;

    this.lastSplit = { ...split, nativeLength: text.length, time };
    return text.slice(split.head.length);
  }
}
