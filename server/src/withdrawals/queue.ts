import type { Page } from '@rumbu/contract';
import type {
  PaymentHold,
  StaffWithdrawal,
  StaffWithdrawalDetail,
  WithdrawalAction,
  WithdrawalQueue,
  WithdrawalQueueQuery,
} from '@rumbu/contract/staff/withdrawals';
import { sql, type RawBuilder, type SelectQueryBuilder } from 'kysely';
import type { Actor } from '../auth/actor';
import { fetchPage, mapPage } from '../database/pagination';
import type { Tables } from '../database/tables';
import type { Dependencies } from '../dependencies';
import { NotFoundError } from '../errors';
import { selectOpenShortfalls } from '../ledger/shortfalls';
import {
  canReinstateRequest,
  hasLaterRequest,
  isRequestVisibleTo,
} from '../requests/employer-decisions';
import { listMatchingUserIds } from '../members/search';
import { listStateChanges } from '../requests/timeline';
import { selectWithdrawals, toWithdrawal, type WithdrawalRow } from './queries';

export type QueuedWithdrawal = WithdrawalRow &
  Pick<StaffWithdrawal, 'memberName' | 'memberNumber' | 'paymentHold' | 'paymentFileReference'> & {
    isSuperseded: boolean;
  };

export const QUEUE_CONDITIONS: Record<WithdrawalQueue, RawBuilder<boolean>> = {
  submitted: sql`withdrawals.state = 'submitted'`,
  approved: sql`withdrawals.state = 'processing' and withdrawals.payment_file_id is null`,
  issued: sql`withdrawals.state = 'processing' and withdrawals.payment_file_id is not null`,
  paid: sql`withdrawals.state = 'paid'`,
  rejected: sql`withdrawals.state = 'rejected'`,
};

/** What has happened since the request that must stop its payment. Needs `users` and `bankAccounts` joined. */
export function selectPaymentHold(now: Date): RawBuilder<PaymentHold | null> {
  return sql`case
    when withdrawals.state = 'rejected' or withdrawals.payment_file_id is not null then null
    when exists (${selectOpenShortfalls(sql.ref('withdrawals.memberId'))}) then 'shortfall'
    when users.status <> 'active' or users.kyc_status <> 'verified' then 'memberInactive'
    when bank_accounts.replaced_at is not null or bank_accounts.status <> 'verified'
      then 'bankAccountChanged'
    when users.withdrawals_held_until > ${now} then 'securityHold'
  end`;
}

function selectQueuedWithdrawals(
  { db, clock }: Dependencies,
  actor: Actor,
): SelectQueryBuilder<
  Tables,
  'withdrawals' | 'transactions' | 'bankAccounts' | 'banks' | 'users',
  QueuedWithdrawal
> {
  return selectWithdrawals(db)
    .innerJoin('users', 'users.id', 'withdrawals.memberId')
    .select((expression) => [
      'users.fullName as memberName',
      'users.memberNumber',
      selectPaymentHold(clock.now()).as('paymentHold'),
      hasLaterRequest('withdrawals').as('isSuperseded'),
      expression
        .selectFrom('paymentFiles')
        .select('paymentFiles.reference')
        .whereRef('paymentFiles.id', '=', 'withdrawals.paymentFileId')
        .as('paymentFileReference'),
    ])
    .where(isRequestVisibleTo(actor, 'withdrawals', ['submitted']));
}

/** The state machine of a withdrawal: every decision is checked against this list. */
export function listWithdrawalActions(
  withdrawal: QueuedWithdrawal,
  actor: Actor,
  now: Date,
): WithdrawalAction[] {
  if (withdrawal.state === 'submitted') return ['approve', 'reject'];
  if (actor.role !== 'administrator') return [];
  if (canReinstateRequest(withdrawal, now)) return ['reinstate'];
  if (withdrawal.state !== 'processing') return [];
  if (withdrawal.paymentFileId === null) return ['revoke'];
  return withdrawal.authorisedByUserId === actor.userId ? [] : ['recordPayment', 'recordRefusal'];
}

function toStaffWithdrawal(row: QueuedWithdrawal, actor: Actor, now: Date): StaffWithdrawal {
  const isAdministrator = actor.role === 'administrator';
  return {
    ...toWithdrawal(row),
    memberId: row.memberId,
    memberName: row.memberName,
    memberNumber: row.memberNumber,
    paymentHold: isAdministrator ? row.paymentHold : null,
    paymentFileReference: isAdministrator ? row.paymentFileReference : null,
    bankReference: isAdministrator ? row.bankReference : null,
    actions: listWithdrawalActions(row, actor, now),
  };
}

export async function listWithdrawalQueue(
  dependencies: Dependencies,
  actor: Actor,
  { queue, search, ...pageQuery }: WithdrawalQueueQuery,
): Promise<Page<StaffWithdrawal>> {
  let query = selectQueuedWithdrawals(dependencies, actor).where(QUEUE_CONDITIONS[queue]);
  if (search) {
    const memberIds = await listMatchingUserIds(dependencies.db, search);
    query = query.where(sql<boolean>`(
      withdrawals.member_id = any (${memberIds})
      or withdrawals.transaction_id = (select id from transactions where reference = ${search.toUpperCase()})
    )`);
  }
  const order = queue === 'paid' || queue === 'rejected' ? 'desc' : 'asc';
  const page = await fetchPage(query, pageQuery, { table: 'withdrawals', order });
  return mapPage(page, (row) => toStaffWithdrawal(row, actor, dependencies.clock.now()));
}

export function countWaitingWithdrawals(
  { db }: Dependencies,
  actor: Actor,
): Promise<{ count: number }> {
  const isRecordable = sql`${QUEUE_CONDITIONS.issued} and authorised_by_user_id <> ${actor.userId}`;
  return db
    .selectFrom('withdrawals')
    .select(({ fn }) => fn.countAll<number>().as('count'))
    .where(isRequestVisibleTo(actor, 'withdrawals', ['submitted']))
    .where(
      actor.role === 'administrator'
        ? sql<boolean>`(${QUEUE_CONDITIONS.submitted} or (${isRecordable}))`
        : QUEUE_CONDITIONS.submitted,
    )
    .executeTakeFirstOrThrow();
}

export function getQueuedWithdrawal(
  dependencies: Dependencies,
  actor: Actor,
  withdrawalId: string,
): Promise<QueuedWithdrawal> {
  return selectQueuedWithdrawals(dependencies, actor)
    .where('withdrawals.id', '=', withdrawalId)
    .executeTakeFirstOrThrow(() => new NotFoundError('withdrawal'));
}

export async function getStaffWithdrawal(
  dependencies: Dependencies,
  actor: Actor,
  withdrawalId: string,
): Promise<StaffWithdrawalDetail> {
  const row = await getQueuedWithdrawal(dependencies, actor, withdrawalId);
  return {
    ...toStaffWithdrawal(row, actor, dependencies.clock.now()),
    timeline: await listStateChanges(dependencies.db, actor, [withdrawalId]),
  };
}
