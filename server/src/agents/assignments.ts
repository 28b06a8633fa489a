import { formatCount } from '@rumbu/contract';
import type { AgentSummary, Assignment } from '@rumbu/contract/staff/agents';
import { sql } from 'kysely';
import { recordAuditEvent } from '../audit/record';
import type { Database } from '../database/connection';
import type { TransactionScope } from '../dependencies';
import { ConflictError, RefusalError } from '../errors';
import { notifyUsers, type NewNotification } from '../notifications/notify';
import { getAgent } from './directory';

interface Reassignment {
  members: { id: string; fullName: string }[];
  previousAgent: AgentSummary | null;
  nextAgent: AgentSummary | null;
}

async function getAssignableAgent(db: Database, agentId: string): Promise<AgentSummary> {
  const agent = await getAgent(db, agentId);
  if (agent.status === 'active' || agent.status === 'invited') return agent;
  throw new RefusalError('agent_suspended', 'This agent is suspended.', { field: 'agentId' });
}

function buildNotifications({
  members,
  previousAgent,
  nextAgent,
}: Reassignment): NewNotification[] {
  const onlyMember = members.length === 1 ? members[0] : undefined;
  const memberNames = onlyMember?.fullName ?? formatCount(members.length, 'member');
  const notifications = members.map<NewNotification>((member) => ({
    userId: member.id,
    subject: 'profile',
    title: 'Your agent has changed',
    body: nextAgent
      ? `${nextAgent.fullName} is now your Rumbu agent.`
      : 'You no longer have a Rumbu agent. You can still add funds in the app.',
  }));
  if (nextAgent) {
    notifications.push({
      userId: nextAgent.id,
      subject: 'agentMember',
      subjectId: onlyMember?.id,
      title: `Now assigned to you: ${memberNames}`,
      body: 'You can now record their contributions and prepare them for offline use.',
    });
  }
  if (previousAgent) {
    notifications.push({
      userId: previousAgent.id,
      subject: 'agentMember',
      title: `No longer assigned to you: ${memberNames}`,
      body: 'Any payment for them that is still in your queue will go to the office to decide.',
    });
  }
  return notifications;
}

/** Lets the payments still queued on the agent's phone reach the office instead of being refused. */
export async function recordFormerAssignments(
  db: Database,
  agentId: string,
  memberIds: string[],
): Promise<void> {
  await sql`
    insert into former_assignments (member_id, agent_id)
    select unnest(${memberIds}::uuid[]), ${agentId}
    on conflict do nothing
  `.execute(db);
}

/** Moves `memberId`, or every member when it is null, from `previousAgentId` to `agentId`. */
export async function reassignMembers(
  scope: TransactionScope,
  actorId: string,
  { memberId, previousAgentId, agentId }: Assignment & { memberId: string | null },
): Promise<void> {
  const { db } = scope;
  if (agentId === previousAgentId) {
    throw new RefusalError('same_agent', 'Choose a different agent.', { field: 'agentId' });
  }
  const previousAgent = previousAgentId ? await getAgent(db, previousAgentId) : null;
  const nextAgent = agentId ? await getAssignableAgent(db, agentId) : null;
  const members = await db
    .updateTable('users')
    .set({ agentId })
    .where('role', '=', 'member')
    .where('agentId', previousAgentId ? '=' : 'is', previousAgentId)
    .$if(memberId !== null, (query) => query.where('id', '=', memberId))
    .returning(['id', 'fullName'])
    .execute();
  if (members.length === 0) {
    throw new ConflictError('assignment_changed', 'Someone has already changed this assignment.');
  }
  if (previousAgentId) {
    const memberIds = members.map(({ id }) => id);
    await recordFormerAssignments(db, previousAgentId, memberIds);
  }
  await recordAuditEvent(scope, {
    actorId,
    action: memberId ? 'member.reassigned' : 'agent.membersReassigned',
    subjectUserId: memberId ?? previousAgent?.id,
    details: {
      from: previousAgent?.fullName ?? null,
      to: nextAgent?.fullName ?? null,
      members: String(members.length),
    },
  });
  await notifyUsers(scope, buildNotifications({ members, previousAgent, nextAgent }));
}
