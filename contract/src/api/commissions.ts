import * as z from 'zod';
import type { Tone } from '../design';
import { defineEndpoint } from '../endpoint';
import {
  amountSchema,
  createPageSchema,
  idSchema,
  instantSchema,
  monthSchema,
  pageQuerySchema,
} from '../schemas';

/** What an enrolled member must have paid in before their agent earns the enrolment commission. */
export const ENROLMENT_COMMISSION_THRESHOLD = '1000.00';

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
