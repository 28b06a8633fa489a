import type { EmployerRelation, MemberEmployers } from '@rumbu/contract/api/employers';
import { recordAuditEvent } from '../audit/record';
import type { Database } from '../database/connection';
import type { TransactionScope } from '../dependencies';
import { ConflictError, NotFoundError } from '../errors';
import { createId } from '../ids';
import { lockUser } from '../users/lock-user';

interface LinkRequest {
  employerId: string;
  employerName: string;
  linkId: string | null;
}

function toRelation(row: { id: string; employerName: string; since: Date }): EmployerRelation {
  return { ...row, since: row.since.toISOString() };
}

export async function listMemberEmployers(
  db: Database,
  memberId: string,
): Promise<MemberEmployers> {
  const requests = await db
    .selectFrom('users')
    .innerJoin('employees', 'employees.email', 'users.email')
    .innerJoin('employers', 'employers.id', 'employees.employerId')
    .select(['employees.id', 'employers.name as employerName', 'invitedAt as since'])
    .where('users.id', '=', memberId)
    .where('linkId', 'is', null)
    .where('isDeclined', '=', false)
    .orderBy('since', 'desc')
    .execute();
  const links = await db
    .selectFrom('employerLinks')
    .innerJoin('employers', 'employers.id', 'employerLinks.employerId')
    .select(['employerLinks.id', 'name as employerName', 'employerLinks.createdAt as since'])
    .where('memberId', '=', memberId)
    .where('endedAt', 'is', null)
    .orderBy('since', 'desc')
    .execute();
  return { requests: requests.map(toRelation), links: links.map(toRelation) };
}

/** A request belongs to the member whose email it was sent to. */
async function lockLinkRequest(
  scope: TransactionScope,
  memberId: string,
  requestId: string,
): Promise<LinkRequest> {
  const { email } = await lockUser(scope, memberId);
  return scope.db
    .selectFrom('employees')
    .innerJoin('employers', 'employers.id', 'employees.employerId')
    .select(['employerId', 'name as employerName', 'linkId'])
    .where('employees.id', '=', requestId)
    .where('email', '=', email)
    .forUpdate('employees')
    .executeTakeFirstOrThrow(() => new NotFoundError('request'));
}

/** Accepting an accepted request changes nothing, so a retry is safe. */
export async function acceptLinkRequest(
  scope: TransactionScope,
  memberId: string,
  requestId: string,
): Promise<void> {
  const { db, clock } = scope;
  const { employerId, employerName, linkId } = await lockLinkRequest(scope, memberId, requestId);
  if (linkId) return;
  const link = await db
    .insertInto('employerLinks')
    .values({ id: createId(), employerId, memberId, createdAt: clock.now() })
    .onConflict((conflict) => conflict.doNothing())
    .returning('id')
    .executeTakeFirst();
  if (!link) {
    const message = `You are already linked to ${employerName}, so you can decline this request.`;
    throw new ConflictError('already_linked', message);
  }
  await db
    .updateTable('employees')
    .set({ linkId: link.id, isDeclined: false, isInvitationPending: false })
    .where('id', '=', requestId)
    .execute();
  await recordAuditEvent(scope, {
    actorId: memberId,
    action: 'employerLink.accepted',
    subjectUserId: memberId,
    subjectId: link.id,
    details: { employer: employerName },
  });
}

export async function declineLinkRequest(
  scope: TransactionScope,
  memberId: string,
  requestId: string,
): Promise<void> {
  const { linkId } = await lockLinkRequest(scope, memberId, requestId);
  if (linkId)
    throw new ConflictError('already_accepted', 'You have already accepted this request.');
  await scope.db
    .updateTable('employees')
    .set({ isDeclined: true, isInvitationPending: false })
    .where('id', '=', requestId)
    .execute();
}

/** Ends the link, whose access the caller has checked. Returns undefined if it had already ended. */
export async function endLink(
  scope: TransactionScope,
  actorId: string,
  linkId: string,
): Promise<{ memberId: string; employerName: string } | undefined> {
  const link = await scope.db
    .updateTable('employerLinks')
    .from('employers')
    .set({ endedAt: scope.clock.now() })
    .whereRef('employers.id', '=', 'employerLinks.employerId')
    .where('employerLinks.id', '=', linkId)
    .where('endedAt', 'is', null)
    .returning(['memberId', 'employers.name as employerName'])
    .executeTakeFirst();
  if (!link) return undefined;
  await recordAuditEvent(scope, {
    actorId,
    action: 'employerLink.ended',
    subjectUserId: link.memberId,
    subjectId: linkId,
    details: { employer: link.employerName },
  });
  return link;
}

export async function endOwnLink(
  scope: TransactionScope,
  memberId: string,
  linkId: string,
): Promise<void> {
  await scope.db
    .selectFrom('employerLinks')
    .select('id')
    .where('id', '=', linkId)
    .where('memberId', '=', memberId)
    .executeTakeFirstOrThrow(() => new NotFoundError('link'));
  await endLink(scope, memberId, linkId);
}
