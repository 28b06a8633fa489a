import { emptySchema } from '@rumbu/contract';
import { sql } from 'kysely';
import { runInTransaction, type TransactionScope } from '../../dependencies';
import { defineJob } from '../../jobs/job';
import type { Mail } from '../../mail/mailer';
import { queueBulkMail } from '../../mail/queue';
import { notifyUsers, type NewNotification } from '../../notifications/notify';

const BATCH_SIZE = 500;

interface PendingInvitation {
  email: string;
  fullName: string;
  employerName: string;
  memberId: string | null;
}

function toRegistrationMail({ email, fullName, employerName }: PendingInvitation): Mail {
  return {
    to: email,
    subject: `${employerName} invites you to a Rumbu pension`,
    text: [
      `Hello ${fullName},`,
      `${employerName} would like to pay voluntary contributions into a pension for you.`,
      'Install the Rumbu app and register with this email address. Then open More, then Employers, to read what your employer would see and decide, and to accept or decline.',
      'If you do not want this, ignore this email. Nothing is shared unless you accept.',
    ].join('\n\n'),
  };
}

function toLinkNotification(userId: string, employerName: string): NewNotification {
  return {
    userId,
    subject: 'employer',
    title: `${employerName} asks to link to your pension`,
    body: 'Open Employers in the Rumbu app to read what they would see and decide. Nothing is shared unless you accept.',
  };
}

async function sendInvitationBatch(scope: TransactionScope): Promise<number> {
  const { rows } = await sql<PendingInvitation>`
    update employees set is_invitation_pending = false
    where id = any (array(
      select id from employees where is_invitation_pending
      order by id limit ${BATCH_SIZE} for update skip locked
    ))
    returning email, full_name,
      (select name from employers where id = employees.employer_id) as employer_name,
      (
        select id from users where email = employees.email and role = 'member' and status = 'active'
      ) as member_id
  `.execute(scope.db);
  await notifyUsers(
    scope,
    rows.flatMap(({ memberId, employerName }) =>
      memberId ? toLinkNotification(memberId, employerName) : [],
    ),
  );
  await queueBulkMail(scope, rows.filter((row) => !row.memberId).map(toRegistrationMail));
  return rows.length;
}

/** Only this job checks whether an email is a member's, so no reply to an employer reveals it. */
export const sendInvitationsJob = defineJob({
  name: 'sendEmployeeInvitations',
  payloadSchema: emptySchema,
  async run(dependencies) {
    let sentCount: number;
    do {
      sentCount = await runInTransaction(dependencies, sendInvitationBatch);
    } while (sentCount === BATCH_SIZE);
  },
});
