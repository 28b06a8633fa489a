import { useMutation } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { PagedList } from '@/components/common/paged-list';
import { Screen } from '@/components/common/screen';
import { NotificationRow } from '@/components/notifications/notification-row';
import { Button, ErrorBanner, Inline, MessageView, StatusLabel } from '@/components/ui';
import { invalidateServerData } from '@/config/query-client';
import { usePagedScreenQuery } from '@/hooks/use-screen-query';
import { markAllNotificationsRead, notificationsQuery } from '@/services/notifications';
import { formatDayTitle } from '@/utils/day-title';

export default function NotificationsScreen(): ReactNode {
  const query = usePagedScreenQuery(notificationsQuery);
  const {
    mutate: markAllRead,
    error,
    isPending,
  } = useMutation({
    mutationFn: markAllNotificationsRead,
    onSuccess: invalidateServerData,
  });
  const unreadCount = query.data?.pages[0]?.unreadCount ?? 0;
  const header = unreadCount > 0 && (
    <>
      <Inline justify="space-between">
        <StatusLabel label={`${unreadCount} unread`} tone="primary" />
        <Button
          label="Mark all as read"
          icon="check"
          variant="text"
          isBusy={isPending}
          onPress={markAllRead}
        />
      </Inline>
      <ErrorBanner error={error} onRetry={markAllRead} />
    </>
  );
  return (
    <Screen overline="Inbox" title="Notifications" isScrollable={false}>
      <PagedList
        query={query}
        header={header}
        getGroupTitle={(notification) => formatDayTitle(notification.createdAt)}
        renderRow={(notification) => <NotificationRow notification={notification} />}
        empty={
          <MessageView
            icon="bell"
            title="No notifications yet"
            message="News of payments, decisions and security appears here, and goes to your email too."
          />
        }
      />
    </Screen>
  );
}
