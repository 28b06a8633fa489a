import * as z from 'zod';
import { transferSchema, transferStateSchema } from '../api/transfers';
import { defineEndpoint } from '../endpoint';
import { amountSchema, createPageSchema, emptySchema, idSchema } from '../schemas';
import {
  DECIDER_ROLES,
  decisionReasonSchema,
  requesterSchema,
  requestQueueQuerySchema,
  staffStateChangeSchema,
} from './requests';

const transferActionSchema = z.enum([
  'startReview',
  'approve',
  'reject',
  'revoke',
  'reinstate',
  'complete',
]);
export type TransferAction = z.infer<typeof transferActionSchema>;

const staffTransferSchema = transferSchema.extend({
  ...requesterSchema.shape,
  /** What the caller may do now. */
  actions: z.array(transferActionSchema),
});
export type StaffTransfer = z.infer<typeof staffTransferSchema>;

const staffTransferDetailSchema = staffTransferSchema.extend({
  timeline: z.array(staffStateChangeSchema.extend({ state: transferStateSchema })),
  /** Only for an administrator, while the transfer is approved. `blockers` are sentences to show. */
  completion: z.object({ totalValue: amountSchema, blockers: z.array(z.string()) }).nullable(),
});
export type StaffTransferDetail = z.infer<typeof staffTransferDetailSchema>;

export const transferQueueSchema = z.enum(['undecided', 'approved', 'completed', 'rejected']);
export type TransferQueue = z.infer<typeof transferQueueSchema>;

const transferQueueQuerySchema = requestQueueQuerySchema.extend({
  queue: transferQueueSchema.default('undecided'),
});
export type TransferQueueQuery = z.output<typeof transferQueueQuerySchema>;

const params = z.object({ transferId: idSchema });
const decision = { method: 'POST', params, response: emptySchema } as const;

export const staffTransfersApi = {
  listTransfers: defineEndpoint({
    method: 'GET',
    path: '/staff/transfers',
    summary: 'List one queue of transfers: open ones oldest first, ended ones newest first',
    access: DECIDER_ROLES,
    query: transferQueueQuerySchema,
    response: createPageSchema(staffTransferSchema),
  }),
  countWaiting: defineEndpoint({
    method: 'GET',
    path: '/staff/transfers/count',
    summary: 'Count the transfers that the caller can decide or complete',
    access: DECIDER_ROLES,
    response: z.object({ count: z.number() }),
  }),
  getTransfer: defineEndpoint({
    method: 'GET',
    path: '/staff/transfers/:transferId',
    summary: 'Get a transfer with its timeline and what its completion waits for',
    access: DECIDER_ROLES,
    params,
    response: staffTransferDetailSchema,
  }),
  startReview: defineEndpoint({
    ...decision,
    path: '/staff/transfers/:transferId/review',
    summary: 'Mark a requested transfer as under review',
    access: DECIDER_ROLES,
  }),
  approveTransfer: defineEndpoint({
    ...decision,
    path: '/staff/transfers/:transferId/approve',
    summary: 'Approve an undecided transfer',
    access: DECIDER_ROLES,
  }),
  rejectTransfer: defineEndpoint({
    ...decision,
    path: '/staff/transfers/:transferId/reject',
    summary: 'Reject an undecided transfer',
    access: DECIDER_ROLES,
    body: decisionReasonSchema,
  }),
  revokeApproval: defineEndpoint({
    ...decision,
    path: '/staff/transfers/:transferId/revoke',
    summary: 'Reject an approved transfer',
    access: ['administrator'],
    body: decisionReasonSchema,
  }),
  reinstateTransfer: defineEndpoint({
    ...decision,
    path: '/staff/transfers/:transferId/reinstate',
    summary: 'Approve a transfer that an employer rejected',
    access: ['administrator'],
    body: decisionReasonSchema,
  }),
  completeTransfer: defineEndpoint({
    ...decision,
    path: '/staff/transfers/:transferId/complete',
    summary: "Move an approved transfer's pension to the new PFA",
    access: ['administrator'],
  }),
};
