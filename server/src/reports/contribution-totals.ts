import { addCalendarMonths } from '@rumbu/contract';
import type {
  ChartPeriod,
  ContributionChart,
  ContributionChartQuery,
  ContributionTotal,
} from '@rumbu/contract/api/reports';
import { getStartOfBusinessDate, getToday } from '../clock';
import { definePreparedStatement } from '../database/prepared';
import type { Dependencies } from '../dependencies';

const MONTHS_PER_PERIOD: Record<ChartPeriod, number> = { month: 1, quarter: 3, year: 12 };
const PERIODS_PER_PAGE: Record<ChartPeriod, number> = { month: 12, quarter: 8, year: 6 };

/**
 * A scalar subquery that yields `ContributionTotal[]` as JSON, for the `periodCount` periods up to
 * `$today` in `$timeZone`. The enclosing prepared statement supplies those two parameters.
 * `accountIdSql` is a parameter or a qualified column. A reversal counts in its original's period.
 */
export function buildContributionTotalsSql(
  accountIdSql: string,
  period: ChartPeriod,
  periodCount: number,
): string {
  const periodLength = `interval '${MONTHS_PER_PERIOD[period]} months'`;
  return `(
    select json_agg(
      json_build_object('startDate', starts_at::date, 'self', self::text, 'voluntary', voluntary::text)
      order by starts_at
    )
    from (
      select date_trunc('${period}', $today::date::timestamp) - periods_ago * ${periodLength} as starts_at
      from generate_series(0, ${periodCount - 1}) as periods_ago
    ) as chart_period
    cross join lateral (
      select
        coalesce(sum(amount) filter (where contribution_type = 'self'), 0.00) as self,
        coalesce(sum(amount) filter (where contribution_type = 'voluntary'), 0.00) as voluntary
      from (
        select contribution_type, amount, created_at from transactions as credit
        where credit.account_id = ${accountIdSql}
        union all
        select original.contribution_type, -reversal.amount, original.created_at
        from transactions as reversal
        join transactions as original on original.id = reversal.reversed_transaction_id
        where reversal.account_id = ${accountIdSql} and reversal.reversed_transaction_id is not null
      ) as movement
      where movement.created_at >= starts_at at time zone $timeZone
        and movement.created_at < (starts_at + ${periodLength}) at time zone $timeZone
    ) as period_total
  )`;
}

type SelectTotals = ReturnType<
  typeof definePreparedStatement<
    { accountId: string; today: string; timeZone: string },
    { totals: [ContributionTotal, ...ContributionTotal[]] }
  >
>;

function defineTotalsStatement(period: ChartPeriod): SelectTotals {
  const totalsSql = buildContributionTotalsSql('$accountId', period, PERIODS_PER_PAGE[period]);
  return definePreparedStatement(`select_${period}_totals`, `select ${totalsSql} as totals`);
}

const TOTALS_STATEMENTS: Record<ChartPeriod, SelectTotals> = {
  month: defineTotalsStatement('month'),
  quarter: defineTotalsStatement('quarter'),
  year: defineTotalsStatement('year'),
};

export async function getContributionChart(
  dependencies: Dependencies,
  accountId: string,
  { period, pageIndex }: ContributionChartQuery,
): Promise<ContributionChart> {
  const { db, settings } = dependencies;
  const { timeZone } = settings.policy;
  const monthsAgo = pageIndex * PERIODS_PER_PAGE[period] * MONTHS_PER_PERIOD[period];
  const today = addCalendarMonths(getToday(dependencies), -monthsAgo);
  const [row] = await TOTALS_STATEMENTS[period](db, { accountId, today, timeZone });
  if (!row) throw new Error(`select_${period}_totals returned no row`);

  const earlierContribution = await db
    .selectFrom('transactions')
    .select('id')
    .where('accountId', '=', accountId)
    .where('contributionType', 'is not', null)
    .where('createdAt', '<', getStartOfBusinessDate(row.totals[0].startDate, timeZone))
    .limit(1)
    .executeTakeFirst();
  return {
    period,
    pageIndex,
    totals: row.totals,
    hasEarlierPage: earlierContribution !== undefined,
  };
}
