import { staffAgentPaymentsApi } from '@rumbu/contract/staff/agent-payments';
import { staffAgentsApi } from '@rumbu/contract/staff/agents';
import type { FastifyInstance } from 'fastify';
import { recordAuditEvent } from '../audit/record';
import { listSignedInDevices } from '../auth/sessions';
import { fetchPage } from '../database/pagination';
import { runInTransaction, type Dependencies } from '../dependencies';
import { ConflictError } from '../errors';
import { createCsvDownload } from '../http/download';
import { registerRoute } from '../http/route';
import { getVisibleMember } from '../users/visibility';
import { reassignMembers } from './assignments';
import { selectAgentCommissions, toCommissionTable } from './commission-report';
import { getAgent, listAgents, revokeAgentDevice } from './directory';
import { listAssignedMembers } from './members';
import { creditHeldPayment, declineHeldPayment, matchAgentPayment } from './payment-decisions';
import { countAgentPayments, listAgentPayments } from './payment-list';

export function registerStaffAgentRoutes(app: FastifyInstance, dependencies: Dependencies): void {
  const { db } = dependencies;

  registerRoute(app, staffAgentsApi.listAgents, ({ query }) => listAgents(db, query));

  registerRoute(app, staffAgentsApi.getAgent, async ({ params }) => ({
    ...(await getAgent(db, params.agentId)),
    devices: await listSignedInDevices(dependencies, params.agentId),
  }));

  registerRoute(app, staffAgentsApi.revokeDevice, async ({ actor, params }) => {
    await runInTransaction(dependencies, (scope) => revokeAgentDevice(scope, actor.userId, params));
    return {};
  });

  registerRoute(app, staffAgentsApi.listMembers, ({ params, query }) =>
    listAssignedMembers(db, params.agentId, query),
  );

  registerRoute(app, staffAgentsApi.reassignAllMembers, async ({ actor, params, body }) => {
    const assignment = { ...body, previousAgentId: params.agentId, memberId: null };
    await runInTransaction(dependencies, (scope) =>
      reassignMembers(scope, actor.userId, assignment),
    );
    return {};
  });

  registerRoute(app, staffAgentsApi.getMemberAgent, async ({ actor, params }) => {
    const { agentId } = await getVisibleMember(db, actor, params.memberId);
    return { agent: agentId ? await getAgent(db, agentId) : null };
  });

  registerRoute(app, staffAgentsApi.assignMember, async ({ actor, params, body }) => {
    const { status } = await getVisibleMember(db, actor, params.memberId);
    if (status === 'closed')
      throw new ConflictError('account_closed', 'This membership is closed.');
    await runInTransaction(dependencies, (scope) =>
      reassignMembers(scope, actor.userId, { ...body, ...params }),
    );
    return {};
  });

  registerRoute(app, staffAgentsApi.listCommissions, ({ params, query }) =>
    fetchPage(selectAgentCommissions(dependencies, params.month), query, {
      table: 'users',
      order: 'asc',
    }),
  );

  registerRoute(app, staffAgentsApi.exportCommissions, async ({ actor, params, reply }) => {
    const { month } = params;
    const agents = await selectAgentCommissions(dependencies, month)
      .orderBy('users.searchName')
      .execute();
    await recordAuditEvent(dependencies, {
      actorId: actor.userId,
      action: 'commissions.exported',
      details: { month },
    });
    return createCsvDownload(reply, `commissions-${month}.csv`, toCommissionTable(month, agents));
  });
}

export function registerStaffAgentPaymentRoutes(
  app: FastifyInstance,
  dependencies: Dependencies,
): void {
  const { db } = dependencies;

  registerRoute(app, staffAgentPaymentsApi.listPayments, ({ query }) =>
    listAgentPayments(db, query),
  );

  registerRoute(app, staffAgentPaymentsApi.countWaiting, async () => ({
    unmatchedCount: await countAgentPayments(db, 'credited'),
    heldCount: await countAgentPayments(db, 'held'),
  }));

  registerRoute(app, staffAgentPaymentsApi.matchPayment, async ({ actor, params, body }) => {
    const decision = { ...params, ...body, actorId: actor.userId };
    await runInTransaction(dependencies, (scope) => matchAgentPayment(scope, decision));
    return {};
  });

  registerRoute(app, staffAgentPaymentsApi.creditHeldPayment, async ({ actor, params }) => {
    const decision = { ...params, actorId: actor.userId };
    await runInTransaction(dependencies, (scope) => creditHeldPayment(scope, decision));
    return {};
  });

  registerRoute(app, staffAgentPaymentsApi.declineHeldPayment, async ({ actor, params, body }) => {
    const decision = { ...params, ...body, actorId: actor.userId };
    await runInTransaction(dependencies, (scope) => declineHeldPayment(scope, decision));
    return {};
  });
}
