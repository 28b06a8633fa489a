import * as z from 'zod';
import { defineEndpoint } from '../endpoint';
import { amountSchema, idSchema, instantSchema, kycStatusSchema } from '../schemas';
import { agentContributionStatusSchema } from './agent-contributions';
import { commissionTotalsSchema } from './commissions';

const activityBaseSchema = z.object({
  id: idSchema,
  memberId: idSchema,
  memberName: z.string(),
  createdAt: instantSchema,
});

const agentActivitySchema = z.discriminatedUnion('kind', [
  activityBaseSchema.extend({
    kind: z.literal('contribution'),
    amount: amountSchema,
    status: agentContributionStatusSchema,
    /** False once the member has been reassigned, when the agent can no longer open them. */
    isMemberAssigned: z.boolean(),
  }),
  activityBaseSchema.extend({
    kind: z.literal('kyc'),
    fromStatus: kycStatusSchema,
    toStatus: kycStatusSchema,
  }),
]);
export type AgentActivity = z.infer<typeof agentActivitySchema>;

export const agentDashboardSchema = z.object({
  memberCount: z.number(),
  rejectedKycCount: z.number(),
  unreadCount: z.number(),
  /** For the current business month. */
  commissions: commissionTotalsSchema,
  recentActivity: z.array(agentActivitySchema),
});
export type AgentDashboard = z.infer<typeof agentDashboardSchema>;

export const agentDashboardApi = {
  getDashboard: defineEndpoint({
    method: 'GET',
    path: '/agent/dashboard',
    summary: "Get the agent's member count, commissions this month and recent activity",
    access: ['agent'],
    response: agentDashboardSchema,
  }),
};
