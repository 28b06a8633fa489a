import { agentDashboardSchema, type AgentDashboard } from '@rumbu/contract/api/agent-dashboard';
import { referenceDataSchema, type ReferenceData } from '@rumbu/contract/api/reference-data';
import { policySchema, type Policy } from '@rumbu/contract/api/system';
import { max as getLatestDate } from 'date-fns/max';
import { subHours } from 'date-fns/subHours';
import { openCachedResponse, type CachedResponse } from './cached-response';
import { openEncryptedCollection, type EncryptedStorage } from './encrypted-collection';
import {
  cachedMemberSchema,
  createMemberCache,
  type CachedMember,
  type MemberCache,
} from './member-cache';
import { createAgentQueue, type AgentQueue } from './queue';
import type { QueueDependencies } from './queue-context';
import { queueItemSchema, type QueueItem } from './queue-items';
import { getCachePrefix, getQueuePrefix } from './storage-keys';

const MEMBER_MAX_AGE_HOURS = 1;

export interface WorkspaceOptions extends EncryptedStorage, QueueDependencies {
  agentId: string;
}

/** Everything that one agent keeps on this device. Open one at a time for an agent. */
export interface AgentWorkspace {
  queue: AgentQueue;
  members: MemberCache;
  dashboard: CachedResponse<AgentDashboard>;
  policy: CachedResponse<Policy>;
  referenceData: CachedResponse<ReferenceData>;
  /** Prunes old sent items, then updates held payments and out-of-date members. */
  refreshStaleData: () => Promise<void>;
}

function getLastSentTimes(items: readonly QueueItem[]): Map<string, string> {
  const sentTimesByMemberId = new Map<string, string>();
  for (const item of items) {
    if (item.kind !== 'contribution' || item.sentAt === null) continue;
    const isLater = item.sentAt > (sentTimesByMemberId.get(item.memberId) ?? '');
    if (isLater) sentTimesByMemberId.set(item.memberId, item.sentAt);
  }
  return sentTimesByMemberId;
}

export async function openAgentWorkspace(options: WorkspaceOptions): Promise<AgentWorkspace> {
  const { agentId, getNow } = options;
  const openedAt = getNow();
  const getCacheOptions = (name: string): WorkspaceOptions & { keyPrefix: string } => ({
    ...options,
    keyPrefix: getCachePrefix(agentId, name),
  });
  const queueOptions = { ...options, keyPrefix: getQueuePrefix(agentId) };
  const [items, cachedMembers, dashboard, policy, referenceData] = await Promise.all([
    openEncryptedCollection({ ...queueOptions, schema: queueItemSchema }),
    openEncryptedCollection({ ...getCacheOptions('members'), schema: cachedMemberSchema }),
    openCachedResponse(getCacheOptions('dashboard'), agentDashboardSchema),
    openCachedResponse(getCacheOptions('policy'), policySchema),
    openCachedResponse(getCacheOptions('reference-data'), referenceDataSchema),
  ]);
  const queue = createAgentQueue(options, items);
  const members = createMemberCache(options, cachedMembers);

  async function refreshStaleData(): Promise<void> {
    await queue.pruneSentItems();
    const oldestFreshTime = getLatestDate([openedAt, subHours(getNow(), MEMBER_MAX_AGE_HOURS)]);
    const lastSentTimes = getLastSentTimes(items.store.getValue());
    const isStale = ({ id, refreshedAt }: CachedMember): boolean =>
      new Date(refreshedAt) < oldestFreshTime || refreshedAt <= (lastSentTimes.get(id) ?? '');
    await members.refreshMembers(isStale);
    for (const item of items.store.getValue()) {
      const isHeld = item.kind === 'contribution' && item.outcome?.status === 'held';
      if (isHeld) await queue.refreshOutcome(item.id);
    }
  }

  return { queue, members, dashboard, policy, referenceData, refreshStaleData };
}
