import * as z from 'zod';
import { defineEndpoint } from '../endpoint';
import {
  amountInputSchema,
  amountSchema,
  createPageSchema,
  createTextSchema,
  dateInputSchema,
  dateSchema,
  emptySchema,
  idSchema,
  instantSchema,
  pageQuerySchema,
  priceSchema,
  reasonInputSchema,
  transactionKindSchema,
  unitsSchema,
} from '../schemas';

const memberFields = { memberId: idSchema, memberName: z.string() };

const reversibleTransactionSchema = z.object({
  ...memberFields,
  id: idSchema,
  reference: z.string(),
  kind: transactionKindSchema,
  amount: amountSchema,
  /** Zero for a transaction that is fully reversed or of a kind that cannot be. */
  reversibleAmount: amountSchema,
  createdAt: instantSchema,
});
export type ReversibleTransaction = z.infer<typeof reversibleTransactionSchema>;

/** A reversal, or a shortfall with its outstanding amount. */
const adjustmentSchema = z.object({
  ...memberFields,
  id: idSchema,
  originalReference: z.string(),
  amount: amountSchema,
  reason: z.string(),
  createdAt: instantSchema,
});
export type Adjustment = z.infer<typeof adjustmentSchema>;

export const transactionLookupSchema = z.object({
  reference: createTextSchema(40, 'Enter the reference.').transform((text) =>
    text.replace(/[\s-]/g, '').toUpperCase(),
  ),
});
export const reversalInputSchema = z.object({
  amount: amountInputSchema,
  reason: reasonInputSchema,
});

export const reportContentSchema = z.object({
  flows: z.array(
    z.object({
      kind: transactionKindSchema,
      direction: z.enum(['in', 'out']),
      transactionCount: z.number(),
      amount: amountSchema,
      fees: amountSchema,
    }),
  ),
  /** `account` is a house account, or `members` for all member accounts together. */
  ledgerBalances: z.array(
    z.object({ account: z.string(), movement: amountSchema, closingBalance: amountSchema }),
  ),
  holdings: z.array(
    z.object({
      pfaName: z.string(),
      price: priceSchema,
      priceDate: dateSchema,
      ledgerUnits: unitsSchema,
      memberUnits: unitsSchema,
      value: amountSchema,
    }),
  ),
  /** The first 100 members whose stored totals differ from the ledger. */
  mismatchedMembers: z.array(z.object(memberFields)),
  checks: z.object({
    entriesSumToZero: z.boolean(),
    unitsAgree: z.boolean(),
    totalsAgree: z.boolean(),
  }),
});
export type ReportContent = z.infer<typeof reportContentSchema>;

const reportSummarySchema = z.object({
  reportDate: dateSchema,
  isBalanced: z.boolean(),
  checkedAt: instantSchema,
});
export type ReportSummary = z.infer<typeof reportSummarySchema>;

const dailyReportSchema = reportSummarySchema.extend({ content: reportContentSchema });
export type DailyReport = z.infer<typeof dailyReportSchema>;

export const reportDateSchema = z.object({ reportDate: dateInputSchema });

const access = ['administrator'] as const;

export const financeApi = {
  findTransaction: defineEndpoint({
    method: 'GET',
    path: '/staff/reversible-transaction',
    summary: 'Find a transaction by its reference, with what is left to reverse',
    access,
    query: transactionLookupSchema,
    response: reversibleTransactionSchema,
  }),
  reverseTransaction: defineEndpoint({
    method: 'POST',
    path: '/staff/transactions/:transactionId/reversals',
    summary: 'Reverse all or part of a contribution or a reward',
    access,
    idempotent: true,
    params: z.object({ transactionId: idSchema }),
    body: reversalInputSchema,
    response: emptySchema,
  }),
  listReversals: defineEndpoint({
    method: 'GET',
    path: '/staff/reversals',
    summary: 'List reversals, newest first',
    access,
    query: pageQuerySchema,
    response: createPageSchema(adjustmentSchema),
  }),
  listShortfalls: defineEndpoint({
    method: 'GET',
    path: '/staff/shortfalls',
    summary: 'List returned payments whose money had left the account, oldest first',
    access,
    query: pageQuerySchema,
    response: createPageSchema(adjustmentSchema).extend({ openCount: z.number() }),
  }),
  resolveShortfall: defineEndpoint({
    method: 'POST',
    path: '/staff/shortfalls/:shortfallId/resolution',
    summary: 'Recover a shortfall from the account, or write it off',
    access,
    params: z.object({ shortfallId: idSchema }),
    body: z.object({ resolution: z.enum(['recovered', 'writtenOff']), reason: reasonInputSchema }),
    response: emptySchema,
  }),
  listDailyReports: defineEndpoint({
    method: 'GET',
    path: '/staff/daily-reports',
    summary: 'List daily reports, newest first',
    access,
    query: pageQuerySchema.extend({ cursor: dateInputSchema.optional() }),
    response: createPageSchema(reportSummarySchema),
  }),
  getDailyReport: defineEndpoint({
    method: 'GET',
    path: '/staff/daily-reports/:reportDate',
    summary: 'Get the stored report for a date',
    access,
    params: reportDateSchema,
    response: dailyReportSchema,
  }),
  runDailyReport: defineEndpoint({
    method: 'POST',
    path: '/staff/daily-reports',
    summary: 'Reconcile the ledger now and store the report for a date',
    access,
    body: reportDateSchema,
    response: dailyReportSchema,
  }),
};
