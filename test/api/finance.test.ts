import { randomUUID } from 'node:crypto';
import { financeApi } from '@rumbu/contract/staff/finance';
import { sql } from 'kysely';
import { describe, expect } from 'vitest';
import { createSampleUser } from '../../dev/factories/users';
import { runInTransaction } from '../../server/src/dependencies';
import { hasOpenShortfall, reverseOrRecordShortfall } from '../../server/src/ledger/shortfalls';
import { test } from '../support/api-test';
import { createLedgerAccount } from '../support/ledger-account';

/** An account with one contribution of 3,000, and an administrator's actions on it. */
async function createFundedAccount(stack) {
  const account = await createLedgerAccount(stack);
  const { id: transactionId, reference } = await account.postContribution('3000');
  const administrator = await createSampleUser(stack.dependencies, 'administrator');
  const callApi = stack.createClient(administrator);
  async function findShortfall() {
    const { items } = await callApi(financeApi.listShortfalls, { query: {} });
    return items.find((shortfall) => shortfall.originalReference === reference);
  }
  return {
    account,
    reference,
    administrator,
    callApi,
    findShortfall,
    reverseAmount: (amount, idempotencyKey = randomUUID(), params = { transactionId }) =>
      callApi(financeApi.reverseTransaction, {
        params,
        idempotencyKey,
        body: { amount, reason: 'Posted twice' },
      }),
    refundAmount: (returnedAmount) =>
      runInTransaction(stack.dependencies, (scope) =>
        reverseOrRecordShortfall(scope, { transactionId, returnedAmount, reason: 'Refunded' }),
      ),
    resolveShortfall: async (resolution) =>
      callApi(financeApi.resolveShortfall, {
        params: { shortfallId: (await findShortfall()).id },
        body: { resolution, reason: 'Agreed with the member' },
      }),
  };
}

describe('reversals', () => {
  test('a repeated request reverses once', async ({ stack }) => {
    const { account, reverseAmount } = await createFundedAccount(stack);
    const idempotencyKey = randomUUID();
    await Promise.all([
      reverseAmount('1,000', idempotencyKey),
      reverseAmount('1,000', idempotencyKey),
    ]);
    expect((await account.getValue()).totalValue).toBe('2000.00');
  });

  test('a typed reference finds what is left to reverse', async ({ stack }) => {
    const { reference, callApi, reverseAmount } = await createFundedAccount(stack);
    await reverseAmount('1000');
    const found = await callApi(financeApi.findTransaction, {
      query: { reference: ` ${reference.toLowerCase()} ` },
    });
    expect(found.reversibleAmount).toBe('2000.00');
  });

  test('more than the amount is refused', async ({ stack }) => {
    const { reverseAmount } = await createFundedAccount(stack);
    await expect(reverseAmount('3000.01')).rejects.toMatchObject({
      code: 'invalid_reversal_amount',
    });
  });

  test('a withdrawal is refused', async ({ stack }) => {
    const { account, reverseAmount } = await createFundedAccount(stack);
    const { id: transactionId } = await account.postWithdrawal('500.00');
    await expect(reverseAmount('500', randomUUID(), { transactionId })).rejects.toMatchObject({
      code: 'not_reversible',
    });
  });
});

describe('shortfalls', () => {
  async function createShortfall(stack) {
    const funded = await createFundedAccount(stack);
    await funded.account.postWithdrawal('2400.00');
    await funded.refundAmount('3000.00');
    return funded;
  }

  test('a refund of withdrawn money goes to the back office', async ({ stack }) => {
    const { account, findShortfall } = await createShortfall(stack);
    expect(await findShortfall()).toMatchObject({ amount: '3000.00', memberId: account.member.id });
    expect(await hasOpenShortfall(stack.db, account.member.id)).toBe(true);
  });

  test('recovery is refused while the money is missing', async ({ stack }) => {
    const { resolveShortfall } = await createShortfall(stack);
    await expect(resolveShortfall('recovered')).rejects.toMatchObject({
      code: 'insufficient_units',
    });
  });

  test('recovery takes the money once it is back', async ({ stack }) => {
    const { account, resolveShortfall } = await createShortfall(stack);
    await account.postContribution('3000');
    await resolveShortfall('recovered');
    expect((await account.getValue()).totalValue).toBe('600.00');
  });

  test('a repeated refund notice does not undo a write-off', async ({ stack }) => {
    const { account, resolveShortfall, refundAmount } = await createShortfall(stack);
    await resolveShortfall('writtenOff');
    await refundAmount('3000.00');
    expect(await hasOpenShortfall(stack.db, account.member.id)).toBe(false);
  });
});

describe('the daily report', () => {
  test("sums one Lagos day's transactions", async ({ stack }) => {
    stack.clock.setTime('2021-12-31T23:30:00Z');
    const { account, callApi } = await createFundedAccount(stack);
    await account.postWithdrawal('500.00');
    const report = await callApi(financeApi.runDailyReport, { body: { reportDate: '2022-01-01' } });
    expect(report.isBalanced).toBe(true);
    expect(report.content.flows).toEqual([
      { kind: 'self', direction: 'in', transactionCount: 1, amount: '3000.00', fees: '45.00' },
      { kind: 'withdrawal', direction: 'out', transactionCount: 1, amount: '500.00', fees: '0.00' },
    ]);
  });

  test.for([
    ['units', '2022-03-01'],
    ['paid_in', '2022-03-02'],
    ['withdrawn', '2022-03-03'],
  ])(
    'names the member whose stored %s is wrong and alerts once',
    async ([column, reportDate], { stack, onTestFinished }) => {
      const { account, administrator, callApi } = await createFundedAccount(stack);
      async function changeColumn(change) {
        await sql`update accounts set ${sql.ref(column)} = ${sql.ref(column)} + ${change}
        where id = ${account.member.accountId}`.execute(stack.db);
      }
      await changeColumn(1);
      onTestFinished(() => changeColumn(-1));
      stack.clock.setTime(`${reportDate}T23:01:00Z`);
      await stack.runSweeps();
      await stack.runSweeps();

      const { content } = await callApi(financeApi.getDailyReport, { params: { reportDate } });
      expect(content.mismatchedMembers).toMatchObject([{ memberId: account.member.id }]);
      expect(stack.listMailTo(administrator.email)).toHaveLength(1);
    },
  );
});
