import { v5 as createNameBasedId } from 'uuid';

import { appendTitleSuffix } from './draft';
import { getItems, type Note, type StoredDraft } from './note';

const COPY_ID_NAMESPACE = '7c1f6d0e-5b7a-4c58-9d43-2f0a8e6b91c4';

type VersionedNote = Omit<Note, 'labelIds'>;

function serializeText({ title, content }: StoredDraft): string {
  if (content.type === 'encrypted')
    return JSON.stringify([title, content.type, content.ciphertext]);
  if (content.type === 'text') return JSON.stringify([title, content.type, content.body]);
  return JSON.stringify([title, getItems(content).map((item) => [item.text, item.checked])]);
}

/** Ignores item ids. Equal text encrypts differently each time, so equal revisions also count. */
export function hasSameText(
  first: VersionedNote,
  second: StoredDraft & { textRevision?: string },
): boolean {
  const isEncrypted = first.content.type === 'encrypted' || second.content.type === 'encrypted';
  return (
    (isEncrypted && first.textRevision === second.textRevision) ||
    serializeText(first) === serializeText(second)
  );
}

/** The id depends only on the note and its text, so making the same copy twice yields one note. */
function deriveCopyId({ id, textRevision }: VersionedNote): string {
  return createNameBasedId(`${id}/${textRevision}`, COPY_ID_NAMESPACE);
}

/** Returns the note under its copy id, with no history of changes. */
export function forkNote<Source extends VersionedNote>(note: Source): Source {
  // An old revision could collide with one that the copy's new version vector hands out.
  return {
    ...note,
    id: deriveCopyId(note),
    versionVector: {},
    textRevision: 'copy:0',
    dateRevision: 'copy:0',
  };
}

/** Returns a copy that holds the losing text of a conflict. */
export function buildConflictedCopy<Source extends VersionedNote>(
  loser: Source,
  titleSuffix: string,
): Source {
  return {
    ...forkNote(loser),
    title: appendTitleSuffix(loser.title, titleSuffix),
    pinned: false,
    date: null,
    reminder: null,
  };
}
