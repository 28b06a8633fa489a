import type { Page } from '@rumbu/contract';
import {
  transactionsApi,
  type Receipt,
  type Transaction,
  type TransactionFilter,
} from '@rumbu/contract/api/transactions';
import {
  createPagedQuery,
  type EndpointQuery,
  type PagedQuery,
} from '@rumbu/contract/react/queries';
import { queryClient } from '@/config/query-client';
import { callApi, createQuery } from './api';

export const DEFAULT_TRANSACTION_FILTER: TransactionFilter = 'contributions';

export interface TransactionCriteria {
  /** The default is the member's own account. */
  accountId?: string;
  filter: TransactionFilter;
  search?: string;
}

export function createTransactionsQuery(
  criteria: TransactionCriteria,
): PagedQuery<Page<Transaction>> {
  const endpoint = transactionsApi.listTransactions;
  return createPagedQuery([endpoint.path, criteria], (cursor) =>
    callApi(endpoint, { query: { ...criteria, cursor } }),
  );
}

export function prefetchTransactions(): void {
  const query = createTransactionsQuery({ filter: DEFAULT_TRANSACTION_FILTER });
  void queryClient.prefetchInfiniteQuery(query);
}

export function createReceiptQuery(transactionId: string): EndpointQuery<Receipt> {
  return createQuery(transactionsApi.getReceipt, { params: { transactionId } });
}
