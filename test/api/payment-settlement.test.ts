import { createHmac } from 'node:crypto';
import { paymentsApi } from '@rumbu/contract/api/payments';
import { expect } from 'vitest';
import { payByCard, startPayment, submitHostedPage } from '../../dev/factories/payments';
import { TEST_CARDS } from '../../dev/stand-ins/gateway/cards';
import { test } from '../support/api-test';
import { createPayer, createPayerWithCard, getGatewayReference } from '../support/payer';

async function openHostedPage(stack, webhookMode) {
  stack.gateway.faults.webhookMode = webhookMode;
  const payer = await createPayer(stack);
  const payment = await startPayment(stack, payer);
  const closePage = () =>
    payer.callApi(paymentsApi.cancelPayment, { params: { paymentId: payment.id } });
  return { payer, payment, closePage };
}

function postSuccessWebhook(stack, payment, secret) {
  const object = { payment_id: getGatewayReference(stack, payment), status: 'succeeded' };
  const body = JSON.stringify({ event_type: 'payment_succeeded', content: { object } });
  const headers = { 'content-type': 'application/json' };
  if (secret) {
    headers['x-webhook-signature-512'] = createHmac('sha512', secret).update(body).digest('hex');
  }
  return stack.app.inject({ method: 'POST', url: '/webhooks/gateway', headers, body });
}

async function runSweepAfter(stack, duration) {
  stack.clock.advanceBy(duration);
  await stack.runSweeps();
}

test('the webhook alone credits a member who paid and then lost the app', async ({ stack }) => {
  const { payer, payment } = await openHostedPage(stack, 'deliver');
  await submitHostedPage(payment);
  await stack.gateway.waitForWebhooks();
  expect(await payer.getBalance()).toBe('10000.00');
});

test('the app asking credits a payment whose webhook was lost', async ({ stack }) => {
  const { payer, payment } = await openHostedPage(stack, 'drop');
  await submitHostedPage(payment);
  await payer.getPayment(payment.id);
  expect(await payer.getBalance()).toBe('10000.00');
});

test('the sweep credits a payment that nobody reported', async ({ stack }) => {
  const { payer, payment } = await openHostedPage(stack, 'drop');
  await submitHostedPage(payment);
  await runSweepAfter(stack, { minutes: 2 });
  expect(await payer.getBalance()).toBe('10000.00');
});

test('the webhook, the app and the sweep together credit once', async ({ stack }) => {
  const { payer, payment } = await openHostedPage(stack, 'hold');
  await submitHostedPage(payment);
  await Promise.all([
    runSweepAfter(stack, { minutes: 2 }),
    stack.gateway.releaseWebhooks(),
    ...Array.from({ length: 10 }, () => payer.getPayment(payment.id)),
  ]);
  expect(await payer.getBalance()).toBe('10000.00');
});

test('a repeated webhook credits and notifies once', async ({ stack }) => {
  const { payer, payment } = await openHostedPage(stack, 'repeat');
  await submitHostedPage(payment);
  await stack.gateway.waitForWebhooks();
  expect(await payer.getBalance()).toBe('10000.00');
  expect(await payer.listNotificationTitles()).toEqual(['Payment received']);
});

test.for(['another secret', null])(
  'a webhook signed with %s changes nothing',
  async (secret, { stack }) => {
    const { payer, payment } = await openHostedPage(stack, 'drop');
    await submitHostedPage(payment);
    expect((await postSuccessWebhook(stack, payment, secret)).statusCode).toBe(401);
    expect(await payer.getBalance()).toBe('0.00');
  },
);

test('a signed webhook credits nothing that the gateway does not confirm', async ({ stack }) => {
  const { payer, payment } = await openHostedPage(stack, 'drop');
  const response = await postSuccessWebhook(
    stack,
    payment,
    stack.environment.GATEWAY_WEBHOOK_SECRET,
  );
  expect(response.statusCode).toBe(200);
  expect(await payer.getBalance()).toBe('0.00');
});

test('a failure webhook that arrives after the success undoes nothing', async ({ stack }) => {
  const { payer, payment } = await openHostedPage(stack, 'hold');
  await submitHostedPage(payment, TEST_CARDS.declined);
  await stack.gateway.markSucceeded(getGatewayReference(stack, payment));
  await stack.gateway.releaseWebhooks('newestFirst');
  expect(await payer.getBalance()).toBe('10000.00');
});

test('a declined payment that later succeeds is credited without a webhook', async ({ stack }) => {
  stack.gateway.faults.webhookMode = 'drop';
  const payer = await createPayer(stack);
  const payment = await payByCard(stack, payer, { cardNumber: TEST_CARDS.declined });
  await runSweepAfter(stack, { hours: 1 });
  await stack.gateway.markSucceeded(getGatewayReference(stack, payment));
  await runSweepAfter(stack, { days: 1 });
  expect(await payer.getBalance()).toBe('10000.00');
});

test('a charge whose reply was lost stays processing until it is looked up', async ({ stack }) => {
  const payer = await createPayerWithCard(stack);
  Object.assign(stack.gateway.faults, { replyFault: 'disconnect', webhookMode: 'drop' });
  const payment = await startPayment(stack, payer, { cardId: payer.cardId });
  expect(payment.status).toBe('processing');
  expect(await payer.getPayment(payment.id)).toMatchObject({ status: 'succeeded' });
});

test('a charge that never reached the gateway fails and is not sent later', async ({ stack }) => {
  const payer = await createPayerWithCard(stack);
  stack.gateway.faults.isDown = true;
  await startPayment(stack, payer, { cardId: payer.cardId });
  stack.gateway.resetFaults();
  await runSweepAfter(stack, { minutes: 2 });
  expect(payer.listChargedTotals()).toEqual(['1015.00']);
  expect(await payer.listNotificationTitles()).toEqual(['Payment failed', 'Payment received']);
});

test('a new card fails at once while the gateway is down', async ({ stack }) => {
  stack.gateway.faults.isDown = true;
  const payment = await startPayment(stack, await createPayer(stack));
  expect(payment).toMatchObject({ status: 'failed', failureReason: 'unavailable' });
});

test('an abandoned page stops being pending after 30 minutes', async ({ stack }) => {
  const { payer } = await openHostedPage(stack, 'drop');
  await runSweepAfter(stack, { minutes: 30 });
  expect(await payer.callApi(paymentsApi.listPendingPayments)).toEqual({ payments: [] });
});

test('a closed page can no longer be paid', async ({ stack }) => {
  const { payer, payment, closePage } = await openHostedPage(stack, 'drop');
  expect(await closePage()).toMatchObject({ failureReason: 'cancelled', hostedPage: null });
  await submitHostedPage(payment);
  expect(payer.listChargedTotals()).toEqual([]);
});

test('closing a page that charged without answering credits the payment', async ({ stack }) => {
  const { payment, closePage } = await openHostedPage(stack, 'deliver');
  await submitHostedPage(payment, TEST_CARDS.unresponsive);
  expect(await closePage()).toMatchObject({ status: 'succeeded' });
});

test("the return page's query is not logged", async ({ stack }) => {
  const { payment } = await openHostedPage(stack, 'deliver');
  const response = await fetch(`${payment.hostedPage.returnUrl}?client_secret=query-marker`);
  expect(await response.text()).toContain('Go back to the Rumbu app');
  expect(stack.logLines.join()).not.toContain('query-marker');
});
