import { Decimal, formatNaira, type Page } from '@rumbu/contract';
import { OPEN_TRANSFER_STATES, UNDECIDED_TRANSFER_STATES } from '@rumbu/contract/api/transfers';
import type {
  StaffTransfer,
  StaffTransferDetail,
  TransferAction,
  TransferQueueQuery,
} from '@rumbu/contract/staff/transfers';
import type { Actor } from '../auth/actor';
import { fetchPage, mapPage } from '../database/pagination';
import type { Dependencies } from '../dependencies';
import { findOwnAccount } from '../ledger/accounts';
import { getClearedFunds } from '../ledger/clearing';
import type { AccountValue } from '../ledger/tables';
import { canReinstateRequest } from '../requests/employer-decisions';
import { matchesUserSearch } from '../members/search';
import { getRequester } from '../requests/requester';
import { listStateChanges } from '../requests/timeline';
import { hasOpenWithdrawal } from '../withdrawals/queries';
import {
  getTransferRow,
  isTransferVisibleTo,
  selectVisibleTransfers,
  type TransferRow,
} from './queries';

/** The state machine of a transfer: every staff decision is checked against this list. */
export function listTransferActions(
  transfer: TransferRow,
  actor: Actor,
  now: Date,
): TransferAction[] {
  if (transfer.state === 'requested') return ['approve', 'startReview', 'reject'];
  if (transfer.state === 'underReview') return ['approve', 'reject'];
  if (actor.role !== 'administrator') return [];
  if (transfer.state === 'approved') return ['complete', 'revoke'];
  return canReinstateRequest(transfer, now) ? ['reinstate'] : [];
}

/** What the completion of `transfer` waits for, as sentences for an administrator. */
export async function listCompletionBlockers(
  dependencies: Dependencies,
  account: AccountValue,
  transfer: TransferRow,
): Promise<string[]> {
  const blockers: string[] = [];
  const { kycStatus } = await getRequester(dependencies.db, account.ownerUserId);
  if (kycStatus !== 'verified') blockers.push("The member's identity is no longer verified.");
  if (await hasOpenWithdrawal(dependencies.db, account.ownerUserId)) {
    blockers.push('A withdrawal is still open.');
  }
  const { unclearedAmount } = await getClearedFunds(dependencies, account);
  if (!new Decimal(unclearedAmount).isZero()) {
    blockers.push(`${formatNaira(unclearedAmount)} paid in has not cleared.`);
  }
  const target = await dependencies.db
    .selectFrom('pfas')
    .select('isActive')
    .where('id', '=', transfer.toPfaId)
    .executeTakeFirstOrThrow();
  if (!target.isActive) blockers.push(`${transfer.toPfaName} is not accepting members.`);
  return blockers;
}

function toStaffTransfer(row: TransferRow, actor: Actor, now: Date): StaffTransfer {
  return {
    ...row,
    createdAt: row.createdAt.toISOString(),
    actions: listTransferActions(row, actor, now),
  };
}

export async function listTransferQueue(
  { db, clock }: Dependencies,
  actor: Actor,
  { queue, search, ...pageQuery }: TransferQueueQuery,
): Promise<Page<StaffTransfer>> {
  const states = queue === 'undecided' ? UNDECIDED_TRANSFER_STATES : [queue];
  let query = selectVisibleTransfers(db, actor).where('pfaTransfers.state', 'in', states);
  if (search) query = query.where(matchesUserSearch(search));
  const order = queue === 'completed' || queue === 'rejected' ? 'desc' : 'asc';
  const page = await fetchPage(query, pageQuery, { table: 'pfaTransfers', order });
  return mapPage(page, (row) => toStaffTransfer(row, actor, clock.now()));
}

export function countWaitingTransfers(
  { db }: Dependencies,
  actor: Actor,
): Promise<{ count: number }> {
  const states = actor.role === 'administrator' ? OPEN_TRANSFER_STATES : UNDECIDED_TRANSFER_STATES;
  return db
    .selectFrom('pfaTransfers')
    .select(({ fn }) => fn.countAll<number>().as('count'))
    .where(isTransferVisibleTo(actor))
    .where('pfaTransfers.state', 'in', states)
    .executeTakeFirstOrThrow();
}

export async function getStaffTransfer(
  dependencies: Dependencies,
  actor: Actor,
  transferId: string,
): Promise<StaffTransferDetail> {
  const { db, clock } = dependencies;
  const row = await getTransferRow(db, actor, transferId);
  const transfer = toStaffTransfer(row, actor, clock.now());
  const account = transfer.actions.includes('complete')
    ? await findOwnAccount(db, transfer.memberId)
    : undefined;
  return {
    ...transfer,
    timeline: await listStateChanges(db, actor, [transferId]),
    completion: account
      ? {
          totalValue: account.totalValue,
          blockers: await listCompletionBlockers(dependencies, account, row),
        }
      : null,
  };
}
