import {
  calculateNextRunDate,
  findStartDateError,
  type ScheduleInput,
} from '@rumbu/contract/api/schedules';
import type { Updateable } from 'kysely';
import { getToday } from '../clock';
import type { Database } from '../database/connection';
import type { TransactionScope } from '../dependencies';
import { NotFoundError, RefusalError } from '../errors';
import { findSavedCard, getSavedCard } from '../payments/cards';
import { assertAccountFundable } from '../payments/funding-rules';
import { getPayment } from '../payments/records';
import { listSchedules } from './list-schedules';
import type { ScheduleRecord, ScheduleTable } from './tables';

const MAX_SCHEDULES = 20;

export interface ScheduleKey {
  userId: string;
  id: string;
}

/** Lock order: the account, the card, then the schedule. */
function lockSchedule(db: Database, scheduleId: string): Promise<ScheduleRecord | undefined> {
  return db
    .selectFrom('schedules')
    .selectAll()
    .where('id', '=', scheduleId)
    .forNoKeyUpdate()
    .executeTakeFirst();
}

async function updateSchedule(
  db: Database,
  key: ScheduleKey,
  changes: Updateable<ScheduleTable>,
): Promise<void> {
  await db
    .updateTable('schedules')
    .set(changes)
    .where((eb) => eb.and(key))
    // Deleting again succeeds, so that a request whose reply was lost can be retried.
    .$if(changes.state !== 'deleted', (update) => update.where('state', '<>', 'deleted'))
    .returning('id')
    .executeTakeFirstOrThrow(() => new NotFoundError('schedule'));
}

/** The open payment's id unless it failed. Storing the result cancels a retry that is waiting. */
async function findUnfailedPaymentId(
  db: Database,
  { openPaymentId }: ScheduleRecord,
): Promise<string | null> {
  if (!openPaymentId) return null;
  const { status } = await getPayment(db, openPaymentId);
  return status === 'failed' ? null : openPaymentId;
}

/** Creates the schedule, or changes it when its id exists. A paused schedule stays paused. */
export async function saveSchedule(
  scope: TransactionScope,
  key: ScheduleKey,
  input: ScheduleInput,
): Promise<void> {
  const { db, clock } = scope;
  await assertAccountFundable(scope, key.userId, input.accountId);
  await getSavedCard(db, key.userId, input.cardId);
  const stored = await lockSchedule(db, key.id);
  if (stored && stored.userId !== key.userId) throw new NotFoundError('schedule');

  const today = getToday(scope);
  const startDateError = findStartDateError(input.startDate, today, stored);
  if (startDateError) {
    throw new RefusalError('invalid_start_date', startDateError, { field: 'startDate' });
  }
  const { prepaidRunDate, ...details } = input;
  const nextRunDate = calculateNextRunDate(input, today, stored);
  const values = { ...details, nextRunDate, lastRunDate: prepaidRunDate ?? stored?.lastRunDate };
  if (stored) {
    const openPaymentId = prepaidRunDate
      ? await findUnfailedPaymentId(db, stored)
      : stored.openPaymentId;
    return updateSchedule(db, key, { ...values, openPaymentId, pauseReason: null });
  }

  if ((await listSchedules(db, key.userId)).length >= MAX_SCHEDULES) {
    const message = `You can have up to ${MAX_SCHEDULES} schedules. Delete one to add another.`;
    throw new RefusalError('too_many_schedules', message);
  }
  await db
    .insertInto('schedules')
    .values({ ...values, ...key, createdAt: clock.now() })
    .execute();
}

export function pauseSchedule(db: Database, key: ScheduleKey): Promise<void> {
  return updateSchedule(db, key, { state: 'paused' });
}

export function deleteSchedule(db: Database, key: ScheduleKey): Promise<void> {
  return updateSchedule(db, key, { state: 'deleted' });
}

/** Resumes from the next run date. Missed periods and a pending retry are not charged. */
export async function resumeSchedule(scope: TransactionScope, key: ScheduleKey): Promise<void> {
  const { db } = scope;
  const { accountId, cardId } = await db
    .selectFrom('schedules')
    .select(['accountId', 'cardId'])
    .where((eb) => eb.and(key))
    .executeTakeFirstOrThrow(() => new NotFoundError('schedule'));
  await assertAccountFundable(scope, key.userId, accountId);
  if (!(await findSavedCard(db, key.userId, cardId))) {
    throw new RefusalError('card_removed', 'Edit this schedule to choose another card first.');
  }
  const schedule = await lockSchedule(db, key.id);
  if (!schedule || schedule.state === 'active') return;

  await updateSchedule(db, key, {
    state: 'active',
    pauseReason: null,
    nextRunDate: calculateNextRunDate(schedule, getToday(scope), schedule),
    openPaymentId: await findUnfailedPaymentId(db, schedule),
  });
}
