import { pbkdf2Async } from '@noble/hashes/pbkdf2.js';
import { sha256 } from '@noble/hashes/sha2.js';
import { bytesToHex, utf8ToBytes } from '@noble/hashes/utils.js';
import type { CurrentUser } from '@rumbu/contract/api/auth';
import * as z from 'zod';

// Hermes has no JIT compiler, so a cheap phone affords far fewer iterations than a server.
const PIN_HASH_ITERATIONS = 4000;

export const pinVerifierSchema = z.object({
  salt: z.string(),
  iterations: z.number(),
  hash: z.string(),
});
type PinVerifier = z.infer<typeof pinVerifierSchema>;

async function hashPin(pin: string, salt: string, iterations: number): Promise<string> {
  return bytesToHex(await pbkdf2Async(sha256, pin, salt, { c: iterations }));
}

/** Null unless `user` is an agent. The salt is `sessionId`, which is random for each sign-in. */
export async function createPinVerifier(
  { user, sessionId: salt }: { user: CurrentUser; sessionId: string },
  pin: string,
): Promise<PinVerifier | null> {
  if (user.role !== 'agent') return null;
  const iterations = PIN_HASH_ITERATIONS;
  return { salt, iterations, hash: await hashPin(pin, salt, iterations) };
}

export async function isPinCorrect(verifier: PinVerifier, pin: string): Promise<boolean> {
  return (await hashPin(pin, verifier.salt, verifier.iterations)) === verifier.hash;
}

export function hashDeviceSecret(deviceSecret: string): string {
  return bytesToHex(sha256(utf8ToBytes(deviceSecret)));
}
