import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';
import * as z from 'zod';
import type { Tone } from '../design';
import { defineEndpoint } from '../endpoint';
import { addCalendarMonths } from '../rules/dates';
import {
  amountSchema,
  createPageSchema,
  idSchema,
  instantSchema,
  pageQuerySchema,
} from '../schemas';

/** What an enrolled member must have paid in before their agent earns the enrolment commission. */
export const ENROLMENT_COMMISSION_THRESHOLD = '1000.00';

export const monthSchema = z
  .string('Choose a month.')
  .regex(/^2\d{3}-(0[1-9]|1[0-2])$/, 'Choose a month.');

/** The "YYYY-MM" month of a calendar date. */
export function toMonth(date: string): string {
  return date.slice(0, 'YYYY-MM'.length);
}

export function shiftMonth(month: string, monthCount: number): string {
  return toMonth(addCalendarMonths(`${month}-01`, monthCount));
}

/** Formats "2027-01" as "January 2027". */
export function formatMonth(month: string): string {
  return format(parseISO(month), 'MMMM yyyy');
}

export const commissionSchema = z.object({
  id: idSchema,
  kind: z.enum(['contribution', 'enrolment']),
  status: z.enum(['pending', 'payable', 'reversed']),
  amount: amountSchema,
  memberName: z.string(),
  paymentReference: z.string(),
  createdAt: instantSchema,
});
export type Commission = z.infer<typeof commissionSchema>;

export const COMMISSION_KIND_LABELS: Record<Commission['kind'], string> = {
  contribution: 'Contribution',
  enrolment: 'Enrolment',
};

export const COMMISSION_STATUS_LABELS: Record<Commission['status'], { label: string; tone: Tone }> =
  {
    pending: { label: 'Not cleared', tone: 'info' },
    payable: { label: 'Payable', tone: 'success' },
    reversed: { label: 'Reversed', tone: 'danger' },
  };

export const commissionTotalsSchema = z.object({
  month: monthSchema,
  /** `pending` plus `payable`. */
  earned: amountSchema,
  pending: amountSchema,
  payable: amountSchema,
  reversed: amountSchema,
});
export type CommissionTotals = z.infer<typeof commissionTotalsSchema>;

const monthParamsSchema = z.object({ month: monthSchema });

export const commissionsApi = {
  getTotals: defineEndpoint({
    method: 'GET',
    path: '/agent/commissions/:month/totals',
    summary: "Add up the agent's commissions of one month",
    access: ['agent'],
    params: monthParamsSchema,
    response: commissionTotalsSchema,
  }),
  listCommissions: defineEndpoint({
    method: 'GET',
    path: '/agent/commissions/:month',
    summary: "List the agent's commissions of one month, newest first",
    access: ['agent'],
    params: monthParamsSchema,
    query: pageQuerySchema,
    response: createPageSchema(commissionSchema),
  }),
};
