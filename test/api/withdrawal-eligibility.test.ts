import { withdrawalsApi } from '@rumbu/contract/api/withdrawals';
import { staffWithdrawalsApi } from '@rumbu/contract/staff/withdrawals';
import { expect } from 'vitest';
import { postContribution } from '../../dev/factories/contributions';
import { publishTodaysPrice } from '../../dev/factories/pfas';
import { createMember, createSampleUser } from '../../dev/factories/users';
import {
  createEligibleMember,
  createPensioner,
  submitWithdrawal,
} from '../../dev/factories/withdrawals';
import { runInTransaction } from '../../server/src/dependencies';
import { reverseOrRecordShortfall } from '../../server/src/ledger/shortfalls';
import { startSecurityHold } from '../../server/src/users/security-hold';
import { getPensionerSummary } from '../../server/src/withdrawals/pensioner-summary';
import { test } from '../support/api-test';
import { createAdministratorClient, createSubmittedWithdrawal } from '../support/requests';

const REWARD = { kind: 'reward', contributionType: null, fee: '0.00' } as const;

const getEligibility = (stack, member) => stack.createClient(member)(withdrawalsApi.getEligibility);
const getWithdrawableBalance = async (stack, member) =>
  (await getEligibility(stack, member)).withdrawableBalance;
const listRestrictions = async (stack, member) =>
  (await getEligibility(stack, member)).restrictions;

test('a contributor can withdraw half of cleared contributions, rounded down', async ({
  stack,
}) => {
  const member = await createEligibleMember(stack, '50000.01');
  expect(await getEligibility(stack, member)).toMatchObject({
    isEligible: true,
    withdrawableBalance: '25000.00',
  });
});

test("growth does not raise a contributor's limit", async ({ stack }) => {
  const member = await createEligibleMember(stack, '50000');
  await publishTodaysPrice(stack.dependencies, member.pfaId, '1.5000');
  expect(await getWithdrawableBalance(stack, member)).toBe('25000.00');
});

test("a contributor's limit never exceeds the cleared value", async ({ stack }) => {
  const member = await createEligibleMember(stack, '50000');
  await publishTodaysPrice(stack.dependencies, member.pfaId, '0.4000');
  expect(await getWithdrawableBalance(stack, member)).toBe('20000.00');
});

test("an open withdrawal lowers a contributor's limit", async ({ stack }) => {
  const { member } = await createSubmittedWithdrawal(stack);
  expect(await getWithdrawableBalance(stack, member)).toBe('5000.00');
});

test('a reward is not withdrawable before retirement', async ({ stack }) => {
  const member = await createEligibleMember(stack, '50000');
  await postContribution(stack.dependencies, member.accountId, '500', REWARD);
  expect(await getWithdrawableBalance(stack, member)).toBe('25000.00');
});

test('a pensioner can withdraw growth and rewards', async ({ stack }) => {
  const member = await createPensioner(stack, '50000');
  await postContribution(stack.dependencies, member.accountId, '500', REWARD);
  await publishTodaysPrice(stack.dependencies, member.pfaId, '2.0000');
  expect(await getWithdrawableBalance(stack, member)).toBe('101000.00');
});

test('a pensioner cannot withdraw uncleared money', async ({ stack }) => {
  const member = await createPensioner(stack, '50000');
  await postContribution(stack.dependencies, member.accountId, '9000', { clearsAt: null });
  expect(await getWithdrawableBalance(stack, member)).toBe('50000.00');
});

test('the waiting period ends at midnight in Lagos, three months after clearing', async ({
  stack,
}) => {
  stack.clock.setTime('2026-01-31T10:00:00+01:00');
  const member = await createMember(stack.dependencies);
  await postContribution(stack.dependencies, member.accountId, '50000');
  stack.clock.setTime('2026-04-29T23:55:00+01:00');
  expect(await listRestrictions(stack, member)).toMatchObject([
    { code: 'waiting_period', endsAt: '2026-04-30' },
  ]);
  stack.clock.setTime('2026-04-30T00:00:00+01:00');
  expect(await listRestrictions(stack, member)).toEqual([]);
});

test('a contributor can withdraw again two months after the last withdrawal', async ({ stack }) => {
  stack.clock.setTime('2026-06-15T00:30:00+01:00');
  const { member } = await createSubmittedWithdrawal(stack);
  stack.clock.setTime('2026-08-14T23:55:00+01:00');
  expect(await listRestrictions(stack, member)).toMatchObject([
    { code: 'withdrawal_interval', endsAt: '2026-08-15' },
  ]);
  stack.clock.setTime('2026-08-15T00:00:00+01:00');
  expect(await listRestrictions(stack, member)).toEqual([]);
});

test('a rejected withdrawal counts toward neither the interval nor the limit', async ({
  stack,
}) => {
  const { member, params } = await createSubmittedWithdrawal(stack);
  const callAsAdministrator = await createAdministratorClient(stack);
  await callAsAdministrator(staffWithdrawalsApi.rejectWithdrawal, {
    params,
    body: { reason: 'Duplicate' },
  });
  expect(await getEligibility(stack, member)).toMatchObject({
    isEligible: true,
    withdrawableBalance: '25000.00',
  });
});

