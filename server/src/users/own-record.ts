import type { Actor } from '../auth/actor';
import type { Database } from '../database/connection';
import { ForbiddenError } from '../errors';

/** A member of staff can also be a member, under the same email. */
export async function assertNotOwnRecord(
  db: Database,
  actor: Actor,
  memberId: string,
): Promise<void> {
  const ownMembership = await db
    .selectFrom('users as staff')
    .innerJoin('users as member', 'member.email', 'staff.email')
    .select('member.id')
    .where('staff.id', '=', actor.userId)
    .where('member.id', '=', memberId)
    .executeTakeFirst();
  if (!ownMembership) return;
  throw new ForbiddenError('This is your own membership. Someone else must decide it.');
}
