import { employersApi } from '@rumbu/contract/api/employers';
import { staffEmployersApi } from '@rumbu/contract/staff/employers';
import type { FastifyInstance } from 'fastify';
import { runInTransaction, type Dependencies } from '../dependencies';
import { registerRoute } from '../http/route';
import { createEmployer, getEmployer, listEmployers, renameEmployer } from './employers';
import { acceptLinkRequest, declineLinkRequest, endOwnLink, listMemberEmployers } from './links';

export function registerEmployerRoutes(app: FastifyInstance, dependencies: Dependencies): void {
  const { db } = dependencies;

  registerRoute(app, staffEmployersApi.listEmployers, ({ query }) => listEmployers(db, query));

  registerRoute(app, staffEmployersApi.getEmployer, ({ params }) =>
    getEmployer(db, params.employerId),
  );

  registerRoute(app, staffEmployersApi.createEmployer, async ({ actor, body }) => ({
    id: await runInTransaction(dependencies, (scope) => createEmployer(scope, actor, body.name)),
  }));

  registerRoute(app, staffEmployersApi.renameEmployer, async ({ actor, params, body }) => {
    await runInTransaction(dependencies, (scope) =>
      renameEmployer(scope, actor, params.employerId, body.name),
    );
    return {};
  });
}

export function registerLinkRoutes(app: FastifyInstance, dependencies: Dependencies): void {
  registerRoute(app, employersApi.listEmployers, ({ actor }) =>
    listMemberEmployers(dependencies.db, actor.userId),
  );

  registerRoute(app, employersApi.acceptRequest, async ({ actor, params }) => {
    await runInTransaction(dependencies, (scope) =>
      acceptLinkRequest(scope, actor.userId, params.requestId),
    );
    return {};
  });

  registerRoute(app, employersApi.declineRequest, async ({ actor, params }) => {
    await runInTransaction(dependencies, (scope) =>
      declineLinkRequest(scope, actor.userId, params.requestId),
    );
    return {};
  });

  registerRoute(app, employersApi.endLink, async ({ actor, params }) => {
    await runInTransaction(dependencies, (scope) => endOwnLink(scope, actor.userId, params.linkId));
    return {};
  });
}
