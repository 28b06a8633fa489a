import type { ClosureBlocker } from '@rumbu/contract/api/closure';
import { OPEN_TRANSFER_STATES } from '@rumbu/contract/api/transfers';
import { sql, type RawBuilder } from 'kysely';
import type { Database } from '../database/connection';

/** Each subquery returns a row while its blocker applies to the member `users.id`. */
const BLOCKER_SUBQUERIES: Record<ClosureBlocker, RawBuilder<unknown>> = {
  ownFunds: sql`
    select from account_values
    where owner_user_id = users.id and child_id is null and total_value > 0`,
  childFunds: sql`
    select from account_values
    where owner_user_id = users.id and child_id is not null and total_value > 0`,
  payment: sql`
    select from payments where user_id = users.id and status in ('awaitingCard', 'processing')`,
  withdrawal: sql`
    select from withdrawals where member_id = users.id and state in ('submitted', 'processing')`,
  transfer: sql`
    select from pfa_transfers where member_id = users.id and state = any(${OPEN_TRANSFER_STATES})`,
  shortfall: sql`
    select from shortfalls join accounts on accounts.id = shortfalls.account_id
    where owner_user_id = users.id and shortfalls.resolved_at is null`,
};

/** The blockers of the member `users.id`, as one expression, so that a queue needs no query per row. */
export const CLOSURE_BLOCKERS = sql<ClosureBlocker[]>`array_remove(array[${sql.join(
  Object.entries(BLOCKER_SUBQUERIES).map(
    ([blocker, subquery]) => sql`case when exists (${subquery}) then ${sql.lit(blocker)} end`,
  ),
)}], null)`;

export async function listClosureBlockers(
  db: Database,
  memberId: string,
): Promise<ClosureBlocker[]> {
  const { blockers } = await db
    .selectFrom('users')
    .select(CLOSURE_BLOCKERS.as('blockers'))
    .where('id', '=', memberId)
    .executeTakeFirstOrThrow();
  return blockers;
}
