import { parseTransactionSearch, type SearchTerm } from '@rumbu/contract/rules/transaction-search';
import { sql, type Expression, type ExpressionBuilder, type SqlBool } from 'kysely';
import { toContainsPattern } from '../database/search';
import type { Tables } from '../database/tables';

export type TransactionExpressionBuilder = ExpressionBuilder<Tables, 'transactions'>;

/** `source_reference` without the accents and apostrophes that `normalizeForSearch` strips. */
const NORMALIZED_SOURCE = sql`regexp_replace(
  normalize(source_reference, NFKD), ${"[\u0300-\u036f'’]"}, '', 'g'
)`;

/** Matches the amount, its whole naira, or the total that a bank statement shows. */
function buildAmountCondition(amount: string | null): Expression<SqlBool> {
  if (amount === null) return sql`false`;
  return sql`${amount}::numeric in (amount, trunc(amount), amount + fee)`;
}

/** Unicode normalization is slow, and card and agent references do not need it. */
function buildSourceCondition(pattern: string): Expression<SqlBool> {
  return sql`case
    when source_reference ~ '[^A-Za-z0-9 •]' then ${NORMALIZED_SOURCE} ilike ${pattern}
    else source_reference collate "C" ilike ${pattern}
  end`;
}

function buildTermCondition({ text, kinds, amount }: SearchTerm): Expression<SqlBool> {
  const pattern = toContainsPattern(text);
  return sql`(
    kind = any(${kinds}) or contribution_type = any(${kinds})
    or ${buildAmountCondition(amount)}
    or reference like ${pattern.toUpperCase()} or ${buildSourceCondition(pattern)}
  )`;
}

export function buildSearchCondition(
  builder: TransactionExpressionBuilder,
  search: string,
): Expression<SqlBool> {
  const { amount, terms } = parseTransactionSearch(search);
  return builder.or([buildAmountCondition(amount), builder.and(terms.map(buildTermCondition))]);
}
