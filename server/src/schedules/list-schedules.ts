import { formatCardReference } from '@rumbu/contract/api/payments';
import { SCHEDULE_RETRY_HOURS, type Schedule } from '@rumbu/contract/api/schedules';
import { addHours } from 'date-fns';
import type { Database } from '../database/connection';

export async function listSchedules(db: Database, memberId: string): Promise<Schedule[]> {
  const rows = await db
    .selectFrom('schedules')
    .innerJoin('cards', 'cards.id', 'schedules.cardId')
    .innerJoin('accounts', 'accounts.id', 'schedules.accountId')
    .leftJoin('children', 'children.id', 'accounts.childId')
    .leftJoin('payments as failedPayment', (join) =>
      join
        .onRef('failedPayment.id', '=', 'schedules.openPaymentId')
        .on('failedPayment.status', '=', 'failed')
        .on('failedPayment.isRetry', '=', false)
        .on('schedules.state', '=', 'active'),
    )
    .selectAll('schedules')
    .select([
      'cards.brand',
      'cards.last4',
      'cards.removedAt as cardRemovedAt',
      'children.fullName as childName',
      'failedPayment.createdAt as failedChargeAt',
    ])
    .where('schedules.userId', '=', memberId)
    .where('schedules.state', '<>', 'deleted')
    .$narrowType<{ state: Schedule['state'] }>()
    .orderBy('schedules.state')
    .orderBy('schedules.nextRunDate')
    .orderBy('schedules.createdAt')
    .orderBy('schedules.id')
    .execute();
  return rows.map((row) => ({
    ...row,
    cardId: row.cardRemovedAt ? null : row.cardId,
    cardReference: formatCardReference(row),
    retryAt: row.failedChargeAt && addHours(row.failedChargeAt, SCHEDULE_RETRY_HOURS).toISOString(),
  }));
}
