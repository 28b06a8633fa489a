import * as z from 'zod';
import { bankAccountSchema, reviewStatusSchema } from '../api/bank-accounts';
import { kycEventSchema, submittedKycSchema } from '../api/kyc';
import { defineEndpoint } from '../endpoint';
import {
  createPageSchema,
  dateSchema,
  emptySchema,
  idSchema,
  instantSchema,
  pageQuerySchema,
  reasonInputSchema,
} from '../schemas';

export const approvalSchema = z.object({ status: z.literal('verified') });
export const rejectionSchema = z.object({
  status: z.literal('rejected'),
  reason: reasonInputSchema,
});

const decisionSchema = z.discriminatedUnion('status', [approvalSchema, rejectionSchema]);
export type Decision = z.output<typeof decisionSchema>;

export const kycFilterSchema = z.enum([...reviewStatusSchema.options, 'decidedByEmployer']);
export type KycFilter = z.infer<typeof kycFilterSchema>;

const kycQueueItemSchema = z.object({
  id: idSchema,
  memberId: idSchema,
  fullName: z.string(),
  memberNumber: z.string().nullable(),
  status: reviewStatusSchema,
  /** Null when the member submitted. */
  agentName: z.string().nullable(),
  /** Null unless an employer decided. */
  employerName: z.string().nullable(),
  createdAt: instantSchema,
});
export type KycQueueItem = z.infer<typeof kycQueueItemSchema>;

const kycReviewSchema = kycQueueItemSchema.extend({
  ...submittedKycSchema.pick({
    maskedNationalId: true,
    idDocument: true,
    selfieDocument: true,
    pfaName: true,
  }).shape,
  dateOfBirth: dateSchema.nullable(),
  email: z.string(),
  phone: z.string().nullable(),
  rejectReason: z.string().nullable(),
  canOverrule: z.boolean(),
  /** Null for an employer. */
  bankAccount: bankAccountSchema.extend({ needsMemberConfirmation: z.boolean() }).nullable(),
  events: z.array(kycEventSchema),
});
export type KycReview = z.infer<typeof kycReviewSchema>;

const access = ['administrator', 'employer'] as const;
const params = z.object({ submissionId: idSchema });

export const staffKycApi = {
  listSubmissions: defineEndpoint({
    method: 'GET',
    path: '/staff/kyc',
    summary: 'List KYC submissions: pending ones oldest first, decided ones newest first',
    access,
    query: pageQuerySchema.extend({ filter: kycFilterSchema.default('pending') }),
    response: createPageSchema(kycQueueItemSchema).extend({ waitingCount: z.number() }),
  }),
  getReview: defineEndpoint({
    method: 'GET',
    path: '/staff/members/:memberId/kyc',
    summary: "Get a member's current KYC submission with its documents and history",
    access,
    params: z.object({ memberId: idSchema }),
    response: kycReviewSchema,
  }),
  revealNationalId: defineEndpoint({
    method: 'POST',
    path: '/staff/kyc/:submissionId/national-id',
    summary: 'Read the whole national ID number. Each call is audited',
    access,
    params,
    response: z.object({ nationalId: z.string() }),
  }),
  decideKyc: defineEndpoint({
    method: 'POST',
    path: '/staff/kyc/:submissionId/decision',
    summary: 'Verify or reject a pending submission',
    access,
    params,
    body: decisionSchema,
    response: emptySchema,
  }),
  overruleKyc: defineEndpoint({
    method: 'POST',
    path: '/staff/kyc/:submissionId/overrule',
    summary: "Reverse an employer's decision",
    access: ['administrator'],
    params,
    body: decisionSchema,
    response: emptySchema,
  }),
};
