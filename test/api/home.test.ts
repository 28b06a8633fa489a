import { accountsApi } from '@rumbu/contract/api/accounts';
import { homeApi } from '@rumbu/contract/api/home';
import { expect } from 'vitest';
import { createChild } from '../../dev/factories/children';
import { postContribution } from '../../dev/factories/contributions';
import { startPayment } from '../../dev/factories/payments';
import { publishTodaysPrice } from '../../dev/factories/pfas';
import { createMember, createSampleUser } from '../../dev/factories/users';
import { runInTransaction } from '../../server/src/dependencies';
import { createHomeReader } from '../../server/src/home/summary';
import { notifyUser } from '../../server/src/notifications/notify';
import { test } from '../support/api-test';

const getHome = (stack, member) => stack.createClient(member)(homeApi.getHome);

test('Home values the pension at the latest price', async ({ stack }) => {
  stack.clock.setTime('2026-03-10T09:00:00Z');
  const member = await createMember(stack.dependencies);
  await postContribution(stack.dependencies, member.accountId, '10000');
  await publishTodaysPrice(stack.dependencies, member.pfaId, '1.2500');
  expect((await getHome(stack, member)).account).toMatchObject({
    totalValue: '12500.00',
    balance: '10000.00',
    growth: '2500.00',
    priceDate: '2026-03-10',
  });
});

test('Home holds the last three transactions, newest first', async ({ stack }) => {
  const member = await createMember(stack.dependencies);
  for (const amount of ['1000', '2000', '3000', '4000.50']) {
    await postContribution(stack.dependencies, member.accountId, amount);
  }
  const { recentTransactions } = await getHome(stack, member);
  expect(recentTransactions.map(({ amount }) => amount)).toEqual(['4000.50', '3000.00', '2000.00']);
});

test('Home answers for a member who has not submitted KYC', async ({ stack }) => {
  const newcomer = await createSampleUser(stack.dependencies, 'member');
  expect(await getHome(stack, newcomer)).toMatchObject({
    account: null,
    recentTransactions: [],
    kycStatus: 'none',
    bankAccountStatus: 'none',
  });
});

test("Home keeps children's money apart", async ({ stack }) => {
  const member = await createMember(stack.dependencies);
  const child = await createChild(stack, member);
  await postContribution(stack.dependencies, child.account.id, '7000');
  expect(await getHome(stack, member)).toMatchObject({
    account: { totalValue: '0.00' },
    recentTransactions: [],
    children: { count: 1, totalValue: '7000.00' },
  });
});

test('Home counts unread notifications', async ({ stack }) => {
  const member = await createMember(stack.dependencies);
  await runInTransaction(stack.dependencies, (scope) =>
    notifyUser(scope, { userId: member.id, title: 'Verified', body: 'Done', subject: 'kyc' }),
  );
  expect((await getHome(stack, member)).unreadCount).toBe(1);
});

test('Home counts a payment that has no outcome, but not its amount', async ({ stack }) => {
  const member = await createMember(stack.dependencies);
  await startPayment(stack, member);
  expect(await getHome(stack, member)).toMatchObject({
    pendingPaymentCount: 1,
    account: { totalValue: '0.00' },
  });
});

test('Home stays under 2 KB with a long history', async ({ stack }) => {
  const member = await createMember(stack.dependencies);
  for (let weekIndex = 0; weekIndex < 100; weekIndex++) {
    stack.clock.advanceBy({ weeks: 1 });
    await postContribution(stack.dependencies, member.accountId, '5000000', { type: 'voluntary' });
  }
  expect(Buffer.byteLength(JSON.stringify(await getHome(stack, member)))).toBeLessThan(2000);
});

test("the account list holds the member's own account, then their child's", async ({ stack }) => {
  const member = await createMember(stack.dependencies);
  const child = await createChild(stack, member, { fullName: 'Obi Okafor' });
  await createChild(stack, await createMember(stack.dependencies));
  const { accounts } = await stack.createClient(member)(accountsApi.listAccounts);
  expect(accounts).toMatchObject([
    { id: member.accountId, childName: null },
    { id: child.account.id, childName: 'Obi Okafor' },
  ]);
});

test('members whose requests share a statement each get their own Home', async ({ stack }) => {
  const [first, second] = [
    await createMember(stack.dependencies),
    await createMember(stack.dependencies),
  ];
  const members = [second, first, second];
  const readHome = createHomeReader(stack.dependencies);
  const homes = await Promise.all(members.map(({ id }) => readHome(id)));
  expect(homes.map(({ account }) => account.id)).toEqual(members.map(({ accountId }) => accountId));
});
