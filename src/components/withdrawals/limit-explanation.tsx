import { Decimal, formatCount, formatNaira } from '@rumbu/contract';
import type { WithdrawalEligibility } from '@rumbu/contract/api/withdrawals';
import type { ReactNode } from 'react';
import { Card, DetailList, Section, Text, type Detail } from '@/components/ui';

function describeRule(eligibility: WithdrawalEligibility): string {
  const { isPensioner, earlyWithdrawalPercent, withdrawalIntervalMonths } = eligibility;
  if (isPensioner) {
    return 'You are retired, so you can withdraw from your whole pension at any time. New payments count once the bank has confirmed them.';
  }
  const interval =
    withdrawalIntervalMonths > 0
      ? `, once in ${formatCount(withdrawalIntervalMonths, 'month')}`
      : '';
  return `Before retirement, you can withdraw up to ${earlyWithdrawalPercent}% of your contributions, less earlier withdrawals${interval}. It is never more than your pension is worth.`;
}

export function LimitExplanation({
  eligibility,
}: {
  eligibility: WithdrawalEligibility;
}): ReactNode {
  const { isPensioner, unclearedAmount } = eligibility;
  const details: Detail[] = [
    { label: 'Your pension is worth', value: formatNaira(eligibility.totalValue) },
    {
      label: 'Still clearing',
      value: new Decimal(unclearedAmount).isZero() ? null : formatNaira(unclearedAmount),
    },
    {
      label: 'Cleared contributions',
      value: isPensioner ? null : formatNaira(eligibility.clearedContributions),
    },
    { label: 'Already withdrawn', value: isPensioner ? null : formatNaira(eligibility.withdrawn) },
    { label: 'Your limit', value: formatNaira(eligibility.withdrawableBalance), isTotal: true },
  ];
  return (
    <Section title="How we work it out">
      <Card>
        <Text>{describeRule(eligibility)}</Text>
        <DetailList details={details} />
      </Card>
    </Section>
  );
}
