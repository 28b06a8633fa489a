import type { Page } from '@rumbu/contract';
import type { AgentSummary } from '@rumbu/contract/staff/agents';
import type { SearchPageQuery } from '@rumbu/contract/staff/members';
import { sql } from 'kysely';
import { recordAuditEvent } from '../audit/record';
import { endSession } from '../auth/sessions';
import type { Database } from '../database/connection';
import { fetchPage, mapPage } from '../database/pagination';
import type { TransactionScope } from '../dependencies';
import { NotFoundError } from '../errors';
import { notifyUser } from '../notifications/notify';
import type { User } from '../users/create-user';
import { getUserStatus } from '../users/status';
import { matchesSearch } from './members';

const memberCount = sql<number>`(
  select count(*) from users as member where member.agent_id = users.id
)`.as('memberCount');

function toAgentSummary(agent: User & { memberCount: number }): AgentSummary {
  return { ...agent, status: getUserStatus(agent), createdAt: agent.createdAt.toISOString() };
}

export async function listAgents(
  db: Database,
  { search = '', ...pageQuery }: SearchPageQuery,
): Promise<Page<AgentSummary>> {
  const query = db
    .selectFrom('users')
    .selectAll()
    .select(memberCount)
    .where('role', '=', 'agent')
    .where(matchesSearch(search, ['searchName', 'email', 'phone']));
  const page = await fetchPage(query, pageQuery, { table: 'users', order: 'asc' });
  return mapPage(page, toAgentSummary);
}

export async function getAgent(db: Database, agentId: string): Promise<AgentSummary> {
  const agent = await db
    .selectFrom('users')
    .selectAll()
    .select(memberCount)
    .where('id', '=', agentId)
    .where('role', '=', 'agent')
    .executeTakeFirstOrThrow(() => new NotFoundError('agent'));
  return toAgentSummary(agent);
}

export async function revokeAgentDevice(
  scope: TransactionScope,
  actorId: string,
  { agentId, sessionId }: { agentId: string; sessionId: string },
): Promise<void> {
  await getAgent(scope.db, agentId);
  await endSession(scope, agentId, sessionId);
  await recordAuditEvent(scope, {
    actorId,
    action: 'device.revoked',
    subjectUserId: agentId,
    subjectId: sessionId,
  });
  await notifyUser(scope, {
    userId: agentId,
    subject: 'security',
    title: 'A device was signed out',
    body: 'The office signed you out of one of your devices. Unsent work stays on that device, and is sent when you sign in on it again.',
  });
}
