import type { ReactNode } from 'react';
import { QueryView } from '@/components/common/query-view';
import { Screen } from '@/components/common/screen';
import { BankAccountSummary } from '@/components/kyc/bank-account-summary';
import { KycRequired } from '@/components/kyc/kyc-required';
import { useScreenQuery } from '@/hooks/use-screen-query';
import { bankAccountQuery } from '@/services/bank-accounts';

export default function BankAccountScreen(): ReactNode {
  const query = useScreenQuery({ ...bankAccountQuery, staleTime: 0 });
  return (
    <Screen overline="Withdrawals" title="Bank account" onRefresh={query.refetch}>
      <QueryView query={query}>
        {({ bankAccount }) =>
          bankAccount ? (
            <BankAccountSummary bankAccount={bankAccount} />
          ) : (
            <KycRequired message="You add your bank account in the same steps." />
          )
        }
      </QueryView>
    </Screen>
  );
}
