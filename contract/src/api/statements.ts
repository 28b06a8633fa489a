import * as z from 'zod';
import { defineEndpoint } from '../endpoint';
import { groupThousands } from '../rules/money';
import { amountSchema, dateInputSchema, dateSchema } from '../schemas';
import { accountParamsSchema } from './reports';
import { policySchema } from './system';
import { transactionSchema } from './transactions';

export const MAX_STATEMENT_ROWS = 5000;
export const STATEMENT_TOO_LONG_MESSAGE = `A statement holds at most ${groupThousands(String(MAX_STATEMENT_ROWS))} transactions. Choose a shorter period.`;

/** Inclusive business dates. `from` defaults to the day the account opened, and `to` to today. */
export const statementRangeSchema = z
  .object({ from: dateInputSchema.optional(), to: dateInputSchema.optional() })
  .refine(({ from, to }) => !from || !to || from <= to, {
    path: ['to'],
    message: 'The end date cannot be before the start date.',
  });
export type StatementRange = z.output<typeof statementRangeSchema>;

/** openingValue + moneyIn − moneyOut + growth = closingValue. */
export const statementSummarySchema = z.object({
  from: dateSchema,
  to: dateSchema,
  openingValue: amountSchema,
  moneyIn: amountSchema,
  moneyOut: amountSchema,
  growth: amountSchema,
  closingValue: amountSchema,
  /** Paid on top of contributions, less refunded fees. They never enter the account. */
  fees: amountSchema,
  rowCount: z.number(),
});
export type StatementSummary = z.infer<typeof statementSummarySchema>;

const statementRowSchema = transactionSchema
  .pick({
    reference: true,
    kind: true,
    direction: true,
    contributionType: true,
    amount: true,
    sourceReference: true,
  })
  .extend({ date: dateSchema });
export type StatementRow = z.infer<typeof statementRowSchema>;

export const statementSchema = statementSummarySchema.extend({
  issuedOn: dateSchema,
  timeZone: z.string(),
  memberName: z.string(),
  memberNumber: z.string().nullable(),
  pensionNumber: z.string().nullable(),
  childName: z.string().nullable(),
  /** The PFA that held the account at the end of the period. */
  pfaName: z.string(),
  support: policySchema.shape.support,
  /** Oldest first. */
  rows: z.array(statementRowSchema),
});
export type Statement = z.infer<typeof statementSchema>;

const rangeRequest = {
  method: 'GET',
  access: ['member'],
  params: accountParamsSchema,
  query: statementRangeSchema,
} as const;

export const statementsApi = {
  getSummary: defineEndpoint({
    ...rangeRequest,
    path: '/accounts/:accountId/statement-summary',
    summary: "Get a statement's totals without its rows",
    response: statementSummarySchema,
  }),
  getStatement: defineEndpoint({
    ...rangeRequest,
    path: '/accounts/:accountId/statement',
    summary: 'Get a statement with every transaction of its period',
    response: statementSchema,
  }),
};
