import { createHmac, timingSafeEqual } from 'node:crypto';
import { CURRENCY } from '@rumbu/contract';
import type { Logger } from 'pino';
import * as z from 'zod';
import type { Settings } from '../settings';
import { GatewayUnavailableError, type Charge, type Gateway, type GatewayPayment } from './gateway';
import { sendHttpRequest } from './http-request';
import { convertToKobo, hyperswitchPaymentSchema, toGatewayPayment } from './hyperswitch-payment';

const SIGNATURE_HEADER = 'x-webhook-signature-512';
/** Busy and duplicate: another request for the same payment may be in flight. */
const CONTENTION_CODES = ['HE_00', 'HE_01'];
const NOT_FOUND_CODE = 'HE_02';
/** An error with one of these HTTP statuses concerns the request itself. `blocked` comes with 200. */
const REFUSAL_STATUSES = [200, 400, 404, 422];

const errorSchema = z.object({ error: z.object({ code: z.string() }).optional() });
const webhookSchema = z.object({
  event_type: z.string(),
  content: z.object({ object: z.object({ payment_id: z.string().nullish() }) }),
});

interface Reply {
  status: number;
  body: unknown;
  errorCode: string | undefined;
}

function isRefusal(reply: Reply): boolean {
  return reply.errorCode !== undefined && REFUSAL_STATUSES.includes(reply.status);
}

export function createHyperswitchGateway(settings: Settings, logger: Logger): Gateway {
  async function sendRequest(method: string, path: string, payload?: object): Promise<Reply> {
    const options = {
      method,
      headers: {
        'api-key': settings.GATEWAY_API_KEY,
        ...(payload && { 'content-type': 'application/json' }),
      },
      signal: AbortSignal.timeout(settings.GATEWAY_TIMEOUT_MS),
    };
    try {
      const url = `${settings.GATEWAY_URL}${path}`;
      const { status, text } = await sendHttpRequest(
        url,
        options,
        payload && JSON.stringify(payload),
      );
      const body: unknown = text === '' ? null : JSON.parse(text);
      return { status, body, errorCode: errorSchema.safeParse(body).data?.error?.code };
    } catch (error) {
      logger.warn({ err: error }, 'gateway request failed');
      throw new GatewayUnavailableError();
    }
  }

  function rejectReply({ status, errorCode }: Reply): never {
    logger.warn({ status, errorCode }, 'unexpected gateway reply');
    throw new GatewayUnavailableError();
  }

  function readPayment(reply: Reply): GatewayPayment {
    const payment = hyperswitchPaymentSchema.safeParse(reply.body).data;
    return reply.status === 200 && payment ? toGatewayPayment(payment) : rejectReply(reply);
  }

  async function findPayment(reference: string): Promise<GatewayPayment | null> {
    const reply = await sendRequest('GET', `/payments/${reference}?force_sync=true`);
    return reply.status === 404 && reply.errorCode === NOT_FOUND_CODE ? null : readPayment(reply);
  }

  async function createPayment(charge: Charge, fields: object): Promise<GatewayPayment | null> {
    const reply = await sendRequest('POST', '/payments', {
      payment_id: charge.reference,
      amount: convertToKobo(charge.total),
      currency: CURRENCY,
      capture_method: 'automatic',
      customer: { id: charge.customerId },
      description: 'Rumbu pension contribution',
      profile_id: settings.GATEWAY_PROFILE_ID,
      ...fields,
    });
    if (!isRefusal(reply)) return readPayment(reply);
    // A duplicate is refused, not replayed, and other refusals can leave a payment behind.
    const payment = await findPayment(charge.reference);
    if (payment) return payment;
    if (CONTENTION_CODES.includes(reply.errorCode ?? '')) rejectReply(reply);
    logger.warn({ status: reply.status, errorCode: reply.errorCode }, 'gateway refused a payment');
    return null;
  }

  return {
    findPayment,
    createReference(paymentId) {
      const uuidValue = BigInt(`0x${paymentId.replaceAll('-', '')}`);
      return `pay_${uuidValue.toString(36).padStart(26, '0')}`;
    },
    createHostedPayment: (charge) =>
      createPayment(charge, {
        confirm: false,
        payment_link: true,
        allowed_payment_method_types: ['credit', 'debit'],
        return_url: charge.returnUrl,
        session_expiry: charge.expirySeconds,
        setup_future_usage: charge.savesCard ? 'off_session' : undefined,
      }),
    chargeSavedCard: (charge, cardToken) =>
      createPayment(charge, {
        confirm: true,
        off_session: true,
        recurring_details: { type: 'payment_method_id', data: cardToken },
      }),
    async cancelPayment(reference) {
      const reply = await sendRequest('POST', `/payments/${reference}/cancel`, {
        cancellation_reason: 'abandoned',
      });
      if (reply.status !== 200 && !isRefusal(reply)) rejectReply(reply);
    },
    async deleteCard(cardToken) {
      const path = `/payment_methods/${encodeURIComponent(cardToken)}`;
      const reply = await sendRequest('DELETE', path);
      if (reply.status !== 200 && reply.errorCode !== NOT_FOUND_CODE) rejectReply(reply);
    },
    verifyWebhook(body, headers) {
      const expected = createHmac('sha512', settings.GATEWAY_WEBHOOK_SECRET).update(body).digest();
      const received = Buffer.from(String(headers[SIGNATURE_HEADER]), 'hex');
      if (received.length !== expected.length || !timingSafeEqual(received, expected)) return null;
      const event = webhookSchema.safeParse(JSON.parse(body.toString())).data;
      return {
        reference: event?.content.object.payment_id ?? null,
        reportsSuccess: event?.event_type === 'payment_succeeded',
      };
    },
  };
}
