import { TRANSACTION_KIND_LABELS, type Transaction } from '../api/transactions';
import { transactionKindSchema, type TransactionKind } from '../schemas';
import { normalizeForSearch } from './text';
import { readTypedAmount } from './typed-amount';

// The characters that mask a card number also separate terms: "visa ****4242".
const TERM_SEPARATOR = /[\s*•·]+/;

/** Matches as one of `kinds`, as `amount`, or as `text` in a reference or card. */
export interface SearchTerm {
  text: string;
  kinds: TransactionKind[];
  amount: string | null;
}

/** Matches as `amount`, or when all `terms` match. */
export interface TransactionSearch {
  /** The whole text read as one amount, because "₦ 12 500" holds spaces. */
  amount: string | null;
  terms: SearchTerm[];
}

/** The kinds whose label has a word that starts with `text`, singular or plural. */
function findKindsByText(text: string): TransactionKind[] {
  return transactionKindSchema.options.filter((kind) =>
    normalizeForSearch(TRANSACTION_KIND_LABELS[kind])
      .split(' ')
      .some((word) => `${word}s`.startsWith(text)),
  );
}

function readUnsignedAmount(text: string): string | null {
  return readTypedAmount(text.replace(/^[+−-]/, ''));
}

export function parseTransactionSearch(searchText: string): TransactionSearch {
  const terms = normalizeForSearch(searchText)
    .split(TERM_SEPARATOR)
    .filter(Boolean)
    .map((text) => ({ text, kinds: findKindsByText(text), amount: readUnsignedAmount(text) }));
  return { amount: readUnsignedAmount(searchText), terms };
}

function matchesTerm(transaction: Transaction, { text, kinds, amount }: SearchTerm): boolean {
  const { kind, contributionType, reference, sourceReference } = transaction;
  return (
    kinds.some((termKind) => termKind === kind || termKind === contributionType) ||
    transaction.amount === amount ||
    normalizeForSearch([reference, sourceReference].join(' ')).includes(text)
  );
}

/** A subset of the server's matches, which also include an amount without its kobo or with its fee. */
export function filterTransactions(transactions: Transaction[], searchText: string): Transaction[] {
  const { amount, terms } = parseTransactionSearch(searchText);
  return transactions.filter(
    (transaction) =>
      transaction.amount === amount || terms.every((term) => matchesTerm(transaction, term)),
  );
}
