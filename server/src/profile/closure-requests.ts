import type { ClosureStatus } from '@rumbu/contract/api/closure';
import { secondsInDay } from 'date-fns/constants';
import type { Database } from '../database/connection';
import { runInTransaction, type Dependencies } from '../dependencies';
import { createId } from '../ids';
import { notifyUser } from '../notifications/notify';
import { enforceRateLimit } from '../security/rate-limit';
import { listClosureBlockers } from './closure-blockers';

const MAX_REQUESTS_PER_DAY = 10;

export async function getClosureStatus(db: Database, memberId: string): Promise<ClosureStatus> {
  const request = await db
    .selectFrom('closureRequests')
    .selectAll()
    .where('memberId', '=', memberId)
    .orderBy('createdAt', 'desc')
    .orderBy('id', 'desc')
    .limit(1)
    .executeTakeFirst();
  return {
    latestRequest: request ? { ...request, createdAt: request.createdAt.toISOString() } : null,
    blockers: await listClosureBlockers(db, memberId),
  };
}

/** Does nothing while the member has an open request, so a retry is safe. */
export async function requestClosure(
  dependencies: Dependencies,
  memberId: string,
  reason: string,
): Promise<void> {
  await enforceRateLimit(dependencies, {
    key: `closure:${memberId}`,
    maxAttempts: MAX_REQUESTS_PER_DAY,
    windowSeconds: secondsInDay,
  });
  await runInTransaction(dependencies, async (scope) => {
    const inserted = await scope.db
      .insertInto('closureRequests')
      .values({ id: createId(), memberId, reason: reason || null, createdAt: scope.clock.now() })
      .onConflict((conflict) => conflict.doNothing())
      .returning('id')
      .executeTakeFirst();
    if (!inserted) return;
    await notifyUser(scope, {
      userId: memberId,
      subject: 'closure',
      title: 'You asked to close your account',
      body: 'We will close it once it is empty. You can cancel in the app until then. If this was not you, contact us at once.',
    });
  });
}

export async function cancelClosure({ db, clock }: Dependencies, memberId: string): Promise<void> {
  await db
    .updateTable('closureRequests')
    .set({ state: 'cancelled', resolvedAt: clock.now() })
    .where('memberId', '=', memberId)
    .where('state', '=', 'open')
    .execute();
}
