import type { KycStatus } from '@rumbu/contract';
import { assertChildFundable } from '../children/funding';
import { definePreparedStatement } from '../database/prepared';
import type { TransactionScope } from '../dependencies';
import { NotFoundError, RefusalError } from '../errors';

const lockOwnedAccount = definePreparedStatement<
  { memberId: string; accountId: string },
  { childId: string | null; closedAt: Date | null; status: string; kycStatus: KycStatus }
>(
  'lock_owned_account',
  `select accounts.child_id, accounts.closed_at, users.status, users.kyc_status
   from users join accounts on accounts.owner_user_id = users.id
   where users.id = $memberId and accounts.id = $accountId
   for key share of users for no key update of accounts`,
);

/**
 * Refuses unless the member may pay into the account, which is their own or their child's.
 * Locks the account, so that it cannot be closed before the transaction ends.
 */
export async function assertAccountFundable(
  scope: TransactionScope,
  memberId: string,
  accountId: string,
): Promise<void> {
  const [account] = await lockOwnedAccount(scope.db, { memberId, accountId });
  if (!account) throw new NotFoundError('account');
  if (account.closedAt || account.status === 'closed') {
    throw new RefusalError('account_closed', 'This pension account is closed.');
  }
  if (account.status === 'suspended') {
    throw new RefusalError('member_suspended', 'This membership is suspended.');
  }
  if (account.kycStatus === 'none') {
    throw new RefusalError('kyc_required', 'Identity details must be submitted before paying in.');
  }
  if (account.childId) await assertChildFundable(scope, account.childId);
}
