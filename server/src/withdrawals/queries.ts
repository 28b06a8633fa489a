import type { Page, PageQuery } from '@rumbu/contract';
import type { PayoutAccount, Withdrawal, WithdrawalDetail } from '@rumbu/contract/api/withdrawals';
import { sql, type RawBuilder, type Selectable, type SelectQueryBuilder } from 'kysely';
import type { Actor } from '../auth/actor';
import type { Database } from '../database/connection';
import { hasRows } from '../database/exists';
import { fetchPage, mapPage } from '../database/pagination';
import type { Tables } from '../database/tables';
import { NotFoundError } from '../errors';
import { listStateChanges } from '../requests/timeline';
import type { WithdrawalTable } from './tables';

export type WithdrawalRow = Selectable<WithdrawalTable> &
  Pick<Withdrawal, 'reference' | 'payoutAccount'>;

/** The joined `bankAccounts` and `banks` rows, without the full account number. */
export const PAYOUT_ACCOUNT = sql<PayoutAccount>`json_build_object(
  'bankName', banks.name,
  'accountName', bank_accounts.name,
  'lastDigits', right(bank_accounts.number, 4)
)`;

export function selectWithdrawals(
  db: Database,
): SelectQueryBuilder<
  Tables,
  'withdrawals' | 'transactions' | 'bankAccounts' | 'banks',
  WithdrawalRow
> {
  return db
    .selectFrom('withdrawals')
    .innerJoin('transactions', 'transactions.id', 'withdrawals.transactionId')
    .innerJoin('bankAccounts', 'bankAccounts.id', 'withdrawals.bankAccountId')
    .innerJoin('banks', 'banks.code', 'bankAccounts.bankCode')
    .selectAll('withdrawals')
    .select(['transactions.reference', PAYOUT_ACCOUNT.as('payoutAccount')]);
}

export function toWithdrawal(row: WithdrawalRow): Withdrawal {
  const { id, reference, amount, state, payoutAccount } = row;
  return { id, reference, amount, state, payoutAccount, createdAt: row.createdAt.toISOString() };
}

export async function listWithdrawals(
  db: Database,
  memberId: string,
  pageQuery: PageQuery,
): Promise<Page<Withdrawal>> {
  const query = selectWithdrawals(db).where('withdrawals.memberId', '=', memberId);
  return mapPage(await fetchPage(query, pageQuery, { table: 'withdrawals' }), toWithdrawal);
}

export async function getWithdrawal(
  db: Database,
  actor: Actor,
  withdrawalId: string,
): Promise<WithdrawalDetail> {
  const row = await selectWithdrawals(db)
    .where('withdrawals.id', '=', withdrawalId)
    .where('withdrawals.memberId', '=', actor.userId)
    .executeTakeFirstOrThrow(() => new NotFoundError('withdrawal'));
  return {
    ...toWithdrawal(row),
    transactionId: row.transactionId,
    bankReference: row.bankReference,
    isRefusedByBank: row.state === 'rejected' && row.paymentFileId !== null,
    timeline: await listStateChanges(db, actor, [withdrawalId]),
  };
}

/** `memberId` is a value or a column. */
export function selectOpenWithdrawals(memberId: string | RawBuilder<unknown>): RawBuilder<unknown> {
  return sql`
    select from withdrawals where member_id = ${memberId} and state in ('submitted', 'processing')`;
}

export function hasOpenWithdrawal(db: Database, memberId: string): Promise<boolean> {
  return hasRows(db, selectOpenWithdrawals(memberId));
}
