import { childrenApi } from '@rumbu/contract/api/children';
import { staffChildrenApi } from '@rumbu/contract/staff/children';
import { secondsInHour } from 'date-fns/constants';
import type { FastifyInstance } from 'fastify';
import { runInTransaction, type Dependencies } from '../dependencies';
import { registerRoute } from '../http/route';
import { enforceRateLimit } from '../security/rate-limit';
import { correctChild } from './correction';
import { addChild, updateChild } from './details';
import { completeHandover, rejectHandover } from './handover-decisions';
import { getHandoverReview, listRequestedHandovers } from './handover-queue';
import { requestHandover } from './handover-request';
import { getChild, listChildren } from './records';

const HANDOVER_REQUEST_LIMIT = { maxAttempts: 10, windowSeconds: secondsInHour };

export function registerChildRoutes(app: FastifyInstance, dependencies: Dependencies): void {
  registerRoute(app, childrenApi.listChildren, async ({ actor }) => ({
    children: await listChildren(dependencies, actor.userId),
  }));

  registerRoute(app, childrenApi.addChild, ({ actor, body }) =>
    runInTransaction(dependencies, (scope) => addChild(scope, actor.userId, body)),
  );

  registerRoute(app, childrenApi.getChild, ({ actor, params }) =>
    getChild(dependencies, actor.userId, params.childId),
  );

  registerRoute(app, childrenApi.updateChild, async ({ actor, params, body }) => {
    await runInTransaction(dependencies, (scope) =>
      updateChild(scope, actor.userId, { ...params, ...body }),
    );
    return {};
  });

  registerRoute(app, childrenApi.requestHandover, async ({ actor: { userId }, params, body }) => {
    await enforceRateLimit(dependencies, { ...HANDOVER_REQUEST_LIMIT, key: `handover:${userId}` });
    await runInTransaction(dependencies, (scope) =>
      requestHandover(scope, userId, { ...params, ...body }),
    );
    return {};
  });
}

export function registerStaffChildRoutes(app: FastifyInstance, dependencies: Dependencies): void {
  registerRoute(app, staffChildrenApi.correctChild, async ({ actor, params, body }) => {
    await runInTransaction(dependencies, (scope) => correctChild(scope, actor, params, body));
    return {};
  });

  registerRoute(app, staffChildrenApi.listHandovers, ({ query }) =>
    listRequestedHandovers(dependencies.db, query),
  );

  registerRoute(app, staffChildrenApi.getHandover, ({ actor, params }) =>
    getHandoverReview(dependencies, actor, params.handoverId),
  );

  registerRoute(app, staffChildrenApi.completeHandover, async ({ actor, params }) => {
    await runInTransaction(dependencies, (scope) =>
      completeHandover(scope, actor, params.handoverId),
    );
    return {};
  });

  registerRoute(app, staffChildrenApi.rejectHandover, async ({ actor, params, body }) => {
    await runInTransaction(dependencies, (scope) =>
      rejectHandover(scope, actor, { ...params, ...body }),
    );
    return {};
  });
}
