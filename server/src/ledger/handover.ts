import { Decimal } from '@rumbu/contract';
import type { TransactionScope } from '../dependencies';
import { ConflictError } from '../errors';
import { getAccount, lockAccount } from './accounts';
import { getClearedFunds } from './clearing';
import { writePosting } from './posting';
import type { LedgerTransaction } from './tables';
import { convertAmountToUnits } from './units';

interface HandoverSide {
  accountId: string;
  /** What the other side's transaction row shows. */
  label: string;
}

/**
 * Moves a child's whole holding to another account, closes the child's and returns the transferIn.
 * The amount paid in moves too, so that the growth earned so far stays growth.
 */
export async function postHandover(
  scope: TransactionScope,
  { source, target }: { source: HandoverSide; target: HandoverSide },
): Promise<LedgerTransaction> {
  const { db, clock } = scope;
  for (const accountId of [source.accountId, target.accountId].toSorted()) {
    await lockAccount(scope, accountId);
  }
  const sourceAccount = await getAccount(db, source.accountId);
  const targetAccount = await getAccount(db, target.accountId);
  const { unclearedAmount } = await getClearedFunds(scope, sourceAccount);
  if (!new Decimal(unclearedAmount).isZero()) {
    throw new ConflictError('uncleared_funds', 'A payment for this child has not cleared yet.');
  }

  const amount = sourceAccount.totalValue;
  const paidIn = new Decimal(sourceAccount.paidIn);
  await writePosting(scope, sourceAccount, {
    transaction: {
      kind: 'transferOut',
      direction: 'out',
      amount,
      units: sourceAccount.units,
      sourceReference: target.label,
    },
    houseEntries: { transfers: new Decimal(amount) },
    paidInChange: paidIn.negated(),
  });
  await db
    .updateTable('accounts')
    .set({ closedAt: clock.now() })
    .where('id', '=', source.accountId)
    .execute();
  return writePosting(scope, targetAccount, {
    transaction: {
      kind: 'transferIn',
      direction: 'in',
      amount,
      units: convertAmountToUnits(amount, targetAccount.price),
      sourceReference: source.label,
    },
    houseEntries: { transfers: new Decimal(amount).negated() },
    paidInChange: paidIn,
  });
}
