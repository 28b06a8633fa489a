import type { Endpoint } from '@rumbu/contract';
import type { FastifyInstance } from 'fastify';
import type { Actor } from '../auth/actor';
import { authenticateRequest } from '../auth/authenticate';
import { createSessionLookup } from '../auth/session-lookup';
import type { Dependencies } from '../dependencies';
import { ForbiddenError } from '../errors';

declare module 'fastify' {
  interface FastifyContextConfig {
    access?: Endpoint['access'];
  }
  interface FastifyRequest {
    actor: Actor | null;
  }
}

/** Checks the caller before the body is read. A route that declares no access admits nobody. */
export function registerAccessControl(app: FastifyInstance, dependencies: Dependencies): void {
  const findSession = createSessionLookup(dependencies);
  app.decorateRequest('actor', null);
  app.addHook('onRequest', async (request) => {
    const { access = [] } = request.routeOptions.config;
    if (access === 'public' || request.is404) return;
    const actor = await authenticateRequest(dependencies, findSession, request);
    if (!access.includes(actor.role)) throw new ForbiddenError();
    request.actor = actor;
  });
}
