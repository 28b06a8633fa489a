import { assertChildFundable } from '../children/funding';
import { definePreparedStatement } from '../database/prepared';
import type { TransactionScope } from '../dependencies';
import { NotFoundError, RefusalError } from '../errors';
import { FUNDING_REFUSAL_SQL, type FundingRefusal } from '../ledger/accounts';

const REFUSAL_MESSAGES: Record<FundingRefusal, string> = {
  account_closed: 'This pension account is closed.',
  member_suspended: 'This membership is suspended.',
  kyc_required: 'Identity details must be submitted before paying in.',
};

const lockOwnedAccount = definePreparedStatement<
  { memberId: string; accountId: string },
  { childId: string | null; refusal: FundingRefusal | null }
>(
  'lock_owned_account',
  `select account.child_id, ${FUNDING_REFUSAL_SQL} as refusal
   from users join accounts as account on account.owner_user_id = users.id
   where users.id = $memberId and account.id = $accountId
   for key share of users for no key update of account`,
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
  if (account.refusal) throw new RefusalError(account.refusal, REFUSAL_MESSAGES[account.refusal]);
  if (account.childId) await assertChildFundable(scope, account.childId);
}
