import { createStore } from 'zustand/vanilla';

import type { Cipher } from '../../crypto/cipher';
import { AppError } from '../../model/errors';
import type { Draft, EncryptedContent, PlainContent, StoredDraft } from '../../model/note';
import { parseJson, plainContentSchema } from '../../model/portableNote';

// Not the note's id, so that clones and conflicted copies can carry the ciphertext as it is.
const NOTE_ASSOCIATED_DATA = 'tickfold/note';

export interface KeySet {
  /** The salt and key of this phone's PIN. */
  salt: string;
  key: string;
  /** The keys of earlier PINs and of other phones' PINs, by salt. */
  otherKeys: Record<string, string>;
}

export async function encryptContent(
  cipher: Cipher,
  { salt, key }: KeySet,
  content: PlainContent,
): Promise<EncryptedContent> {
  const ciphertext = await cipher.encryptText(key, JSON.stringify(content), NOTE_ASSOCIATED_DATA);
  return { type: 'encrypted', noteType: content.type, salt, ciphertext };
}

/** Returns null if none of the keys decrypts the content. */
export async function decryptContent(
  cipher: Cipher,
  keySet: KeySet,
  content: StoredDraft['content'],
): Promise<PlainContent | null> {
  if (content.type !== 'encrypted') return content;

  const key = content.salt === keySet.salt ? keySet.key : keySet.otherKeys[content.salt];
  const json = key && (await cipher.decryptText(key, content.ciphertext, NOTE_ASSOCIATED_DATA));
  return json ? parseJson(json, plainContentSchema) : null;
}

/** Holds the PIN keys, in memory, while the app is unlocked. */
export class Keyring {
  readonly store = createStore(() => ({ isUnlocked: false }));
  private keySet: KeySet | null = null;

  constructor(private readonly cipher: Cipher) {}

  get isUnlocked(): boolean {
    return this.store.getState().isUnlocked;
  }

  setKeys(keySet: KeySet): void {
    this.keySet = keySet;
    this.store.setState({ isUnlocked: true });
  }

  requireKeys(): KeySet {
    if (!this.keySet) throw new AppError('unlockRequired');
    return this.keySet;
  }

  dropKeys(): void {
    this.keySet = null;
    this.store.setState({ isUnlocked: false });
  }

  async decryptDraft({ title, content, locked }: StoredDraft): Promise<Draft> {
    if (!locked && content.type !== 'encrypted') return { title, content };

    const plainContent = await decryptContent(this.cipher, this.requireKeys(), content);
    if (!plainContent) throw new AppError('otherPinRequired');
    return { title, content: plainContent };
  }
}
