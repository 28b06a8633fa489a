import { sql } from 'kysely';

// Each query returns one `message` per violation. The runs make no reversal and no PFA transfer, so
// a member's positive entries are money paid in and the negative ones are money withdrawn.

export const UNBALANCED_TRANSACTIONS = sql`
  select format('The entries of transaction %s sum to %s', reference, sum(entry.amount)) as message
  from transactions join ledger_entries as entry on entry.transaction_id = transactions.id
  group by transactions.id having sum(entry.amount) <> 0`;

export const WRONG_POSTINGS = sql`
  select format('Transaction %s of %s has a wrong entry, fee or units', reference, posted.amount)
    as message
  from transactions as posted
  left join ledger_entries as entry
    on entry.transaction_id = posted.id and entry.account_id = posted.account_id
  cross join lateral (
    select
      case kind when 'withdrawal' then -posted.amount else posted.amount end as amount,
      case kind when 'withdrawal' then 0 else least(round(posted.amount * 0.015, 2), 2000) end as fee
  ) as expected
  where (entry.amount, entry.units, posted.fee) is distinct from
    (expected.amount, round(expected.amount::numeric(40, 20) / price, 6), expected.fee)`;

export const WRONG_STORED_TOTALS = sql`
  select format('Account %s stores %s, but its entries give %s', id, stored, summed) as message
  from (
    select
      accounts.id,
      array[accounts.units, paid_in, withdrawn] as stored,
      array[
        coalesce(sum(entry.units), 0), sum(greatest(amount, 0)), sum(greatest(-amount, 0))
      ] as summed
    from accounts left join ledger_entries as entry on entry.account_id = accounts.id
    group by accounts.id
  ) as totals
  where stored <> summed`;

export const WRONG_RECORD_COUNTS = sql`
  with record (transaction_id, name) as (
    select transaction_id, 'payment' from payments
    union all select transaction_id, 'withdrawal' from withdrawals
    union all select transaction_id, 'contribution' from agent_contributions
    union all select transaction_id, 'commission' from commissions where kind = 'contribution'
  )
  select format('Transaction %s of kind %s has records %s', reference, kind, array_agg(name))
    as message
  from transactions left join record on record.transaction_id = transactions.id
  group by transactions.id
  having array_agg(name order by name) <> case kind
    when 'agentRecorded' then array['commission', 'contribution']
    when 'withdrawal' then array['withdrawal']
    else array['payment']
  end`;
