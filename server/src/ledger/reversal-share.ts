import { Decimal, sumAmounts, toAmount } from '@rumbu/contract';
import type { RestatedTransaction } from './history';
import { toUnits } from './units';

/**
 * How many units one unit became through the PFA transfers in `transactions`. A PFA transfer is a
 * transferOut followed directly by a transferIn; a lone leg is a child's handover.
 */
function calculateConversionFactor(transactions: readonly RestatedTransaction[]): Decimal {
  let factor = new Decimal(1);
  for (const [index, sale] of transactions.entries()) {
    const purchase = transactions[index + 1];
    if (sale.kind !== 'transferOut' || purchase?.kind !== 'transferIn') continue;
    factor = new Decimal(purchase.currentUnits).isZero()
      ? factor.times(sale.currentPrice).dividedBy(purchase.currentPrice)
      : factor.times(purchase.currentUnits).dividedBy(sale.currentUnits);
  }
  return factor;
}

/**
 * The fee and today's units that belong to `amount` of `original`, given the account's transactions
 * since. Parts round cumulatively, so that they add up to the whole.
 */
export function calculateReversalShare(
  original: RestatedTransaction,
  laterTransactions: readonly RestatedTransaction[],
  amount: string,
): { fee: string; units: string } {
  const reversedAmount = sumAmounts(
    laterTransactions
      .filter((transaction) => transaction.reversedTransactionId === original.id)
      .map((reversal) => reversal.amount),
  );

  function prorateValue(whole: string, decimalPlaces: number): Decimal {
    const roundPart = (part: Decimal | string): Decimal =>
      Decimal.mul(whole, part).dividedBy(original.amount).toDecimalPlaces(decimalPlaces);
    return roundPart(Decimal.add(reversedAmount, amount)).minus(roundPart(reversedAmount));
  }

  const units = prorateValue(original.currentUnits, 6).times(
    calculateConversionFactor(laterTransactions),
  );
  return { fee: toAmount(prorateValue(original.fee, 2)), units: toUnits(units) };
}
