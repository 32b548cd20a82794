import { v5 as createNameBasedId } from 'uuid';

import { appendTitleSuffix } from './draft';
import { getItems, type Note, type StoredDraft } from './note';

const COPY_ID_NAMESPACE = '7c1f6d0e-5b7a-4c58-9d43-2f0a8e6b91c4';

/** Compares titles and content, ignoring item ids. Ciphertexts are equal only if identical. */
export function hasSameText(first: StoredDraft, second: StoredDraft): boolean {
  const serializeDraft = ({ title, content }: StoredDraft): string => {
    if (content.type === 'encrypted')
      return JSON.stringify([title, content.type, content.ciphertext]);
    if (content.type === 'text') return JSON.stringify([title, content.type, content.body]);
    return JSON.stringify([title, getItems(content).map((item) => [item.text, item.checked])]);
  };
  return serializeDraft(first) === serializeDraft(second);
}

/** The id depends only on the losing text, so devices that settle one conflict make one copy. */
export function buildConflictedCopy(loser: Note, titleSuffix: string): Note {
  return {
    ...loser,
    id: createNameBasedId(`${loser.id}/${loser.textRevision}`, COPY_ID_NAMESPACE),
    title: appendTitleSuffix(loser.title, titleSuffix),
    pinned: false,
    date: null,
    reminder: null,
    versionVector: {},
  };
}
