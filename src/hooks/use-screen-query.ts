import {
  keepPreviousData,
  useInfiniteQuery,
  useQuery,
  type InfiniteData,
  type UseInfiniteQueryResult,
  type UseQueryOptions,
  type UseQueryResult,
} from '@tanstack/react-query';
import { useIsFocused } from 'expo-router';
import type { PagedQuery } from '@rumbu/contract/react/queries';

/** `useQuery` that spends no data while its screen is covered, and refetches stale data on return. */
export function useScreenQuery<Data>(options: UseQueryOptions<Data>): UseQueryResult<Data> {
  return useQuery({ ...options, subscribed: useIsFocused() });
}

/** The paged form. The previous rows stay on screen while a new search or filter loads. */
export function usePagedScreenQuery<PageData>(
  options: PagedQuery<PageData>,
): UseInfiniteQueryResult<InfiniteData<PageData>> {
  return useInfiniteQuery({
    ...options,
    placeholderData: keepPreviousData,
    subscribed: useIsFocused(),
  });
}
