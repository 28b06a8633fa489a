import { formatNaira } from '@rumbu/contract';
import type { PensionerSummary as Summary } from '@rumbu/contract/api/withdrawals';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { Button, Card, Figure, Section, Text } from '@/components/ui';
import { useAmountMask } from '@/hooks/use-amount-mask';
import { WithdrawalRow } from './withdrawal-row';

/** The top of a pensioner's Home. */
export function PensionerSummary({ summary }: { summary: Summary }): ReactNode {
  const { withdrawableBalance, restrictions, recentWithdrawals } = summary;
  const maskAmounts = useAmountMask();
  const isRestricted = restrictions.length > 0;
  return (
    <>
      <Card>
        <Figure
          label={isRestricted ? 'Withdrawable balance' : 'You can withdraw'}
          value={maskAmounts(formatNaira(withdrawableBalance))}
          size="display"
        />
        {restrictions.map(({ code, title }) => (
          <Text key={code} variant="strong" tone="warning">
            {title}.
          </Text>
        ))}
        <Button
          label={isRestricted ? 'See why' : 'Withdraw money'}
          variant={isRestricted ? 'outline' : 'filled'}
          size="large"
          onPress={() => router.push('/withdraw')}
        />
      </Card>
      {recentWithdrawals.length > 0 && (
        <Section
          title="Recent payouts"
          variant="section"
          action={{ label: 'All withdrawals', onPress: () => router.push('/withdrawals') }}
        >
          <Card variant="rows">
            {recentWithdrawals.map((withdrawal) => (
              <WithdrawalRow key={withdrawal.id} withdrawal={withdrawal} />
            ))}
          </Card>
        </Section>
      )}
    </>
  );
}
