import { setTimeout as sleep } from 'node:timers/promises';
import type { GatewayStandIn } from '../../../dev/stand-ins/gateway';
import type { GatewayFaults } from '../../../dev/stand-ins/gateway/faults';
import type { History } from '../history';
import type { Random } from '../random';
import type { ClusterNode } from './cluster';

// Counted in operations, so that a run meets as many faults on a fast machine as on a slow one.
const NODE_FAULT_INTERVAL = 100;
const GATEWAY_FAULT_INTERVAL = 400;
const GATEWAY_FAULT_DURATION = 40;

const POLL_INTERVAL_MS = 10;
const NODE_FAULT_WEIGHTS = { CutAfterCommit: 54, ConnectionsCut: 3, Kill: 1, KillAfterCommit: 2 };

/** COMMIT itself, and the prepared statements that post money in a transaction of their own. */
const COMMITTING_STATEMENTS = {
  api: ['commit\0', 'credit_payment', 'insert_agent_credits'],
  worker: ['commit\0', 'credit_payment'],
};

const GATEWAY_STATES: Record<string, Partial<GatewayFaults>> = {
  gatewayDown: { isDown: true },
  gatewayDecline: { forcedStatus: 'failed' },
  gatewayTimeout: { replyFault: 'timeout' },
  gatewayTimeoutWithoutWebhook: { replyFault: 'timeout', webhookMode: 'drop' },
  lateWebhook: { webhookMode: 'hold' },
  repeatedWebhook: { webhookMode: 'repeat' },
};

interface InjectionContext {
  random: Random;
  history: History;
  isFinished: () => boolean;
}

async function waitForOperations({ history, isFinished }: InjectionContext, count: number) {
  const endCount = history.operationsByAmount.size + count;
  while (history.operationsByAmount.size < endCount && !isFinished()) await sleep(POLL_INTERVAL_MS);
}

/** Injects faults into one of `nodes` at a time. Every node is running when it resolves. */
export async function injectNodeFaults(context: InjectionContext, nodes: ClusterNode[]) {
  const { random, history, isFinished } = context;
  while (!isFinished()) {
    const { role, proxy, restartProcess } = random.pickItem(nodes);
    const fault = random.pickWeighted(NODE_FAULT_WEIGHTS);
    let restart: Promise<void> | undefined;

    function applyFault() {
      history.countFault(role + fault);
      if (fault === 'ConnectionsCut') proxy.cutConnections();
      if (fault.startsWith('Kill')) restart = restartProcess();
    }

    if (fault.endsWith('AfterCommit')) {
      proxy.cutAfterCommit(random.pickItem(COMMITTING_STATEMENTS[role]), applyFault);
    } else {
      applyFault();
    }
    await waitForOperations(context, NODE_FAULT_INTERVAL);
    proxy.cancelCut();
    await restart;
  }
}

export async function injectGatewayFaults(context: InjectionContext, gateway: GatewayStandIn) {
  const stateNames = context.random.cycleShuffled(Object.keys(GATEWAY_STATES));
  while (!context.isFinished()) {
    const stateName = stateNames.next().value;
    context.history.countFault(stateName);
    Object.assign(gateway.faults, GATEWAY_STATES[stateName]);
    await waitForOperations(context, GATEWAY_FAULT_DURATION);
    gateway.resetFaults();
    await waitForOperations(context, GATEWAY_FAULT_INTERVAL);
    await gateway.releaseWebhooks();
  }
}
