import { staffWithdrawalsApi as api } from '@rumbu/contract/staff/withdrawals';
import { expect } from 'vitest';
import { postContribution } from '../../dev/factories/contributions';
import {
  approveAndIssue,
  createPensioner,
  submitWithdrawal,
} from '../../dev/factories/withdrawals';
import { runInTransaction } from '../../server/src/dependencies';
import { reverseOrRecordShortfall } from '../../server/src/ledger/shortfalls';
import { startSecurityHold } from '../../server/src/users/security-hold';
import { test } from '../support/api-test';
import { createAdministratorClient, createSubmittedWithdrawal } from '../support/requests';

// The tests share one database, so none leaves a payable withdrawal behind.

async function downloadLines(callApi, paymentFile) {
  const bytes = await callApi(api.downloadPaymentFile, {
    params: { paymentFileId: paymentFile.id },
  });
  return new TextDecoder().decode(bytes).trimEnd().split('\r\n');
}

async function expectPaymentHold(stack, withdrawalId, expectedHold) {
  const callApi = await createAdministratorClient(stack);
  await expect(approveAndIssue(callApi, withdrawalId)).rejects.toMatchObject({
    code: 'nothing_to_issue',
  });
  expect((await callApi(api.getWithdrawal, { params: { withdrawalId } })).paymentHold).toBe(
    expectedHold,
  );
}

test('the file keeps the leading zeros of an account number', async ({ stack }) => {
  const { member, withdrawalId, reference } = await createSubmittedWithdrawal(stack);
  await stack.db
    .updateTable('bankAccounts')
    .set({ number: '0012345678' })
    .where('id', '=', member.bankAccountId)
    .execute();
  const callApi = await createAdministratorClient(stack);
  expect(await downloadLines(callApi, await approveAndIssue(callApi, withdrawalId))).toEqual([
    'Reference,Account name,Account number,Bank code,Bank name,Amount,Currency',
    `${reference},Ada Okafor,0012345678,901,Savannah Trust Bank,20000.00,NGN`,
  ]);
});

test('an account name that starts with = stays text', async ({ stack }) => {
  const { withdrawalId } = await createSubmittedWithdrawal(stack, { fullName: '=SUM(A1)' });
  const callApi = await createAdministratorClient(stack);
  const [, row] = await downloadLines(callApi, await approveAndIssue(callApi, withdrawalId));
  expect(row).toContain(`,"'=SUM(A1)",`);
});

test('two administrators who ask together issue one file', async ({ stack }) => {
  const clients = [await createAdministratorClient(stack), await createAdministratorClient(stack)];
  for (const callApi of clients) {
    const { params } = await createSubmittedWithdrawal(stack);
    await callApi(api.approveWithdrawal, { params });
  }
  const results = await Promise.allSettled(clients.map((callApi) => callApi(api.issuePaymentFile)));
  expect(results.toSorted((a, b) => a.status.localeCompare(b.status))).toMatchObject([
    { value: { withdrawalCount: 2, totalAmount: '40000.00' } },
    { reason: { code: 'nothing_to_issue' } },
  ]);
});

test('a file leaves out issued and undecided withdrawals', async ({ stack }) => {
  const callApi = await createAdministratorClient(stack);
  await approveAndIssue(callApi, (await createSubmittedWithdrawal(stack)).withdrawalId);
  await createSubmittedWithdrawal(stack);
  const { withdrawalId } = await createSubmittedWithdrawal(stack);
  expect(await approveAndIssue(callApi, withdrawalId)).toMatchObject({ withdrawalCount: 1 });
});

test('a file downloads unchanged after its withdrawal is paid', async ({ stack }) => {
  const { params, withdrawalId } = await createSubmittedWithdrawal(stack);
  const paymentFile = await approveAndIssue(await createAdministratorClient(stack), withdrawalId);
  const callApi = await createAdministratorClient(stack);
  const issuedLines = await downloadLines(callApi, paymentFile);
  await callApi(api.recordPayment, { params, body: { bankReference: 'NIP000123' } });
  expect(await downloadLines(callApi, paymentFile)).toEqual(issuedLines);
});

