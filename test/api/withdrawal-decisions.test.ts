import { staffWithdrawalsApi as api } from '@rumbu/contract/staff/withdrawals';
import { expect } from 'vitest';
import { createEmployerUser } from '../../dev/factories/employers';
import { publishTodaysPrice } from '../../dev/factories/pfas';
import { approveAndIssue, submitWithdrawal } from '../../dev/factories/withdrawals';
import { getAccount } from '../../server/src/ledger/accounts';
import { test } from '../support/api-test';
import {
  createAdministratorClient,
  createLinkedEmployerClient,
  createSubmittedWithdrawal,
} from '../support/requests';

const REASON = { reason: 'The account name does not match.' };
const PAYMENT = { bankReference: 'NIP000123' };
const RESTORED_ACCOUNT = { units: '50000.000000', withdrawn: '0.00', balance: '50000.00' };

async function createScenario(stack) {
  const withdrawal = await createSubmittedWithdrawal(stack);
  return {
    ...withdrawal,
    callAsApprover: await createAdministratorClient(stack),
    callAsRecorder: await createAdministratorClient(stack),
    callAsEmployer: await createLinkedEmployerClient(stack, withdrawal.member),
  };
}

async function createIssuedScenario(stack) {
  const scenario = await createScenario(stack);
  await approveAndIssue(scenario.callAsApprover, scenario.withdrawalId);
  return scenario;
}

async function createEmployerRejectedScenario(stack) {
  const scenario = await createScenario(stack);
  const input = { params: scenario.params, body: REASON };
  await scenario.callAsEmployer(api.rejectWithdrawal, input);
  return {
    ...scenario,
    reinstateWithdrawal: () => scenario.callAsApprover(api.reinstateWithdrawal, input),
  };
}

test("a second administrator records the bank's payment", async ({ stack }) => {
  const { params, callAsRecorder, getWithdrawal } = await createIssuedScenario(stack);
  await callAsRecorder(api.recordPayment, { params, body: PAYMENT });
  expect(await getWithdrawal()).toMatchObject({
    ...PAYMENT,
    timeline: [{ state: 'submitted' }, { state: 'processing' }, { state: 'paid' }],
  });
});

test('the member is emailed at each state', async ({ stack }) => {
  const { member, params, callAsRecorder } = await createIssuedScenario(stack);
  await callAsRecorder(api.recordPayment, { params, body: PAYMENT });
  await stack.runJobs();
  expect(
    stack
      .listMailTo(member.email)
      .map(({ subject }) => subject)
      .toSorted(),
  ).toEqual([
    'We have your withdrawal request',
    'Your withdrawal has been paid',
    'Your withdrawal is approved',
  ]);
});

test('a decision is audited with its reason', async ({ stack }) => {
  const { params, withdrawalId, callAsApprover } = await createScenario(stack);
  await callAsApprover(api.rejectWithdrawal, { params, body: REASON });
  const events = await stack.db
    .selectFrom('auditEvents')
    .selectAll()
    .where('subjectId', '=', withdrawalId)
    .execute();
  expect(events).toMatchObject([{ action: 'withdrawal.rejected', details: REASON }]);
});

test.for([
  ['payment', api.recordPayment, PAYMENT],
  ['refusal', api.recordRefusal, REASON],
])("the approver cannot record the bank's %s", async ([, endpoint, body], { stack }) => {
  const { params, callAsApprover } = await createIssuedScenario(stack);
  await expect(callAsApprover(endpoint, { params, body })).rejects.toMatchObject({
    code: 'second_administrator_required',
  });
});

test('a withdrawal that is in no payment file cannot be recorded as paid', async ({ stack }) => {
  const { params, callAsApprover, callAsRecorder } = await createScenario(stack);
  await callAsApprover(api.approveWithdrawal, { params });
  await expect(callAsRecorder(api.recordPayment, { params, body: PAYMENT })).rejects.toMatchObject({
    code: 'not_issued',
  });
});

