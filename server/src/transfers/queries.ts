import type { Page, PageQuery } from '@rumbu/contract';
import {
  OPEN_TRANSFER_STATES,
  UNDECIDED_TRANSFER_STATES,
  type TransferDetail,
  type TransferState,
} from '@rumbu/contract/api/transfers';
import type { StaffTransfer } from '@rumbu/contract/staff/transfers';
import { sql, type RawBuilder, type Selectable, type SelectQueryBuilder } from 'kysely';
import type { Actor } from '../auth/actor';
import type { Database } from '../database/connection';
import { hasRows } from '../database/exists';
import { fetchPage, mapPage } from '../database/pagination';
import type { Tables } from '../database/tables';
import { NotFoundError } from '../errors';
import { hasLaterRequest, isRequestVisibleTo } from '../requests/employer-decisions';
import { listStateChanges } from '../requests/timeline';
import type { PfaTransferTable } from './tables';

export type TransferRow = Selectable<PfaTransferTable> &
  Pick<StaffTransfer, 'fromPfaName' | 'toPfaName' | 'memberName' | 'memberNumber'> & {
    isSuperseded: boolean;
  };

export function isTransferVisibleTo(actor: Actor): RawBuilder<boolean> {
  return isRequestVisibleTo(actor, 'pfaTransfers', UNDECIDED_TRANSFER_STATES);
}

export function selectVisibleTransfers(
  db: Database,
  actor: Actor,
): SelectQueryBuilder<Tables, 'pfaTransfers' | 'users', TransferRow> {
  return db
    .selectFrom('pfaTransfers')
    .innerJoin('users', 'users.id', 'pfaTransfers.memberId')
    .selectAll('pfaTransfers')
    .select([
      'users.fullName as memberName',
      'users.memberNumber',
      sql<string>`(select name from pfas where pfas.id = from_pfa_id)`.as('fromPfaName'),
      sql<string>`(select name from pfas where pfas.id = to_pfa_id)`.as('toPfaName'),
      hasLaterRequest('pfaTransfers').as('isSuperseded'),
    ])
    .where(isTransferVisibleTo(actor));
}

export function getTransferRow(
  db: Database,
  actor: Actor,
  transferId: string,
): Promise<TransferRow> {
  return selectVisibleTransfers(db, actor)
    .where('pfaTransfers.id', '=', transferId)
    .executeTakeFirstOrThrow(() => new NotFoundError('transfer'));
}

export async function getTransfer(
  db: Database,
  actor: Actor,
  transferId: string,
): Promise<TransferDetail> {
  const row = await getTransferRow(db, actor, transferId);
  const timeline = await listStateChanges<TransferState>(db, actor, [transferId]);
  return { ...row, createdAt: row.createdAt.toISOString(), timeline };
}

export async function listTransfers(
  db: Database,
  actor: Actor,
  pageQuery: PageQuery,
): Promise<Page<TransferDetail>> {
  const page = await fetchPage(selectVisibleTransfers(db, actor), pageQuery, {
    table: 'pfaTransfers',
  });
  const transferIds = page.items.map((row) => row.id);
  const changes = await listStateChanges<TransferState>(db, actor, transferIds);
  return mapPage(page, (row) => ({
    ...row,
    createdAt: row.createdAt.toISOString(),
    timeline: changes.filter((change) => change.requestId === row.id),
  }));
}

/** `memberId` is a value or a column. */
export function selectOpenTransfers(memberId: string | RawBuilder<unknown>): RawBuilder<unknown> {
  return sql`
    select from pfa_transfers where member_id = ${memberId} and state = any(${OPEN_TRANSFER_STATES})`;
}

export function hasOpenTransfer(db: Database, memberId: string): Promise<boolean> {
  return hasRows(db, selectOpenTransfers(memberId));
}
