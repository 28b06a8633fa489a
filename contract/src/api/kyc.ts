import * as z from 'zod';
import type { Tone } from '../design';
import { defineEndpoint } from '../endpoint';
import {
  createDigitsSchema,
  createIdSchema,
  idSchema,
  instantSchema,
  kycStatusSchema,
  type KycStatus,
} from '../schemas';
import { bankAccountInputSchema, bankAccountSchema } from './bank-accounts';
import { documentSchema } from './documents';

/** Also labels a bank account, whose statuses are a subset. */
export const KYC_STATUS_LABELS: Record<KycStatus, { label: string; tone: Tone }> = {
  none: { label: 'Not started', tone: 'warning' },
  pending: { label: 'Pending', tone: 'info' },
  verified: { label: 'Verified', tone: 'success' },
  rejected: { label: 'Rejected', tone: 'danger' },
};

export const identitySchema = z.object({
  nationalId: createDigitsSchema(11, 'Enter the 11 digits of the national ID number.'),
});

export const pfaChoiceSchema = z.object({
  pfaId: createIdSchema('Choose a pension fund administrator.'),
});

export const kycDetailsSchema = z.object({
  ...identitySchema.shape,
  ...bankAccountInputSchema.shape,
  ...pfaChoiceSchema.shape,
});
export type KycDetails = z.output<typeof kycDetailsSchema>;

export const kycSubmissionSchema = kycDetailsSchema.extend({
  idDocumentId: createIdSchema('Add a photo of the ID.'),
  selfieDocumentId: createIdSchema('Add a selfie.'),
});
export type KycSubmission = z.output<typeof kycSubmissionSchema>;

export function maskNationalId(nationalId: string): string {
  return `••• •••• ${nationalId.slice(-4)}`;
}

export const kycEventSchema = z.object({
  id: idSchema,
  fromStatus: kycStatusSchema,
  toStatus: kycStatusSchema,
  reason: z.string().nullable(),
  createdAt: instantSchema,
});
export type KycEvent = z.infer<typeof kycEventSchema>;

export function getKycEventLabel(event: Pick<KycEvent, 'fromStatus' | 'toStatus'>): string {
  if (event.toStatus !== 'pending') return KYC_STATUS_LABELS[event.toStatus].label;
  return event.fromStatus === 'none' ? 'Submitted' : 'Resubmitted';
}

export const submittedKycSchema = z.object({
  maskedNationalId: z.string(),
  idDocument: documentSchema,
  selfieDocument: documentSchema,
  bankAccount: bankAccountSchema,
  pfaId: idSchema,
  pfaName: z.string(),
  /** True once the account has transactions. Only a transfer can then change its PFA. */
  isPfaLocked: z.boolean(),
});
export type SubmittedKyc = z.infer<typeof submittedKycSchema>;

export const kycOverviewSchema = z.object({
  status: kycStatusSchema,
  rejectReason: z.string().nullable(),
  submission: submittedKycSchema.nullable(),
  /** Oldest first. */
  events: z.array(kycEventSchema),
});
export type KycOverview = z.infer<typeof kycOverviewSchema>;

export const kycApi = {
  getKyc: defineEndpoint({
    method: 'GET',
    path: '/kyc',
    summary: "Get the member's KYC status, details and history",
    access: ['member'],
    response: kycOverviewSchema,
  }),
  submitKyc: defineEndpoint({
    method: 'POST',
    path: '/kyc',
    summary: 'Submit KYC, which opens the pension account, or resubmit it after a rejection',
    access: ['member'],
    body: kycSubmissionSchema,
    response: kycOverviewSchema,
  }),
};
