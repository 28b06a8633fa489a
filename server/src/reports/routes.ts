import { reportsApi } from '@rumbu/contract/api/reports';
import { statementsApi } from '@rumbu/contract/api/statements';
import type { FastifyInstance } from 'fastify';
import type { Dependencies } from '../dependencies';
import { registerRoute } from '../http/route';
import { getOwnedAccount } from '../ledger/accounts';
import { getContributionChart } from './contribution-totals';
import { getStatement, getStatementSummary } from './statements';
import { getValueHistory } from './valuations';

export function registerReportRoutes(app: FastifyInstance, dependencies: Dependencies): void {
  const { db } = dependencies;

  registerRoute(app, reportsApi.getContributionChart, async ({ actor, params, query }) => {
    const account = await getOwnedAccount(db, actor.userId, params.accountId);
    return getContributionChart(dependencies, account.id, query);
  });

  registerRoute(app, reportsApi.getValueHistory, async ({ actor, params }) => {
    const account = await getOwnedAccount(db, actor.userId, params.accountId);
    return { valuations: await getValueHistory(dependencies, account.id) };
  });

  registerRoute(app, statementsApi.getSummary, async ({ actor, params, query }) => {
    const account = await getOwnedAccount(db, actor.userId, params.accountId);
    return getStatementSummary(dependencies, account, query);
  });

  registerRoute(app, statementsApi.getStatement, async ({ actor, params, query }) => {
    const account = await getOwnedAccount(db, actor.userId, params.accountId);
    return getStatement(dependencies, account, query);
  });
}
