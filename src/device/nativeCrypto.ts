import { getRandomValues, randomUUID } from 'expo-crypto';
import { subtle } from 'react-native-quick-crypto';

import type { CryptoPort } from '../ports/crypto';

export const nativeCrypto: CryptoPort = {
  subtle,
  // expo-crypto's other byte generator falls back to Math.random in development builds.
  generateBytes: (length) => getRandomValues(new Uint8Array(length)),
  createId: () => randomUUID(),
};
