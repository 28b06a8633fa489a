import { skipToken, type UseQueryOptions } from '@tanstack/react-query';
import { queryClient } from '../api';
import type { NavigationEntry } from './section';

const QUERY_KEY_PREFIX = 'waitingCount';

export function createWaitingCountQuery(entry: NavigationEntry): UseQueryOptions<number> {
  return {
    queryKey: [QUERY_KEY_PREFIX, entry.path],
    queryFn: entry.fetchWaitingCount ?? skipToken,
  };
}

/** Called on navigation. Polling instead would keep an unattended session from expiring. */
export function refreshWaitingCounts(): void {
  void queryClient.invalidateQueries({ queryKey: [QUERY_KEY_PREFIX] }, { cancelRefetch: false });
}
