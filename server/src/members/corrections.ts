import { normalizeForSearch } from '@rumbu/contract';
import type { MemberCorrection } from '@rumbu/contract/staff/members';
import { recordAuditEvent, type AuditDetails } from '../audit/record';
import type { Actor } from '../auth/actor';
import { assertAdult } from '../auth/registration';
import { endUserSessions } from '../auth/sessions';
import { isUniqueViolation } from '../database/connection';
import type { TransactionScope } from '../dependencies';
import { ConflictError, RefusalError } from '../errors';
import { queueMail } from '../mail/queue';
import { notifyUser } from '../notifications/notify';
import { rethrowEmailConflict, type User } from '../users/create-user';
import { lockUser } from '../users/lock-user';
import { startSecurityHold } from '../users/security-hold';
import { getVisibleMember } from '../users/visibility';
import { assertNotOwnRecord } from '../users/own-record';

const CORRECTABLE_FIELDS = [
  { name: 'fullName', label: 'name' },
  { name: 'email', label: 'email' },
  { name: 'phone', label: 'phone number' },
  { name: 'dateOfBirth', label: 'date of birth' },
  { name: 'pensionNumber', label: 'pension number' },
] as const;

const listFormat = new Intl.ListFormat('en-GB');

function rethrowUniqueConflict(error: unknown): never {
  if (isUniqueViolation(error, 'users_pension_number_key')) {
    throw new ConflictError('pension_number_taken', 'Another member has this pension number.', {
      field: 'pensionNumber',
    });
  }
  rethrowEmailConflict(error);
}

/** Whoever controls the email can reset the password, so a change is treated like a reset. */
async function secureEmailChange(scope: TransactionScope, previous: User): Promise<void> {
  await endUserSessions(scope, previous.id);
  await startSecurityHold(scope, previous.id, 'Your email address was changed');
  await queueMail(scope, {
    to: previous.email,
    subject: 'Your Rumbu email address was changed',
    text: 'Our office has moved your Rumbu sign-in to another email address. If you did not ask for this, contact us at once.',
  });
}

export async function correctMember(
  scope: TransactionScope,
  actor: Actor,
  memberId: string,
  { reason, ...values }: MemberCorrection,
): Promise<void> {
  await getVisibleMember(scope.db, actor, memberId);
  await assertNotOwnRecord(scope.db, actor, memberId);
  const previous = await lockUser(scope, memberId);
  if (values.dateOfBirth) assertAdult(scope, values.dateOfBirth);
  const corrected = await scope.db
    .updateTable('users')
    .set({
      ...values,
      searchName: normalizeForSearch(values.fullName ?? previous.fullName),
      pensionNumber: values.pensionNumber === '' ? null : values.pensionNumber,
    })
    .where('id', '=', memberId)
    .returningAll()
    .executeTakeFirstOrThrow()
    .catch(rethrowUniqueConflict);

  const changedFields = CORRECTABLE_FIELDS.filter(({ name }) => corrected[name] !== previous[name]);
  if (changedFields.length === 0) throw new RefusalError('no_change', 'Nothing was changed.');
  if (corrected.email !== previous.email) await secureEmailChange(scope, previous);

  const details: AuditDetails = { reason };
  for (const { name } of changedFields) {
    details[name] = `${previous[name] ?? 'none'} → ${corrected[name] ?? 'none'}`;
  }
  await recordAuditEvent(scope, {
    actorId: actor.userId,
    action: 'member.corrected',
    subjectUserId: memberId,
    details,
  });
  const labels = listFormat.format(changedFields.map(({ label }) => label));
  await notifyUser(scope, {
    userId: memberId,
    subject: 'profile',
    title: 'Your details were updated',
    body: `Our office updated your ${labels}. Check your profile, and contact us if anything is wrong.`,
  });
}
