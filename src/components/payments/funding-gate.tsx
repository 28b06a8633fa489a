import type { Account } from '@rumbu/contract/api/accounts';
import type { SavedCard } from '@rumbu/contract/api/payments';
import type { ReactNode } from 'react';
import type { PageHeaderProps } from '@/components/common/page-header';
import { QueryFallback } from '@/components/common/query-view';
import { Screen } from '@/components/common/screen';
import { KycRequired } from '@/components/kyc/kyc-required';
import { useScreenQuery } from '@/hooks/use-screen-query';
import { accountsQuery } from '@/services/accounts';
import { cardsQuery } from '@/services/payments';

export interface FundingOptions {
  ownAccountId: string;
  accounts: Account[];
  cards: SavedCard[];
}

interface FundingGateProps extends PageHeaderProps {
  children: (options: FundingOptions) => ReactNode;
}

/** Loads what a card form chooses from. A member with no pension account is sent to KYC instead. */
export function FundingGate({ children, ...header }: FundingGateProps): ReactNode {
  const accountsResult = useScreenQuery(accountsQuery);
  const cardsResult = useScreenQuery(cardsQuery);
  if (!accountsResult.data || !cardsResult.data) {
    const query = {
      data: undefined,
      error: accountsResult.error ?? cardsResult.error,
      isFetching: accountsResult.isFetching || cardsResult.isFetching,
      refetch: () => Promise.all([accountsResult.refetch(), cardsResult.refetch()]),
    };
    return (
      <Screen {...header}>
        <QueryFallback query={query} />
      </Screen>
    );
  }

  const { accounts } = accountsResult.data;
  const { cards } = cardsResult.data;
  const [ownAccount] = accounts;
  if (ownAccount) return children({ ownAccountId: ownAccount.id, accounts, cards });
  return (
    <Screen {...header}>
      <KycRequired
        message="Send us your identity details. You can pay in straight away, while we check them."
        navigationMethod="replace"
      />
    </Screen>
  );
}
