import { createQueryClient } from '@rumbu/contract/react/queries';

const STALE_TIME_MS = 60_000;

export const queryClient = createQueryClient(STALE_TIME_MS);

/** Call after a save. The visible screen refetches now, and others when they regain focus. */
export function invalidateServerData(): Promise<void> {
  return queryClient.invalidateQueries({
    predicate: ({ queryKey }) => !String(queryKey[0]).startsWith('/app/'),
  });
}
