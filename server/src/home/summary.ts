import type { Home } from '@rumbu/contract/api/home';
import { getToday } from '../clock';
import { definePreparedStatement } from '../database/prepared';
import type { Dependencies } from '../dependencies';
import { NotFoundError } from '../errors';
import { buildContributionTotalsSql } from '../reports/contribution-totals';
import { buildRecentTransactionsSql } from '../transactions/list';

const CHART_MONTH_COUNT = 6;

// Amounts are cast to text, because a JSON number would be parsed as a float.
const selectHome = definePreparedStatement<
  { memberId: string; today: string; timeZone: string },
  Home
>(
  'select_home',
  `select
     users.kyc_status,
     coalesce(
       (select status from bank_accounts where user_id = users.id and replaced_at is null), 'none'
     ) as bank_account_status,
     (select count(*) from notifications where user_id = users.id and not is_read) as unread_count,
     case when account.id is not null then json_build_object(
       'id', account.id,
       'pfaName', account.pfa_name,
       'totalValue', account.total_value::text,
       'balance', account.balance::text,
       'growth', account.growth::text,
       'priceDate', account.price_date
     ) end as account,
     (
       select json_build_object('count', count(*), 'totalValue', coalesce(sum(total_value), 0.00)::text)
       from account_values
       where owner_user_id = users.id and child_id is not null and closed_at is null
     ) as children,
     ${buildContributionTotalsSql('account.id', 'month', CHART_MONTH_COUNT)} as monthly_totals,
     ${buildRecentTransactionsSql('account.id')} as recent_transactions
   from users
   left join account_values as account on account.owner_user_id = users.id and account.child_id is null
   where users.id = $memberId`,
);

export async function getHome(dependencies: Dependencies, memberId: string): Promise<Home> {
  const [home] = await selectHome(dependencies.db, {
    memberId,
    today: getToday(dependencies),
    timeZone: dependencies.settings.policy.timeZone,
  });
  if (!home) throw new NotFoundError('member');
  return home;
}
