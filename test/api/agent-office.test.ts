import { agentDashboardApi } from '@rumbu/contract/api/agent-dashboard';
import { staffAgentPaymentsApi } from '@rumbu/contract/staff/agent-payments';
import { staffAgentsApi } from '@rumbu/contract/staff/agents';
import { staffUsersApi } from '@rumbu/contract/staff/users';
import { expect } from 'vitest';
import { recordAgentContribution } from '../../dev/factories/agents';
import { createMember, createSampleUser } from '../../dev/factories/users';
import { runInTransaction } from '../../server/src/dependencies';
import { reverseTransaction } from '../../server/src/ledger/reversals';
import { createAgentScenario } from '../support/agents';
import { test } from '../support/api-test';

const { creditHeldPayment, declineHeldPayment, listPayments, matchPayment } = staffAgentPaymentsApi;

async function createHeldPayment(stack) {
  const scenario = await createAgentScenario(stack);
  await scenario.reassignMember();
  const { id } = await recordAgentContribution(scenario.callApi, scenario.member.id);
  return { ...scenario, params: { contributionId: id } };
}

test('a payment is found by its reference, with the time it was recorded', async ({ stack }) => {
  const { member, callApi, callOffice } = await createAgentScenario(stack);
  const recordedAt = '2026-12-24T09:30:00.123Z';
  const { receivedAt } = await recordAgentContribution(callApi, member.id, {
    reference: 'AG23456789AB',
    recordedAt,
  });
  const query = { status: 'credited', search: 'ag23 4567 89ab' } as const;
  const { items } = await callOffice(listPayments, { query });
  expect(items).toMatchObject([{ recordedAt, receivedAt }]);
});

test('a reversed payment cannot be matched', async ({ stack }) => {
  const scenario = await createAgentScenario(stack);
  const { id } = await recordAgentContribution(scenario.callApi, scenario.member.id);
  const [{ id: transactionId }] = await scenario.listRecordedTransactions();
  await runInTransaction(stack.dependencies, (scope) =>
    reverseTransaction(scope, { transactionId, reason: 'Not received' }),
  );
  const request = { params: { contributionId: id }, body: { bankReference: 'NIP 1' } };
  await expect(scenario.callOffice(matchPayment, request)).rejects.toThrow(
    'This payment has already been reversed.',
  );
});

test('crediting a held payment earns the recording agent the commission', async ({ stack }) => {
  const { callOffice, params, listCommissions } = await createHeldPayment(stack);
  await callOffice(creditHeldPayment, { params });
  expect(await listCommissions()).toMatchObject([{ amount: '20.00', status: 'pending' }]);
});

test('of two concurrent decisions on a held payment, one stands', async ({ stack }) => {
  const { callOffice, params, listRecordedTransactions } = await createHeldPayment(stack);
  const results = await Promise.allSettled([
    callOffice(creditHeldPayment, { params }),
    callOffice(creditHeldPayment, { params }),
  ]);
  expect(results.filter(({ status }) => status === 'rejected')).toMatchObject([
    { reason: { message: 'This payment has already been credited.' } },
  ]);
  expect(await listRecordedTransactions()).toHaveLength(1);
});

test('declining a held payment tells the member why', async ({ stack }) => {
  const { member, callOffice, params } = await createHeldPayment(stack);
  await callOffice(declineHeldPayment, { params, body: { reason: 'No such credit' } });
  await stack.runJobs();
  expect(stack.listMailTo(member.email).at(-1).text).toContain('Reason: No such credit');
});

test('an assignment made from an out-of-date page is refused', async ({ stack }) => {
  const { agent, member, callOffice, reassignMember } = await createAgentScenario(stack);
  await reassignMember();
  const body = { agentId: null, previousAgentId: agent.id };
  await expect(
    callOffice(staffAgentsApi.assignMember, { params: { memberId: member.id }, body }),
  ).rejects.toMatchObject({ code: 'assignment_changed' });
});

test('a suspended agent cannot be given members', async ({ stack }) => {
  const { agent, callOffice } = await createAgentScenario(stack);
  const { id: memberId } = await createMember(stack.dependencies);
  const suspension = { params: { userId: agent.id }, body: { reason: 'Left' } };
  await callOffice(staffUsersApi.suspendUser, suspension);
  const body = { agentId: agent.id, previousAgentId: null };
  await expect(
    callOffice(staffAgentsApi.assignMember, { params: { memberId }, body }),
  ).rejects.toMatchObject({ code: 'agent_suspended' });
});

test("all of an agent's members move at once", async ({ stack }) => {
  const { agent, callOffice } = await createAgentScenario(stack);
  await createMember(stack.dependencies, { agentId: agent.id });
  const { id: agentId } = await createSampleUser(stack.dependencies, 'agent');
  const request = { params: { agentId: agent.id }, body: { agentId } };
  await callOffice(staffAgentsApi.reassignAllMembers, request);
  const { memberCount } = await callOffice(staffAgentsApi.getAgent, { params: { agentId } });
  expect(memberCount).toBe(2);
});

test('a revoked device is signed out', async ({ stack }) => {
  const { agent, callApi, callOffice } = await createAgentScenario(stack);
  await callApi(agentDashboardApi.getDashboard);
  const { devices } = await callOffice(staffAgentsApi.getAgent, { params: { agentId: agent.id } });
  const params = { agentId: agent.id, sessionId: devices[0].id };
  await callOffice(staffAgentsApi.revokeDevice, { params });
  await expect(callApi(agentDashboardApi.getDashboard)).rejects.toMatchObject({ status: 401 });
});
