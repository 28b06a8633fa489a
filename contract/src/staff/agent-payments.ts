import * as z from 'zod';
import { agentContributionOutcomeSchema } from '../api/agent-contributions';
import { paymentChannelSchema } from '../api/system';
import { defineEndpoint } from '../endpoint';
import {
  amountSchema,
  createPageSchema,
  createTextSchema,
  emptySchema,
  idSchema,
  instantSchema,
  reasonInputSchema,
} from '../schemas';
import { searchPageQuerySchema } from './members';

const agentPaymentSchema = agentContributionOutcomeSchema.extend({
  reference: z.string(),
  channel: paymentChannelSchema,
  amount: amountSchema,
  fee: amountSchema,
  agentId: idSchema,
  agentName: z.string(),
  memberId: idSchema,
  memberName: z.string(),
  memberNumber: z.string().nullable(),
  transactionReference: z.string().nullable(),
  bankReference: z.string().nullable(),
  recordedAt: instantSchema,
});
export type AgentPayment = z.infer<typeof agentPaymentSchema>;

const agentPaymentQuerySchema = searchPageQuerySchema.extend({
  status: z.enum(['credited', 'held', 'all'], 'Choose a status from the list.'),
});
export type AgentPaymentQuery = z.output<typeof agentPaymentQuerySchema>;

export const agentPaymentMatchSchema = z.object({
  bankReference: createTextSchema(100, 'Enter the reference on the bank statement.'),
});

const access = ['administrator'] as const;
const params = z.object({ contributionId: idSchema });

export const staffAgentPaymentsApi = {
  listPayments: defineEndpoint({
    method: 'GET',
    path: '/staff/agent-payments',
    summary: 'List payments that agents recorded: waiting ones oldest first, or all newest first',
    access,
    query: agentPaymentQuerySchema,
    response: createPageSchema(agentPaymentSchema),
  }),
  countWaiting: defineEndpoint({
    method: 'GET',
    path: '/staff/agent-payments/counts',
    summary: 'Count the payments that wait for a bank match or for a decision',
    access,
    response: z.object({ unmatchedCount: z.number(), heldCount: z.number() }),
  }),
  matchPayment: defineEndpoint({
    method: 'POST',
    path: '/staff/agent-payments/:contributionId/match',
    summary: 'Clear a payment by matching it to a bank credit',
    access,
    params,
    body: agentPaymentMatchSchema,
    response: emptySchema,
  }),
  creditHeldPayment: defineEndpoint({
    method: 'POST',
    path: '/staff/agent-payments/:contributionId/credit',
    summary: "Credit a held payment to the member's account",
    access,
    params,
    response: emptySchema,
  }),
  declineHeldPayment: defineEndpoint({
    method: 'POST',
    path: '/staff/agent-payments/:contributionId/decline',
    summary: 'Decline a held payment',
    access,
    params,
    body: z.object({ reason: reasonInputSchema }),
    response: emptySchema,
  }),
};
