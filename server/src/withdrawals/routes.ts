import { withdrawalsApi } from '@rumbu/contract/api/withdrawals';
import type { FastifyInstance } from 'fastify';
import { runInTransaction, type Dependencies } from '../dependencies';
import { registerRoute } from '../http/route';
import { getWithdrawalEligibility } from './eligibility';
import { getWithdrawal, listWithdrawals } from './queries';
import { declareRetirement, getRetirement } from './retirement';
import { submitWithdrawal } from './submit';

export function registerWithdrawalRoutes(app: FastifyInstance, dependencies: Dependencies): void {
  const { db } = dependencies;

  registerRoute(app, withdrawalsApi.getEligibility, ({ actor }) =>
    getWithdrawalEligibility(dependencies, actor.userId),
  );

  registerRoute(app, withdrawalsApi.submitWithdrawal, async ({ actor, body, idempotencyKey }) => {
    const withdrawalId = await submitWithdrawal(dependencies, actor, { ...body, idempotencyKey });
    return getWithdrawal(db, actor, withdrawalId);
  });

  registerRoute(app, withdrawalsApi.listWithdrawals, ({ actor, query }) =>
    listWithdrawals(db, actor.userId, query),
  );

  registerRoute(app, withdrawalsApi.getWithdrawal, ({ actor, params }) =>
    getWithdrawal(db, actor, params.withdrawalId),
  );

  registerRoute(app, withdrawalsApi.getRetirement, ({ actor }) =>
    getRetirement(dependencies, actor.userId),
  );

  registerRoute(app, withdrawalsApi.declareRetirement, ({ actor }) =>
    runInTransaction(dependencies, (scope) => declareRetirement(scope, actor.userId)),
  );
}