test.for([
  ['rejected', api.rejectWithdrawal],
  ['revoked', api.revokeApproval],
])('an issued withdrawal cannot be %s', async ([, endpoint], { stack }) => {
  const { params, callAsRecorder } = await createIssuedScenario(stack);
  await expect(callAsRecorder(endpoint, { params, body: REASON })).rejects.toMatchObject({
    code: 'already_issued',
  });
});

test('a rejection restores the units exactly after the price has moved', async ({ stack }) => {
  const { member, params, callAsApprover } = await createScenario(stack);
  await publishTodaysPrice(stack.dependencies, member.pfaId, '1.0437');
  await callAsApprover(api.rejectWithdrawal, { params, body: REASON });
  expect(await getAccount(stack.db, member.accountId)).toMatchObject({
    ...RESTORED_ACCOUNT,
    totalValue: '52185.00',
  });
});

test("the bank's refusal restores the account", async ({ stack }) => {
  const { member, params, callAsRecorder, getWithdrawal } = await createIssuedScenario(stack);
  await callAsRecorder(api.recordRefusal, { params, body: REASON });
  expect(await getWithdrawal()).toMatchObject({ state: 'rejected', isRefusedByBank: true });
  expect(await getAccount(stack.db, member.accountId)).toMatchObject(RESTORED_ACCOUNT);
});

test('of two concurrent decisions, the second is told that it came too late', async ({ stack }) => {
  const { params, callAsApprover, callAsRecorder } = await createScenario(stack);
  const results = await Promise.allSettled([
    callAsApprover(api.approveWithdrawal, { params }),
    callAsRecorder(api.rejectWithdrawal, { params, body: REASON }),
  ]);
  expect(results.filter(({ status }) => status === 'rejected')).toMatchObject([
    { reason: { code: 'already_decided' } },
  ]);
});

test('the queue is searched by name, member number or reference', async ({ stack }) => {
  const { member, reference, withdrawalId } = await createSubmittedWithdrawal(stack, {
    fullName: 'Ọláolúwa Bello',
  });
  const callApi = await createAdministratorClient(stack);
  for (const search of ['OLAOLUWA', member.memberNumber, reference.toLowerCase()]) {
    expect((await callApi(api.listWithdrawals, { query: { search } })).items).toMatchObject([
      { id: withdrawalId },
    ]);
  }
});

test("an employer's queue holds only linked members", async ({ stack }) => {
  await createScenario(stack);
  const { withdrawalId, callAsEmployer } = await createScenario(stack);
  expect((await callAsEmployer(api.listWithdrawals, { query: {} })).items).toMatchObject([
    { id: withdrawalId },
  ]);
});

test("an employer's waiting count covers only linked members", async ({ stack }) => {
  await createScenario(stack);
  const { callAsEmployer } = await createScenario(stack);
  expect(await callAsEmployer(api.countWaiting)).toEqual({ count: 1 });
});

test('an employer cannot decide for an unlinked member', async ({ stack }) => {
  const { params } = await createScenario(stack);
  const callAsOther = stack.createClient(await createEmployerUser(stack.dependencies));
  await expect(callAsOther(api.approveWithdrawal, { params })).rejects.toMatchObject({
    status: 404,
  });
});

test('an employer cannot decide after the link has ended', async ({ stack }) => {
  const { member, params, callAsEmployer } = await createScenario(stack);
  await stack.db
    .updateTable('employerLinks')
    .set({ endedAt: stack.clock.now() })
    .where('memberId', '=', member.id)
    .execute();
  await expect(callAsEmployer(api.approveWithdrawal, { params })).rejects.toMatchObject({
    status: 404,
  });
});

test('an employer sees neither the balance nor the full bank account number', async ({ stack }) => {
  const { member, params, callAsEmployer } = await createScenario(stack);
  const { number } = await stack.db
    .selectFrom('bankAccounts')
    .select('number')
    .where('id', '=', member.bankAccountId)
    .executeTakeFirstOrThrow();
  const responseText = JSON.stringify(await callAsEmployer(api.getWithdrawal, { params }));
  expect(responseText).not.toContain(number);
  expect(responseText.match(/"\d+\.\d\d"/g)).toEqual(['"20000.00"']);
});

