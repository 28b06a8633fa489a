import { randomUUID } from 'node:crypto';
import {
  agentContributionsApi,
  type AgentContributionOutcome,
  type AgentContributionRequest,
} from '@rumbu/contract/api/agent-contributions';
import { agentMembersApi, type Enrolment } from '@rumbu/contract/api/agent-members';
import type { ApiClient } from '@rumbu/contract/client';
import { createReadableCode } from '../../server/src/ids';
import { buildKycSubmission } from './kyc';

export function buildAgentContribution(
  memberId: string,
  overrides: Partial<AgentContributionRequest> = {},
): AgentContributionRequest {
  return {
    memberId,
    type: 'self',
    amount: '5000.00',
    channel: 'bankTransfer',
    reference: `AG${createReadableCode(10)}`,
    recordedAt: new Date().toISOString(),
    ...overrides,
  };
}

/** Records a contribution as the agent whose client is `callApi`. */
export async function recordAgentContribution(
  callApi: ApiClient,
  memberId: string,
  overrides: Partial<AgentContributionRequest> = {},
): Promise<AgentContributionOutcome & { reference: string }> {
  const body = buildAgentContribution(memberId, overrides);
  const idempotencyKey = randomUUID();
  const outcome = await callApi(agentContributionsApi.recordContribution, { idempotencyKey, body });
  return { ...outcome, reference: body.reference };
}

/** Uploads both photos as the agent and returns a valid enrolment. `SAMPLE_BANK` must exist. */
export async function buildEnrolment(
  callApi: ApiClient,
  overrides: Partial<Enrolment> & { pfaId: string },
): Promise<Enrolment> {
  const { pfaId, fullName = 'Hauwa Garba' } = overrides;
  return {
    memberId: randomUUID(),
    fullName,
    email: `enrolled.${createReadableCode(8).toLowerCase()}@example.com`,
    phone: '+2348055550123',
    dateOfBirth: '1988-03-09',
    hasConsented: true,
    ...(await buildKycSubmission(callApi, { pfaId, accountName: fullName })),
    ...overrides,
  };
}

export async function enrolSampleMember(
  callApi: ApiClient,
  overrides: Partial<Enrolment> & { pfaId: string },
): Promise<Enrolment> {
  const body = await buildEnrolment(callApi, overrides);
  await callApi(agentMembersApi.enrolMember, { idempotencyKey: randomUUID(), body });
  return body;
}
