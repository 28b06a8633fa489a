import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { CountBadge } from '@/components/common/count-badge';
import { IconButton } from '@/components/ui';

export function BellButton({ unreadCount = 0 }: { unreadCount?: number }): ReactNode {
  return (
    <View>
      <IconButton
        icon="bell"
        label={unreadCount > 0 ? `Notifications, ${unreadCount} unread` : 'Notifications'}
        onPress={() => router.push('/notifications')}
      />
      <CountBadge count={unreadCount} />
    </View>
  );
}
