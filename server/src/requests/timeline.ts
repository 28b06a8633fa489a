import type { StateChange } from '@rumbu/contract/api/requests';
import type { Actor } from '../auth/actor';
import type { Database } from '../database/connection';
import type { TransactionScope } from '../dependencies';

type StoredStateChange<State extends string> = StateChange<State> & {
  requestId: string;
  actorName: string | null;
};

export async function recordStateChange(
  { db, clock }: TransactionScope,
  change: { requestId: string; state: string; actorId: string; reason?: string },
): Promise<void> {
  await db
    .insertInto('requestStateChanges')
    .values({ ...change, createdAt: clock.now() })
    .execute();
}

/** The changes of all `requestIds`, oldest first. An employer gets no names and no administrator's reasons. */
export async function listStateChanges<State extends string>(
  db: Database,
  viewer: Actor,
  requestIds: string[],
): Promise<StoredStateChange<State>[]> {
  if (requestIds.length === 0) return [];
  const rows = await db
    .selectFrom('requestStateChanges as change')
    .innerJoin('users', 'users.id', 'change.actorId')
    .select(['change.requestId', 'change.state', 'change.reason', 'change.createdAt'])
    .select(['users.role as actorRole', 'users.fullName as actorName'])
    .where('change.requestId', 'in', requestIds)
    .orderBy('change.id')
    .execute();
  const isEmployer = viewer.role === 'employer';
  return rows.map((row) => ({
    ...row,
    state: row.state as State,
    actorName: isEmployer ? null : row.actorName,
    reason: isEmployer && row.actorRole !== 'employer' ? null : row.reason,
    createdAt: row.createdAt.toISOString(),
  }));
}
