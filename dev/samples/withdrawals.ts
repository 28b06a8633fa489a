import { transfersApi } from '@rumbu/contract/api/transfers';
import { withdrawalsApi } from '@rumbu/contract/api/withdrawals';
import type { ApiClient } from '@rumbu/contract/client';
import { staffTransfersApi } from '@rumbu/contract/staff/transfers';
import { staffWithdrawalsApi } from '@rumbu/contract/staff/withdrawals';
import { createClientByEmail } from '../factories/clients';
import { postContribution } from '../factories/contributions';
import { createMember, type MemberOptions, type SampleMember } from '../factories/users';
import { approveAndIssue, submitWithdrawal } from '../factories/withdrawals';
import type { Sample, SeedContext } from '../seed';

const PENSIONER = {
  email: 'pensioner@example.com',
  fullName: 'Comfort Eze',
  dateOfBirth: '1958-03-09',
};
const RETIRING = {
  email: 'retiring@example.com',
  fullName: 'Yakubu Garba',
  dateOfBirth: '1967-08-21',
};
const ELIGIBLE = { email: 'withdraw@example.com', fullName: 'Segun Alabi' };
const INELIGIBLE = { email: 'ineligible@example.com', fullName: 'Blessing Udo' };
const TRANSFERRING = { email: 'transfer@example.com', fullName: 'Halima Lawal' };

/** Adds a member who contributes `amount` on each of `contributionDaysAgo`. */
function addContributor(
  context: SeedContext,
  details: MemberOptions,
  amount: string,
  contributionDaysAgo: number[],
): void {
  const { stack, pfaIds, addStep } = context;
  let member: SampleMember;
  addStep(Math.max(...contributionDaysAgo) + 1, async () => {
    member = await createMember(stack.dependencies, { ...details, pfaId: pfaIds[0] });
  });
  for (const daysAgo of contributionDaysAgo) {
    addStep(daysAgo, () => postContribution(stack.dependencies, member.accountId, amount));
  }
}

function addUserStep(
  context: SeedContext,
  daysAgo: number,
  email: string,
  step: (callApi: ApiClient) => Promise<unknown>,
): void {
  context.addStep(daysAgo, async () => step(await createClientByEmail(context.stack, email)));
}

function addPaidWithdrawal(context: SeedContext, daysAgo: number, amount: string): void {
  let withdrawalId: string;
  addUserStep(context, daysAgo, PENSIONER.email, async (callApi) => {
    withdrawalId = (await submitWithdrawal(callApi, amount)).id;
  });
  addUserStep(context, daysAgo - 1, 'admin@example.com', (callApi) =>
    approveAndIssue(callApi, withdrawalId),
  );
  addUserStep(context, daysAgo - 2, 'admin2@example.com', (callApi) =>
    callApi(staffWithdrawalsApi.recordPayment, {
      params: { withdrawalId },
      body: { bankReference: `NIP${482_000_000 - daysAgo * 7919}` },
    }),
  );
}

function addPensioner(context: SeedContext): void {
  addContributor(context, PENSIONER, '450000', [740, 650, 560, 470, 380, 290]);
  addUserStep(context, 130, PENSIONER.email, (callApi) =>
    callApi(withdrawalsApi.declareRetirement),
  );
  addPaidWithdrawal(context, 122, '250000');
  for (const daysAgo of [92, 61, 31]) addPaidWithdrawal(context, daysAgo, '85000');
  addUserStep(context, 1, PENSIONER.email, (callApi) => submitWithdrawal(callApi, '90000'));
}

function addOpenTransfer(context: SeedContext): void {
  const body = { toPfaId: context.pfaIds[2], reason: 'They have a branch near my new shop.' };
  let transferId: string;
  addContributor(context, TRANSFERRING, '30000', [200, 140, 80]);
  addUserStep(context, 6, TRANSFERRING.email, async (callApi) => {
    transferId = (await callApi(transfersApi.requestTransfer, { body })).id;
  });
  addUserStep(context, 4, 'admin@example.com', (callApi) =>
    callApi(staffTransfersApi.startReview, { params: { transferId } }),
  );
}

export const sample: Sample = {
  logins: [
    { email: PENSIONER.email, description: 'Pensioner with paid withdrawals and an open one' },
    { email: RETIRING.email, description: 'Member old enough to declare retirement' },
    { email: ELIGIBLE.email, description: 'Eligible to withdraw, balance 50,000 (check 2)' },
    { email: INELIGIBLE.email, description: 'Not yet eligible to withdraw (check 3)' },
    { email: TRANSFERRING.email, description: 'Has an open PFA transfer (check 11)' },
  ],
  addSteps(context) {
    addPensioner(context);
    addOpenTransfer(context);
    addContributor(context, RETIRING, '200000', [500, 320, 140]);
    addContributor(context, ELIGIBLE, '25000', [150, 120]);
    addContributor(context, INELIGIBLE, '15000', [20]);
  },
};
