import { isValidNuban } from '@rumbu/contract/rules/nuban';
import { expect, test } from 'vitest';

test.for([
  ['011', '0000014579'],
  ['011', '0000000220'],
  ['000011', '0000014579'],
  ['50547', '0000000011'],
])('bank code %s accepts account number %s', ([bankCode, accountNumber]) => {
  expect(isValidNuban(bankCode, accountNumber)).toBe(true);
});

test.for([
  ['011', '0000014578'],
  ['011', '0000014679'],
  ['012', '0000014579'],
])('bank code %s flags account number %s', ([bankCode, accountNumber]) => {
  expect(isValidNuban(bankCode, accountNumber)).toBe(false);
});