test('the database refuses to take a withdrawal out of its file', async ({ stack }) => {
  const { withdrawalId } = await createSubmittedWithdrawal(stack);
  await approveAndIssue(await createAdministratorClient(stack), withdrawalId);
  const update = stack.db
    .updateTable('withdrawals')
    .set({ paymentFileId: null })
    .where('id', '=', withdrawalId);
  await expect(update.execute()).rejects.toThrow('is already set');
});

test('a security hold keeps a withdrawal out of files until it ends', async ({ stack }) => {
  const { member, withdrawalId } = await createSubmittedWithdrawal(stack);
  await runInTransaction(stack.dependencies, (scope) =>
    startSecurityHold(scope, member.id, 'Your password was reset'),
  );
  await expectPaymentHold(stack, withdrawalId, 'securityHold');
  stack.clock.advanceBy({ hours: 24 });
  const callApi = await createAdministratorClient(stack);
  expect(await callApi(api.issuePaymentFile)).toMatchObject({ withdrawalCount: 1 });
});

test('a replaced bank account keeps a withdrawal out of files', async ({ stack }) => {
  const { member, withdrawalId } = await createSubmittedWithdrawal(stack);
  await stack.db
    .updateTable('bankAccounts')
    .set({ replacedAt: stack.clock.now() })
    .where('id', '=', member.bankAccountId)
    .execute();
  await expectPaymentHold(stack, withdrawalId, 'bankAccountChanged');
});

test('a suspension keeps a withdrawal out of files', async ({ stack }) => {
  const { member, withdrawalId } = await createSubmittedWithdrawal(stack);
  await stack.db
    .updateTable('users')
    .set({ status: 'suspended' })
    .where('id', '=', member.id)
    .execute();
  await expectPaymentHold(stack, withdrawalId, 'memberInactive');
});

/** A withdrawal of a contribution whose dispute `loseDispute` then loses. */
async function createDisputedWithdrawal(stack) {
  const member = await createPensioner(stack, '500');
  const { id: transactionId } = await postContribution(
    stack.dependencies,
    member.accountId,
    '9000',
  );
  const { id: withdrawalId } = await submitWithdrawal(stack.createClient(member), '9000');
  const payment = { transactionId, returnedAmount: '9000.00', reason: 'Dispute lost' };
  const loseDispute = () =>
    runInTransaction(stack.dependencies, (scope) => reverseOrRecordShortfall(scope, payment));
  return { params: { withdrawalId }, loseDispute, callApi: await createAdministratorClient(stack) };
}

test('a shortfall blocks approval', async ({ stack }) => {
  const { params, loseDispute, callApi } = await createDisputedWithdrawal(stack);
  await loseDispute();
  await expect(callApi(api.approveWithdrawal, { params })).rejects.toThrow('open shortfall');
});

test('a shortfall keeps an approved withdrawal out of files', async ({ stack }) => {
  const { params, loseDispute, callApi } = await createDisputedWithdrawal(stack);
  await callApi(api.approveWithdrawal, { params });
  await loseDispute();
  await expect(callApi(api.issuePaymentFile)).rejects.toMatchObject({ code: 'nothing_to_issue' });
});

test('the summary says when there is only one active administrator', async ({ stack }) => {
  await stack.db
    .updateTable('users')
    .set({ status: 'suspended' })
    .where('role', '=', 'administrator')
    .execute();
  const callApi = await createAdministratorClient(stack);
  expect((await callApi(api.getPayoutSummary)).hasSecondAdministrator).toBe(false);
  await createAdministratorClient(stack);
  expect((await callApi(api.getPayoutSummary)).hasSecondAdministrator).toBe(true);
});
