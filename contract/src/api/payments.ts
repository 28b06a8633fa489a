import * as z from 'zod';
import { defineEndpoint } from '../endpoint';
import {
  amountSchema,
  contributionAmountSchema,
  contributionTypeSchema,
  emptySchema,
  idSchema,
  instantSchema,
} from '../schemas';

export const cardSchema = z.object({
  id: idSchema,
  brand: z.string(),
  last4: z.string(),
  activeScheduleCount: z.number(),
  createdAt: instantSchema,
});
export type SavedCard = z.infer<typeof cardSchema>;

export function formatCardReference(card: Pick<SavedCard, 'brand' | 'last4'>): string {
  return `${card.brand} •••• ${card.last4}`;
}

export const contributionInputSchema = z.object({
  accountId: idSchema,
  type: contributionTypeSchema,
  amount: contributionAmountSchema,
});

export const newPaymentSchema = contributionInputSchema.extend({
  /** Null pays with a new card on the gateway's hosted page. */
  cardId: idSchema.nullable(),
  /** The member's consent to keep a new card for later charges. */
  savesCard: z.boolean('Choose whether to save the card.').default(false),
});
export type NewPayment = z.output<typeof newPaymentSchema>;

export const paymentStatusSchema = z.enum(['awaitingCard', 'processing', 'succeeded', 'failed']);
export type PaymentStatus = z.infer<typeof paymentStatusSchema>;

/** `unavailable`: the gateway never took the charge. `closed`: an administrator ended the wait. */
export const failureReasonSchema = z.enum([
  'declined',
  'cancelled',
  'unavailable',
  'closed',
  'refunded',
]);
export type PaymentFailureReason = z.infer<typeof failureReasonSchema>;

export const PAYMENT_FAILURE_MESSAGES: Record<PaymentFailureReason, string> = {
  declined: 'The card was declined. No money was taken.',
  cancelled: 'The card page was closed before paying. No money was taken.',
  unavailable: 'The card payment service could not take this payment. No money was taken.',
  closed: 'We could not complete this payment. If your card was charged, please contact us.',
  refunded: 'It could not be added to the pension, so it was refunded to your card.',
};

export const paymentSchema = z.object({
  id: idSchema,
  accountId: idSchema,
  type: contributionTypeSchema,
  amount: amountSchema,
  fee: amountSchema,
  total: amountSchema,
  status: paymentStatusSchema,
  failureReason: failureReasonSchema.nullable(),
  /** The saved card that was charged. */
  cardId: idSchema.nullable(),
  savesCard: z.boolean(),
  /** The card that this payment saved. */
  savedCardId: idSchema.nullable(),
  cardReference: z.string().nullable(),
  scheduleId: idSchema.nullable(),
  /** Set only while the status is `awaitingCard`. */
  hostedPage: z.object({ paymentUrl: z.string(), returnUrl: z.string() }).nullable(),
  transactionId: idSchema.nullable(),
  createdAt: instantSchema,
});
export type Payment = z.infer<typeof paymentSchema>;

const access = ['member'] as const;
export const paymentParamsSchema = z.object({ paymentId: idSchema });

export const paymentsApi = {
  createPayment: defineEndpoint({
    method: 'POST',
    path: '/payments',
    summary: 'Pay a contribution with a saved card, or open a hosted page for a new one',
    access,
    idempotent: true,
    body: newPaymentSchema,
    response: paymentSchema,
  }),
  listPendingPayments: defineEndpoint({
    method: 'GET',
    path: '/payments/pending',
    summary: 'List the newest payments that have no outcome yet',
    access,
    response: z.object({ payments: z.array(paymentSchema) }),
  }),
  getPayment: defineEndpoint({
    method: 'GET',
    path: '/payments/:paymentId',
    summary: 'Get a payment, first asking the gateway unless it has succeeded',
    access,
    params: paymentParamsSchema,
    response: paymentSchema,
  }),
  cancelPayment: defineEndpoint({
    method: 'POST',
    path: '/payments/:paymentId/cancel',
    summary: "Close a payment's hosted page, unless it has been paid",
    access,
    params: paymentParamsSchema,
    response: paymentSchema,
  }),
  listCards: defineEndpoint({
    method: 'GET',
    path: '/cards',
    summary: 'List saved cards, newest first',
    access,
    response: z.object({ cards: z.array(cardSchema) }),
  }),
  removeCard: defineEndpoint({
    method: 'DELETE',
    path: '/cards/:cardId',
    summary: 'Remove a saved card and pause its schedules',
    access,
    params: z.object({ cardId: idSchema }),
    response: emptySchema,
  }),
};
