import { fromByteArray, toByteArray } from 'base64-js';

import type { Bytes, CryptoPort } from '../ports/crypto';

export const PIN_ROUNDS = 210_000;
export const PASSWORD_ROUNDS = 600_000;

const KEY_LENGTH = 32;
const SALT_LENGTH = 16;
const NONCE_LENGTH = 12;
const TAG_LENGTH = 16;

export const ENCRYPTION_OVERHEAD = NONCE_LENGTH + TAG_LENGTH;

export function encodeUtf8(text: string): Bytes {
  return new TextEncoder().encode(text);
}

export function decodeUtf8(bytes: Bytes): string {
  return new TextDecoder().decode(bytes);
}

export function concatBytes(first: Bytes, second: Bytes): Bytes {
  const bytes = new Uint8Array(first.length + second.length);
  bytes.set(first);
  bytes.set(second, first.length);
  return bytes;
}

function decodeBase64(text: string): Bytes {
  return toByteArray(text) as Bytes;
}

/** All of the app's cryptography. Keys, salts and text ciphertexts are base64 strings. */
export class Cipher {
  constructor(private readonly port: CryptoPort) {}

  generateKey(): string {
    return fromByteArray(this.port.generateBytes(KEY_LENGTH));
  }

  generateSalt(): string {
    return fromByteArray(this.port.generateBytes(SALT_LENGTH));
  }

  /** PBKDF2-HMAC-SHA256 of the password in NFKC, so that every keyboard gives the same key. */
  async deriveKey(password: string, salt: string, rounds: number): Promise<string> {
    const { subtle } = this.port;
    const material = await subtle.importKey(
      'raw',
      encodeUtf8(password.normalize('NFKC')),
      { name: 'PBKDF2' },
      false,
      ['deriveBits'],
    );
    const bits = await subtle.deriveBits(
      { name: 'PBKDF2', hash: 'SHA-256', salt: decodeBase64(salt), iterations: rounds },
      material,
      KEY_LENGTH * 8,
    );
    return fromByteArray(new Uint8Array(bits));
  }

  /** Returns SHA-256 of the key followed by `purpose`. One subkey reveals nothing of another. */
  async deriveSubkey(key: string, purpose: string): Promise<string> {
    const digest = await this.port.subtle.digest(
      'SHA-256',
      concatBytes(decodeBase64(key), encodeUtf8(purpose)),
    );
    return fromByteArray(new Uint8Array(digest));
  }

  /** AES-256-GCM. Returns a fresh 12-byte nonce, the ciphertext and the 16-byte tag. */
  async encryptBytes(key: string, plaintext: Bytes, associatedData?: Bytes): Promise<Bytes> {
    const nonce = this.port.generateBytes(NONCE_LENGTH);
    return concatBytes(nonce, await this.runGcm('encrypt', key, nonce, plaintext, associatedData));
  }

  /** Returns null for a wrong key or altered data, which GCM cannot tell apart. */
  decryptBytes(key: string, encrypted: Bytes, associatedData?: Bytes): Promise<Bytes | null> {
    return this.runGcm(
      'decrypt',
      key,
      encrypted.slice(0, NONCE_LENGTH),
      encrypted.slice(NONCE_LENGTH),
      associatedData,
    ).catch(() => null);
  }

  async encryptText(key: string, text: string, associatedText: string): Promise<string> {
    return fromByteArray(
      await this.encryptBytes(key, encodeUtf8(text), encodeUtf8(associatedText)),
    );
  }

  async decryptText(
    key: string,
    ciphertext: string,
    associatedText: string,
  ): Promise<string | null> {
    if (ciphertext.length % 4 !== 0) return null;
    const plaintext = await this.decryptBytes(
      key,
      decodeBase64(ciphertext),
      encodeUtf8(associatedText),
    );
    return plaintext && decodeUtf8(plaintext);
  }

  private async runGcm(
    operation: 'encrypt' | 'decrypt',
    key: string,
    iv: Bytes,
    data: Bytes,
    additionalData?: Bytes,
  ): Promise<Bytes> {
    const { subtle } = this.port;
    const importedKey = await subtle.importKey(
      'raw',
      decodeBase64(key),
      { name: 'AES-GCM' },
      false,
      [operation],
    );
    const params = { name: 'AES-GCM', iv, ...(additionalData && { additionalData }) } as const;
    return new Uint8Array(await subtle[operation](params, importedKey, data));
  }
}
