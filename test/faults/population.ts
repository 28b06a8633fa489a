import { withdrawalsApi } from '@rumbu/contract/api/withdrawals';
import { payAndSaveCard } from '../../dev/factories/payments';
import { createMember, createSampleUser } from '../../dev/factories/users';
import type { TestStack } from '../support/stack';
import type { History } from './history';

/** A price at which most amounts buy a rounded number of units. */
export const UNIT_PRICE = '2.3457';
/** Contributions reach 200,000, which is past the cap on the fee. */
export const CONTRIBUTION_STEP_LIMIT = 20;
/** Withdrawals reach 400,000, which is more than the opening balance, so some are refused. */
export const WITHDRAWAL_STEP_LIMIT = 40;
const OPENING_STEP_COUNT = 30;

export type Pensioner = Awaited<ReturnType<typeof createPensionerWithCard>>;
export type AgentWithMembers = Awaited<ReturnType<typeof createAgentWithMembers>>;

/** The opening balance is a real card payment, so that the gateway has a charge for it. */
async function createPensionerWithCard(stack: TestStack, history: History, assignment) {
  const options = { ...assignment, dateOfBirth: '1958-03-09' };
  const member = await createMember(stack.dependencies, options);
  const details = { kind: 'cardPayment', memberId: member.id } as const;
  const operation = history.startOperation(details, OPENING_STEP_COUNT);
  const cardId = await payAndSaveCard(stack, member, { amount: operation.amount });
  operation.isAcknowledged = true;
  await stack.createClient(member)(withdrawalsApi.declareRetirement);
  return { ...member, cardId };
}

/** An agent whose members can each pay with a saved card and withdraw at any time. */
export async function createAgentWithMembers(
  stack: TestStack,
  history: History,
  { pfaId, memberCount }: { pfaId: string; memberCount: number },
) {
  const agent = await createSampleUser(stack.dependencies, 'agent');
  const members: Pensioner[] = [];
  while (members.length < memberCount) {
    members.push(await createPensionerWithCard(stack, history, { pfaId, agentId: agent.id }));
  }
  return { ...agent, members };
}
