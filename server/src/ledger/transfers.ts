import { Decimal } from '@rumbu/contract';
import type { TransactionScope } from '../dependencies';
import { ConflictError } from '../errors';
import { assertPfaSelectable, getAccount, lockAccount } from './accounts';
import { getClearedFunds } from './clearing';
import { writePosting } from './posting';
import type { LedgerTransaction } from './tables';
import { convertAmountToUnits } from './units';

/** Sells every unit at the current PFA and buys the same value at `toPfaId`. */
export async function postPfaTransfer(
  scope: TransactionScope,
  accountId: string,
  toPfaId: string,
): Promise<{ transferOut: LedgerTransaction; transferIn: LedgerTransaction }> {
  const source = await lockAccount(scope, accountId);
  await assertPfaSelectable(scope.db, toPfaId, 'toPfaId');
  const { unclearedAmount } = await getClearedFunds(scope, source);
  if (!new Decimal(unclearedAmount).isZero()) {
    throw new ConflictError('uncleared_funds', 'A payment into this pension has not cleared yet.');
  }
  await scope.db
    .updateTable('accounts')
    .set({ pfaId: toPfaId })
    .where('id', '=', accountId)
    .execute();
  const target = await getAccount(scope.db, accountId);

  const amount = source.totalValue;
  const transferOut = await writePosting(scope, source, {
    transaction: {
      kind: 'transferOut',
      direction: 'out',
      amount,
      units: source.units,
      sourceReference: target.pfaName,
    },
    houseEntries: { transfers: new Decimal(amount) },
  });
  const transferIn = await writePosting(scope, target, {
    transaction: {
      kind: 'transferIn',
      direction: 'in',
      amount,
      units: convertAmountToUnits(amount, target.price),
      sourceReference: source.pfaName,
    },
    houseEntries: { transfers: new Decimal(amount).negated() },
  });
  return { transferOut, transferIn };
}
