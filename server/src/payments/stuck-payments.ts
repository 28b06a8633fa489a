import type { Page, PageQuery } from '@rumbu/contract';
import { STUCK_AFTER_MINUTES, type StuckPayment } from '@rumbu/contract/staff/payments';
import { subMinutes } from 'date-fns';
import { sql, type RawBuilder } from 'kysely';
import { recordAuditEvent } from '../audit/record';
import { fetchPage, mapPage } from '../database/pagination';
import { runInTransaction, type Dependencies } from '../dependencies';
import { ConflictError, RefusalError } from '../errors';
import { IS_PAYMENT_PENDING, PENDING_STATUSES } from './pending';
import { getPayment } from './records';
import { syncPayment } from './settlement';
import { recordFailure } from './transitions';

function isStuckAt(now: Date): RawBuilder<boolean> {
  return sql`${IS_PAYMENT_PENDING} and (
    payments.hold_reason is not null or payments.created_at <= ${subMinutes(now, STUCK_AFTER_MINUTES)}
  )`;
}

export function countStuckPayments({ db, clock }: Dependencies): Promise<{ count: number }> {
  return db
    .selectFrom('payments')
    .select(({ fn }) => fn.countAll<number>().as('count'))
    .where(isStuckAt(clock.now()))
    .executeTakeFirstOrThrow();
}

export async function listStuckPayments(
  { db, clock }: Dependencies,
  pageQuery: PageQuery,
): Promise<Page<StuckPayment>> {
  const query = db
    .selectFrom('payments')
    .innerJoin('users', 'users.id', 'payments.userId')
    .selectAll('payments')
    .select(['users.id as memberId', 'users.fullName as memberName', 'users.memberNumber'])
    .where(isStuckAt(clock.now()));
  const page = await fetchPage(query, pageQuery, { table: 'payments', order: 'asc' });
  return mapPage(page, (row) => ({ ...row, createdAt: row.createdAt.toISOString() }));
}

/** Ends the wait for a payment that the gateway leaves undecided. A later success still credits it. */
export async function closeStuckPayment(
  dependencies: Dependencies,
  administratorId: string,
  paymentId: string,
  reason: string,
): Promise<void> {
  const payment = await syncPayment(dependencies, await getPayment(dependencies.db, paymentId));
  const isUndecided = PENDING_STATUSES.includes(payment.status);
  if (isUndecided && payment.holdReason) {
    const message = 'The card was charged. Refund it at the gateway, which closes this payment.';
    throw new RefusalError('refund_required', message);
  }
  await runInTransaction(dependencies, async (scope) => {
    const closedPayment = isUndecided && (await recordFailure(scope, payment, 'closed'));
    if (!closedPayment) {
      throw new ConflictError('already_decided', 'This payment already has an outcome.');
    }
    await recordAuditEvent(scope, {
      actorId: administratorId,
      action: 'payment.closed',
      subjectUserId: payment.userId,
      subjectId: payment.id,
      details: { reason, gatewayReference: payment.gatewayReference },
    });
  });
}
