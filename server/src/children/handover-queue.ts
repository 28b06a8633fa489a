import type { Page, PageQuery } from '@rumbu/contract';
import type { HandoverReview, QueuedHandover } from '@rumbu/contract/staff/children';
import type { Actor } from '../auth/actor';
import type { Database } from '../database/connection';
import { countRows } from '../database/count';
import { fetchPage, mapPage } from '../database/pagination';
import type { Dependencies } from '../dependencies';
import { NotFoundError } from '../errors';
import { getVisibleMember } from '../users/visibility';
import { getChild } from './records';

export async function listRequestedHandovers(
  db: Database,
  pageQuery: PageQuery,
): Promise<Page<QueuedHandover> & { waitingCount: number }> {
  const requested = db
    .selectFrom('childHandovers')
    .innerJoin('children', 'children.id', 'childHandovers.childId')
    .innerJoin('users as parent', 'parent.id', 'children.parentUserId')
    .innerJoin('users as recipient', 'recipient.id', 'childHandovers.recipientUserId')
    .selectAll('childHandovers')
    .select(['children.fullName as childName', 'parent.fullName as parentName'])
    .select('recipient.fullName as recipientName')
    .where('state', '=', 'requested');
  const page = await fetchPage(requested, pageQuery, { table: 'childHandovers', order: 'asc' });
  return {
    ...mapPage(page, (row) => ({ ...row, createdAt: row.createdAt.toISOString() })),
    waitingCount: await countRows(requested),
  };
}

export async function getHandoverReview(
  dependencies: Dependencies,
  actor: Actor,
  handoverId: string,
): Promise<HandoverReview> {
  const { db } = dependencies;
  const handover = await db
    .selectFrom('childHandovers')
    .innerJoin('children', 'children.id', 'childHandovers.childId')
    .selectAll('childHandovers')
    .select('parentUserId')
    .where('childHandovers.id', '=', handoverId)
    .executeTakeFirstOrThrow(() => new NotFoundError('handover'));
  return {
    ...handover,
    child: await getChild(dependencies, handover.parentUserId, handover.childId),
    parent: await getVisibleMember(db, actor, handover.parentUserId),
    recipient: await getVisibleMember(db, actor, handover.recipientUserId),
    createdAt: handover.createdAt.toISOString(),
  };
}
