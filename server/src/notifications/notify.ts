import type { NotificationSubject } from '@rumbu/contract/api/notifications';
import { sql } from 'kysely';
import { runInTransaction, type Dependencies, type TransactionScope } from '../dependencies';
import { createId } from '../ids';
import type { Mail } from '../mail/mailer';
import { queueBulkMail, queueMail } from '../mail/queue';

const EMAIL_BATCH_SIZE = 500;

export interface NewNotification {
  userId: string;
  title: string;
  body: string;
  subject: NotificationSubject;
  subjectId?: string;
}

interface AddressedNotification {
  email: string;
  fullName: string;
  title: string;
  body: string;
}

function toMail({ email, fullName, title, body }: AddressedNotification): Mail {
  return { to: email, subject: title, text: `Hello ${fullName},\n\n${body}` };
}

/** Adds a notification to the user's inbox and queues the matching email. */
export async function notifyUser(
  scope: TransactionScope,
  notification: NewNotification,
): Promise<void> {
  const { db, clock } = scope;
  await db
    .insertInto('notifications')
    .values({ ...notification, id: createId(), isEmailPending: false, createdAt: clock.now() })
    .execute();
  const recipient = await db
    .selectFrom('users')
    .select(['email', 'fullName'])
    .where('id', '=', notification.userId)
    .executeTakeFirstOrThrow();
  await queueMail(scope, toMail({ ...recipient, ...notification }));
}

/** Adds any number of notifications in one statement. `queueNotificationEmails` emails them. */
export async function notifyUsers(
  { db, clock }: TransactionScope,
  notifications: readonly NewNotification[],
): Promise<void> {
  await sql`
    insert into notifications (user_id, title, body, subject, subject_id, created_at)
    select *, ${clock.now()} from json_to_recordset(${JSON.stringify(notifications)})
      as input ("userId" uuid, title text, body text, subject text, "subjectId" uuid)
  `.execute(db);
}

async function queueEmailBatch(scope: TransactionScope): Promise<number> {
  const { rows } = await sql<AddressedNotification>`
    with pending as materialized (
      select id from notifications where is_email_pending
      order by created_at limit ${EMAIL_BATCH_SIZE} for update skip locked
    )
    update notifications set is_email_pending = false
    from pending, users
    where notifications.id = pending.id and users.id = notifications.user_id
    returning users.email, users.full_name, notifications.title, notifications.body
  `.execute(scope.db);
  await queueBulkMail(scope, rows.map(toMail));
  return rows.length;
}

export async function queueNotificationEmails(dependencies: Dependencies): Promise<void> {
  let queuedCount: number;
  do {
    queuedCount = await runInTransaction(dependencies, queueEmailBatch);
  } while (queuedCount === EMAIL_BATCH_SIZE);
}
