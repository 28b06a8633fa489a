import type { TransactionScope } from '../dependencies';
import { RefusalError } from '../errors';
import { findOwnAccount } from '../ledger/accounts';
import { postCredit } from '../ledger/credits';
import { notifyUser } from '../notifications/notify';
import { assertAccountFundable } from '../payments/funding-rules';
import { buildCreditedNotice } from './contribution-notices';
import { awardEnrolmentCommissions } from './enrolment-commissions';
import type { AgentContribution } from './tables';

/** Posts a held `contribution`, whose row the caller has locked, with its commission. */
export async function creditHeldContribution(
  scope: TransactionScope,
  contribution: AgentContribution,
): Promise<void> {
  const { db, clock, settings } = scope;
  const { agentId, memberId } = contribution;
  const account = await findOwnAccount(db, memberId);
  if (!account) {
    throw new RefusalError('kyc_required', 'This member must submit KYC before contributing.');
  }
  await assertAccountFundable(scope, memberId, account.id);
  const { id: transactionId } = await postCredit(scope, {
    accountId: account.id,
    kind: 'agentRecorded',
    contributionType: contribution.contributionType,
    amount: contribution.amount,
    fee: contribution.fee,
    sourceReference: contribution.reference,
    recordedByAgentId: agentId,
    clearsAt: null,
  });
  await db
    .updateTable('agentContributions')
    .set({ state: 'credited', transactionId })
    .where('id', '=', contribution.id)
    .execute();
  await db
    .insertInto('commissions')
    .values({
      agentId,
      memberId,
      transactionId,
      kind: 'contribution',
      amount: settings.policy.contributionCommission,
      createdAt: clock.now(),
    })
    .execute();
  await awardEnrolmentCommissions(scope, memberId);
  await notifyUser(scope, {
    ...buildCreditedNotice(contribution),
    userId: memberId,
    subject: 'transaction',
    subjectId: transactionId,
  });
}
