import type { ReactNode } from 'react';
import { PagedList } from '@/components/common/paged-list';
import { MessageView } from '@/components/ui';
import { usePagedScreenQuery } from '@/hooks/use-screen-query';
import {
  useTransactionCriteria,
  type TransactionCriteriaState,
} from '@/hooks/use-transaction-criteria';
import { createTransactionsQuery } from '@/services/transactions';
import { formatDayTitle } from '@/utils/day-title';
import { NoTransactions } from './no-transactions';
import { TransactionFilters } from './transaction-filters';
import { TransactionRow } from './transaction-row';

interface TransactionListProps {
  selectedId?: string;
  onSelect: (transactionId: string) => void;
}

function EmptyResult({ state }: { state: TransactionCriteriaState }): ReactNode {
  const { filter, search, accountId } = state.criteria;
  const isUnfiltered = !search && (filter === 'all' || filter === 'contributions');
  if (isUnfiltered) return <NoTransactions accountId={accountId} />;
  const action =
    filter === 'all'
      ? { label: 'Show everything', onPress: () => state.setSearchText('') }
      : { label: 'Show all types', onPress: () => state.setFilter('all') };
  return (
    <MessageView
      icon="search"
      tone="neutral"
      title="No matching transactions"
      message={
        search
          ? 'Try a type, a whole amount, a reference or the last four digits of a card.'
          : 'You have none of this type yet.'
      }
      action={{ ...action, variant: 'outline' }}
    />
  );
}

export function TransactionList({ selectedId, onSelect }: TransactionListProps): ReactNode {
  const state = useTransactionCriteria();
  const query = usePagedScreenQuery(createTransactionsQuery(state.criteria));
  return (
    <>
      <TransactionFilters state={state} />
      <PagedList
        // New criteria start at the top of the list.
        key={JSON.stringify(state.criteria)}
        query={query}
        empty={<EmptyResult state={state} />}
        getGroupTitle={(transaction) => formatDayTitle(transaction.createdAt)}
        renderRow={(transaction) => (
          <TransactionRow
            transaction={transaction}
            timestamp="time"
            isSelected={transaction.id === selectedId}
            onPress={() => onSelect(transaction.id)}
          />
        )}
      />
    </>
  );
}
