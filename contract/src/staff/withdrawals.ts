import * as z from 'zod';
import { withdrawalSchema, withdrawalStateSchema } from '../api/withdrawals';
import { bytesSchema, defineEndpoint } from '../endpoint';
import {
  amountSchema,
  createPageSchema,
  createTextSchema,
  idSchema,
  instantSchema,
  pageQuerySchema,
} from '../schemas';
import { searchPageQuerySchema } from './members';
import {
  ADMINISTRATOR_DECISION,
  DECIDER_ROLES,
  DECISION,
  decisionReasonSchema,
  OVERRULING,
  REJECTION,
  requesterSchema,
  staffStateChangeSchema,
  WAITING_COUNT,
} from './requests';

const withdrawalActionSchema = z.enum([
  'approve',
  'reject',
  'revoke',
  'reinstate',
  'recordPayment',
  'recordRefusal',
]);
export type WithdrawalAction = z.infer<typeof withdrawalActionSchema>;

/** Why an open withdrawal is left out of payment files. */
const paymentHoldSchema = z.enum([
  'shortfall',
  'memberInactive',
  'bankAccountChanged',
  'securityHold',
]);
export type PaymentHold = z.infer<typeof paymentHoldSchema>;

/** The nullable properties are always null when an employer asks. */
export const staffWithdrawalSchema = withdrawalSchema.extend({
  ...requesterSchema.shape,
  paymentHold: paymentHoldSchema.nullable(),
  paymentFileReference: z.string().nullable(),
  bankReference: z.string().nullable(),
  /** What the caller may do now. */
  actions: z.array(withdrawalActionSchema),
});
export type StaffWithdrawal = z.infer<typeof staffWithdrawalSchema>;

const staffWithdrawalDetailSchema = staffWithdrawalSchema.extend({
  timeline: z.array(staffStateChangeSchema.extend({ state: withdrawalStateSchema })),
});
export type StaffWithdrawalDetail = z.infer<typeof staffWithdrawalDetailSchema>;

/** `approved` and `issued` split the state `processing` by whether a payment file holds it. */
export const withdrawalQueueSchema = z.enum([
  'submitted',
  'approved',
  'issued',
  'paid',
  'rejected',
]);
export type WithdrawalQueue = z.infer<typeof withdrawalQueueSchema>;

const withdrawalQueueQuerySchema = searchPageQuerySchema.extend({
  queue: withdrawalQueueSchema.default('submitted'),
});
export type WithdrawalQueueQuery = z.output<typeof withdrawalQueueQuerySchema>;

export const bankPaymentSchema = z.object({
  bankReference: createTextSchema(100, "Enter the bank's reference."),
});

const paymentFileSchema = z.object({
  id: idSchema,
  reference: z.string(),
  withdrawalCount: z.number(),
  totalAmount: amountSchema,
  /** Withdrawals in the file whose result the bank has not reported. */
  unansweredCount: z.number(),
  issuedByName: z.string(),
  createdAt: instantSchema,
});
export type PaymentFile = z.infer<typeof paymentFileSchema>;

const payoutSummarySchema = z.object({
  /** Approved withdrawals that are in no file and have no payment hold. */
  payableCount: z.number(),
  payableAmount: amountSchema,
  hasSecondAdministrator: z.boolean(),
});
export type PayoutSummary = z.infer<typeof payoutSummarySchema>;

const params = z.object({ withdrawalId: idSchema });

export const staffWithdrawalsApi = {
  listWithdrawals: defineEndpoint({
    method: 'GET',
    path: '/staff/withdrawals',
    summary: 'List one queue of withdrawals: open ones oldest first, ended ones newest first',
    access: DECIDER_ROLES,
    query: withdrawalQueueQuerySchema,
    response: createPageSchema(staffWithdrawalSchema),
  }),
  countWaiting: defineEndpoint({
    ...WAITING_COUNT,
    path: '/staff/withdrawals/count',
    summary: "Count the withdrawals that wait for the caller's decision or record",
  }),
  getWithdrawal: defineEndpoint({
    method: 'GET',
    path: '/staff/withdrawals/:withdrawalId',
    summary: 'Get a withdrawal with its timeline',
    access: DECIDER_ROLES,
    params,
    response: staffWithdrawalDetailSchema,
  }),
  approveWithdrawal: defineEndpoint({
    ...DECISION,
    path: '/staff/withdrawals/:withdrawalId/approve',
    summary: 'Approve a submitted withdrawal',
    params,
  }),
  rejectWithdrawal: defineEndpoint({
    ...REJECTION,
    path: '/staff/withdrawals/:withdrawalId/reject',
    summary: 'Reject a submitted withdrawal and restore its units',
    params,
  }),
  revokeApproval: defineEndpoint({
    ...OVERRULING,
    path: '/staff/withdrawals/:withdrawalId/revoke',
    summary: 'Reject an approved withdrawal that is in no payment file',
    params,
  }),
  reinstateWithdrawal: defineEndpoint({
    ...OVERRULING,
    path: '/staff/withdrawals/:withdrawalId/reinstate',
    summary: 'Approve a withdrawal that an employer rejected',
    params,
  }),
  recordPayment: defineEndpoint({
    ...ADMINISTRATOR_DECISION,
    path: '/staff/withdrawals/:withdrawalId/payment',
    summary: 'Record, as a second administrator, that the bank paid a withdrawal',
    params,
    body: bankPaymentSchema,
  }),
  recordRefusal: defineEndpoint({
    ...ADMINISTRATOR_DECISION,
    path: '/staff/withdrawals/:withdrawalId/refusal',
    summary: 'Record, as a second administrator, that the bank refused a withdrawal',
    params,
    body: decisionReasonSchema,
  }),
  getPayoutSummary: defineEndpoint({
    method: 'GET',
    path: '/staff/payment-files/summary',
    summary: 'Get what awaits a payment file, and whether a second administrator exists',
    access: ['administrator'],
    response: payoutSummarySchema,
  }),
  listPaymentFiles: defineEndpoint({
    method: 'GET',
    path: '/staff/payment-files',
    summary: "List the custodian's payment files, newest first",
    access: ['administrator'],
    query: pageQuerySchema,
    response: createPageSchema(paymentFileSchema),
  }),
  issuePaymentFile: defineEndpoint({
    method: 'POST',
    path: '/staff/payment-files',
    summary: 'Put the payable withdrawals into a new payment file',
    access: ['administrator'],
    response: paymentFileSchema,
  }),
  downloadPaymentFile: defineEndpoint({
    method: 'GET',
    path: '/staff/payment-files/:paymentFileId/csv',
    summary: 'Download an issued payment file',
    access: ['administrator'],
    params: z.object({ paymentFileId: idSchema }),
    response: bytesSchema,
  }),
};
