import type { IncomingHttpHeaders } from 'node:http';
import { RequestError } from '../errors';

/** The gateway gave no usable reply. The request may or may not have taken effect. */
export class GatewayUnavailableError extends RequestError {
  constructor() {
    super(
      503,
      'gateway_unavailable',
      'We could not reach the card payment service. Please try again in a moment.',
    );
  }
}

export interface GatewayCard {
  brand: string;
  last4: string;
  /** Null unless the card was saved for charges that the cardholder does not attend. */
  token: string | null;
}

/** The gateway's view of a payment. Amounts are decimal strings. */
export interface GatewayPayment {
  state: 'awaitingCard' | 'processing' | 'succeeded' | 'declined' | 'cancelled';
  /** The gateway's own name for the state, for the back office. */
  rawStatus: string;
  total: string;
  currency: string;
  /** The sum of all refunds and lost disputes so far. */
  returnedTotal: string;
  hasLostDispute: boolean;
  paymentUrl: string | null;
  card: GatewayCard | null;
}

export interface Charge {
  reference: string;
  customerId: string;
  total: string;
}

export interface HostedCharge extends Charge {
  returnUrl: string;
  expirySeconds: number;
  savesCard: boolean;
}

export interface WebhookEvent {
  /** Null for an event that concerns no payment. */
  reference: string | null;
  reportsSuccess: boolean;
}

/**
 * A card payment gateway. Each asynchronous method can reject with `GatewayUnavailableError`.
 * The two methods that create a payment are idempotent by `reference`, and resolve to null when the
 * gateway refused the request and created nothing.
 */
export interface Gateway {
  /** The identifier under which the gateway stores the payment whose UUID is `paymentId`. */
  createReference(paymentId: string): string;
  createHostedPayment(charge: HostedCharge): Promise<GatewayPayment | null>;
  chargeSavedCard(charge: Charge, cardToken: string): Promise<GatewayPayment | null>;
  findPayment(reference: string): Promise<GatewayPayment | null>;
  /** Closes a hosted page. Has no effect once the cardholder has submitted it. */
  cancelPayment(reference: string): Promise<void>;
  deleteCard(cardToken: string): Promise<void>;
  /** Returns null when the signature in `headers` does not match `body`. */
  verifyWebhook(body: Buffer, headers: IncomingHttpHeaders): WebhookEvent | null;
}
