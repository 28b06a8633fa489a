import { addCalendarMonths, type Page, type PageQuery } from '@rumbu/contract';
import {
  ENROLMENT_COMMISSION_THRESHOLD,
  type Commission,
  type CommissionTotals,
} from '@rumbu/contract/api/commissions';
import { sql, type AliasedExpression, type RawBuilder, type Selectable } from 'kysely';
import { getStartOfBusinessDate } from '../clock';
import { fetchPage, mapPage } from '../database/pagination';
import type { Dependencies } from '../dependencies';
import type { CommissionTable } from './tables';

type CommissionStatus = Commission['status'];
type CommissionLine = Selectable<CommissionTable> & { status: CommissionStatus };

const SMALLEST_AMOUNT = '0.01';

/** The reference on the agent's receipt. Any other source reference names a card or an employer. */
const paymentReference = sql<string>`case transactions.kind
  when 'agentRecorded' then transactions.source_reference else transactions.reference end`;

/** Compares the contributions that `creditFilter` selects, net of reversals, with `requiredAmount`. */
function selectFundingStatus(
  creditFilter: RawBuilder<unknown>,
  requiredAmount: string,
  now: Date,
): RawBuilder<CommissionStatus> {
  return sql`(
    select case
      when sum(net_amount) filter (where is_cleared) >= ${requiredAmount} then 'payable'
      when sum(net_amount) >= ${requiredAmount} then 'pending'
      else 'reversed'
    end
    from (
      select
        credit.amount - coalesce(reversal.amount, 0) as net_amount,
        credit.clears_at <= ${now} or bank_matches.transaction_id is not null as is_cleared
      from transactions as credit
      left join bank_matches on bank_matches.transaction_id = credit.id
      cross join lateral (
        select sum(amount) as amount from transactions where reversed_transaction_id = credit.id
      ) as reversal
      where credit.contribution_type is not null and ${creditFilter}
    ) as contribution
  )`;
}

/** A contribution's commission follows its transaction; an enrolment's follows the whole account. */
function selectCommissionStatus(now: Date): RawBuilder<CommissionStatus> {
  const ownTransaction = sql`credit.id = commissions.transaction_id`;
  const wholeAccount = sql`credit.account_id = (
    select account_id from transactions where id = commissions.transaction_id
  )`;
  return sql`case commissions.kind
    when 'contribution' then ${selectFundingStatus(ownTransaction, SMALLEST_AMOUNT, now)}
    else ${selectFundingStatus(wholeAccount, ENROLMENT_COMMISSION_THRESHOLD, now)}
  end`;
}

/** One agent's commissions of the business month `month`, as a subquery named `line`. */
export function selectCommissionLines(
  { db, clock, settings }: Dependencies,
  agentId: string | RawBuilder<string>,
  month: string,
): AliasedExpression<CommissionLine, 'line'> {
  const { timeZone } = settings.policy;
  const firstDate = `${month}-01`;
  return (
    db
      .selectFrom('commissions')
      .selectAll()
      .select(selectCommissionStatus(clock.now()).as('status'))
      .where('agentId', '=', agentId)
      .where('createdAt', '>=', getStartOfBusinessDate(firstDate, timeZone))
      .where('createdAt', '<', getStartOfBusinessDate(addCalendarMonths(firstDate, 1), timeZone))
      .orderBy('createdAt', 'desc')
      .orderBy('id', 'desc')
      // Stops the planner from inlining `status`, which would compute it again for each use.
      .offset(sql.lit(0))
      .as('line')
  );
}

function sumLines(...statuses: CommissionStatus[]): RawBuilder<string> {
  return sql`coalesce(sum(line.amount) filter (where line.status = any (${statuses})), 0.00)`;
}

/** Aggregates over `selectCommissionLines`. */
export const commissionTotalColumns = [
  sumLines('pending', 'payable').as('earned'),
  sumLines('pending').as('pending'),
  sumLines('payable').as('payable'),
  sumLines('reversed').as('reversed'),
];

export async function getCommissionTotals(
  dependencies: Dependencies,
  agentId: string,
  month: string,
): Promise<CommissionTotals> {
  const totals = await dependencies.db
    .selectFrom(selectCommissionLines(dependencies, agentId, month))
    .select(commissionTotalColumns)
    .executeTakeFirstOrThrow();
  return { ...totals, month };
}

export async function listCommissions(
  dependencies: Dependencies,
  agentId: string,
  month: string,
  pageQuery: PageQuery,
): Promise<Page<Commission>> {
  const query = dependencies.db
    .selectFrom(selectCommissionLines(dependencies, agentId, month))
    .innerJoin('users', 'users.id', 'line.memberId')
    .innerJoin('transactions', 'transactions.id', 'line.transactionId')
    .selectAll('line')
    .select(['users.fullName as memberName', paymentReference.as('paymentReference')]);
  const page = await fetchPage(query, pageQuery, { table: 'line' });
  return mapPage(page, (line) => ({ ...line, createdAt: line.createdAt.toISOString() }));
}
