import { Decimal, toAmount, type Page, type PageQuery } from '@rumbu/contract';
import type { Adjustment, ReversibleTransaction } from '@rumbu/contract/staff/finance';
import type { NotNull, SelectQueryBuilder } from 'kysely';
import { recordAuditEvent } from '../audit/record';
import type { Database } from '../database/connection';
import { fetchPage, mapPage } from '../database/pagination';
import type { Tables } from '../database/tables';
import type { TransactionScope } from '../dependencies';
import { NotFoundError } from '../errors';
import { getAccount } from '../ledger/accounts';
import {
  getReversedAmount,
  reverseCreditAndNotify,
  type ReversalRequest,
} from '../ledger/reversals';

export function selectTransactionsWithMember(
  db: Database,
): SelectQueryBuilder<
  Tables,
  'transactions' | 'accounts' | 'users',
  Pick<Adjustment, 'memberId' | 'memberName'>
> {
  return db
    .selectFrom('transactions')
    .innerJoin('accounts', 'accounts.id', 'transactions.accountId')
    .innerJoin('users', 'users.id', 'accounts.ownerUserId')
    .select(['users.id as memberId', 'users.fullName as memberName']);
}

export async function findReversibleTransaction(
  db: Database,
  reference: string,
): Promise<ReversibleTransaction> {
  const transaction = await selectTransactionsWithMember(db)
    .selectAll('transactions')
    .where('reference', '=', reference)
    .executeTakeFirstOrThrow(() => new NotFoundError('transaction'));
  const isCredit = transaction.contributionType !== null || transaction.kind === 'reward';
  const remaining = Decimal.sub(transaction.amount, await getReversedAmount(db, transaction.id));
  return {
    ...transaction,
    reversibleAmount: toAmount(isCredit ? remaining : '0'),
    createdAt: transaction.createdAt.toISOString(),
  };
}

export async function reverseByAdministrator(
  scope: TransactionScope,
  actorId: string,
  request: ReversalRequest,
): Promise<void> {
  const { accountId, amount, sourceReference } = await reverseCreditAndNotify(scope, request);
  await recordAuditEvent(scope, {
    actorId,
    action: 'transaction.reversed',
    subjectUserId: (await getAccount(scope.db, accountId)).ownerUserId,
    subjectId: request.transactionId,
    details: { reference: sourceReference, amount, reason: request.reason },
  });
}

export async function listReversals(db: Database, pageQuery: PageQuery): Promise<Page<Adjustment>> {
  const reversals = selectTransactionsWithMember(db)
    .select(['transactions.id', 'transactions.createdAt', 'amount'])
    .select(['sourceReference as originalReference', 'reversalReason as reason'])
    .where('kind', '=', 'reversal')
    .$narrowType<{ originalReference: NotNull; reason: NotNull }>();
  const page = await fetchPage(reversals, pageQuery, { table: 'transactions' });
  return mapPage(page, (row) => ({ ...row, createdAt: row.createdAt.toISOString() }));
}
