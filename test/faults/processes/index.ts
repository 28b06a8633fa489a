import { setTimeout as sleep } from 'node:timers/promises';
import { addDays } from 'date-fns';
import { sql } from 'kysely';
import { createPfa } from '../../../dev/factories/pfas';
import { LOOPBACK } from '../../../dev/listen';
import { startGatewayStandIn, type GatewayStandIn } from '../../../dev/stand-ins/gateway';
import { createSession } from '../../../server/src/auth/sessions';
import { getToday, systemClock } from '../../../server/src/clock';
import { listSweeps } from '../../../server/src/jobs/worker';
import { sendBulkMailJob } from '../../../server/src/mail/queue';
import { WEBHOOK_PATH } from '../../../server/src/payments/gateway-routes';
import { createAdministratorClient } from '../../support/requests';
import { buildServer, findFreePort } from '../../support/server-process';
import type { TestStack } from '../../support/stack';
import { findViolations } from '../checker';
import { listBacklog } from '../checker/backlog';
import { createHistory, type History } from '../history';
import { createAgentWithMembers, UNIT_PRICE } from '../population';
import { createRandom } from '../random';
import { runClient } from './client';
import { startClusterNode, type ClusterNode } from './cluster';
import { injectGatewayFaults, injectNodeFaults } from './fault-injection';
import { createLightClient } from './light-client';

const CLIENT_COUNT = 32;
const MEMBERS_PER_AGENT = 3;
const SWEEP_INTERVAL_MS = 2000;
/** The server waits a minute before it asks the gateway about a payment that got no reply. */
const RECOVERY_TIMEOUT_MS = 180_000;

export interface ProcessRunOptions {
  seed: number;
  operationCount: number;
  /** Ends the faults early. The run still recovers and is checked. */
  signal?: AbortSignal;
}

async function createPopulation(stack: TestStack, history: History) {
  const { dependencies, clock } = stack;
  const { id: pfaId } = await createPfa(dependencies, { price: UNIT_PRICE });
  // The processes keep real time, so the opening balances are paid early enough to have cleared.
  clock.advanceBy({ days: -dependencies.settings.policy.cardClearingDays - 1 });
  const agents = await Promise.all(
    Array.from({ length: CLIENT_COUNT }, () =>
      createAgentWithMembers(stack, history, { pfaId, memberCount: MEMBERS_PER_AGENT }),
    ),
  );
  clock.setTime(new Date());

  const members = agents.flatMap((agent) => agent.members);
  const expiresAt = addDays(clock.now(), 1);
  const accessTokensByUserId = new Map<string, string>();
  for (const { id } of [...agents, ...members]) {
    const lifetime = { expiresAt, accessExpiresAt: expiresAt };
    const { accessToken } = await createSession(dependencies, id, 'Fault run', lifetime);
    accessTokensByUserId.set(id, accessToken);
  }
  return { agents, members, accessTokensByUserId };
}

/** Starts two API processes, two workers, and a gateway whose webhooks go to the first API. */
async function startCluster({ environment }: TestStack) {
  const apiPorts = await Promise.all([findFreePort(), findFreePort()]);
  const gateway = await startGatewayStandIn({
    host: LOOPBACK,
    apiKey: environment.GATEWAY_API_KEY,
    webhookUrl: `http://${LOOPBACK}:${apiPorts[0]}${WEBHOOK_PATH}`,
    webhookSecret: environment.GATEWAY_WEBHOOK_SECRET,
    clock: systemClock,
  });
  const startNode = (settings: Record<string, string>) =>
    startClusterNode({
      ...environment,
      GATEWAY_URL: gateway.url,
      GATEWAY_TIMEOUT_MS: '1500',
      REQUESTS_PER_MINUTE: '1000000',
      LOG_LEVEL: 'warn',
      ...settings,
    });
  const nodes = await Promise.all([
    ...apiPorts.map((port) => startNode({ PROCESS_ROLE: 'api', PORT: String(port) })),
    startNode({ PROCESS_ROLE: 'worker', WORKER_CONCURRENCY: '2' }),
    startNode({ PROCESS_ROLE: 'worker', WORKER_CONCURRENCY: '2' }),
  ]);
  return { gateway, nodes };
}

