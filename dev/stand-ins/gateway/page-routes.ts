import { addSeconds } from 'date-fns';
import type { FastifyInstance } from 'fastify';
import { deriveCardToken, TEST_CARD_DESCRIPTIONS, TEST_CARDS } from './cards';
import { renderCardForm, renderMessagePage, renderReturnPage } from './page-html';
import { chargeCard, type GatewayState, type StoredPayment } from './payments';

interface PageRoute {
  Params: { id: string };
  Body: { cardNumber?: string } | undefined;
}

function isPayable(state: GatewayState, { status, request, createdAt }: StoredPayment): boolean {
  const expiresAt = addSeconds(createdAt, request.session_expiry ?? 0);
  return status === 'requires_payment_method' && state.getTime() < expiresAt;
}

function renderCurrentPage(state: GatewayState, payment: StoredPayment | undefined): string {
  if (payment && isPayable(state, payment)) return renderCardForm(payment);
  if (!payment?.cardNumber) return renderMessagePage('This payment link has expired');
  if (payment.cardNumber === TEST_CARDS.unresponsive) {
    return renderMessagePage('Contacting your bank…');
  }
  return renderReturnPage(payment);
}

function submitCardForm(state: GatewayState, payment: StoredPayment, typedNumber: string): string {
  const cardNumber = typedNumber.replace(/\D/g, '');
  if (!(cardNumber in TEST_CARD_DESCRIPTIONS)) {
    return renderCardForm(payment, 'Use one of the test cards below.');
  }
  if (payment.request.setup_future_usage) {
    state.deletedTokens.delete(deriveCardToken(payment.request.customer.id, cardNumber));
  }
  chargeCard(state, payment, cardNumber);
  return renderCurrentPage(state, payment);
}

/** The hosted card page. */
export function registerPageRoutes(server: FastifyInstance, state: GatewayState): void {
  server.get<PageRoute>('/pay/:id', ({ params }, reply) =>
    reply.type('text/html').send(renderCurrentPage(state, state.payments.get(params.id))),
  );

  server.post<PageRoute>('/pay/:id', ({ params, body }, reply) => {
    const payment = state.payments.get(params.id);
    const page =
      payment && isPayable(state, payment)
        ? submitCardForm(state, payment, body?.cardNumber ?? '')
        : renderCurrentPage(state, payment);
    return reply.type('text/html').send(page);
  });
}
