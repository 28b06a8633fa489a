import { paymentsApi, type Payment } from '@rumbu/contract/api/payments';
import type { FastifyInstance } from 'fastify';
import { runInTransaction, type Dependencies } from '../dependencies';
import { GatewayUnavailableError } from '../gateway/gateway';
import { registerRoute } from '../http/route';
import { listCards, removeCard } from './cards';
import { createPayment } from './create-payment';
import { getReturnUrl } from './gateway-routes';
import { getOwnedPayment, listPendingPayments } from './records';
import { cancelPayment, refreshPayment } from './settlement';
import type { PaymentRecord } from './tables';

export function registerPaymentRoutes(app: FastifyInstance, dependencies: Dependencies): void {
  const { db, settings } = dependencies;
  const returnUrl = getReturnUrl(settings);

  function toPayment(payment: PaymentRecord): Payment {
    const { status, paymentUrl, createdAt } = payment;
    const hostedPage = status === 'awaitingCard' && paymentUrl ? { paymentUrl, returnUrl } : null;
    return { ...payment, hostedPage, createdAt: createdAt.toISOString() };
  }

  registerRoute(app, paymentsApi.createPayment, async ({ actor, idempotencyKey, body }) =>
    toPayment(await createPayment(dependencies, actor.userId, idempotencyKey, body)),
  );

  registerRoute(app, paymentsApi.listPendingPayments, async ({ actor }) => {
    const payments = await listPendingPayments(db, actor.userId);
    return { payments: payments.map(toPayment) };
  });

  registerRoute(app, paymentsApi.getPayment, async ({ actor, params }) => {
    const payment = await getOwnedPayment(db, actor.userId, params.paymentId);
    if (payment.status === 'succeeded') return toPayment(payment);
    return toPayment(await refreshPayment(dependencies, payment));
  });

  registerRoute(app, paymentsApi.cancelPayment, async ({ actor, params }) => {
    const payment = await getOwnedPayment(db, actor.userId, params.paymentId);
    const result = await cancelPayment(dependencies, payment);
    // A busy gateway refuses the cancellation, which the app must then repeat.
    if (result.status === 'awaitingCard') throw new GatewayUnavailableError();
    return toPayment(result);
  });

  registerRoute(app, paymentsApi.listCards, async ({ actor }) => ({
    cards: await listCards(db, actor.userId),
  }));

  registerRoute(app, paymentsApi.removeCard, async ({ actor, params }) => {
    await runInTransaction(dependencies, (scope) => removeCard(scope, actor.userId, params.cardId));
    return {};
  });
}
