import { formatNaira } from '@rumbu/contract';
import {
  formatPayoutAccount,
  getWithdrawalAmountError,
  PIN_REQUIRED_CODE,
} from '@rumbu/contract/api/withdrawals';
import type { Actor } from '../auth/actor';
import { verifyPin } from '../auth/pin';
import { findCurrentBankAccount } from '../bank-accounts/records';
import type { Dependencies, TransactionScope } from '../dependencies';
import { CredentialError, RefusalError } from '../errors';
import { findIdempotentRecordId, runIdempotently } from '../idempotency/service';
import { postWithdrawal } from '../ledger/withdrawals';
import { notifyUser } from '../notifications/notify';
import { describeRestrictions, lockRequester } from '../requests/requester';
import { recordStateChange } from '../requests/timeline';
import { getWithdrawalEligibility } from './eligibility';

async function createWithdrawal(
  scope: TransactionScope,
  withdrawal: { id: string; memberId: string; amount: string },
): Promise<void> {
  const { id, memberId, amount } = withdrawal;
  const account = await lockRequester(scope, memberId);
  const bankAccount = await findCurrentBankAccount(scope.db, memberId);
  const eligibility = await getWithdrawalEligibility(scope, memberId);
  if (!eligibility.isEligible || !account || !bankAccount || !eligibility.payoutAccount) {
    throw new RefusalError('not_eligible', describeRestrictions(eligibility.restrictions));
  }
  const amountError = getWithdrawalAmountError(amount, eligibility.withdrawableBalance);
  if (amountError) throw new RefusalError('invalid_amount', amountError, { field: 'amount' });

  const destination = formatPayoutAccount(eligibility.payoutAccount);
  const transaction = await postWithdrawal(scope, {
    accountId: account.id,
    amount,
    sourceReference: destination,
  });
  await scope.db
    .insertInto('withdrawals')
    .values({
      ...withdrawal,
      accountId: account.id,
      bankAccountId: bankAccount.id,
      transactionId: transaction.id,
      createdAt: transaction.createdAt,
    })
    .execute();
  await recordStateChange(scope, { requestId: id, state: 'submitted', actorId: memberId });
  await notifyUser(scope, {
    userId: memberId,
    subject: 'withdrawal',
    subjectId: id,
    title: 'We have your withdrawal request',
    body: `You asked for ${formatNaira(amount)} to be paid to ${destination}. If this was not you, contact us at once.`,
  });
}

/** Returns the withdrawal's id. A stored key is answered before the PIN or any rule is checked. */
export async function submitWithdrawal(
  dependencies: Dependencies,
  actor: Actor,
  { idempotencyKey, amount, pin }: { idempotencyKey: string; amount: string; pin?: string },
): Promise<string> {
  const request = {
    userId: actor.userId,
    key: idempotencyKey,
    operation: 'withdrawal',
    body: { amount },
  };
  const existingId = await findIdempotentRecordId(dependencies, request);
  if (existingId) return existingId;

  if (pin === undefined) {
    throw new CredentialError(PIN_REQUIRED_CODE, 'Enter your PIN to send this withdrawal.', 'pin');
  }
  await verifyPin(dependencies, actor, pin);
  const { recordId } = await runIdempotently(dependencies, request, (scope, id) =>
    createWithdrawal(scope, { id, memberId: actor.userId, amount }),
  );
  return recordId;
}
