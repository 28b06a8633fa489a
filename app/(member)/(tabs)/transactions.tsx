import type { ReactNode } from 'react';
import { Screen } from '@/components/common/screen';
import { TransactionBrowser } from '@/components/transactions/transaction-browser';

export default function TransactionsScreen(): ReactNode {
  return (
    <Screen
      overline="History"
      title="Transactions"
      navigation="none"
      size="wide"
      isScrollable={false}
    >
      <TransactionBrowser />
    </Screen>
  );
}
