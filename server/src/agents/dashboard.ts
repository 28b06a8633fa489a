import type { AgentActivity, AgentDashboard } from '@rumbu/contract/api/agent-dashboard';
import { toMonth } from '@rumbu/contract';
import { getToday } from '../clock';
import type { Database } from '../database/connection';
import { definePreparedStatement } from '../database/prepared';
import type { Dependencies } from '../dependencies';
import { getCommissionTotals } from './commissions';
import { contributionStatus } from './contribution-status';
import { listKycChanges } from './kyc-changes';

const RECENT_ACTIVITY_COUNT = 8;

const selectCounts = definePreparedStatement<
  { agentId: string },
  Pick<AgentDashboard, 'memberCount' | 'rejectedKycCount' | 'unreadCount'>
>(
  'select_agent_counts',
  `select
     count(*) as member_count,
     count(*) filter (where kyc_status = 'rejected') as rejected_kyc_count,
     (select count(*) from notifications where user_id = $agentId and not is_read) as unread_count
   from users where agent_id = $agentId`,
);

async function listRecentActivity(db: Database, agentId: string): Promise<AgentActivity[]> {
  const contributions = await db
    .selectFrom('agentContributions')
    .innerJoin('users', 'users.id', 'agentContributions.memberId')
    .select(['agentContributions.id', 'agentContributions.createdAt', 'memberId', 'amount'])
    .select(['users.fullName as memberName', 'users.agentId as currentAgentId'])
    .select(contributionStatus.as('status'))
    .where('agentContributions.agentId', '=', agentId)
    .orderBy('agentContributions.createdAt', 'desc')
    .orderBy('agentContributions.id', 'desc')
    .limit(RECENT_ACTIVITY_COUNT)
    .execute();
  const kycChanges = await listKycChanges(db, agentId, { limit: RECENT_ACTIVITY_COUNT });
  const activities: AgentActivity[] = [
    ...contributions.map(({ createdAt, currentAgentId, ...contribution }) => ({
      ...contribution,
      kind: 'contribution' as const,
      isMemberAssigned: currentAgentId === agentId,
      createdAt: createdAt.toISOString(),
    })),
    ...kycChanges.items.map((change) => ({ ...change, kind: 'kyc' as const })),
  ];
  return activities
    .sort((first, second) => second.createdAt.localeCompare(first.createdAt))
    .slice(0, RECENT_ACTIVITY_COUNT);
}

export async function getDashboard(
  dependencies: Dependencies,
  agentId: string,
): Promise<AgentDashboard> {
  const month = toMonth(getToday(dependencies));
  const [[counts], commissions, recentActivity] = await Promise.all([
    selectCounts(dependencies.db, { agentId }),
    getCommissionTotals(dependencies, agentId, month),
    listRecentActivity(dependencies.db, agentId),
  ]);
  if (!counts) throw new Error('select_agent_counts returned no row');
  return { ...counts, commissions, recentActivity };
}
