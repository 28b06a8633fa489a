import type { Transaction } from '@rumbu/contract/api/transactions';
import { filterTransactions } from '@rumbu/contract/rules/transaction-search';
import { useCallback, type ReactNode } from 'react';
import type { ListSelection } from '@/components/common/list-detail';
import { PagedList } from '@/components/common/paged-list';
import { LoadingView } from '@/components/common/query-view';
import { PendingPaymentsBanner } from '@/components/payments/pending-payments-banner';
import { MessageView } from '@/components/ui';
import { usePagedScreenQuery, useScreenQuery } from '@/hooks/use-screen-query';
import {
  useTransactionCriteria,
  type TransactionCriteriaState,
} from '@/hooks/use-transaction-criteria';
import { homeQuery } from '@/services/home';
import { createTransactionsQuery } from '@/services/transactions';
import { formatDayTitle } from '@/utils/day-title';
import { NoTransactions } from './no-transactions';
import { TransactionFilters } from './transaction-filters';
import { TransactionRow } from './transaction-row';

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

function getDayTitle(transaction: Transaction): string {
  return formatDayTitle(transaction.createdAt);
}

export function TransactionList({ selectedId, onSelect }: ListSelection): ReactNode {
  const state = useTransactionCriteria();
  const query = usePagedScreenQuery(createTransactionsQuery(state.criteria));
  const { data: home } = useScreenQuery(homeQuery);
  // Until the server answers, the loaded rows that match the typed text stay on screen.
  const isAwaitingResult = state.isTyping || query.isPlaceholderData;
  const renderRow = useCallback(
    (transaction: Transaction) => (
      <TransactionRow
        transaction={transaction}
        timestamp="time"
        isSelected={transaction.id === selectedId}
        onPress={() => onSelect(transaction.id)}
      />
    ),
    [selectedId, onSelect],
  );
  return (
    <PagedList
      query={query}
      filterItems={
        isAwaitingResult ? (items) => filterTransactions(items, state.searchText) : undefined
      }
      header={
        <>
          <TransactionFilters state={state} hasChildren={Boolean(home?.children.count)} />
          {Boolean(home?.pendingPaymentCount) && <PendingPaymentsBanner />}
        </>
      }
      empty={isAwaitingResult ? <LoadingView /> : <EmptyResult state={state} />}
      getGroupTitle={getDayTitle}
      renderRow={renderRow}
    />
  );
}
