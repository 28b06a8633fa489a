import { getAccountLabel } from '@rumbu/contract/api/accounts';
import type { TransactionFilter } from '@rumbu/contract/api/transactions';
import type { ReactNode } from 'react';
import { ChipGroup, SearchField, type Option } from '@/components/ui';
import { useScreenQuery } from '@/hooks/use-screen-query';
import type { TransactionCriteriaState } from '@/hooks/use-transaction-criteria';
import { accountsQuery } from '@/services/accounts';
import { homeQuery } from '@/services/home';

const FILTER_OPTIONS: Option<TransactionFilter>[] = [
  { value: 'contributions', label: 'Contributions' },
  { value: 'all', label: 'All' },
  { value: 'self', label: 'Self' },
  { value: 'voluntary', label: 'Voluntary' },
  { value: 'agentRecorded', label: 'By agent' },
  { value: 'withdrawal', label: 'Withdrawals' },
  { value: 'transfer', label: 'Transfers' },
  { value: 'reward', label: 'Rewards' },
  { value: 'reversal', label: 'Reversals' },
];

function AccountChips({ state }: { state: TransactionCriteriaState }): ReactNode {
  const accounts = useScreenQuery(accountsQuery).data?.accounts ?? [];
  return (
    <ChipGroup
      label="Account"
      options={accounts.map((account) => ({ value: account.id, label: getAccountLabel(account) }))}
      value={state.criteria.accountId ?? accounts[0]?.id ?? null}
      onChange={state.setAccountId}
    />
  );
}

export function TransactionFilters({ state }: { state: TransactionCriteriaState }): ReactNode {
  const childCount = useScreenQuery(homeQuery).data?.children.count ?? 0;
  return (
    <>
      {childCount > 0 && <AccountChips state={state} />}
      <SearchField
        label="Search transactions"
        placeholder="Type, amount, card or reference"
        value={state.searchText}
        onChange={state.setSearchText}
      />
      <ChipGroup
        label="Transaction type"
        options={FILTER_OPTIONS}
        value={state.criteria.filter}
        onChange={state.setFilter}
      />
    </>
  );
}
