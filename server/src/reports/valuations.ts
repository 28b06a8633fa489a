import { addCalendarDays, addCalendarMonths, toBusinessDate, toMonth } from '@rumbu/contract';
import type { Valuation } from '@rumbu/contract/api/reports';
import { sql } from 'kysely';
import { getStartOfBusinessDate, getToday } from '../clock';
import type { Dependencies } from '../dependencies';

export function getEndOfBusinessDate(date: string, timeZone: string): Date {
  return getStartOfBusinessDate(addCalendarDays(date, 1), timeZone);
}

/**
 * Values the account at the end of each of `dates`, which must ascend. Entries count from their
 * transaction's date, so the entries of a later price correction apply together with its price.
 */
export async function listValuations(
  { db, settings }: Dependencies,
  accountId: string,
  dates: readonly string[],
): Promise<Valuation[]> {
  const endInstants = dates.map((date) => getEndOfBusinessDate(date, settings.policy.timeZone));
  const { rows } = await sql<Valuation>`
    with movement as materialized (
      select
        width_bucket(transactions.created_at, ${endInstants}::timestamptz[]) + 1 as date_number,
        change.pfa_id, sum(change.units) as units, sum(change.amount) as amount
      from transactions
      cross join lateral (
        select pfa_id, units, 0 as amount from ledger_entries
        where transaction_id = transactions.id and account_id = transactions.account_id
        union all
        select pfa_id, 0, case direction when 'in' then amount else -amount end
      ) as change
      where transactions.account_id = ${accountId}
      group by 1, 2
    )
    select
      date,
      coalesce(round(sum(holding.units * (
        select price from unit_prices
        where pfa_id = holding.pfa_id and price_date <= date
        order by price_date desc limit 1
      )), 2), 0.00) as value,
      coalesce(round(sum(holding.amount), 2), 0.00) as net_paid_in
    from unnest(${dates}::date[]) with ordinality as valuation (date, date_number)
    left join lateral (
      select pfa_id, sum(units) as units, sum(amount) as amount from movement
      where movement.date_number <= valuation.date_number group by pfa_id
    ) as holding on true
    group by date order by date
  `.execute(db);
  return rows;
}

function listMonthEndsBefore(firstDate: string, endDate: string): string[] {
  const monthEnds: string[] = [];
  let monthStart = addCalendarMonths(`${toMonth(firstDate)}-01`, 1);
  while (monthStart <= endDate) {
    monthEnds.push(addCalendarDays(monthStart, -1));
    monthStart = addCalendarMonths(monthStart, 1);
  }
  return monthEnds;
}

/** The value at each month end since the first transaction, then today. Empty without one. */
export async function getValueHistory(
  dependencies: Dependencies,
  accountId: string,
): Promise<Valuation[]> {
  const { db, settings } = dependencies;
  const firstTransaction = await db
    .selectFrom('transactions')
    .select('createdAt')
    .where('accountId', '=', accountId)
    .orderBy('createdAt')
    .limit(1)
    .executeTakeFirst();
  if (!firstTransaction) return [];
  const firstDate = toBusinessDate(firstTransaction.createdAt, settings.policy.timeZone);
  const today = getToday(dependencies);
  return listValuations(dependencies, accountId, [...listMonthEndsBefore(firstDate, today), today]);
}
