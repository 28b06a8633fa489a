import { paymentsApi } from '@rumbu/contract/api/payments';
import { expect } from 'vitest';
import { payAndSaveCard, payByCard } from '../../dev/factories/payments';
import { startStack } from '../../dev/stack';
import { deriveCardToken, TEST_CARDS } from '../../dev/stand-ins/gateway/cards';
import { test } from '../support/api-test';
import { createPayer, createPayerWithCard } from '../support/payer';

const removeCard = (payer, cardId) => payer.callApi(paymentsApi.removeCard, { params: { cardId } });

test('a saved card is listed without its token', async ({ stack }) => {
  const payer = await createPayerWithCard(stack, TEST_CARDS.mastercard);
  expect(await payer.listCards()).toEqual([
    {
      id: payer.cardId,
      brand: 'Mastercard',
      last4: '4444',
      activeScheduleCount: 0,
      createdAt: expect.any(String),
    },
  ]);
});

test('a card is not saved without consent', async ({ stack }) => {
  const payer = await createPayer(stack);
  await payByCard(stack, payer, { savesCard: false });
  expect(await payer.listCards()).toEqual([]);
});

test('a card that the gateway will not charge unattended is not saved', async ({ stack }) => {
  const payer = await createPayer(stack);
  stack.gateway.faults.downgradesSavedCards = true;
  await payByCard(stack, payer, { savesCard: true });
  expect(await payer.listCards()).toEqual([]);
});

test('saving the same card twice keeps one', async ({ stack }) => {
  const payer = await createPayerWithCard(stack);
  expect(await payAndSaveCard(stack, payer)).toBe(payer.cardId);
});

test('a removed card cannot be charged', async ({ stack }) => {
  const payer = await createPayerWithCard(stack);
  await removeCard(payer, payer.cardId);
  await expect(payByCard(stack, payer, { cardId: payer.cardId })).rejects.toMatchObject({
    status: 404,
  });
});

test('a removed card is deleted at the gateway once it recovers', async ({ stack }) => {
  const payer = await createPayerWithCard(stack);
  stack.gateway.faults.isDown = true;
  await removeCard(payer, payer.cardId);
  await stack.runJobs();
  stack.gateway.resetFaults();
  await stack.runJobs();
  expect(stack.gateway.deletedTokens).toContain(deriveCardToken(payer.id, TEST_CARDS.visa));
});

test('a card that is saved again before its deletion runs still works', async ({ stack }) => {
  const payer = await createPayerWithCard(stack);
  await removeCard(payer, payer.cardId);
  const cardId = await payAndSaveCard(stack, payer);
  await stack.runJobs();
  expect(await payByCard(stack, payer, { cardId })).toMatchObject({ status: 'succeeded' });
});

test("a member cannot pay with another's card", async ({ stack }) => {
  const { cardId } = await createPayerWithCard(stack);
  await expect(payByCard(stack, await createPayer(stack), { cardId })).rejects.toMatchObject({
    message: 'We could not find that card.',
  });
});

test("a member cannot remove another's card", async ({ stack }) => {
  const owner = await createPayerWithCard(stack);
  await expect(removeCard(await createPayer(stack), owner.cardId)).rejects.toMatchObject({
    status: 404,
  });
  expect(await owner.listCards()).toHaveLength(1);
});

test('a saved card works after the server and the gateway stand-in restart', async ({
  stack,
  onTestFinished,
}) => {
  const payer = await createPayerWithCard(stack);
  const restartedStack = await startStack({
    databaseUrl: stack.environment.DATABASE_URL,
    environment: { LOG_LEVEL: 'silent' },
  });
  onTestFinished(restartedStack.stop);
  await payByCard(restartedStack, payer, { cardId: payer.cardId });
  expect(await payer.getBalance()).toBe('11000.00');
});
