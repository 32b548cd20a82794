import type { StoreApi } from 'zustand/vanilla';

import { createPersistedStore, type KeyValueStorage } from './persistedStore';
import type { BiometricVault } from '../../src/ports/biometrics';

interface BiometricState {
  /** Enrolling a new fingerprint sets this to null. */
  key: string | null;
  isRecognized: boolean;
}

export class SimulatedBiometrics implements BiometricVault {
  readonly store: StoreApi<BiometricState>;

  constructor(storage: KeyValueStorage) {
    this.store = createPersistedStore<BiometricState>(storage, 'biometrics', {
      key: null,
      isRecognized: true,
    });
  }

  async getMethod(): Promise<'fingerprint'> {
    return 'fingerprint';
  }

  async storeKey(key: string): Promise<void> {
    this.store.setState({ key });
  }

  async readKey(): Promise<string | null> {
    const { key, isRecognized } = this.store.getState();
    if (key !== null && !isRecognized) throw new Error('Biometric authentication failed.');
    return key;
  }

  async removeKey(): Promise<void> {
    this.store.setState({ key: null });
  }
}
