import { randomUUID } from 'node:crypto';
import { paymentsApi } from '@rumbu/contract/api/payments';
import { expect } from 'vitest';
import { createChild } from '../../dev/factories/children';
import { buildNewPayment, payByCard, startPayment } from '../../dev/factories/payments';
import { TEST_CARDS } from '../../dev/stand-ins/gateway/cards';
import { test } from '../support/api-test';
import { createPayer, createPayerWithCard } from '../support/payer';

function listTransactions(stack, { accountId }) {
  return stack.db
    .selectFrom('transactions')
    .selectAll()
    .where('accountId', '=', accountId)
    .execute();
}

function createKeyedSender(payer, overrides = {}) {
  const idempotencyKey = randomUUID();
  return (changes = {}) =>
    payer.callApi(paymentsApi.createPayment, {
      idempotencyKey,
      body: buildNewPayment(payer, { ...overrides, ...changes }),
    });
}

function updateUser(stack, { id }, changes) {
  return stack.db.updateTable('users').set(changes).where('id', '=', id).execute();
}

test('the card is charged the total and the pension is credited the amount', async ({ stack }) => {
  const payer = await createPayer(stack);
  await payByCard(stack, payer, { amount: '10000', type: 'voluntary' });
  expect(payer.listChargedTotals()).toEqual(['10150.00']);
  expect(await listTransactions(stack, payer)).toMatchObject([
    { kind: 'voluntary', amount: '10000.00', fee: '150.00', sourceReference: 'Visa •••• 4242' },
  ]);
});

test('a card payment clears three days after it is credited', async ({ stack }) => {
  const payer = await createPayer(stack);
  await payByCard(stack, payer);
  const [{ clearsAt, createdAt }] = await listTransactions(stack, payer);
  expect((clearsAt - createdAt) / 3_600_000).toBe(72);
});

test.for([
  ['₦10,000.50', '10150.51'],
  ['500', '507.50'],
  ['501', '508.52'],
  ['5,000,000', '5002000.00'],
])('the amount %s charges the card %s', async ([amount, expectedTotal], { stack }) => {
  const payer = await createPayer(stack);
  await payByCard(stack, payer, { amount });
  expect(payer.listChargedTotals()).toEqual([expectedTotal]);
});

test.for([
  ['499.99', 'The smallest contribution is ₦500.00.'],
  ['5,000,000.01', 'The largest contribution is ₦5,000,000.00.'],
  ['-1000', 'Enter an amount in naira, such as 10,000 or 10,000.50.'],
])('the amount %s is refused', async ([amount, expectedMessage], { stack }) => {
  const payer = await createPayer(stack);
  await expect(startPayment(stack, payer, { amount })).rejects.toMatchObject({
    fields: { amount: expectedMessage },
  });
});

test('a declined card credits nothing', async ({ stack }) => {
  const payer = await createPayer(stack);
  const payment = await payByCard(stack, payer, { cardNumber: TEST_CARDS.declined });
  expect(payment).toMatchObject({ status: 'failed', failureReason: 'declined' });
  expect(await payer.getBalance()).toBe('0.00');
});

test('50 concurrent requests with one key make one charge and one transaction', async ({
  stack,
}) => {
  const payer = await createPayerWithCard(stack);
  const sendPayment = createKeyedSender(payer, { cardId: payer.cardId });
  const payments = await Promise.all(Array.from({ length: 50 }, () => sendPayment()));
  expect(new Set(payments.map(({ id }) => id)).size).toBe(1);
  expect(payer.listChargedTotals()).toEqual(['1015.00', '10150.00']);
  expect(await listTransactions(stack, payer)).toHaveLength(2);
});

test('a repeated request returns the same hosted page', async ({ stack }) => {
  const sendPayment = createKeyedSender(await createPayer(stack));
  const { hostedPage } = await sendPayment();
  expect(await sendPayment()).toMatchObject({ status: 'awaitingCard', hostedPage });
});

