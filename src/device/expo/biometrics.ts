import { AuthenticationType, supportedAuthenticationTypesAsync } from 'expo-local-authentication';
import * as SecureStore from 'expo-secure-store';
import type { Biometrics } from '../types';

const KEY = 'rumbu.biometric-secret';
const OPTIONS: SecureStore.SecureStoreOptions = {
  // Values that require authentication need a keychain service of their own.
  keychainService: 'rumbu.biometrics',
  keychainAccessible: SecureStore.WHEN_UNLOCKED_THIS_DEVICE_ONLY,
  requireAuthentication: true,
};

export const biometrics: Biometrics = {
  async getAvailableKind() {
    if (!SecureStore.canUseBiometricAuthentication()) return null;
    const types = await supportedAuthenticationTypesAsync();
    return types.includes(AuthenticationType.FINGERPRINT) ? 'fingerprint' : 'face';
  },
  storeSecret: (value, authenticationPrompt) =>
    SecureStore.setItemAsync(KEY, value, { ...OPTIONS, authenticationPrompt }),
  readSecret: (authenticationPrompt) =>
    SecureStore.getItemAsync(KEY, { ...OPTIONS, authenticationPrompt }),
  deleteSecret: () => SecureStore.deleteItemAsync(KEY, OPTIONS),
};
