import { referenceDataApi } from '@rumbu/contract/api/reference-data';
import { staffReferenceDataApi } from '@rumbu/contract/staff/reference-data';
import type { FastifyInstance } from 'fastify';
import { runInTransaction, type Dependencies } from '../dependencies';
import { registerRoute } from '../http/route';
import { createBank, listBanks, updateBank } from './banks';
import { createPfa, listPfas, updatePfa } from './pfas';

export function registerReferenceDataRoutes(
  app: FastifyInstance,
  dependencies: Dependencies,
): void {
  const { db } = dependencies;

  registerRoute(app, referenceDataApi.getReferenceData, async () => {
    const [pfas, banks] = await Promise.all([listPfas(db), listBanks(db)]);
    return {
      pfas: pfas.filter((pfa) => pfa.isActive && pfa.price !== null),
      banks: banks.filter((bank) => bank.isActive),
    };
  });

  registerRoute(app, staffReferenceDataApi.listReferenceData, async () => ({
    pfas: await listPfas(db),
    banks: await listBanks(db),
  }));

  registerRoute(app, staffReferenceDataApi.createPfa, async ({ actor, body }) => ({
    id: await runInTransaction(dependencies, (scope) => createPfa(scope, actor, body.name)),
  }));

  registerRoute(app, staffReferenceDataApi.updatePfa, async ({ actor, params, body }) => {
    await runInTransaction(dependencies, (scope) => updatePfa(scope, actor, params.pfaId, body));
    return {};
  });

  registerRoute(app, staffReferenceDataApi.createBank, async ({ actor, body }) => {
    await runInTransaction(dependencies, (scope) => createBank(scope, actor, body));
    return {};
  });

  registerRoute(app, staffReferenceDataApi.updateBank, async ({ actor, params, body }) => {
    await runInTransaction(dependencies, (scope) => updateBank(scope, actor, params.code, body));
    return {};
  });
}
