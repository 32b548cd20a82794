import * as SecureStore from 'expo-secure-store';

import type { SecretStore } from '../ports/storage';

// The default class, WHEN_UNLOCKED, fails when iOS starts the app while the phone is locked.
const OPTIONS = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK };

export const secrets: SecretStore = {
  getSecret: (name) => SecureStore.getItemAsync(name, OPTIONS),
  setSecret: (name, value) => SecureStore.setItemAsync(name, value, OPTIONS),
  removeSecret: (name) => SecureStore.deleteItemAsync(name, OPTIONS),
};
