import { randomBytes, randomUUID } from 'node:crypto';
import { afterEach, beforeEach, expect, jest } from '@jest/globals';
import asyncStorageMock from '@react-native-async-storage/async-storage/jest/async-storage-mock';
import '@testing-library/react-native/dont-cleanup-after-each';
import { keychain, nativeModules } from './native-modules';

Object.assign(globalThis.expo.modules, nativeModules);
// React Native's runtime defines these, and its Jest preset does not.
Object.assign(globalThis, {
  requestIdleCallback: (callback) => setTimeout(callback),
  cancelIdleCallback: (handle) => clearTimeout(handle),
});

// These are created outside their factories, so their state outlives `jest.resetModules`.
jest.doMock('@react-native-async-storage/async-storage', () => asyncStorageMock);
jest.requireMock('react-native/Libraries/BatchedBridge/NativeModules').default.RNCWebViewModule = {
  shouldStartLoadWithLockIdentifier: () => undefined,
};

jest.doMock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);
// The mock that ships with expo-crypto returns undefined in place of random values.
jest.doMock('expo-crypto', () => ({
  ...jest.requireActual('expo-crypto'),
  randomUUID,
  getRandomBytes: (length) => new Uint8Array(randomBytes(length)),
}));

const consoleError = jest.spyOn(console, 'error');

beforeEach(async () => {
  jest.clearAllMocks();
  keychain.clear();
  await asyncStorageMock.clear();
});

afterEach(() => {
  expect(consoleError).not.toHaveBeenCalled();
});
