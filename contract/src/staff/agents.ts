import * as z from 'zod';
import { assignedMemberSchema, agentMembersApi } from '../api/agent-members';
import { signedInDeviceSchema } from '../api/auth';
import { commissionTotalsSchema } from '../api/commissions';
import { bytesSchema, defineEndpoint } from '../endpoint';
import {
  createIdSchema,
  createPageSchema,
  emptySchema,
  idSchema,
  monthSchema,
  pageQuerySchema,
} from '../schemas';
import { searchPageQuerySchema } from './members';
import { managedUserSchema } from './users';

const agentSummarySchema = managedUserSchema.extend({
  phone: z.string().nullable(),
  memberCount: z.number(),
});
export type AgentSummary = z.infer<typeof agentSummarySchema>;

const agentCommissionsSchema = commissionTotalsSchema
  .omit({ month: true })
  .extend({ id: idSchema, fullName: z.string(), email: z.string() });
export type AgentCommissions = z.infer<typeof agentCommissionsSchema>;

export const agentChoiceSchema = z.object({ agentId: createIdSchema('Choose an agent.') });

const assignmentSchema = z.object({
  /** Null leaves the member without an agent. */
  agentId: agentChoiceSchema.shape.agentId.nullable(),
  /** The agent that the administrator saw. The change is refused when it is out of date. */
  previousAgentId: idSchema.nullable(),
});
export type Assignment = z.output<typeof assignmentSchema>;

const access = ['administrator'] as const;
const agentParams = z.object({ agentId: idSchema });
const memberParams = z.object({ memberId: idSchema });
const monthParams = z.object({ month: monthSchema });

export const staffAgentsApi = {
  listAgents: defineEndpoint({
    method: 'GET',
    path: '/staff/agents',
    summary: 'Search agents by name, email or phone, oldest first',
    access,
    query: searchPageQuerySchema,
    response: createPageSchema(agentSummarySchema),
  }),
  getAgent: defineEndpoint({
    method: 'GET',
    path: '/staff/agents/:agentId',
    summary: 'Get an agent with their signed-in devices',
    access,
    params: agentParams,
    response: agentSummarySchema.extend({ devices: z.array(signedInDeviceSchema) }),
  }),
  revokeDevice: defineEndpoint({
    method: 'DELETE',
    path: '/staff/agents/:agentId/devices/:sessionId',
    summary: 'Sign an agent out of a lost device',
    access,
    params: agentParams.extend({ sessionId: idSchema }),
    response: emptySchema,
  }),
  listMembers: defineEndpoint({
    method: 'GET',
    path: '/staff/agents/:agentId/members',
    summary: "Search an agent's members",
    access,
    params: agentParams,
    query: agentMembersApi.listMembers.query,
    response: createPageSchema(assignedMemberSchema),
  }),
  reassignAllMembers: defineEndpoint({
    method: 'POST',
    path: '/staff/agents/:agentId/reassignments',
    summary: "Move all of an agent's members to another agent",
    access,
    params: agentParams,
    body: agentChoiceSchema,
    response: emptySchema,
  }),
  getMemberAgent: defineEndpoint({
    method: 'GET',
    path: '/staff/members/:memberId/agent',
    summary: "Get a member's agent",
    access,
    params: memberParams,
    response: z.object({ agent: agentSummarySchema.nullable() }),
  }),
  assignMember: defineEndpoint({
    method: 'PUT',
    path: '/staff/members/:memberId/agent',
    summary: 'Assign a member to an agent, or to none',
    access,
    params: memberParams,
    body: assignmentSchema,
    response: emptySchema,
  }),
  listCommissions: defineEndpoint({
    method: 'GET',
    path: '/staff/commissions/:month',
    summary: "Add up each agent's commissions of one month",
    access,
    params: monthParams,
    query: pageQuerySchema,
    response: createPageSchema(agentCommissionsSchema),
  }),
  exportCommissions: defineEndpoint({
    method: 'GET',
    path: '/staff/commissions/:month/export',
    summary: "Download each agent's commission totals of one month as CSV",
    access,
    params: monthParams,
    response: bytesSchema,
  }),
};
