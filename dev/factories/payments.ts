import { randomUUID } from 'node:crypto';
import { paymentsApi, type NewPayment, type Payment } from '@rumbu/contract/api/payments';
import { schedulesApi, type ScheduleInput } from '@rumbu/contract/api/schedules';
import { getToday } from '../../server/src/clock';
import type { Stack } from '../stack';
import { TEST_CARDS } from '../stand-ins/gateway/cards';
import { createClient } from './clients';

interface Payer {
  id: string;
  accountId: string;
}

interface PaymentOptions extends Partial<NewPayment> {
  /** The card that is typed on the hosted page. The default succeeds. */
  cardNumber?: string;
}

/** The default is a self contribution of 10,000 to the member's own account, with a new card. */
export function buildNewPayment(member: Payer, overrides: Partial<NewPayment> = {}): NewPayment {
  const { accountId } = member;
  return { accountId, type: 'self', amount: '10000', cardId: null, savesCard: false, ...overrides };
}

/** Sends the payment request only: a hosted page is left open. */
export function startPayment(
  stack: Stack,
  member: Payer,
  overrides: Partial<NewPayment> = {},
): Promise<Payment> {
  return createClient(stack, member)(paymentsApi.createPayment, {
    idempotencyKey: randomUUID(),
    body: buildNewPayment(member, overrides),
  });
}

export async function submitHostedPage(
  { hostedPage }: Payment,
  cardNumber: string = TEST_CARDS.visa,
): Promise<void> {
  if (!hostedPage) throw new Error('payment.hostedPage is null');
  const body = new URLSearchParams({ cardNumber });
  await (await fetch(hostedPage.paymentUrl, { method: 'POST', body })).text();
}

/** Pays through the API, with the saved card `options.cardId` or else on the hosted page. */
export async function payByCard(
  stack: Stack,
  member: Payer,
  { cardNumber, ...overrides }: PaymentOptions = {},
): Promise<Payment> {
  const payment = await startPayment(stack, member, overrides);
  if (payment.hostedPage) await submitHostedPage(payment, cardNumber);
  await stack.gateway.waitForWebhooks();
  if (!payment.hostedPage) return payment;
  return createClient(stack, member)(paymentsApi.getPayment, { params: { paymentId: payment.id } });
}

/** Saves a card in the only way there is, by paying with it. Returns the card's id. */
export async function payAndSaveCard(
  stack: Stack,
  member: Payer,
  options: PaymentOptions = {},
): Promise<string> {
  const { savedCardId, status } = await payByCard(stack, member, { ...options, savesCard: true });
  if (!savedCardId) throw new Error(`A payment with status ${status} saved no card`);
  return savedCardId;
}

/** The default is 5,000 a month into the member's own account, from today. */
export function buildScheduleInput(
  stack: Stack,
  { accountId }: Payer,
  overrides: Partial<ScheduleInput> & { cardId: string },
): ScheduleInput {
  const startDate = getToday(stack.dependencies);
  return { accountId, type: 'self', amount: '5000', frequency: 'monthly', startDate, ...overrides };
}

/** Returns the schedule's id. */
export async function createSchedule(
  stack: Stack,
  member: Payer,
  overrides: Partial<ScheduleInput> & { cardId: string },
): Promise<string> {
  const scheduleId = randomUUID();
  await createClient(stack, member)(schedulesApi.saveSchedule, {
    params: { scheduleId },
    body: buildScheduleInput(stack, member, overrides),
  });
  return scheduleId;
}
