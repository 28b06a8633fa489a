import type { Dependencies } from '../dependencies';
import { refreshPayment } from './settlement';
import { SWEEP_ROW_LIMIT, sweepRows } from './sweep-rows';
import type { PaymentRecord } from './tables';

async function checkPayment(dependencies: Dependencies, payment: PaymentRecord): Promise<void> {
  await refreshPayment(dependencies, payment);
  if (payment.status !== 'succeeded') return;
  // A credited payment is checked once, as it clears, for a refund whose webhook was lost.
  await dependencies.db
    .updateTable('payments')
    .set({ nextCheckAt: null })
    .where('id', '=', payment.id)
    .execute();
}

/** Asks the gateway about each payment whose check is due. It never sends a charge. */
export async function checkDuePayments(dependencies: Dependencies): Promise<void> {
  const { db, clock, logger } = dependencies;
  const payments = await db
    .selectFrom('payments')
    .selectAll()
    .where('nextCheckAt', '<=', clock.now())
    .orderBy('nextCheckAt')
    .limit(SWEEP_ROW_LIMIT)
    .execute();
  await sweepRows(logger, payments, (payment) => checkPayment(dependencies, payment));
}
