import { formatNaira } from '@rumbu/contract';
import type { ExpressionOrFactory, SqlBool } from 'kysely';
import type { Tables } from '../database/tables';
import { runInTransaction, type Dependencies, type TransactionScope } from '../dependencies';
import { notifyUsers } from '../notifications/notify';
import type { ScheduleRecord } from './tables';

type ScheduleFilter = ExpressionOrFactory<Tables, 'schedules', SqlBool>;

function pauseSchedules(
  { db }: TransactionScope,
  filter: ScheduleFilter,
  pauseReason: string,
): Promise<ScheduleRecord[]> {
  return db
    .updateTable('schedules')
    .set({ state: 'paused', pauseReason })
    .where('state', '=', 'active')
    .where(filter)
    .returningAll()
    .execute();
}

/** `reason` is a sentence that each schedule shows. The caller notifies the member. */
export async function pauseAccountSchedules(
  scope: TransactionScope,
  accountId: string,
  reason: string,
): Promise<void> {
  await pauseSchedules(scope, (eb) => eb('accountId', '=', accountId), reason);
}

export async function pauseCardSchedules(scope: TransactionScope, cardId: string): Promise<void> {
  const reason = 'Its card was removed. Edit it to choose another card.';
  await pauseSchedules(scope, (eb) => eb('cardId', '=', cardId), reason);
}

export function pauseSchedulesAndNotify(
  dependencies: Dependencies,
  filter: ScheduleFilter,
  reason: string,
): Promise<void> {
  return runInTransaction(dependencies, async (scope) => {
    const schedules = await pauseSchedules(scope, filter, reason);
    await notifyUsers(
      scope,
      schedules.map(({ id, userId, frequency, amount }) => ({
        userId,
        subject: 'schedule',
        subjectId: id,
        title: 'Your schedule is paused',
        body: `Your ${frequency} contribution of ${formatNaira(amount)} is paused. ${reason}`,
      })),
    );
  });
}
