import * as z from 'zod';
import { defineEndpoint } from '../endpoint';
import { amountSchema, kycStatusSchema } from '../schemas';
import { accountFiguresSchema } from './accounts';
import { contributionTotalSchema } from './reports';
import { transactionSchema } from './transactions';
import { pensionerSummarySchema } from './withdrawals';

export const homeSchema = z.object({
  /** Null until the member has submitted KYC. */
  account: accountFiguresSchema.nullable(),
  recentTransactions: z.array(transactionSchema),
  monthlyTotals: z.array(contributionTotalSchema),
  children: z.object({ count: z.number(), totalValue: amountSchema }),
  kycStatus: kycStatusSchema,
  bankAccountStatus: kycStatusSchema,
  unreadCount: z.number(),
  pendingPaymentCount: z.number(),
  hasEmployerInvitation: z.boolean(),
  /** Null for a contributor. */
  pensionerSummary: pensionerSummarySchema.nullable(),
});
export type Home = z.infer<typeof homeSchema>;

export const homeApi = {
  getHome: defineEndpoint({
    method: 'GET',
    path: '/home',
    summary: "Get everything that the member's Home shows",
    access: ['member'],
    response: homeSchema,
  }),
};
