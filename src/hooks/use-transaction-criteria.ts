import type { TransactionFilter } from '@rumbu/contract/api/transactions';
import { useDebouncedValue } from '@rumbu/contract/react/use-debounced-value';
import { useState } from 'react';
import { DEFAULT_TRANSACTION_FILTER, type TransactionCriteria } from '@/services/transactions';

export interface TransactionCriteriaState {
  /** Its `search` follows `searchText` after each pause in typing. */
  criteria: TransactionCriteria;
  searchText: string;
  /** True while `criteria` has not caught up with `searchText`. */
  isTyping: boolean;
  setSearchText: (text: string) => void;
  setFilter: (filter: TransactionFilter) => void;
  setAccountId: (accountId: string) => void;
}

export function useTransactionCriteria(): TransactionCriteriaState {
  const [accountId, setAccountId] = useState<string>();
  const [selectedFilter, setFilter] = useState<TransactionFilter>();
  const [searchText, setSearchText] = useState('');
  const search = useDebouncedValue(searchText.trim());
  // Until a chip is chosen, a search covers every type: "withdrawal" must find withdrawals.
  const filter = selectedFilter ?? (search ? 'all' : DEFAULT_TRANSACTION_FILTER);
  return {
    criteria: { accountId, filter, search: search || undefined },
    searchText,
    isTyping: search !== searchText.trim(),
    setSearchText,
    setFilter,
    setAccountId,
  };
}
