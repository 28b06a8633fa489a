import { idempotencyApi } from '@rumbu/contract/api/idempotency';
import type { FastifyInstance } from 'fastify';
import type { Dependencies } from '../dependencies';
import { registerRoute } from '../http/route';
import { voidIdempotencyKey } from './service';

export function registerIdempotencyRoutes(app: FastifyInstance, dependencies: Dependencies): void {
  registerRoute(app, idempotencyApi.voidKey, ({ actor, params }) =>
    voidIdempotencyKey(dependencies, actor.userId, params.key),
  );
}
