import type { ReviewStatus } from '@rumbu/contract/api/bank-accounts';
import type { KycEvent } from '@rumbu/contract/api/kyc';
import type { Decision } from '@rumbu/contract/staff/kyc';
import { recordAuditEvent } from '../audit/record';
import type { Actor } from '../auth/actor';
import { isUniqueViolation, type Database } from '../database/connection';
import type { TransactionScope } from '../dependencies';
import type { StoredDocument } from '../documents/tables';
import { ConflictError } from '../errors';
import { createId } from '../ids';
import { notifyUser } from '../notifications/notify';
import type { User } from '../users/create-user';
import { lockUser } from '../users/lock-user';
import type { StoredKycSubmission } from './tables';

const MAX_LISTED_EVENTS = 50;

export function findCurrentSubmission(
  db: Database,
  memberId: string,
): Promise<StoredKycSubmission | undefined> {
  return db
    .selectFrom('kycSubmissions')
    .selectAll()
    .where('userId', '=', memberId)
    .where('replacedAt', 'is', null)
    .executeTakeFirst();
}

/** The member's latest status changes, oldest first. */
export async function listKycEvents(db: Database, memberId: string): Promise<KycEvent[]> {
  const events = await db
    .selectFrom('kycEvents')
    .select(['id', 'fromStatus', 'toStatus', 'reason', 'createdAt'])
    .where('userId', '=', memberId)
    .orderBy('createdAt', 'desc')
    .orderBy('id', 'desc')
    .limit(MAX_LISTED_EVENTS)
    .execute();
  return events.reverse().map((event) => ({ ...event, createdAt: event.createdAt.toISOString() }));
}

/** Rethrows `error`, as a refusal when another member holds the national ID. */
export function rethrowNationalIdConflict(error: unknown): never {
  if (!isUniqueViolation(error, 'kyc_submissions_national_id_key')) throw error;
  const message = 'This national ID number is already in use. Check it, or contact support.';
  throw new ConflictError('national_id_taken', message, { field: 'nationalId' });
}

/** Sets the member's status and records the event. `member` must be locked. */
export async function changeKycStatus(
  { db, clock }: TransactionScope,
  member: User,
  change: { toStatus: ReviewStatus; reason: string | null; actorId: string | null },
): Promise<void> {
  await db
    .updateTable('users')
    .set({ kycStatus: change.toStatus, kycRejectReason: change.reason })
    .where('id', '=', member.id)
    .execute();
  await db
    .insertInto('kycEvents')
    .values({
      ...change,
      id: createId(),
      userId: member.id,
      fromStatus: member.kycStatus,
      createdAt: clock.now(),
    })
    .execute();
}

async function notifyDecision(
  scope: TransactionScope,
  member: User,
  decision: Decision,
): Promise<void> {
  const isVerified = decision.status === 'verified';
  await notifyUser(scope, {
    userId: member.id,
    subject: 'kyc',
    title: isVerified ? 'Your identity is verified' : 'We could not verify your identity',
    body: isVerified
      ? 'We have checked your details and your documents. Thank you.'
      : `Please correct your details in the app and send them again. Reason: ${decision.reason}`,
  });
  if (!member.agentId) return;
  await notifyUser(scope, {
    userId: member.agentId,
    subject: 'agentKyc',
    subjectId: member.id,
    title: `KYC ${decision.status} for ${member.fullName}`,
    body: isVerified ? 'The details and documents were accepted.' : `Reason: ${decision.reason}`,
  });
}

interface AppliedDecision {
  /** Must be locked. */
  member: User;
  submission: StoredKycSubmission;
  decision: Decision;
  /** Null for the virus scan. */
  actor: Actor | null;
}

/** Stores a decision, audits it and tells the member and their agent. */
export async function applyKycDecision(
  scope: TransactionScope,
  { member, submission, decision, actor }: AppliedDecision,
): Promise<void> {
  const { status } = decision;
  const reason = status === 'rejected' ? decision.reason : null;
  const actorId = actor?.userId ?? null;
  await scope.db
    .updateTable('kycSubmissions')
    .set({
      status,
      rejectReason: reason,
      decidedByUserId: actorId,
      decidedByEmployerId: actor?.employerId ?? null,
    })
    .where('id', '=', submission.id)
    .execute()
    .catch(rethrowNationalIdConflict);
  await changeKycStatus(scope, member, { toStatus: status, reason, actorId });
  await recordAuditEvent(scope, {
    actorId,
    action: submission.status === 'pending' ? `kyc.${status}` : 'kyc.overruled',
    subjectUserId: member.id,
    subjectId: submission.id,
    details: { status, reason },
  });
  await notifyDecision(scope, member, decision);
}

/** Rejects the pending submission that uses `document`, which failed its scan. */
export async function rejectKycForDocument(
  scope: TransactionScope,
  document: StoredDocument,
): Promise<void> {
  if (!document.ownerUserId) return;
  const member = await lockUser(scope, document.ownerUserId);
  const submission = await findCurrentSubmission(scope.db, member.id);
  if (submission?.status !== 'pending') return;
  if (![submission.idDocumentId, submission.selfieDocumentId].includes(document.id)) return;
  const photoName = document.kind === 'selfie' ? 'selfie' : 'ID photo';
  const reason = `The ${photoName} did not pass our virus scan. Take a new one.`;
  const decision = { status: 'rejected', reason } as const;
  await applyKycDecision(scope, { member, submission, decision, actor: null });
}
