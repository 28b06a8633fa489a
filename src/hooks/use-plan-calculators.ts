import {
  getAge,
  MAX_RETIREMENT_AGE,
  toLocalDate,
  type DrawdownInput,
  type ProjectionInput,
} from '@rumbu/contract';
import {
  drawdownInputSchema,
  goalInputSchema,
  projectionInputSchema,
} from '@rumbu/contract/rules/projection-inputs';
import { useCurrentUser } from '@/contexts/session';
import { normalizeAmountText } from '@/utils/amount-text';
import { useCalculator, type Calculator } from './use-calculator';

const DEFAULT_RETIREMENT_AGE = 60;
const MIN_DEFAULT_SAVING_YEARS = 5;
const DEFAULT_RETURN_PERCENT = '10';

export interface PlanCalculators {
  projection: Calculator<ProjectionInput>;
  goal: Calculator<{ goal: string }>;
  drawdown: Calculator<DrawdownInput>;
}

/** The Plan tab's forms, prefilled from the member's age and `totalValue`. */
export function usePlanCalculators(totalValue: string): PlanCalculators {
  const { dateOfBirth } = useCurrentUser();
  const age = dateOfBirth ? getAge(dateOfBirth, toLocalDate(new Date())) : undefined;
  const retirementAge = Math.max(DEFAULT_RETIREMENT_AGE, (age ?? 0) + MIN_DEFAULT_SAVING_YEARS);
  const balance = normalizeAmountText(totalValue);
  return {
    projection: useCalculator<ProjectionInput>(projectionInputSchema, {
      currentAge: String(age ?? ''),
      retirementAge: String(Math.min(retirementAge, MAX_RETIREMENT_AGE)),
      balance,
      monthly: '10,000',
      returnPercent: DEFAULT_RETURN_PERCENT,
      inflationPercent: '8',
    }),
    goal: useCalculator(goalInputSchema, { goal: '' }),
    drawdown: useCalculator<DrawdownInput>(drawdownInputSchema, {
      balance,
      monthlyWithdrawal: '20,000',
      returnPercent: DEFAULT_RETURN_PERCENT,
    }),
  };
}
