import { staffPaymentsApi } from '@rumbu/contract/staff/payments';
import { expect } from 'vitest';
import { payByCard } from '../../dev/factories/payments';
import { createSampleUser } from '../../dev/factories/users';
import { test } from '../support/api-test';
import { createPayer, getGatewayReference } from '../support/payer';

async function createUndecidedPayment(stack) {
  const payer = await createPayer(stack);
  stack.gateway.faults.forcedStatus = 'processing';
  const payment = await payByCard(stack, payer);
  const callApi = stack.createClient(await createSampleUser(stack.dependencies, 'administrator'));
  const params = { paymentId: payment.id };
  return {
    payer,
    payment,
    reference: getGatewayReference(stack, payment),
    checkPayment: () => callApi(staffPaymentsApi.checkPayment, { params }),
    closePayment: () =>
      callApi(staffPaymentsApi.closePayment, { params, body: { reason: 'Not charged' } }),
    async findQueueItem() {
      const { items } = await callApi(staffPaymentsApi.listStuckPayments, { query: {} });
      return items.find(({ id }) => id === payment.id);
    },
  };
}

test('an undecided payment reaches the back office after an hour', async ({ stack }) => {
  const { findQueueItem, reference } = await createUndecidedPayment(stack);
  expect(await findQueueItem()).toBeUndefined();
  stack.clock.advanceBy({ hours: 1 });
  expect(await findQueueItem()).toMatchObject({ total: '10150.00', gatewayReference: reference });
});

test("an administrator's check applies the gateway's answer", async ({ stack }) => {
  const { checkPayment, reference } = await createUndecidedPayment(stack);
  stack.gateway.faults.webhookMode = 'drop';
  await stack.gateway.markSucceeded(reference);
  expect(await checkPayment()).toEqual({ status: 'succeeded' });
});

test('a closed payment stays failed while the gateway is undecided', async ({ stack }) => {
  const { payer, payment, closePayment } = await createUndecidedPayment(stack);
  await closePayment();
  expect(await payer.getPayment(payment.id)).toMatchObject({ failureReason: 'closed' });
});

test('closing a payment is audited and the member is notified', async ({ stack }) => {
  const { payer, payment, closePayment } = await createUndecidedPayment(stack);
  stack.clock.advanceBy({ hours: 1 });
  await closePayment();
  const events = stack.db
    .selectFrom('auditEvents')
    .select('action')
    .where('subjectId', '=', payment.id);
  expect(await events.execute()).toEqual([{ action: 'payment.closed' }]);
  expect(await payer.listNotificationTitles()).toEqual(['Payment failed']);
});

test('a payment cannot be closed twice', async ({ stack }) => {
  const { closePayment } = await createUndecidedPayment(stack);
  await closePayment();
  await expect(closePayment()).rejects.toMatchObject({ code: 'already_decided' });
});

test('a closed payment that later succeeds is credited', async ({ stack }) => {
  const { payer, reference, closePayment } = await createUndecidedPayment(stack);
  await closePayment();
  await stack.gateway.markSucceeded(reference);
  expect(await payer.getBalance()).toBe('10000.00');
});

test('a charge of another amount is held, not credited', async ({ stack }) => {
  const { payer, reference, findQueueItem } = await createUndecidedPayment(stack);
  await stack.gateway.markSucceeded(reference, '101.50');
  expect(await findQueueItem()).toMatchObject({ holdReason: 'amountMismatch' });
  expect(await payer.getBalance()).toBe('0.00');
});

test('a late success for a closed account is held, not credited', async ({ stack }) => {
  const { payer, reference, findQueueItem } = await createUndecidedPayment(stack);
  await stack.gateway.markFailed(reference);
  const account = stack.db.updateTable('accounts').where('id', '=', payer.accountId);
  await account.set({ closedAt: stack.clock.now() }).execute();
  await stack.gateway.markSucceeded(reference);
  expect(await findQueueItem()).toMatchObject({ holdReason: 'accountClosed' });
  expect(await payer.getBalance()).toBe('0.00');
});

test('only a refund ends a held payment', async ({ stack }) => {
  const { payer, payment, reference, closePayment } = await createUndecidedPayment(stack);
  await stack.gateway.markSucceeded(reference, '101.50');
  await expect(closePayment()).rejects.toMatchObject({ code: 'refund_required' });
  await stack.gateway.refundPayment(reference, '101.50');
  expect(await payer.getPayment(payment.id)).toMatchObject({ failureReason: 'refunded' });
});
