import { quoteContribution } from '@rumbu/contract';
import {
  PAYMENT_CHANNEL_LABELS,
  type AgentContributionOutcome,
  type AgentContributionRequest,
} from '@rumbu/contract/api/agent-contributions';
import { isUniqueViolation, type Database } from '../database/connection';
import type { Dependencies, TransactionScope } from '../dependencies';
import { ConflictError, NotFoundError, RefusalError } from '../errors';
import { hashRequest, runIdempotently, type IdempotentRequest } from '../idempotency/service';
import { createId } from '../ids';
import type { AgentCreditPoster } from '../ledger/agent-credit';
import { createTransactionReference } from '../ledger/reference';
import { notifyUser } from '../notifications/notify';
import { buildCreditedNotice, buildHeldNotice } from './contribution-notices';
import { getContributionOutcome } from './contribution-status';
import { creditHeldContribution } from './credit-contribution';
import { awardEnrolmentCommissions } from './enrolment-commissions';

interface ContributionRequest extends IdempotentRequest {
  body: AgentContributionRequest;
}

/** The normal case, in one statement. Returns null when it posted nothing. */
async function postNewContribution(
  dependencies: Dependencies,
  postAgentCredit: AgentCreditPoster,
  request: ContributionRequest,
): Promise<AgentContributionOutcome | null> {
  const { clock, settings } = dependencies;
  const { body } = request;
  if (!settings.policy.agentChannels.includes(body.channel)) return null;
  const receivedAt = clock.now().toISOString();
  const id = createId();
  const notice = buildCreditedNotice(body);
  const posted = await postAgentCredit({
    memberId: body.memberId,
    reference: body.reference,
    type: body.type,
    channel: body.channel,
    amount: body.amount,
    agentId: request.userId,
    idempotencyKey: request.key,
    operation: request.operation,
    requestHash: hashRequest(dependencies, request).toString('hex'),
    contributionId: id,
    transactionId: createId(),
    transactionReference: createTransactionReference(),
    fee: quoteContribution(body.amount).fee,
    commission: settings.policy.contributionCommission,
    noticeTitle: notice.title,
    noticeBody: notice.body,
    recordedAtSeconds: Date.parse(body.recordedAt) / 1000,
    receivedAt,
  }).catch((error: unknown) => {
    if (!isUniqueViolation(error, 'agent_contributions_reference_key')) throw error;
    return undefined;
  });
  if (!posted) return null;
  if (posted.isEnrolmentCommissionPending) {
    await awardEnrolmentCommissions(dependencies, body.memberId);
  }
  return { id, status: 'credited', declineReason: null, receivedAt };
}

/** Throws a `NotFoundError` when the member has never been assigned to the agent. */
async function getAssignment(
  db: Database,
  agentId: string,
  memberId: string,
): Promise<'current' | 'former'> {
  const formerAssignment = db
    .selectFrom('formerAssignments')
    .select('agentId')
    .where('memberId', '=', memberId)
    .where('agentId', '=', agentId);
  const member = await db
    .selectFrom('users')
    .select('agentId')
    .where('id', '=', memberId)
    .where((where) => where('agentId', '=', agentId).or(where.exists(formerAssignment)))
    .executeTakeFirstOrThrow(() => new NotFoundError('member'));
  return member.agentId === agentId ? 'current' : 'former';
}

async function holdOrCreditContribution(
  scope: TransactionScope,
  { userId: agentId, body }: ContributionRequest,
  id: string,
): Promise<void> {
  const { db, clock, settings } = scope;
  const { memberId, reference, channel, amount } = body;
  const assignment = await getAssignment(db, agentId, memberId);
  if (!settings.policy.agentChannels.includes(channel)) {
    const message = `${PAYMENT_CHANNEL_LABELS[channel]} payments are not accepted.`;
    throw new RefusalError('channel_unavailable', message, { field: 'channel' });
  }
  const contribution = await db
    .insertInto('agentContributions')
    .values({
      id,
      agentId,
      memberId,
      reference,
      channel,
      amount,
      fee: quoteContribution(amount).fee,
      contributionType: body.type,
      state: 'held',
      recordedAt: new Date(body.recordedAt),
      createdAt: clock.now(),
    })
    .onConflict((conflict) => conflict.column('reference').doNothing())
    .returningAll()
    .executeTakeFirstOrThrow(
      () =>
        new ConflictError('reference_used', 'A payment with this reference is already recorded.'),
    );
  if (assignment === 'current') return creditHeldContribution(scope, contribution);
  await notifyUser(scope, { ...buildHeldNotice(body), userId: memberId, subject: 'transaction' });
}

export async function recordContribution(
  dependencies: Dependencies,
  postAgentCredit: AgentCreditPoster,
  agentId: string,
  key: string,
  body: AgentContributionRequest,
): Promise<AgentContributionOutcome> {
  const request = { userId: agentId, key, operation: 'agentContribution', body };
  const outcome = await postNewContribution(dependencies, postAgentCredit, request);
  if (outcome) return outcome;
  const { recordId } = await runIdempotently(dependencies, request, (scope, id) =>
    holdOrCreditContribution(scope, request, id),
  );
  return getContributionOutcome(dependencies.db, agentId, recordId);
}
