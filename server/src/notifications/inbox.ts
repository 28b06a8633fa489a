import type { Page, PageQuery } from '@rumbu/contract';
import type { Notification } from '@rumbu/contract/api/notifications';
import type { Database } from '../database/connection';
import { fetchPage, mapPage } from '../database/pagination';

export async function listNotifications(
  db: Database,
  userId: string,
  pageQuery: PageQuery,
): Promise<Page<Notification> & { unreadCount: number }> {
  const ownNotifications = db.selectFrom('notifications').where('userId', '=', userId);
  const page = await fetchPage(ownNotifications.selectAll(), pageQuery, { table: 'notifications' });
  const { unreadCount } = await ownNotifications
    .select(({ fn }) => fn.countAll<number>().as('unreadCount'))
    .where('isRead', '=', false)
    .executeTakeFirstOrThrow();
  return {
    ...mapPage(page, (row) => ({ ...row, createdAt: row.createdAt.toISOString() })),
    unreadCount,
  };
}

/** Marks one notification as read, or all of them when `notificationId` is omitted. */
export async function markNotificationsRead(
  db: Database,
  userId: string,
  notificationId?: string,
): Promise<void> {
  let update = db
    .updateTable('notifications')
    .set({ isRead: true })
    .where('userId', '=', userId)
    .where('isRead', '=', false);
  if (notificationId) update = update.where('id', '=', notificationId);
  await update.execute();
}
