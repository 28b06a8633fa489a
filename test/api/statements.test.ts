import { MAX_STATEMENT_ROWS, statementsApi } from '@rumbu/contract/api/statements';
import { expect } from 'vitest';
import { postContribution } from '../../dev/factories/contributions';
import { createPfa, publishTodaysPrice } from '../../dev/factories/pfas';
import { createMember } from '../../dev/factories/users';
import { runInTransaction } from '../../server/src/dependencies';
import { getAccount } from '../../server/src/ledger/accounts';
import { correctPrice } from '../../server/src/ledger/price-corrections';
import { reverseTransaction } from '../../server/src/ledger/reversals';
import { postPfaTransfer } from '../../server/src/ledger/transfers';
import { postWithdrawal } from '../../server/src/ledger/withdrawals';
import { test } from '../support/api-test';
import { postStatementRows } from '../support/statements';

const JANUARY = { from: '2026-01-01', to: '2026-01-31' };
const FEBRUARY = { from: '2026-02-01', to: '2026-02-28' };

function fetchStatement(stack, member, query = {}) {
  const params = { accountId: member.accountId };
  return stack.createClient(member)(statementsApi.getStatement, { params, query });
}

/** Buys 5,000 units at 2.0000 in January. The price is 2.5000 from 10 February, which is today. */
async function createSaver(stack) {
  const { dependencies, clock } = stack;
  clock.setTime('2026-01-15T12:00:00Z');
  const pfa = await createPfa(dependencies, { price: '2.0000' });
  const member = await createMember(dependencies, { pfaId: pfa.id });
  const contribution = await postContribution(dependencies, member.accountId, '10000');
  clock.setTime('2026-02-10T12:00:00Z');
  await publishTodaysPrice(dependencies, pfa.id, '2.5000');
  return { member, pfa, contribution };
}

/** Moves the saver's ₦12,500 to 2,500 units at 5.0000. That price is 5.2000 the next day. */
async function transferToNewPfa(stack, member) {
  const { dependencies, clock } = stack;
  const pfa = await createPfa(dependencies, { price: '5.0000' });
  await runInTransaction(dependencies, (scope) => postPfaTransfer(scope, member.accountId, pfa.id));
  clock.advanceBy({ days: 1 });
  await publishTodaysPrice(dependencies, pfa.id, '5.2000');
  return pfa;
}

test('growth is the units held times the change in price', async ({ stack }) => {
  const { member } = await createSaver(stack);
  expect(await fetchStatement(stack, member, FEBRUARY)).toMatchObject({
    openingValue: '10000.00',
    growth: '2500.00', // 5,000 × 0.5
    closingValue: '12500.00',
    rows: [],
  });
});

test('a statement adds up across a contribution and a withdrawal', async ({ stack }) => {
  const { member, pfa } = await createSaver(stack);
  const { accountId } = member;
  await postContribution(stack.dependencies, accountId, '1000.01');
  await runInTransaction(stack.dependencies, (scope) =>
    postWithdrawal(scope, { accountId, amount: '3333.33', sourceReference: 'Bank' }),
  );
  stack.clock.advanceBy({ days: 1 });
  await publishTodaysPrice(stack.dependencies, pfa.id, '2.4321');
  expect(await fetchStatement(stack, member, FEBRUARY)).toMatchObject({
    openingValue: '10000.00',
    moneyIn: '1000.01',
    moneyOut: '3333.33',
    growth: '2223.87', // 5,000 × 0.5 − (5,000 + 400.004 − 1,333.332) × 0.0679
    closingValue: '9890.55',
    fees: '15.00',
  });
});

test('a reversal takes away the growth of the units that it undoes', async ({ stack }) => {
  const { member, contribution } = await createSaver(stack);
  await runInTransaction(stack.dependencies, (scope) =>
    reverseTransaction(scope, { transactionId: contribution.id, reason: 'Refund', amount: '4000' }),
  );
  expect(await fetchStatement(stack, member, FEBRUARY)).toMatchObject({
    openingValue: '10000.00',
    moneyOut: '4000.00',
    growth: '1500.00', // (5,000 − 2,000) × 0.5
    closingValue: '7500.00',
  });
});

