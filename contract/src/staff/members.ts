import * as z from 'zod';
import { accountSchema } from '../api/accounts';
import { transactionQuerySchema, transactionSchema } from '../api/transactions';
import { defineEndpoint } from '../endpoint';
import { readTypedPensionNumber } from '../rules/member-numbers';
import {
  createPageSchema,
  createParsedTextSchema,
  dateInputSchema,
  dateSchema,
  emailInputSchema,
  emptySchema,
  fullNameInputSchema,
  idSchema,
  instantSchema,
  kycStatusSchema,
  pageQuerySchema,
  phoneInputSchema,
  reasonInputSchema,
  searchInputSchema,
} from '../schemas';
import { managedUserSchema } from './users';

const memberSummarySchema = managedUserSchema.extend({
  phone: z.string().nullable(),
  memberNumber: z.string().nullable(),
  kycStatus: kycStatusSchema,
});
export type MemberSummary = z.infer<typeof memberSummarySchema>;

const memberRecordSchema = memberSummarySchema.extend({
  dateOfBirth: dateSchema.nullable(),
  pensionNumber: z.string().nullable(),
  retiredAt: instantSchema.nullable(),
  accounts: z.array(
    accountSchema.extend({ isClosed: z.boolean(), childDateOfBirth: dateSchema.nullable() }),
  ),
});
export type MemberRecord = z.infer<typeof memberRecordSchema>;

/** A field that is left out stays as it is. An empty `pensionNumber` removes the number. */
export const memberCorrectionSchema = z.object({
  fullName: fullNameInputSchema.optional(),
  email: emailInputSchema.optional(),
  phone: phoneInputSchema.optional(),
  dateOfBirth: dateInputSchema.optional(),
  pensionNumber: createParsedTextSchema(
    (text) => (text.trim() === '' ? '' : readTypedPensionNumber(text)),
    'Enter PEN and 12 digits.',
  ).optional(),
  reason: reasonInputSchema,
});
export type MemberCorrection = z.output<typeof memberCorrectionSchema>;

export const searchPageQuerySchema = pageQuerySchema.extend({
  search: searchInputSchema.optional(),
});
export type SearchPageQuery = z.output<typeof searchPageQuerySchema>;

const access = ['administrator'] as const;
const params = z.object({ memberId: idSchema });

export const staffMembersApi = {
  searchMembers: defineEndpoint({
    method: 'GET',
    path: '/staff/members',
    summary: 'Search members by name, email, phone, member number or pension number',
    access,
    query: searchPageQuerySchema,
    response: createPageSchema(memberSummarySchema),
  }),
  getMember: defineEndpoint({
    method: 'GET',
    path: '/staff/members/:memberId',
    summary: "Get a member's details and accounts",
    access,
    params,
    response: memberRecordSchema,
  }),
  correctMember: defineEndpoint({
    method: 'PATCH',
    path: '/staff/members/:memberId',
    summary: "Correct a member's details or set their pension number",
    access,
    params,
    body: memberCorrectionSchema,
    response: emptySchema,
  }),
  listTransactions: defineEndpoint({
    method: 'GET',
    path: '/staff/members/:memberId/transactions',
    summary: "List the transactions of one of a member's accounts, newest first",
    access,
    params,
    query: transactionQuerySchema.extend({ accountId: idSchema }),
    response: createPageSchema(transactionSchema),
  }),
};
