import { skipToken, type UseQueryOptions } from '@tanstack/react-query';
import { useEffect } from 'react';
import { queryClient } from '../api';
import type { NavigationEntry } from './section';

const QUERY_KEY_PREFIX = 'waitingCount';
const STALE_TIME_MS = 30_000;
/** Lets a page's own requests use the browser's connections first. */
const REFRESH_DELAY_MS = 1000;

export function createWaitingCountQuery(entry: NavigationEntry): UseQueryOptions<number> {
  return {
    queryKey: [QUERY_KEY_PREFIX, entry.path],
    queryFn: entry.fetchWaitingCount ?? skipToken,
    staleTime: STALE_TIME_MS,
    refetchOnWindowFocus: 'always',
  };
}

function refreshWaitingCounts(pathname: string): Promise<void> {
  return queryClient.refetchQueries(
    {
      queryKey: [QUERY_KEY_PREFIX],
      predicate: (query) => query.isStale() || query.queryKey[1] === pathname,
    },
    { cancelRefetch: false },
  );
}

/**
 * After each navigation, refetches the stale counts and the count of the queue at `pathname`.
 * Polling instead would keep an unattended session from expiring.
 */
export function useWaitingCountRefresh(pathname: string): void {
  useEffect(() => {
    const timer = setTimeout(() => void refreshWaitingCounts(pathname), REFRESH_DELAY_MS);
    return () => clearTimeout(timer);
  }, [pathname]);
}
