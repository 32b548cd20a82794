import { createStore } from 'zustand/vanilla';

import { describeError } from '../i18n';
import { logUnexpectedError } from '../model/errors';
import type { UndoAction } from '../services/context';

const PLAIN_DURATION_MS = 4_000;
const UNDO_DURATION_MS = 6_000;

export interface Toast {
  message: string;
  undo?: UndoAction;
  /** Runs when the toast goes away without Undo having been pressed. */
  onExpire?: () => Promise<void>;
}

export const toastStore = createStore<{ toast: Toast | null }>(() => ({ toast: null }));

let expiryTimer: ReturnType<typeof setTimeout> | undefined;

export function takeCurrentToast(): Toast | null {
  const { toast } = toastStore.getState();
  clearTimeout(expiryTimer);
  toastStore.setState({ toast: null });
  return toast;
}

function expireToast(): void {
  takeCurrentToast()?.onExpire?.().catch(reportError);
}

export function undoToast(): void {
  takeCurrentToast()?.undo?.().catch(reportError);
}

/** Shows a toast in place of the current one. */
export function postToast(message: string, options: Omit<Toast, 'message'> = {}): void {
  expireToast();
  toastStore.setState({ toast: { message, ...options } });
  expiryTimer = setTimeout(expireToast, options.undo ? UNDO_DURATION_MS : PLAIN_DURATION_MS);
}

export function reportError(error: unknown): void {
  logUnexpectedError(error);
  postToast(describeError(error));
}

/** Runs a user's action, and shows a toast if it throws or rejects. */
export function runAction(action: () => unknown): void {
  try {
    Promise.resolve(action()).catch(reportError);
  } catch (error) {
    reportError(error);
  }
}
