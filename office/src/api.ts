import { ApiError } from '@rumbu/contract';
import { systemApi } from '@rumbu/contract/api/system';
import { createApiClient } from '@rumbu/contract/client';
import { createQueryClient, createQueryFactory } from '@rumbu/contract/react/queries';
import axios from 'axios';

const STALE_TIME_MS = 0;

/** Holds the signed-in user, or null. */
export const SESSION_QUERY_KEY = ['session'] as const;

export const queryClient = createQueryClient(STALE_TIME_MS);

/** Shows the sign-in page and drops everything that the last user loaded. */
export function clearSession(): void {
  queryClient.setQueryData(SESSION_QUERY_KEY, null);
  queryClient.removeQueries({ predicate: ({ queryKey }) => queryKey[0] !== SESSION_QUERY_KEY[0] });
}

export const callApi = createApiClient(axios.create(), async (_endpoint, request, send) => {
  try {
    return await send(request);
  } catch (error) {
    if (error instanceof ApiError && error.kind === 'unauthorized') clearSession();
    throw error;
  }
});

export const createQuery = createQueryFactory(callApi);

export const policyQuery = { ...createQuery(systemApi.getPolicy), staleTime: Infinity };

/** Call after a save. The kit's dialogs call it themselves. */
export function invalidateServerData(): Promise<void> {
  return queryClient.invalidateQueries();
}
