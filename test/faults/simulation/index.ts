import { createSchedule } from '../../../dev/factories/payments';
import { createPfa } from '../../../dev/factories/pfas';
import { getToday } from '../../../server/src/clock';
import { countRows } from '../../../server/src/database/count';
import { createAdministratorClient } from '../../support/requests';
import type { TestStack } from '../../support/stack';
import { findViolations } from '../checker';
import { listPostings, type Evidence } from '../checker/evidence';
import { createHistory } from '../history';
import { createAgentWithMembers, UNIT_PRICE, type AgentWithMembers } from '../population';
import { createRandom } from '../random';
import { createSimulatedAgent } from './agent';
import { freezeClock, type FaultyParts, type SimulationContext } from './context';
import { GATEWAY_STATES, INCIDENTS, type IncidentContext } from './incidents';
import { createSimulatedMember } from './member';
import { createNetwork } from './network';

const START_TIME = '2030-03-04T08:00:00Z';
const AGENT_COUNT = 2;
const MEMBERS_PER_AGENT = 2;
const STEPS_PER_WORKER_RUN = 30;
const DELAYED_DELIVERY_PROBABILITY = 0.1;
/** A user may need one attempt each to find the app locked, find the session ended, and sign in. */
const RECOVERY_ATTEMPT_COUNT = 3;

export interface SimulationOptions {
  seed: number;
  /** The run ends with the incident in which it reaches this count. */
  operationCount: number;
  faultyParts?: FaultyParts;
  /** Ends the faults early. The run still recovers and is checked. */
  signal?: AbortSignal;
}

async function createPopulation({ stack, history, clock }: SimulationContext) {
  const { id: pfaId } = await createPfa(stack.dependencies, { price: UNIT_PRICE });
  const agents: AgentWithMembers[] = [];
  while (agents.length < AGENT_COUNT) {
    const options = { pfaId, memberCount: MEMBERS_PER_AGENT };
    agents.push(await createAgentWithMembers(stack, history, options));
  }
  clock.advanceBy({ days: stack.dependencies.settings.policy.cardClearingDays });

  const members = agents.flatMap((agent) => agent.members);
  const startDate = getToday(stack.dependencies);
  for (const member of members) {
    const details = { kind: 'weeklySchedule', memberId: member.id, startDate } as const;
    const operation = history.startOperation(details, 0);
    const { amount } = operation;
    await createSchedule(stack, member, { amount, cardId: member.cardId, frequency: 'weekly' });
    operation.isAcknowledged = true;
  }
  return { agents, members };
}

/** The gateway decides the charges that it left processing, and may send the webhooks it held. */
async function restoreGateway({ stack: { db, gateway }, random }: SimulationContext) {
  gateway.resetFaults();
  const undecidedPayments = await db
    .selectFrom('payments')
    .select('gatewayReference')
    .where('status', '=', 'processing')
    .where('gatewayStatus', '=', 'processing')
    .orderBy('amount')
    .execute();
  for (const { gatewayReference } of undecidedPayments) {
    await random.pickItem([gateway.markSucceeded, gateway.markFailed])(gatewayReference);
  }
  if (random.drawBoolean(0.5)) await gateway.releaseWebhooks('newestFirst');
}

/** Pairs each incident with a state of the gateway. Every one of both occurs before any repeats. */
async function runIncidents(context: IncidentContext, options: SimulationOptions) {
  const { stack, random, history, trace } = context;
  const incidentNames = random.cycleShuffled(Object.keys(INCIDENTS));
  const gatewayStateNames = random.cycleShuffled(Object.keys(GATEWAY_STATES));
  const countPayments = () => countRows(stack.db.selectFrom('payments'));

  while (history.operationsByAmount.size < options.operationCount && !options.signal?.aborted) {
    const incidentName = incidentNames.next().value;
    const gatewayStateName = gatewayStateNames.next().value;
    trace.push(`${incidentName} with ${gatewayStateName}`);
    const previousPaymentCount = await countPayments();
    Object.assign(stack.gateway.faults, GATEWAY_STATES[gatewayStateName]);
    await INCIDENTS[incidentName](context);
    history.countFault(incidentName);
    history.countFault(gatewayStateName, (await countPayments()) - previousPaymentCount);
    await restoreGateway(context);
  }
}

async function collectEvidence(context: SimulationContext, options: SimulationOptions) {
  const { stack, random, history, clock } = context;
  const population = await createPopulation(context);
  const network = createNetwork(context);
  const agents = population.agents.map((agent) => createSimulatedAgent(context, network, agent));
  const members = population.members.map((user) => createSimulatedMember(context, network, user));
  const users = [...agents, ...members];

  async function runWorker() {
    await stack.runSweeps();
    await stack.gateway.waitForWebhooks();
  }

  async function runSteps() {
    for (let index = 0; index < STEPS_PER_WORKER_RUN; index += 1) {
      clock.advanceBy({ seconds: 1 + random.drawInteger(10) });
      await random.pickItem(random.pickItem([agents, members])).runStep();
      await network.deliverDelayedRequests(DELAYED_DELIVERY_PROBABILITY);
    }
    await runWorker();
  }

  const phones = users.map(({ phone }) => phone);
  const userIds = [...population.agents, ...population.members].map(({ id }) => id);
  await runIncidents({ ...context, network, phones, userIds, runSteps }, options);

  context.injectsFaults = false;
  // Past every rate limit, hosted page and schedule retry.
  clock.advanceBy({ hours: 25 });
  for (let attempt = 0; attempt < RECOVERY_ATTEMPT_COUNT; attempt += 1) {
    for (const user of users) await user.finishWork();
  }
  await network.deliverDelayedRequests(1);
  await stack.gateway.releaseWebhooks();
  await runWorker();
  clock.advanceBy({ hours: 2 });
  await runWorker();

  let unsentItemCount = 0;
  for (const agent of agents) unsentItemCount += await agent.countUnsentItems();
  return {
    history,
    unsentItemCount,
    charges: stack.gateway.listCharges(),
    endDate: getToday(stack.dependencies),
    ignoredJobNames: [],
  } satisfies Evidence;
}

/** Runs the app's offline code against `stack`, whose database must be empty, and checks it. */
export async function runSimulation(stack: TestStack, options: SimulationOptions) {
  const context: SimulationContext = {
    stack,
    random: createRandom(options.seed),
    history: createHistory(),
    clock: freezeClock(START_TIME),
    faultyParts: options.faultyParts ?? {},
    injectsFaults: true,
    trace: [],
  };
  const evidence = await collectEvidence(context, options).finally(context.clock.restoreSystemTime);
  const postings = await listPostings(stack.db);
  return {
    evidence,
    trace: [...context.trace, ...postings.map(({ kind, amount }) => `posted: ${kind} ${amount}`)],
    violations: await findViolations(stack.db, await createAdministratorClient(stack), evidence),
  };
}