test('a first payment that is clearing gives both end dates', async ({ stack }) => {
  stack.clock.setTime('2026-03-02T09:00:00Z');
  const member = await createMember(stack.dependencies);
  await postContribution(stack.dependencies, member.accountId, '5000', {
    clearsAt: new Date('2026-03-05T09:00:00Z'),
  });
  expect(await listRestrictions(stack, member)).toMatchObject([
    { code: 'waiting_period', endsAt: '2026-06-05' },
    { code: 'funds_uncleared', endsAt: '2026-03-05T09:00:00.000Z' },
  ]);
});

test('a member who has not begun KYC gets every reason', async ({ stack }) => {
  const member = await createSampleUser(stack.dependencies, 'member');
  expect(await listRestrictions(stack, member)).toMatchObject([
    { code: 'kyc_unverified', remedy: 'kyc' },
    { code: 'bank_account_unverified' },
    { code: 'nothing_withdrawable' },
  ]);
});

test('a rejected bank account points to the bank account screen', async ({ stack }) => {
  const member = await createPensioner(stack, '50000');
  await stack.db
    .updateTable('bankAccounts')
    .set({ status: 'rejected', rejectReason: 'Wrong name' })
    .where('id', '=', member.bankAccountId)
    .execute();
  expect(await listRestrictions(stack, member)).toMatchObject([
    { code: 'bank_account_unverified', remedy: 'bankAccount' },
  ]);
});

test('a security hold stops a pensioner for 24 hours', async ({ stack }) => {
  const member = await createPensioner(stack, '50000');
  await runInTransaction(stack.dependencies, (scope) =>
    startSecurityHold(scope, member.id, 'Your password was reset'),
  );
  stack.clock.advanceBy({ hours: 23, minutes: 55 });
  expect(await listRestrictions(stack, member)).toMatchObject([{ code: 'security_hold' }]);
  stack.clock.advanceBy({ minutes: 5 });
  expect(await listRestrictions(stack, member)).toEqual([]);
});

test('an open shortfall stops withdrawals', async ({ stack }) => {
  const member = await createPensioner(stack, '1000');
  const { id: transactionId } = await postContribution(
    stack.dependencies,
    member.accountId,
    '50000',
  );
  await submitWithdrawal(stack.createClient(member), '40000');
  await runInTransaction(stack.dependencies, (scope) =>
    reverseOrRecordShortfall(scope, {
      transactionId,
      returnedAmount: '50000.00',
      reason: 'Dispute lost',
    }),
  );
  expect(await listRestrictions(stack, member)).toMatchObject([
    { code: 'open_shortfall', remedy: 'support' },
  ]);
});

test('retirement can be declared from the fiftieth birthday', async ({ stack }) => {
  stack.clock.setTime('2026-02-28T23:55:00+01:00');
  const callApi = stack.createClient(
    await createMember(stack.dependencies, { dateOfBirth: '1976-02-29' }),
  );
  expect((await callApi(withdrawalsApi.getRetirement)).restrictions).toMatchObject([
    { endsAt: '2026-03-01' },
  ]);
  await expect(callApi(withdrawalsApi.declareRetirement)).rejects.toMatchObject({
    code: 'cannot_retire',
  });
  stack.clock.setTime('2026-03-01T00:00:00+01:00');
  await callApi(withdrawalsApi.declareRetirement);
  expect((await callApi(withdrawalsApi.getEligibility)).isPensioner).toBe(true);
});

test('retirement needs verified KYC', async ({ stack }) => {
  const member = await createMember(stack.dependencies, {
    dateOfBirth: '1958-03-09',
    kycStatus: 'pending',
  });
  await expect(stack.createClient(member)(withdrawalsApi.declareRetirement)).rejects.toMatchObject({
    code: 'cannot_retire',
  });
});

test('declaring retirement again keeps the first date', async ({ stack }) => {
  const callApi = stack.createClient(await createPensioner(stack, '50000'));
  const retirement = await callApi(withdrawalsApi.getRetirement);
  stack.clock.advanceBy({ days: 1 });
  expect(await callApi(withdrawalsApi.declareRetirement)).toEqual(retirement);
});

test('age alone does not make a pensioner', async ({ stack }) => {
  const member = await createEligibleMember(stack, '50000', { dateOfBirth: '1958-03-09' });
  expect(await getEligibility(stack, member)).toMatchObject({
    canDeclareRetirement: true,
    withdrawableBalance: '25000.00',
  });
  expect(await getPensionerSummary(stack.dependencies, member.id)).toBeNull();
});

test("a pensioner's summary holds the three latest withdrawals", async ({ stack }) => {
  const member = await createPensioner(stack, '50000');
  for (const amount of ['1000', '2000', '3000', '4000'])
    await submitWithdrawal(stack.createClient(member), amount);
  expect(await getPensionerSummary(stack.dependencies, member.id)).toMatchObject({
    withdrawableBalance: '40000.00',
    recentWithdrawals: [{ amount: '4000.00' }, { amount: '3000.00' }, { amount: '2000.00' }],
  });
});
