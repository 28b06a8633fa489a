import { staffAgentPaymentsApi } from '@rumbu/contract/staff/agent-payments';
import { expect } from 'vitest';
import { recordAgentContribution } from '../../dev/factories/agents';
import { createMember, createSampleUser } from '../../dev/factories/users';
import { test } from '../support/api-test';
import type { TestStack } from '../support/stack';

async function recordPayment(
  stack: TestStack,
  { agentName = 'Musa Danjuma', memberName = 'Ada Okafor', ...details },
) {
  const { dependencies } = stack;
  const agent = await createSampleUser(dependencies, 'agent', { fullName: agentName });
  const member = await createMember(dependencies, { agentId: agent.id, fullName: memberName });
  return (await recordAgentContribution(stack.createClient(agent), member.id, details)).id;
}

async function searchPaymentIds(stack: TestStack, search: string) {
  const administrator = await createSampleUser(stack.dependencies, 'administrator');
  const { items } = await stack.createClient(administrator)(staffAgentPaymentsApi.listPayments, {
    query: { status: 'all', search },
  });
  return items.map((payment) => payment.id);
}

test.for([
  { search: 'Bola ad', details: { memberName: 'Bola Adeyemi' } },
  { search: 'eze', details: { agentName: 'Ngozi Eze' } },
  { search: '5678 9a', details: { reference: 'AG23456789AB' } },
])('$search finds only the payment with $details', async ({ search, details }, { stack }) => {
  await recordPayment(stack, {});
  const paymentId = await recordPayment(stack, details);
  expect(await searchPaymentIds(stack, search)).toEqual([paymentId]);
});
