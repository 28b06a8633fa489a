import {
  calculateMonthlyForGoal,
  Decimal,
  formatNaira,
  MAX_CONTRIBUTION,
  MIN_CONTRIBUTION,
  quoteContribution,
  toAmount,
  type ProjectionInput,
} from '@rumbu/contract';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { AmountField, Banner, Button, Card, Figure, Text } from '@/components/ui';
import type { PlanCalculators } from '@/hooks/use-plan-calculators';

function RequiredContribution({ monthly }: { monthly: string }): ReactNode {
  const required = new Decimal(monthly);
  if (required.isZero()) {
    return <Banner tone="success" message="Your starting balance alone could grow to this goal." />;
  }
  if (required.greaterThan(MAX_CONTRIBUTION)) {
    const message = `This goal takes more than the largest contribution, ${formatNaira(MAX_CONTRIBUTION)}, each month. Try a smaller goal or a later retirement.`;
    return <Banner tone="warning" message={message} />;
  }
  const { amount, fee } = quoteContribution(toAmount(Decimal.max(required, MIN_CONTRIBUTION)));
  return (
    <>
      <Figure label="Save each month" value={formatNaira(amount)} size="figure" tone="primary" />
      <Text variant="caption" tone="muted">
        {amount !== monthly && 'That is the smallest contribution, and it would pass your goal. '}
        Each payment also has a fee of {formatNaira(fee)}.
      </Text>
      <Button
        icon="repeat"
        label="Schedule this amount"
        onPress={() => router.push(`/schedule-form?amount=${amount}&frequency=monthly`)}
      />
    </>
  );
}

interface GoalCardProps extends Pick<PlanCalculators, 'goal'> {
  input: ProjectionInput;
}

export function GoalCard({ input, goal }: GoalCardProps): ReactNode {
  const goalAmount = goal.input?.goal;
  return (
    <Card>
      <AmountField
        {...goal.bindField('goal')}
        label="Your goal"
        help={`Enter the value that you want at ${input.retirementAge} to see what to save each month.`}
      />
      {goalAmount !== undefined && goalAmount !== '0.00' && (
        <RequiredContribution monthly={calculateMonthlyForGoal(input, goalAmount)} />
      )}
    </Card>
  );
}
