import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { TabNavigator } from '@/components/common/tab-navigator';
import { BellButton } from '@/components/notifications/bell-button';
import { useDashboard, useQueueCounts } from '@/hooks/use-agent-data';

export default function AgentTabsLayout(): ReactNode {
  const { data: dashboard } = useDashboard();
  const { unsent: unsentCount } = useQueueCounts();
  return (
    <TabNavigator
      tabs={[
        { name: 'dashboard', label: 'Dashboard', icon: 'home' },
        { name: 'members', label: 'Members', icon: 'users' },
        { name: 'queue', label: 'Queue', icon: 'upload-cloud', badgeCount: unsentCount },
        { name: 'agent-more', label: 'More', icon: 'menu' },
      ]}
      mainAction={{ label: 'Record', onPress: () => router.push('/record-contribution') }}
      topBarAction={<BellButton unreadCount={dashboard?.unreadCount} />}
    />
  );
}
