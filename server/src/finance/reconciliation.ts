import { Decimal, sumAmounts } from '@rumbu/contract';
import type { ReportContent } from '@rumbu/contract/staff/finance';
import { sql } from 'kysely';
import type { Database } from '../database/connection';

interface Period {
  start: Date;
  end: Date;
}

async function sumFlows(db: Database, { start, end }: Period): Promise<ReportContent['flows']> {
  const { rows } = await sql<ReportContent['flows'][number]>`
    select kind, direction, count(*) as transaction_count, sum(amount) as amount, sum(fee) as fees
    from transactions where created_at >= ${start} and created_at < ${end}
    group by kind, direction order by direction, kind
  `.execute(db);
  return rows;
}

async function sumLedgerBalances(
  db: Database,
  { start, end }: Period,
): Promise<ReportContent['ledgerBalances']> {
  const { rows } = await sql<ReportContent['ledgerBalances'][number]>`
    select
      coalesce(house_account, 'members') as account,
      coalesce(sum(amount) filter (where created_at >= ${start}), 0.00) as movement,
      sum(amount) as closing_balance
    from ledger_entries where created_at < ${end}
    group by house_account order by house_account nulls first
  `.execute(db);
  return rows;
}

async function sumHoldings(db: Database): Promise<ReportContent['holdings']> {
  const { rows } = await sql<ReportContent['holdings'][number]>`
    select
      pfas.name as pfa_name, price, price_date,
      coalesce(ledger.units, 0.000000) as ledger_units,
      coalesce(stored.units, 0.000000) as member_units,
      round(coalesce(stored.units, 0) * price, 2) as value
    from pfas
    join unit_prices on unit_prices.id = pfas.latest_price_id
    left join (select pfa_id, sum(units) as units from ledger_entries group by pfa_id) as ledger
      on ledger.pfa_id = pfas.id
    left join (select pfa_id, sum(units) as units from accounts group by pfa_id) as stored
      on stored.pfa_id = pfas.id
    order by pfas.name
  `.execute(db);
  return rows;
}

async function listMismatchedMembers(db: Database): Promise<ReportContent['mismatchedMembers']> {
  const { rows } = await sql<ReportContent['mismatchedMembers'][number]>`
    select distinct users.id as member_id, users.full_name as member_name
    from accounts
    join users on users.id = accounts.owner_user_id
    left join (
      select account_id, sum(units) as units from ledger_entries
      where account_id is not null group by account_id
    ) as entry_total on entry_total.account_id = accounts.id
    left join (
      select account_id, sum(paid_in_change) as paid_in, sum(withdrawn_change) as withdrawn
      from transactions group by account_id
    ) as transaction_total on transaction_total.account_id = accounts.id
    where accounts.units <> coalesce(entry_total.units, 0)
      or accounts.paid_in <> coalesce(transaction_total.paid_in, 0)
      or accounts.withdrawn <> coalesce(transaction_total.withdrawn, 0)
    order by member_name limit 100
  `.execute(db);
  return rows;
}

/** Sums the period's flows and compares today's stored totals with the ledger, in one snapshot. */
export function reconcileLedger(db: Database, period: Period): Promise<ReportContent> {
  return db
    .transaction()
    .setIsolationLevel('repeatable read')
    .execute(async (snapshot) => {
      const flows = await sumFlows(snapshot, period);
      const ledgerBalances = await sumLedgerBalances(snapshot, period);
      const holdings = await sumHoldings(snapshot);
      const mismatchedMembers = await listMismatchedMembers(snapshot);
      const ledgerSum = sumAmounts(ledgerBalances.map((row) => row.closingBalance));
      const checks = {
        entriesSumToZero: new Decimal(ledgerSum).isZero(),
        unitsAgree: holdings.every((holding) => holding.ledgerUnits === holding.memberUnits),
        totalsAgree: mismatchedMembers.length === 0,
      };
      return { flows, ledgerBalances, holdings, mismatchedMembers, checks };
    });
}
