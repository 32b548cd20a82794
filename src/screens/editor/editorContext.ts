import { createContext } from 'react';
import { useStore } from 'zustand';

import type { EditorFocus } from './editorFocus';
import { useRequiredContext } from '../../hooks/useRequiredContext';
import { type ChecklistItem, getItems } from '../../model/note';
import type { EditorSession, EditorState } from '../../services/editor/editorSession';

export interface Editor {
  session: EditorSession;
  focus: EditorFocus;
}

/** Sheets are drawn outside the editor's tree, so they take the session as a prop. */
export interface SessionProps {
  session: EditorSession;
}

export const EditorContext = createContext<Editor | null>(null);

export function useEditor(): Editor {
  return useRequiredContext(EditorContext);
}

/** Each part selects only what it shows, so a keystroke renders one input and nothing else. */
export function useEditorState<Slice>(selector: (state: EditorState) => Slice): Slice {
  return useStore(useEditor().session.store, selector);
}

export function selectItems(state: EditorState): readonly ChecklistItem[] {
  return getItems(state.history.present.content);
}
