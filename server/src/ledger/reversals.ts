import { Decimal, formatNaira, sumAmounts, toAmount } from '@rumbu/contract';
import type { Database } from '../database/connection';
import type { TransactionScope } from '../dependencies';
import { ConflictError, NotFoundError, RefusalError } from '../errors';
import { lockAccount } from './accounts';
import { writePosting } from './posting';
import type { AccountValue, LedgerTransaction } from './tables';
import { getUnitConversionFactor } from './transfers';
import { convertAmountToUnits, convertUnitsToAmount, toUnits } from './units';

export interface ReversalRequest {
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

type OriginalTransaction = LedgerTransaction & { correctedPrice: string };

function getOriginalTransaction(db: Database, transactionId: string): Promise<OriginalTransaction> {
  return db
    .selectFrom('transactions')
    .innerJoin('unitPrices', 'unitPrices.id', 'transactions.priceId')
    .selectAll('transactions')
    .select('unitPrices.price as correctedPrice')
    .where('transactions.id', '=', transactionId)
    .executeTakeFirstOrThrow(() => new NotFoundError('transaction'));
}

export async function getReversedAmount(db: Database, transactionId: string): Promise<string> {
  const reversals = await db
    .selectFrom('transactions')
    .select('amount')
    .where('reversedTransactionId', '=', transactionId)
    .execute();
  return sumAmounts(reversals.map((reversal) => reversal.amount));
}

/** The amount, fee and units to reverse. Parts round cumulatively, so they add up to the whole. */
async function calculateShare(
  db: Database,
  original: OriginalTransaction,
  requestedAmount: string | undefined,
): Promise<{ amount: string; fee: string; units: string }> {
  const reversedAmount = await getReversedAmount(db, original.id);
  const remaining = Decimal.sub(original.amount, reversedAmount);
  if (remaining.isZero()) {
    throw new ConflictError('already_reversed', 'This transaction has already been reversed.');
  }
  const amount = requestedAmount ?? toAmount(remaining);
  if (remaining.lessThan(amount) || new Decimal(amount).lessThanOrEqualTo(0)) {
    const message = `Enter an amount up to ${formatNaira(toAmount(remaining))}.`;
    throw new RefusalError('invalid_reversal_amount', message, { field: 'amount' });
  }

  function prorate(whole: string, decimalPlaces: number): Decimal {
    const roundPart = (part: Decimal | string): Decimal =>
      Decimal.mul(whole, part).dividedBy(original.amount).toDecimalPlaces(decimalPlaces);
    return roundPart(Decimal.add(reversedAmount, amount)).minus(roundPart(reversedAmount));
  }

  const originalUnits =
    original.direction === 'in'
      ? convertAmountToUnits(original.amount, original.correctedPrice)
      : original.units;
  const units = prorate(originalUnits, 6).times(await getUnitConversionFactor(db, original));
  return { amount, fee: toAmount(prorate(original.fee, 2)), units: toUnits(units) };
}

/** A difference from the holding worth less than half a kobo is rounding: the whole holding goes. */
function limitToHolding(account: AccountValue, units: string): string {
  const remainder = Decimal.sub(account.units, units);
  if (new Decimal(convertUnitsToAmount(remainder, account.price)).isZero()) return account.units;
  if (remainder.isNegative()) throw new InsufficientUnitsError();
  return units;
}

/** Undoes the units of a credit or a withdrawal. The `differences` account bears any price move. */
export async function reverseTransaction(
  scope: TransactionScope,
  request: ReversalRequest,
): Promise<LedgerTransaction> {
  const { accountId } = await getOriginalTransaction(scope.db, request.transactionId);
  const account = await lockAccount(scope, accountId);
  // Read again under the lock, which a price correction may have held.
  const original = await getOriginalTransaction(scope.db, request.transactionId);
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
