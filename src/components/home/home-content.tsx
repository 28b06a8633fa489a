import type { Home } from '@rumbu/contract/api/home';
import type { ReactNode } from 'react';
import { Columns } from '@/components/common/columns';
import { HomeChartCard } from '@/components/plan/home-chart-card';
import { ChildrenSummary } from './children-summary';
import { GettingStarted } from './getting-started';
import { RecentTransactions } from './recent-transactions';
import { Shortcuts, type Shortcut } from './shortcuts';
import { ValueCard } from './value-card';
import { VerificationBanners } from './verification-banners';

const SHORTCUTS: Shortcut[] = [
  { label: 'Withdraw', icon: 'arrow-up-right', tone: 'warning', href: '/withdraw' },
  { label: 'Schedules', icon: 'repeat', tone: 'primary', href: '/schedules' },
  { label: 'Children', icon: 'smile', tone: 'success', href: '/children' },
  { label: 'Statements', icon: 'file-text', tone: 'info', href: '/statements' },
];

export function HomeContent({ home }: { home: Home }): ReactNode {
  if (!home.account) return <GettingStarted />;
  return (
    <>
      <VerificationBanners home={home} />
      <Columns
        start={
          <>
            <ValueCard account={home.account} />
            <Shortcuts shortcuts={SHORTCUTS} />
            <ChildrenSummary summary={home.children} />
          </>
        }
        end={
          <>
            <RecentTransactions transactions={home.recentTransactions} />
            <HomeChartCard totals={home.monthlyTotals} />
          </>
        }
      />
    </>
  );
}
