import { AuthenticationType, supportedAuthenticationTypesAsync } from 'expo-local-authentication';
import * as SecureStore from 'expo-secure-store';

import type { BiometricVault } from '../ports/biometrics';

const KEY_NAME = 'pin-key';
// Its own service, so that a change of biometrics can never invalidate the database key.
const OPTIONS = { keychainService: 'tickfold.biometrics', requireAuthentication: true };

export const biometrics: BiometricVault = {
  async getMethod() {
    if (!SecureStore.canUseBiometricAuthentication()) return null;
    const types = await supportedAuthenticationTypesAsync();
    return types.includes(AuthenticationType.FINGERPRINT) ? 'fingerprint' : 'face';
  },

  storeKey: (key, authenticationPrompt) =>
    SecureStore.setItemAsync(KEY_NAME, key, { ...OPTIONS, authenticationPrompt }),

  readKey: (authenticationPrompt) =>
    SecureStore.getItemAsync(KEY_NAME, { ...OPTIONS, authenticationPrompt }),

  removeKey: () => SecureStore.deleteItemAsync(KEY_NAME, OPTIONS),
};
