import type { Transaction } from '@rumbu/contract/api/transactions';
import type { ReactNode } from 'react';
import { Card } from '@/components/ui';
import { openReceipt, TransactionRow } from './transaction-row';

interface TransactionsCardProps {
  transactions: readonly Transaction[];
  empty: ReactNode;
}

/** A card of a member's transactions, each of which opens its receipt. */
export function TransactionsCard({ transactions, empty }: TransactionsCardProps): ReactNode {
  return (
    <Card variant="rows">
      {transactions.length === 0 && empty}
      {transactions.map((transaction) => (
        <TransactionRow
          key={transaction.id}
          transaction={transaction}
          onPress={() => openReceipt(transaction.id)}
        />
      ))}
    </Card>
  );
}
