import { QueryClient, type QueryKey } from '@tanstack/react-query';
import { ApiError } from '../api-error';
import type { ApiClient, CallArguments } from '../client';
import type { Endpoint, EndpointResponse } from '../endpoint';
import type { Page } from '../schemas';

export interface EndpointQuery<Data> {
  queryKey: QueryKey;
  queryFn: () => Promise<Data>;
}

export interface PagedQuery<PageData> {
  queryKey: QueryKey;
  queryFn: (context: { pageParam: string | undefined }) => Promise<PageData>;
  initialPageParam: string | undefined;
  getNextPageParam: (page: PageData) => string | undefined;
}

/** Builds options for `useQuery`. The key starts with `endpoint.path`. */
export type QueryFactory = <E extends Endpoint>(
  endpoint: E,
  ...callArguments: CallArguments<E>
) => EndpointQuery<EndpointResponse<E>>;

export function createQueryFactory(callApi: ApiClient): QueryFactory {
  return (endpoint, ...callArguments) => ({
    queryKey: [endpoint.path, ...callArguments],
    queryFn: () => callApi(endpoint, ...callArguments),
  });
}

/** Builds options for `useInfiniteQuery` over a keyset-paged endpoint. */
export function createPagedQuery<PageData extends Page<unknown>>(
  queryKey: QueryKey,
  fetchPage: (cursor: string | undefined) => Promise<PageData>,
): PagedQuery<PageData> {
  return {
    queryKey: [...queryKey, 'pages'],
    queryFn: ({ pageParam }) => fetchPage(pageParam),
    initialPageParam: undefined,
    getNextPageParam: (page) => page.nextCursor ?? undefined,
  };
}

export function createQueryClient(staleTime: number): QueryClient {
  // In the default network mode an offline query shows no error, and a mutation is sent later by itself.
  return new QueryClient({
    defaultOptions: {
      queries: {
        networkMode: 'always',
        refetchOnReconnect: true,
        staleTime,
        retry: (failureCount, error) =>
          failureCount < 1 && error instanceof ApiError && error.kind === 'server',
      },
      mutations: { networkMode: 'always' },
    },
  });
}
