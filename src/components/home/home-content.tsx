import type { Home } from '@rumbu/contract/api/home';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { Columns } from '@/components/common/columns';
import { HomeChartCard } from '@/components/plan/home-chart-card';
import { Banner } from '@/components/ui';
import { PensionerSummary } from '@/components/withdrawals/pensioner-summary';
import { RecentWithdrawals } from '@/components/withdrawals/recent-withdrawals';
import { UnresolvedWithdrawalBanner } from '@/components/withdrawals/unresolved-withdrawal-banner';
import { ChildrenSummary } from './children-summary';
import { GettingStarted } from './getting-started';
import { PendingPaymentsNotice } from './pending-payments-notice';
import { RecentTransactions } from './recent-transactions';
import { Shortcuts, type Shortcut } from './shortcuts';
import { ValueCard } from './value-card';
import { VerificationBanners } from './verification-banners';

const STATEMENTS_SHORTCUT: Shortcut = {
  label: 'Statements',
  icon: 'file-text',
  tone: 'info',
  href: '/statements',
};

const CONTRIBUTOR_SHORTCUTS: Shortcut[] = [
  { label: 'Withdraw', icon: 'arrow-up-right', tone: 'warning', href: '/withdraw' },
  { label: 'Schedules', icon: 'repeat', tone: 'primary', href: '/schedules' },
  { label: 'Children', icon: 'smile', tone: 'success', href: '/children' },
  STATEMENTS_SHORTCUT,
];

const PENSIONER_SHORTCUTS: Shortcut[] = [
  STATEMENTS_SHORTCUT,
  { label: 'Bank account', icon: 'home', tone: 'primary', href: '/bank-account' },
  { label: 'Get help', icon: 'phone', tone: 'success', href: '/support' },
];

/** A pensioner's withdrawals have their own list, so Recent activity omits them. */
function RecentLists({ home }: { home: Home }): ReactNode {
  const withdrawals = home.pensionerSummary?.recentWithdrawals ?? [];
  if (withdrawals.length === 0)
    return <RecentTransactions transactions={home.recentTransactions} />;
  const otherTransactions = home.recentTransactions.filter(({ kind }) => kind !== 'withdrawal');
  return (
    <>
      <RecentWithdrawals withdrawals={withdrawals} />
      {otherTransactions.length > 0 && <RecentTransactions transactions={otherTransactions} />}
    </>
  );
}

export function HomeContent({ home }: { home: Home }): ReactNode {
  const { account, pensionerSummary } = home;
  if (!account) return <GettingStarted />;
  return (
    <>
      <VerificationBanners home={home} />
      <UnresolvedWithdrawalBanner />
      <PendingPaymentsNotice count={home.pendingPaymentCount} />
      {home.hasEmployerInvitation && (
        <Banner
          icon="briefcase"
          message="An employer asks to pay into your pension."
          action={{ label: 'Review', onPress: () => router.push('/employers') }}
        />
      )}
      <Columns
        start={
          <>
            {pensionerSummary && <PensionerSummary summary={pensionerSummary} />}
            <ValueCard account={account} />
            <Shortcuts shortcuts={pensionerSummary ? PENSIONER_SHORTCUTS : CONTRIBUTOR_SHORTCUTS} />
            <ChildrenSummary summary={home.children} />
          </>
        }
        end={
          <>
            <RecentLists home={home} />
            <HomeChartCard totals={home.monthlyTotals} />
          </>
        }
      />
    </>
  );
}
