import { pricesApi } from '@rumbu/contract/staff/prices';
import { expect } from 'vitest';
import { startPayment, submitHostedPage } from '../../dev/factories/payments';
import { listCards } from '../../server/src/payments/cards';
import { test } from '../support/api-test';
import { openClosureRequest } from '../support/closures';
import { createLedgerAccount } from '../support/ledger-account';
import { createPayer } from '../support/payer';

/** Closes a membership that bought at 3.0000 and sold everything, then corrects the purchase price. */
async function correctPriceAfterClosure(stack, price) {
  const account = await createLedgerAccount(stack);
  const { priceId } = await account.getValue();
  await account.postContribution('3000');
  await account.publishPrice('3.0000');
  await account.postWithdrawal('3000.00');
  const { closeAccount, callAsAdministrator } = await openClosureRequest(stack, account.member);
  await closeAccount();
  await callAsAdministrator(pricesApi.correctPrice, {
    params: { priceId },
    body: { price, reason: 'Mistyped', isLargeMoveConfirmed: true },
  });
  const user = await stack.db
    .selectFrom('users')
    .select('status')
    .where('id', '=', account.member.id)
    .executeTakeFirstOrThrow();
  return { ...user, ...(await account.getValue()) };
}

test('a price correction that returns money reopens the membership', async ({ stack }) => {
  expect(await correctPriceAfterClosure(stack, '2.5')).toMatchObject({
    status: 'active',
    closedAt: null,
    totalValue: '600.00',
  });
});

test('a price correction that returns nothing leaves the membership closed', async ({ stack }) => {
  expect(await correctPriceAfterClosure(stack, '3.5')).toMatchObject({
    status: 'closed',
    totalValue: '0.00',
  });
});

test('a payment that succeeds after closure saves no card', async ({ stack }) => {
  stack.gateway.faults.webhookMode = 'hold';
  const payer = await createPayer(stack);
  await submitHostedPage(await startPayment(stack, payer, { savesCard: true }));
  await stack.db
    .updateTable('users')
    .set({ status: 'closed' })
    .where('id', '=', payer.id)
    .execute();
  await stack.gateway.releaseWebhooks();
  expect(payer.listChargedTotals()).toEqual(['10150.00']);
  expect(await listCards(stack.db, payer.id)).toEqual([]);
});
