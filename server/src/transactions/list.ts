import { CONTRIBUTION_KINDS, type Page } from '@rumbu/contract';
import type {
  Transaction,
  TransactionFilter,
  TransactionQuery,
} from '@rumbu/contract/api/transactions';
import { sql, type Expression, type SqlBool } from 'kysely';
import type { Database } from '../database/connection';
import { fetchPage, mapPage } from '../database/pagination';
import { buildSearchCondition, type TransactionExpressionBuilder } from './search';

const RECENT_TRANSACTION_COUNT = 3;

/** A scalar subquery on a row of `transactions`. It is null when the row has no reversal. */
export const REVERSED_AMOUNT_SQL = `(
  select sum(reversal.amount) from transactions as reversal
  where reversal.reversed_transaction_id = transactions.id
)`;

/** An expression that yields an account's latest `Transaction[]` as JSON. `accountIdSql` is a qualified column. */
export function buildRecentTransactionsSql(accountIdSql: string): string {
  return `to_json(array(
    select json_build_object(
      'id', id,
      'reference', reference,
      'kind', kind,
      'direction', direction,
      'contributionType', contribution_type,
      'amount', amount::text,
      'reversedAmount', ${REVERSED_AMOUNT_SQL}::text,
      'sourceReference', source_reference,
      'createdAt', to_char(created_at at time zone 'UTC', 'YYYY-MM-DD"T"HH24:MI:SS.MS"Z"')
    )
    from transactions where account_id = ${accountIdSql}
    order by created_at desc, id desc limit ${RECENT_TRANSACTION_COUNT}
  ))`;
}

function buildFilterCondition(
  builder: TransactionExpressionBuilder,
  filter: TransactionFilter,
): Expression<SqlBool> {
  switch (filter) {
    case 'all':
      return builder.lit(true);
    case 'contributions':
      return builder('kind', 'in', CONTRIBUTION_KINDS);
    case 'self':
    case 'voluntary':
      return builder('contributionType', '=', filter);
    case 'transfer':
      return builder('kind', 'in', ['transferIn', 'transferOut']);
    default:
      return builder('kind', '=', filter);
  }
}

/** One page of an account's transactions, newest first. The caller checks access to `accountId`. */
export async function listTransactions(
  db: Database,
  accountId: string,
  query: TransactionQuery,
): Promise<Page<Transaction>> {
  const matchingTransactions = db
    .selectFrom('transactions')
    .select([
      'id',
      'reference',
      'kind',
      'direction',
      'contributionType',
      'amount',
      'sourceReference',
      'createdAt',
      sql.raw<string | null>(REVERSED_AMOUNT_SQL).as('reversedAmount'),
    ])
    .where('accountId', '=', accountId)
    .where((builder) => buildFilterCondition(builder, query.filter))
    .where((builder) => buildSearchCondition(builder, query.search ?? ''));
  const page = await fetchPage(matchingTransactions, query, { table: 'transactions' });
  return mapPage(page, (row) => ({ ...row, createdAt: row.createdAt.toISOString() }));
}
