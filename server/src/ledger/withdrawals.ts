import { Decimal } from '@rumbu/contract';
import type { TransactionScope } from '../dependencies';
import { RefusalError } from '../errors';
import { lockAccount } from './accounts';
import { getClearedFunds } from './clearing';
import { writePosting } from './posting';
import type { LedgerTransaction } from './tables';
import { convertAmountToUnits } from './units';

/** Sells cleared units worth `amount`. Withdrawing the whole cleared value sells every cleared unit. */
export async function postWithdrawal(
  scope: TransactionScope,
  withdrawal: { accountId: string; amount: string; sourceReference: string },
): Promise<LedgerTransaction> {
  const { accountId, amount, sourceReference } = withdrawal;
  const account = await lockAccount(scope, accountId);
  const { clearedUnits, clearedValue } = await getClearedFunds(scope, account);
  const requested = new Decimal(amount);
  if (requested.greaterThan(clearedValue)) {
    throw new RefusalError('insufficient_funds', 'That is more than you can withdraw.', {
      field: 'amount',
    });
  }
  const units = requested.equals(clearedValue)
    ? clearedUnits
    : convertAmountToUnits(amount, account.price);
  return writePosting(scope, account, {
    transaction: { kind: 'withdrawal', direction: 'out', amount, units, sourceReference },
    houseEntries: { payouts: requested },
    withdrawnChange: requested,
  });
}
