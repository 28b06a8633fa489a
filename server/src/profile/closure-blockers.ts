import type { ClosureBlocker } from '@rumbu/contract/api/closure';
import { sql, type RawBuilder } from 'kysely';
import type { Database } from '../database/connection';
import { selectOpenShortfalls } from '../ledger/shortfalls';
import { IS_PAYMENT_PENDING } from '../payments/pending';
import { selectOpenTransfers } from '../transfers/queries';
import { selectOpenWithdrawals } from '../withdrawals/queries';

/** Each subquery returns a row while its blocker applies to the member `users.id`. */
const BLOCKER_SUBQUERIES: Record<ClosureBlocker, RawBuilder<unknown>> = {
  ownFunds: sql`
    select from account_values
    where owner_user_id = users.id and child_id is null and total_value > 0`,
  childFunds: sql`
    select from account_values
    where owner_user_id = users.id and child_id is not null and total_value > 0`,
  payment: sql`select from payments where user_id = users.id and ${IS_PAYMENT_PENDING}`,
  agentPayment: sql`select from agent_contributions where member_id = users.id and state = 'held'`,
  employerPayment: sql`
    select from accounts
    join remittance_rows on remittance_rows.account_id = accounts.id
    join remittances on remittances.id = remittance_rows.remittance_id
    where owner_user_id = users.id and state = 'awaitingPayment'`,
  withdrawal: selectOpenWithdrawals(sql.ref('users.id')),
  transfer: selectOpenTransfers(sql.ref('users.id')),
  handover: sql`
    select from child_handovers join children on children.id = child_handovers.child_id
    where state = 'requested' and parent_user_id = users.id
    union all
    select from child_handovers where state = 'requested' and recipient_user_id = users.id`,
  shortfall: selectOpenShortfalls(sql.ref('users.id')),
};

/**
 * The blockers of the member `users.id`, as one expression, so that a queue needs no query per row.
 * OFFSET 0 stops the planner from reading every member's open requests into a hash table.
 */
export const CLOSURE_BLOCKERS = sql<ClosureBlocker[]>`array_remove(array[${sql.join(
  Object.entries(BLOCKER_SUBQUERIES).map(
    ([blocker, subquery]) =>
      sql`case when exists (${subquery} offset 0) then ${sql.lit(blocker)} end`,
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
