import { bankAccountsApi } from '@rumbu/contract/api/bank-accounts';
import { staffBankAccountsApi } from '@rumbu/contract/staff/bank-accounts';
import { expect } from 'vitest';
import { createEmployerUser, linkMemberToEmployer } from '../../dev/factories/employers';
import { createMember, createSampleUser, SAMPLE_BANK, SAMPLE_PIN } from '../../dev/factories/users';
import { test } from '../support/api-test';
import { APPROVAL, collectOutcomes, openReview, REJECTION } from '../support/kyc';

const NEW_DETAILS = {
  bankCode: SAMPLE_BANK.code,
  accountNumber: '8031234567',
  accountName: 'Ada Okafor',
};

async function createAccountHolder(stack, memberOptions = {}) {
  const member = await createMember(stack.dependencies, memberOptions);
  const callApi = stack.createClient(member);
  return {
    member,
    changeAccount: (pin = SAMPLE_PIN) =>
      callApi(bankAccountsApi.changeBankAccount, { body: { ...NEW_DETAILS, pin } }),
    getAccount: async () => (await callApi(bankAccountsApi.getBankAccount)).bankAccount,
  };
}

test('a changed account needs verifying again', async ({ stack }) => {
  const { changeAccount, getAccount } = await createAccountHolder(stack);
  await changeAccount();
  expect(await getAccount()).toMatchObject({ ...NEW_DETAILS, status: 'pending' });
});

test('a change that is retried starts one security hold', async ({ stack }) => {
  const { member, changeAccount } = await createAccountHolder(stack);
  await changeAccount();
  await changeAccount();
  await stack.runJobs();
  expect(stack.listMailTo(member.email)).toMatchObject([
    {
      subject: 'Your bank account was changed',
      text: expect.stringContaining('on hold for 24 hours'),
    },
  ]);
});

test('a wrong PIN changes nothing', async ({ stack }) => {
  const { member, changeAccount, getAccount } = await createAccountHolder(stack);
  await expect(changeAccount('000001')).rejects.toMatchObject({ code: 'wrong_pin' });
  expect(await getAccount()).toMatchObject({ id: member.bankAccountId, status: 'verified' });
});

test('approving KYC leaves the bank account pending', async ({ stack }) => {
  const { member, getAccount } = await createAccountHolder(stack, { kycStatus: 'pending' });
  await (await openReview(stack, member)).decideKyc(APPROVAL);
  expect((await getAccount()).status).toBe('pending');
});

test('a rejection shows its reason to the member', async ({ stack }) => {
  const { member, getAccount } = await createAccountHolder(stack, { kycStatus: 'pending' });
  await (await openReview(stack, member)).decideBankAccount(REJECTION);
  expect(await getAccount()).toMatchObject({ status: 'rejected', rejectReason: REJECTION.reason });
});

test('verifying a replaced account does not verify its replacement', async ({ stack }) => {
  const { member, changeAccount } = await createAccountHolder(stack, { kycStatus: 'pending' });
  const { decideBankAccount } = await openReview(stack, member);
  await changeAccount();
  await expect(decideBankAccount(APPROVAL)).rejects.toThrow('has since changed their bank account');
});

test('of two concurrent decisions, one stands and the other is refused', async ({ stack }) => {
  const { member } = await createAccountHolder(stack, { kycStatus: 'pending' });
  const reviews = [await openReview(stack, member), await openReview(stack, member)];
  const decisions = reviews.map(({ decideBankAccount }) => decideBankAccount(APPROVAL));
  expect(await collectOutcomes(decisions)).toEqual(['already_decided', 'ok']);
});

test("an account that an agent entered needs the member's confirmation", async ({ stack }) => {
  const agent = await createSampleUser(stack.dependencies, 'agent');
  const { member, getAccount } = await createAccountHolder(stack, {
    kycStatus: 'pending',
    enrolledByAgentId: agent.id,
  });
  const { decideBankAccount } = await openReview(stack, member);
  await expect(decideBankAccount(APPROVAL)).rejects.toMatchObject({
    code: 'confirmation_required',
  });
  await decideBankAccount({ ...APPROVAL, isConfirmedWithMember: true });
  expect((await getAccount()).status).toBe('verified');
});

test('an employer cannot verify the account of a linked member', async ({ stack }) => {
  const { member } = await createAccountHolder(stack, { kycStatus: 'pending' });
  const employer = await createEmployerUser(stack.dependencies);
  await linkMemberToEmployer(stack.dependencies, member.id, employer.employerId);
  const decision = stack.createClient(employer)(staffBankAccountsApi.decideBankAccount, {
    params: { bankAccountId: member.bankAccountId },
    body: APPROVAL,
  });
  await expect(decision).rejects.toMatchObject({ status: 403 });
});
