import { nextScheduledRun } from '@rumbu/contract';
import { definePreparedStatement } from '../database/prepared';
import { runInTransaction, type Dependencies, type TransactionScope } from '../dependencies';
import { RefusalError } from '../errors';
import { createId } from '../ids';
import { findSavedCard } from '../payments/cards';
import type { StoredPayment } from '../payments/create-payment';
import { assertAccountFundable } from '../payments/funding-rules';
import { getPayment, insertPayment } from '../payments/records';
import { syncPayment } from '../payments/settlement';
import { submitPayment } from '../payments/submission';
import { pauseSchedulesAndNotify } from './pausing';
import type { ScheduleRecord } from './tables';

/** A compare-and-set: it matches no row once another worker or the member has changed the schedule. */
const claimRun = definePreparedStatement<
  ScheduleRecord & { paymentId: string; today: string; followingRunDate: string },
  { id: string }
>(
  'claim_schedule_run',
  `update schedules
   set open_payment_id = $paymentId, last_run_date = $today, next_run_date = $followingRunDate
   where id = $id
     and (state, open_payment_id, next_run_date, account_id, card_id, type, amount, frequency, start_date)
       is not distinct from
       ('active', $openPaymentId, $nextRunDate, $accountId, $cardId, $type, $amount, $frequency, $startDate)
   returning id`,
);

/** Moves the schedule past today, so that all the periods missed in an outage make one charge. */
async function storeScheduledPayment(
  scope: TransactionScope,
  schedule: ScheduleRecord,
  today: string,
): Promise<StoredPayment | null> {
  const { userId, accountId, type, amount } = schedule;
  await assertAccountFundable(scope, userId, accountId);
  const card = await findSavedCard(scope.db, userId, schedule.cardId);
  if (!card) return null;

  const paymentId = createId();
  const followingRunDate = nextScheduledRun({ ...schedule, after: today });
  const [claim] = await claimRun(scope.db, { ...schedule, paymentId, today, followingRunDate });
  if (!claim) return null;

  const isRetry = schedule.openPaymentId !== null;
  const run = { scheduleId: schedule.id, scheduleRunDate: today, isRetry };
  const details = { ...run, id: paymentId, userId, accountId, type, amount };
  return { card, payment: await insertPayment(scope, details, card) };
}

async function isStillFailed(dependencies: Dependencies, paymentId: string): Promise<boolean> {
  const payment = await syncPayment(dependencies, await getPayment(dependencies.db, paymentId));
  return payment.status === 'failed';
}

/** Charges a due schedule, or retries its failed charge after looking that up again. */
export async function chargeSchedule(
  dependencies: Dependencies,
  schedule: ScheduleRecord,
  today: string,
): Promise<void> {
  const { openPaymentId } = schedule;
  if (openPaymentId && !(await isStillFailed(dependencies, openPaymentId))) return;
  try {
    const stored = await runInTransaction(dependencies, (scope) =>
      storeScheduledPayment(scope, schedule, today),
    );
    if (stored) await submitPayment(dependencies, stored.payment, stored.card);
  } catch (error) {
    if (!(error instanceof RefusalError)) throw error;
    await pauseSchedulesAndNotify(dependencies, (eb) => eb('id', '=', schedule.id), error.message);
  }
}
