import {
  calculateMonthlyForGoal,
  Decimal,
  getFieldErrors,
  projectDrawdown,
  projectEachYear,
  projectRetirement,
} from '@rumbu/contract';
import { projectionInputSchema } from '@rumbu/contract/rules/projection-inputs';
import fc from 'fast-check';
import { describe, expect, test } from 'vitest';

const INPUT = {
  currentAge: 30,
  retirementAge: 60,
  balance: '0',
  monthly: '10000',
  returnPercent: '10',
  inflationPercent: '0',
};

describe('projectRetirement', () => {
  test('acceptance 6: 10,000 a month at 10% from 30 to 60 is about 22.6 million', () => {
    expect(projectRetirement(INPUT)).toEqual({ nominal: '22604879.25', real: '22604879.25' });
  });

  test('a return of 0% adds the contributions to the balance', () => {
    const { nominal } = projectRetirement({ ...INPUT, balance: '500.50', returnPercent: '0' });
    expect(nominal).toBe('3600500.50');
  });

  test('inflation discounts the real value once a year', () => {
    const input = { ...INPUT, retirementAge: 32, returnPercent: '0', inflationPercent: '100' };
    expect(projectRetirement(input)).toEqual({ nominal: '240000.00', real: '60000.00' });
  });

  test.each([30, 76])('retirementAge %i is out of range', (retirementAge) => {
    expect(() => projectRetirement({ ...INPUT, retirementAge })).toThrow(RangeError);
  });
});

test('the last projected year splits the nominal value into paid in and growth', () => {
  expect(projectEachYear(INPUT).at(-1)).toEqual({
    age: 60,
    paidIn: '3600000.00',
    growth: '19004879.25',
    value: '22604879.25',
  });
});

describe('calculateMonthlyForGoal', () => {
  test('returns the smallest whole amount that reaches the goal', () => {
    const property = fc.property(
      fc.integer({ min: 1, max: 1_000_000_000 }).map(String),
      fc.integer({ min: 31, max: 75 }),
      fc.integer({ min: 0, max: 30 }).map(String),
      (goal, retirementAge, returnPercent) => {
        const input = { ...INPUT, retirementAge, returnPercent };
        const reachesGoal = (monthly) =>
          new Decimal(projectRetirement({ ...input, monthly: String(monthly) }).nominal).gte(goal);
        const monthly = Number(calculateMonthlyForGoal(input, goal));
        expect([reachesGoal(monthly - 1), reachesGoal(monthly)]).toEqual([false, true]);
      },
    );
    fc.assert(property, { seed: 6 });
  });

  test('returns zero when the balance alone reaches the goal', () => {
    expect(calculateMonthlyForGoal({ ...INPUT, balance: '1000000' }, '5000000')).toBe('0.00');
  });
});

describe('projectDrawdown', () => {
  test.each([
    { balance: '120000', monthlyWithdrawal: '10000', returnPercent: '0', expected: 12 },
    { balance: '119999.99', monthlyWithdrawal: '10000', returnPercent: '0', expected: 11 },
    { balance: '0', monthlyWithdrawal: '10000', returnPercent: '10', expected: 0 },
    // ln 2 / ln 1.01 = 69.66
    { balance: '1000000', monthlyWithdrawal: '20000', returnPercent: '12', expected: 69 },
    { balance: '1000000', monthlyWithdrawal: '10000', returnPercent: '12', expected: null },
  ])('$balance at $monthlyWithdrawal a month lasts $expected months', ({ expected, ...input }) => {
    expect(projectDrawdown(input).monthCount).toBe(expected);
  });
});

describe('projectionInputSchema', () => {
  const FORM_VALUES = { ...INPUT, currentAge: '30', retirementAge: '60' };

  test.each([
    ['returnPercent', ' 7,5 % ', '7.5'],
    ['returnPercent', '7.', '7'],
    ['monthly', '₦10,000.50', '10000.50'],
    ['balance', '', '0.00'],
    ['currentAge', ' 45 ', 45],
  ])('reads %s typed as "%s"', (field, text, expected) => {
    expect(projectionInputSchema.parse({ ...FORM_VALUES, [field]: text })[field]).toBe(expected);
  });

  test.each([
    ['retirementAge', '30', 'Enter an age above your current age.'],
    ['retirementAge', '76', 'Enter an age from 19 to 75.'],
    ['currentAge', '', 'Enter an age from 18 to 74.'],
    ['returnPercent', '-1', 'Enter a percentage from 0 to 30.'],
    ['monthly', '5,000,000.01', 'Enter at most ₦5,000,000.00.'],
    ['monthly', 'ten', 'Enter an amount in naira, such as 10,000 or 10,000.50.'],
  ])('refuses %s typed as "%s"', (field, text, message) => {
    const { error } = projectionInputSchema.safeParse({ ...FORM_VALUES, [field]: text });
    expect(getFieldErrors(error)).toEqual({ [field]: message });
  });
});
