import { decryptContent, encryptContent, type KeySet } from './keyring';
import type { Cipher } from '../../crypto/cipher';
import type { Transaction } from '../../db/database';
import { selectNotes } from '../../db/noteReads';
import { writeCiphertext, writeDraft } from '../../db/noteWrites';

/**
 * Encrypts locked notes under the current key: `pending` ones, which are still plain, or `all`.
 * Here and below, a note locked with an unknown PIN is left as it is.
 */
export async function encryptLockedNotes(
  transaction: Transaction,
  cipher: Cipher,
  keySet: KeySet,
  scope: 'pending' | 'all',
): Promise<void> {
  const notes = await selectNotes(
    transaction,
    `WHERE locked = 1 ${scope === 'pending' ? 'AND salt IS NULL' : ''}`,
  );
  for (const note of notes) {
    const content = await decryptContent(cipher, keySet, note.content);
    if (content)
      await writeCiphertext(transaction, note, await encryptContent(cipher, keySet, content));
  }
}

export async function unlockAllNotes(
  transaction: Transaction,
  cipher: Cipher,
  keySet: KeySet,
): Promise<void> {
  for (const note of await selectNotes(transaction, 'WHERE locked = 1')) {
    const content = await decryptContent(cipher, keySet, note.content);
    if (content)
      await writeDraft(
        transaction,
        note,
        { title: note.title, content, locked: false },
        note.editedAt,
      );
  }
}
