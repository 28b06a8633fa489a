import * as z from 'zod';
import { defineEndpoint } from '../endpoint';
import { createOptionalTextSchema, idSchema, instantSchema } from '../schemas';

export const closureBlockerSchema = z.enum([
  'ownFunds',
  'childFunds',
  'payment',
  'agentPayment',
  'employerPayment',
  'withdrawal',
  'transfer',
  'handover',
  'shortfall',
]);
export type ClosureBlocker = z.infer<typeof closureBlockerSchema>;

export const CLOSURE_BLOCKER_LABELS: Record<ClosureBlocker, string> = {
  ownFunds: 'The pension still holds money',
  childFunds: "A child's pension still holds money",
  payment: 'A payment is not finished',
  agentPayment: 'A payment through an agent is being checked',
  employerPayment: "An employer's payment is on its way",
  withdrawal: 'A withdrawal has not been paid yet',
  transfer: 'A transfer is in progress',
  handover: "A child's pension is being handed over",
  shortfall: 'A returned payment is not settled',
};

export const closureStateSchema = z.enum(['open', 'cancelled', 'declined', 'closed']);
export type ClosureState = z.infer<typeof closureStateSchema>;

export const closureRequestSchema = z.object({
  id: idSchema,
  state: closureStateSchema,
  reason: z.string().nullable(),
  declineReason: z.string().nullable(),
  createdAt: instantSchema,
});
export type ClosureRequest = z.infer<typeof closureRequestSchema>;

const closureStatusSchema = z.object({
  latestRequest: closureRequestSchema.nullable(),
  /** What must be settled before the back office can close the account. */
  blockers: z.array(closureBlockerSchema),
});
export type ClosureStatus = z.infer<typeof closureStatusSchema>;

export const closureInputSchema = z.object({ reason: createOptionalTextSchema(500) });

const closureEndpoint = {
  path: '/closure',
  access: ['member'],
  response: closureStatusSchema,
} as const;

export const closureApi = {
  getClosureStatus: defineEndpoint({
    ...closureEndpoint,
    method: 'GET',
    summary: 'Get the latest request to close the account, and what blocks closing it',
  }),
  requestClosure: defineEndpoint({
    ...closureEndpoint,
    method: 'POST',
    summary: 'Ask to close the account. A repeat keeps the open request',
    body: closureInputSchema,
  }),
  cancelClosure: defineEndpoint({
    ...closureEndpoint,
    method: 'DELETE',
    summary: 'Cancel the open request to close the account',
  }),
};
