import type { EditorSession } from './editorSession';
import { applyItemInput, type Caret, findItem } from '../../model/checklist';
import { getBurstKey } from '../../model/history';
import { type ChecklistItem, getItems } from '../../model/note';
import { normalizeText } from '../../model/text';

export function editTitle(session: EditorSession, text: string): void {
  const { draft } = session;
  const title = normalizeText(text).replace(/\n+/g, ' ');
  session.editDraft({ ...draft, title }, getBurstKey('title', draft.title, title));
}

export function editBody(session: EditorSession, text: string): void {
  const { title, content } = session.draft;
  if (content.type !== 'text') return;

  const body = normalizeText(text);
  session.editDraft(
    { title, content: { type: 'text', body } },
    getBurstKey('body', content.body, body),
  );
}

export function getSessionItems(session: EditorSession): readonly ChecklistItem[] {
  return getItems(session.draft.content);
}

export function editItems(
  session: EditorSession,
  items: readonly ChecklistItem[],
  burstKey?: string,
): void {
  const { title, content } = session.draft;
  if (content.type !== 'checklist' || items === content.items) return;
  session.editDraft({ title, content: { type: 'checklist', items } }, burstKey);
}

/** Returns the new caret if the text was Enter or a paste that became items. */
export function editItemText(
  session: EditorSession,
  itemId: string,
  rawText: string,
): Caret | undefined {
  const items = getSessionItems(session);
  const text = normalizeText(rawText);
  const edit = applyItemInput(items, itemId, text, session.createId);

  const previousText = findItem(items, itemId)?.text ?? '';
  editItems(session, edit.items, edit.caret ? undefined : getBurstKey(itemId, previousText, text));
  return edit.caret;
}
