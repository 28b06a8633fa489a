import * as z from 'zod';
import { deriveCardToken, describeCard, TEST_CARDS } from './cards';
import type { GatewayFaults } from './faults';
import { MERCHANT_ID, type WebhookSender } from './webhooks';

export const paymentRequestSchema = z.strictObject({
  payment_id: z.string().regex(/^pay_[A-Za-z0-9]{26}$/),
  amount: z.int().positive(),
  currency: z.string(),
  capture_method: z.literal('automatic'),
  customer: z.strictObject({ id: z.string().max(64) }),
  description: z.string(),
  profile_id: z.string().optional(),
  confirm: z.boolean(),
  payment_link: z.boolean().optional(),
  allowed_payment_method_types: z.array(z.string()).optional(),
  return_url: z.url().optional(),
  session_expiry: z.int().optional(),
  setup_future_usage: z.enum(['off_session', 'on_session']).optional(),
  off_session: z.boolean().optional(),
  recurring_details: z
    .strictObject({ type: z.literal('payment_method_id'), data: z.string() })
    .optional(),
});

export interface StoredPayment {
  request: z.infer<typeof paymentRequestSchema>;
  status: string;
  /** In kobo. */
  receivedAmount: number | null;
  cardNumber: string | null;
  pageUrl: string | null;
  refunds: object[];
  disputes: object[];
  createdAt: Date;
}

export interface GatewayState {
  faults: GatewayFaults;
  payments: Map<string, StoredPayment>;
  deletedTokens: Set<string>;
  webhooks: WebhookSender;
  getTime: () => Date;
}

export function toPaymentReply(payment: StoredPayment): object {
  const { request, cardNumber, pageUrl } = payment;
  const isSaved = cardNumber && request.setup_future_usage && payment.status === 'succeeded';
  return {
    payment_id: request.payment_id,
    merchant_id: MERCHANT_ID,
    processor_merchant_id: MERCHANT_ID,
    status: payment.status,
    amount: request.amount,
    net_amount: request.amount,
    amount_capturable: 0,
    amount_received: payment.receivedAmount,
    currency: request.currency,
    customer_id: request.customer.id,
    attempt_count: 1,
    created: payment.createdAt.toISOString(),
    payment_method: cardNumber && 'card',
    payment_method_data: cardNumber && { card: describeCard(cardNumber) },
    payment_method_id: isSaved ? deriveCardToken(request.customer.id, cardNumber) : null,
    setup_future_usage: request.setup_future_usage ?? null,
    payment_link: pageUrl && { link: pageUrl, payment_link_id: `plink_${request.payment_id}` },
    refunds: payment.refunds,
    disputes: payment.disputes,
  };
}

/** Resolves when the webhook that reports `status` has been delivered, held or dropped. */
export function setPaymentStatus(
  state: GatewayState,
  payment: StoredPayment,
  status: 'succeeded' | 'failed' | 'processing' | 'cancelled',
  receivedAmount = payment.request.amount,
): Promise<void> {
  payment.status = status;
  payment.receivedAmount = status === 'succeeded' ? receivedAmount : null;
  if (payment.cardNumber === TEST_CARDS.unresponsive) return Promise.resolve();
  return state.webhooks.sendEvent(`payment_${status}`, 'payment_details', toPaymentReply(payment));
}

/** The webhook races the reply to the charge, as a real one does. */
export function chargeCard(state: GatewayState, payment: StoredPayment, cardNumber: string): void {
  const { request } = payment;
  const isDeclined =
    cardNumber === TEST_CARDS.declined ||
    (cardNumber === TEST_CARDS.declinedOnceSaved && request.off_session);
  if (state.faults.downgradesSavedCards && request.setup_future_usage) {
    request.setup_future_usage = 'on_session';
  }
  payment.cardNumber = cardNumber;
  const status = state.faults.forcedStatus ?? (isDeclined ? 'failed' : 'succeeded');
  void setPaymentStatus(state, payment, status);
}
