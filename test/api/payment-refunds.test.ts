import { expect } from 'vitest';
import { payByCard, startPayment, submitHostedPage } from '../../dev/factories/payments';
import { runInTransaction } from '../../server/src/dependencies';
import { hasOpenShortfall } from '../../server/src/ledger/shortfalls';
import { postWithdrawal } from '../../server/src/ledger/withdrawals';
import { test } from '../support/api-test';
import { createPayer, getGatewayReference } from '../support/payer';

/** A contribution of 10,000, for which the card was charged 10,150. */
async function createPaidContribution(stack) {
  const payer = await createPayer(stack);
  return { payer, reference: getGatewayReference(stack, await payByCard(stack, payer)) };
}

test.for(['refundPayment', 'loseDispute'])(
  '%s reverses the contribution',
  async (control, { stack }) => {
    const { payer, reference } = await createPaidContribution(stack);
    await stack.gateway[control](reference);
    expect(await payer.getBalance()).toBe('0.00');
  },
);

test('a part refund reverses its share once, however often it is reported', async ({ stack }) => {
  const { payer, reference } = await createPaidContribution(stack);
  stack.gateway.faults.webhookMode = 'repeat';
  await stack.gateway.refundPayment(reference, '2030.00');
  expect(await payer.getBalance()).toBe('8000.00');
});

test('part refunds that add up to the total leave nothing', async ({ stack }) => {
  const { payer, reference } = await createPaidContribution(stack);
  for (const amount of ['3383.33', '3383.33', '3383.34']) {
    await stack.gateway.refundPayment(reference, amount);
  }
  expect(await payer.getBalance()).toBe('0.00');
});

test('a dispute lost after a part refund takes no more than the contribution', async ({
  stack,
}) => {
  const { payer, reference } = await createPaidContribution(stack);
  await payByCard(stack, payer, { amount: '7000' });
  await stack.gateway.refundPayment(reference, '5075.00');
  await stack.gateway.loseDispute(reference);
  expect(await payer.getBalance()).toBe('7000.00');
});

test('a refund reported before its payment leaves the unrefunded share', async ({ stack }) => {
  stack.gateway.faults.webhookMode = 'hold';
  const payer = await createPayer(stack);
  const payment = await startPayment(stack, payer);
  await submitHostedPage(payment);
  await stack.gateway.refundPayment(getGatewayReference(stack, payment), '2030.00');
  await stack.gateway.releaseWebhooks('newestFirst');
  expect(await payer.getBalance()).toBe('8000.00');
});

test('a refund whose webhook was lost is found when the payment clears', async ({ stack }) => {
  const { payer, reference } = await createPaidContribution(stack);
  stack.gateway.faults.webhookMode = 'drop';
  await stack.gateway.refundPayment(reference);
  stack.clock.advanceBy({ hours: 72 });
  await stack.runSweeps();
  expect(await payer.getBalance()).toBe('0.00');
});

test('a lost dispute over money already withdrawn opens a shortfall', async ({ stack }) => {
  const { payer, reference } = await createPaidContribution(stack);
  stack.clock.advanceBy({ days: 4 });
  const withdrawal = { accountId: payer.accountId, amount: '9000.00', sourceReference: 'Bank' };
  await runInTransaction(stack.dependencies, (scope) => postWithdrawal(scope, withdrawal));
  await stack.gateway.loseDispute(reference);
  expect(await hasOpenShortfall(stack.db, payer.id)).toBe(true);
});
