import type { NotificationSubject } from '@rumbu/contract/api/notifications';
import type { Generated } from 'kysely';

export interface NotificationTable {
  id: Generated<string>;
  userId: string;
  title: string;
  body: string;
  subject: NotificationSubject;
  subjectId: string | null;
  isRead: Generated<boolean>;
  /** True by default: `queueNotificationEmails` then emails the row within a minute. */
  isEmailPending: Generated<boolean>;
  createdAt: Date;
}

declare module '../database/tables' {
  interface Tables {
    notifications: NotificationTable;
  }
}
