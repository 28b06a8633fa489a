import { ApiError } from '@rumbu/contract';
import { agentContributionsApi } from '@rumbu/contract/api/agent-contributions';
import { agentMembersApi } from '@rumbu/contract/api/agent-members';
import { systemApi } from '@rumbu/contract/api/system';
import { createStore, type Store } from '@/utils/store';
import { UnreadableFileError } from '../uploads';
import { deletePhotos, uploadPhotos } from './photos';
import type { QueueContext } from './queue-context';
import {
  compareBySequence,
  EMPTY_REGISTRATION,
  NO_ERROR,
  type ContributionItem,
  type Delivery,
  type QueueItem,
  type RegistrationItem,
} from './queue-items';

const MAX_SERVER_ERRORS = 3;
const REGISTRATION_UNSENT_MESSAGE =
  "This member's registration has not been sent. Fix it first, and this will follow.";

export interface SenderStatus {
  sendingItemId: string | null;
  /** What stopped the last run, or null when it emptied the queue. */
  error: unknown;
}

export interface QueueSender {
  statusStore: Pick<Store<SenderStatus>, 'getValue' | 'subscribe'>;
  /**
   * Sends queued items one at a time, in order. A call during a run joins that run. Rejects when
   * items stay queued: after a network error, a 401, a 429, a 5xx or a failed storage write.
   */
  sendQueue: () => Promise<void>;
}

async function markKeyUsed({ items }: QueueContext, item: QueueItem): Promise<void> {
  if (!item.isKeyUsed) await items.saveRecord({ ...item, isKeyUsed: true });
}

function buildSentDelivery({ getNow }: QueueContext): Partial<Delivery> {
  return { ...NO_ERROR, state: 'sent', isKeyUsed: true, sentAt: getNow().toISOString() };
}

async function transmitContribution(context: QueueContext, item: ContributionItem): Promise<void> {
  const { id: reference, createdAt: recordedAt, memberId, type, amount, channel } = item;
  await markKeyUsed(context, item);
  const outcome = await context.callApi(agentContributionsApi.recordContribution, {
    idempotencyKey: item.idempotencyKey,
    body: { memberId, type, amount, channel, reference, recordedAt },
  });
  await context.items.saveRecord({ ...item, ...buildSentDelivery(context), outcome });
}

async function transmitRegistration(context: QueueContext, item: RegistrationItem): Promise<void> {
  const { idPhoto, selfie, ...details } = item.values;
  if (!idPhoto || !selfie) throw new UnreadableFileError();
  await uploadPhotos(context, item.values);
  await markKeyUsed(context, item);
  await context.callApi(agentMembersApi.enrolMember, {
    idempotencyKey: item.idempotencyKey,
    body: { ...details, memberId: item.id, idDocumentId: idPhoto.id, selfieDocumentId: selfie.id },
  });
  // The server has the photos, so a replay no longer reads their files.
  await deletePhotos(context.files, item.values);
  const values = { ...EMPTY_REGISTRATION, fullName: details.fullName };
  await context.items.saveRecord({ ...item, ...buildSentDelivery(context), values });
}

/** Sends `item` and stores it as sent. The caller holds the item's lock. */
export function transmitItem(context: QueueContext, item: QueueItem): Promise<void> {
  return item.kind === 'contribution'
    ? transmitContribution(context, item)
    : transmitRegistration(context, item);
}

function failItem(context: QueueContext, item: QueueItem, error: Error): Promise<void> {
  const apiError = error instanceof ApiError ? error : null;
  return context.items.saveRecord({
    ...item,
    state: 'failed',
    lastError: error.message,
    fieldErrors: apiError?.fields ?? {},
    // A key with a recorded refusal can never succeed. Any other key may have, so it is kept.
    ...(apiError?.recorded && { idempotencyKey: context.createId(), isKeyUsed: false }),
  });
}

/** Fails the item when resending cannot help. Otherwise rethrows `error`, which stops the run. */
async function handleSendError(
  context: QueueContext,
  item: QueueItem,
  error: unknown,
): Promise<void> {
  if (error instanceof UnreadableFileError) return failItem(context, item, error);
  if (!(error instanceof ApiError)) throw error;
  if (error.kind === 'refused') return failItem(context, item, error);
  if (error.kind === 'server') {
    const serverErrorCount = item.serverErrorCount + 1;
    if (serverErrorCount >= MAX_SERVER_ERRORS) return failItem(context, item, error);
    await context.items.saveRecord({ ...item, serverErrorCount });
  }
  throw error;
}

async function sendItem(context: QueueContext, itemId: string): Promise<void> {
  const { items } = context;
  const item = items.findRecord(itemId);
  if (item?.state !== 'queued') return;
  const registration = item.kind === 'contribution' ? items.findRecord(item.memberId) : undefined;
  if (registration && registration.state !== 'sent') {
    return failItem(context, item, new Error(REGISTRATION_UNSENT_MESSAGE));
  }
  try {
    await transmitItem(context, item);
  } catch (error) {
    // Read again, because transmitItem may have stored that the key is used.
    await handleSendError(context, items.findRecord(itemId) ?? item, error);
  }
}

export function createQueueSender(context: QueueContext): QueueSender {
  const statusStore = createStore<SenderStatus>({ sendingItemId: null, error: null });
  let activeRun: Promise<void> | null = null;

  function findNextItem(): QueueItem | undefined {
    const queuedItems = context.items.store.getValue().filter((item) => item.state === 'queued');
    return queuedItems.sort(compareBySequence)[0];
  }

  /** Keeps the first key unused while there is no signal, so its item can be deleted offline. */
  async function checkConnection(): Promise<void> {
    const item = findNextItem();
    if (!item || item.isKeyUsed) return;
    statusStore.setValue({ sendingItemId: item.id, error: null });
    await context.callApi(systemApi.getHealth);
  }

  async function sendQueuedItems(): Promise<void> {
    try {
      await checkConnection();
      for (let item = findNextItem(); item; item = findNextItem()) {
        const { id } = item;
        statusStore.setValue({ sendingItemId: id, error: null });
        await context.runExclusively(id, () => sendItem(context, id));
      }
      statusStore.setValue({ sendingItemId: null, error: null });
    } catch (error) {
      statusStore.setValue({ sendingItemId: null, error });
      throw error;
    }
  }

  function sendQueue(): Promise<void> {
    activeRun ??= sendQueuedItems().finally(() => (activeRun = null));
    return activeRun;
  }

  return { statusStore, sendQueue };
}
