import * as z from 'zod';
import { amountInputSchema, createParsedTextSchema } from '../schemas';
import { ADULT_AGE } from './dates';
import { Decimal, formatNaira, MAX_CONTRIBUTION } from './money';
import { MAX_RETIREMENT_AGE } from './projection';

const MAX_PROJECTED_AMOUNT = '10000000000.00';
const MAX_RETURN_PERCENT = 30;
const MAX_INFLATION_PERCENT = 100;

function createAgeSchema(minAge: number, maxAge: number): z.ZodType<number, string> {
  return createParsedTextSchema((text) => {
    const digits = text.trim();
    const isValid = /^\d+$/.test(digits) && Number(digits) >= minAge && Number(digits) <= maxAge;
    return isValid ? digits : null;
  }, `Enter an age from ${minAge} to ${maxAge}.`).transform(Number);
}

/** Reads "7.5", "7,5" and "7.5 %" alike. */
function createPercentSchema(maxPercent: number): z.ZodType<string, string> {
  return createParsedTextSchema((text) => {
    const numberText = text.trim().replace(/\s*%$/, '').replace(',', '.');
    if (!/^(\d+\.?\d{0,2}|\.\d{1,2})$/.test(numberText)) return null;
    const percent = new Decimal(numberText);
    return percent.lessThanOrEqualTo(maxPercent) ? percent.toFixed() : null;
  }, `Enter a percentage from 0 to ${maxPercent}.`);
}

/** An empty field counts as zero, which is what its placeholder shows. */
function createAmountSchema(maxAmount: string): z.ZodType<string, string> {
  return z
    .string()
    .transform((text) => text.trim() || '0')
    .pipe(amountInputSchema)
    .refine(
      (amount) => new Decimal(amount).lessThanOrEqualTo(maxAmount),
      `Enter at most ${formatNaira(maxAmount)}.`,
    );
}

const projectedAmountSchema = createAmountSchema(MAX_PROJECTED_AMOUNT);
const returnPercentSchema = createPercentSchema(MAX_RETURN_PERCENT);

export const projectionInputSchema = z
  .object({
    currentAge: createAgeSchema(ADULT_AGE, MAX_RETIREMENT_AGE - 1),
    retirementAge: createAgeSchema(ADULT_AGE + 1, MAX_RETIREMENT_AGE),
    balance: projectedAmountSchema,
    monthly: createAmountSchema(MAX_CONTRIBUTION),
    returnPercent: returnPercentSchema,
    inflationPercent: createPercentSchema(MAX_INFLATION_PERCENT),
  })
  .refine(({ currentAge, retirementAge }) => retirementAge > currentAge, {
    path: ['retirementAge'],
    message: 'Enter an age above your current age.',
  });

export const goalInputSchema = z.object({ goal: projectedAmountSchema });

export const drawdownInputSchema = z.object({
  balance: projectedAmountSchema,
  monthlyWithdrawal: projectedAmountSchema.refine(
    (amount) => new Decimal(amount).greaterThan(0),
    'Enter what you would withdraw each month.',
  ),
  returnPercent: returnPercentSchema,
});
