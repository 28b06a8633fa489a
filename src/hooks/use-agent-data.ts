import type { AgentActivity, AgentDashboard } from '@rumbu/contract/api/agent-dashboard';
import type { MemberDetail } from '@rumbu/contract/api/agent-members';
import { useSyncExternalStore } from 'react';
import type { QueryState } from '@/components/common/query-view';
import { useAgentWorkspace } from '@/contexts/agent-workspace';
import type { CachedResponse } from '@/offline/agent/cached-response';
import type { EncryptedCollection } from '@/offline/agent/encrypted-collection';
import type { CachedMember } from '@/offline/agent/member-cache';
import { countItemsByState, type QueueItem } from '@/offline/agent/queue-items';
import { createDashboardQuery } from '@/services/agent-dashboard';
import { createMemberQuery, isMemberUnassigned } from '@/services/agent-members';
import { createRefreshQuery } from '@/services/agent-workspace';
import { useScreenQuery } from './use-screen-query';
import { useStoreValue } from './use-store-value';

function useRecord<Item extends { id: string }>(
  store: EncryptedCollection<Item>['store'],
  id: string,
): Item | undefined {
  return useSyncExternalStore(store.subscribe, () =>
    store.getValue().find((record) => record.id === id),
  );
}

export function useQueueItems(): readonly QueueItem[] {
  return useStoreValue(useAgentWorkspace().queue.store);
}

export function useQueueItem(itemId: string): QueueItem | undefined {
  return useRecord(useAgentWorkspace().queue.store, itemId);
}

export function useQueueCounts(): Record<QueueItem['state'] | 'unsent', number> {
  const items = useQueueItems();
  const counts = countItemsByState(items);
  return { ...counts, unsent: items.length - counts.sent };
}

export function useCachedMember(memberId: string): CachedMember | undefined {
  return useRecord(useAgentWorkspace().members.store, memberId);
}

export function useIsRegistrationUnsent(memberId: string): boolean {
  const registration = useQueueItem(memberId);
  return registration !== undefined && registration.state !== 'sent';
}

/** The member from the server, or at once from the offline cache. */
export function useMember(memberId: string): QueryState<MemberDetail> {
  const cachedMember = useCachedMember(memberId);
  const isRegistrationUnsent = useIsRegistrationUnsent(memberId);
  const query = useScreenQuery({
    ...createMemberQuery(useAgentWorkspace().members, memberId),
    enabled: !isRegistrationUnsent,
  });
  const data = isMemberUnassigned(query.error) ? undefined : (cachedMember ?? query.data);
  return { ...query, data };
}

interface DashboardState extends QueryState<AgentDashboard> {
  /** Set only while the figures are an old copy that could not be refreshed. */
  savedAt?: string;
  /** Set once the server has answered. The stored copy has none. */
  recentActivity?: AgentActivity[];
}

export function useDashboard(): DashboardState {
  const { dashboard } = useAgentWorkspace();
  const cached = useStoreValue(dashboard.store);
  const query = useScreenQuery(createDashboardQuery(dashboard));
  const savedAt = query.error ? cached?.savedAt : undefined;
  return {
    ...query,
    data: query.data ?? cached?.data,
    savedAt,
    recentActivity: query.data?.recentActivity,
  };
}

/** The cached policy or reference data. It has an error only when there is no copy to use. */
export function useCachedResponse<Data>(cache: CachedResponse<Data>): QueryState<Data> {
  const cached = useStoreValue(cache.store);
  const query = useScreenQuery(createRefreshQuery(useAgentWorkspace()));
  return { ...query, data: cached?.data, error: cached ? null : query.error };
}
