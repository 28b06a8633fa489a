import * as z from 'zod';
import type { Tone } from '../design';
import { defineEndpoint } from '../endpoint';
import {
  createIdSchema,
  createPageSchema,
  dateSchema,
  idSchema,
  instantSchema,
  pageQuerySchema,
  reasonInputSchema,
} from '../schemas';
import { restrictionSchema, stateChangeSchema } from './requests';

export const UNDECIDED_TRANSFER_STATES = ['requested', 'underReview'] as const;
export const OPEN_TRANSFER_STATES = [...UNDECIDED_TRANSFER_STATES, 'approved'] as const;
export const transferStateSchema = z.enum([...OPEN_TRANSFER_STATES, 'completed', 'rejected']);
export type TransferState = z.infer<typeof transferStateSchema>;

/** While a transfer is undecided, the member can cancel it and staff can approve or reject it. */
export function isTransferUndecided(state: TransferState): boolean {
  return UNDECIDED_TRANSFER_STATES.some((undecidedState) => undecidedState === state);
}

export const transferSchema = z.object({
  id: idSchema,
  fromPfaName: z.string(),
  toPfaName: z.string(),
  reason: z.string(),
  state: transferStateSchema,
  /** True when the member, not the back office, moved it to `rejected`. */
  isCancelled: z.boolean(),
  expectedDate: dateSchema,
  createdAt: instantSchema,
});

export const transferDetailSchema = transferSchema.extend({
  timeline: z.array(stateChangeSchema.extend({ state: transferStateSchema })),
});
export type TransferDetail = z.infer<typeof transferDetailSchema>;

const TRANSFER_STATUSES: Record<TransferState, { label: string; tone: Tone }> = {
  requested: { label: 'Requested', tone: 'info' },
  underReview: { label: 'Under review', tone: 'info' },
  approved: { label: 'Approved', tone: 'primary' },
  completed: { label: 'Completed', tone: 'success' },
  rejected: { label: 'Rejected', tone: 'danger' },
};

export function getTransferStatus(transfer: Pick<TransferDetail, 'state' | 'isCancelled'>): {
  label: string;
  tone: Tone;
} {
  if (transfer.isCancelled) return { label: 'Cancelled', tone: 'neutral' };
  return TRANSFER_STATUSES[transfer.state];
}

export const transferEligibilitySchema = z.object({
  restrictions: z.array(restrictionSchema),
  /** Null until KYC has been submitted. */
  currentPfa: z.object({ id: idSchema, name: z.string() }).nullable(),
  /** The expected date of a transfer that is requested today. */
  expectedDate: dateSchema,
  transferIntervalDays: z.number(),
});
export type TransferEligibility = z.infer<typeof transferEligibilitySchema>;

export const transferRequestSchema = z.object({
  toPfaId: createIdSchema('Choose the administrator to move to.'),
  reason: reasonInputSchema,
});
export type TransferRequest = z.infer<typeof transferRequestSchema>;

const access = ['member'] as const;

export const transfersApi = {
  getEligibility: defineEndpoint({
    method: 'GET',
    path: '/transfers/eligibility',
    summary: 'Get the current PFA and every restriction on leaving it',
    access,
    response: transferEligibilitySchema,
  }),
  requestTransfer: defineEndpoint({
    method: 'POST',
    path: '/transfers',
    summary: 'Request a transfer to another PFA',
    access,
    body: transferRequestSchema,
    response: transferDetailSchema,
  }),
  listTransfers: defineEndpoint({
    method: 'GET',
    path: '/transfers',
    summary: 'List transfers with their timelines, newest first',
    access,
    query: pageQuerySchema,
    response: createPageSchema(transferDetailSchema).extend({
      currentPfaName: z.string().nullable(),
    }),
  }),
  cancelTransfer: defineEndpoint({
    method: 'POST',
    path: '/transfers/:transferId/cancel',
    summary: 'Cancel a transfer that has not been approved',
    access,
    params: z.object({ transferId: idSchema }),
    response: transferDetailSchema,
  }),
};
