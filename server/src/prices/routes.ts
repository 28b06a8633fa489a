import { pricesApi } from '@rumbu/contract/staff/prices';
import type { FastifyInstance } from 'fastify';
import { getToday } from '../clock';
import { runInTransaction, type Dependencies } from '../dependencies';
import { registerRoute } from '../http/route';
import { listLatestPrices, listPrices } from './queries';
import { correctReviewedPrice, publishReviewedPrice } from './service';

export function registerPriceRoutes(app: FastifyInstance, dependencies: Dependencies): void {
  const { db } = dependencies;

  registerRoute(app, pricesApi.listLatestPrices, async () => ({
    today: getToday(dependencies),
    pfas: await listLatestPrices(db),
  }));

  registerRoute(app, pricesApi.listPrices, ({ params, query }) =>
    listPrices(db, params.pfaId, query),
  );

  registerRoute(app, pricesApi.publishPrice, ({ actor, params, body }) =>
    runInTransaction(dependencies, (scope) =>
      publishReviewedPrice(scope, actor.userId, params.pfaId, body),
    ),
  );

  registerRoute(app, pricesApi.correctPrice, ({ actor, params, body }) =>
    runInTransaction(dependencies, (scope) =>
      correctReviewedPrice(scope, actor.userId, params.priceId, body),
    ),
  );
}
