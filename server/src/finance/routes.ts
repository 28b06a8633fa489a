import { financeApi } from '@rumbu/contract/staff/finance';
import type { FastifyInstance } from 'fastify';
import { runInTransaction, type Dependencies } from '../dependencies';
import { registerRoute } from '../http/route';
import { runIdempotently } from '../idempotency/service';
import { getDailyReport, listDailyReports, runDailyReport } from './daily-reports';
import { findReversibleTransaction, listReversals, reverseByAdministrator } from './reversals';
import { listShortfalls, resolveShortfall } from './shortfalls';

export function registerFinanceRoutes(app: FastifyInstance, dependencies: Dependencies): void {
  const { db } = dependencies;

  registerRoute(app, financeApi.findTransaction, ({ query }) =>
    findReversibleTransaction(db, query.reference),
  );

  registerRoute(
    app,
    financeApi.reverseTransaction,
    async ({ actor, params, body, idempotencyKey }) => {
      const reversal = { ...params, ...body };
      const request = {
        userId: actor.userId,
        key: idempotencyKey,
        operation: 'reversal',
        body: reversal,
      };
      await runIdempotently(dependencies, request, (scope, id) =>
        reverseByAdministrator(scope, actor.userId, { ...reversal, id }),
      );
      return {};
    },
  );

  registerRoute(app, financeApi.listReversals, ({ query }) => listReversals(db, query));

  registerRoute(app, financeApi.listShortfalls, ({ query }) => listShortfalls(db, query));

  registerRoute(app, financeApi.resolveShortfall, async ({ actor, params, body }) => {
    await runInTransaction(dependencies, (scope) =>
      resolveShortfall(scope, actor.userId, params.shortfallId, body),
    );
    return {};
  });

  registerRoute(app, financeApi.listDailyReports, ({ query }) => listDailyReports(db, query));

  registerRoute(app, financeApi.getDailyReport, ({ params }) =>
    getDailyReport(db, params.reportDate),
  );

  registerRoute(app, financeApi.runDailyReport, ({ body }) =>
    runDailyReport(dependencies, body.reportDate),
  );
}
