import { createQueryClient } from '@rumbu/contract/react/queries';
import { notifyManager, type QueryFilters } from '@tanstack/react-query';

const STALE_TIME_MS = 60_000;
/** Paths under /app/ are public and the same for every user. */
const USER_QUERIES: QueryFilters = {
  predicate: ({ queryKey }) => !String(queryKey[0]).startsWith('/app/'),
};

// The default scheduler is a timer, which holds each reply back for a frame.
notifyManager.setScheduler(queueMicrotask);

export const queryClient = createQueryClient(STALE_TIME_MS);

/** Call after a save. The visible screen refetches now, and others when they regain focus. */
export function invalidateServerData(): Promise<void> {
  return queryClient.invalidateQueries(USER_QUERIES);
}

export function clearServerData(): void {
  queryClient.removeQueries(USER_QUERIES);
  queryClient.getMutationCache().clear();
}
