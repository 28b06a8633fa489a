import type { Home } from '@rumbu/contract/api/home';
import { getToday } from '../clock';
import { definePreparedStatement } from '../database/prepared';
import type { Dependencies } from '../dependencies';
import { NotFoundError } from '../errors';
import { IS_PAYMENT_PENDING_SQL } from '../payments/pending';
import { buildContributionTotalsSql } from '../reports/contribution-totals';
import { buildRecentTransactionsSql } from '../transactions/list';
import { getPensionerSummary } from '../withdrawals/pensioner-summary';

const CHART_MONTH_COUNT = 6;

type HomeRow = Omit<Home, 'pensionerSummary'> & { isRetired: boolean };

// Amounts are cast to text, because a JSON number would be parsed as a float.
const selectHome = definePreparedStatement<
  { memberId: string; today: string; timeZone: string },
  HomeRow
>(
  'select_home',
  `select
     users.kyc_status,
     coalesce(
       (select status from bank_accounts where user_id = users.id and replaced_at is null), 'none'
     ) as bank_account_status,
     (select count(*) from notifications where user_id = users.id and not is_read) as unread_count,
     (
       select count(*) from payments where user_id = users.id and ${IS_PAYMENT_PENDING_SQL}
     ) as pending_payment_count,
     exists (
       select from employees where email = users.email and link_id is null and not is_declined
     ) as has_employer_invitation,
     users.retired_at is not null as is_retired,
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
  const pensionerSummary = home.isRetired
    ? await getPensionerSummary(dependencies, memberId)
    : null;
  return { ...home, pensionerSummary };
}