test('a statement adds up across a transfer', async ({ stack }) => {
  const { member } = await createSaver(stack);
  const newPfa = await transferToNewPfa(stack, member);
  expect(await fetchStatement(stack, member, FEBRUARY)).toMatchObject({
    openingValue: '10000.00',
    moneyIn: '12500.00',
    moneyOut: '12500.00',
    growth: '3000.00', // 5,000 × 0.5 + 2,500 × 0.2
    closingValue: '13000.00',
    pfaName: newPfa.name,
    rows: [{ kind: 'transferOut' }, { kind: 'transferIn' }],
  });
});

test('a period before a transfer keeps the earlier PFA and its price', async ({ stack }) => {
  const { member, pfa } = await createSaver(stack);
  await transferToNewPfa(stack, member);
  expect(await fetchStatement(stack, member, JANUARY)).toMatchObject({
    pfaName: pfa.name,
    closingValue: '10000.00',
  });
});

test('a price correction applies from the date of the purchase', async ({ stack }) => {
  const { member, contribution } = await createSaver(stack);
  const { priceId } = await stack.db
    .selectFrom('transactions')
    .select('priceId')
    .where('id', '=', contribution.id)
    .executeTakeFirstOrThrow();
  await runInTransaction(stack.dependencies, (scope) => correctPrice(scope, priceId, '1.6000'));
  expect(await fetchStatement(stack, member, FEBRUARY)).toMatchObject({
    openingValue: '10000.00',
    growth: '5625.00', // 6,250 × 0.9
    closingValue: '15625.00',
  });
});

test("a statement since the opening agrees with the account's figures", async ({ stack }) => {
  const { member } = await createSaver(stack);
  await transferToNewPfa(stack, member);
  const { totalValue, growth } = await getAccount(stack.db, member.accountId);
  expect(await fetchStatement(stack, member)).toMatchObject({
    from: '2026-01-15',
    to: '2026-02-11',
    openingValue: '0.00',
    growth,
    closingValue: totalValue,
  });
});

test('a payment at 00:30 Lagos time on 1 January is in January', async ({ stack }) => {
  stack.clock.setTime('2026-01-01T00:30:00+01:00');
  const member = await createMember(stack.dependencies);
  const { reference } = await postContribution(stack.dependencies, member.accountId, '1000');
  const december = await fetchStatement(stack, member, { from: '2025-12-01', to: '2025-12-31' });
  expect(december).toMatchObject({ closingValue: '0.00', rows: [] });
  expect(await fetchStatement(stack, member, JANUARY)).toMatchObject({
    openingValue: '0.00',
    rows: [{ date: '2026-01-01', reference }],
  });
});

test('2,000 rows add up to the kobo', async ({ stack }) => {
  const { member } = await createSaver(stack);
  await postStatementRows(stack, member.accountId, 2000);
  const statement = await fetchStatement(stack, member, FEBRUARY);
  expect(statement.rows).toHaveLength(2000);
  expect(statement).toMatchObject({
    moneyIn: '2000020.00',
    growth: '2500.00',
    closingValue: '2012520.00',
  });
});

test('a statement over the row limit is refused', async ({ stack }) => {
  const member = await createMember(stack.dependencies);
  await postStatementRows(stack, member.accountId, MAX_STATEMENT_ROWS + 1);
  await expect(fetchStatement(stack, member)).rejects.toThrow('at most 5,000 transactions');
});

test('a period that runs into the future ends today', async ({ stack }) => {
  const { member } = await createSaver(stack);
  expect((await fetchStatement(stack, member, FEBRUARY)).to).toBe('2026-02-10');
});

test.for([
  [{ from: '2026-02-11' }, { from: 'The start date cannot be in the future.' }],
  [
    { from: '2026-02-02', to: '2026-02-01' },
    { to: 'The end date cannot be before the start date.' },
  ],
])('the period %j is refused', async ([query, fields], { stack }) => {
  const { member } = await createSaver(stack);
  await expect(fetchStatement(stack, member, query)).rejects.toMatchObject({ fields });
});

test.for(Object.values(statementsApi))(
  "$path hides another member's account",
  async (endpoint, { stack }) => {
    const { member } = await createSaver(stack);
    const callApi = stack.createClient(await createMember(stack.dependencies));
    const request = { params: { accountId: member.accountId }, query: {} };
    await expect(callApi(endpoint, request)).rejects.toMatchObject({ status: 404 });
  },
);
