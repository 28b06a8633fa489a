import { staffPaymentsApi } from '@rumbu/contract/staff/payments';
import type { FastifyInstance } from 'fastify';
import type { Dependencies } from '../dependencies';
import { registerRoute } from '../http/route';
import { getPayment } from './records';
import { refreshPayment } from './settlement';
import { closeStuckPayment, countStuckPayments, listStuckPayments } from './stuck-payments';

export function registerStaffPaymentRoutes(app: FastifyInstance, dependencies: Dependencies): void {
  registerRoute(app, staffPaymentsApi.listStuckPayments, ({ query }) =>
    listStuckPayments(dependencies, query),
  );

  registerRoute(app, staffPaymentsApi.countStuckPayments, () => countStuckPayments(dependencies));

  registerRoute(app, staffPaymentsApi.checkPayment, async ({ params }) =>
    refreshPayment(dependencies, await getPayment(dependencies.db, params.paymentId)),
  );

  registerRoute(app, staffPaymentsApi.closePayment, async ({ actor, params, body }) => {
    await closeStuckPayment(dependencies, actor.userId, params.paymentId, body.reason);
    return {};
  });
}
