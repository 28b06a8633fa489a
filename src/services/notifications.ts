import { notificationsApi } from '@rumbu/contract/api/notifications';
import { createPagedQuery } from '@rumbu/contract/react/queries';
import { callApi } from './api';

export const notificationsQuery = {
  ...createPagedQuery([notificationsApi.listNotifications.path], (cursor) =>
    callApi(notificationsApi.listNotifications, { query: { cursor } }),
  ),
  // The bell can have counted a notification that a cached page lacks.
  staleTime: 0,
};

export async function markNotificationRead(notificationId: string): Promise<void> {
  await callApi(notificationsApi.markRead, { params: { notificationId } });
}

export async function markAllNotificationsRead(): Promise<void> {
  await callApi(notificationsApi.markAllRead);
}
