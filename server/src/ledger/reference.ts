import { createReadableCode } from '../ids';

export function createTransactionReference(): string {
  return `RB${createReadableCode(10)}`;
}
