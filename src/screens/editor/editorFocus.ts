import type { RefObject } from 'react';
import type { TextInput } from 'react-native';
import { createStore } from 'zustand/vanilla';

import type { CaretTracker } from '../../model/caretTracker';

/** The other field ids are the ids of checklist items. */
export const TITLE_FIELD = 'title';
export const BODY_FIELD = 'body';

/** Outlasts the keyboard's opening animation. */
const FOLLOW_CARET_MS = 1_000;

interface Field {
  tracker: CaretTracker;
  inputRef: RefObject<TextInput | null>;
}

interface FocusState {
  /** Waits here until its field is mounted and shows its new text. */
  request: { fieldId: string; offset: number } | null;
  /** The field that has the caret, or had it last. */
  activeFieldId: string | null;
}

/** Moves the caret between the editor's text inputs. */
export class EditorFocus {
  readonly store = createStore<FocusState>(() => ({ request: null, activeFieldId: null }));
  private lastCaretActivityAt = 0;
  private readonly fields = new Map<string, Field>();

  registerField(fieldId: string, field: Field): () => void {
    this.fields.set(fieldId, field);
    return () => void this.fields.delete(fieldId);
  }

  /** Returns where the caret is, or was before the keyboard closed. */
  getLastCaret(): { fieldId: string; tracker: CaretTracker } | undefined {
    const fieldId = this.store.getState().activeFieldId ?? '';
    const field = this.fields.get(fieldId);
    return field && { fieldId, tracker: field.tracker };
  }

  recordCaretActivity(): void {
    this.lastCaretActivityAt = Date.now();
  }

  /** False once the user has moved on, so that a tick further down does not scroll back. */
  shouldFollowCaret(fieldId: string): boolean {
    return this.isFocused(fieldId) && Date.now() - this.lastCaretActivityAt < FOLLOW_CARET_MS;
  }

  /** A field with a waiting request counts as focused. */
  isFocused(fieldId: string): boolean {
    const isRequested = this.store.getState().request?.fieldId === fieldId;
    return isRequested || (this.fields.get(fieldId)?.inputRef.current?.isFocused() ?? false);
  }

  requestFocus(fieldId: string, offset: number): void {
    // Focusing before the next render keeps the keyboard up if that render removes the old field.
    this.fields.get(fieldId)?.inputRef.current?.focus();
    this.recordCaretActivity();
    this.store.setState({ request: { fieldId, offset }, activeFieldId: fieldId });
  }
}
