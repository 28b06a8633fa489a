import { formatNaira } from '@rumbu/contract';
import {
  formatPayoutAccount,
  getWithdrawalAmountError,
  type WithdrawalState,
} from '@rumbu/contract/api/withdrawals';
import { REINSTATEMENT_WINDOW_DAYS } from '@rumbu/contract/staff/requests';
import type { WithdrawalAction } from '@rumbu/contract/staff/withdrawals';
import type { Updateable } from 'kysely';
import { recordAuditEvent } from '../audit/record';
import type { Actor } from '../auth/actor';
import { findCurrentBankAccount } from '../bank-accounts/records';
import type { TransactionScope } from '../dependencies';
import { ConflictError } from '../errors';
import { reverseTransaction } from '../ledger/reversals';
import { postWithdrawal } from '../ledger/withdrawals';
import { notifyUser } from '../notifications/notify';
import { getEmployerDecisionColumns } from '../requests/employer-decisions';
import { lockRequester } from '../requests/requester';
import { recordStateChange } from '../requests/timeline';
import { assertNotOwnRecord } from '../users/own-record';
import { getWithdrawalEligibility } from './eligibility';
import { getQueuedWithdrawal, listWithdrawalActions, type QueuedWithdrawal } from './queue';
import type { WithdrawalTable } from './tables';

export interface WithdrawalDecision {
  withdrawalId: string;
  action: WithdrawalAction;
  reason?: string;
  bankReference?: string;
}

const OUTCOMES: Record<
  WithdrawalAction,
  { state: WithdrawalState; auditVerb: string; title: string }
> = {
  approve: { state: 'processing', auditVerb: 'approved', title: 'Your withdrawal is approved' },
  reinstate: {
    state: 'processing',
    auditVerb: 'reinstated',
    title: 'Your withdrawal is now approved',
  },
  reject: { state: 'rejected', auditVerb: 'rejected', title: 'Your withdrawal was rejected' },
  revoke: { state: 'rejected', auditVerb: 'revoked', title: 'Your withdrawal was stopped' },
  recordPayment: { state: 'paid', auditVerb: 'paid', title: 'Your withdrawal has been paid' },
  recordRefusal: {
    state: 'rejected',
    auditVerb: 'refusedByBank',
    title: 'The bank could not pay your withdrawal',
  },
};

function createConflictError(
  { state, paymentFileId }: QueuedWithdrawal,
  action: WithdrawalAction,
): ConflictError {
  const isOpen = state === 'submitted' || state === 'processing';
  const isBankAnswer = action === 'recordPayment' || action === 'recordRefusal';
  if (isOpen && isBankAnswer) {
    return paymentFileId
      ? new ConflictError(
          'second_administrator_required',
          "You authorised this withdrawal, so another administrator must record the bank's answer.",
        )
      : new ConflictError('not_issued', 'This withdrawal is not in a payment file yet.');
  }
  if (isOpen && paymentFileId) {
    return new ConflictError(
      'already_issued',
      "This withdrawal is in a payment file, so only the bank's answer can end it.",
    );
  }
  if (state === 'submitted')
    return new ConflictError('not_decided', 'This withdrawal has not been decided yet.');
  if (state === 'rejected' && action === 'reinstate') {
    return new ConflictError(
      'cannot_reinstate',
      `Only an employer's rejection of the member's latest withdrawal can be overruled, within ${REINSTATEMENT_WINDOW_DAYS} days.`,
    );
  }
  const outcome = state === 'processing' ? 'approved' : state;
  return new ConflictError('already_decided', `This withdrawal has already been ${outcome}.`);
}

function createShortfallError({ role }: Actor): ConflictError {
  const message =
    role === 'administrator'
      ? 'This member has an open shortfall. Settle it first, or reject the withdrawal.'
      : 'An administrator must decide this withdrawal.';
  return new ConflictError('approval_blocked', message);
}

/** Sells units again under the rules that a new request would meet. Returns the transaction's id. */
async function repostWithdrawal(
  scope: TransactionScope,
  withdrawal: QueuedWithdrawal,
): Promise<string> {
  const { memberId, accountId, amount } = withdrawal;
  const bankAccount = await findCurrentBankAccount(scope.db, memberId);
  if (bankAccount?.id !== withdrawal.bankAccountId) {
    throw new ConflictError(
      'cannot_reinstate',
      'The bank account has changed, so the member must make a new request.',
    );
  }
  const { restrictions, withdrawableBalance } = await getWithdrawalEligibility(scope, memberId);
  const refusal = restrictions[0]?.title ?? getWithdrawalAmountError(amount, withdrawableBalance);
  if (refusal) {
    throw new ConflictError(
      'cannot_reinstate',
      `The member could not make this withdrawal today. They would be told: “${refusal}”`,
    );
  }
  const sourceReference = formatPayoutAccount(withdrawal.payoutAccount);
  return (await postWithdrawal(scope, { accountId, amount, sourceReference })).id;
}

