import { idempotencyApi } from '@rumbu/contract/api/idempotency';
import { withdrawalsApi } from '@rumbu/contract/api/withdrawals';
import { expect } from 'vitest';
import { publishTodaysPrice } from '../../dev/factories/pfas';
import { createMember, SAMPLE_PIN } from '../../dev/factories/users';
import {
  createEligibleMember,
  createPensioner,
  submitWithdrawal,
} from '../../dev/factories/withdrawals';
import { getAccount } from '../../server/src/ledger/accounts';
import { test } from '../support/api-test';
import { createSubmittedWithdrawal } from '../support/requests';

const KEY = 'withdrawal-key-1';

async function createEligibleClient(stack) {
  return stack.createClient(await createEligibleMember(stack, '50000'));
}

async function listWithdrawals(callApi) {
  return (await callApi(withdrawalsApi.listWithdrawals, { query: {} })).items;
}

function submitWithPin(callApi, pin) {
  return callApi(withdrawalsApi.submitWithdrawal, {
    idempotencyKey: KEY,
    body: { amount: '20000', pin },
  });
}

test('submitting takes the money out of the account at once', async ({ stack }) => {
  const { member } = await createSubmittedWithdrawal(stack);
  expect(await getAccount(stack.db, member.accountId)).toMatchObject({
    balance: '30000.00',
    units: '30000.000000',
  });
});

test('acceptance 2: a repeated key returns the withdrawal although the member is now ineligible', async ({
  stack,
}) => {
  const callApi = await createEligibleClient(stack);
  const withdrawal = await submitWithdrawal(callApi, '20000', KEY);
  expect(await submitWithdrawal(callApi, '₦20,000.00', KEY)).toEqual(withdrawal);
  expect(await listWithdrawals(callApi)).toHaveLength(1);
});

test('a repeated key needs no PIN', async ({ stack }) => {
  const callApi = await createEligibleClient(stack);
  const withdrawal = await submitWithPin(callApi, SAMPLE_PIN);
  expect(await submitWithPin(callApi, undefined)).toEqual(withdrawal);
});

test('a new key without a PIN withdraws nothing', async ({ stack }) => {
  const callApi = await createEligibleClient(stack);
  await expect(submitWithPin(callApi, undefined)).rejects.toMatchObject({
    code: 'pin_required',
    recorded: false,
  });
  expect(await listWithdrawals(callApi)).toEqual([]);
});

test('a wrong PIN leaves the key usable', async ({ stack }) => {
  const callApi = await createEligibleClient(stack);
  await expect(submitWithPin(callApi, '905173')).rejects.toMatchObject({
    status: 400,
    recorded: false,
  });
  expect(await submitWithPin(callApi, SAMPLE_PIN)).toMatchObject({ state: 'submitted' });
});

test('the same key with another amount is refused', async ({ stack }) => {
  const callApi = await createEligibleClient(stack);
  await submitWithdrawal(callApi, '20000', KEY);
  await expect(submitWithdrawal(callApi, '2000', KEY)).rejects.toMatchObject({
    code: 'key_reused',
  });
});

test('a request without a key is refused', async ({ stack }) => {
  const callApi = await createEligibleClient(stack);
  const request = callApi(withdrawalsApi.submitWithdrawal, {
    body: { amount: '20000', pin: SAMPLE_PIN },
  });
  await expect(request).rejects.toMatchObject({ code: 'invalid_request' });
});

test('a request that arrives after its key was voided is refused', async ({ stack }) => {
  const callApi = await createEligibleClient(stack);
  await callApi(idempotencyApi.voidKey, { params: { key: KEY } });
  await expect(submitWithdrawal(callApi, '20000', KEY)).rejects.toMatchObject({
    code: 'key_voided',
  });
});

test('a refused key stays refused once the member is eligible', async ({ stack }) => {
  const { callAsMember } = await createSubmittedWithdrawal(stack);
  const refusal = { code: 'not_eligible', recorded: true };
  await expect(submitWithdrawal(callAsMember, '1000', KEY)).rejects.toMatchObject(refusal);
  stack.clock.advanceBy({ months: 3 });
  await expect(submitWithdrawal(callAsMember, '1000', KEY)).rejects.toMatchObject(refusal);
});

test.for([
  ['25000.01', 'The most you can withdraw is ₦25,000.00.'],
  ['499.99', 'The smallest withdrawal is ₦500.00.'],
  ['-500', 'Enter an amount in naira, such as 10,000 or 10,000.50.'],
])('an amount of %s is refused', async ([amount, message], { stack }) => {
  const callApi = await createEligibleClient(stack);
  await expect(submitWithdrawal(callApi, amount)).rejects.toMatchObject({
    fields: { amount: message },
  });
});

test('withdrawing a remainder under the minimum leaves no units', async ({ stack }) => {
  const member = await createPensioner(stack, '1000');
  await publishTodaysPrice(stack.dependencies, member.pfaId, '1.0337');
  await submitWithdrawal(stack.createClient(member), '1000');
  await submitWithdrawal(stack.createClient(member), '33.70');
  expect((await getAccount(stack.db, member.accountId)).units).toBe('0.000000');
});

test('twenty concurrent repeats of one key make one withdrawal', async ({ stack }) => {
  const callApi = stack.createClient(await createPensioner(stack, '50000'));
  const results = await Promise.all(
    Array.from({ length: 20 }, () => submitWithdrawal(callApi, '1000', KEY)),
  );
  expect(new Set(results.map(({ id }) => id)).size).toBe(1);
  expect(await listWithdrawals(callApi)).toHaveLength(1);
});

test("a pensioner's twenty concurrent withdrawals take no more than is withdrawable", async ({
  stack,
}) => {
  const member = await createPensioner(stack, '50000');
  const callApi = stack.createClient(member);
  const results = await Promise.allSettled(
    Array.from({ length: 20 }, () => submitWithdrawal(callApi, '7000')),
  );
  const errorCodes = results
    .filter(({ status }) => status === 'rejected')
    .map(({ reason }) => reason.code);
  expect(errorCodes).toEqual(Array(13).fill('invalid_amount'));
  expect(await getAccount(stack.db, member.accountId)).toMatchObject({
    withdrawn: '49000.00',
    totalValue: '1000.00',
  });
});

test("a contributor's twenty concurrent withdrawals make one", async ({ stack }) => {
  const callApi = await createEligibleClient(stack);
  await Promise.allSettled(Array.from({ length: 20 }, () => submitWithdrawal(callApi, '1000')));
  expect(await listWithdrawals(callApi)).toHaveLength(1);
});

test("a member cannot read another's withdrawal", async ({ stack }) => {
  const { params } = await createSubmittedWithdrawal(stack);
  const callAsOther = stack.createClient(await createMember(stack.dependencies));
  await expect(callAsOther(withdrawalsApi.getWithdrawal, { params })).rejects.toMatchObject({
    status: 404,
  });
  expect(await listWithdrawals(callAsOther)).toEqual([]);
});
