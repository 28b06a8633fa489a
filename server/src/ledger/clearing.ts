import { Decimal } from '@rumbu/contract';
import { definePreparedStatement } from '../database/prepared';
import type { Dependencies } from '../dependencies';
import type { AccountValue, BankMatchTable } from './tables';
import { convertUnitsToAmount, toUnits } from './units';

interface ClearingTotals {
  /** Cleared contributions less their reversals, without rewards. */
  clearedContributions: string;
  /** When the first contribution that is not fully reversed cleared. */
  firstClearedAt: Date | null;
  unclearedAmount: string;
  unclearedUnits: string;
  /** When the next card payment clears. */
  nextClearsAt: Date | null;
}

export interface ClearedFunds extends ClearingTotals {
  clearedUnits: string;
  clearedValue: string;
}

const selectClearingTotals = definePreparedStatement<
  { accountId: string; now: Date },
  ClearingTotals
>(
  'select_clearing_totals',
  `with contribution as materialized (
     select
       credit.id,
       credit.amount - coalesce(reversal.amount, 0) as net_amount,
       coalesce(reversal.units, 0) as reversed_units,
       coalesce(
         credit.clears_at,
         (select created_at from bank_matches where transaction_id = credit.id)
       ) as cleared_at
     from transactions as credit
     left join (
       select
         reversed_transaction_id,
         sum(amount) as amount,
         -sum((select sum(units) from ledger_entries where transaction_id = transactions.id)) as units
       from transactions where account_id = $accountId and reversed_transaction_id is not null
       group by reversed_transaction_id
     ) as reversal on reversal.reversed_transaction_id = credit.id
     where credit.account_id = $accountId and credit.contribution_type is not null
       and credit.amount > coalesce(reversal.amount, 0)
   )
   select cleared.*, uncleared.*
   from (
     select coalesce(sum(net_amount), 0.00) as cleared_contributions, min(cleared_at) as first_cleared_at
     from contribution where cleared_at <= $now
   ) as cleared, (
     select
       coalesce(sum(net_amount), 0.00) as uncleared_amount,
       coalesce(sum(
         (select sum(units) from ledger_entries where transaction_id = contribution.id) - reversed_units
       ), 0.000000) as uncleared_units,
       min(cleared_at) as next_clears_at
     from contribution where cleared_at is null or cleared_at > $now
   ) as uncleared`,
);

export async function getClearedFunds(
  { db, clock }: Dependencies,
  account: AccountValue,
): Promise<ClearedFunds> {
  const [totals] = await selectClearingTotals(db, { accountId: account.id, now: clock.now() });
  if (!totals) throw new Error('select_clearing_totals returned no row');
  const clearedUnits = toUnits(Decimal.max(0, Decimal.sub(account.units, totals.unclearedUnits)));
  return {
    ...totals,
    clearedUnits,
    clearedValue: convertUnitsToAmount(clearedUnits, account.price),
  };
}

/** Clears a credit by matching it to a bank credit. Returns false if it was already matched. */
export async function matchBankCredit(
  { db, clock }: Dependencies,
  match: Omit<BankMatchTable, 'createdAt'>,
): Promise<boolean> {
  const inserted = await db
    .insertInto('bankMatches')
    .values({ ...match, createdAt: clock.now() })
    .onConflict((conflict) => conflict.doNothing())
    .returning('transactionId')
    .executeTakeFirst();
  return inserted !== undefined;
}
