import { useEffect } from 'react';
import { queryClient } from '@/config/query-client';

/**
 * Marks data that was fetched before the instant `changedAt` as stale, so that Home cannot
 * contradict a decision that the member has just read.
 */
export function useCacheInvalidation(changedAt: string | undefined): void {
  useEffect(() => {
    if (changedAt === undefined) return;
    void queryClient.invalidateQueries({
      predicate: ({ state }) => state.dataUpdatedAt < Date.parse(changedAt),
      refetchType: 'none',
    });
  }, [changedAt]);
}
