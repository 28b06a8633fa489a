import { Decimal, formatNaira, sumAmounts, toAmount } from '@rumbu/contract';
import type { Database } from '../database/connection';
import type { TransactionScope } from '../dependencies';
import { ConflictError, RefusalError } from '../errors';
import { notifyUser } from '../notifications/notify';
import { getAccount, lockAccount } from './accounts';
import { getTransaction, selectHistory, type RestatedTransaction } from './history';
import { writePosting } from './posting';
import { calculateReversalShare } from './reversal-share';
import type { AccountValue, LedgerTransaction } from './tables';
import { convertUnitsToAmount, isWithinRounding } from './units';

export interface ReversalRequest {
  /** The id to give the reversal. */
  id?: string;
  transactionId: string;
  /** Shown to the member. */
  reason: string;
  /** The part of the transaction's amount to reverse, without its fee. Defaults to all that is left. */
  amount?: string;
}

/** Thrown before any write, so the caller's database transaction can continue. */
export class InsufficientUnitsError extends ConflictError {
  constructor() {
    super(
      'insufficient_units',
      'This money has already left the account, so it cannot be reversed.',
    );
  }
}

export async function getReversedAmount(db: Database, transactionId: string): Promise<string> {
  const reversals = await db
    .selectFrom('transactions')
    .select('amount')
    .where('reversedTransactionId', '=', transactionId)
    .execute();
  return sumAmounts(reversals.map((reversal) => reversal.amount));
}

async function calculateShare(
  db: Database,
  original: RestatedTransaction,
  requestedAmount: string | undefined,
): Promise<{ amount: string; fee: string; units: string }> {
  const remaining = Decimal.sub(original.amount, await getReversedAmount(db, original.id));
  if (remaining.isZero()) {
    throw new ConflictError('already_reversed', 'This transaction has already been reversed.');
  }
  const amount = requestedAmount ?? toAmount(remaining);
  if (remaining.lessThan(amount) || new Decimal(amount).lessThanOrEqualTo(0)) {
    const message = `Enter an amount above zero and up to ${formatNaira(toAmount(remaining))}.`;
    throw new RefusalError('invalid_reversal_amount', message, { field: 'amount' });
  }
  const laterTransactions = await selectHistory(db)
    .where('accountId', '=', original.accountId)
    .where('sequenceNumber', '>', original.sequenceNumber)
    .where('kind', 'in', ['transferOut', 'transferIn', 'reversal'])
    .execute();
  return { amount, ...calculateReversalShare(original, laterTransactions, amount) };
}

function limitToHolding(account: AccountValue, units: string): string {
  if (isWithinRounding(account.units, units, account.price)) return account.units;
  if (new Decimal(units).greaterThan(account.units)) throw new InsufficientUnitsError();
  return units;
}

/** Undoes the units of a credit or a withdrawal. The `differences` account bears any price move. */
export async function reverseTransaction(
  scope: TransactionScope,
  request: ReversalRequest,
): Promise<LedgerTransaction> {
  const { accountId } = await getTransaction(scope.db, request.transactionId);
  const account = await lockAccount(scope, accountId);
  // Read again under the lock, which a price correction may have held.
  const original = await getTransaction(scope.db, request.transactionId);
  if (original.kind === 'reversal' || original.kind.startsWith('transfer')) {
    throw new RefusalError('not_reversible', 'Transfers and reversals cannot be reversed.');
  }
  const share = await calculateShare(scope.db, original, request.amount);
  const isCredit = original.direction === 'in';
  const units = isCredit ? limitToHolding(account, share.units) : share.units;
  const marketValue = convertUnitsToAmount(units, account.price);
  const amount = new Decimal(share.amount);
  const transaction = {
    ...share,
    id: request.id,
    units,
    kind: 'reversal',
    sourceReference: original.reference,
    reversedTransactionId: original.id,
    reversalReason: request.reason,
  } as const;

  if (!isCredit) {
    return writePosting(scope, account, {
      transaction: { ...transaction, direction: 'in' },
      marketValue,
      houseEntries: { payouts: amount.negated(), differences: amount.minus(marketValue) },
      withdrawnChange: amount.negated(),
    });
  }
  return writePosting(scope, account, {
    transaction: { ...transaction, direction: 'out' },
    marketValue,
    houseEntries: {
      [original.kind === 'reward' ? 'rewards' : 'clearing']: amount.plus(share.fee),
      fees: new Decimal(share.fee).negated(),
      differences: Decimal.sub(marketValue, amount),
    },
    paidInChange: amount.negated(),
  });
}

/** Reverses a contribution or a reward, and tells the account's owner why. */
export async function reverseCreditAndNotify(
  scope: TransactionScope,
  request: ReversalRequest,
): Promise<LedgerTransaction> {
  const { kind, reference } = await getTransaction(scope.db, request.transactionId);
  if (kind === 'withdrawal') {
    throw new RefusalError('not_reversible', 'A withdrawal is undone by rejecting it.');
  }
  const reversal = await reverseTransaction(scope, request);
  const { ownerUserId } = await getAccount(scope.db, reversal.accountId);
  await notifyUser(scope, {
    userId: ownerUserId,
    subject: 'transaction',
    subjectId: reversal.id,
    title: 'A payment was reversed',
    body: `${formatNaira(reversal.amount)} of payment ${reference} was reversed. Reason: ${request.reason}`,
  });
  return reversal;
}
