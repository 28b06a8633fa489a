import { maskNationalId, type KycOverview, type SubmittedKyc } from '@rumbu/contract/api/kyc';
import { findCurrentBankAccount } from '../bank-accounts/records';
import type { StoredBankAccount } from '../bank-accounts/tables';
import type { Dependencies } from '../dependencies';
import { getDocumentSummary } from '../documents/storage';
import { findOwnAccount } from '../ledger/accounts';
import { hasTransactions } from './pension-account';
import { findCurrentSubmission, listKycEvents } from './status';
import type { StoredKycSubmission } from './tables';

export async function getSubmittedKyc(
  { db, cipher }: Dependencies,
  submission: StoredKycSubmission,
): Promise<SubmittedKyc & { bankAccount: StoredBankAccount }> {
  const account = await findOwnAccount(db, submission.userId);
  const bankAccount = await findCurrentBankAccount(db, submission.userId);
  if (!account || !bankAccount) {
    throw new Error(`KYC submission ${submission.id} has no pension account or no bank account`);
  }
  return {
    maskedNationalId: maskNationalId(cipher.decrypt(submission.encryptedNationalId).toString()),
    idDocument: await getDocumentSummary(db, submission.idDocumentId),
    selfieDocument: await getDocumentSummary(db, submission.selfieDocumentId),
    bankAccount,
    pfaId: account.pfaId,
    pfaName: account.pfaName,
    isPfaLocked: await hasTransactions(db, account.id),
  };
}

export async function getKycOverview(
  dependencies: Dependencies,
  memberId: string,
): Promise<KycOverview> {
  const submission = await findCurrentSubmission(dependencies.db, memberId);
  if (!submission) return { status: 'none', rejectReason: null, submission: null, events: [] };
  return {
    status: submission.status,
    rejectReason: submission.rejectReason,
    submission: await getSubmittedKyc(dependencies, submission),
    events: await listKycEvents(dependencies.db, memberId),
  };
}
