import { readTypedAmount } from '@rumbu/contract';
import { expect, test } from 'vitest';
import { applyAmountEdit } from '@/utils/amount-text';

const typeKeys = (keys: string) =>
  [...keys].reduce((text, key) => applyAmountEdit(text, text + key), '');

test.each([
  ['10000', '10,000'],
  ['10000.5', '10,000.5'],
  ['1,250,000', '1,250,000'],
])('typing %s shows %s', (keys, expected) => {
  expect(typeKeys(keys)).toBe(expected);
});

test.each([
  ['500,5', '500.50'],
  ['12 500,00', '12500.00'],
  ['12.500', null],
  ['10k', null],
])('typing %s means %s', (keys, expected) => {
  expect(readTypedAmount(typeKeys(keys))).toBe(expected);
});

test.each([
  ['₦10,000.50', '10,000.50'],
  ['12 500,00', '12,500'],
])('pasting %s shows %s', (text, expected) => {
  expect(applyAmountEdit('', text)).toBe(expected);
});

test('deleting a digit regroups the rest', () => {
  expect(applyAmountEdit('10,000', '10,00')).toBe('1,000');
});
