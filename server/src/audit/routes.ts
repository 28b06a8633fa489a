import { auditApi } from '@rumbu/contract/staff/audit';
import type { FastifyInstance } from 'fastify';
import type { Dependencies } from '../dependencies';
import { registerRoute } from '../http/route';
import { listAuditActions, listAuditEntries } from './log';

export function registerAuditRoutes(app: FastifyInstance, dependencies: Dependencies): void {
  registerRoute(app, auditApi.listEntries, ({ query }) => listAuditEntries(dependencies, query));

  registerRoute(app, auditApi.listActions, async () => ({
    actions: await listAuditActions(dependencies.db),
  }));
}
