import type { StoreApi } from 'zustand/vanilla';

import { createPersistedStore, type KeyValueStorage } from './persistedStore';
import type { SecretStore } from '../../src/ports/storage';

export class SimulatedSecrets implements SecretStore {
  readonly store: StoreApi<Record<string, string | null>>;

  constructor(storage: KeyValueStorage) {
    this.store = createPersistedStore(storage, 'secrets', {});
  }

  async getSecret(name: string): Promise<string | null> {
    return this.store.getState()[name] ?? null;
  }

  async setSecret(name: string, value: string): Promise<void> {
    this.store.setState({ [name]: value });
  }

  async removeSecret(name: string): Promise<void> {
    this.store.setState({ [name]: null });
  }
}
