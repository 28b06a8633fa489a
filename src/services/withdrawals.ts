import {
  withdrawalsApi,
  type Retirement,
  type WithdrawalDetail,
} from '@rumbu/contract/api/withdrawals';
import { createPagedQuery, type EndpointQuery } from '@rumbu/contract/react/queries';
import type { UnresolvedRequest } from '@/offline/request-journal';
import { callApi, createQuery } from './api';

/** What the device saves of an unresolved withdrawal. */
export interface WithdrawalRequestBody {
  amount: string;
}

export const withdrawalEligibilityQuery = {
  ...createQuery(withdrawalsApi.getEligibility),
  staleTime: 0,
};
export const retirementQuery = createQuery(withdrawalsApi.getRetirement);

export const withdrawalsQuery = createPagedQuery([withdrawalsApi.listWithdrawals.path], (cursor) =>
  callApi(withdrawalsApi.listWithdrawals, { query: { cursor } }),
);

export function createWithdrawalQuery(withdrawalId: string): EndpointQuery<WithdrawalDetail> {
  return createQuery(withdrawalsApi.getWithdrawal, { params: { withdrawalId } });
}

export function submitWithdrawal(
  { idempotencyKey, body }: UnresolvedRequest<WithdrawalRequestBody>,
  pin: string | undefined,
): Promise<WithdrawalDetail> {
  return callApi(withdrawalsApi.submitWithdrawal, { idempotencyKey, body: { ...body, pin } });
}

export function declareRetirement(): Promise<Retirement> {
  return callApi(withdrawalsApi.declareRetirement);
}
