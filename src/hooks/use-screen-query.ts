import {
  keepPreviousData,
  useInfiniteQuery,
  useQuery,
  type InfiniteData,
  type UseInfiniteQueryResult,
  type UseQueryOptions,
  type UseQueryResult,
} from '@tanstack/react-query';
import type { PagedQuery } from '@rumbu/contract/react/queries';
import { useIsScreenActive } from './use-is-screen-active';

/** `useQuery` that spends no data while its screen is covered, and refetches stale data on return. */
export function useScreenQuery<Data>({
  enabled = true,
  ...options
}: UseQueryOptions<Data>): UseQueryResult<Data> {
  // Not `subscribed`: the cache would drop a covered screen's data, and its form would unmount.
  return useQuery({ ...options, enabled: useIsScreenActive() && enabled });
}

/** The paged form. The previous rows stay on screen while a new search or filter loads. */
export function usePagedScreenQuery<PageData>(
  options: PagedQuery<PageData>,
): UseInfiniteQueryResult<InfiniteData<PageData>> {
  return useInfiniteQuery({
    ...options,
    placeholderData: keepPreviousData,
    enabled: useIsScreenActive(),
  });
}
