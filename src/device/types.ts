import type { ComponentType } from 'react';

/** Small values (under 2 KB) in the keychain or keystore. Keys hold letters, digits, `.`, `-` and `_`. */
export interface SecretStore {
  getSecret(key: string): Promise<string | null>;
  setSecret(key: string, value: string): Promise<void>;
  deleteSecret(key: string): Promise<void>;
}

export type BiometricKind = 'face' | 'fingerprint';

/** One secret that only the owner's face or fingerprint releases. */
export interface Biometrics {
  /** Null when the phone has no enrolled biometrics that are strong enough to guard a secret. */
  getAvailableKind(): Promise<BiometricKind | null>;
  storeSecret(value: string, prompt: string): Promise<void>;
  /** Null once the enrolled biometrics have changed. Rejects when the user cancels. */
  readSecret(prompt: string): Promise<string | null>;
  deleteSecret(): Promise<void>;
}

/** Private files that survive restarts and updates. Persist their names, never their URIs. */
export interface FileStore {
  /** Moves a picked or captured file out of the system's cache. Resolves to its size in bytes. */
  importFile(sourceUri: string, name: string): Promise<number>;
  /** Deletes a picked or captured file from the system's cache, and never one outside it. */
  deleteCachedFile(sourceUri: string): Promise<void>;
  readBytes(name: string, offset: number, length: number): Promise<Uint8Array<ArrayBuffer>>;
  getFileUri(name: string): Promise<string>;
  /** Does nothing when the file is missing. */
  deleteFile(name: string): Promise<void>;
}

export interface Sharing {
  shareText(text: string): Promise<void>;
  /** Prints `html` to an A4 PDF and opens the share sheet. */
  sharePdf(html: string, fileName: string): Promise<void>;
  shareFile(content: Uint8Array, fileName: string, mimeType: string): Promise<void>;
  /** Deletes the copy that the last `sharePdf` or `shareFile` left for the receiving app. */
  deleteSharedFile(): void;
}

export interface PaymentViewProps {
  paymentUrl: string;
  /** The page has finished when it navigates to an address that starts with this. */
  returnUrl: string;
  onReturn: () => void;
  onLoadError: () => void;
}

/** The parts of the phone that the entry point hands to the app. */
export interface Device {
  secrets: SecretStore;
  biometrics: Biometrics;
  files: FileStore;
  sharing: Sharing;
  PaymentView: ComponentType<PaymentViewProps>;
  openSystemSettings(): Promise<void>;
  /** Keeps the app's content out of the app switcher's thumbnail. */
  hideFromAppSwitcher(): Promise<void>;
}
