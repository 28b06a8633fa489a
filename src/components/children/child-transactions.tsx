import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { QueryView } from '@/components/common/query-view';
import { TransactionsCard } from '@/components/transactions/transactions-card';
import { Button, Row, Section } from '@/components/ui';
import { usePagedScreenQuery } from '@/hooks/use-screen-query';
import { createTransactionsQuery } from '@/services/transactions';

interface ChildTransactionsProps {
  accountId: string;
  hasStatements: boolean;
}

export function ChildTransactions({ accountId, hasStatements }: ChildTransactionsProps): ReactNode {
  const query = usePagedScreenQuery(createTransactionsQuery({ accountId, filter: 'all' }));
  const transactions = query.data?.pages.flatMap((page) => page.items) ?? [];
  const statementAction = {
    label: 'Statement',
    onPress: () => router.push({ pathname: '/statements', params: { accountId } }),
  };
  return (
    <Section
      title="Transactions"
      action={hasStatements && transactions.length > 0 ? statementAction : undefined}
    >
      <QueryView query={query}>
        {() => (
          <TransactionsCard
            transactions={transactions}
            empty={
              <Row
                icon="inbox"
                tone="neutral"
                title="No transactions yet"
                subtitle="What you add for this child shows here."
              />
            }
          />
        )}
      </QueryView>
      {query.hasNextPage && (
        <Button
          label="Show more"
          variant="text"
          isBusy={query.isFetchingNextPage}
          onPress={() => void query.fetchNextPage()}
        />
      )}
    </Section>
  );
}
