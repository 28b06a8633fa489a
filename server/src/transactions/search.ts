import {
  normalizeForSearch,
  readTypedAmount,
  transactionKindSchema,
  type TransactionKind,
} from '@rumbu/contract';
import { TRANSACTION_KIND_LABELS } from '@rumbu/contract/api/transactions';
import { sql, type Expression, type ExpressionBuilder, type SqlBool } from 'kysely';
import { toContainsPattern } from '../database/search';
import type { Tables } from '../database/tables';

export type TransactionExpressionBuilder = ExpressionBuilder<Tables, 'transactions'>;

// The characters that mask a card number also separate terms: "visa ****4242".
const TERM_SEPARATOR = /[\s*•·]+/;

/** `source_reference` without the accents and apostrophes that `normalizeForSearch` strips. */
const NORMALIZED_SOURCE = sql`regexp_replace(
  normalize(source_reference, NFKD), ${"[\u0300-\u036f'’]"}, '', 'g'
)`;

/** The kinds whose label has a word that starts with `term`, singular or plural. */
function findKindsByTerm(term: string): TransactionKind[] {
  return transactionKindSchema.options.filter((kind) =>
    normalizeForSearch(TRANSACTION_KIND_LABELS[kind])
      .split(' ')
      .some((word) => `${word}s`.startsWith(term)),
  );
}

/** Matches the amount, its whole naira, or the total that a bank statement shows. */
function buildAmountCondition(text: string): Expression<SqlBool> {
  const amount = readTypedAmount(text.replace(/^[+−-]/, ''));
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

function buildTermCondition(term: string): Expression<SqlBool> {
  const kinds = findKindsByTerm(term);
  const pattern = toContainsPattern(term);
  return sql`(
    kind = any(${kinds}) or contribution_type = any(${kinds})
    or ${buildAmountCondition(term)}
    or reference like ${pattern.toUpperCase()} or ${buildSourceCondition(pattern)}
  )`;
}

/**
 * Matches when each term of `search` is a type, an amount, or part of a reference or card.
 * The whole text is also read as one amount, because "₦ 12 500" holds spaces.
 */
export function buildSearchCondition(
  builder: TransactionExpressionBuilder,
  search: string,
): Expression<SqlBool> {
  const terms = normalizeForSearch(search).split(TERM_SEPARATOR).filter(Boolean);
  return builder.or([buildAmountCondition(search), builder.and(terms.map(buildTermCondition))]);
}
