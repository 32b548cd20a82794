import { getRandomValues, randomUUID } from 'expo-crypto';

import type { CryptoPort } from '../ports/crypto';

export const nativeCrypto: CryptoPort = {
  // expo-crypto's other byte generator falls back to Math.random in development builds.
  generateBytes: (length) => getRandomValues(new Uint8Array(length)),
  createId: () => randomUUID(),
};
