import { formatDate } from '@rumbu/contract';
import { getTransferStatus, type TransferState } from '@rumbu/contract/api/transfers';
import type { TransferAction } from '@rumbu/contract/staff/transfers';
import { recordAuditEvent } from '../audit/record';
import type { Actor } from '../auth/actor';
import { getToday } from '../clock';
import type { TransactionScope } from '../dependencies';
import { ConflictError } from '../errors';
import type { AccountValue } from '../ledger/tables';
import { postPfaTransfer } from '../ledger/transfers';
import { notifyUser } from '../notifications/notify';
import { getEmployerDecisionColumns } from '../requests/employer-decisions';
import { lockRequester } from '../requests/requester';
import { recordStateChange } from '../requests/timeline';
import { assertNotOwnRecord } from '../users/own-record';
import { getExpectedTransferDate } from './eligibility';
import { getTransferRow, type TransferRow } from './queries';
import { listCompletionBlockers, listTransferActions } from './queue';

export interface TransferDecision {
  transferId: string;
  action: TransferAction;
  reason?: string;
}

const OUTCOMES: Record<TransferAction, { state: TransferState; auditVerb: string; title: string }> =
  {
    startReview: {
      state: 'underReview',
      auditVerb: 'reviewStarted',
      title: 'Your transfer is under review',
    },
    approve: { state: 'approved', auditVerb: 'approved', title: 'Your transfer is approved' },
    reinstate: {
      state: 'approved',
      auditVerb: 'reinstated',
      title: 'Your transfer is now approved',
    },
    reject: { state: 'rejected', auditVerb: 'rejected', title: 'Your transfer was rejected' },
    revoke: { state: 'rejected', auditVerb: 'revoked', title: 'Your transfer was stopped' },
    complete: { state: 'completed', auditVerb: 'completed', title: 'Your transfer is complete' },
  };

function describeOutcome(transfer: TransferRow, { action, reason }: TransferDecision): string {
  const { fromPfaName, toPfaName, expectedDate } = transfer;
  const expectation = `Your pension is expected to move to ${toPfaName} by ${formatDate(expectedDate)}.`;
  switch (action) {
    case 'startReview':
      return `Your request to move to ${toPfaName} is being checked. There is nothing for you to do.`;
    case 'approve':
      return expectation;
    case 'reinstate':
      return `We have overruled your employer's rejection. ${expectation} Reason: ${reason}`;
    case 'complete':
      return `Your whole pension is now with ${toPfaName}.`;
    default:
      return `Your pension stays with ${fromPfaName}. Reason: ${reason}`;
  }
}

async function movePension(
  scope: TransactionScope,
  transfer: TransferRow,
  account: AccountValue | undefined,
): Promise<void> {
  if (account?.pfaId !== transfer.fromPfaId) {
    throw new ConflictError(
      'pfa_changed',
      `This pension is no longer with ${transfer.fromPfaName}.`,
    );
  }
  const blockers = await listCompletionBlockers(scope, account, transfer);
  if (blockers.length > 0) {
    throw new ConflictError('completion_blocked', `This transfer must wait. ${blockers.join(' ')}`);
  }
  await postPfaTransfer(scope, account.id, transfer.toPfaId);
}

/** Every change to a transfer holds `lockRequester`, so the row that is read under it is current. */
export async function decideTransfer(
  scope: TransactionScope,
  actor: Actor,
  decision: TransferDecision,
): Promise<void> {
  const { transferId, action, ...details } = decision;
  const { memberId } = await getTransferRow(scope.db, actor, transferId);
  const account = await lockRequester(scope, memberId);
  await assertNotOwnRecord(scope.db, actor, memberId);
  const transfer = await getTransferRow(scope.db, actor, transferId);
  const now = scope.clock.now();
  if (!listTransferActions(transfer, actor, now).includes(action)) {
    const status = getTransferStatus(transfer).label.toLowerCase();
    throw new ConflictError(
      'invalid_state',
      `That cannot be done, because this transfer is now ${status}.`,
    );
  }

  if (account?.closedAt) throw new ConflictError('account_closed', 'This membership is closed.');
  if (action === 'complete') await movePension(scope, transfer, account);
  const { state, auditVerb, title } = OUTCOMES[action];
  const expectedDate =
    action === 'reinstate' ? getExpectedTransferDate(getToday(scope)) : transfer.expectedDate;
  await scope.db
    .updateTable('pfaTransfers')
    .set({
      ...getEmployerDecisionColumns(actor, state, now),
      state,
      expectedDate,
      completedAt: action === 'complete' ? now : null,
    })
    .where('id', '=', transferId)
    .execute();
  await recordStateChange(scope, {
    ...details,
    requestId: transferId,
    state,
    actorId: actor.userId,
  });
  await recordAuditEvent(scope, {
    actorId: actor.userId,
    action: `transfer.${auditVerb}`,
    subjectUserId: memberId,
    subjectId: transferId,
    details: { from: transfer.fromPfaName, to: transfer.toPfaName, ...details },
  });
  await notifyUser(scope, {
    userId: memberId,
    subject: 'transfer',
    subjectId: transferId,
    title,
    body: describeOutcome({ ...transfer, expectedDate }, decision),
  });
}
