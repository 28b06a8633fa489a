import { randomUUID } from 'node:crypto';
import fastifyFormbody from '@fastify/formbody';
import { fastify } from 'fastify';
import type { Clock } from '../../../server/src/clock';
import { convertFromKobo, convertToKobo } from '../../../server/src/gateway/hyperswitch-payment';
import { registerApiRoutes } from './api-routes';
import { NO_GATEWAY_FAULTS, type GatewayFaults } from './faults';
import { registerPageRoutes } from './page-routes';
import { setPaymentStatus, type GatewayState, type StoredPayment } from './payments';
import { createWebhookSender, type WebhookSender } from './webhooks';

const CONNECTOR = 'stand_in';

interface GatewayOptions {
  host: string;
  port?: number;
  apiKey: string;
  webhookUrl: string;
  webhookSecret: string;
  clock: Clock;
}

export interface RecordedCharge {
  reference: string;
  /** The paying member's user id. */
  customerId: string;
  total: string;
  createdAt: Date;
}

/** Amounts are decimal strings that default to the payment's total. Each change sends its webhook. */
export interface GatewayStandIn extends Omit<WebhookSender, 'sendEvent'> {
  url: string;
  faults: GatewayFaults;
  deletedTokens: ReadonlySet<string>;
  resetFaults(): void;
  /** The successful charges, oldest first, of one customer or of all. */
  listCharges(customerId?: string): RecordedCharge[];
  /** Also turns a failed payment into a successful one. */
  markSucceeded(reference: string, receivedTotal?: string): Promise<void>;
  markFailed(reference: string): Promise<void>;
  refundPayment(reference: string, amount?: string): Promise<void>;
  loseDispute(reference: string, amount?: string): Promise<void>;
  stop(): Promise<void>;
}

/** Speaks Hyperswitch's HTTP API. Payments are kept in memory. */
export async function startGatewayStandIn(options: GatewayOptions): Promise<GatewayStandIn> {
  const faults = { ...NO_GATEWAY_FAULTS };
  const webhooks = createWebhookSender(options.webhookUrl, options.webhookSecret, faults);
  const state: GatewayState = {
    faults,
    webhooks,
    payments: new Map(),
    deletedTokens: new Set(),
    getTime: () => options.clock.now(),
  };

  const server = fastify({ forceCloseConnections: true });
  await server.register(fastifyFormbody);
  await server.register(async (api) => registerApiRoutes(api, state, options.apiKey));
  registerPageRoutes(server, state);

  function getPayment(reference: string): StoredPayment {
    const payment = state.payments.get(reference);
    if (!payment) throw new Error(`The gateway stand-in has no payment ${reference}`);
    return payment;
  }

  return {
    url: await server.listen({ host: options.host, port: options.port ?? 0 }),
    faults,
    deletedTokens: state.deletedTokens,
    releaseWebhooks: webhooks.releaseWebhooks,
    waitForWebhooks: webhooks.waitForWebhooks,
    resetFaults: () => void Object.assign(faults, NO_GATEWAY_FAULTS),
    listCharges: (customerId) =>
      [...state.payments.values()]
        .filter(({ status }) => status === 'succeeded')
        .filter(({ request }) => customerId === undefined || request.customer.id === customerId)
        .map(({ request, receivedAmount, createdAt }) => ({
          reference: request.payment_id,
          customerId: request.customer.id,
          total: convertFromKobo(receivedAmount ?? request.amount),
          createdAt,
        })),
    markSucceeded(reference, receivedTotal) {
      const receivedAmount = receivedTotal ? convertToKobo(receivedTotal) : undefined;
      return setPaymentStatus(state, getPayment(reference), 'succeeded', receivedAmount);
    },
    markFailed: (reference) => setPaymentStatus(state, getPayment(reference), 'failed'),
    refundPayment(reference, amount) {
      const { request, refunds } = getPayment(reference);
      const refund = {
        refund_id: `ref_${randomUUID()}`,
        payment_id: reference,
        amount: amount ? convertToKobo(amount) : request.amount,
        currency: request.currency,
        status: 'succeeded',
        connector: CONNECTOR,
      };
      refunds.push(refund);
      return webhooks.sendEvent('refund_succeeded', 'refund_details', refund);
    },
    loseDispute(reference, amount) {
      const { request, disputes } = getPayment(reference);
      const dispute = {
        dispute_id: `dp_${randomUUID()}`,
        amount: String(amount ? convertToKobo(amount) : request.amount),
        dispute_stage: 'dispute',
        dispute_status: 'dispute_lost',
        connector_status: 'lost',
        connector_dispute_id: randomUUID(),
        created_at: state.getTime().toISOString(),
      };
      disputes.push(dispute);
      return webhooks.sendEvent('dispute_lost', 'dispute_details', {
        ...dispute,
        payment_id: reference,
        attempt_id: `${reference}_1`,
        currency: request.currency,
        connector: CONNECTOR,
        is_already_refunded: false,
      });
    },
    async stop() {
      await webhooks.waitForWebhooks();
      await server.close();
    },
  };
}
