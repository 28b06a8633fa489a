import { SCHEDULE_RETRY_HOURS } from '@rumbu/contract/api/schedules';
import { subHours } from 'date-fns';
import { getToday } from '../clock';
import type { Dependencies } from '../dependencies';
import { SWEEP_ROW_LIMIT, sweepRows } from '../payments/sweep-rows';
import { chargeSchedule } from './charging';
import { pauseSchedulesAndNotify } from './pausing';
import type { ScheduleRecord } from './tables';

const RETRY_FAILED_REASON = 'Two attempts to charge the card failed. Check the card, then resume.';

/** Frees the schedules whose charge succeeded, and pauses those whose retry failed. */
async function applyChargeOutcomes(dependencies: Dependencies): Promise<void> {
  const { db } = dependencies;
  // Locked rows are skipped, so two workers that update many schedules cannot deadlock.
  const openSchedules = db
    .selectFrom('schedules')
    .innerJoin('payments', 'payments.id', 'schedules.openPaymentId')
    .select('schedules.id')
    .where('schedules.state', '=', 'active')
    .where('schedules.openPaymentId', 'is not', null)
    .forNoKeyUpdate('schedules')
    .skipLocked();
  await db
    .updateTable('schedules')
    .set({ openPaymentId: null })
    .where('id', 'in', openSchedules.where('status', '=', 'succeeded'))
    .execute();
  const failedTwice = openSchedules.where('status', '=', 'failed').where('isRetry', '=', true);
  await pauseSchedulesAndNotify(
    dependencies,
    (eb) => eb('id', 'in', failedTwice),
    RETRY_FAILED_REASON,
  );
}

async function listDueSchedules(
  { db, clock }: Dependencies,
  today: string,
): Promise<ScheduleRecord[]> {
  const activeSchedules = db
    .selectFrom('schedules')
    .selectAll('schedules')
    .where('state', '=', 'active')
    .limit(SWEEP_ROW_LIMIT);
  const dueRetries = await activeSchedules
    .innerJoin('payments', 'payments.id', 'schedules.openPaymentId')
    .where('openPaymentId', 'is not', null)
    .where('payments.status', '=', 'failed')
    .where('payments.isRetry', '=', false)
    .where('payments.createdAt', '<=', subHours(clock.now(), SCHEDULE_RETRY_HOURS))
    .execute();
  const dueRuns = await activeSchedules
    .where('openPaymentId', 'is', null)
    .where('nextRunDate', '<=', today)
    .orderBy('nextRunDate')
    .execute();
  return [...dueRuns, ...dueRetries];
}

export async function chargeDueSchedules(dependencies: Dependencies): Promise<void> {
  await applyChargeOutcomes(dependencies);
  const today = getToday(dependencies);
  const schedules = await listDueSchedules(dependencies, today);
  if (schedules.length === 0) return;
  await sweepRows(dependencies.logger, schedules, (schedule) =>
    chargeSchedule(dependencies, schedule, today),
  );
  await applyChargeOutcomes(dependencies);
}
