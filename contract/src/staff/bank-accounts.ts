import * as z from 'zod';
import { defineEndpoint } from '../endpoint';
import {
  createPageSchema,
  emptySchema,
  idSchema,
  instantSchema,
  kycStatusSchema,
  pageQuerySchema,
} from '../schemas';
import { approvalSchema, rejectionSchema } from './kyc';

const pendingBankAccountSchema = z.object({
  id: idSchema,
  memberId: idSchema,
  fullName: z.string(),
  memberNumber: z.string().nullable(),
  kycStatus: kycStatusSchema,
  bankName: z.string(),
  accountName: z.string(),
  needsMemberConfirmation: z.boolean(),
  createdAt: instantSchema,
});
export type PendingBankAccount = z.infer<typeof pendingBankAccountSchema>;

export const bankAccountApprovalSchema = approvalSchema.extend({
  isConfirmedWithMember: z.boolean().default(false),
});

const bankAccountDecisionSchema = z.discriminatedUnion('status', [
  bankAccountApprovalSchema,
  rejectionSchema,
]);
export type BankAccountDecision = z.output<typeof bankAccountDecisionSchema>;

export const staffBankAccountsApi = {
  listPendingBankAccounts: defineEndpoint({
    method: 'GET',
    path: '/staff/bank-accounts',
    summary: 'List the bank accounts to verify, oldest first',
    access: ['administrator'],
    query: pageQuerySchema,
    response: createPageSchema(pendingBankAccountSchema).extend({ waitingCount: z.number() }),
  }),
  decideBankAccount: defineEndpoint({
    method: 'POST',
    path: '/staff/bank-accounts/:bankAccountId/decision',
    summary: 'Verify or reject a pending bank account',
    access: ['administrator'],
    params: z.object({ bankAccountId: idSchema }),
    body: bankAccountDecisionSchema,
    response: emptySchema,
  }),
};
