import { Decimal, toAmount } from './money';

export const MAX_RETIREMENT_AGE = 75;
export const MAX_DRAWDOWN_YEARS = 40;
const HALF_KOBO = '0.005';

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

export interface ProjectedYear {
  age: number;
  /** The starting balance and the contributions so far. */
  paidIn: string;
  growth: string;
  value: string;
}

export interface DrawdownInput {
  balance: string;
  monthlyWithdrawal: string;
  returnPercent: string;
}

export interface Drawdown {
  /** How many withdrawals are paid in full. Null when money is left after `MAX_DRAWDOWN_YEARS`. */
  monthCount: number | null;
  /** The balance today, then after each year. */
  yearlyBalances: string[];
  /** The first month's growth: a withdrawal of this size leaves the balance unchanged. */
  monthlyGrowth: string;
}

function countYearsToRetirement({ currentAge, retirementAge }: ProjectionInput): number {
  if (retirementAge <= currentAge || retirementAge > MAX_RETIREMENT_AGE) {
    throw new RangeError(
      `retirementAge ${retirementAge} must be above currentAge ${currentAge} and at most ${MAX_RETIREMENT_AGE}`,
    );
  }
  return retirementAge - currentAge;
}

function toMonthlyRate(returnPercent: string): Decimal {
  return new Decimal(returnPercent).dividedBy(1200);
}

/** Compounds monthly, with each contribution paid at the end of its month. */
function calculateFutureValue(input: ProjectionInput, yearCount: number): Decimal {
  const monthCount = yearCount * 12;
  const monthlyRate = toMonthlyRate(input.returnPercent);
  const growthFactor = monthlyRate.plus(1).pow(monthCount);
  const annuityFactor = monthlyRate.isZero()
    ? new Decimal(monthCount)
    : growthFactor.minus(1).dividedBy(monthlyRate);
  return growthFactor.times(input.balance).plus(annuityFactor.times(input.monthly));
}

/** The value at retirement, and that value discounted by yearly inflation. */
export function projectRetirement(input: ProjectionInput): Projection {
  const yearCount = countYearsToRetirement(input);
  const nominal = calculateFutureValue(input, yearCount);
  const inflationFactor = new Decimal(input.inflationPercent).dividedBy(100).plus(1).pow(yearCount);
  return { nominal: toAmount(nominal), real: toAmount(nominal.dividedBy(inflationFactor)) };
}

export function projectEachYear(input: ProjectionInput): ProjectedYear[] {
  return Array.from({ length: countYearsToRetirement(input) }, (_, index) => {
    const yearCount = index + 1;
    const value = toAmount(calculateFutureValue(input, yearCount));
    const paidIn = toAmount(Decimal.mul(input.monthly, yearCount * 12).plus(input.balance));
    const growth = toAmount(Decimal.sub(value, paidIn));
    return { age: input.currentAge + yearCount, paidIn, growth, value };
  });
}

/** The smallest `monthly`, in whole naira, whose nominal value at retirement reaches `goal`. */
export function calculateMonthlyForGoal(input: ProjectionInput, goal: string): string {
  const yearCount = countYearsToRetirement(input);
  const valueOfBalance = calculateFutureValue({ ...input, monthly: '0' }, yearCount);
  const valuePerNaira = calculateFutureValue({ ...input, balance: '0', monthly: '1' }, yearCount);
  // A value half a kobo below `goal` rounds up to it.
  const shortfall = Decimal.sub(goal, HALF_KOBO).minus(valueOfBalance);
  return toAmount(Decimal.max(0, shortfall).dividedBy(valuePerNaira).ceil());
}

/** Each month the balance grows, then pays one withdrawal. */
export function projectDrawdown(input: DrawdownInput): Drawdown {
  const monthlyRate = toMonthlyRate(input.returnPercent);
  const monthlyGrowth = toAmount(monthlyRate.times(input.balance));
  let balance = new Decimal(input.balance);
  const yearlyBalances = [toAmount(balance)];
  for (let month = 1; month <= MAX_DRAWDOWN_YEARS * 12; month++) {
    balance = balance.times(monthlyRate.plus(1)).minus(input.monthlyWithdrawal);
    if (balance.lessThanOrEqualTo(0)) {
      const monthCount = balance.isZero() ? month : month - 1;
      return { monthCount, monthlyGrowth, yearlyBalances: [...yearlyBalances, '0.00'] };
    }
    if (month % 12 === 0) yearlyBalances.push(toAmount(balance));
  }
  return { monthCount: null, monthlyGrowth, yearlyBalances };
}
