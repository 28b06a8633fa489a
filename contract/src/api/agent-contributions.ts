import * as z from 'zod';
import type { Tone } from '../design';
import { defineEndpoint } from '../endpoint';
import {
  contributionAmountSchema,
  contributionTypeSchema,
  idSchema,
  instantSchema,
} from '../schemas';
import { paymentChannelSchema, type PaymentChannel } from './system';

export const PAYMENT_CHANNEL_LABELS: Record<PaymentChannel, string> = {
  bankTransfer: 'Bank transfer',
  pos: 'POS',
  ussd: 'USSD',
  cash: 'Cash',
};

/** `held` waits for the office, because the member was reassigned before the payment arrived. */
export const agentContributionStatusSchema = z.enum([
  'held',
  'declined',
  'credited',
  'matched',
  'reversed',
]);
export type AgentContributionStatus = z.infer<typeof agentContributionStatusSchema>;

export const AGENT_CONTRIBUTION_STATUS_LABELS: Record<
  AgentContributionStatus,
  { label: string; tone: Tone }
> = {
  held: { label: 'Held', tone: 'warning' },
  declined: { label: 'Declined', tone: 'danger' },
  credited: { label: 'Credited', tone: 'success' },
  matched: { label: 'Cleared', tone: 'success' },
  reversed: { label: 'Reversed', tone: 'danger' },
};

export const contributionDetailsSchema = z.object({
  type: contributionTypeSchema,
  amount: contributionAmountSchema,
  channel: paymentChannelSchema,
});
export type ContributionDetails = z.output<typeof contributionDetailsSchema>;

/** Made on the device, so that the member can quote it to the bank while the agent is offline. */
export const agentReferenceSchema = z
  .string()
  .regex(/^AG[0-9A-Z]{10}$/, 'That payment reference was not recognised.');

export const agentContributionRequestSchema = contributionDetailsSchema.extend({
  memberId: idSchema,
  reference: agentReferenceSchema,
  recordedAt: instantSchema.max(30),
});
export type AgentContributionRequest = z.output<typeof agentContributionRequestSchema>;

export const agentContributionOutcomeSchema = z.object({
  id: idSchema,
  status: agentContributionStatusSchema,
  declineReason: z.string().nullable(),
  receivedAt: instantSchema,
});
export type AgentContributionOutcome = z.infer<typeof agentContributionOutcomeSchema>;

export const agentContributionsApi = {
  recordContribution: defineEndpoint({
    method: 'POST',
    path: '/agent/contributions',
    summary: "Record a member's payment, which is credited at once or held for the office",
    access: ['agent'],
    idempotent: true,
    body: agentContributionRequestSchema,
    response: agentContributionOutcomeSchema,
  }),
  getOutcome: defineEndpoint({
    method: 'GET',
    path: '/agent/contributions/:contributionId',
    summary: 'Get the current status of a payment that the agent recorded',
    access: ['agent'],
    params: z.object({ contributionId: idSchema }),
    response: agentContributionOutcomeSchema,
  }),
};
