import type { Draft } from './note';
import { diffText } from './text';

const MAX_UNDO_STEPS = 200;
const MAX_BURST_PAUSE_MS = 1_000;
const MAX_BURST_DURATION_MS = 5_000;
/** An emoji is two code units, and an input method may rewrite a character or two. */
const MAX_KEYSTROKE_LENGTH = 2;

/** A run of keystrokes that undo treats as one step. */
interface Burst {
  key: string;
  startedAt: number;
  lastEditAt: number;
}

export interface EditHistory {
  past: readonly Draft[];
  present: Draft;
  future: readonly Draft[];
  burst: Burst | null;
}

interface EditAction {
  type: 'edit';
  draft: Draft;
  time: number;
  /** Consecutive edits with the same key share an undo step. */
  burstKey?: string;
}

export type HistoryAction = EditAction | { type: 'undo' } | { type: 'redo' };

export function createHistory(draft: Draft): EditHistory {
  return { past: [], present: draft, future: [], burst: null };
}

/** Returns the burst key of a keystroke, or undefined for a paste or a replaced selection. */
export function getBurstKey(fieldId: string, previous: string, next: string): string | undefined {
  const { removedLength, inserted } = diffText(previous, next);
  if (Math.max(removedLength, inserted.length) > MAX_KEYSTROKE_LENGTH) return undefined;
  return `${fieldId}:${inserted === '' ? 'delete' : 'insert'}`;
}

function reduceEdit(history: EditHistory, { draft, time, burstKey }: EditAction): EditHistory {
  const { burst } = history;
  if (
    burst !== null &&
    burst.key === burstKey &&
    time - burst.lastEditAt <= MAX_BURST_PAUSE_MS &&
    time - burst.startedAt <= MAX_BURST_DURATION_MS
  ) {
    return { ...history, present: draft, burst: { ...burst, lastEditAt: time } };
  }

  const past = [...history.past, history.present];
  // Drop the second entry, so that undo can always reach the note as it was opened.
  if (past.length > MAX_UNDO_STEPS) past.splice(1, 1);

  return {
    past,
    present: draft,
    future: [],
    burst: burstKey ? { key: burstKey, startedAt: time, lastEditAt: time } : null,
  };
}

export function reduceHistory(history: EditHistory, action: HistoryAction): EditHistory {
  const { past, present, future } = history;

  switch (action.type) {
    case 'edit':
      return action.draft === present ? history : reduceEdit(history, action);
    case 'undo': {
      const previous = past.at(-1);
      if (!previous) return history;
      return {
        past: past.slice(0, -1),
        present: previous,
        future: [present, ...future],
        burst: null,
      };
    }
    case 'redo': {
      const [next, ...remaining] = future;
      if (!next) return history;
      return { past: [...past, present], present: next, future: remaining, burst: null };
    }
  }
}
