import { randomInt } from 'node:crypto';
import type { ReviewStatus } from '@rumbu/contract/api/bank-accounts';
import type { KycDetails, KycSubmission } from '@rumbu/contract/api/kyc';
import type { ApiClient } from '@rumbu/contract/client';
import { calculateNubanCheckDigit } from '@rumbu/contract/rules/nuban';
import type { Dependencies, TransactionScope } from '../../server/src/dependencies';
import { changeKycStatus } from '../../server/src/kyc/status';
import { submitKyc } from '../../server/src/kyc/submit';
import type { User } from '../../server/src/users/create-user';
import { insertCleanPhoto, uploadSampleDocument } from './documents';

export const SAMPLE_BANK = { code: '901', name: 'Savannah Trust Bank' };
export const SAMPLE_REJECT_REASON = 'The ID photo is too blurred to read.';

export async function ensureSampleBank({ db }: Dependencies): Promise<void> {
  await db
    .insertInto('banks')
    .values(SAMPLE_BANK)
    .onConflict((conflict) => conflict.doNothing())
    .execute();
}

function buildKycDetails(pfaId: string, accountName: string): KycDetails {
  const serialNumber = String(randomInt(100_000_000, 999_999_999));
  return {
    nationalId: String(randomInt(10_000_000_000, 99_999_999_999)),
    bankCode: SAMPLE_BANK.code,
    accountNumber: serialNumber + calculateNubanCheckDigit(SAMPLE_BANK.code, serialNumber),
    accountName,
    pfaId,
  };
}

/** Uploads both photos as the caller and returns a valid submission. `SAMPLE_BANK` must exist. */
export async function buildKycSubmission(
  callApi: ApiClient,
  overrides: Partial<KycSubmission> & { pfaId: string },
): Promise<KycSubmission> {
  return {
    ...buildKycDetails(overrides.pfaId, 'Ada Okafor'),
    idDocumentId: await uploadSampleDocument(callApi, 'id'),
    selfieDocumentId: await uploadSampleDocument(callApi, 'selfie'),
    ...overrides,
  };
}

/** Submits KYC and gives it and its bank account `status`, with no notification or audit event. */
export async function createKycRecord(
  scope: TransactionScope,
  member: User,
  { pfaId, status }: { pfaId: string; status: ReviewStatus },
): Promise<void> {
  const submittedByUserId = member.enrolledByAgentId ?? member.id;
  const submission = {
    ...buildKycDetails(pfaId, member.fullName),
    idDocumentId: await insertCleanPhoto(scope, submittedByUserId, 'id'),
    selfieDocumentId: await insertCleanPhoto(scope, submittedByUserId, 'selfie'),
  };
  await submitKyc(scope, { memberId: member.id, submittedByUserId, submission });
  if (status === 'pending') return;

  const rejectReason = status === 'rejected' ? SAMPLE_REJECT_REASON : null;
  for (const table of ['kycSubmissions', 'bankAccounts'] as const) {
    await scope.db
      .updateTable(table)
      .set({ status, rejectReason })
      .where('userId', '=', member.id)
      .execute();
  }
  const change = { toStatus: status, reason: rejectReason, actorId: null };
  await changeKycStatus(scope, { ...member, kycStatus: 'pending' }, change);
}
