import { ADULT_AGE } from '@rumbu/contract';
import type { TransactionScope } from '../dependencies';
import { ConflictError, RefusalError } from '../errors';
import { createId } from '../ids';
import { lockUser } from '../users/lock-user';
import { getChild } from './records';

export async function requestHandover(
  scope: TransactionScope,
  parentId: string,
  { childId, memberNumber }: { childId: string; memberNumber: string },
): Promise<void> {
  const { db, clock } = scope;
  await lockUser(scope, parentId);
  const child = await getChild(scope, parentId, childId);
  if (child.age < ADULT_AGE) {
    throw new RefusalError('child_under_age', `A pension is handed over at ${ADULT_AGE}.`);
  }
  if (child.status !== 'handoverDue') {
    throw new ConflictError('handover_exists', 'You have already asked for this handover.');
  }

  const recipient = await db
    .selectFrom('users')
    .select('id')
    .where('memberNumber', '=', memberNumber)
    .where('id', '<>', parentId)
    .where('status', '=', 'active')
    .where('kycStatus', '=', 'verified')
    .where('dateOfBirth', '=', child.dateOfBirth)
    .executeTakeFirst();
  if (!recipient) {
    // One message for every cause, so that it reveals nothing about another member.
    const message = "No verified member has this number and your child's date of birth.";
    throw new RefusalError('recipient_not_found', message, { field: 'memberNumber' });
  }
  await db
    .insertInto('childHandovers')
    .values({ id: createId(), childId, recipientUserId: recipient.id, createdAt: clock.now() })
    .execute();
}
