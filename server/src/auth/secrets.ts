import { hash as computeHash, randomBytes } from 'node:crypto';
import { hash as hashWithArgon2, verify as verifyWithArgon2 } from '@node-rs/argon2';

export function createToken(): string {
  return randomBytes(32).toString('base64url');
}

export function hashToken(token: string): Buffer {
  return computeHash('sha256', token, 'buffer');
}

/** Hashes a password or a PIN with argon2id, the library's default variant. */
export function hashSecret(secret: string): Promise<string> {
  return hashWithArgon2(secret.normalize('NFKC'));
}

export function verifySecret(secretHash: string, secret: string): Promise<boolean> {
  return verifyWithArgon2(secretHash, secret.normalize('NFKC'));
}
