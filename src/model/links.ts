import { find as findLinks } from 'linkifyjs';

import type { NoteType } from './note';

export type LinkTarget = { type: 'note'; noteId: string } | { type: 'new'; noteType: NoteType };

export const HOME_LINK = 'tickfold://';

export function buildNoteLink(noteId: string): string {
  return `tickfold://note/${noteId}`;
}

export function buildNewNoteLink(noteType: NoteType): string {
  return noteType === 'text' ? 'tickfold://new' : 'tickfold://new/checklist';
}

/** Returns null for an address that is not one of the app's links. */
export function parseAppLink(url: string): LinkTarget | null {
  const [, route, argument = ''] =
    /^tickfold:\/{2,3}(note|new)(?:\/([^/?#]*)|[?#]|$)/.exec(url.trim().toLowerCase()) ?? [];

  if (route === 'note') return { type: 'note', noteId: argument };
  if (route === 'new')
    return { type: 'new', noteType: argument === 'checklist' ? 'checklist' : 'text' };
  return null;
}

export interface WebAddress {
  url: string;
  /** The host and path. It omits any user name, which could pose as the host. */
  label: string;
}

/** Returns null unless the whole text is one http or https address. */
export function parseWebAddress(text: string): WebAddress | null {
  const candidate = text.trim();
  if (!/^https?:\/\/\S+$/i.test(candidate)) return null;

  try {
    const { href, host, pathname } = new URL(candidate);
    return { url: href, label: host + pathname.replace(/\/$/, '') };
  } catch {
    return null;
  }
}

const MAX_ADDRESS_COUNT = 20;

export function findWebAddresses(text: string): WebAddress[] {
  // Only a word with an inner dot can be an address. Skipping the rest keeps long notes fast.
  const candidates = text.split(/\s+/).filter((word) => /\.[\p{L}\p{N}]/u.test(word));
  const urls = findLinks(candidates.join(' '), 'url', { defaultProtocol: 'https' }).map(
    (link) => link.href,
  );
  const addresses = urls.flatMap((url) => parseWebAddress(url) ?? []);
  return [...new Map(addresses.map((address) => [address.url, address])).values()].slice(
    0,
    MAX_ADDRESS_COUNT,
  );
}
