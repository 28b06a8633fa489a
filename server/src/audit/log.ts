import { addCalendarDays, type Page } from '@rumbu/contract';
import type { AuditEntry, AuditQuery } from '@rumbu/contract/staff/audit';
import { sql } from 'kysely';
import { getStartOfBusinessDate } from '../clock';
import type { Database } from '../database/connection';
import { fetchPage, mapPage } from '../database/pagination';
import type { Dependencies } from '../dependencies';
import { listMatchingUserIds } from '../members/search';

const SUBJECT_USER_SQL = sql<AuditEntry['subjectUser']>`(
  select json_build_object('id', id, 'fullName', full_name, 'role', role, 'memberNumber', member_number)
  from users as subject_user where subject_user.id = audit_events.subject_user_id
)`;

export async function listAuditEntries(
  { db, settings }: Dependencies,
  query: AuditQuery,
): Promise<Page<AuditEntry>> {
  const { action, actor, subjectUserId, from, to } = query;
  const { timeZone } = settings.policy;
  let events = db
    .selectFrom('auditEvents')
    .leftJoin('users', 'users.id', 'auditEvents.actorId')
    .select([
      'auditEvents.id',
      'auditEvents.createdAt',
      'action',
      'details',
      'users.fullName as actorName',
      'users.email as actorEmail',
      SUBJECT_USER_SQL.as('subjectUser'),
    ]);
  if (action) events = events.where('action', '=', action);
  if (actor) {
    const actorIds = await listMatchingUserIds(db, actor);
    events = events.where(sql<boolean>`actor_id = any (${actorIds})`);
  }
  if (subjectUserId) events = events.where('subjectUserId', '=', subjectUserId);
  if (from) {
    events = events.where('auditEvents.createdAt', '>=', getStartOfBusinessDate(from, timeZone));
  }
  if (to) {
    const rangeEnd = getStartOfBusinessDate(addCalendarDays(to, 1), timeZone);
    events = events.where('auditEvents.createdAt', '<', rangeEnd);
  }
  const page = await fetchPage(events, query, { table: 'auditEvents' });
  return mapPage(page, (row) => ({ ...row, createdAt: row.createdAt.toISOString() }));
}

export async function listAuditActions(db: Database): Promise<string[]> {
  // A loose index scan: one index probe per distinct action, where DISTINCT would read every row.
  const { rows } = await sql<{ action: string }>`
    with recursive actions (action) as (
      select min(action) from audit_events
      union all
      select (select min(action) from audit_events where action > actions.action)
      from actions where action is not null
    )
    select action from actions where action is not null
  `.execute(db);
  return rows.map((row) => row.action);
}
