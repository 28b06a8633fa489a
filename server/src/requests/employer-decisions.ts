import { REINSTATEMENT_WINDOW_DAYS } from '@rumbu/contract/staff/requests';
import { addDays } from 'date-fns';
import { sql, type RawBuilder } from 'kysely';
import type { Actor } from '../auth/actor';
import { isMemberVisibleTo } from '../users/visibility';
import type { RequestColumns, RequestTableName } from './tables';

/**
 * A condition that `actor` may see a request. An employer sees a linked member's undecided requests
 * and those that it decided, never the rest of the member's history.
 */
export function isRequestVisibleTo(
  actor: Actor,
  table: RequestTableName,
  undecidedStates: readonly string[],
): RawBuilder<boolean> {
  const isMemberVisible = isMemberVisibleTo(actor, `${table}.memberId`);
  if (actor.role !== 'employer') return isMemberVisible;
  return sql`${isMemberVisible} and (
    ${sql.ref(`${table}.state`)} in (${sql.join(undecidedStates)})
    or ${sql.ref(`${table}.decidingEmployerId`)} = ${actor.employerId}
  )`;
}

/** Whether the member has made a later request of the same kind. */
export function hasLaterRequest(table: RequestTableName): RawBuilder<boolean> {
  const request = sql.table(table);
  return sql`exists (
    select from ${request} as later
    where later.member_id = ${request}.member_id
      and (later.created_at, later.id) > (${request}.created_at, ${request}.id)
  )`;
}

/** An old or superseded request may no longer be what the member wants, so it stays rejected. */
export function canReinstateRequest(
  request: Pick<RequestColumns, 'employerRejectedAt'> & { isSuperseded: boolean },
  now: Date,
): boolean {
  const { employerRejectedAt, isSuperseded } = request;
  if (employerRejectedAt === null || isSuperseded) return false;
  return now < addDays(employerRejectedAt, REINSTATEMENT_WINDOW_DAYS);
}

/** The columns to set when `actor` moves a request to `state`. */
export function getEmployerDecisionColumns(
  actor: Actor,
  state: string,
  now: Date,
): Partial<RequestColumns> {
  if (actor.role !== 'employer' || state === 'underReview') return { employerRejectedAt: null };
  return {
    decidingEmployerId: actor.employerId,
    employerRejectedAt: state === 'rejected' ? now : null,
  };
}
