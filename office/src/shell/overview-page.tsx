import { formatCount } from '@rumbu/contract';
import { useQueries, useQuery, type UseQueryResult } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { ChevronRight } from 'react-feather';
import { Link } from 'react-router';
import { invalidateServerData } from '../api';
import { ErrorBanner, IconDisc, Page, TwoLine } from '../kit';
import type { NavigationEntry } from './section';
import { listNavigationEntries, listSetupNotices, useSections } from './sections';
import { useStaffUser } from './session';
import { createWaitingCountQuery } from './waiting-counts';

function Tile({ entry }: { entry: NavigationEntry }): ReactNode {
  const { data: waitingCount } = useQuery(createWaitingCountQuery(entry));
  return (
    <Link to={entry.path} className="card tile">
      <IconDisc icon={entry.icon} tone={waitingCount ? 'warning' : 'primary'} />
      <TwoLine
        title={entry.label}
        caption={waitingCount !== undefined && `${waitingCount || 'Nothing'} waiting`}
      />
      <ChevronRight size={18} className="muted" aria-hidden />
    </Link>
  );
}

function TileGroup({ title, entries }: { title: string; entries: NavigationEntry[] }): ReactNode {
  if (entries.length === 0) return null;
  return (
    <>
      <h2>{title}</h2>
      <div className="tiles">
        {entries.map((entry) => (
          <Tile key={entry.path} entry={entry} />
        ))}
      </div>
    </>
  );
}

function describeWorkload(counts: UseQueryResult<number>[]): string {
  if (counts.some((count) => count.isError)) return 'Not available';
  if (counts.some((count) => count.isPending)) return 'Counting…';
  const total = counts.reduce((sum, count) => sum + (count.data ?? 0), 0);
  return total === 0 ? 'You are all caught up' : formatCount(total, 'item');
}

export function OverviewPage(): ReactNode {
  const user = useStaffUser();
  const sections = useSections();
  const entries = listNavigationEntries(sections, user.role);
  const queues = entries.filter((entry) => entry.fetchWaitingCount);
  const counts = useQueries({ queries: queues.map(createWaitingCountQuery) });
  const busyQueues = queues.filter((_queue, index) => counts[index]?.data);
  const idleQueues = queues.filter((queue) => !busyQueues.includes(queue));
  return (
    <Page title="Overview">
      <ErrorBanner
        error={counts.find((count) => count.isError)?.error}
        onRetry={invalidateServerData}
      />
      <div className="headline-card">
        <p>Waiting for you</p>
        <p className="headline-figure">{describeWorkload(counts)}</p>
      </div>
      {listSetupNotices(sections, user.role).map(({ Component }, index) => (
        <Component key={index} />
      ))}
      <TileGroup title="To work through" entries={[...busyQueues, ...idleQueues]} />
      <TileGroup title="Records" entries={entries.filter((entry) => !entry.fetchWaitingCount)} />
    </Page>
  );
}
