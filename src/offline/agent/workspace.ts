import { agentDashboardSchema, type AgentDashboard } from '@rumbu/contract/api/agent-dashboard';
import {
  referenceDataApi,
  referenceDataSchema,
  type ReferenceData,
} from '@rumbu/contract/api/reference-data';
import { policySchema, systemApi, type Policy } from '@rumbu/contract/api/system';
import { subHours } from 'date-fns/subHours';
import { openCachedResponse, type CachedResponse } from './cached-response';
import {
  contributionDraftSchema,
  openContributionDrafts,
  type ContributionDrafts,
} from './contribution-drafts';
import { openEncryptedCollection, type EncryptedStorage } from './encrypted-collection';
import { cachedMemberSchema, createMemberCache, type MemberCache } from './member-cache';
import { createAgentQueue, type AgentQueue } from './queue';
import type { QueueDependencies } from './queue-context';
import { queueItemSchema, type QueueItem } from './queue-items';
import { getCachePrefix, getContributionDraftPrefix, getQueuePrefix } from './storage-keys';

const CACHE_MAX_AGE_HOURS = 1;

export interface WorkspaceOptions extends EncryptedStorage, QueueDependencies {
  agentId: string;
}

/** Everything that one agent keeps on this device. Open one at a time for an agent. */
export interface AgentWorkspace {
  queue: AgentQueue;
  contributionDrafts: ContributionDrafts;
  members: MemberCache;
  dashboard: CachedResponse<AgentDashboard>;
  policy: CachedResponse<Policy>;
  referenceData: CachedResponse<ReferenceData>;
  /** Prunes old sent items, then updates out-of-date cached data and held payments. */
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
  const { agentId, callApi, getNow } = options;
  const openedAt = getNow();
  const getCacheOptions = (name: string): WorkspaceOptions & { keyPrefix: string } => ({
    ...options,
    keyPrefix: getCachePrefix(agentId, name),
  });
  const queueOptions = { ...options, keyPrefix: getQueuePrefix(agentId) };
  const draftOptions = { ...options, keyPrefix: getContributionDraftPrefix(agentId) };
  const [items, drafts, cachedMembers, dashboard, policy, referenceData] = await Promise.all([
    openEncryptedCollection({ ...queueOptions, schema: queueItemSchema }),
    openEncryptedCollection({ ...draftOptions, schema: contributionDraftSchema }),
    openEncryptedCollection({ ...getCacheOptions('members'), schema: cachedMemberSchema }),
    openCachedResponse(getCacheOptions('dashboard'), agentDashboardSchema),
    openCachedResponse(getCacheOptions('policy'), policySchema),
    openCachedResponse(getCacheOptions('reference-data'), referenceDataSchema),
  ]);
  const queue = createAgentQueue(options, items);
  const contributionDrafts = await openContributionDrafts(drafts, queue);
  const members = createMemberCache(options, cachedMembers);

  function isStale(savedAt: string | undefined): boolean {
    if (savedAt === undefined) return true;
    const savedTime = new Date(savedAt);
    return savedTime < openedAt || savedTime < subHours(getNow(), CACHE_MAX_AGE_HOURS);
  }

  async function refreshStaleData(): Promise<void> {
    await queue.pruneSentItems();
    if (isStale(policy.store.getValue()?.savedAt)) {
      await policy.saveResponse(await callApi(systemApi.getPolicy));
    }
    if (isStale(referenceData.store.getValue()?.savedAt)) {
      await referenceData.saveResponse(await callApi(referenceDataApi.getReferenceData));
    }
    const lastSentTimes = getLastSentTimes(items.store.getValue());
    await members.refreshMembers(
      ({ id, refreshedAt }) => isStale(refreshedAt) || refreshedAt <= (lastSentTimes.get(id) ?? ''),
    );
    for (const item of items.store.getValue()) {
      const isHeld = item.kind === 'contribution' && item.outcome?.status === 'held';
      if (isHeld) await queue.refreshOutcome(item.id);
    }
  }

  return { queue, contributionDrafts, members, dashboard, policy, referenceData, refreshStaleData };
}
