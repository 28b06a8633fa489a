import { toMonth } from '@rumbu/contract';
import { commissionsApi } from '@rumbu/contract/api/commissions';
import { staffAgentsApi } from '@rumbu/contract/staff/agents';
import { createMember, createSampleUser } from '../../dev/factories/users';
import { getToday } from '../../server/src/clock';
import type { TestStack } from './stack';

/** An agent with one verified member, and an administrator. */
export async function createAgentScenario(stack: TestStack) {
  const agent = await createSampleUser(stack.dependencies, 'agent');
  const member = await createMember(stack.dependencies, { agentId: agent.id });
  const administrator = await createSampleUser(stack.dependencies, 'administrator');
  const callApi = stack.createClient(agent);
  const callOffice = stack.createClient(administrator);
  const getMonth = () => toMonth(getToday(stack.dependencies));
  return {
    agent,
    member,
    administrator,
    callApi,
    callOffice,
    getMonth,
    async listCommissions() {
      const request = { params: { month: getMonth() }, query: {} };
      return (await callApi(commissionsApi.listCommissions, request)).items;
    },
    /** In the order that they were posted. */
    listRecordedTransactions: () =>
      stack.db
        .selectFrom('transactions')
        .selectAll()
        .where('recordedByAgentId', '=', agent.id)
        .orderBy('sequenceNumber')
        .execute(),
    async reassignMember() {
      const nextAgent = await createSampleUser(stack.dependencies, 'agent', {
        fullName: 'Ngozi Eze',
      });
      await callOffice(staffAgentsApi.assignMember, {
        params: { memberId: member.id },
        body: { agentId: nextAgent.id, previousAgentId: agent.id },
      });
      return nextAgent;
    },
  };
}
