import { Decimal, toAmount } from './money';

export const MAX_RETIREMENT_AGE = 75;

export interface ProjectionInput {
  currentAge: number;
  retirementAge: number;
  balance: string;
  monthly: string;
  returnPercent: string;
  inflationPercent: string;
}

export interface Projection {
  nominal: string;
  real: string;
}

/** The future value with monthly compounding, and that value discounted by yearly inflation. */
export function projectRetirement(input: ProjectionInput): Projection {
  const { currentAge, retirementAge } = input;
  if (retirementAge <= currentAge || retirementAge > MAX_RETIREMENT_AGE) {
    throw new RangeError(
      `retirementAge ${retirementAge} must be above currentAge ${currentAge} and at most ${MAX_RETIREMENT_AGE}`,
    );
  }
  const yearCount = retirementAge - currentAge;
  const monthCount = yearCount * 12;
  const monthlyRate = new Decimal(input.returnPercent).dividedBy(1200);
  const growthFactor = monthlyRate.plus(1).pow(monthCount);
  const annuityFactor = monthlyRate.isZero()
    ? new Decimal(monthCount)
    : growthFactor.minus(1).dividedBy(monthlyRate);
  const nominal = growthFactor.times(input.balance).plus(annuityFactor.times(input.monthly));
  const inflationFactor = new Decimal(input.inflationPercent).dividedBy(100).plus(1).pow(yearCount);
  return { nominal: toAmount(nominal), real: toAmount(nominal.dividedBy(inflationFactor)) };
}
