import { randomUUID } from 'node:crypto';
import { transfersApi } from '@rumbu/contract/api/transfers';
import { withdrawalsApi } from '@rumbu/contract/api/withdrawals';
import { staffTransfersApi as api } from '@rumbu/contract/staff/transfers';
import { addDays } from 'date-fns';
import { expect } from 'vitest';
import { postContribution } from '../../dev/factories/contributions';
import { createEmployerUser } from '../../dev/factories/employers';
import { createPfa, publishTodaysPrice } from '../../dev/factories/pfas';
import { createMember } from '../../dev/factories/users';
import { submitWithdrawal } from '../../dev/factories/withdrawals';
import { getAccount } from '../../server/src/ledger/accounts';
import { test } from '../support/api-test';
import {
  createAdministratorClient,
  createLinkedEmployerClient,
  createRequestedTransfer,
} from '../support/requests';

const body = { reason: 'The signature does not match.' };

function requestTransferAs(stack, member, toPfaId) {
  return stack.createClient(member)(transfersApi.requestTransfer, {
    body: { toPfaId, reason: 'Lower fees' },
  });
}

async function createScenario(stack) {
  const transfer = await createRequestedTransfer(stack);
  return {
    ...transfer,
    callAsAdministrator: await createAdministratorClient(stack),
    callAsEmployer: await createLinkedEmployerClient(stack, transfer.member),
  };
}

async function createApprovedScenario(stack) {
  const scenario = await createScenario(stack);
  const { callAsAdministrator, params } = scenario;
  await callAsAdministrator(api.approveTransfer, { params });
  return {
    ...scenario,
    completeTransfer: () => callAsAdministrator(api.completeTransfer, { params }),
  };
}

test('acceptance 11: a second transfer is refused while one is open', async ({ stack }) => {
  const { requestTransfer } = await createRequestedTransfer(stack);
  await expect(requestTransfer()).rejects.toThrow('You already have a transfer in progress.');
});

test('twenty concurrent requests open one transfer', async ({ stack }) => {
  const member = await createMember(stack.dependencies);
  const pfa = await createPfa(stack.dependencies);
  const results = await Promise.allSettled(
    Array.from({ length: 20 }, () => requestTransferAs(stack, member, pfa.id)),
  );
  const outcomes = results.map((result) => result.value?.state ?? result.reason.code);
  expect(outcomes.toSorted()).toEqual([...Array(19).fill('not_eligible'), 'requested']);
});

test('the database refuses a second open transfer', async ({ stack }) => {
  const { params } = await createRequestedTransfer(stack);
  const row = await stack.db
    .selectFrom('pfaTransfers')
    .selectAll()
    .where('id', '=', params.transferId)
    .executeTakeFirstOrThrow();
  const insert = stack.db.insertInto('pfaTransfers').values({ ...row, id: randomUUID() });
  await expect(insert.execute()).rejects.toMatchObject({ constraint: 'pfa_transfers_one_open' });
});

test('the target must differ from the current PFA', async ({ stack }) => {
  const member = await createMember(stack.dependencies);
  await expect(requestTransferAs(stack, member, member.pfaId)).rejects.toMatchObject({
    code: 'same_pfa',
  });
});

test('an unknown target is refused', async ({ stack }) => {
  const member = await createMember(stack.dependencies);
  await expect(requestTransferAs(stack, member, randomUUID())).rejects.toMatchObject({
    code: 'pfa_unavailable',
  });
});

test('a transfer needs verified KYC', async ({ stack }) => {
  const member = await createMember(stack.dependencies, { kycStatus: 'pending' });
  const pfa = await createPfa(stack.dependencies);
  await expect(requestTransferAs(stack, member, pfa.id)).rejects.toThrow(
    'We are still checking your identity.',
  );
});

