import type { Page, PageQuery } from '@rumbu/contract';
import type { KycFilter, KycQueueItem, KycReview } from '@rumbu/contract/staff/kyc';
import { sql } from 'kysely';
import { recordAuditEvent } from '../audit/record';
import type { Actor } from '../auth/actor';
import type { Database } from '../database/connection';
import { countRows } from '../database/count';
import { fetchPage, mapPage } from '../database/pagination';
import type { Dependencies } from '../dependencies';
import { NotFoundError } from '../errors';
import { getVisibleMember, isMemberVisibleTo } from '../users/visibility';
import { getSubmittedKyc } from './overview';
import { listKycEvents } from './status';
import type { StoredKycSubmission } from './tables';

const AGENT_NAME = sql<string | null>`(
  select full_name from users as agent
  where agent.id = kyc_submissions.submitted_by_user_id and agent.role = 'agent'
)`.as('agentName');

const EMPLOYER_NAME = sql<string | null>`(
  select name from employers where employers.id = kyc_submissions.decided_by_employer_id
)`.as('employerName');

export async function listSubmissions(
  db: Database,
  actor: Actor,
  { filter, ...pageQuery }: PageQuery & { filter: KycFilter },
): Promise<Page<KycQueueItem> & { waitingCount: number }> {
  const current = db
    .selectFrom('kycSubmissions')
    .where('replacedAt', 'is', null)
    .where(sql<boolean>`not exists (select from users where id = user_id and status = 'closed')`)
    .where(isMemberVisibleTo(actor, 'kycSubmissions.userId'));
  const filtered =
    filter === 'decidedByEmployer'
      ? current.where('decidedByEmployerId', 'is not', null)
      : current.where('kycSubmissions.status', '=', filter);
  const order = filter === 'pending' ? 'asc' : 'desc';
  const submissions = filtered
    .innerJoin('users', 'users.id', 'kycSubmissions.userId')
    .select(['kycSubmissions.id', 'kycSubmissions.status', 'kycSubmissions.createdAt'])
    .select(['userId as memberId', 'fullName', 'memberNumber', AGENT_NAME, EMPLOYER_NAME]);
  const page = await fetchPage(submissions, pageQuery, { table: 'kycSubmissions', order });
  return {
    ...mapPage(page, (row) => ({ ...row, createdAt: row.createdAt.toISOString() })),
    waitingCount: await countRows(current.where('kycSubmissions.status', '=', 'pending')),
  };
}

export async function getKycReview(
  dependencies: Dependencies,
  actor: Actor,
  memberId: string,
): Promise<KycReview> {
  const { db } = dependencies;
  const { fullName, memberNumber, dateOfBirth, email, phone } = await getVisibleMember(
    db,
    actor,
    memberId,
  );
  const submission = await db
    .selectFrom('kycSubmissions')
    .selectAll()
    .select([AGENT_NAME, EMPLOYER_NAME])
    .where('userId', '=', memberId)
    .where('replacedAt', 'is', null)
    .executeTakeFirstOrThrow(() => new NotFoundError('KYC submission'));
  const { bankAccount, ...details } = await getSubmittedKyc(dependencies, submission);
  const isAdministrator = actor.role === 'administrator';
  const needsMemberConfirmation = bankAccount.enteredByAgentId !== null;
  return {
    ...submission,
    ...details,
    memberId,
    fullName,
    memberNumber,
    dateOfBirth,
    email,
    phone,
    canOverrule: isAdministrator && submission.decidedByEmployerId !== null,
    bankAccount: isAdministrator ? { ...bankAccount, needsMemberConfirmation } : null,
    events: await listKycEvents(db, memberId),
    createdAt: submission.createdAt.toISOString(),
  };
}

export function getVisibleSubmission(
  db: Database,
  actor: Actor,
  submissionId: string,
): Promise<StoredKycSubmission> {
  return db
    .selectFrom('kycSubmissions')
    .selectAll()
    .where('id', '=', submissionId)
    .where(isMemberVisibleTo(actor, 'kycSubmissions.userId'))
    .executeTakeFirstOrThrow(() => new NotFoundError('KYC submission'));
}

export async function revealNationalId(
  dependencies: Dependencies,
  actor: Actor,
  submissionId: string,
): Promise<string> {
  const submission = await getVisibleSubmission(dependencies.db, actor, submissionId);
  await recordAuditEvent(dependencies, {
    actorId: actor.userId,
    action: 'nationalId.viewed',
    subjectUserId: submission.userId,
    subjectId: submissionId,
  });
  return dependencies.cipher.decrypt(submission.encryptedNationalId).toString();
}
