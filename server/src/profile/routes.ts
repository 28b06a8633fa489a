import { closureApi } from '@rumbu/contract/api/closure';
import { profileApi } from '@rumbu/contract/api/profile';
import { staffClosuresApi } from '@rumbu/contract/staff/closures';
import type { FastifyInstance } from 'fastify';
import type { Dependencies } from '../dependencies';
import { registerRoute } from '../http/route';
import { closeAccount, declineClosure } from './closure-decisions';
import { listClosures } from './closure-queue';
import { cancelClosure, getClosureStatus, requestClosure } from './closure-requests';
import { getProfile } from './details';

export function registerProfileRoutes(app: FastifyInstance, dependencies: Dependencies): void {
  const { db } = dependencies;

  registerRoute(app, profileApi.getProfile, ({ actor }) => getProfile(db, actor.userId));

  registerRoute(app, closureApi.getClosureStatus, ({ actor }) =>
    getClosureStatus(db, actor.userId),
  );

  registerRoute(app, closureApi.requestClosure, async ({ actor, body }) => {
    await requestClosure(dependencies, actor.userId, body.reason);
    return getClosureStatus(db, actor.userId);
  });

  registerRoute(app, closureApi.cancelClosure, async ({ actor }) => {
    await cancelClosure(dependencies, actor.userId);
    return getClosureStatus(db, actor.userId);
  });

  registerRoute(app, staffClosuresApi.listClosures, ({ query }) => listClosures(db, query));

  registerRoute(app, staffClosuresApi.closeAccount, async ({ actor, params }) => {
    await closeAccount(dependencies, actor.userId, params.requestId);
    return {};
  });

  registerRoute(app, staffClosuresApi.declineClosure, async ({ actor, params, body }) => {
    await declineClosure(dependencies, actor.userId, params.requestId, body.reason);
    return {};
  });
}
