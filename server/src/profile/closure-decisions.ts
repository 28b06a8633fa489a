import { CLOSURE_BLOCKER_LABELS } from '@rumbu/contract/api/closure';
import { recordFormerAssignments } from '../agents/assignments';
import { recordAuditEvent } from '../audit/record';
import { endUserSessions } from '../auth/sessions';
import { runInTransaction, type Dependencies, type TransactionScope } from '../dependencies';
import { ConflictError, NotFoundError } from '../errors';
import { listOpenAccounts } from '../home/accounts';
import { notifyUser } from '../notifications/notify';
import { listCards, removeCard } from '../payments/cards';
import { lockUser } from '../users/lock-user';
import { listClosureBlockers } from './closure-blockers';

type Decision = { state: 'closed' } | { state: 'declined'; declineReason: string };

/** Locks the member, resolves their open request and returns the member's id. */
async function resolveRequest(
  scope: TransactionScope,
  requestId: string,
  decision: Decision,
): Promise<string> {
  const { db, clock } = scope;
  const { memberId, state } = await db
    .selectFrom('closureRequests')
    .select(['memberId', 'state'])
    .where('id', '=', requestId)
    .executeTakeFirstOrThrow(() => new NotFoundError('request'));
  await lockUser(scope, memberId);
  const message =
    state === 'cancelled'
      ? 'The member has cancelled this request.'
      : 'This request has already been decided.';
  await db
    .updateTable('closureRequests')
    .set({ ...decision, resolvedAt: clock.now() })
    .where('id', '=', requestId)
    .where('state', '=', 'open')
    .returning('id')
    .executeTakeFirstOrThrow(() => new ConflictError('already_decided', message));
  return memberId;
}

async function closeEmptyAccounts(
  { db, clock }: TransactionScope,
  memberId: string,
): Promise<void> {
  const accountIds = (await listOpenAccounts(db, memberId)).map(({ id }) => id);
  // The update comes first for its row locks: nothing can post between the check and the commit.
  await db
    .updateTable('accounts')
    .set({ closedAt: clock.now() })
    .where((builder) => builder('id', '=', builder.fn.any(builder.val(accountIds))))
    .execute();
  const blockers = await listClosureBlockers(db, memberId);
  if (blockers.length === 0) return;
  const sentences = blockers.map((blocker) => `${CLOSURE_BLOCKER_LABELS[blocker]}.`);
  throw new ConflictError(
    'closure_blocked',
    `This account cannot be closed yet. ${sentences.join(' ')}`,
  );
}

async function endMembership(scope: TransactionScope, memberId: string): Promise<void> {
  const { db, clock } = scope;
  const { agentId } = await lockUser(scope, memberId);
  if (agentId) await recordFormerAssignments(db, agentId, [memberId]);
  await db
    .updateTable('users')
    .set({ status: 'closed', agentId: null })
    .where('id', '=', memberId)
    .execute();
  await db
    .updateTable('employerLinks')
    .set({ endedAt: clock.now() })
    .where('memberId', '=', memberId)
    .where('endedAt', 'is', null)
    .execute();
  // Removing a card also pauses its schedules.
  for (const card of await listCards(db, memberId)) await removeCard(scope, memberId, card.id);
  await endUserSessions(scope, memberId);
}

/** Closes the membership with its own and its children's accounts. No record is deleted. */
export function closeAccount(
  dependencies: Dependencies,
  actorId: string,
  requestId: string,
): Promise<void> {
  return runInTransaction(dependencies, async (scope) => {
    const memberId = await resolveRequest(scope, requestId, { state: 'closed' });
    await closeEmptyAccounts(scope, memberId);
    await endMembership(scope, memberId);
    await recordAuditEvent(scope, {
      actorId,
      action: 'account.closed',
      subjectUserId: memberId,
      subjectId: requestId,
    });
    await notifyUser(scope, {
      userId: memberId,
      subject: 'closure',
      title: 'Your account is closed',
      body: 'We have closed your Rumbu account, as you asked, and removed your saved cards. We keep your pension records: contact us if you need a statement.',
    });
  });
}

export function declineClosure(
  dependencies: Dependencies,
  actorId: string,
  requestId: string,
  reason: string,
): Promise<void> {
  return runInTransaction(dependencies, async (scope) => {
    const memberId = await resolveRequest(scope, requestId, {
      state: 'declined',
      declineReason: reason,
    });
    await recordAuditEvent(scope, {
      actorId,
      action: 'closure.declined',
      subjectUserId: memberId,
      subjectId: requestId,
      details: { reason },
    });
    await notifyUser(scope, {
      userId: memberId,
      subject: 'closure',
      title: 'We could not close your account',
      body: `Your account stays open. The reason: ${reason}`,
    });
  });
}
