import type { Draft, StoredDraft } from '../model/note';

export function decodeDraft({ title, content }: StoredDraft): Draft {
  if (content.type === 'encrypted') throw new Error('Cannot decode content of type "encrypted".');
  return { title, content };
}
