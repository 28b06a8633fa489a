import type { FastifyInstance, FastifyReply } from 'fastify';
import { findCardNumber, TEST_CARDS } from './cards';
import {
  chargeCard,
  paymentRequestSchema,
  setPaymentStatus,
  toPaymentReply,
  type GatewayState,
  type StoredPayment,
} from './payments';

interface ResourceRoute {
  Params: { id: string };
}

function sendError(
  reply: FastifyReply,
  status: number,
  code: string,
  message: string,
): FastifyReply {
  const type = status >= 500 ? 'api' : 'invalid_request';
  return reply.status(status).send({ error: { type, code, message } });
}

/** The part of Hyperswitch's merchant API that the server's adapter calls. */
export function registerApiRoutes(api: FastifyInstance, state: GatewayState, apiKey: string): void {
  const { faults, payments, deletedTokens } = state;

  api.addHook('onRequest', async (request, reply) => {
    if (faults.isDown) return sendError(reply, 503, 'HE_00', 'Service unavailable');
    if (request.headers['api-key'] !== apiKey) return sendError(reply, 401, 'IR_01', 'Invalid key');
    return undefined;
  });

  api.post('/payments', async (request, reply) => {
    const { data: body, error } = paymentRequestSchema.safeParse(request.body);
    if (error) return sendError(reply, 400, 'IR_06', error.message);
    if (payments.has(body.payment_id)) return sendError(reply, 400, 'HE_01', 'Duplicate payment');
    const token = body.recurring_details?.data;
    const cardNumber = token && findCardNumber(body.customer.id, token);
    if (token && (!cardNumber || deletedTokens.has(token))) {
      return sendError(reply, 404, 'HE_02', 'Unknown payment method');
    }

    const payment: StoredPayment = {
      request: body,
      status: 'requires_payment_method',
      receivedAmount: null,
      cardNumber: null,
      pageUrl: body.payment_link ? `http://${request.host}/pay/${body.payment_id}` : null,
      refunds: [],
      disputes: [],
      createdAt: state.getTime(),
    };
    payments.set(body.payment_id, payment);
    if (cardNumber) chargeCard(state, payment, cardNumber);

    if (faults.replyFault === 'disconnect') request.raw.socket.destroy();
    if (faults.replyFault || cardNumber === TEST_CARDS.unresponsive) return reply.hijack();
    return toPaymentReply(payment);
  });

  api.get<ResourceRoute>('/payments/:id', async ({ params }, reply) => {
    const payment = payments.get(params.id);
    return payment ? toPaymentReply(payment) : sendError(reply, 404, 'HE_02', 'Unknown payment');
  });

  api.post<ResourceRoute>('/payments/:id/cancel', async ({ params }, reply) => {
    const payment = payments.get(params.id);
    if (!payment) return sendError(reply, 404, 'HE_02', 'Unknown payment');
    if (payment.status !== 'requires_payment_method') {
      return sendError(reply, 400, 'IR_16', `Cannot cancel a payment in status ${payment.status}`);
    }
    void setPaymentStatus(state, payment, 'cancelled');
    return toPaymentReply(payment);
  });

  api.delete<ResourceRoute>('/payment_methods/:id', ({ params }) => {
    deletedTokens.add(params.id);
    return { payment_method_id: params.id, deleted: true };
  });
}
