import { createCipheriv, createDecipheriv, createHmac, hkdfSync, randomBytes } from 'node:crypto';

const FORMAT_VERSION = 1;
const NONCE_END = 13;
const TAG_END = 29;

export interface Cipher {
  /** AES-256-GCM. The output is a version byte, a 12-byte nonce, a 16-byte tag and the ciphertext. */
  encrypt(plaintext: Uint8Array | string): Buffer;
  decrypt(encrypted: Buffer): Buffer;
  /** A keyed hash, for looking up or comparing a guessable value without storing it. */
  computeDigest(value: string): Buffer;
}

function deriveKey(masterKey: Buffer, purpose: string): Buffer {
  return Buffer.from(hkdfSync('sha256', masterKey, '', purpose, 32));
}

export function createCipher(masterKey: Buffer): Cipher {
  const encryptionKey = deriveKey(masterKey, 'encryption');
  const digestKey = deriveKey(masterKey, 'digest');
  return {
    encrypt(plaintext) {
      const nonce = randomBytes(12);
      const cipher = createCipheriv('aes-256-gcm', encryptionKey, nonce);
      const ciphertext = [cipher.update(plaintext), cipher.final()];
      return Buffer.concat([Buffer.of(FORMAT_VERSION), nonce, cipher.getAuthTag(), ...ciphertext]);
    },
    decrypt(encrypted) {
      const nonce = encrypted.subarray(1, NONCE_END);
      const decipher = createDecipheriv('aes-256-gcm', encryptionKey, nonce);
      decipher.setAuthTag(encrypted.subarray(NONCE_END, TAG_END));
      return Buffer.concat([decipher.update(encrypted.subarray(TAG_END)), decipher.final()]);
    },
    computeDigest: (value) => createHmac('sha256', digestKey).update(value).digest(),
  };
}
