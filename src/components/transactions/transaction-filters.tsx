import { getAccountLabel } from '@rumbu/contract/api/accounts';
import type { TransactionFilter } from '@rumbu/contract/api/transactions';
import { memo, type ReactNode } from 'react';
import { ChipGroup, SearchField, type Option } from '@/components/ui';
import { useScreenQuery } from '@/hooks/use-screen-query';
import type { TransactionCriteriaState } from '@/hooks/use-transaction-criteria';
import { accountsQuery } from '@/services/accounts';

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

const FilterChips = memo(ChipGroup<TransactionFilter>);

interface TransactionFiltersProps {
  state: TransactionCriteriaState;
  hasChildren: boolean;
}

export function TransactionFilters({ state, hasChildren }: TransactionFiltersProps): ReactNode {
  return (
    <>
      {hasChildren && <AccountChips state={state} />}
      <SearchField
        label="Search transactions"
        placeholder="Type, amount, card or reference"
        value={state.searchText}
        onChange={state.setSearchText}
      />
      <FilterChips
        label="Transaction type"
        options={FILTER_OPTIONS}
        value={state.criteria.filter}
        onChange={state.setFilter}
      />
    </>
  );
}
