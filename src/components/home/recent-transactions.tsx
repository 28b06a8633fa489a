import type { Transaction } from '@rumbu/contract/api/transactions';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { NoTransactions } from '@/components/transactions/no-transactions';
import { TransactionsCard } from '@/components/transactions/transactions-card';
import { Section, type Action } from '@/components/ui';

const SEE_ALL_ACTION: Action = {
  label: 'See all',
  onPress: () => router.navigate('/transactions'),
};

export function RecentTransactions({ transactions }: { transactions: Transaction[] }): ReactNode {
  const isEmpty = transactions.length === 0;
  return (
    <Section
      title="Recent activity"
      variant="section"
      action={isEmpty ? undefined : SEE_ALL_ACTION}
    >
      <TransactionsCard transactions={transactions} empty={<NoTransactions />} />
    </Section>
  );
}
