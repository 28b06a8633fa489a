import { ADULT_AGE, getAge } from '@rumbu/contract';
import type { ChildCorrection } from '@rumbu/contract/staff/children';
import { recordAuditEvent, type AuditDetails } from '../audit/record';
import type { Actor } from '../auth/actor';
import { getToday } from '../clock';
import type { TransactionScope } from '../dependencies';
import { ConflictError, RefusalError } from '../errors';
import { notifyUser } from '../notifications/notify';
import { lockUser } from '../users/lock-user';
import { getVisibleMember } from '../users/visibility';
import { assertNotOwnRecord } from '../users/own-record';
import { assertDistinctFromSiblings, assertNotFutureDate } from './details';
import { getChild } from './records';

const CORRECTABLE_FIELDS = ['fullName', 'dateOfBirth'] as const;

/** Unlike the parent's own correction, this is allowed after a payment and at any age. */
export async function correctChild(
  scope: TransactionScope,
  actor: Actor,
  { memberId, childId }: { memberId: string; childId: string },
  { reason, ...values }: ChildCorrection,
): Promise<void> {
  await getVisibleMember(scope.db, actor, memberId);
  await assertNotOwnRecord(scope.db, actor, memberId);
  await lockUser(scope, memberId);
  const previous = await getChild(scope, memberId, childId);
  const changedFields = CORRECTABLE_FIELDS.filter((name) => values[name] !== previous[name]);
  if (changedFields.length === 0) throw new RefusalError('no_change', 'Nothing was changed.');
  // A handover's recipient was matched against these details.
  if (previous.latestHandover && previous.latestHandover.state !== 'rejected') {
    const message = 'These details cannot change once a handover is requested or completed.';
    throw new ConflictError('child_locked', message);
  }
  const today = getToday(scope);
  assertNotFutureDate(values.dateOfBirth, today);
  await assertDistinctFromSiblings(scope, memberId, { childId, ...values });

  const isUnderAge = getAge(values.dateOfBirth, today) < ADULT_AGE;
  await scope.db
    .updateTable('children')
    .set({ ...values, ...(isUnderAge && { cameOfAgeAt: null }) })
    .where('id', '=', childId)
    .execute();

  const details: AuditDetails = { child: previous.fullName, reason };
  for (const name of changedFields) details[name] = `${previous[name]} → ${values[name]}`;
  await recordAuditEvent(scope, {
    actorId: actor.userId,
    action: 'child.corrected',
    subjectUserId: memberId,
    details,
  });
  await notifyUser(scope, {
    userId: memberId,
    subject: 'child',
    subjectId: childId,
    title: "Your child's details were updated",
    body: `Our office updated the details of ${values.fullName}. Check them, and contact us if anything is wrong.`,
  });
}
