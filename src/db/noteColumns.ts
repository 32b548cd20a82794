import { buildSortKey, foldText } from '../model/folding';
import {
  getContentText,
  getNoteType,
  getPublicContent,
  type Note,
  type NoteAttributes,
  type StoredDraft,
} from '../model/note';
import { buildPreview, getDisplayTitle } from '../model/summary';
import type { SqlValue } from '../ports/storage';

/** Values keyed by column name. The names always come from source code, never from input. */
export type Columns = Record<string, SqlValue>;

const ATTRIBUTE_COLUMNS: Record<keyof NoteAttributes, string> = {
  colorId: 'color_id',
  pinned: 'pinned',
  archived: 'archived',
  moveChecked: 'move_checked',
  deletedAt: 'deleted_at',
  date: 'date',
  reminder: 'reminder',
};

/** Builds a SQL expression that reads an integer column as a JSON boolean. */
export function selectBoolean(column: string): string {
  return `json(iif(${column}, 'true', 'false'))`;
}

/** `json_object` arguments for the fields that a note and its summary share. */
export const SHARED_JSON_FIELDS = `
  'id', notes.id, 'title', title, 'colorId', color_id, 'deletedAt', deleted_at,
  'pinned', ${selectBoolean('pinned')},
  'archived', ${selectBoolean('archived')},
  'moveChecked', ${selectBoolean('move_checked')},
  'date', json(date), 'reminder', json(reminder),
  'labelIds', json((SELECT json_group_array(label_id) FROM note_labels WHERE note_id = notes.id))`;

function encodeValue(value: NoteAttributes[keyof NoteAttributes]): SqlValue {
  if (value === null || typeof value === 'number') return value;
  return typeof value === 'boolean' ? Number(value) : JSON.stringify(value);
}

export function encodeAttributes(attributes: Partial<NoteAttributes>): Columns {
  const columns: Columns = {};
  for (const [field, column] of Object.entries(ATTRIBUTE_COLUMNS)) {
    const value = attributes[field as keyof NoteAttributes];
    if (value !== undefined) columns[column] = encodeValue(value);
  }
  return columns;
}

function encodeBody({ content }: StoredDraft): string {
  if (content.type === 'encrypted') return content.ciphertext;
  return content.type === 'text' ? content.body : '';
}

/** Encodes a draft with its derived columns, which hold nothing of a locked note's content. */
export function encodeDraft(draft: StoredDraft): Columns {
  const { title, content, locked } = draft;
  const publicContent = getPublicContent(draft);
  const preview = buildPreview(draft);

  return {
    type: getNoteType(content),
    locked: Number(locked),
    salt: content.type === 'encrypted' ? content.salt : null,
    title,
    title_key: buildSortKey(getDisplayTitle({ title, preview })),
    preview: JSON.stringify(preview),
    search_text: foldText(publicContent ? `${title}\n${getContentText(publicContent)}` : title),
    body: encodeBody(draft),
  };
}

export function encodeNote(note: Note): Columns {
  return {
    id: note.id,
    purged: Number(note.purged),
    created_at: note.createdAt,
    updated_at: note.updatedAt,
    edited_at: note.editedAt,
    version_vector: JSON.stringify(note.versionVector),
    text_revision: note.textRevision,
    date_revision: note.dateRevision,
    dirty: 1,
    ...encodeAttributes(note),
    ...encodeDraft(note),
  };
}
