import type { Page } from '@rumbu/contract';
import { agentReferenceSchema } from '@rumbu/contract/api/agent-contributions';
import type { AgentPayment, AgentPaymentQuery } from '@rumbu/contract/staff/agent-payments';
import { sql, type RawBuilder } from 'kysely';
import type { Database } from '../database/connection';
import { fetchPage, mapPage } from '../database/pagination';
import { toContainsPattern } from '../database/search';
import { listMatchingUserIds } from '../members/search';
import { contributionStatus } from './contribution-status';

/** Computes `contributionStatus` only for the few payments in `state` that have a reversal. */
function hasStatus(state: 'credited' | 'held'): RawBuilder<boolean> {
  return sql`agent_contributions.state = ${state} and not exists (
    select from transactions
    where reversed_transaction_id = agent_contributions.transaction_id and ${contributionStatus} = 'reversed'
  )`;
}

/** Subqueries run only for the rows of the page. With joins, the planner tests every payment in page order. */
const DETAIL_COLUMNS = [
  sql<string>`(select full_name from users where id = member_id)`.as('memberName'),
  sql<string>`(select member_number from users where id = member_id)`.as('memberNumber'),
  sql<string>`(select full_name from users where id = agent_contributions.agent_id)`.as(
    'agentName',
  ),
  sql<string | null>`(select reference from transactions where id = transaction_id)`.as(
    'transactionReference',
  ),
  sql<string | null>`(
    select bank_reference from bank_matches where transaction_id = agent_contributions.transaction_id
  )`.as('bankReference'),
  contributionStatus.as('status'),
];

/** Reads `search` as a whole reference, or else as a member or an agent, or else as part of a reference. */
async function buildSearchCondition(db: Database, search: string): Promise<RawBuilder<boolean>> {
  const reference = search.replace(/[\s-]/g, '').toUpperCase();
  const isReference = agentReferenceSchema.safeParse(reference).success && /\d/.test(reference);
  if (isReference) return sql`agent_contributions.reference = ${reference}`;
  const memberIds = await listMatchingUserIds(db, search, 'member');
  const agentIds = await listMatchingUserIds(db, search, 'agent');
  if (memberIds.length === 0 && agentIds.length === 0) {
    return sql`agent_contributions.reference like ${toContainsPattern(reference)}`;
  }
  return sql`(
    agent_contributions.member_id = any (${memberIds}) or agent_contributions.agent_id = any (${agentIds})
  )`;
}

export async function listAgentPayments(
  db: Database,
  { status, search, ...pageQuery }: AgentPaymentQuery,
): Promise<Page<AgentPayment>> {
  let query = db.selectFrom('agentContributions').selectAll().select(DETAIL_COLUMNS);
  if (status !== 'all') query = query.where(hasStatus(status));
  if (search) query = query.where(await buildSearchCondition(db, search));
  const order = status === 'all' ? 'desc' : 'asc';
  const page = await fetchPage(query, pageQuery, { table: 'agentContributions', order });
  return mapPage(page, (payment) => ({
    ...payment,
    recordedAt: payment.recordedAt.toISOString(),
    receivedAt: payment.createdAt.toISOString(),
  }));
}

export async function countAgentPayments(
  db: Database,
  status: 'credited' | 'held',
): Promise<number> {
  const { paymentCount } = await db
    .selectFrom('agentContributions')
    .select(({ fn }) => fn.countAll<number>().as('paymentCount'))
    .where(hasStatus(status))
    .executeTakeFirstOrThrow();
  return paymentCount;
}
