import type { GatewayFaults } from '../../../dev/stand-ins/gateway/faults';
import { endUserSessions } from '../../../server/src/auth/sessions';
import type { SimulationContext } from './context';
import type { Network } from './network';
import type { Phone } from './phone';

export interface IncidentContext extends SimulationContext {
  network: Network;
  phones: Phone[];
  userIds: string[];
  /** Lets the users act for a while, and then runs the worker. */
  runSteps: () => Promise<void>;
}

// A reply is cut off rather than left to a real timer, and then no webhook races the request:
// the outcome of either would depend on the machine's speed. The process-level run has both.
export const GATEWAY_STATES: Record<string, Partial<GatewayFaults>> = {
  gatewayDown: { isDown: true },
  gatewayDecline: { forcedStatus: 'failed' },
  gatewayLateOutcome: { forcedStatus: 'processing' },
  chargeWithoutReply: { replyFault: 'disconnect', webhookMode: 'hold' },
  chargeWithoutReplyOrWebhook: { replyFault: 'disconnect', webhookMode: 'drop' },
  lateWebhook: { webhookMode: 'hold' },
  repeatedWebhook: { webhookMode: 'repeat' },
  missingWebhook: { webhookMode: 'drop' },
};

async function runWithFlag(targets: object[], flagName: string, work: () => Promise<void>) {
  for (const target of targets) target[flagName] = true;
  await work();
  for (const target of targets) target[flagName] = false;
}

export const INCIDENTS: Record<string, (context: IncidentContext) => Promise<void>> = {
  async mailDown({ stack, runSteps }) {
    await runWithFlag([stack.mail], 'isDown', runSteps);
    await stack.runJobs();
  },

  scannerDown: ({ stack, runSteps }) => runWithFlag([stack.scanner], 'isDown', runSteps),

  proxyOutage: ({ network, runSteps }) => runWithFlag([network], 'isProxyFailing', runSteps),

  async offlineRestart({ random, phones, runSteps }) {
    const phone = random.pickItem(phones);
    phone.killApp();
    await runWithFlag([phone], 'isOffline', runSteps);
  },

  async offlineFor31Days({ clock, phones, runSteps }) {
    await runWithFlag(phones, 'isOffline', async () => {
      await runSteps();
      clock.advanceBy({ days: 31 });
      for (const phone of phones) phone.killApp();
      await runSteps();
    });
    await runSteps();
  },

  /** Long enough for the access token to expire, and short enough for it to be renewed. */
  async expiredAccessToken({ clock, runSteps }) {
    clock.advanceBy({ minutes: 11 });
    await runSteps();
  },

  async inactiveSession({ clock, random, runSteps }) {
    clock.advanceBy({ hours: 1 + random.drawInteger(96) });
    await runSteps();
  },

  async endedSession({ stack, random, userIds, runSteps }) {
    await endUserSessions(stack.dependencies, random.pickItem(userIds));
    await runSteps();
  },

  /** The server refuses contributions that a retry, or a late duplicate, could then post. */
  async suspendedMembers({ stack, runSteps }) {
    const enrolledMembers = stack.db
      .updateTable('users')
      .where('enrolledByAgentId', 'is not', null);
    await enrolledMembers.set({ status: 'suspended' }).execute();
    await runSteps();
    await enrolledMembers.set({ status: 'active' }).execute();
  },
};
