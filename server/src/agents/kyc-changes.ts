import type { Page } from '@rumbu/contract';
import type { KycChange, KycChangeQuery } from '@rumbu/contract/api/agent-members';
import { sql } from 'kysely';
import type { Database } from '../database/connection';
import { fetchPage, mapPage } from '../database/pagination';

const isLatestEvent = sql<boolean>`kyc_events.id = (
  select latest.id from kyc_events as latest where latest.user_id = users.id
  order by latest.created_at desc, latest.id desc limit 1
)`;

export async function listKycChanges(
  db: Database,
  agentId: string,
  { status, ...pageQuery }: KycChangeQuery,
): Promise<Page<KycChange>> {
  let query = db
    .selectFrom('kycEvents')
    .innerJoin('users', 'users.id', 'kycEvents.userId')
    .select(['kycEvents.id', 'fromStatus', 'toStatus', 'reason', 'kycEvents.createdAt'])
    .select(['users.id as memberId', 'users.fullName as memberName'])
    .where('users.agentId', '=', agentId);
  if (status) query = query.where('users.kycStatus', '=', status).where(isLatestEvent);
  const page = await fetchPage(query, pageQuery, { table: 'kycEvents' });
  return mapPage(page, (change) => ({ ...change, createdAt: change.createdAt.toISOString() }));
}
