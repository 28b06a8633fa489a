import {
  contributionAmountSchema,
  formatCompactNaira,
  formatNaira,
  quoteContribution,
  readTypedAmount,
} from '@rumbu/contract';
import fc from 'fast-check';
import { describe, expect, test } from 'vitest';

const formatKobo = (kobo: bigint) => `${kobo / 100n}.${String(kobo % 100n).padStart(2, '0')}`;
const koboArbitrary = fc.bigInt({ min: 50_000n, max: 500_000_000n });

describe('quoteContribution', () => {
  test.each([
    ['10000.00', '150.00', '10150.00'],
    ['501.00', '7.52', '508.52'],
    ['133332.00', '1999.98', '135331.98'],
    ['5000000.00', '2000.00', '5002000.00'],
  ])('quotes %s with fee %s', (amount, fee, total) => {
    expect(quoteContribution(amount)).toEqual({ amount, fee, total });
  });

  test('agrees with integer arithmetic in kobo', () => {
    fc.assert(
      fc.property(koboArbitrary, (kobo) => {
        const uncappedFee = (kobo * 15n + 500n) / 1000n;
        const expectedFee = uncappedFee > 200_000n ? 200_000n : uncappedFee;
        expect(quoteContribution(formatKobo(kobo)).total).toBe(formatKobo(kobo + expectedFee));
      }),
      { seed: 1, numRuns: 2000 },
    );
  });
});

describe('readTypedAmount', () => {
  test.each([
    ['10000', '10000.00'],
    ['10000.5', '10000.50'],
    [' ₦10,000.50 ', '10000.50'],
    ['N10,000', '10000.00'],
    ['ngn 1,250,000', '1250000.00'],
    ['500 naira', '500.00'],
    ['12 500,00', '12500.00'],
    ['12\u202f500,5', '12500.50'],
    ['12.500,75', '12500.75'],
    ['1.250.000', '1250000.00'],
  ])('reads %j as %s', (text, expected) => {
    expect(readTypedAmount(text)).toBe(expected);
  });

  test.each(['', '12.500', '1,23,456', '-500', '1e5', '10k', '500.001', '1'.repeat(16)])(
    'returns null for %j',
    (text) => {
      expect(readTypedAmount(text)).toBeNull();
    },
  );

  test('reads back every formatted amount', () => {
    fc.assert(
      fc.property(koboArbitrary.map(formatKobo), (amount) => {
        expect(readTypedAmount(formatNaira(amount))).toBe(amount);
      }),
      { seed: 2 },
    );
  });
});

test.each([
  ['499.99', false],
  ['500', true],
  ['5,000,000', true],
  ['5,000,000.01', false],
  ['abc', false],
])('contributionAmountSchema accepts %s: %s', (text, expected) => {
  expect(contributionAmountSchema.safeParse(text).success).toBe(expected);
});

test.each([
  ['10150', '₦10,150.00'],
  ['-1234567.5', '−₦1,234,567.50'],
  ['-0.001', '₦0.00'],
])('formatNaira formats %s as %s', (amount, expected) => {
  expect(formatNaira(amount)).toBe(expected);
});

test.each([
  ['950', '₦950'],
  ['25000', '₦25k'],
  ['999999', '₦1m'],
  ['1200000', '₦1.2m'],
])('formatCompactNaira formats %s as %s', (amount, expected) => {
  expect(formatCompactNaira(amount)).toBe(expected);
});
