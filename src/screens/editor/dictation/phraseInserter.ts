import { findItem } from '../../../model/checklist';
import { createBlankItem } from '../../../model/draft';
import { splicePhrase, type TextRange } from '../../../model/text';
import {
  editBody,
  editItems,
  editItemText,
  editTitle,
  getSessionItems,
} from '../../../services/editor/commands';
import type { EditorSession } from '../../../services/editor/editorSession';
import type { Editor } from '../editorContext';
import { TITLE_FIELD } from '../editorFocus';

const END_OF_TEXT = { start: Infinity, end: Infinity };

interface Field {
  id: string | undefined;
  text: string;
  setText: (text: string) => void;
}

/** With no caret in a checklist, the field is a new last item. */
function resolveField(session: EditorSession, id: string | undefined): Field {
  const { title, content } = session.draft;
  if (id === TITLE_FIELD) return { id, text: title, setText: (text) => editTitle(session, text) };
  if (content.type === 'text')
    return { id, text: content.body, setText: (text) => editBody(session, text) };

  const item = findItem(content.items, id ?? '') ?? createBlankItem(session.createId());
  if (item.id !== id) editItems(session, [...getSessionItems(session), item]);
  return { id: item.id, text: item.text, setText: (text) => editItemText(session, item.id, text) };
}

/** Returns a function that inserts phrases one after another, starting where the caret is now. */
export function createPhraseInserter({ session, focus }: Editor): (phrase: string) => void {
  const caret = focus.getLastCaret();
  let fieldId = caret?.fieldId;
  let selection: TextRange = caret?.tracker.selection ?? END_OF_TEXT;

  return (phrase) => {
    const field = resolveField(session, fieldId);
    const { text, caretOffset } = splicePhrase(field.text, selection, phrase);
    field.setText(text);

    fieldId = field.id;
    selection = { start: caretOffset, end: caretOffset };
    caret?.tracker.moveCaret(caretOffset);
  };
}
