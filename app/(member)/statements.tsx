import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { QueryView } from '@/components/common/query-view';
import { Screen } from '@/components/common/screen';
import { KycRequired } from '@/components/kyc/kyc-required';
import { StatementForm, STATEMENTS_HEADER } from '@/components/statements/statement-form';
import { useScreenQuery } from '@/hooks/use-screen-query';
import { accountsQuery } from '@/services/accounts';

export default function StatementsScreen(): ReactNode {
  const { accountId } = useLocalSearchParams<{ accountId?: string }>();
  const query = useScreenQuery(accountsQuery);
  const accounts = query.data?.accounts ?? [];
  const account = accounts.find(({ id }) => id === accountId) ?? accounts[0];
  if (query.data && account) return <StatementForm {...query.data} initialAccountId={account.id} />;
  return (
    <Screen {...STATEMENTS_HEADER}>
      <QueryView query={query}>
        {() => <KycRequired message="You can then download a statement for any dates." />}
      </QueryView>
    </Screen>
  );
}