test('the member can cancel a transfer under review', async ({ stack }) => {
  const { params, callAsMember, callAsAdministrator } = await createScenario(stack);
  await callAsAdministrator(api.startReview, { params });
  expect(await callAsMember(transfersApi.cancelTransfer, { params })).toMatchObject({
    isCancelled: true,
    timeline: [
      { state: 'requested' },
      { state: 'underReview' },
      { state: 'rejected', actorRole: 'member' },
    ],
  });
});

test('a cancelled transfer does not block a new one', async ({ stack }) => {
  const { params, callAsMember, requestTransfer } = await createRequestedTransfer(stack);
  await callAsMember(transfersApi.cancelTransfer, { params });
  expect((await requestTransfer()).state).toBe('requested');
});

test('a cancelled transfer cannot be approved', async ({ stack }) => {
  const { params, callAsMember, callAsAdministrator } = await createScenario(stack);
  await callAsMember(transfersApi.cancelTransfer, { params });
  await expect(callAsAdministrator(api.approveTransfer, { params })).rejects.toThrow(
    'this transfer is now cancelled',
  );
});

test('an approved transfer cannot be cancelled', async ({ stack }) => {
  const { params, callAsMember } = await createApprovedScenario(stack);
  await expect(callAsMember(transfersApi.cancelTransfer, { params })).rejects.toMatchObject({
    code: 'already_decided',
  });
});

test("a member cannot cancel another's transfer", async ({ stack }) => {
  const { params } = await createRequestedTransfer(stack);
  const callAsOther = stack.createClient(await createMember(stack.dependencies));
  await expect(callAsOther(transfersApi.cancelTransfer, { params })).rejects.toMatchObject({
    status: 404,
  });
});

test('a transfer cannot be completed before approval', async ({ stack }) => {
  const { params, callAsAdministrator } = await createScenario(stack);
  await expect(callAsAdministrator(api.completeTransfer, { params })).rejects.toMatchObject({
    code: 'invalid_state',
  });
});

test('completion carries the value and the balance to the new PFA', async ({ stack }) => {
  const { member, targetPfa, completeTransfer } = await createApprovedScenario(stack);
  await publishTodaysPrice(stack.dependencies, member.pfaId, '1.2000');
  await completeTransfer();
  expect(await getAccount(stack.db, member.accountId)).toMatchObject({
    pfaId: targetPfa.id,
    units: '24000.000000',
    totalValue: '60000.00',
    balance: '50000.00',
  });
});

test('completion leaves the eligibility to withdraw unchanged', async ({ stack }) => {
  const { callAsMember, completeTransfer } = await createApprovedScenario(stack);
  const eligibility = await callAsMember(withdrawalsApi.getEligibility);
  await completeTransfer();
  expect(await callAsMember(withdrawalsApi.getEligibility)).toEqual(eligibility);
});

test('two concurrent completions post one pair of transactions', async ({ stack }) => {
  const { member, completeTransfer } = await createApprovedScenario(stack);
  await Promise.allSettled([completeTransfer(), completeTransfer()]);
  const rows = await stack.db
    .selectFrom('transactions')
    .select('kind')
    .where('accountId', '=', member.accountId)
    .orderBy('sequenceNumber')
    .execute();
  expect(rows.map(({ kind }) => kind)).toEqual(['self', 'transferOut', 'transferIn']);
});

test('completion waits for an open withdrawal', async ({ stack }) => {
  const { callAsMember, completeTransfer } = await createApprovedScenario(stack);
  await submitWithdrawal(callAsMember, '1000');
  await expect(completeTransfer()).rejects.toThrow('A withdrawal is still open.');
});

test('completion waits until money has cleared', async ({ stack }) => {
  const { member, completeTransfer, getLatestTransfer } = await createApprovedScenario(stack);
  await postContribution(stack.dependencies, member.accountId, '700', {
    clearsAt: addDays(stack.clock.now(), 3),
  });
  await expect(completeTransfer()).rejects.toThrow('₦700.00 paid in has not cleared.');
  stack.clock.advanceBy({ days: 3 });
  await completeTransfer();
  expect((await getLatestTransfer()).state).toBe('completed');
});

