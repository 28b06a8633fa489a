import type { KycStatus } from '@rumbu/contract';
import type { ReviewStatus } from '@rumbu/contract/api/bank-accounts';
import type { Generated, Selectable } from 'kysely';

export interface KycSubmissionTable {
  id: string;
  userId: string;
  submittedByUserId: string;
  encryptedNationalId: Buffer;
  nationalIdDigest: Buffer;
  idDocumentId: string;
  selfieDocumentId: string;
  status: Generated<ReviewStatus>;
  rejectReason: string | null;
  decidedByUserId: string | null;
  decidedByEmployerId: string | null;
  replacedAt: Date | null;
  createdAt: Date;
}
export type StoredKycSubmission = Selectable<KycSubmissionTable>;

export interface KycEventTable {
  id: string;
  userId: string;
  fromStatus: KycStatus;
  toStatus: KycStatus;
  reason: string | null;
  actorId: string | null;
  createdAt: Date;
}

declare module '../database/tables' {
  interface Tables {
    kycSubmissions: KycSubmissionTable;
    kycEvents: KycEventTable;
  }
}