/** Posts what the decision moves in the ledger, and returns the columns that it sets. */
async function applyDecision(
  scope: TransactionScope,
  actor: Actor,
  withdrawal: QueuedWithdrawal,
  { action, reason, bankReference }: WithdrawalDecision,
): Promise<Updateable<WithdrawalTable>> {
  switch (action) {
    case 'approve':
      if (withdrawal.paymentHold === 'shortfall') throw createShortfallError(actor);
      return { authorisedByUserId: actor.role === 'administrator' ? actor.userId : null };
    case 'reinstate':
      return {
        authorisedByUserId: actor.userId,
        transactionId: await repostWithdrawal(scope, withdrawal),
      };
    case 'recordPayment':
      return { recordedByUserId: actor.userId, bankReference };
    case 'reject':
    case 'revoke':
    case 'recordRefusal':
      await reverseTransaction(scope, {
        transactionId: withdrawal.transactionId,
        reason: `Withdrawal not paid: ${reason}`,
      });
      return { recordedByUserId: action === 'recordRefusal' ? actor.userId : null };
  }
}

function describeOutcome(
  withdrawal: QueuedWithdrawal,
  { action, reason, bankReference }: WithdrawalDecision,
): string {
  const amount = formatNaira(withdrawal.amount);
  const destination = formatPayoutAccount(withdrawal.payoutAccount);
  switch (action) {
    case 'approve':
      return `${amount} will be paid to ${destination}. We will tell you when the bank has paid it.`;
    case 'reinstate':
      return `We have overruled your employer's rejection. ${amount} has left your pension again and will be paid to ${destination}. Reason: ${reason}`;
    case 'recordPayment':
      return `${amount} was paid to ${destination}. The bank's reference is ${bankReference}.`;
    default:
      return `The ${amount} you asked for is back in your pension. Reason: ${reason}`;
  }
}

/** Reads the withdrawal under its row lock, which `issuePaymentFile` also takes. */
async function lockWithdrawal(
  scope: TransactionScope,
  actor: Actor,
  withdrawalId: string,
): Promise<QueuedWithdrawal> {
  const { memberId } = await getQueuedWithdrawal(scope, actor, withdrawalId);
  await lockRequester(scope, memberId);
  await assertNotOwnRecord(scope.db, actor, memberId);
  await scope.db
    .selectFrom('withdrawals')
    .select('id')
    .where('id', '=', withdrawalId)
    .forUpdate()
    .execute();
  return getQueuedWithdrawal(scope, actor, withdrawalId);
}

export async function decideWithdrawal(
  scope: TransactionScope,
  actor: Actor,
  decision: WithdrawalDecision,
): Promise<void> {
  const { withdrawalId, action, ...details } = decision;
  const withdrawal = await lockWithdrawal(scope, actor, withdrawalId);
  const now = scope.clock.now();
  if (!listWithdrawalActions(withdrawal, actor, now).includes(action)) {
    throw createConflictError(withdrawal, action);
  }

  const { state, auditVerb, title } = OUTCOMES[action];
  const columns = await applyDecision(scope, actor, withdrawal, decision);
  await scope.db
    .updateTable('withdrawals')
    .set({ ...columns, ...getEmployerDecisionColumns(actor, state, now), state })
    .where('id', '=', withdrawalId)
    .execute();
  await recordStateChange(scope, {
    requestId: withdrawalId,
    state,
    actorId: actor.userId,
    reason: decision.reason,
  });
  await recordAuditEvent(scope, {
    actorId: actor.userId,
    action: `withdrawal.${auditVerb}`,
    subjectUserId: withdrawal.memberId,
    subjectId: withdrawalId,
    details: { reference: withdrawal.reference, amount: withdrawal.amount, ...details },
  });
  await notifyUser(scope, {
    userId: withdrawal.memberId,
    subject: 'withdrawal',
    subjectId: withdrawalId,
    title,
    body: describeOutcome(withdrawal, decision),
  });
}
