import * as z from 'zod';
import { defineEndpoint } from '../endpoint';
import {
  createPageSchema,
  emptySchema,
  idSchema,
  instantSchema,
  pageQuerySchema,
} from '../schemas';

/** What a notification is about. With `subjectId`, it selects the screen that a tap opens. */
export const notificationSubjectSchema = z.enum([
  'transaction',
  'payment',
  'kyc',
  'bankAccount',
  'withdrawal',
  'transfer',
  'schedule',
  'child',
  'referral',
  'employer',
  'security',
  'profile',
  'closure',
  'agentMember',
  'agentKyc',
  'commission',
]);
export type NotificationSubject = z.infer<typeof notificationSubjectSchema>;

export const notificationSchema = z.object({
  id: idSchema,
  title: z.string(),
  body: z.string(),
  subject: notificationSubjectSchema,
  subjectId: idSchema.nullable(),
  isRead: z.boolean(),
  createdAt: instantSchema,
});
export type Notification = z.infer<typeof notificationSchema>;

const access = ['member', 'agent'] as const;

export const notificationsApi = {
  listNotifications: defineEndpoint({
    method: 'GET',
    path: '/notifications',
    summary: 'List notifications, newest first',
    access,
    query: pageQuerySchema,
    response: createPageSchema(notificationSchema).extend({ unreadCount: z.number() }),
  }),
  markRead: defineEndpoint({
    method: 'POST',
    path: '/notifications/:notificationId/read',
    summary: 'Mark one notification as read',
    access,
    params: z.object({ notificationId: idSchema }),
    response: emptySchema,
  }),
  markAllRead: defineEndpoint({
    method: 'POST',
    path: '/notifications/read',
    summary: 'Mark every notification as read',
    access,
    response: emptySchema,
  }),
};
