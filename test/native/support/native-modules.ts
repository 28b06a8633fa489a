import { jest } from '@jest/globals';
import appConfig from '../../../app.json';

export const BIOMETRIC_TYPES = { fingerprint: 1, face: 2 };
export const PRINTED_PDF = '%PDF-1.7';

/** The keychain's items by service and key. They outlive a relaunch of the app. */
export const keychain = new Map();
const toItemId = (key, { keychainService = 'app' }) => `${keychainService}/${key}`;

/** Mocks of the Swift and Kotlin side of Expo modules. Their JavaScript side runs unchanged. */
export const nativeModules = {
  ExponentConstants: { executionEnvironment: 'bare', manifest: appConfig.expo },
  ExpoSecureStore: {
    WHEN_UNLOCKED_THIS_DEVICE_ONLY: 6,
    canUseBiometricAuthentication: jest.fn(() => true),
    getValueWithKeyAsync: jest.fn(
      async (key, options) => keychain.get(toItemId(key, options))?.value ?? null,
    ),
    setValueWithKeyAsync: async (value, key, options) =>
      keychain.set(toItemId(key, options), { ...options, value }),
    deleteValueWithKeyAsync: async (key, options) => keychain.delete(toItemId(key, options)),
  },
  ExpoLocalAuthentication: {
    supportedAuthenticationTypesAsync: jest.fn(async () => [BIOMETRIC_TYPES.face]),
  },
  ExpoNetwork: {},
  ExpoPrint: {
    printToFileAsync: jest.fn(async () => {
      const { File, Paths } = jest.requireActual('expo-file-system');
      const file = new File(Paths.cache, 'printed.pdf');
      file.write(PRINTED_PDF);
      return { uri: file.uri };
    }),
  },
  ExpoSharing: { shareAsync: jest.fn() },
  ExpoScreenCapture: { preventScreenCapture: jest.fn(), enableAppSwitcherProtection: jest.fn() },
};
