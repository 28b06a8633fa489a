import * as z from 'zod';
import { defineEndpoint } from '../endpoint';
import {
  amountSchema,
  createPageSchema,
  emptySchema,
  idSchema,
  kycStatusSchema,
  pageQuerySchema,
  searchInputSchema,
} from '../schemas';
import { personalDetailsSchema } from './auth';
import { kycEventSchema, kycOverviewSchema, kycSubmissionSchema } from './kyc';
import { transactionSchema } from './transactions';

export const MAX_OFFLINE_MEMBERS = 1000;

export const assignedMemberSchema = z.object({
  id: idSchema,
  fullName: z.string(),
  phone: z.string().nullable(),
  memberNumber: z.string().nullable(),
  kycStatus: kycStatusSchema,
});
export type AssignedMember = z.infer<typeof assignedMemberSchema>;

/** Also the record that a device caches for offline use. */
export const memberDetailSchema = assignedMemberSchema.extend({
  /** Where the activation mail goes. Null once the member has activated their sign-in. */
  activationEmail: z.string().nullable(),
  kycRejectReason: z.string().nullable(),
  canContribute: z.boolean(),
  /** Both null until KYC has been submitted. */
  pfaName: z.string().nullable(),
  totalValue: amountSchema.nullable(),
  recentTransactions: z.array(transactionSchema),
});
export type MemberDetail = z.infer<typeof memberDetailSchema>;

const memberQuerySchema = pageQuerySchema.extend({
  cursor: idSchema.optional(),
  search: searchInputSchema.default(''),
});
export type AssignedMemberQuery = z.output<typeof memberQuerySchema>;

export const contactDetailsSchema = personalDetailsSchema.pick({ email: true, phone: true });
export type ContactDetails = z.output<typeof contactDetailsSchema>;

export const enrolmentSchema = z.object({
  /** Chosen by the device, so that a contribution can be queued behind the enrolment. */
  memberId: z.uuidv4('That item was not recognised.').toLowerCase(),
  ...personalDetailsSchema.shape,
  ...kycSubmissionSchema.shape,
  hasConsented: z.boolean().refine(Boolean, 'The member must agree before you can enrol them.'),
});
export type Enrolment = z.output<typeof enrolmentSchema>;

const kycChangeSchema = kycEventSchema.extend({ memberId: idSchema, memberName: z.string() });
export type KycChange = z.infer<typeof kycChangeSchema>;

const kycChangeQuerySchema = pageQuerySchema.extend({
  /** Keeps only the latest change of each member who now has this status. */
  status: kycStatusSchema.optional(),
});
export type KycChangeQuery = z.output<typeof kycChangeQuerySchema>;

const access = ['agent'] as const;
const params = z.object({ memberId: idSchema });

export const agentMembersApi = {
  listMembers: defineEndpoint({
    method: 'GET',
    path: '/agent/members',
    summary: "Search the agent's members by name, phone or member number",
    access,
    query: memberQuerySchema,
    response: createPageSchema(assignedMemberSchema),
  }),
  getMember: defineEndpoint({
    method: 'GET',
    path: '/agent/members/:memberId',
    summary: "Get one of the agent's members with their recent transactions",
    access,
    params,
    response: memberDetailSchema,
  }),
  getOfflineMembers: defineEndpoint({
    method: 'POST',
    path: '/agent/offline-members',
    summary: 'Get many members at once, leaving out those who are not assigned to the agent',
    access,
    body: z.object({
      memberIds: z
        .array(idSchema)
        .max(MAX_OFFLINE_MEMBERS, `A phone can keep up to ${MAX_OFFLINE_MEMBERS} members offline.`),
    }),
    response: z.object({ members: z.array(memberDetailSchema) }),
  }),
  enrolMember: defineEndpoint({
    method: 'POST',
    path: '/agent/members',
    summary: 'Enrol a member and submit their KYC',
    access,
    idempotent: true,
    body: enrolmentSchema,
    response: z.object({ memberId: idSchema }),
  }),
  correctContactDetails: defineEndpoint({
    method: 'PUT',
    path: '/agent/members/:memberId/contact-details',
    summary: 'Correct the contact details of a member who has not activated their sign-in',
    access,
    params,
    body: contactDetailsSchema,
    response: emptySchema,
  }),
  resendActivation: defineEndpoint({
    method: 'POST',
    path: '/agent/members/:memberId/activation-mail',
    summary: 'Send the activation email again',
    access,
    params,
    response: emptySchema,
  }),
  listKycChanges: defineEndpoint({
    method: 'GET',
    path: '/agent/kyc-changes',
    summary: "List KYC changes among the agent's members, newest first",
    access,
    query: kycChangeQuerySchema,
    response: createPageSchema(kycChangeSchema),
  }),
  getMemberKyc: defineEndpoint({
    method: 'GET',
    path: '/agent/members/:memberId/kyc',
    summary: "Get a member's KYC history, with the submitted details only after a rejection",
    access,
    params,
    response: kycOverviewSchema.extend({ memberName: z.string() }),
  }),
  submitMemberKyc: defineEndpoint({
    method: 'POST',
    path: '/agent/members/:memberId/kyc',
    summary: 'Submit or resubmit KYC for a member',
    access,
    params,
    body: kycSubmissionSchema,
    response: emptySchema,
  }),
};
