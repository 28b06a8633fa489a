import { formatNaira } from '@rumbu/contract';
import type { PensionerSummary as Summary } from '@rumbu/contract/api/withdrawals';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { Button, Card, Figure, Text } from '@/components/ui';
import { useAmountMask } from '@/hooks/use-amount-mask';

/** The top of a pensioner's Home. */
export function PensionerSummary({ summary }: { summary: Summary }): ReactNode {
  const { withdrawableBalance, restrictions } = summary;
  const maskAmounts = useAmountMask();
  const isRestricted = restrictions.length > 0;
  return (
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
  );
}
