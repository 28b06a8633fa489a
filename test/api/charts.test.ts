import { reportsApi } from '@rumbu/contract/api/reports';
import { expect } from 'vitest';
import { postContribution } from '../../dev/factories/contributions';
import { publishTodaysPrice } from '../../dev/factories/pfas';
import { createMember } from '../../dev/factories/users';
import { runInTransaction } from '../../server/src/dependencies';
import { reverseTransaction } from '../../server/src/ledger/reversals';
import { postWithdrawal } from '../../server/src/ledger/withdrawals';
import { test } from '../support/api-test';

async function createSaver(stack) {
  const member = await createMember(stack.dependencies);
  const callApi = stack.createClient(member);
  const params = { accountId: member.accountId };
  return {
    member,
    postContributionAt(instant, amount, options = {}) {
      stack.clock.setTime(instant);
      return postContribution(stack.dependencies, member.accountId, amount, options);
    },
    getChart: (period, pageIndex = 0) =>
      callApi(reportsApi.getContributionChart, { params, query: { period, pageIndex } }),
    getValueHistory: () => callApi(reportsApi.getValueHistory, { params }),
  };
}

for (const [period, previousStartDate] of [
  ['month', '2025-12-01'],
  ['quarter', '2025-10-01'],
  ['year', '2025-01-01'],
]) {
  test(`a payment at 00:30 Lagos time on 1 January opens a new ${period}`, async ({ stack }) => {
    const { postContributionAt, getChart } = await createSaver(stack);
    await postContributionAt('2025-12-31T23:30:00+01:00', '1000');
    await postContributionAt('2026-01-01T00:30:00+01:00', '2000');
    expect((await getChart(period)).totals.slice(-2)).toEqual([
      { startDate: previousStartDate, self: '1000.00', voluntary: '0.00' },
      { startDate: '2026-01-01', self: '2000.00', voluntary: '0.00' },
    ]);
  });
}

test('months without a contribution are included', async ({ stack }) => {
  const { postContributionAt, getChart } = await createSaver(stack);
  await postContributionAt('2026-01-15T12:00:00Z', '1000');
  await postContributionAt('2026-03-31T12:00:00Z', '2000.50', { type: 'voluntary' });
  const { totals } = await getChart('month');
  expect(totals).toHaveLength(12);
  expect(totals.slice(-3)).toEqual([
    { startDate: '2026-01-01', self: '1000.00', voluntary: '0.00' },
    { startDate: '2026-02-01', self: '0.00', voluntary: '0.00' },
    { startDate: '2026-03-01', self: '0.00', voluntary: '2000.50' },
  ]);
});

test('a reversal lowers the month of the payment that it undoes', async ({ stack }) => {
  const { postContributionAt, getChart } = await createSaver(stack);
  const { id: transactionId } = await postContributionAt('2026-01-15T12:00:00Z', '5000');
  stack.clock.setTime('2026-02-15T12:00:00Z');
  await runInTransaction(stack.dependencies, (scope) =>
    reverseTransaction(scope, { transactionId, reason: 'Refund', amount: '1500.00' }),
  );
  const { totals } = await getChart('month');
  expect(totals.slice(-2)).toMatchObject([{ self: '3500.00' }, { self: '0.00' }]);
});

test('rewards and withdrawals are not contributions', async ({ stack }) => {
  const { member, postContributionAt, getChart } = await createSaver(stack);
  await postContributionAt('2026-01-15T12:00:00Z', '5000');
  await postContributionAt('2026-01-16T12:00:00Z', '500', {
    kind: 'reward',
    contributionType: null,
  });
  await runInTransaction(stack.dependencies, (scope) =>
    postWithdrawal(scope, { accountId: member.accountId, amount: '900', sourceReference: 'Bank' }),
  );
  const { totals } = await getChart('month');
  expect(totals.at(-1)).toMatchObject({ self: '5000.00', voluntary: '0.00' });
});

test('an earlier page holds the months before the last twelve', async ({ stack }) => {
  const { postContributionAt, getChart } = await createSaver(stack);
  await postContributionAt('2025-03-31T12:00:00Z', '1000');
  stack.clock.setTime('2026-03-01T12:00:00Z');
  const earlierPage = await getChart('month', 1);
  expect((await getChart('month')).hasEarlierPage).toBe(true);
  expect(earlierPage.hasEarlierPage).toBe(false);
  expect(earlierPage.totals.at(-1)).toMatchObject({ startDate: '2025-03-01', self: '1000.00' });
});

test('the value history prices the units held at each month end and today', async ({ stack }) => {
  const { member, postContributionAt, getValueHistory } = await createSaver(stack);
  await postContributionAt('2026-01-15T12:00:00Z', '1000');
  stack.clock.setTime('2026-02-10T12:00:00Z');
  await publishTodaysPrice(stack.dependencies, member.pfaId, '1.2500');
  await postContributionAt('2026-03-01T00:30:00+01:00', '500');
  expect((await getValueHistory()).valuations).toEqual([
    { date: '2026-01-31', value: '1000.00', netPaidIn: '1000.00' },
    { date: '2026-02-28', value: '1250.00', netPaidIn: '1000.00' },
    { date: '2026-03-01', value: '1750.00', netPaidIn: '1500.00' },
  ]);
});

test('an account without transactions has no value history', async ({ stack }) => {
  const { getValueHistory } = await createSaver(stack);
  expect(await getValueHistory()).toEqual({ valuations: [] });
});

for (const endpoint of Object.values(reportsApi)) {
  test(`${endpoint.path} hides another member's account`, async ({ stack }) => {
    const { accountId } = await createMember(stack.dependencies);
    const callApi = stack.createClient(await createMember(stack.dependencies));
    await expect(
      callApi(endpoint, { params: { accountId }, query: { period: 'month' } }),
    ).rejects.toMatchObject({ status: 404 });
  });
}
