import type { ContributionType } from '@rumbu/contract';
import { definePreparedStatement } from '../database/prepared';
import type { Dependencies } from '../dependencies';
import { createId } from '../ids';
import { createTransactionReference } from './reference';

export interface Credit {
  accountId: string;
  kind: 'self' | 'voluntary' | 'agentRecorded' | 'reward';
  /** Null for a reward. */
  contributionType: ContributionType | null;
  amount: string;
  fee: string;
  sourceReference: string | null;
  recordedByAgentId?: string;
  /** Null when the credit clears by being matched to a bank credit. */
  clearsAt: Date | null;
}

export interface PostedCredit extends Credit {
  id: string;
  reference: string;
}

/**
 * Common table expressions that post each row of a preceding `credit_input` CTE, whose columns are
 * listed in `insertCredits`. They expose the new transactions as `posted_credit`. A hot path embeds
 * them to post together with its own rows in one statement.
 */
export const POST_CREDIT_CTES = `
  locked_account as materialized (
    select id, pfa_id from accounts
    where id = any (array(select account_id from credit_input))
    order by id for no key update
  ),
  posted_credit as (
    insert into transactions (
      id, reference, account_id, kind, direction, contribution_type, amount, fee, paid_in_change,
      units, pfa_id, price_id, price, source_reference, recorded_by_agent_id, clears_at, created_at
    )
    select
      credit_input.id, reference, account_id, kind, 'in', contribution_type, amount, fee, amount,
      round(amount::numeric(40, 20) / price, 6), pfas.id, unit_prices.id, price,
      source_reference, recorded_by_agent_id, clears_at, credit_input.created_at
    -- Outer joins: an unknown account must violate a constraint, not drop the credit.
    from credit_input
    left join locked_account on locked_account.id = credit_input.account_id
    left join pfas on pfas.id = locked_account.pfa_id
    left join unit_prices on unit_prices.id = pfas.latest_price_id
    returning *
  ),
  credit_entry as (
    insert into ledger_entries (transaction_id, created_at, account_id, pfa_id, house_account, amount, units)
    select posted_credit.id, posted_credit.created_at, entry.*
    from posted_credit cross join lateral (values
      (account_id, pfa_id, null, amount, units),
      (null, null, 'fees', fee, 0),
      (null, null, case kind when 'reward' then 'rewards' else 'clearing' end, -(amount + fee), 0)
    ) as entry (account_id, pfa_id, house_account, amount, units)
    where entry.amount <> 0
  ),
  credited_account as (
    update accounts
    set units = accounts.units + credited.units, paid_in = accounts.paid_in + credited.amount
    from (
      select account_id, sum(units) as units, sum(amount) as amount
      from posted_credit group by account_id
    ) as credited
    where accounts.id = credited.account_id
  )`;

const insertCredits = definePreparedStatement<{ credits: string; now: Date }, never>(
  'insert_credits',
  `with credit_input (
     id, reference, account_id, kind, contribution_type, amount, fee,
     source_reference, recorded_by_agent_id, clears_at, created_at
   ) as (
     select *, $now::timestamptz from json_to_recordset($credits) as credit (
       id uuid, reference text, "accountId" uuid, kind text, "contributionType" text, amount numeric,
       fee numeric, "sourceReference" text, "recordedByAgentId" uuid, "clearsAt" timestamptz
     )
   ),
   ${POST_CREDIT_CTES}
   select`,
);

function assignIdentifiers(credit: Credit): PostedCredit {
  return { ...credit, id: createId(), reference: createTransactionReference() };
}

/** Buys units for each credit at its PFA's latest price, in one statement. Keeps the input order. */
export async function postCredits(
  { db, clock }: Dependencies,
  credits: readonly Credit[],
): Promise<PostedCredit[]> {
  const postedCredits = credits.map(assignIdentifiers);
  await insertCredits(db, { credits: JSON.stringify(postedCredits), now: clock.now() });
  return postedCredits;
}

export async function postCredit(
  { db, clock }: Dependencies,
  credit: Credit,
): Promise<PostedCredit> {
  const postedCredit = assignIdentifiers(credit);
  await insertCredits(db, { credits: JSON.stringify([postedCredit]), now: clock.now() });
  return postedCredit;
}
