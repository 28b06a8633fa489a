import type { Page, PageQuery } from '@rumbu/contract';
import type { BankAccountDecision, PendingBankAccount } from '@rumbu/contract/staff/bank-accounts';
import { sql } from 'kysely';
import { recordAuditEvent } from '../audit/record';
import type { Actor } from '../auth/actor';
import type { Database } from '../database/connection';
import { countRows } from '../database/count';
import { fetchPage, mapPage } from '../database/pagination';
import type { TransactionScope } from '../dependencies';
import { ConflictError, NotFoundError, RefusalError } from '../errors';
import { assertPhotosClean } from '../kyc/decisions';
import { findCurrentSubmission } from '../kyc/status';
import { notifyUser } from '../notifications/notify';
import { lockUser } from '../users/lock-user';
import { assertNotOwnRecord } from '../users/own-record';
import { findBankAccount } from './records';
import type { StoredBankAccount } from './tables';

/** Leaves out members whose KYC is rejected: their resubmission brings the account back. */
const IS_OWNER_ELIGIBLE = sql<boolean>`not exists (
  select from users where id = user_id and (status = 'closed' or kyc_status = 'rejected')
)`;

export async function listPendingBankAccounts(
  db: Database,
  pageQuery: PageQuery,
): Promise<Page<PendingBankAccount> & { waitingCount: number }> {
  const pending = db
    .selectFrom('bankAccounts')
    .where('bankAccounts.status', '=', 'pending')
    .where('replacedAt', 'is', null)
    .where(IS_OWNER_ELIGIBLE);
  const bankAccounts = pending
    .innerJoin('users', 'users.id', 'bankAccounts.userId')
    .innerJoin('banks', 'banks.code', 'bankAccounts.bankCode')
    .select(['bankAccounts.id', 'bankAccounts.createdAt', 'bankAccounts.name as accountName'])
    .select(['banks.name as bankName', 'enteredByAgentId'])
    .select(['userId as memberId', 'fullName', 'memberNumber', 'kycStatus']);
  const page = await fetchPage(bankAccounts, pageQuery, { table: 'bankAccounts', order: 'asc' });
  return {
    ...mapPage(page, (row) => ({
      ...row,
      needsMemberConfirmation: row.enteredByAgentId !== null,
      createdAt: row.createdAt.toISOString(),
    })),
    waitingCount: await countRows(pending),
  };
}

async function getBankAccount(db: Database, bankAccountId: string): Promise<StoredBankAccount> {
  const bankAccount = await findBankAccount(db, (eb) => eb('id', '=', bankAccountId));
  if (!bankAccount) throw new NotFoundError('bank account');
  return bankAccount;
}

function assertUndecided({ status, replacedAt }: StoredBankAccount): void {
  if (replacedAt) {
    throw new ConflictError('already_decided', 'The member has since changed their bank account.');
  }
  if (status !== 'pending') {
    throw new ConflictError('already_decided', `Someone else has already ${status} this account.`);
  }
}

async function assertVerifiable(
  db: Database,
  bankAccount: StoredBankAccount,
  isConfirmedWithMember: boolean,
): Promise<void> {
  const submission = await findCurrentSubmission(db, bankAccount.userId);
  if (!submission || submission.status === 'rejected') {
    const message = 'This member must correct their KYC before their bank account is verified.';
    throw new ConflictError('kyc_rejected', message);
  }
  await assertPhotosClean(db, submission);
  if (bankAccount.enteredByAgentId && !isConfirmedWithMember) {
    const message = 'An agent entered this account. Confirm it with the member first.';
    throw new RefusalError('confirmation_required', message, { field: 'isConfirmedWithMember' });
  }
}

export async function decideBankAccount(
  scope: TransactionScope,
  actor: Actor,
  { bankAccountId, decision }: { bankAccountId: string; decision: BankAccountDecision },
): Promise<void> {
  const { db } = scope;
  const { userId } = await getBankAccount(db, bankAccountId);
  await lockUser(scope, userId);
  await assertNotOwnRecord(db, actor, userId);
  // Read again under the lock, which another administrator or the member may have held.
  const bankAccount = await getBankAccount(db, bankAccountId);
  assertUndecided(bankAccount);
  const isVerified = decision.status === 'verified';
  if (isVerified) await assertVerifiable(db, bankAccount, decision.isConfirmedWithMember);

  const reason = isVerified ? null : decision.reason;
  await db
    .updateTable('bankAccounts')
    .set({ status: decision.status, rejectReason: reason })
    .where('id', '=', bankAccountId)
    .execute();
  const account = `${bankAccount.bankName} account ending ${bankAccount.accountNumber.slice(-4)}`;
  const confirmedWithMember = isVerified && decision.isConfirmedWithMember ? 'yes' : null;
  await recordAuditEvent(scope, {
    actorId: actor.userId,
    action: `bankAccount.${decision.status}`,
    subjectUserId: userId,
    subjectId: bankAccountId,
    details: { account, reason, confirmedWithMember },
  });
  await notifyUser(scope, {
    userId,
    subject: 'bankAccount',
    title: isVerified ? 'Your bank account is verified' : 'We could not verify your bank account',
    body: isVerified
      ? `Withdrawals will go to your ${account}.`
      : `Your ${account} was not accepted. Reason: ${reason}`,
  });
}
