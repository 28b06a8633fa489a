import type { Decision } from '@rumbu/contract/staff/kyc';
import type { Actor } from '../auth/actor';
import type { Database } from '../database/connection';
import type { TransactionScope } from '../dependencies';
import { ConflictError } from '../errors';
import { lockUser } from '../users/lock-user';
import { assertNotOwnRecord } from '../users/own-record';
import { getVisibleSubmission } from './review';
import { applyKycDecision } from './status';
import type { StoredKycSubmission } from './tables';

interface DecisionRequest {
  submissionId: string;
  decision: Decision;
  isOverrule: boolean;
}

/** An approval needs photos that the reviewer could open. */
export async function assertPhotosClean(
  db: Database,
  submission: StoredKycSubmission,
): Promise<void> {
  const unopenablePhoto = await db
    .selectFrom('documents')
    .select('id')
    .where('id', 'in', [submission.idDocumentId, submission.selfieDocumentId])
    .where('scanStatus', '<>', 'clean')
    .executeTakeFirst();
  if (!unopenablePhoto) return;
  throw new ConflictError('document_not_clean', 'Both photos must pass the virus scan first.');
}

function assertUndecided(submission: StoredKycSubmission, request: DecisionRequest): void {
  const { status, replacedAt, decidedByEmployerId } = submission;
  if (replacedAt) {
    throw new ConflictError(
      'already_decided',
      'The member has since sent new details. Review those.',
    );
  }
  const isOpen = request.isOverrule
    ? decidedByEmployerId !== null && status !== request.decision.status
    : status === 'pending';
  if (isOpen) return;
  const message =
    status === 'pending'
      ? 'No employer has decided this submission.'
      : `Someone else has already ${status} this submission.`;
  throw new ConflictError('already_decided', message);
}

/** Decides a pending submission or, with `isOverrule`, reverses an employer's decision. */
export async function decideKyc(
  scope: TransactionScope,
  actor: Actor,
  request: DecisionRequest,
): Promise<void> {
  const { db } = scope;
  const { submissionId, decision } = request;
  const { userId } = await getVisibleSubmission(db, actor, submissionId);
  const member = await lockUser(scope, userId);
  // Read again under the lock, which another reviewer may have held.
  const submission = await getVisibleSubmission(db, actor, submissionId);
  assertUndecided(submission, request);
  await assertNotOwnRecord(db, actor, member.id);
  if (decision.status === 'verified') await assertPhotosClean(db, submission);
  await applyKycDecision(scope, { member, submission, decision, actor });
}
