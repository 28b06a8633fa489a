import { randomUUID } from 'node:crypto';
import type { AgentQueue } from '@/offline/agent/queue';
import { compareBySequence, type QueueItem } from '@/offline/agent/queue-items';
import { buildQueuedContribution, createAgentDevice } from '../../support/agent-device';
import { CONTRIBUTION_STEP_LIMIT, type AgentWithMembers } from '../population';
import type { SimulationContext } from './context';
import type { Network } from './network';
import { createPhone } from './phone';

const ACTION_WEIGHTS = { recordContributions: 12, registerMember: 1, deleteItem: 3, retryItems: 3 };
const MAX_BATCH_SIZE = 3;

function listUnsentItems(queue: AgentQueue) {
  const unsentItems = queue.store.getValue().filter(({ state }) => state !== 'sent');
  return unsentItems.sort(compareBySequence);
}

/** An agent who works through the app's real queue and uploader. */
export function createSimulatedAgent(
  context: SimulationContext,
  network: Network,
  agent: AgentWithMembers,
) {
  const { stack, random, history } = context;
  const device = createAgentDevice();
  const memberIds = agent.members.map(({ id }) => id);
  let newestMemberId = memberIds[0];

  const findOperation = (item: QueueItem) =>
    item.kind === 'contribution' ? history.operationsByAmount.get(item.amount) : undefined;

  /** Records what the Queue screen shows. */
  function recordItemStates(queue: AgentQueue) {
    for (const item of queue.store.getValue()) {
      const operation = findOperation(item);
      if (!operation) continue;
      operation.isQueued = true;
      operation.isAcknowledged ||= item.state === 'sent';
      operation.hasFailed ||= item.state === 'failed';
    }
  }

  const phone = createPhone(context, network, {
    email: agent.email,
    async openFeatures(callApi, storage) {
      const overrides = { storage, getNow: stack.clock.now };
      const { queue } = await device.openWorkspace(agent.id, callApi, overrides);
      recordItemStates(queue);
      queue.store.subscribe(() => recordItemStates(queue));
      await queue.pruneSentItems();
      return queue;
    },
  });

  const actions = {
    async recordContributions(queue: AgentQueue) {
      const batchSize = 1 + random.drawInteger(MAX_BATCH_SIZE);
      for (let index = 0; index < batchSize; index += 1) {
        const memberId = random.pickItem([...memberIds, newestMemberId]);
        const { amount } = history.startOperation(
          { kind: 'agentContribution', memberId, agentId: agent.id },
          random.drawInteger(CONTRIBUTION_STEP_LIMIT),
        );
        await queue.addContribution(buildQueuedContribution(memberId, { amount }));
      }
    },

    async registerMember(queue: AgentQueue) {
      const memberId = randomUUID();
      const values = device.buildRegistration({ pfaId: agent.members[0].pfaId });
      await queue.submitDraft(memberId, values);
      newestMemberId = memberId;
      for (const { id, sha256 } of [values.idPhoto, values.selfie]) {
        history.documentHashes.set(id, sha256);
      }
    },

    async deleteItem(queue: AgentQueue) {
      const item = listUnsentItems(queue).find(findOperation);
      if (!item) return;
      const operation = findOperation(item);
      // After a kill during the deletion, the item may rightly be gone.
      operation.isQueued = false;
      await queue.deleteItem(item.id).finally(() => recordItemStates(queue));
      operation.isRefused = true;
    },

    async retryItems(queue: AgentQueue) {
      for (const item of listUnsentItems(queue)) {
        const isDraft = item.kind === 'registration' && item.state === 'draft';
        if (isDraft) await queue.submitDraft(item.id, item.values);
      }
      await queue.retryFailedItems();
    },
  };

  function runAndSend(action: (queue: AgentQueue) => Promise<void>) {
    return phone.runAction(async (queue) => {
      await action(queue);
      await queue.sendQueue();
    });
  }

  return {
    phone,
    runStep: () => runAndSend(actions[random.pickWeighted(ACTION_WEIGHTS)]),
    finishWork: () => runAndSend(actions.retryItems),
    async countUnsentItems() {
      const overrides = { storage: phone.storage };
      const { queue } = await device.openWorkspace(agent.id, stack.createClient(), overrides);
      return listUnsentItems(queue).length + queue.unreadableCount;
    },
  };
}
