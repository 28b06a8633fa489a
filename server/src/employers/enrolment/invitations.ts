import { normalizeForSearch } from '@rumbu/contract';
import type { EmployeeDetails, EnrolmentPreview } from '@rumbu/contract/staff/employees';
import { PREVIEW_ROW_COUNT } from '@rumbu/contract/staff/spreadsheets';
import { differenceInHours } from 'date-fns';
import { sql, type Selectable } from 'kysely';
import { recordAuditEvent } from '../../audit/record';
import type { Actor } from '../../auth/actor';
import type { Database } from '../../database/connection';
import type { TransactionScope } from '../../dependencies';
import { ConflictError, NotFoundError, RefusalError } from '../../errors';
import { createId } from '../../ids';
import { notifyUser } from '../../notifications/notify';
import { getEmployerId } from '../access';
import { endLink } from '../links';
import type { EmployeeTable } from '../tables';
import { sendInvitationsJob } from './invitation-job';
import { readStaffFile } from './staff-file';

const REINVITATION_INTERVAL_HOURS = 24;

export async function previewEnrolment(
  db: Database,
  employerId: string,
  bytes: Uint8Array,
): Promise<EnrolmentPreview> {
  const { records, ...report } = await readStaffFile(bytes);
  const listed = await db
    .selectFrom('employees')
    .select('email')
    .where('employerId', '=', employerId)
    .execute();
  const listedEmails = new Set(listed.map(({ email }) => email));
  const newRecords = records.filter(({ email }) => !listedEmails.has(email));
  return {
    ...report,
    newCount: newRecords.length,
    alreadyListedCount: records.length - newRecords.length,
    firstRows: newRecords.slice(0, PREVIEW_ROW_COUNT),
  };
}

/** Lists and invites each person who is not yet listed. Returns how many that was. */
export async function inviteEmployees(
  scope: TransactionScope,
  actor: Actor,
  people: readonly EmployeeDetails[],
): Promise<number> {
  const employerId = getEmployerId(actor);
  const now = scope.clock.now();
  const rows = people.map((person) => ({
    ...person,
    id: createId(),
    searchName: normalizeForSearch(person.fullName),
  }));
  const { numAffectedRows } = await sql`
    insert into employees (id, email, full_name, search_name, phone, employer_id, invited_at, created_at)
    select *, ${employerId}, ${now}, ${now} from json_to_recordset(${JSON.stringify(rows)})
      as input (id uuid, email text, "fullName" text, "searchName" text, phone text)
    -- A fixed order keeps two concurrent uploads from deadlocking.
    order by email
    on conflict on constraint employees_email_key do nothing
  `.execute(scope.db);
  const invitedCount = Number(numAffectedRows);
  if (invitedCount === 0) return 0;
  await sendInvitationsJob.enqueue(scope.db, {});
  await recordAuditEvent(scope, {
    actorId: actor.userId,
    action: 'employees.invited',
    subjectId: employerId,
    details: { count: String(invitedCount) },
  });
  return invitedCount;
}

function lockEmployee(
  { db }: TransactionScope,
  actor: Actor,
  employeeId: string,
): Promise<Selectable<EmployeeTable>> {
  return db
    .selectFrom('employees')
    .selectAll()
    .where('id', '=', employeeId)
    .where('employerId', '=', getEmployerId(actor))
    .forUpdate()
    .executeTakeFirstOrThrow(() => new NotFoundError('person'));
}

export async function reinviteEmployee(
  scope: TransactionScope,
  actor: Actor,
  employeeId: string,
): Promise<void> {
  const { db, clock } = scope;
  const { fullName, linkId, invitedAt } = await lockEmployee(scope, actor, employeeId);
  const activeLink = await db
    .selectFrom('employerLinks')
    .select('id')
    .where('id', '=', linkId)
    .where('endedAt', 'is', null)
    .executeTakeFirst();
  if (activeLink) throw new ConflictError('already_linked', `${fullName} is already linked.`);
  if (differenceInHours(clock.now(), invitedAt) < REINVITATION_INTERVAL_HOURS) {
    const message = `${fullName} was invited less than a day ago. Try again tomorrow.`;
    throw new RefusalError('invited_recently', message);
  }
  await db
    .updateTable('employees')
    .set({ linkId: null, isDeclined: false, isInvitationPending: true, invitedAt: clock.now() })
    .where('id', '=', employeeId)
    .execute();
  await sendInvitationsJob.enqueue(db, {});
}

export async function removeEmployee(
  scope: TransactionScope,
  actor: Actor,
  employeeId: string,
): Promise<void> {
  const { email, linkId } = await lockEmployee(scope, actor, employeeId);
  await scope.db.deleteFrom('employees').where('id', '=', employeeId).execute();
  await recordAuditEvent(scope, {
    actorId: actor.userId,
    action: 'employee.removed',
    subjectId: employeeId,
    details: { email },
  });
  const endedLink = linkId && (await endLink(scope, actor.userId, linkId));
  if (!endedLink) return;
  await notifyUser(scope, {
    userId: endedLink.memberId,
    subject: 'employer',
    title: `${endedLink.employerName} has ended its link`,
    body: 'They can no longer see or decide anything about your pension. Everything that they paid stays yours.',
  });
}
