export type NoteType = 'text' | 'checklist';

export interface ChecklistItem {
  id: string;
  text: string;
  checked: boolean;
}

export type PlainContent =
  { type: 'text'; body: string } | { type: 'checklist'; items: readonly ChecklistItem[] };

/** The content of a locked note. `salt` identifies the PIN key that decrypts it. */
export interface EncryptedContent {
  type: 'encrypted';
  noteType: NoteType;
  salt: string;
  ciphertext: string;
}

export type StoredContent = PlainContent | EncryptedContent;

/** The part of a note that the user types, and that undo covers. */
export interface Draft {
  title: string;
  content: PlainContent;
}

/** A draft as stored. `locked` with plain content means "encrypt at the next unlock". */
export interface StoredDraft {
  title: string;
  content: StoredContent;
  locked: boolean;
}

/** `day` is a `yyyy-MM-dd` calendar date with no time zone. All times are epoch milliseconds. */
export type NoteDate =
  { allDay: true; day: string } | { allDay: false; startAt: number; endAt: number };

export const REPEAT_RULES = ['none', 'daily', 'weekly', 'monthly'] as const;
export type RepeatRule = (typeof REPEAT_RULES)[number];

export interface Reminder {
  /** The first occurrence. Later ones are always computed from it. */
  fireAt: number;
  repeat: RepeatRule;
}

/** Fields whose changes do not move `editedAt`. */
export interface NoteAttributes {
  colorId: number;
  pinned: boolean;
  archived: boolean;
  moveChecked: boolean;
  deletedAt: number | null;
  date: NoteDate | null;
  reminder: Reminder | null;
}

export interface Note extends StoredDraft, NoteAttributes {
  id: string;
  labelIds: readonly string[];
  createdAt: number;
  /** Moves on every change, and never backwards. */
  updatedAt: number;
  /** Moves only when the title or content changes. */
  editedAt: number;
  /** True for a tombstone: the emptied row of a note that was deleted permanently. */
  purged: boolean;
  /** Maps an install id to the number of changes that install has made to this note. */
  versionVector: Record<string, number>;
  /** `<install id>:<change count>` of the last change to the title or content. */
  textRevision: string;
  /** The same for the last change to `date`. */
  dateRevision: string;
}

export type NoteStatus = 'active' | 'archived' | 'trashed';

/** Indexed by `colorId`. */
export const COLOR_KEYS = [
  'none',
  'red',
  'orange',
  'yellow',
  'lime',
  'green',
  'teal',
  'blue',
  'purple',
  'pink',
  'brown',
  'grey',
] as const;

export const DEFAULT_ATTRIBUTES: NoteAttributes = {
  colorId: 0,
  pinned: false,
  archived: false,
  moveChecked: true,
  deletedAt: null,
  date: null,
  reminder: null,
};

export function pickAttributes(note: NoteAttributes): NoteAttributes {
  const { colorId, pinned, archived, moveChecked, deletedAt, date, reminder } = note;
  return { colorId, pinned, archived, moveChecked, deletedAt, date, reminder };
}

export function getNoteType(content: StoredContent): NoteType {
  return content.type === 'encrypted' ? content.noteType : content.type;
}

const NO_ITEMS: readonly ChecklistItem[] = [];

export function getItems(content: StoredContent): readonly ChecklistItem[] {
  return content.type === 'checklist' ? content.items : NO_ITEMS;
}

/** Returns the content that may be shown without an unlock, or null for a locked note. */
export function getPublicContent({ content, locked }: StoredDraft): PlainContent | null {
  return locked || content.type === 'encrypted' ? null : content;
}

/** Returns the body, or one line per item, with no checkbox markers. */
export function getContentText(content: PlainContent): string {
  return content.type === 'text' ? content.body : content.items.map((item) => item.text).join('\n');
}

export function isBlank(text: string): boolean {
  return !/\S/.test(text);
}

export function isDraftEmpty({ title, content }: Draft): boolean {
  if (!isBlank(title)) return false;
  return content.type === 'text'
    ? isBlank(content.body)
    : content.items.every((item) => isBlank(item.text));
}

/** How a new note starts. */
export interface NoteTemplate {
  type: NoteType;
  text?: string;
  labelIds?: readonly string[];
  attributes?: Partial<NoteAttributes>;
}

export function isAwaitingEncryption({ content, locked }: StoredDraft): boolean {
  return locked && content.type !== 'encrypted';
}
