import { closureApi } from '@rumbu/contract/api/closure';
import { staffClosuresApi } from '@rumbu/contract/staff/closures';
import { expect } from 'vitest';
import { createChild } from '../../dev/factories/children';
import { postContribution } from '../../dev/factories/contributions';
import { createSchedule, payByCard, startPayment } from '../../dev/factories/payments';
import { createMember, createSampleUser } from '../../dev/factories/users';
import { createPensioner, submitWithdrawal } from '../../dev/factories/withdrawals';
import { runInTransaction } from '../../server/src/dependencies';
import { getAccount } from '../../server/src/ledger/accounts';
import { reverseTransaction } from '../../server/src/ledger/reversals';
import { listTransactions } from '../../server/src/transactions/list';
import { test } from '../support/api-test';
import { openClosureRequest } from '../support/closures';

/** A member with a saved card, whose only contribution was reversed. */
async function createEmptiedMember(stack) {
  const member = await createMember(stack.dependencies);
  const { savedCardId } = await payByCard(stack, member, { savesCard: true });
  const [{ id: transactionId }] = await listAllTransactions(stack, member);
  await runInTransaction(stack.dependencies, (scope) =>
    reverseTransaction(scope, { transactionId, reason: 'Refunded' }),
  );
  return { ...member, savedCardId };
}

async function listAllTransactions(stack, member) {
  return (await listTransactions(stack.db, member.accountId, { filter: 'all', limit: 10 })).items;
}

test('a repeated request keeps the open one', async ({ stack }) => {
  const { status, callAsMember } = await openClosureRequest(
    stack,
    await createMember(stack.dependencies),
  );
  expect(await callAsMember(closureApi.requestClosure, { body: { reason: '' } })).toEqual(status);
});

test('a closed member is signed out', async ({ stack }) => {
  const newcomer = await createSampleUser(stack.dependencies, 'member');
  const { callAsMember, closeAccount } = await openClosureRequest(stack, newcomer);
  await closeAccount();
  await expect(callAsMember(closureApi.getClosureStatus)).rejects.toMatchObject({ status: 401 });
});

test('closing keeps the transactions', async ({ stack }) => {
  const member = await createEmptiedMember(stack);
  await (await openClosureRequest(stack, member)).closeAccount();
  expect(await listAllTransactions(stack, member)).toMatchObject([
    { kind: 'reversal' },
    { kind: 'self' },
  ]);
});

test("a closed member's schedule is never charged", async ({ stack }) => {
  const member = await createEmptiedMember(stack);
  const scheduleId = await createSchedule(stack, member, { cardId: member.savedCardId });
  await (await openClosureRequest(stack, member)).closeAccount();
  await stack.runSweeps();
  const charges = stack.db.selectFrom('payments').select('id').where('scheduleId', '=', scheduleId);
  expect(await charges.execute()).toEqual([]);
});

test('the member is emailed when the account is closed', async ({ stack }) => {
  const member = await createMember(stack.dependencies);
  await (await openClosureRequest(stack, member)).closeAccount();
  await stack.runJobs();
  expect(stack.listMailTo(member.email).at(-1).subject).toBe('Your account is closed');
});

test('an account that holds money stays open', async ({ stack }) => {
  const member = await createMember(stack.dependencies);
  const { closeAccount } = await openClosureRequest(stack, member);
  await postContribution(stack.dependencies, member.accountId, '500');
  await expect(closeAccount()).rejects.toThrow('The pension still holds money.');
  expect((await getAccount(stack.db, member.accountId)).closedAt).toBeNull();
});

test("a child's money blocks closing", async ({ stack }) => {
  const member = await createMember(stack.dependencies);
  const child = await createChild(stack, member);
  await postContribution(stack.dependencies, child.account.id, '500');
  expect((await openClosureRequest(stack, member)).status.blockers).toEqual(['childFunds']);
});

test('an unfinished payment blocks closing', async ({ stack }) => {
  const member = await createMember(stack.dependencies);
  await startPayment(stack, member);
  expect((await openClosureRequest(stack, member)).status.blockers).toEqual(['payment']);
});

test('an unpaid withdrawal blocks closing the account that it emptied', async ({ stack }) => {
  const pensioner = await createPensioner(stack, '50000');
  await submitWithdrawal(stack.createClient(pensioner), '50000');
  expect((await openClosureRequest(stack, pensioner)).status.blockers).toEqual(['withdrawal']);
});

test('a cancelled request cannot be acted on', async ({ stack }) => {
  const { callAsMember, closeAccount } = await openClosureRequest(
    stack,
    await createMember(stack.dependencies),
  );
  await callAsMember(closureApi.cancelClosure);
  await expect(closeAccount()).rejects.toThrow('The member has cancelled this request.');
});

test('of two concurrent decisions, one is refused', async ({ stack }) => {
  const { closeAccount } = await openClosureRequest(stack, await createMember(stack.dependencies));
  const results = await Promise.allSettled([closeAccount(), closeAccount()]);
  expect(results.filter(({ status }) => status === 'rejected')).toMatchObject([
    { reason: { code: 'already_decided' } },
  ]);
});

test('the member reads why a request was declined', async ({ stack }) => {
  const { params, callAsMember, callAsAdministrator } = await openClosureRequest(
    stack,
    await createMember(stack.dependencies),
  );
  await callAsAdministrator(staffClosuresApi.declineClosure, {
    params,
    body: { reason: 'We could not reach you.' },
  });
  expect((await callAsMember(closureApi.getClosureStatus)).latestRequest).toMatchObject({
    state: 'declined',
    declineReason: 'We could not reach you.',
  });
});
