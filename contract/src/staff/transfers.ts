import * as z from 'zod';
import { transferSchema, transferStateSchema } from '../api/transfers';
import { defineEndpoint } from '../endpoint';
import { amountSchema, createPageSchema, idSchema } from '../schemas';
import { searchPageQuerySchema } from './members';
import {
  ADMINISTRATOR_DECISION,
  DECIDER_ROLES,
  DECISION,
  OVERRULING,
  REJECTION,
  requesterSchema,
  staffStateChangeSchema,
  WAITING_COUNT,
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

const transferQueueQuerySchema = searchPageQuerySchema.extend({
  queue: transferQueueSchema.default('undecided'),
});
export type TransferQueueQuery = z.output<typeof transferQueueQuerySchema>;

const params = z.object({ transferId: idSchema });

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
    ...WAITING_COUNT,
    path: '/staff/transfers/count',
    summary: 'Count the transfers that the caller can decide or complete',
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
    ...DECISION,
    path: '/staff/transfers/:transferId/review',
    summary: 'Mark a requested transfer as under review',
    params,
  }),
  approveTransfer: defineEndpoint({
    ...DECISION,
    path: '/staff/transfers/:transferId/approve',
    summary: 'Approve an undecided transfer',
    params,
  }),
  rejectTransfer: defineEndpoint({
    ...REJECTION,
    path: '/staff/transfers/:transferId/reject',
    summary: 'Reject an undecided transfer',
    params,
  }),
  revokeApproval: defineEndpoint({
    ...OVERRULING,
    path: '/staff/transfers/:transferId/revoke',
    summary: 'Reject an approved transfer',
    params,
  }),
  reinstateTransfer: defineEndpoint({
    ...OVERRULING,
    path: '/staff/transfers/:transferId/reinstate',
    summary: 'Approve a transfer that an employer rejected',
    params,
  }),
  completeTransfer: defineEndpoint({
    ...ADMINISTRATOR_DECISION,
    path: '/staff/transfers/:transferId/complete',
    summary: "Move an approved transfer's pension to the new PFA",
    params,
  }),
};
