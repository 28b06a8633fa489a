import { transactionsApi } from '@rumbu/contract/api/transactions';
import { filterTransactions } from '@rumbu/contract/rules/transaction-search';
import { expect } from 'vitest';
import { createChild } from '../../dev/factories/children';
import { postContribution } from '../../dev/factories/contributions';
import { createPfa } from '../../dev/factories/pfas';
import { createMember, createSampleUser } from '../../dev/factories/users';
import { runInTransaction } from '../../server/src/dependencies';
import { reverseTransaction } from '../../server/src/ledger/reversals';
import { postWithdrawal } from '../../server/src/ledger/withdrawals';
import { test } from '../support/api-test';

const listPage = (stack, member, query = {}) =>
  stack.createClient(member)(transactionsApi.listTransactions, { query });

const getReceipt = (stack, member, transactionId) =>
  stack.createClient(member)(transactionsApi.getReceipt, { params: { transactionId } });

async function listAmounts(stack, member, query = {}) {
  return (await listPage(stack, member, query)).items.map(({ amount }) => amount);
}

async function createMemberWithHistory({ dependencies }) {
  const member = await createMember(dependencies);
  const { accountId } = member;
  await postContribution(dependencies, accountId, '10000');
  await postContribution(dependencies, accountId, '2500.50', {
    type: 'voluntary',
    sourceReference: 'Verve •••• 1881',
  });
  await postContribution(dependencies, accountId, '100000', {
    type: 'voluntary',
    sourceReference: "Ọláolúwa's Bakery",
  });
  await postContribution(dependencies, accountId, '700', {
    type: 'voluntary',
    kind: 'agentRecorded',
    sourceReference: 'AG-1001',
  });
  await runInTransaction(dependencies, (scope) =>
    postWithdrawal(scope, { accountId, amount: '900.00', sourceReference: 'Confluence Bank' }),
  );
  return member;
}

test('the default view holds only contributions, newest first', async ({ stack }) => {
  const member = await createMemberWithHistory(stack);
  expect(await listAmounts(stack, member)).toEqual(['700.00', '100000.00', '2500.50', '10000.00']);
});

test.for([
  ['all', ['900.00', '700.00', '100000.00', '2500.50', '10000.00']],
  ['self', ['10000.00']],
  ['voluntary', ['700.00', '100000.00', '2500.50']],
  ['agentRecorded', ['700.00']],
  ['withdrawal', ['900.00']],
  ['transfer', []],
])('the %s filter lists %j', async ([filter, expected], { stack }) => {
  const member = await createMemberWithHistory(stack);
  expect(await listAmounts(stack, member, { filter })).toEqual(expected);
});

test.for([
  [' VOLUNTARY ', ['700.00', '100000.00', '2500.50']],
  ['volun', ['700.00', '100000.00', '2500.50']],
  ['self contributions', ['10000.00']],
  ['withdrawals', ['900.00']],
  ['10000', ['10000.00']],
  ['₦10,000.00', ['10000.00']],
  ['N 10 000', ['10000.00']],
  ['+₦10,000.00', ['10000.00']],
  ['10,150', ['10000.00']],
  ['2,500', ['2500.50']],
  ['voluntary 2500.5', ['2500.50']],
  ['1881', ['2500.50']],
  ['verve ****1881', ['2500.50']],
  ['olaoluwas bakery', ['100000.00']],
  ['ag-1001', ['700.00']],
  ['%', []],
  ['_', []],
])('a search for "%s" finds %j', async ([search, expected], { stack }) => {
  const member = await createMemberWithHistory(stack);
  expect(await listAmounts(stack, member, { filter: 'all', search })).toEqual(expected);
});

test.for(['', 'volun', 'self contributions', 'N 10 000', 'verve ****1881', 'olaoluwas', '%'])(
  'the app and the server find the same rows for "%s"',
  async (search, { stack }) => {
    const member = await createMemberWithHistory(stack);
    const { items: loadedRows } = await listPage(stack, member, { filter: 'all' });
    const { items: expectedRows } = await listPage(stack, member, { filter: 'all', search });
    expect(filterTransactions(loadedRows, search)).toEqual(expectedRows);
  },
);

test('a search finds a reference typed in lower case', async ({ stack }) => {
  const member = await createMemberWithHistory(stack);
  const { reference } = await postContribution(stack.dependencies, member.accountId, '650');
  expect(await listAmounts(stack, member, { search: reference.toLowerCase() })).toEqual(['650.00']);
});

test('a transaction posted between two pages does not shift the second page', async ({ stack }) => {
  const member = await createMemberWithHistory(stack);
  const { nextCursor: cursor } = await listPage(stack, member, { limit: 2 });
  await postContribution(stack.dependencies, member.accountId, '650');
  expect(await listAmounts(stack, member, { limit: 2, cursor })).toEqual(['2500.50', '10000.00']);
});

test('a reversed contribution says how much was reversed', async ({ stack }) => {
  const member = await createMember(stack.dependencies);
  const { id } = await postContribution(stack.dependencies, member.accountId, '10000');
  await runInTransaction(stack.dependencies, (scope) =>
    reverseTransaction(scope, { transactionId: id, amount: '4000.00', reason: 'Refunded' }),
  );
  expect((await listPage(stack, member)).items).toMatchObject([{ id, reversedAmount: '4000.00' }]);
});

test('a member who has not submitted KYC gets an empty list', async ({ stack }) => {
  const newcomer = await createSampleUser(stack.dependencies, 'member');
  expect(await listPage(stack, newcomer)).toEqual({ items: [], nextCursor: null });
});

test("a parent lists a child's transactions", async ({ stack }) => {
  const member = await createMemberWithHistory(stack);
  const accountId = (await createChild(stack, member)).account.id;
  await postContribution(stack.dependencies, accountId, '650');
  expect(await listAmounts(stack, member, { accountId })).toEqual(['650.00']);
});

test("a member cannot list another member's account", async ({ stack }) => {
  const { accountId } = await createMemberWithHistory(stack);
  const other = await createMember(stack.dependencies);
  await expect(listPage(stack, other, { accountId })).rejects.toMatchObject({ status: 404 });
});

test("a member cannot read another member's receipt", async ({ stack }) => {
  const owner = await createMember(stack.dependencies);
  const other = await createMember(stack.dependencies);
  const { id } = await postContribution(stack.dependencies, owner.accountId, '10000');
  await expect(getReceipt(stack, other, id)).rejects.toMatchObject({ status: 404 });
});

test('a receipt gives the fee, the units and their price', async ({ stack }) => {
  const pfa = await createPfa(stack.dependencies, { price: '2.5000' });
  const member = await createMember(stack.dependencies, { pfaId: pfa.id });
  const { id } = await postContribution(stack.dependencies, member.accountId, '10000');
  expect(await getReceipt(stack, member, id)).toMatchObject({
    fee: '150.00',
    units: '4000.000000',
    price: '2.5000',
    pfaName: pfa.name,
  });
});

test('a receipt says that an unmatched payment has not cleared', async ({ stack }) => {
  const member = await createMember(stack.dependencies);
  const { id } = await postContribution(stack.dependencies, member.accountId, '700', {
    kind: 'agentRecorded',
    clearsAt: null,
  });
  expect(await getReceipt(stack, member, id)).toMatchObject({ isCleared: false, clearsAt: null });
});
