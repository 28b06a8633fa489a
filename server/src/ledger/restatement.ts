import { Decimal } from '@rumbu/contract';
import type { RestatedTransaction } from './history';
import { calculateReversalShare } from './reversal-share';
import { convertAmountToUnits, convertUnitsToAmount, isWithinRounding, toUnits } from './units';

/** The units that `transaction` would have traded at its current price, after `earlier` ones. */
function calculateTradedUnits(
  transaction: RestatedTransaction,
  earlier: readonly RestatedTransaction[],
): string {
  const { kind, amount, currentPrice, reversedTransactionId } = transaction;
  if (kind === 'reversal') {
    const originalIndex = earlier.findIndex(({ id }) => id === reversedTransactionId);
    const original = earlier[originalIndex];
    if (!original)
      throw new Error(`Reversed transaction ${reversedTransactionId} is not in the history`);
    return calculateReversalShare(original, earlier.slice(originalIndex + 1), amount).units;
  }
  const previous = earlier.at(-1);
  if (kind === 'transferIn' && previous?.kind === 'transferOut') {
    const proceeds = convertUnitsToAmount(previous.currentUnits, previous.currentPrice);
    return convertAmountToUnits(proceeds, currentPrice);
  }
  return currentPrice === transaction.price
    ? transaction.units
    : convertAmountToUnits(amount, currentPrice);
}

/**
 * Replays one account's whole history at the current prices and returns it with new `currentUnits`.
 * Amounts stay as they were paid. A sale never takes more than the account held.
 */
export function restateHistory(history: readonly RestatedTransaction[]): RestatedTransaction[] {
  const restated: RestatedTransaction[] = [];
  let holding = toUnits('0');
  for (const [index, transaction] of history.entries()) {
    let units = calculateTradedUnits(transaction, restated);
    if (transaction.direction === 'out') {
      const isPfaTransfer =
        transaction.kind === 'transferOut' && history[index + 1]?.kind === 'transferIn';
      const sellsEverything =
        isPfaTransfer ||
        new Decimal(units).greaterThan(holding) ||
        isWithinRounding(holding, units, transaction.currentPrice);
      if (sellsEverything) units = holding;
    }
    holding = toUnits(
      transaction.direction === 'in' ? Decimal.add(holding, units) : Decimal.sub(holding, units),
    );
    restated.push({ ...transaction, currentUnits: units });
  }
  return restated;
}
