import * as z from 'zod';
import { bytesSchema, defineEndpoint } from '../endpoint';
import {
  amountInputSchema,
  amountSchema,
  createPageSchema,
  createTextSchema,
  emptySchema,
  idSchema,
  instantSchema,
  monthSchema,
  pageQuerySchema,
  reasonInputSchema,
} from '../schemas';
import { fileReportSchema, SPREADSHEET_UPLOAD } from './spreadsheets';

const remittanceStateSchema = z.enum(
  ['awaitingPayment', 'posted', 'rejected', 'cancelled'],
  'Choose a status.',
);
export type RemittanceState = z.infer<typeof remittanceStateSchema>;

export const REMITTANCE_STATE_LABELS = {
  awaitingPayment: { label: 'Awaiting payment', tone: 'warning' },
  posted: { label: 'Posted', tone: 'success' },
  rejected: { label: 'Rejected', tone: 'danger' },
  cancelled: { label: 'Cancelled', tone: 'neutral' },
} as const;

const totalsSchema = z.object({
  rowCount: z.number(),
  amount: amountSchema,
  fee: amountSchema,
  total: amountSchema,
});
export type RemittanceTotals = z.infer<typeof totalsSchema>;

const remittanceSchema = totalsSchema.extend({
  id: idSchema,
  reference: z.string(),
  employerName: z.string(),
  month: monthSchema,
  state: remittanceStateSchema,
  bankReference: z.string().nullable(),
  rejectReason: z.string().nullable(),
  submittedByName: z.string(),
  createdAt: instantSchema,
  decidedAt: instantSchema.nullable(),
});
export type Remittance = z.infer<typeof remittanceSchema>;

const contributionRowSchema = z.object({
  line: z.number(),
  fullName: z.string(),
  memberNumber: z.string(),
  amount: amountSchema,
  fee: amountSchema,
});
export type ContributionRow = z.infer<typeof contributionRowSchema>;

const remittanceRowSchema = contributionRowSchema.extend({
  id: idSchema,
  transactionReference: z.string().nullable(),
});
export type RemittanceRow = z.infer<typeof remittanceRowSchema>;

const remittancePreviewSchema = fileReportSchema.extend({
  totals: totalsSchema,
  firstRows: z.array(contributionRowSchema),
  /** An open or posted remittance with the same members and amounts, of this month if there is one. */
  identicalRemittance: remittanceSchema.pick({ id: true, reference: true, month: true }).nullable(),
  /** How many of the members are in another open or posted remittance of this month. */
  repeatedMemberCount: z.number(),
});
export type RemittancePreview = z.infer<typeof remittancePreviewSchema>;

export const bankCreditSchema = z.object({
  bankReference: createTextSchema(100, 'Enter the reference on the bank statement.'),
  amountReceived: amountInputSchema,
});
export type BankCredit = z.output<typeof bankCreditSchema>;

const remittanceQuerySchema = pageQuerySchema.extend({
  state: remittanceStateSchema.optional(),
  employerId: idSchema.optional(),
});
export type RemittanceQuery = z.output<typeof remittanceQuerySchema>;

const access = ['administrator', 'employer'] as const;
const params = z.object({ remittanceId: idSchema });
const monthQuerySchema = z.object({ month: monthSchema });

export const remittancesApi = {
  downloadTemplate: defineEndpoint({
    method: 'GET',
    path: '/staff/remittances/template',
    summary: 'Download a CSV of the members who can be paid, with an empty amount column',
    access: ['employer'],
    response: bytesSchema,
  }),
  previewRemittance: defineEndpoint({
    ...SPREADSHEET_UPLOAD,
    path: '/staff/remittances/preview',
    summary: "Check a month's contributions file without saving it",
    query: monthQuerySchema,
    response: remittancePreviewSchema,
  }),
  submitRemittance: defineEndpoint({
    ...SPREADSHEET_UPLOAD,
    path: '/staff/remittances',
    summary:
      'Submit a file with no invalid row. The same content and month return the existing remittance',
    query: monthQuerySchema,
    response: remittanceSchema,
  }),
  listRemittances: defineEndpoint({
    method: 'GET',
    path: '/staff/remittances',
    summary: 'List remittances: oldest first while awaiting payment, otherwise newest first',
    access,
    query: remittanceQuerySchema,
    response: createPageSchema(remittanceSchema).extend({ awaitingCount: z.number() }),
  }),
  getRemittance: defineEndpoint({
    method: 'GET',
    path: '/staff/remittances/:remittanceId',
    summary: 'Get a remittance',
    access,
    params,
    response: remittanceSchema,
  }),
  listRows: defineEndpoint({
    method: 'GET',
    path: '/staff/remittances/:remittanceId/rows',
    summary: "List a remittance's rows in file order",
    access,
    params,
    query: pageQuerySchema,
    response: createPageSchema(remittanceRowSchema),
  }),
  exportRows: defineEndpoint({
    method: 'GET',
    path: '/staff/remittances/:remittanceId/export',
    summary: "Download a remittance's rows as CSV",
    access,
    params,
    response: bytesSchema,
  }),
  cancelRemittance: defineEndpoint({
    method: 'POST',
    path: '/staff/remittances/:remittanceId/cancel',
    summary: 'Cancel a remittance that awaits payment',
    access: ['employer'],
    params,
    response: emptySchema,
  }),
  confirmRemittance: defineEndpoint({
    method: 'POST',
    path: '/staff/remittances/:remittanceId/confirm',
    summary: 'Match a remittance to its bank credit and post every row',
    access: ['administrator'],
    params,
    body: bankCreditSchema,
    response: emptySchema,
  }),
  rejectRemittance: defineEndpoint({
    method: 'POST',
    path: '/staff/remittances/:remittanceId/reject',
    summary: 'Reject a remittance with a reason',
    access: ['administrator'],
    params,
    body: z.object({ reason: reasonInputSchema }),
    response: emptySchema,
  }),
};
