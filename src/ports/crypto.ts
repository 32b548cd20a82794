export type Bytes = Uint8Array<ArrayBuffer>;

interface GcmParams {
  name: 'AES-GCM';
  iv: Bytes;
  additionalData?: Bytes;
}

interface Pbkdf2Params {
  name: 'PBKDF2';
  hash: 'SHA-256';
  salt: Bytes;
  iterations: number;
}

/** The part of Web Crypto that the app uses. A key is opaque, and differs by implementation. */
export interface SubtlePort {
  importKey(
    format: 'raw',
    keyData: Bytes,
    algorithm: { name: 'PBKDF2' | 'AES-GCM' },
    extractable: false,
    usages: ('deriveBits' | 'encrypt' | 'decrypt')[],
  ): Promise<object>;
  deriveBits(params: Pbkdf2Params, key: object, bitCount: number): Promise<ArrayBuffer>;
  encrypt(params: GcmParams, key: object, data: Bytes): Promise<ArrayBuffer>;
  decrypt(params: GcmParams, key: object, data: Bytes): Promise<ArrayBuffer>;
  digest(algorithm: 'SHA-256', data: Bytes): Promise<ArrayBuffer>;
}

export interface CryptoPort {
  subtle: SubtlePort;
  generateBytes(length: number): Bytes;
  createId(): string;
}
