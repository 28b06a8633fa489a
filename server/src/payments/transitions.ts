import { formatNaira } from '@rumbu/contract';
import { PAYMENT_FAILURE_MESSAGES, type PaymentFailureReason } from '@rumbu/contract/api/payments';
import { addMinutes, differenceInMinutes, differenceInSeconds } from 'date-fns';
import type { Updateable } from 'kysely';
import { runInTransaction, type Dependencies, type TransactionScope } from '../dependencies';
import { notifyUsers } from '../notifications/notify';
import { getPayment } from './records';
import type { PaymentRecord, PaymentTable } from './tables';

const MAX_PENDING_CHECK_MINUTES = 60;
const MIN_FAILED_CHECK_MINUTES = 10;
const FAILED_CHECK_WINDOW_MINUTES = 3 * 24 * 60;
/** A member sees a failure that comes sooner than this on the result screen. */
const NOTIFY_FAILURE_AFTER_SECONDS = 15;

export type PaymentChanges = Updateable<PaymentTable>;

/** Backs off with age. A failed payment is checked for some days, because it can still succeed. */
function calculateNextCheckAt(createdAt: Date, failedAt: Date | null, now: Date): Date | null {
  const elapsedMinutes = differenceInMinutes(now, failedAt ?? createdAt);
  if (!failedAt)
    return addMinutes(now, Math.min(1 + elapsedMinutes / 4, MAX_PENDING_CHECK_MINUTES));
  if (elapsedMinutes >= FAILED_CHECK_WINDOW_MINUTES) return null;
  return addMinutes(now, Math.max(elapsedMinutes, MIN_FAILED_CHECK_MINUTES));
}

/** Returns undefined, having changed nothing, when the status is no longer `payment.status`. */
function updateIfStatusUnchanged(
  { db, clock }: Dependencies,
  payment: PaymentRecord,
  changes: PaymentChanges,
): Promise<PaymentRecord | undefined> {
  const { failedAt = payment.failedAt } = changes;
  const nextCheckAt = calculateNextCheckAt(payment.createdAt, failedAt, clock.now());
  return db
    .updateTable('payments')
    .set({ ...changes, nextCheckAt })
    .where('id', '=', payment.id)
    .where('status', '=', payment.status)
    .returningAll()
    .executeTakeFirst();
}

/** Updates an uncredited payment and sets its next check. A concurrent status change wins. */
export async function updatePayment(
  dependencies: Dependencies,
  payment: PaymentRecord,
  changes: PaymentChanges,
): Promise<PaymentRecord> {
  const updatedPayment = await updateIfStatusUnchanged(dependencies, payment, changes);
  return updatedPayment ?? getPayment(dependencies.db, payment.id);
}

async function notifyFailure(
  scope: TransactionScope,
  { id, userId, scheduleId, isRetry, status, holdReason, total, createdAt }: PaymentRecord,
  reason: PaymentFailureReason,
): Promise<void> {
  const body = `Your payment of ${formatNaira(total)} did not go through. ${PAYMENT_FAILURE_MESSAGES[reason]}`;
  if (scheduleId) {
    // A failed retry pauses the schedule, which sends a notification of its own.
    if (isRetry) return;
    const title = 'Scheduled payment failed';
    await notifyUsers(scope, [{ userId, title, body, subject: 'schedule', subjectId: scheduleId }]);
    return;
  }
  const ageSeconds = differenceInSeconds(scope.clock.now(), createdAt);
  const wasDelayed = status === 'processing' && ageSeconds >= NOTIFY_FAILURE_AFTER_SECONDS;
  if (wasDelayed || holdReason) {
    const title = 'Payment failed';
    await notifyUsers(scope, [{ userId, title, body, subject: 'payment', subjectId: id }]);
  }
}

/** Fails a pending payment. Returns undefined when its status changed concurrently. */
export async function recordFailure(
  scope: TransactionScope,
  payment: PaymentRecord,
  failureReason: PaymentFailureReason,
  changes: PaymentChanges = {},
): Promise<PaymentRecord | undefined> {
  const failedPayment = await updateIfStatusUnchanged(scope, payment, {
    ...changes,
    status: 'failed',
    failureReason,
    failedAt: scope.clock.now(),
    paymentUrl: null,
  });
  if (failedPayment) await notifyFailure(scope, payment, failureReason);
  return failedPayment;
}

/** Returns the payment as it now stands. One that has already failed keeps its first reason. */
export async function failPayment(
  dependencies: Dependencies,
  payment: PaymentRecord,
  failureReason: PaymentFailureReason,
  changes: PaymentChanges = {},
): Promise<PaymentRecord> {
  if (payment.status === 'failed') return updatePayment(dependencies, payment, changes);
  const failedPayment = await runInTransaction(dependencies, (scope) =>
    recordFailure(scope, payment, failureReason, changes),
  );
  return failedPayment ?? getPayment(dependencies.db, payment.id);
}
