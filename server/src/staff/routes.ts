import { staffUsersApi } from '@rumbu/contract/staff/users';
import type { FastifyInstance } from 'fastify';
import { runInTransaction, type Dependencies } from '../dependencies';
import { registerRoute } from '../http/route';
import { inviteUser, listUsers, resetUser, restoreUser, suspendUser } from './users';

export function registerStaffUserRoutes(app: FastifyInstance, dependencies: Dependencies): void {
  registerRoute(app, staffUsersApi.listUsers, ({ query }) => listUsers(dependencies.db, query));

  registerRoute(app, staffUsersApi.inviteUser, async ({ actor, body }) => {
    const { id } = await runInTransaction(dependencies, (scope) =>
      inviteUser(scope, actor.userId, body),
    );
    return { id };
  });

  registerRoute(app, staffUsersApi.suspendUser, async ({ actor, params, body }) => {
    await runInTransaction(dependencies, (scope) =>
      suspendUser(scope, actor.userId, params.userId, body.reason),
    );
    return {};
  });

  registerRoute(app, staffUsersApi.restoreUser, async ({ actor, params }) => {
    await runInTransaction(dependencies, (scope) =>
      restoreUser(scope, actor.userId, params.userId),
    );
    return {};
  });

  registerRoute(app, staffUsersApi.resetUser, async ({ actor, params }) => {
    await runInTransaction(dependencies, (scope) => resetUser(scope, actor.userId, params.userId));
    return {};
  });
}
