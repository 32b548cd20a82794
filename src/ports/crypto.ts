export interface CryptoPort {
  generateBytes(length: number): Uint8Array;
  createId(): string;
}
