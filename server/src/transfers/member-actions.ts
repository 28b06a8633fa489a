import { formatDate } from '@rumbu/contract';
import {
  isTransferUndecided,
  type TransferDetail,
  type TransferRequest,
} from '@rumbu/contract/api/transfers';
import type { Actor } from '../auth/actor';
import type { TransactionScope } from '../dependencies';
import { ConflictError, RefusalError } from '../errors';
import { createId } from '../ids';
import { assertPfaSelectable } from '../ledger/accounts';
import { notifyUser } from '../notifications/notify';
import { describeRestrictions, lockRequester } from '../requests/requester';
import { recordStateChange } from '../requests/timeline';
import { getTransferEligibility } from './eligibility';
import { getTransfer } from './queries';

export async function requestTransfer(
  scope: TransactionScope,
  actor: Actor,
  request: TransferRequest,
): Promise<TransferDetail> {
  const { db, clock } = scope;
  const memberId = actor.userId;
  await lockRequester(scope, memberId);
  const { restrictions, currentPfa, expectedDate } = await getTransferEligibility(scope, memberId);
  if (restrictions.length > 0 || !currentPfa) {
    throw new ConflictError('not_eligible', describeRestrictions(restrictions));
  }
  if (request.toPfaId === currentPfa.id) {
    const message = `Your pension is already with ${currentPfa.name}. Choose another administrator.`;
    throw new RefusalError('same_pfa', message, { field: 'toPfaId' });
  }
  await assertPfaSelectable(db, request.toPfaId, 'toPfaId');

  const id = createId();
  await db
    .insertInto('pfaTransfers')
    .values({
      ...request,
      id,
      memberId,
      fromPfaId: currentPfa.id,
      expectedDate,
      createdAt: clock.now(),
    })
    .execute();
  await recordStateChange(scope, { requestId: id, state: 'requested', actorId: memberId });
  const transfer = await getTransfer(db, actor, id);
  await notifyUser(scope, {
    userId: memberId,
    subject: 'transfer',
    subjectId: id,
    title: 'We have your transfer request',
    body: `You asked to move your pension to ${transfer.toPfaName}. It is expected by ${formatDate(expectedDate)}. You can cancel in the app until it is approved.`,
  });
  return transfer;
}

/** A repeat succeeds, so that a lost reply can be retried. */
export async function cancelTransfer(
  scope: TransactionScope,
  actor: Actor,
  transferId: string,
): Promise<TransferDetail> {
  const { db } = scope;
  await lockRequester(scope, actor.userId);
  const transfer = await getTransfer(db, actor, transferId);
  if (transfer.isCancelled) return transfer;
  if (!isTransferUndecided(transfer.state)) {
    const message = `This transfer has already been ${transfer.state}, so it cannot be cancelled.`;
    throw new ConflictError('already_decided', message);
  }
  await db
    .updateTable('pfaTransfers')
    .set({ state: 'rejected', isCancelled: true })
    .where('id', '=', transferId)
    .execute();
  await recordStateChange(scope, {
    requestId: transferId,
    state: 'rejected',
    actorId: actor.userId,
  });
  return getTransfer(db, actor, transferId);
}
