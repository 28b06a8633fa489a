import type { Page } from '@rumbu/contract';
import type { PagedQuery } from '@rumbu/contract/react/queries';
import { useInfiniteQuery } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { Button } from './button';
import { QueryView } from './query-view';
import { Table, type TableProps } from './table';

interface PagedTableProps<PageData extends Page<{ id: string }>> extends Pick<
  TableProps<PageData['items'][number]>,
  'label' | 'columns' | 'empty'
> {
  /** Options made by `createPagedQuery`. */
  query: PagedQuery<PageData>;
}

export function PagedTable<PageData extends Page<{ id: string }>>({
  query,
  ...table
}: PagedTableProps<PageData>): ReactNode {
  const result = useInfiniteQuery(query);
  return (
    <QueryView query={result}>
      {({ pages }) => (
        <Table
          {...table}
          rows={pages.flatMap((page) => page.items)}
          getRowKey={(row) => row.id}
          footer={
            result.hasNextPage && (
              <Button
                label="Show more"
                variant="text"
                size="small"
                isBusy={result.isFetchingNextPage}
                onClick={result.fetchNextPage}
              />
            )
          }
        />
      )}
    </QueryView>
  );
}
