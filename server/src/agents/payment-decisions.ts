import { recordAuditEvent, type AuditDetails } from '../audit/record';
import type { TransactionScope } from '../dependencies';
import { ConflictError, NotFoundError } from '../errors';
import { findOwnAccount, lockAccount } from '../ledger/accounts';
import { matchBankCredit } from '../ledger/clearing';
import { notifyUser } from '../notifications/notify';
import { describePayment } from './contribution-notices';
import { contributionStatus } from './contribution-status';
import { creditHeldContribution } from './credit-contribution';
import type { AgentContribution } from './tables';

export interface PaymentDecision {
  actorId: string;
  contributionId: string;
}

/** Locks the member's account, which a reversal also takes, and then the contribution. */
async function lockContribution(
  scope: TransactionScope,
  contributionId: string,
  expectedStatus: 'held' | 'credited',
): Promise<AgentContribution> {
  const query = scope.db
    .selectFrom('agentContributions')
    .selectAll()
    .select(contributionStatus.as('status'))
    .where('id', '=', contributionId);
  const { memberId } = await query.executeTakeFirstOrThrow(() => new NotFoundError('payment'));
  const account = await findOwnAccount(scope.db, memberId);
  if (account) await lockAccount(scope, account.id);
  const { status, ...contribution } = await query.forNoKeyUpdate().executeTakeFirstOrThrow();
  if (status === expectedStatus) return contribution;
  const message =
    status === 'held'
      ? 'This payment is held. Credit it before matching it.'
      : `This payment has already been ${status}.`;
  throw new ConflictError('already_decided', message);
}

function auditDecision(
  scope: TransactionScope,
  actorId: string,
  { id, memberId, reference, amount }: AgentContribution,
  decision: { outcome: 'matched' | 'credited' | 'declined'; details?: AuditDetails },
): Promise<void> {
  return recordAuditEvent(scope, {
    actorId,
    action: `agentPayment.${decision.outcome}`,
    subjectUserId: memberId,
    subjectId: id,
    details: { reference, amount, ...decision.details },
  });
}

export async function matchAgentPayment(
  scope: TransactionScope,
  { actorId, contributionId, bankReference }: PaymentDecision & { bankReference: string },
): Promise<void> {
  const contribution = await lockContribution(scope, contributionId, 'credited');
  const { transactionId } = contribution;
  if (!transactionId) throw new Error(`Contribution ${contributionId} has no transactionId`);
  await matchBankCredit(scope, { transactionId, bankReference, matchedByUserId: actorId });
  await scope.db
    .updateTable('agentContributions')
    .set({ state: 'matched' })
    .where('id', '=', contributionId)
    .execute();
  await auditDecision(scope, actorId, contribution, {
    outcome: 'matched',
    details: { bankReference },
  });
  await notifyUser(scope, {
    userId: contribution.memberId,
    subject: 'transaction',
    subjectId: transactionId,
    title: 'Your contribution has cleared',
    body: `Our bank has confirmed your ${describePayment(contribution)}.`,
  });
}

export async function creditHeldPayment(
  scope: TransactionScope,
  { actorId, contributionId }: PaymentDecision,
): Promise<void> {
  const contribution = await lockContribution(scope, contributionId, 'held');
  await creditHeldContribution(scope, contribution);
  await auditDecision(scope, actorId, contribution, { outcome: 'credited' });
  await notifyUser(scope, {
    userId: contribution.agentId,
    subject: 'commission',
    title: 'A held payment was credited',
    body: `The office credited the ${describePayment(contribution)}. The commission is yours.`,
  });
}

export async function declineHeldPayment(
  scope: TransactionScope,
  { actorId, contributionId, reason }: PaymentDecision & { reason: string },
): Promise<void> {
  const contribution = await lockContribution(scope, contributionId, 'held');
  await scope.db
    .updateTable('agentContributions')
    .set({ state: 'declined', declineReason: reason })
    .where('id', '=', contributionId)
    .execute();
  await auditDecision(scope, actorId, contribution, { outcome: 'declined', details: { reason } });
  const notice = {
    title: 'A contribution was declined',
    body: `The ${describePayment(contribution)} was not credited. Reason: ${reason}`,
  };
  await notifyUser(scope, { ...notice, userId: contribution.memberId, subject: 'transaction' });
  await notifyUser(scope, { ...notice, userId: contribution.agentId, subject: 'agentMember' });
}
