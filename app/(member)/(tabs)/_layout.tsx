import { router } from 'expo-router';
import type { ReactNode } from 'react';
import type { TabDefinition } from '@/components/common/tab-bar';
import { TabNavigator } from '@/components/common/tab-navigator';
import { BellButton } from '@/components/notifications/bell-button';
import { useScreenQuery } from '@/hooks/use-screen-query';
import { homeQuery } from '@/services/home';
import { prefetchTransactions } from '@/services/transactions';

const TABS: TabDefinition[] = [
  { name: 'home', label: 'Home', icon: 'home' },
  {
    name: 'transactions',
    label: 'Transactions',
    icon: 'list',
    isPreloaded: true,
    prefetchData: prefetchTransactions,
  },
  { name: 'plan', label: 'Plan', icon: 'bar-chart-2' },
  { name: 'more', label: 'More', icon: 'menu' },
];

function MemberBellButton(): ReactNode {
  const { data: home } = useScreenQuery(homeQuery);
  return <BellButton unreadCount={home?.unreadCount} />;
}

export default function MemberTabsLayout(): ReactNode {
  return (
    <TabNavigator
      tabs={TABS}
      mainAction={{ label: 'Add Fund', onPress: () => router.push('/add-fund') }}
      topBarAction={<MemberBellButton />}
    />
  );
}
