import type { Notification } from '@rumbu/contract/api/notifications';
import { useMutation } from '@tanstack/react-query';
import { format } from 'date-fns/format';
import type { ReactNode } from 'react';
import { Row, Text } from '@/components/ui';
import { invalidateServerData } from '@/config/query-client';
import { useAmountMask } from '@/hooks/use-amount-mask';
import { markNotificationRead } from '@/services/notifications';
import { openRoute } from '@/utils/navigation';
import { getNotificationHref, NOTIFICATION_SUBJECTS } from './subjects';

export function NotificationRow({ notification }: { notification: Notification }): ReactNode {
  const { id, title, body, subject, isRead, createdAt } = notification;
  const { icon, tone } = NOTIFICATION_SUBJECTS[subject];
  const maskAmounts = useAmountMask();
  // A failure needs no message: the row stays unread.
  const { mutate: markRead } = useMutation({
    mutationFn: markNotificationRead,
    onSuccess: invalidateServerData,
  });

  function openSubject(): void {
    if (!isRead) markRead(id);
    openRoute(getNotificationHref(notification));
  }

  const time = format(createdAt, 'HH:mm');
  return (
    <Row
      icon={icon}
      tone={tone}
      title={maskAmounts(title)}
      subtitle={maskAmounts(body)}
      trailing={false}
      isHighlighted={!isRead}
      onPress={openSubject}
    >
      <Text variant="small" tone={isRead ? 'muted' : 'primary'}>
        {isRead ? time : `New · ${time}`}
      </Text>
    </Row>
  );
}
