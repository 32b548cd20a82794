import { type ReactNode, useLayoutEffect, useRef, useState } from 'react';
import {
  StyleSheet,
  TextInput,
  type TextInputKeyPressEvent,
  type TextInputProps,
} from 'react-native';
import { useStore } from 'zustand';

import { useEditor } from './editorContext';
import { usePalette } from '../../hooks/usePalette';
import { CaretTracker } from '../../model/caretTracker';
import type { TextRange } from '../../model/text';
import { runAction } from '../../store/toasts';

interface EditorInputProps extends TextInputProps {
  fieldId: string;
  value: string;
  /** If it throws, the user sees why and the input keeps its value. */
  onChangeText: (text: string) => void;
  /** Takes the phone keyboard's Enter, which then inserts no line break. */
  onEnter?: (selection: TextRange) => void;
  onBackspaceAtStart?: () => void;
}

/** A text input whose caret `EditorFocus` can read and move. */
export function EditorInput({
  fieldId,
  value,
  onChangeText,
  onEnter,
  onBackspaceAtStart,
  style,
  ...props
}: EditorInputProps): ReactNode {
  const palette = usePalette();
  const { focus } = useEditor();
  const inputRef = useRef<TextInput>(null);
  const [tracker] = useState(() => new CaretTracker(value.length));
  const request = useStore(focus.store, (state) =>
    state.request?.fieldId === fieldId ? state.request : null,
  );

  useLayoutEffect(
    () => focus.registerField(fieldId, { tracker, inputRef }),
    [focus, fieldId, tracker],
  );

  useLayoutEffect(() => {
    if (!request) return;
    inputRef.current?.focus();
    tracker.moveCaret(request.offset);
    // The selection is controlled for one render only. Any longer would disturb composition.
    focus.store.setState({ request: null });
  }, [request, focus, tracker]);

  function handleFocus(): void {
    focus.recordCaretActivity();
    focus.store.setState({ activeFieldId: fieldId });
  }

  function handleText(nativeText: string): void {
    focus.recordCaretActivity();
    const text = tracker.removeStaleHead(nativeText, Date.now());
    tracker.recordTextChange(value, text, Date.now());
    runAction(() => onChangeText(text));
  }

  function handleEnter(): void {
    // Only a field that can join can also split.
    if (onBackspaceAtStart) tracker.recordSplit(value, Date.now());
    runAction(() => onEnter?.(tracker.selection));
  }

  function handleKey(event: TextInputKeyPressEvent): void {
    if (!onBackspaceAtStart || event.nativeEvent.key !== 'Backspace') return;
    if (!tracker.recordBackspace(Date.now())) return;
    event.preventDefault();
    runAction(onBackspaceAtStart);
  }

  return (
    <TextInput
      {...props}
      ref={inputRef}
      multiline
      value={value}
      autoFocus={request !== null}
      selection={request ? { start: request.offset, end: request.offset } : undefined}
      submitBehavior={onEnter ? 'submit' : 'newline'}
      placeholderTextColor={palette.quiet}
      cursorColor={palette.accent}
      style={[styles.input, { color: palette.text }, style]}
      onFocus={handleFocus}
      onSelectionChange={(event) => tracker.recordSelection(event.nativeEvent.selection)}
      onChangeText={handleText}
      onSubmitEditing={handleEnter}
      onKeyPress={handleKey}
    />
  );
}

const styles = StyleSheet.create({
  input: { paddingHorizontal: 0, textAlignVertical: 'top' },
});
