import { childrenApi } from '@rumbu/contract/api/children';
import { transfersApi } from '@rumbu/contract/api/transfers';
import { staffAgentsApi } from '@rumbu/contract/staff/agents';
import { staffTransfersApi } from '@rumbu/contract/staff/transfers';
import { describe, expect } from 'vitest';
import { recordAgentContribution } from '../../dev/factories/agents';
import { createChild, getBirthDateForAge } from '../../dev/factories/children';
import { createPfa } from '../../dev/factories/pfas';
import { createMember } from '../../dev/factories/users';
import { createAgentScenario } from '../support/agents';
import { test } from '../support/api-test';
import { openClosureRequest } from '../support/closures';
import { setUpEmployer, toPayroll } from '../support/employers';
import { createAdministratorClient, createLinkedEmployerClient } from '../support/requests';

async function closeMembership(stack, member) {
  return (await openClosureRequest(stack, member)).closeAccount();
}

describe('closing is refused while', () => {
  test('a remittance that pays the member awaits its bank credit', async ({ stack }) => {
    const employer = await setUpEmployer(stack);
    const member = await employer.createLinkedMember();
    await employer.submitFile(toPayroll(member));
    await expect(closeMembership(stack, member)).rejects.toThrow(
      "An employer's payment is on its way.",
    );
  });

  test("an agent's payment for the member is held", async ({ stack }) => {
    const { member, callApi, reassignMember } = await createAgentScenario(stack);
    await reassignMember();
    await recordAgentContribution(callApi, member.id);
    await expect(closeMembership(stack, member)).rejects.toThrow(
      'A payment through an agent is being checked.',
    );
  });

  test("a child's pension is being handed over to the member", async ({ stack }) => {
    const parent = await createMember(stack.dependencies);
    const dateOfBirth = getBirthDateForAge(stack, 17);
    const child = await createChild(stack, parent, { dateOfBirth });
    stack.clock.advanceBy({ years: 1, days: 2 });
    const recipient = await createMember(stack.dependencies, { dateOfBirth });
    await stack.createClient(parent)(childrenApi.requestHandover, {
      params: { childId: child.id },
      body: { memberNumber: recipient.memberNumber },
    });
    await expect(closeMembership(stack, recipient)).rejects.toThrow(
      "A child's pension is being handed over.",
    );
  });
});

describe('after closing,', () => {
  test("a payment from the agent's queue is held for the office", async ({ stack }) => {
    const { member, callApi } = await createAgentScenario(stack);
    await closeMembership(stack, member);
    expect(await recordAgentContribution(callApi, member.id)).toMatchObject({ status: 'held' });
  });

  test('the member cannot be given an agent', async ({ stack }) => {
    const { agent, member, callOffice } = await createAgentScenario(stack);
    await closeMembership(stack, member);
    const assignment = callOffice(staffAgentsApi.assignMember, {
      params: { memberId: member.id },
      body: { agentId: agent.id, previousAgentId: null },
    });
    await expect(assignment).rejects.toThrow('This membership is closed.');
  });

  test('a rejected transfer cannot be reinstated', async ({ stack }) => {
    const member = await createMember(stack.dependencies);
    const callAsEmployer = await createLinkedEmployerClient(stack, member);
    const callOffice = await createAdministratorClient(stack);
    const { id: transferId } = await stack.createClient(member)(transfersApi.requestTransfer, {
      body: { toPfaId: (await createPfa(stack.dependencies)).id, reason: 'Better service' },
    });
    const decision = { params: { transferId }, body: { reason: 'A mistake' } };
    await callAsEmployer(staffTransfersApi.rejectTransfer, decision);
    await closeMembership(stack, member);
    await expect(callOffice(staffTransfersApi.reinstateTransfer, decision)).rejects.toThrow(
      'This membership is closed.',
    );
  });
});
