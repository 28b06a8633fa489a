import { addCalendarDays, Decimal, toAmount, toBusinessDate } from '@rumbu/contract';
import {
  MAX_STATEMENT_ROWS,
  STATEMENT_TOO_LONG_MESSAGE,
  type Statement,
  type StatementRange,
  type StatementRow,
  type StatementSummary,
} from '@rumbu/contract/api/statements';
import { sql, type SelectQueryBuilder } from 'kysely';
import { getStartOfBusinessDate, getToday } from '../clock';
import type { Tables } from '../database/tables';
import type { Dependencies, TransactionScope } from '../dependencies';
import { RefusalError } from '../errors';
import type { AccountValue } from '../ledger/tables';
import { getEndOfBusinessDate, listValuations } from './valuations';

type Period = Required<StatementRange>;

/** Runs `read` on one snapshot, so that a payment posted meanwhile cannot unbalance a statement. */
function readSnapshot<Result>(
  dependencies: Dependencies,
  read: (scope: TransactionScope) => Promise<Result>,
): Promise<Result> {
  return dependencies.db
    .transaction()
    .setIsolationLevel('repeatable read')
    .execute((db) => read({ ...dependencies, db }));
}

function resolvePeriod(scope: Dependencies, account: AccountValue, range: StatementRange): Period {
  const today = getToday(scope);
  if (range.from && range.from > today) {
    throw new RefusalError('future_period', 'The start date cannot be in the future.', {
      field: 'from',
    });
  }
  const to = range.to && range.to < today ? range.to : today;
  const openingDate = toBusinessDate(account.createdAt, scope.settings.policy.timeZone);
  return { from: range.from ?? (openingDate < to ? openingDate : to), to };
}

function selectPeriodTransactions(
  { db, settings }: Dependencies,
  accountId: string,
  { from, to }: Period,
): SelectQueryBuilder<Tables, 'transactions', object> {
  const { timeZone } = settings.policy;
  return db
    .selectFrom('transactions')
    .where('accountId', '=', accountId)
    .where('createdAt', '>=', getStartOfBusinessDate(from, timeZone))
    .where('createdAt', '<', getEndOfBusinessDate(to, timeZone));
}

async function summarizePeriod(
  scope: TransactionScope,
  account: AccountValue,
  range: StatementRange,
): Promise<StatementSummary> {
  const period = resolvePeriod(scope, account, range);
  const totals = await selectPeriodTransactions(scope, account.id, period)
    .select([
      sql<number>`count(*)`.as('rowCount'),
      sql<string>`coalesce(sum(amount) filter (where direction = 'in'), 0.00)`.as('moneyIn'),
      sql<string>`coalesce(sum(amount) filter (where direction = 'out'), 0.00)`.as('moneyOut'),
      sql<string>`coalesce(sum(case direction when 'in' then fee else -fee end), 0.00)`.as('fees'),
    ])
    .executeTakeFirstOrThrow();
  const dates = [addCalendarDays(period.from, -1), period.to];
  const [opening, closing] = await listValuations(scope, account.id, dates);
  if (!opening || !closing) throw new Error('listValuations returned fewer rows than dates');
  const growth = Decimal.sub(closing.value, opening.value)
    .minus(totals.moneyIn)
    .plus(totals.moneyOut);
  return {
    ...period,
    ...totals,
    openingValue: opening.value,
    growth: toAmount(growth),
    closingValue: closing.value,
  };
}

function listRows(scope: Dependencies, accountId: string, period: Period): Promise<StatementRow[]> {
  const { timeZone } = scope.settings.policy;
  return selectPeriodTransactions(scope, accountId, period)
    .select(['reference', 'kind', 'direction', 'contributionType', 'amount', 'sourceReference'])
    .select(sql<string>`(created_at at time zone ${timeZone})::date`.as('date'))
    .orderBy('createdAt')
    .orderBy('sequenceNumber')
    .execute();
}

async function getPfaNameOn(
  { db, settings }: Dependencies,
  account: AccountValue,
  date: string,
): Promise<string> {
  // The PFA changes only with a transferOut, so the next transaction is still at the PFA of `date`.
  const nextTransaction = await db
    .selectFrom('transactions')
    .innerJoin('pfas', 'pfas.id', 'transactions.pfaId')
    .select('pfas.name as pfaName')
    .where('accountId', '=', account.id)
    .where('transactions.createdAt', '>=', getEndOfBusinessDate(date, settings.policy.timeZone))
    .orderBy('transactions.createdAt')
    .orderBy('sequenceNumber')
    .limit(1)
    .executeTakeFirst();
  return (nextTransaction ?? account).pfaName;
}

export function getStatementSummary(
  dependencies: Dependencies,
  account: AccountValue,
  range: StatementRange,
): Promise<StatementSummary> {
  return readSnapshot(dependencies, (scope) => summarizePeriod(scope, account, range));
}

export function getStatement(
  dependencies: Dependencies,
  account: AccountValue,
  range: StatementRange,
): Promise<Statement> {
  return readSnapshot(dependencies, async (scope) => {
    const summary = await summarizePeriod(scope, account, range);
    if (summary.rowCount > MAX_STATEMENT_ROWS) {
      throw new RefusalError('statement_too_long', STATEMENT_TOO_LONG_MESSAGE);
    }
    const holder = await scope.db
      .selectFrom('accounts')
      .innerJoin('users', 'users.id', 'accounts.ownerUserId')
      .leftJoin('children', 'children.id', 'accounts.childId')
      .select([
        'users.fullName as memberName',
        'users.memberNumber',
        'users.pensionNumber',
        'children.fullName as childName',
      ])
      .where('accounts.id', '=', account.id)
      .executeTakeFirstOrThrow();
    const { timeZone, support } = scope.settings.policy;
    return {
      ...summary,
      ...holder,
      timeZone,
      support,
      issuedOn: getToday(scope),
      pfaName: await getPfaNameOn(scope, account, summary.to),
      rows: await listRows(scope, account.id, summary),
    };
  });
}
