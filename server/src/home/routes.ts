import { accountsApi } from '@rumbu/contract/api/accounts';
import { homeApi } from '@rumbu/contract/api/home';
import type { FastifyInstance } from 'fastify';
import { getToday } from '../clock';
import type { Dependencies } from '../dependencies';
import { registerRoute } from '../http/route';
import { listOpenAccounts } from './accounts';
import { createHomeReader } from './summary';

export function registerHomeRoutes(app: FastifyInstance, dependencies: Dependencies): void {
  const getHome = createHomeReader(dependencies);
  registerRoute(app, homeApi.getHome, ({ actor }) => getHome(actor.userId));

  registerRoute(app, accountsApi.listAccounts, async ({ actor }) => ({
    accounts: await listOpenAccounts(dependencies.db, actor.userId),
    today: getToday(dependencies),
  }));
}
