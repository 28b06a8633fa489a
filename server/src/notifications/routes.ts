import { notificationsApi } from '@rumbu/contract/api/notifications';
import type { FastifyInstance } from 'fastify';
import type { Dependencies } from '../dependencies';
import { registerRoute } from '../http/route';
import { listNotifications, markNotificationsRead } from './inbox';

export function registerNotificationRoutes(app: FastifyInstance, { db }: Dependencies): void {
  registerRoute(app, notificationsApi.listNotifications, ({ actor, query }) =>
    listNotifications(db, actor.userId, query),
  );

  registerRoute(app, notificationsApi.markRead, async ({ actor, params }) => {
    await markNotificationsRead(db, actor.userId, params.notificationId);
    return {};
  });

  registerRoute(app, notificationsApi.markAllRead, async ({ actor }) => {
    await markNotificationsRead(db, actor.userId);
    return {};
  });
}
