import { Decimal, toAmount } from '@rumbu/contract';
import * as z from 'zod';
import type { GatewayCard, GatewayPayment } from './gateway';

const KOBO_PER_NAIRA = 100;

/** Any other status is `processing`. */
const STATES_BY_STATUS: Record<string, GatewayPayment['state']> = {
  requires_payment_method: 'awaitingCard',
  requires_confirmation: 'awaitingCard',
  succeeded: 'succeeded',
  failed: 'declined',
  cancelled: 'cancelled',
  expired: 'cancelled',
};
const LOST_DISPUTE_STATUSES = ['dispute_lost', 'dispute_accepted'];

const cardSchema = z.object({ last4: z.string().nullish(), card_network: z.string().nullish() });

export const hyperswitchPaymentSchema = z.object({
  status: z.string(),
  amount: z.int(),
  amount_received: z.int().nullish(),
  currency: z.string(),
  payment_link: z.object({ link: z.url({ protocol: /^https?$/ }) }).nullish(),
  payment_method_id: z.string().nullish(),
  payment_method_data: z.object({ card: cardSchema.nullish() }).nullish(),
  setup_future_usage: z.string().nullish(),
  refunds: z.array(z.object({ status: z.string(), amount: z.int() })).nullish(),
  disputes: z
    .array(z.object({ dispute_status: z.string(), amount: z.coerce.number().int() }))
    .nullish(),
});
type HyperswitchPayment = z.output<typeof hyperswitchPaymentSchema>;

export function convertToKobo(amount: string): number {
  return Decimal.mul(amount, KOBO_PER_NAIRA).toNumber();
}

export function convertFromKobo(kobo: number): string {
  return toAmount(Decimal.div(kobo, KOBO_PER_NAIRA));
}

function toGatewayCard(payment: HyperswitchPayment): GatewayCard | null {
  const card = payment.payment_method_data?.card;
  if (!card?.last4) return null;
  const isReusable = payment.setup_future_usage === 'off_session';
  return {
    brand: card.card_network ?? 'Card',
    last4: card.last4,
    token: isReusable ? (payment.payment_method_id ?? null) : null,
  };
}

export function toGatewayPayment(payment: HyperswitchPayment): GatewayPayment {
  const { status, amount } = payment;
  const refunds = (payment.refunds ?? []).filter((refund) => refund.status === 'succeeded');
  const lostDisputes = (payment.disputes ?? []).filter((dispute) =>
    LOST_DISPUTE_STATUSES.includes(dispute.dispute_status),
  );
  const returnedKobo = [...refunds, ...lostDisputes].reduce((sum, item) => sum + item.amount, 0);
  return {
    state: STATES_BY_STATUS[status] ?? 'processing',
    rawStatus: status,
    total: convertFromKobo(status === 'succeeded' ? (payment.amount_received ?? amount) : amount),
    currency: payment.currency,
    returnedTotal: convertFromKobo(status === 'cancelled_post_capture' ? amount : returnedKobo),
    hasLostDispute: lostDisputes.length > 0,
    paymentUrl: payment.payment_link?.link ?? null,
    card: toGatewayCard(payment),
  };
}
