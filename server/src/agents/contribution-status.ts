import type {
  AgentContributionOutcome,
  AgentContributionStatus,
} from '@rumbu/contract/api/agent-contributions';
import { sql } from 'kysely';
import type { Database } from '../database/connection';
import { NotFoundError } from '../errors';

/** The status of an `agent_contributions` row. A full reversal counts wherever it was made. */
export const contributionStatus = sql<AgentContributionStatus>`
  case when agent_contributions.amount <= (
    select sum(reversal.amount) from transactions as reversal
    where reversal.reversed_transaction_id = agent_contributions.transaction_id
  ) then 'reversed' else agent_contributions.state end`;

export async function getContributionOutcome(
  db: Database,
  agentId: string,
  contributionId: string,
): Promise<AgentContributionOutcome> {
  const { createdAt, ...outcome } = await db
    .selectFrom('agentContributions')
    .select(['id', contributionStatus.as('status'), 'declineReason', 'createdAt'])
    .where('id', '=', contributionId)
    .where('agentId', '=', agentId)
    .executeTakeFirstOrThrow(() => new NotFoundError('payment'));
  return { ...outcome, receivedAt: createdAt.toISOString() };
}
