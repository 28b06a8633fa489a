import type { KycSubmission } from '@rumbu/contract/api/kyc';
import {
  findCurrentBankAccount,
  hasSameDetails,
  replaceBankAccount,
} from '../bank-accounts/records';
import type { TransactionScope } from '../dependencies';
import { ConflictError, RefusalError } from '../errors';
import { createId } from '../ids';
import { lockUser } from '../users/lock-user';
import { assignPfa } from './pension-account';
import { changeKycStatus, rethrowNationalIdConflict } from './status';

export interface KycRequest {
  memberId: string;
  /** The member, or an agent whom the caller has checked to be the member's. */
  submittedByUserId: string;
  submission: KycSubmission;
}

const PHOTOS = [
  { kind: 'id', field: 'idDocumentId', name: 'ID photo' },
  { kind: 'selfie', field: 'selfieDocumentId', name: 'selfie' },
] as const;

/** Gives the member the submitter's new uploads. A photo that the member already owns can be reused. */
async function attachPhotos({ db }: TransactionScope, request: KycRequest): Promise<void> {
  const { memberId, submittedByUserId, submission } = request;
  const documentIds = PHOTOS.map(({ field }) => submission[field]);
  await db
    .updateTable('documents')
    .set({ ownerUserId: memberId })
    .where('id', 'in', documentIds)
    .where('uploaderUserId', '=', submittedByUserId)
    .where('ownerUserId', 'is', null)
    .execute();
  const documents = await db
    .selectFrom('documents')
    .selectAll()
    .where('id', 'in', documentIds)
    .where('ownerUserId', '=', memberId)
    .execute();

  for (const { kind, field, name } of PHOTOS) {
    const document = documents.find(({ id }) => id === submission[field]);
    if (document?.kind !== kind || document.uploadState !== 'uploaded') {
      throw new RefusalError('document_missing', `The ${name} has not been uploaded.`, { field });
    }
    if (document.scanStatus === 'rejected') {
      const message = `The ${name} did not pass our virus scan. Take a new one.`;
      throw new RefusalError('document_rejected', message, { field });
    }
  }
}

/** Every submission needs its bank account verified again, because that check covers the ID too. */
async function submitBankAccount(scope: TransactionScope, request: KycRequest): Promise<void> {
  const { memberId, submittedByUserId, submission } = request;
  const current = await findCurrentBankAccount(scope.db, memberId);
  if (current?.status === 'verified' && !hasSameDetails(current, submission)) {
    const message = 'A verified bank account can be changed only by its member, with their PIN.';
    throw new RefusalError('bank_account_verified', message, { field: 'accountNumber' });
  }
  const agentId = submittedByUserId === memberId ? null : submittedByUserId;
  await replaceBankAccount(scope, { memberId, current, details: submission, agentId });
}

async function replaceSubmission(scope: TransactionScope, request: KycRequest): Promise<void> {
  const { db, clock, cipher } = scope;
  const { nationalId, idDocumentId, selfieDocumentId } = request.submission;
  await db
    .updateTable('kycSubmissions')
    .set({ replacedAt: clock.now() })
    .where('userId', '=', request.memberId)
    .where('replacedAt', 'is', null)
    .execute();
  await db
    .insertInto('kycSubmissions')
    .values({
      id: createId(),
      userId: request.memberId,
      submittedByUserId: request.submittedByUserId,
      encryptedNationalId: cipher.encrypt(nationalId),
      nationalIdDigest: cipher.computeDigest(`nationalId:${nationalId}`),
      idDocumentId,
      selfieDocumentId,
      createdAt: clock.now(),
    })
    .execute()
    .catch(rethrowNationalIdConflict);
}

/** Submits KYC for the first time, which opens the pension account, or again after a rejection. */
export async function submitKyc(scope: TransactionScope, request: KycRequest): Promise<void> {
  const member = await lockUser(scope, request.memberId);
  if (member.kycStatus === 'pending' || member.kycStatus === 'verified') {
    throw new ConflictError('kyc_already_submitted', 'These details have already been submitted.');
  }
  await assignPfa(scope, member.id, request.submission.pfaId);
  await attachPhotos(scope, request);
  await replaceSubmission(scope, request);
  await submitBankAccount(scope, request);
  const actorId = request.submittedByUserId;
  await changeKycStatus(scope, member, { toStatus: 'pending', reason: null, actorId });
}
