import * as z from 'zod';
import { defineEndpoint } from '../endpoint';
import { amountSchema, dateSchema, idSchema } from '../schemas';

export const chartPeriodSchema = z.enum(
  ['month', 'quarter', 'year'],
  'Choose month, quarter or year.',
);
export type ChartPeriod = z.infer<typeof chartPeriodSchema>;

/** One period's contributions, without fees and net of reversals. */
export const contributionTotalSchema = z.object({
  startDate: dateSchema,
  self: amountSchema,
  voluntary: amountSchema,
});
export type ContributionTotal = z.infer<typeof contributionTotalSchema>;

export const contributionChartSchema = z.object({
  period: chartPeriodSchema,
  /** Oldest first, with empty periods included. */
  totals: z.array(contributionTotalSchema),
  pageIndex: z.number(),
  hasEarlierPage: z.boolean(),
});
export type ContributionChart = z.infer<typeof contributionChartSchema>;

const PAGE_INDEX_MESSAGE = 'The chart does not go back that far.';
const contributionChartQuerySchema = z.object({
  period: chartPeriodSchema,
  /** 0 ends with the current period; each further page lies before the previous one. */
  pageIndex: z.coerce
    .number<number>(PAGE_INDEX_MESSAGE)
    .int(PAGE_INDEX_MESSAGE)
    .min(0, PAGE_INDEX_MESSAGE)
    .max(100, PAGE_INDEX_MESSAGE)
    .default(0),
});
export type ContributionChartQuery = z.output<typeof contributionChartQuerySchema>;

/** An account at the end of a business date. */
export const valuationSchema = z.object({
  date: dateSchema,
  value: amountSchema,
  /** Money in less money out, up to `date`. */
  netPaidIn: amountSchema,
});
export type Valuation = z.infer<typeof valuationSchema>;

export const accountParamsSchema = z.object({ accountId: idSchema });

const access = ['member'] as const;

export const reportsApi = {
  getContributionChart: defineEndpoint({
    method: 'GET',
    path: '/accounts/:accountId/contribution-totals',
    summary: "Total an account's contributions by month, quarter or year",
    access,
    params: accountParamsSchema,
    query: contributionChartQuerySchema,
    response: contributionChartSchema,
  }),
  getValueHistory: defineEndpoint({
    method: 'GET',
    path: '/accounts/:accountId/value-history',
    summary: 'Value an account at each month end since its first transaction, and today',
    access,
    params: accountParamsSchema,
    response: z.object({ valuations: z.array(valuationSchema) }),
  }),
};
