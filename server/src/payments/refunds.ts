import { Decimal, toAmount } from '@rumbu/contract';
import { runInTransaction, type Dependencies } from '../dependencies';
import type { GatewayPayment } from '../gateway/gateway';
import { reverseOrRecordShortfall } from '../ledger/shortfalls';
import type { PaymentRecord } from './tables';

/**
 * Reverses the share of a credited payment that has gone back to the card. It works from the
 * gateway's running total, so the order and number of webhooks do not matter.
 */
export async function reverseReturnedAmount(
  dependencies: Dependencies,
  { transactionId, amount, total }: PaymentRecord,
  { returnedTotal, hasLostDispute }: GatewayPayment,
): Promise<void> {
  const cappedTotal = Decimal.min(returnedTotal, total);
  if (!transactionId || cappedTotal.isZero()) return;
  await runInTransaction(dependencies, (scope) =>
    reverseOrRecordShortfall(scope, {
      transactionId,
      returnedAmount: toAmount(cappedTotal.times(amount).dividedBy(total)),
      reason: hasLostDispute ? 'Returned to the card after a dispute' : 'Refunded to the card',
    }),
  );
}
