import * as z from 'zod';
import { paymentParamsSchema, paymentStatusSchema } from '../api/payments';
import { defineEndpoint } from '../endpoint';
import {
  amountSchema,
  createPageSchema,
  emptySchema,
  idSchema,
  instantSchema,
  pageQuerySchema,
  reasonInputSchema,
} from '../schemas';

export const STUCK_AFTER_MINUTES = 60;

/** Why a charge that succeeded at the gateway was not credited. */
export const holdReasonSchema = z.enum(['amountMismatch', 'accountClosed']);
export type PaymentHoldReason = z.infer<typeof holdReasonSchema>;

export const stuckPaymentSchema = z.object({
  id: idSchema,
  memberId: idSchema,
  memberName: z.string(),
  memberNumber: z.string().nullable(),
  total: amountSchema,
  cardReference: z.string().nullable(),
  gatewayReference: z.string(),
  gatewayStatus: z.string().nullable(),
  holdReason: holdReasonSchema.nullable(),
  createdAt: instantSchema,
});
export type StuckPayment = z.infer<typeof stuckPaymentSchema>;

const access = ['administrator'] as const;

export const staffPaymentsApi = {
  listStuckPayments: defineEndpoint({
    method: 'GET',
    path: '/staff/payments/stuck',
    summary: 'List card payments that are held or have had no outcome for an hour, oldest first',
    access,
    query: pageQuerySchema,
    response: createPageSchema(stuckPaymentSchema),
  }),
  countStuckPayments: defineEndpoint({
    method: 'GET',
    path: '/staff/payments/stuck/count',
    summary: 'Count the stuck card payments',
    access,
    response: z.object({ count: z.number() }),
  }),
  checkPayment: defineEndpoint({
    method: 'POST',
    path: '/staff/payments/:paymentId/check',
    summary: 'Ask the gateway about a payment and apply its answer',
    access,
    params: paymentParamsSchema,
    response: z.object({ status: paymentStatusSchema }),
  }),
  closePayment: defineEndpoint({
    method: 'POST',
    path: '/staff/payments/:paymentId/close',
    summary: 'Record a stuck payment as failed',
    access,
    params: paymentParamsSchema,
    body: z.object({ reason: reasonInputSchema }),
    response: emptySchema,
  }),
};
