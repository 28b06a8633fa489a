import {
  withdrawalsApi,
  type Retirement,
  type WithdrawalDetail,
} from '@rumbu/contract/api/withdrawals';
import { createPagedQuery } from '@rumbu/contract/react/queries';
import type { UseQueryOptions } from '@tanstack/react-query';
import type { UnresolvedRequest } from '@/offline/request-journal';
import { callApi, createQuery } from './api';

/** Part of the device's storage key for an unresolved withdrawal. */
export const WITHDRAWAL_OPERATION = 'withdrawal';

/** What the device saves of an unresolved withdrawal. */
export interface WithdrawalRequestBody {
  amount: string;
}

// The back office changes these at any time, so each is refetched whenever its screen is shown.
export const withdrawalEligibilityQuery = {
  ...createQuery(withdrawalsApi.getEligibility),
  staleTime: 0,
};

export const withdrawalsQuery = {
  ...createPagedQuery([withdrawalsApi.listWithdrawals.path], (cursor) =>
    callApi(withdrawalsApi.listWithdrawals, { query: { cursor } }),
  ),
  staleTime: 0,
};

export function createWithdrawalQuery(withdrawalId: string): UseQueryOptions<WithdrawalDetail> {
  return {
    ...createQuery(withdrawalsApi.getWithdrawal, { params: { withdrawalId } }),
    staleTime: 0,
  };
}

export function submitWithdrawal(
  { idempotencyKey, body }: UnresolvedRequest<WithdrawalRequestBody>,
  pin: string | undefined,
): Promise<WithdrawalDetail> {
  return callApi(withdrawalsApi.submitWithdrawal, { idempotencyKey, body: { ...body, pin } });
}

export const retirementQuery = createQuery(withdrawalsApi.getRetirement);

export function declareRetirement(): Promise<Retirement> {
  return callApi(withdrawalsApi.declareRetirement);
}
