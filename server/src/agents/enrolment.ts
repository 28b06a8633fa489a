import type { ContactDetails, Enrolment } from '@rumbu/contract/api/agent-members';
import type { KycSubmission } from '@rumbu/contract/api/kyc';
import { secondsInHour } from 'date-fns/constants';
import { recordAuditEvent } from '../audit/record';
import { sendActivationMail } from '../auth/invitations';
import { assertAdult } from '../auth/registration';
import { isUniqueViolation, type Database } from '../database/connection';
import { runInTransaction, type Dependencies, type TransactionScope } from '../dependencies';
import { ConflictError, NotFoundError, RefusalError } from '../errors';
import { runIdempotently } from '../idempotency/service';
import { submitKyc } from '../kyc/submit';
import { enforceRateLimit } from '../security/rate-limit';
import { createUser, rethrowEmailConflict, type User } from '../users/create-user';
import { lockUser } from '../users/lock-user';

const MAX_ACTIVATION_MAILS_PER_HOUR = 5;

function removeSubaddress(email: string): string {
  return email.replace(/\+[^@]*@/, '@');
}

async function assertNotAgentEmail(db: Database, agentId: string, email: string): Promise<void> {
  const agent = await db
    .selectFrom('users')
    .select('email')
    .where('id', '=', agentId)
    .executeTakeFirstOrThrow();
  if (removeSubaddress(agent.email) !== removeSubaddress(email)) return;
  const message = "Use the member's own email address, not yours.";
  throw new RefusalError('agent_email', message, { field: 'email' });
}

async function createEnrolment(
  scope: TransactionScope,
  agentId: string,
  enrolmentId: string,
  enrolment: Enrolment,
): Promise<void> {
  const { memberId, fullName, email, phone, dateOfBirth, hasConsented, ...submission } = enrolment;
  const now = scope.clock.now();
  assertAdult(scope, dateOfBirth);
  await assertNotAgentEmail(scope.db, agentId, email);
  const member = await createUser(scope, {
    id: memberId,
    role: 'member',
    fullName,
    email,
    phone,
    dateOfBirth,
    agentId,
    enrolledByAgentId: agentId,
    consentedAt: now,
  }).catch((error: unknown) => {
    if (!isUniqueViolation(error, 'users_pkey')) throw error;
    throw new ConflictError('member_exists', 'This member is already registered.');
  });
  await submitKyc(scope, { memberId, submittedByUserId: agentId, submission });
  await scope.db
    .insertInto('agentEnrolments')
    .values({ id: enrolmentId, agentId, memberId, createdAt: now })
    .execute();
  await recordAuditEvent(scope, {
    actorId: agentId,
    action: 'member.enrolled',
    subjectUserId: memberId,
  });
  await sendActivationMail(scope, member);
}

/** Creates the member and submits their KYC in one transaction, so a refusal leaves no member. */
export async function enrolMember(
  dependencies: Dependencies,
  agentId: string,
  key: string,
  body: Enrolment,
): Promise<void> {
  const request = { userId: agentId, key, operation: 'agentEnrolment', body };
  await runIdempotently(dependencies, request, (scope, enrolmentId) =>
    createEnrolment(scope, agentId, enrolmentId, body),
  );
}

async function lockAssignedMember(
  scope: TransactionScope,
  agentId: string,
  memberId: string,
): Promise<User> {
  const member = await lockUser(scope, memberId);
  // The same error as lockUser's, so that the reply does not reveal that the member exists.
  if (member.agentId !== agentId) throw new NotFoundError('user');
  return member;
}

export async function submitMemberKyc(
  scope: TransactionScope,
  agentId: string,
  memberId: string,
  submission: KycSubmission,
): Promise<void> {
  await lockAssignedMember(scope, agentId, memberId);
  await submitKyc(scope, { memberId, submittedByUserId: agentId, submission });
}

/** Runs `work` on a locked member who has not activated, within the limit on activation mails. */
async function runBeforeActivation(
  dependencies: Dependencies,
  agentId: string,
  memberId: string,
  work: (scope: TransactionScope, member: User) => Promise<void>,
): Promise<void> {
  await enforceRateLimit(dependencies, {
    key: `activationMail:${agentId}:${memberId}`,
    maxAttempts: MAX_ACTIVATION_MAILS_PER_HOUR,
    windowSeconds: secondsInHour,
  });
  await runInTransaction(dependencies, async (scope) => {
    const member = await lockAssignedMember(scope, agentId, memberId);
    if (member.passwordHash !== null) {
      const message = 'This member has activated their sign-in. Only the office can change it now.';
      throw new ConflictError('already_activated', message);
    }
    await work(scope, member);
  });
}

export function resendActivationMail(
  dependencies: Dependencies,
  agentId: string,
  memberId: string,
): Promise<void> {
  return runBeforeActivation(dependencies, agentId, memberId, sendActivationMail);
}

export function correctContactDetails(
  dependencies: Dependencies,
  agentId: string,
  memberId: string,
  { email, phone }: ContactDetails,
): Promise<void> {
  return runBeforeActivation(dependencies, agentId, memberId, async (scope, member) => {
    await assertNotAgentEmail(scope.db, agentId, email);
    await scope.db
      .updateTable('users')
      .set({ email, phone })
      .where('id', '=', memberId)
      .execute()
      .catch(rethrowEmailConflict);
    await recordAuditEvent(scope, {
      actorId: agentId,
      action: 'member.contactCorrected',
      subjectUserId: memberId,
      details: { previousEmail: member.email, email, previousPhone: member.phone, phone },
    });
    if (email !== member.email) await sendActivationMail(scope, { ...member, email });
  });
}
