import type { Page } from '@rumbu/contract';
import {
  commissionsApi,
  type Commission,
  type CommissionTotals,
} from '@rumbu/contract/api/commissions';
import {
  createPagedQuery,
  type EndpointQuery,
  type PagedQuery,
} from '@rumbu/contract/react/queries';
import { callApi, createQuery } from './api';

export function createCommissionTotalsQuery(month: string): EndpointQuery<CommissionTotals> {
  return createQuery(commissionsApi.getTotals, { params: { month } });
}

export function createCommissionListQuery(month: string): PagedQuery<Page<Commission>> {
  return createPagedQuery([commissionsApi.listCommissions.path, month], (cursor) =>
    callApi(commissionsApi.listCommissions, { params: { month }, query: { cursor } }),
  );
}
