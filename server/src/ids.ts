import { randomInt } from 'node:crypto';
import { v7 as createUuidV7 } from 'uuid';

// Leaves out the characters that are confused when read aloud or handwritten.
const CODE_ALPHABET = '23456789ABCDEFGHJKMNPQRSTVWXYZ';

/** A time-ordered UUID, which keeps index inserts local and breaks ties in `created_at` order. */
export function createId(): string {
  return createUuidV7();
}

export function createReadableCode(length: number): string {
  return Array.from({ length }, () => CODE_ALPHABET[randomInt(CODE_ALPHABET.length)]).join('');
}