test('a repeated request sends a charge that the gateway never received', async ({ stack }) => {
  const payer = await createPayerWithCard(stack);
  const sendPayment = createKeyedSender(payer, { cardId: payer.cardId });
  stack.gateway.faults.isDown = true;
  const { id } = await sendPayment();
  stack.gateway.resetFaults();
  expect(await sendPayment()).toMatchObject({ id, status: 'succeeded' });
});

test('a repeated request gets its payment after the account has closed', async ({ stack }) => {
  const payer = await createPayerWithCard(stack);
  const sendPayment = createKeyedSender(payer, { cardId: payer.cardId });
  const payment = await sendPayment();
  const closedAt = stack.clock.now();
  await stack.db
    .updateTable('accounts')
    .set({ closedAt })
    .where('id', '=', payer.accountId)
    .execute();
  expect(await sendPayment()).toEqual(payment);
});

test('the same key with another amount is refused', async ({ stack }) => {
  const sendPayment = createKeyedSender(await createPayer(stack));
  await sendPayment();
  await expect(sendPayment({ amount: '20000' })).rejects.toMatchObject({ code: 'key_reused' });
});

test('a payment without a key is refused', async ({ stack }) => {
  const payer = await createPayer(stack);
  await expect(
    payer.callApi(paymentsApi.createPayment, { body: buildNewPayment(payer) }),
  ).rejects.toMatchObject({ status: 400 });
});

test('a member whose KYC is still under review can pay', async ({ stack }) => {
  const payer = await createPayer(stack, { kycStatus: 'pending' });
  expect(await payByCard(stack, payer)).toMatchObject({ status: 'succeeded' });
});

test('a member who has not submitted KYC cannot pay', async ({ stack }) => {
  const payer = await createPayer(stack);
  await updateUser(stack, payer, { kycStatus: 'none' });
  await expect(startPayment(stack, payer)).rejects.toMatchObject({ code: 'kyc_required' });
});

test("a member cannot pay into another's account", async ({ stack }) => {
  const { accountId } = await createPayer(stack);
  await expect(startPayment(stack, await createPayer(stack), { accountId })).rejects.toMatchObject({
    message: 'We could not find that account.',
  });
});

test.for(['getPayment', 'cancelPayment'])(
  "%s does not find another member's payment",
  async (endpointName, { stack }) => {
    const { id: paymentId } = await startPayment(stack, await createPayer(stack));
    const { callApi } = await createPayer(stack);
    await expect(
      callApi(paymentsApi[endpointName], { params: { paymentId } }),
    ).rejects.toMatchObject({
      status: 404,
    });
  },
);

test("the pending list holds only the member's own undecided payments", async ({ stack }) => {
  const payer = await createPayerWithCard(stack);
  await startPayment(stack, await createPayer(stack));
  const { id } = await startPayment(stack, payer);
  expect(await payer.callApi(paymentsApi.listPendingPayments)).toMatchObject({
    payments: [{ id }],
  });
});

test('the sixteenth unpaid card page in an hour is refused', async ({ stack }) => {
  const payer = await createPayer(stack);
  await Promise.all(Array.from({ length: 15 }, () => startPayment(stack, payer)));
  await expect(startPayment(stack, payer)).rejects.toMatchObject({
    code: 'too_many_card_attempts',
  });
});

test('a child with no clean birth certificate cannot be funded', async ({ stack }) => {
  const payer = await createPayer(stack);
  const { account } = await createChild(stack, payer, { certificate: null });
  await expect(startPayment(stack, payer, { accountId: account.id })).rejects.toMatchObject({
    code: 'certificate_required',
  });
});

test("a payment for a child is credited to the child's account", async ({ stack }) => {
  const payer = await createPayer(stack);
  const accountId = (await createChild(stack, payer)).account.id;
  await payByCard(stack, payer, { accountId });
  expect(await listTransactions(stack, { accountId })).toMatchObject([{ amount: '10000.00' }]);
});
