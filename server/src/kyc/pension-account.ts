import type { Database } from '../database/connection';
import type { TransactionScope } from '../dependencies';
import { RefusalError } from '../errors';
import { assertPfaSelectable, findOwnAccount, lockAccount, openAccount } from '../ledger/accounts';

export async function hasTransactions(db: Database, accountId: string): Promise<boolean> {
  const transaction = await db
    .selectFrom('transactions')
    .select('id')
    .where('accountId', '=', accountId)
    .limit(1)
    .executeTakeFirst();
  return transaction !== undefined;
}

/** Opens the member's account at `pfaId`, or moves it there while it has never held units. */
export async function assignPfa(
  scope: TransactionScope,
  memberId: string,
  pfaId: string,
): Promise<void> {
  const { db } = scope;
  const account = await findOwnAccount(db, memberId);
  if (!account) {
    await openAccount(scope, { ownerUserId: memberId, pfaId });
    return;
  }
  if (account.pfaId === pfaId) return;
  // The lock keeps a payment from buying units of the old PFA between the check and the update.
  await lockAccount(scope, account.id);
  if (await hasTransactions(db, account.id)) {
    const message = `This pension is already invested with ${account.pfaName}. It can be transferred after verification.`;
    throw new RefusalError('pfa_locked', message, { field: 'pfaId' });
  }
  await assertPfaSelectable(db, pfaId);
  await db.updateTable('accounts').set({ pfaId }).where('id', '=', account.id).execute();
}
