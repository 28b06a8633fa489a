import { randomInt } from 'node:crypto';
import { CODE_ALPHABET } from '@rumbu/contract/rules/readable-code';
import { v7 as createUuidV7 } from 'uuid';

/** A time-ordered UUID, which keeps index inserts local and breaks ties in `created_at` order. */
export function createId(): string {
  return createUuidV7();
}

export function createReadableCode(length: number): string {
  return Array.from({ length }, () => CODE_ALPHABET[randomInt(CODE_ALPHABET.length)]).join('');
}
