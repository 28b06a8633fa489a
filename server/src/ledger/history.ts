import { sql, type SelectQueryBuilder } from 'kysely';
import type { Database } from '../database/connection';
import type { Tables } from '../database/tables';
import { NotFoundError } from '../errors';
import type { LedgerTransaction } from './tables';

export interface RestatedTransaction extends LedgerTransaction {
  /** `units` after every price correction. */
  currentUnits: string;
  /** `price` after every price correction. */
  currentPrice: string;
}

/** Selects transactions in the order in which their accounts posted them. */
export function selectHistory(
  db: Database,
): SelectQueryBuilder<Tables, 'transactions', RestatedTransaction> {
  return db
    .selectFrom('transactions')
    .selectAll()
    .select([
      sql<string>`(select abs(sum(units)) from ledger_entries where transaction_id = transactions.id)`.as(
        'currentUnits',
      ),
      sql<string>`(select price from unit_prices where id = transactions.price_id)`.as(
        'currentPrice',
      ),
    ])
    .orderBy('sequenceNumber');
}

export function getTransaction(db: Database, transactionId: string): Promise<RestatedTransaction> {
  return selectHistory(db)
    .where('id', '=', transactionId)
    .executeTakeFirstOrThrow(() => new NotFoundError('transaction'));
}