/** Queues each payment sweep twice, so that the workers race. Their own timer fires once a minute. */
async function queuePaymentSweeps({ db }: TestStack) {
  await sql`
    select graphile_worker.add_job(name, job_key => name || copy_number, max_attempts => 1)
    from unnest(array['chargeDueSchedules', 'checkDuePayments']) as name,
      generate_series(1, 2) as copy_number
  `.execute(db);
}

async function runWorkload(
  stack: TestStack,
  history: History,
  { gateway, nodes }: { gateway: GatewayStandIn; nodes: ClusterNode[] },
  { seed, operationCount, signal }: ProcessRunOptions,
) {
  const { agents, ...population } = await createPopulation(stack, history);
  const apiNodes = nodes.filter(({ role }) => role === 'api');
  const workerNodes = nodes.filter(({ role }) => role === 'worker');
  const servers = apiNodes.map(({ url }) => createLightClient(url));
  const errors: unknown[] = [];
  const isFinished = () =>
    history.operationsByAmount.size >= operationCount || errors.length > 0 || signal?.aborted;
  const createContext = (name: string) => ({
    history,
    isFinished,
    random: createRandom(`${seed}:${name}`),
  });

  async function repeatSweeps() {
    while (!isFinished()) {
      await queuePaymentSweeps(stack);
      await sleep(SWEEP_INTERVAL_MS);
    }
  }

  const tasks = [
    repeatSweeps(),
    injectNodeFaults(createContext('api'), apiNodes),
    injectNodeFaults(createContext('worker'), workerNodes),
    injectGatewayFaults(createContext('gateway'), gateway),
    ...agents.map((agent, index) =>
      runClient({ ...createContext(`client${index}`), ...population, stack, servers, agent }),
    ),
  ];
  await Promise.all(tasks.map((task) => task.catch((error) => errors.push(error))));
  if (errors.length > 0) throw errors[0];
}

/** Waits until the worker processes have cleared the backlog, or until the timeout. */
async function waitForRecovery(stack: TestStack, evidence: Parameters<typeof listBacklog>[1]) {
  const timeout = AbortSignal.timeout(RECOVERY_TIMEOUT_MS);
  while (!timeout.aborted && (await listBacklog(stack.db, evidence)).length > 0) {
    // The server frees a killed worker's jobs after 15 minutes, which is too long to wait for.
    await sql`
      select graphile_worker.force_unlock_workers(array(
        select locked_by from graphile_worker.jobs where locked_at < now() - interval '20 seconds'
      ))
    `.execute(stack.db);
    await queuePaymentSweeps(stack);
    await sleep(SWEEP_INTERVAL_MS);
  }
}

/** Runs the built server on the empty database of `stack`, under faults, and checks it. */
export async function runProcesses(stack: TestStack, options: ProcessRunOptions) {
  await buildServer();
  const history = createHistory();
  const cluster = await startCluster(stack);
  const observations = {
    history,
    unsentItemCount: 0,
    endDate: getToday(stack.dependencies),
    // Sweeps never end, and the receipts of a long run take longer to email than the run itself.
    ignoredJobNames: [...listSweeps(), sendBulkMailJob].map(({ name }) => name),
  };
  try {
    await runWorkload(stack, history, cluster, options);
    await waitForRecovery(stack, observations);
  } finally {
    await Promise.all(cluster.nodes.map((node) => node.stop()));
    await cluster.gateway.stop();
  }

  const charges = [...stack.gateway.listCharges(), ...cluster.gateway.listCharges()];
  const evidence = { ...observations, charges };
  const callAsAdministrator = await createAdministratorClient(stack);
  const violations = await findViolations(stack.db, callAsAdministrator, evidence);
  const crashes = cluster.nodes.flatMap((node) => node.crashes);
  if (crashes.length > 0) violations.crashedProcess = crashes;
  return { evidence, violations };
}
