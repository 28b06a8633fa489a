import type { Page } from '@rumbu/contract';
import type { InfiniteData, UseInfiniteQueryResult } from '@tanstack/react-query';
import { useMemo, type ReactNode } from 'react';
import { ErrorBanner } from '@/components/ui';
import { useIsWaitNoticeable } from '@/hooks/use-is-wait-noticeable';
import { LoadingView, QueryFallback, RefreshErrorBanner } from './query-view';
import { RowList, type RowListProps } from './row-list';

interface PagedListProps<Item> extends Pick<
  RowListProps<Item>,
  'renderRow' | 'getGroupTitle' | 'header' | 'empty'
> {
  query: UseInfiniteQueryResult<InfiniteData<Page<Item>>>;
  /** Narrows the loaded items. The next page is not requested meanwhile. */
  filterItems?: (items: Item[]) => Item[];
}

/** A `RowList` over a paged query, with its loading, error, refresh and next-page states. */
export function PagedList<Item extends { id: string }>(props: PagedListProps<Item>): ReactNode {
  const { query, filterItems, header, empty, ...listProps } = props;
  const { data, hasNextPage, isFetching, isFetchNextPageError, fetchNextPage } = query;
  const items = useMemo(() => data?.pages.flatMap((page) => page.items) ?? [], [data]);
  const isOutdated = useIsWaitNoticeable(query.isPlaceholderData);
  const canFetchNextPage = hasNextPage && !isFetching && !isFetchNextPageError && !filterItems;
  return (
    <RowList
      {...listProps}
      items={filterItems ? filterItems(items) : items}
      isOutdated={isOutdated}
      header={
        <>
          {header}
          {!isFetchNextPageError && <RefreshErrorBanner query={query} />}
        </>
      }
      empty={data ? empty : <QueryFallback query={query} />}
      footer={
        isFetchNextPageError && !isFetching ? (
          <ErrorBanner error={query.error} onRetry={fetchNextPage} />
        ) : (
          query.isFetchingNextPage && <LoadingView />
        )
      }
      onRefresh={query.refetch}
      onEndReached={() => {
        if (canFetchNextPage) void fetchNextPage();
      }}
    />
  );
}
