import { Decimal, type Page, type PageQuery } from '@rumbu/contract';
import type { Adjustment } from '@rumbu/contract/staff/finance';
import { sql } from 'kysely';
import { recordAuditEvent } from '../audit/record';
import type { Database } from '../database/connection';
import { fetchPage, mapPage } from '../database/pagination';
import type { TransactionScope } from '../dependencies';
import { ConflictError, NotFoundError } from '../errors';
import { lockAccount } from '../ledger/accounts';
import { reverseCreditAndNotify } from '../ledger/reversals';
import { getOutstandingAmount, postWriteOff } from '../ledger/shortfalls';
import { notifyUser } from '../notifications/notify';
import { selectTransactionsWithMember } from './reversals';

const outstandingAmount = sql<string>`greatest(0.00, returned_amount - written_off_amount - coalesce((
  select sum(amount) from transactions as reversal where reversal.reversed_transaction_id = transactions.id
), 0))`;

export async function listShortfalls(
  db: Database,
  pageQuery: PageQuery,
): Promise<Page<Adjustment> & { openCount: number }> {
  const shortfalls = selectTransactionsWithMember(db)
    .innerJoin('shortfalls', 'shortfalls.transactionId', 'transactions.id')
    .select(['shortfalls.id', 'shortfalls.createdAt', 'shortfalls.reason'])
    .select(['reference as originalReference', outstandingAmount.as('amount')])
    .where('resolvedAt', 'is', null);
  const page = await fetchPage(shortfalls, pageQuery, { table: 'shortfalls', order: 'asc' });
  const { openCount } = await shortfalls
    .clearSelect()
    .select(({ fn }) => fn.countAll<number>().as('openCount'))
    .executeTakeFirstOrThrow();
  return {
    ...mapPage(page, (row) => ({ ...row, createdAt: row.createdAt.toISOString() })),
    openCount,
  };
}

export async function resolveShortfall(
  scope: TransactionScope,
  actorId: string,
  shortfallId: string,
  { resolution, reason }: { resolution: 'recovered' | 'writtenOff'; reason: string },
): Promise<void> {
  const { db, clock } = scope;
  const { accountId } = await db
    .selectFrom('shortfalls')
    .select('accountId')
    .where('id', '=', shortfallId)
    .executeTakeFirstOrThrow(() => new NotFoundError('shortfall'));
  const { ownerUserId } = await lockAccount(scope, accountId);
  const updateShortfall = db.updateTable('shortfalls').where('id', '=', shortfallId);
  const shortfall = await updateShortfall
    .set({ resolvedAt: clock.now() })
    .where('resolvedAt', 'is', null)
    .returningAll()
    .executeTakeFirstOrThrow(
      () => new ConflictError('already_decided', 'Someone has already settled this shortfall.'),
    );

  const { transactionId } = shortfall;
  const amount = await getOutstandingAmount(db, shortfall);
  if (resolution === 'writtenOff') {
    await updateShortfall.set({ writtenOffAmount: sql`written_off_amount + ${amount}` }).execute();
    await postWriteOff(scope, transactionId, amount);
  } else if (!new Decimal(amount).isZero()) {
    await reverseCreditAndNotify(scope, { transactionId, amount, reason: shortfall.reason });
  }
  await notifyUser(scope, {
    userId: ownerUserId,
    subject: 'transaction',
    subjectId: transactionId,
    title: 'A returned payment is settled',
    body: 'The payment that went back to your card is settled, and no longer pauses your withdrawals.',
  });
  await recordAuditEvent(scope, {
    actorId,
    action: `shortfall.${resolution}`,
    subjectUserId: ownerUserId,
    subjectId: shortfallId,
    details: { amount, reason },
  });
}