test('an employer does not see a withdrawal that someone else decided', async ({ stack }) => {
  const { params, callAsEmployer } = await createIssuedScenario(stack);
  await expect(callAsEmployer(api.getWithdrawal, { params })).rejects.toMatchObject({
    status: 404,
  });
});

test('an employer cannot record a payment', async ({ stack }) => {
  const { params, callAsEmployer } = await createIssuedScenario(stack);
  await expect(callAsEmployer(api.recordPayment, { params, body: PAYMENT })).rejects.toMatchObject({
    status: 403,
  });
});

test("after an employer's approval, the file's issuer cannot record the payment", async ({
  stack,
}) => {
  const { params, callAsEmployer, callAsApprover } = await createScenario(stack);
  await callAsEmployer(api.approveWithdrawal, { params });
  await callAsApprover(api.issuePaymentFile);
  await expect(callAsApprover(api.recordPayment, { params, body: PAYMENT })).rejects.toMatchObject({
    code: 'second_administrator_required',
  });
});

test("an administrator overrules an employer's approval", async ({ stack }) => {
  const { member, params, callAsEmployer, callAsApprover } = await createScenario(stack);
  await callAsEmployer(api.approveWithdrawal, { params });
  await callAsApprover(api.revokeApproval, { params, body: REASON });
  expect(await getAccount(stack.db, member.accountId)).toMatchObject(RESTORED_ACCOUNT);
});

test("overruling an employer's rejection sells units at the latest price", async ({ stack }) => {
  const { member, reinstateWithdrawal, getWithdrawal } =
    await createEmployerRejectedScenario(stack);
  await publishTodaysPrice(stack.dependencies, member.pfaId, '2.0000');
  await reinstateWithdrawal();
  expect((await getWithdrawal()).state).toBe('processing');
  expect(await getAccount(stack.db, member.accountId)).toMatchObject({
    units: '40000.000000',
    withdrawn: '20000.00',
  });
});

test('revoking a reinstated withdrawal restores the account again', async ({ stack }) => {
  const { member, params, callAsApprover, reinstateWithdrawal } =
    await createEmployerRejectedScenario(stack);
  await reinstateWithdrawal();
  await callAsApprover(api.revokeApproval, { params, body: REASON });
  expect(await getAccount(stack.db, member.accountId)).toMatchObject(RESTORED_ACCOUNT);
});

test('a rejection cannot be overruled after the member has asked again', async ({ stack }) => {
  const { callAsMember, reinstateWithdrawal } = await createEmployerRejectedScenario(stack);
  await submitWithdrawal(callAsMember, '1000');
  await expect(reinstateWithdrawal()).rejects.toThrow("the member's latest withdrawal");
});

test('a rejection cannot be overruled after 30 days', async ({ stack }) => {
  const { reinstateWithdrawal } = await createEmployerRejectedScenario(stack);
  stack.clock.advanceBy({ days: 30 });
  await expect(reinstateWithdrawal()).rejects.toThrow('within 30 days');
});

test('a rejection cannot be overruled when the amount is no longer withdrawable', async ({
  stack,
}) => {
  const { member, reinstateWithdrawal } = await createEmployerRejectedScenario(stack);
  await publishTodaysPrice(stack.dependencies, member.pfaId, '0.3000');
  await expect(reinstateWithdrawal()).rejects.toThrow('The most you can withdraw is ₦15,000.00.');
});

test("an administrator's rejection is final", async ({ stack }) => {
  const { params, callAsApprover, callAsRecorder } = await createScenario(stack);
  await callAsApprover(api.rejectWithdrawal, { params, body: REASON });
  await expect(
    callAsRecorder(api.reinstateWithdrawal, { params, body: REASON }),
  ).rejects.toMatchObject({ code: 'cannot_reinstate' });
});
