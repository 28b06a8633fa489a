import { ApiError } from '@rumbu/contract';
import { bankAccountInputSchema } from '@rumbu/contract/api/bank-accounts';
import {
  identitySchema,
  kycSubmissionSchema,
  pfaChoiceSchema,
  type KycSubmission,
  type SubmittedKyc,
} from '@rumbu/contract/api/kyc';
import type { DocumentSummary } from '@rumbu/contract/api/documents';
import type { LocalDocument } from '@/offline/uploads';

export const KYC_STEPS = {
  identity: { title: 'Your national ID', schema: identitySchema },
  id: { title: 'Photo of your ID', schema: kycSubmissionSchema.pick({ idDocumentId: true }) },
  selfie: { title: 'Take a selfie', schema: kycSubmissionSchema.pick({ selfieDocumentId: true }) },
  bankAccount: { title: 'Your bank account', schema: bankAccountInputSchema },
  pfa: { title: 'Choose your PFA', schema: pfaChoiceSchema },
};
export type KycStepName = keyof typeof KYC_STEPS;
export const KYC_STEP_NAMES = Object.keys(KYC_STEPS) as KycStepName[];

export const PHOTO_FIELD_NAMES = { id: 'idDocumentId', selfie: 'selfieDocumentId' } as const;
export type PhotoKind = keyof typeof PHOTO_FIELD_NAMES;

export interface KycDraft {
  stepName: KycStepName;
  values: KycSubmission;
  /** A photo is missing here when `values` names one that the server already holds, or none. */
  photos: Partial<Record<PhotoKind, LocalDocument>>;
}

function getReusableDocumentId(document: DocumentSummary | undefined): string {
  return document && document.scanStatus !== 'rejected' ? document.id : '';
}

/** An empty draft, or one that starts from a rejected submission. */
export function createKycDraft(previous: SubmittedKyc | null, fullName: string): KycDraft {
  const values = {
    nationalId: '',
    idDocumentId: getReusableDocumentId(previous?.idDocument),
    selfieDocumentId: getReusableDocumentId(previous?.selfieDocument),
    bankCode: previous?.bankAccount.bankCode ?? '',
    accountNumber: previous?.bankAccount.accountNumber ?? '',
    accountName: previous?.bankAccount.accountName ?? fullName,
    pfaId: previous?.pfaId ?? '',
  };
  return { stepName: 'identity', values, photos: {} };
}

/** The first step with a field that the server refused. */
export function findRefusedStep(error: unknown): KycStepName | undefined {
  if (!(error instanceof ApiError)) return undefined;
  return KYC_STEP_NAMES.find((stepName) =>
    Object.keys(KYC_STEPS[stepName].schema.shape).some((fieldName) => fieldName in error.fields),
  );
}
