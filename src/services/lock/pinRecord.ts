import type { KeySet } from './keyring';
import { type Cipher, PIN_ROUNDS } from '../../crypto/cipher';
import { normalizePin } from '../../model/credentials';
import type { PinRecord } from '../../model/settings';

const KEYS_ASSOCIATED_DATA = 'tickfold/keyring';

/** The key and the stored hash are separate subkeys, so the hash does not reveal the key. */
export async function derivePinSecrets(
  cipher: Cipher,
  pin: string,
  salt: string,
): Promise<{ key: string; hash: string }> {
  const rootKey = await cipher.deriveKey(normalizePin(pin), salt, PIN_ROUNDS);
  return {
    key: await cipher.deriveSubkey(rootKey, 'tickfold/pin-key'),
    hash: await cipher.deriveSubkey(rootKey, 'tickfold/pin-hash'),
  };
}

export async function buildPinRecord(
  cipher: Cipher,
  { salt, key, otherKeys }: KeySet,
  hash: string,
): Promise<PinRecord> {
  return {
    salt,
    hash,
    encryptedKeys: await cipher.encryptText(key, JSON.stringify(otherKeys), KEYS_ASSOCIATED_DATA),
  };
}

/** Returns null if `key` is not the record's PIN key. */
export async function decryptKeySet(
  cipher: Cipher,
  { salt, encryptedKeys }: PinRecord,
  key: string,
): Promise<KeySet | null> {
  const json = await cipher.decryptText(key, encryptedKeys, KEYS_ASSOCIATED_DATA);
  return json === null ? null : { salt, key, otherKeys: JSON.parse(json) };
}
