import { sql, type RawBuilder } from 'kysely';
import type { Actor } from '../auth/actor';
import type { Database } from '../database/connection';
import { NotFoundError } from '../errors';
import type { User } from './create-user';

/**
 * A condition that `actor` may see the member whose id is in `memberIdColumn`: members see
 * themselves, agents their assigned members, employers their linked members, administrators all.
 */
export function isMemberVisibleTo(actor: Actor, memberIdColumn: string): RawBuilder<boolean> {
  const memberId = sql.ref(memberIdColumn);
  switch (actor.role) {
    case 'administrator':
      return sql`true`;
    case 'member':
      return sql`${memberId} = ${actor.userId}`;
    case 'agent':
      return sql`exists (
        select from users as assigned_member
        where assigned_member.id = ${memberId} and assigned_member.agent_id = ${actor.userId}
      )`;
    case 'employer':
      return sql`exists (
        select from employer_links as active_link
        where active_link.member_id = ${memberId}
          and active_link.employer_id = ${actor.employerId}
          and active_link.ended_at is null
      )`;
  }
}

export function getVisibleMember(db: Database, actor: Actor, memberId: string): Promise<User> {
  return db
    .selectFrom('users')
    .selectAll()
    .where('id', '=', memberId)
    .where('role', '=', 'member')
    .where(isMemberVisibleTo(actor, 'users.id'))
    .executeTakeFirstOrThrow(() => new NotFoundError('member'));
}
