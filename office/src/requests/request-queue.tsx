import type { Page } from '@rumbu/contract';
import { createPagedQuery } from '@rumbu/contract/react/queries';
import { useDebouncedValue } from '@rumbu/contract/react/use-debounced-value';
import { useState, type ReactNode } from 'react';
import { PagedTable, SearchField, Tabs, Toolbar, useTabs, type Column, type Option } from '../kit';

interface RequestQueueProps<Queue extends string, Request> {
  /** The plural noun, such as "Withdrawals". It also keys the query. */
  label: string;
  queues: readonly [Option<Queue>, ...Option<Queue>[]];
  emptyMessages: Record<Queue, string>;
  searchPlaceholder: string;
  columns: Column<Request>[];
  fetchPage: (query: { queue: Queue; search: string; cursor?: string }) => Promise<Page<Request>>;
}

export function RequestQueue<Queue extends string, Request extends { id: string }>(
  props: RequestQueueProps<Queue, Request>,
): ReactNode {
  const { label, queues, emptyMessages, searchPlaceholder, columns, fetchPage } = props;
  const tabs = useTabs('queue', queues);
  const queue = tabs.value;
  const [searchText, setSearchText] = useState('');
  const search = useDebouncedValue(searchText.trim());
  return (
    <>
      <Toolbar>
        <Tabs label="Queue" {...tabs} />
        <SearchField
          label="Search"
          placeholder={searchPlaceholder}
          value={searchText}
          onChange={setSearchText}
        />
      </Toolbar>
      <PagedTable
        label={label}
        columns={columns}
        query={createPagedQuery([label, queue, search], (cursor) =>
          fetchPage({ queue, search, cursor }),
        )}
        empty={
          search
            ? { title: 'No match in this list', message: 'Check the spelling, or try another tab.' }
            : { title: 'Nothing here', message: emptyMessages[queue] }
        }
      />
    </>
  );
}
