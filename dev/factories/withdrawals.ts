import { randomUUID } from 'node:crypto';
import { withdrawalsApi, type WithdrawalDetail } from '@rumbu/contract/api/withdrawals';
import type { ApiClient } from '@rumbu/contract/client';
import { staffWithdrawalsApi, type PaymentFile } from '@rumbu/contract/staff/withdrawals';
import { subMonths } from 'date-fns';
import type { Stack } from '../stack';
import { createClient } from './clients';
import { postContribution } from './contributions';
import { createMember, SAMPLE_PIN, type MemberOptions, type SampleMember } from './users';

/** A contributor whose one contribution of `amount` cleared four months ago. */
export async function createEligibleMember(
  stack: Stack,
  amount: string,
  options?: MemberOptions,
): Promise<SampleMember> {
  const member = await createMember(stack.dependencies, options);
  const clearsAt = subMonths(stack.clock.now(), 4);
  await postContribution(stack.dependencies, member.accountId, amount, { clearsAt });
  return member;
}

/** A member who has contributed `amount` and declared retirement. */
export async function createPensioner(
  stack: Stack,
  amount: string,
  options?: MemberOptions,
): Promise<SampleMember> {
  const member = await createEligibleMember(stack, amount, {
    dateOfBirth: '1958-03-09',
    ...options,
  });
  await createClient(stack, member)(withdrawalsApi.declareRetirement);
  return member;
}

export function submitWithdrawal(
  callApi: ApiClient,
  amount: string,
  idempotencyKey: string = randomUUID(),
): Promise<WithdrawalDetail> {
  return callApi(withdrawalsApi.submitWithdrawal, {
    idempotencyKey,
    body: { amount, pin: SAMPLE_PIN },
  });
}

/** Approves the withdrawal and issues a payment file, which also takes any other approved one. */
export async function approveAndIssue(
  callAsAdministrator: ApiClient,
  withdrawalId: string,
): Promise<PaymentFile> {
  await callAsAdministrator(staffWithdrawalsApi.approveWithdrawal, { params: { withdrawalId } });
  return callAsAdministrator(staffWithdrawalsApi.issuePaymentFile);
}
