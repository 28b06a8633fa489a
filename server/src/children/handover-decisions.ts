import { formatNaira } from '@rumbu/contract';
import type { Handover } from '@rumbu/contract/api/children';
import type { HandoverReview } from '@rumbu/contract/staff/children';
import { recordAuditEvent } from '../audit/record';
import type { Actor } from '../auth/actor';
import type { TransactionScope } from '../dependencies';
import { ConflictError } from '../errors';
import { findOwnAccount } from '../ledger/accounts';
import { postHandover } from '../ledger/handover';
import { hasOpenShortfall } from '../ledger/shortfalls';
import { notifyUser } from '../notifications/notify';
import { hasPendingPayment } from '../payments/records';
import { lockUser } from '../users/lock-user';
import { getVisibleMember } from '../users/visibility';
import { assertNotOwnRecord } from '../users/own-record';
import { getHandoverReview } from './handover-queue';

/** Locks both members, then stores and audits the outcome unless the handover is already decided. */
async function recordOutcome(
  scope: TransactionScope,
  actor: Actor,
  { id, ...outcome }: Omit<Handover, 'createdAt'>,
): Promise<HandoverReview> {
  const review = await getHandoverReview(scope, actor, id);
  for (const memberId of [review.parent.id, review.recipient.id].toSorted()) {
    await lockUser(scope, memberId);
    await assertNotOwnRecord(scope.db, actor, memberId);
  }
  await scope.db
    .updateTable('childHandovers')
    .set(outcome)
    .where('id', '=', id)
    .where('state', '=', 'requested')
    .returning('id')
    .executeTakeFirstOrThrow(
      () => new ConflictError('already_decided', 'Someone else has already decided this handover.'),
    );
  await recordAuditEvent(scope, {
    actorId: actor.userId,
    action: `handover.${outcome.state}`,
    subjectUserId: review.parent.id,
    subjectId: id,
    details: {
      child: review.child.fullName,
      recipient: review.recipient.memberNumber,
      reason: outcome.rejectReason,
    },
  });
  return review;
}

export async function completeHandover(
  scope: TransactionScope,
  actor: Actor,
  handoverId: string,
): Promise<void> {
  const { db } = scope;
  const outcome = { id: handoverId, state: 'completed', rejectReason: null } as const;
  const { child, parent, recipient } = await recordOutcome(scope, actor, outcome);
  const { status, kycStatus } = await getVisibleMember(db, actor, recipient.id);
  const recipientAccount = await findOwnAccount(db, recipient.id);
  if (!recipientAccount || status !== 'active' || kycStatus !== 'verified') {
    throw new ConflictError(
      'recipient_not_verified',
      'The receiving member is no longer active and verified.',
    );
  }

  const { amount, id: transactionId } = await postHandover(scope, {
    source: { accountId: child.account.id, label: `Saved by ${parent.fullName}` },
    target: { accountId: recipientAccount.id, label: `Handed over to ${recipient.fullName}` },
  });
  // Checked after the posting, which holds the account's lock. A refusal rolls the posting back.
  if ((await hasPendingPayment(db, child.account.id)) || (await hasOpenShortfall(db, parent.id))) {
    const message = 'The parent has a pending or returned payment that must be settled first.';
    throw new ConflictError('unsettled_payment', message);
  }

  await notifyUser(scope, {
    userId: parent.id,
    subject: 'child',
    subjectId: child.id,
    title: 'Pension handed over',
    body: `${formatNaira(amount)} has moved to the membership of ${recipient.fullName}.`,
  });
  await notifyUser(scope, {
    userId: recipient.id,
    subject: 'transaction',
    subjectId: transactionId,
    title: 'A pension was handed over to you',
    body: `${formatNaira(amount)} that ${parent.fullName} saved for you is now in your pension.`,
  });
}

export async function rejectHandover(
  scope: TransactionScope,
  actor: Actor,
  { handoverId, reason }: { handoverId: string; reason: string },
): Promise<void> {
  const outcome = { id: handoverId, state: 'rejected', rejectReason: reason } as const;
  const { child, parent } = await recordOutcome(scope, actor, outcome);
  await notifyUser(scope, {
    userId: parent.id,
    subject: 'child',
    subjectId: child.id,
    title: 'Handover rejected',
    body: `We could not hand over the pension of ${child.fullName}. Reason: ${reason}`,
  });
}
