import type { Withdrawal } from '@rumbu/contract/api/withdrawals';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { Card, Section } from '@/components/ui';
import { WithdrawalRow } from './withdrawal-row';

export function RecentWithdrawals({ withdrawals }: { withdrawals: Withdrawal[] }): ReactNode {
  return (
    <Section
      title="Recent withdrawals"
      variant="section"
      action={{ label: 'See all', onPress: () => router.push('/withdrawals') }}
    >
      <Card variant="rows">
        {withdrawals.map((withdrawal) => (
          <WithdrawalRow key={withdrawal.id} withdrawal={withdrawal} />
        ))}
      </Card>
    </Section>
  );
}