test('the next transfer is allowed 365 days after completion', async ({ stack }) => {
  stack.clock.setTime('2026-03-31T15:00:00+01:00');
  const { member, requestTransfer, completeTransfer } = await createApprovedScenario(stack);
  await completeTransfer();
  stack.clock.setTime('2027-03-30T23:55:00+01:00');
  await expect(requestTransfer(member.pfaId)).rejects.toThrow('You moved your pension recently.');
  stack.clock.setTime('2027-03-31T00:00:00+01:00');
  expect(await requestTransfer(member.pfaId)).toMatchObject({ expectedDate: '2027-06-30' });
});

test("an employer's queue holds only linked members", async ({ stack }) => {
  await createScenario(stack);
  const { params, callAsEmployer } = await createScenario(stack);
  expect((await callAsEmployer(api.listTransfers, { query: {} })).items).toMatchObject([
    { id: params.transferId },
  ]);
});

test('an employer cannot decide for an unlinked member', async ({ stack }) => {
  const { params } = await createScenario(stack);
  const callAsOther = stack.createClient(await createEmployerUser(stack.dependencies));
  await expect(callAsOther(api.rejectTransfer, { params, body })).rejects.toMatchObject({
    status: 404,
  });
});

test('an employer does not see the value of a transfer that it approved', async ({ stack }) => {
  const { params, callAsEmployer } = await createScenario(stack);
  await callAsEmployer(api.approveTransfer, { params });
  expect(await callAsEmployer(api.getTransfer, { params })).toMatchObject({
    state: 'approved',
    completion: null,
  });
});

test('an employer cannot complete a transfer', async ({ stack }) => {
  const { params, callAsEmployer } = await createApprovedScenario(stack);
  await expect(callAsEmployer(api.completeTransfer, { params })).rejects.toMatchObject({
    status: 403,
  });
});

test("an administrator overrules an employer's approval", async ({ stack }) => {
  const { params, callAsEmployer, callAsAdministrator, getLatestTransfer } =
    await createScenario(stack);
  await callAsEmployer(api.approveTransfer, { params });
  await callAsAdministrator(api.revokeApproval, { params, body });
  expect(await getLatestTransfer()).toMatchObject({ state: 'rejected', isCancelled: false });
});

test("an administrator overrules an employer's rejection", async ({ stack }) => {
  const { params, callAsEmployer, callAsAdministrator, getLatestTransfer } =
    await createScenario(stack);
  await callAsEmployer(api.rejectTransfer, { params, body });
  await callAsAdministrator(api.reinstateTransfer, { params, body });
  expect((await getLatestTransfer()).state).toBe('approved');
});

test('a rejection cannot be overruled after the member has asked again', async ({ stack }) => {
  const { params, callAsEmployer, callAsAdministrator, requestTransfer } =
    await createScenario(stack);
  await callAsEmployer(api.rejectTransfer, { params, body });
  await requestTransfer();
  await expect(callAsAdministrator(api.reinstateTransfer, { params, body })).rejects.toMatchObject({
    code: 'invalid_state',
  });
});

test('completion waits when the KYC approval has been withdrawn', async ({ stack }) => {
  const { member, params } = await createRequestedTransfer(stack);
  const callOffice = await createAdministratorClient(stack);
  await callOffice(api.approveTransfer, { params });
  await stack.db
    .updateTable('users')
    .set({ kycStatus: 'rejected' })
    .where('id', '=', member.id)
    .execute();
  await expect(callOffice(api.completeTransfer, { params })).rejects.toThrow(
    "The member's identity is no longer verified.",
  );
});

test("the current PFA's id is refused in capitals too", async ({ stack }) => {
  const member = await createMember(stack.dependencies);
  await expect(requestTransferAs(stack, member, member.pfaId.toUpperCase())).rejects.toMatchObject({
    code: 'same_pfa',
  });
});
