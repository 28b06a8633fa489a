import { UserFacingError } from '@rumbu/contract';
import { agentContributionsApi } from '@rumbu/contract/api/agent-contributions';
import { idempotencyApi } from '@rumbu/contract/api/idempotency';
import { subDays } from 'date-fns/subDays';
import { createKeyedMutex } from '@/utils/keyed-mutex';
import type { EncryptedCollection } from './encrypted-collection';
import { deletePhotos } from './photos';
import type { QueueDependencies } from './queue-context';
import {
  compareBySequence,
  listContributionsOf,
  NO_ERROR,
  type ContributionItem,
  type Delivery,
  type QueueItem,
  type RegistrationValues,
} from './queue-items';
import { createQueueSender, transmitItem, type QueueSender } from './queue-sender';

export const SENT_RETENTION_DAYS = 7;

export type NewContribution = Omit<ContributionItem, keyof Delivery | 'kind' | 'outcome'>;

/** Each change resolves only after it is stored. None of them starts sending. */
export interface AgentQueue
  extends QueueSender, Pick<EncryptedCollection<QueueItem>, 'store' | 'unreadableCount'> {
  /** Does nothing when an item with this id, the payment reference, exists. */
  addContribution: (contribution: NewContribution) => Promise<void>;
  /** Creates the draft on its first call. Does nothing once the draft has been submitted. */
  saveDraft: (draftId: string, values: RegistrationValues) => Promise<void>;
  submitDraft: (draftId: string, values: RegistrationValues) => Promise<void>;
  /** Makes an unsent registration editable again. */
  reopenDraft: (itemId: string) => Promise<void>;
  /** Queues a failed item again, in its original position. */
  retryItem: (itemId: string) => Promise<void>;
  retryFailedItems: () => Promise<void>;
  deleteItem: (itemId: string) => Promise<void>;
  /** Asks the server for the current status of a sent contribution. */
  refreshOutcome: (itemId: string) => Promise<void>;
  pruneSentItems: () => Promise<void>;
}

export class AlreadySentError extends UserFacingError {
  constructor() {
    super('This had already reached Rumbu, so it now shows as sent. Only the office can undo it.');
  }
}

export function createAgentQueue(
  dependencies: QueueDependencies,
  items: EncryptedCollection<QueueItem>,
): AgentQueue {
  const { callApi, files, createId, getNow } = dependencies;
  const runExclusively = createKeyedMutex();
  const context = { ...dependencies, items, runExclusively };
  const listItems = items.store.getValue;
  let lastSequenceNumber = Math.max(0, ...listItems().map((item) => item.sequenceNumber));

  function createDelivery(state: 'draft' | 'queued'): Delivery {
    lastSequenceNumber += 1;
    return {
      ...NO_ERROR,
      state,
      sequenceNumber: lastSequenceNumber,
      idempotencyKey: createId(),
      isKeyUsed: false,
      createdAt: getNow().toISOString(),
      sentAt: null,
    };
  }

  function runOnItem(itemId: string, work: (item: QueueItem) => Promise<void>): Promise<void> {
    return runExclusively(itemId, async () => {
      const item = items.findRecord(itemId);
      if (item) await work(item);
    });
  }

  /** Makes sure that `item` can never take effect. Throws `AlreadySentError` when it already has. */
  async function voidItemKey(item: QueueItem): Promise<void> {
    if (item.state === 'sent') throw new AlreadySentError();
    if (!item.isKeyUsed) return;
    const params = { key: item.idempotencyKey };
    const { outcome } = await callApi(idempotencyApi.voidKey, { params });
    if (outcome === 'voided') return;
    await transmitItem(context, item);
    throw new AlreadySentError();
  }

  /** Also queues the contributions that failed because this registration had. */
  async function enqueueItem(itemId: string): Promise<void> {
    await runOnItem(itemId, async (item) => {
      if (item.state !== 'sent') await items.saveRecord({ ...item, ...NO_ERROR, state: 'queued' });
    });
    await enqueueFailedItems(listContributionsOf(listItems(), itemId));
  }

  async function enqueueFailedItems(candidates: readonly QueueItem[]): Promise<void> {
    const failedItems = candidates.filter((item) => item.state === 'failed');
    for (const { id } of failedItems.sort(compareBySequence)) await enqueueItem(id);
  }

  function addContribution(contribution: NewContribution): Promise<void> {
    return runExclusively(contribution.id, async () => {
      if (items.findRecord(contribution.id)) return;
      const delivery = createDelivery('queued');
      await items.saveRecord({ ...contribution, ...delivery, kind: 'contribution', outcome: null });
    });
  }

  function saveDraft(id: string, values: RegistrationValues): Promise<void> {
    return runExclusively(id, async () => {
      const delivery: Delivery = items.findRecord(id) ?? createDelivery('draft');
      if (delivery.state !== 'draft') return;
      await items.saveRecord({ ...delivery, kind: 'registration', id, values });
    });
  }

  async function submitDraft(draftId: string, values: RegistrationValues): Promise<void> {
    await saveDraft(draftId, values);
    // A draft joins the end of the queue, unless it must stay ahead of its member's contributions.
    if (listContributionsOf(listItems(), draftId).length > 0) return enqueueItem(draftId);
    await runOnItem(draftId, async (item) => {
      if (item.state === 'draft') await items.saveRecord({ ...item, ...createDelivery('queued') });
    });
  }

  async function reopenDraft(item: QueueItem): Promise<void> {
    if (item.kind !== 'registration' || item.state === 'draft') return;
    await voidItemKey(item);
    const idempotencyKey = createId();
    await items.saveRecord({ ...item, state: 'draft', idempotencyKey, isKeyUsed: false });
  }

  async function deleteItem(item: QueueItem): Promise<void> {
    if (listContributionsOf(listItems(), item.id).length > 0) {
      throw new UserFacingError('A contribution is waiting for this member. Delete that first.');
    }
    await voidItemKey(item);
    await items.deleteRecords([item.id]);
    if (item.kind === 'registration') await deletePhotos(files, item.values);
  }

  async function refreshOutcome(item: QueueItem): Promise<void> {
    if (item.kind !== 'contribution' || !item.outcome) return;
    const params = { contributionId: item.outcome.id };
    const outcome = await callApi(agentContributionsApi.getOutcome, { params });
    if (outcome.status !== item.outcome.status) await items.saveRecord({ ...item, outcome });
  }

  function isExpired(item: QueueItem): boolean {
    if (item.sentAt === null) return false;
    if (item.kind === 'contribution' && item.outcome?.status === 'held') return false;
    return new Date(item.sentAt) < subDays(getNow(), SENT_RETENTION_DAYS);
  }

  function pruneSentItems(): Promise<void> {
    const expiredItems = listItems().filter(isExpired);
    return items.deleteRecords(expiredItems.map((item) => item.id));
  }

  return {
    ...createQueueSender(context),
    store: items.store,
    unreadableCount: items.unreadableCount,
    addContribution,
    saveDraft,
    submitDraft,
    reopenDraft: (itemId) => runOnItem(itemId, reopenDraft),
    retryItem: enqueueItem,
    retryFailedItems: () => enqueueFailedItems(listItems()),
    deleteItem: (itemId) => runOnItem(itemId, deleteItem),
    refreshOutcome: (itemId) => runOnItem(itemId, refreshOutcome),
    pruneSentItems,
  };
}
