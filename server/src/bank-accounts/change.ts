import type { BankAccountInput } from '@rumbu/contract/api/bank-accounts';
import type { TransactionScope } from '../dependencies';
import { RefusalError } from '../errors';
import { lockUser } from '../users/lock-user';
import { findCurrentBankAccount, hasSameDetails, replaceBankAccount } from './records';

/** The current details change nothing unless they were rejected, so a retry is safe. */
export async function changeBankAccount(
  scope: TransactionScope,
  memberId: string,
  details: BankAccountInput,
): Promise<void> {
  await lockUser(scope, memberId);
  const current = await findCurrentBankAccount(scope.db, memberId);
  if (!current)
    throw new RefusalError('kyc_required', 'Verify your identity to add a bank account.');
  if (current.status !== 'rejected' && hasSameDetails(current, details)) return;
  await replaceBankAccount(scope, { memberId, current, details, agentId: null });
}
