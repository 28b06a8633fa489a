import { Decimal, formatNaira, toAmount } from '@rumbu/contract';
import { sql, type Generated, type RawBuilder } from 'kysely';
import type { Database } from '../database/connection';
import { hasRows } from '../database/exists';
import type { TransactionScope } from '../dependencies';
import { createId } from '../ids';
import { notifyUser } from '../notifications/notify';
import { lockAccount } from './accounts';
import { getTransaction } from './history';
import { getReversedAmount, InsufficientUnitsError, reverseCreditAndNotify } from './reversals';

export interface ShortfallTable {
  id: string;
  transactionId: string;
  accountId: string;
  returnedAmount: string;
  writtenOffAmount: Generated<string>;
  reason: string;
  resolvedAt: Date | null;
  createdAt: Date;
}

declare module '../database/tables' {
  interface Tables {
    shortfalls: ShortfallTable;
  }
}

export interface ReturnedPayment {
  transactionId: string;
  /** All of the transaction's amount, without its fee, that has gone back to the payer so far. */
  returnedAmount: string;
  /** Shown to the member. */
  reason: string;
}

/** The part of `returnedAmount` that is neither reversed nor written off. */
export async function getOutstandingAmount(
  db: Database,
  payment: ReturnedPayment,
): Promise<string> {
  const shortfall = await db
    .selectFrom('shortfalls')
    .select('writtenOffAmount')
    .where('transactionId', '=', payment.transactionId)
    .executeTakeFirst();
  const outstanding = new Decimal(payment.returnedAmount)
    .minus(await getReversedAmount(db, payment.transactionId))
    .minus(shortfall?.writtenOffAmount ?? 0);
  return toAmount(Decimal.max(0, outstanding));
}

/**
 * Reverses what is outstanding of a refunded or disputed contribution, and notifies the member. When
 * the money has left the account, it opens a shortfall instead. Safe to repeat.
 */
export async function reverseOrRecordShortfall(
  scope: TransactionScope,
  payment: ReturnedPayment,
): Promise<void> {
  const { transactionId, returnedAmount, reason } = payment;
  const { accountId, reference } = await getTransaction(scope.db, transactionId);
  const account = await lockAccount(scope, accountId);
  const amount = await getOutstandingAmount(scope.db, payment);
  if (new Decimal(amount).isZero()) return;

  const openShortfall = await scope.db
    .updateTable('shortfalls')
    .set({ returnedAmount: sql`greatest(returned_amount, ${returnedAmount})` })
    .where('transactionId', '=', transactionId)
    .where('resolvedAt', 'is', null)
    .returning('id')
    .executeTakeFirst();
  if (openShortfall) return;

  try {
    await reverseCreditAndNotify(scope, { transactionId, amount, reason });
  } catch (error) {
    if (!(error instanceof InsufficientUnitsError)) throw error;
    const shortfall = { returnedAmount, reason, resolvedAt: null, createdAt: scope.clock.now() };
    await scope.db
      .insertInto('shortfalls')
      .values({ ...shortfall, id: createId(), transactionId, accountId })
      .onConflict((conflict) => conflict.column('transactionId').doUpdateSet(shortfall))
      .execute();
    await notifyUser(scope, {
      userId: account.ownerUserId,
      subject: 'transaction',
      subjectId: transactionId,
      title: 'Withdrawals are paused',
      body:
        `${formatNaira(amount)} of payment ${reference} went back to the card, but your pension no ` +
        'longer holds that money. Please contact us to settle it.',
    });
  }
}

/** The unresolved shortfalls on the accounts of `memberId`, a value or a column, and of their children. */
export function selectOpenShortfalls(memberId: string | RawBuilder<unknown>): RawBuilder<unknown> {
  return sql`
    select from shortfalls join accounts on accounts.id = shortfalls.account_id
    where accounts.owner_user_id = ${memberId} and shortfalls.resolved_at is null`;
}

export function hasOpenShortfall(db: Database, memberId: string): Promise<boolean> {
  return hasRows(db, selectOpenShortfalls(memberId));
}

/** Records that the house, not the member, bears `amount` of a returned payment. */
export async function postWriteOff(
  { db, clock }: TransactionScope,
  transactionId: string,
  amount: string,
): Promise<void> {
  const entry = { transactionId, createdAt: clock.now() };
  await db
    .insertInto('ledgerEntries')
    .values([
      { ...entry, houseAccount: 'clearing', amount },
      { ...entry, houseAccount: 'differences', amount: toAmount(new Decimal(amount).negated()) },
    ])
    .execute();
}
