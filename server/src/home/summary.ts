import type { Home } from '@rumbu/contract/api/home';
import { getToday } from '../clock';
import { batchCalls } from '../database/batch';
import { definePreparedStatement } from '../database/prepared';
import type { Dependencies } from '../dependencies';
import { NotFoundError } from '../errors';
import { IS_PAYMENT_PENDING_SQL } from '../payments/pending';
import { buildContributionTotalsSql } from '../reports/contribution-totals';
import { buildRecentTransactionsSql } from '../transactions/list';
import { getPensionerSummary } from '../withdrawals/pensioner-summary';

const CHART_MONTH_COUNT = 6;

type HomeRow = { memberId: string; home: Home; isRetired: boolean };

// One JSON column is cheaper to read than ten. Amounts are text, because a JSON number is a float.
// The last subquery hides the array's length. Otherwise PostgreSQL plans again for each short array.
const selectHome = definePreparedStatement<
  { memberIds: readonly string[]; today: string; timeZone: string },
  HomeRow
>(
  'select_home',
  `select users.id as member_id, users.retired_at is not null as is_retired, json_build_object(
     'kycStatus', users.kyc_status,
     'bankAccountStatus', coalesce(
       (select status from bank_accounts where user_id = users.id and replaced_at is null), 'none'
     ),
     'unreadCount', (select count(*) from notifications where user_id = users.id and not is_read),
     'pendingPaymentCount', (
       select count(*) from payments where user_id = users.id and ${IS_PAYMENT_PENDING_SQL}
     ),
     'hasEmployerInvitation', exists (
       select from employees where email = users.email and link_id is null and not is_declined
     ),
     'account', case when account.id is not null then json_build_object(
       'id', account.id,
       'pfaName', account.pfa_name,
       'totalValue', account.total_value::text,
       'balance', account.balance::text,
       'growth', account.growth::text,
       'priceDate', account.price_date
     ) end,
     'children', (
       select json_build_object('count', count(*), 'totalValue', coalesce(sum(total_value), 0.00)::text)
       from account_values
       where owner_user_id = users.id and child_id is not null and closed_at is null
     ),
     'monthlyTotals', ${buildContributionTotalsSql('account.id', 'month', CHART_MONTH_COUNT)},
     'recentTransactions', ${buildRecentTransactionsSql('account.id')},
     'pensionerSummary', null
   ) as home
   from users
   left join account_values as account on account.owner_user_id = users.id and account.child_id is null
   where users.id = any ((select $memberIds::uuid[])::uuid[])`,
);

export function createHomeReader(dependencies: Dependencies): (memberId: string) => Promise<Home> {
  const findHomeRow = batchCalls(async (memberIds: readonly string[]) => {
    const rows = await selectHome(dependencies.db, {
      memberIds,
      today: getToday(dependencies),
      timeZone: dependencies.settings.policy.timeZone,
    });
    const rowsById = new Map(rows.map((row) => [row.memberId, row]));
    return memberIds.map((memberId) => rowsById.get(memberId));
  });
  return async (memberId) => {
    const row = await findHomeRow(memberId);
    if (!row) throw new NotFoundError('member');
    if (!row.isRetired) return row.home;
    return { ...row.home, pensionerSummary: await getPensionerSummary(dependencies, memberId) };
  };
}
