import type { Page, PageQuery } from '@rumbu/contract';
import type { ClosureState } from '@rumbu/contract/api/closure';
import type { QueuedClosure } from '@rumbu/contract/staff/closures';
import type { Database } from '../database/connection';
import { fetchPage, mapPage } from '../database/pagination';
import { CLOSURE_BLOCKERS } from './closure-blockers';

export async function listClosures(
  db: Database,
  query: PageQuery & { state: ClosureState },
): Promise<Page<QueuedClosure> & { openCount: number }> {
  const requests = db
    .selectFrom('closureRequests')
    .innerJoin('users', 'users.id', 'closureRequests.memberId')
    .selectAll('closureRequests')
    .select(['users.fullName', 'users.memberNumber', CLOSURE_BLOCKERS.as('blockers')])
    .where('state', '=', query.state);
  const order = query.state === 'open' ? 'asc' : 'desc';
  const page = await fetchPage(requests, query, { table: 'closureRequests', order });
  const { openCount } = await db
    .selectFrom('closureRequests')
    .select(({ fn }) => fn.countAll<number>().as('openCount'))
    .where('state', '=', 'open')
    .executeTakeFirstOrThrow();
  return {
    ...mapPage(page, ({ memberId, fullName, memberNumber, ...request }) => ({
      ...request,
      member: { id: memberId, fullName, memberNumber },
      createdAt: request.createdAt.toISOString(),
    })),
    openCount,
  };
}
