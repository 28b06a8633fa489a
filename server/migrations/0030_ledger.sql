create table pfas (
  id uuid primary key,
  name text not null,
  is_active boolean not null default true,
  -- Null until the opening price is published.
  latest_price_id uuid
);
create unique index pfas_name_key on pfas (lower(name));

create table unit_prices (
  id uuid primary key,
  pfa_id uuid not null references pfas,
  price_date date not null,
  price numeric(14, 4) not null check (price > 0),
  created_at timestamptz not null,
  constraint unit_prices_date_key unique (pfa_id, price_date)
);
alter table pfas add foreign key (latest_price_id) references unit_prices;

create table children (
  id uuid primary key,
  parent_user_id uuid not null references users,
  full_name text not null,
  date_of_birth date not null,
  created_at timestamptz not null
);
create index children_by_parent on children (parent_user_id);

create table accounts (
  id uuid primary key,
  owner_user_id uuid not null references users,
  child_id uuid unique references children,
  pfa_id uuid not null references pfas,
  units numeric(24, 6) not null default 0 check (units >= 0),
  paid_in numeric(20, 2) not null default 0 check (paid_in >= 0),
  withdrawn numeric(20, 2) not null default 0 check (withdrawn >= 0),
  closed_at timestamptz,
  created_at timestamptz not null
) with (fillfactor = 80);
create unique index accounts_own on accounts (owner_user_id) where child_id is null;
create index accounts_by_owner on accounts (owner_user_id);

create view account_values as
select
  accounts.*,
  pfas.name as pfa_name,
  unit_prices.id as price_id,
  unit_prices.price,
  unit_prices.price_date,
  round(units * price, 2) as total_value,
  greatest(paid_in - withdrawn, 0.00) as balance,
  round(units * price, 2) + withdrawn - paid_in as growth
from accounts
join pfas on pfas.id = accounts.pfa_id
join unit_prices on unit_prices.id = pfas.latest_price_id;

-- pfa_id, price_id and recorded_by_agent_id have no foreign key: its check would lock one shared
-- row on every payment. Those rows are never deleted.
create table transactions (
  id uuid primary key,
  -- Assigned under the account's row lock, so it orders one account's transactions exactly.
  sequence_number bigint generated always as identity,
  reference text not null unique,
  account_id uuid not null references accounts,
  kind text not null check (kind in (
    'self', 'voluntary', 'agentRecorded', 'withdrawal', 'transferIn', 'transferOut', 'reward', 'reversal'
  )),
  direction text not null check (direction in ('in', 'out')),
  contribution_type text check (contribution_type in ('self', 'voluntary')),
  amount numeric(20, 2) not null check (amount >= 0),
  fee numeric(20, 2) not null default 0 check (fee >= 0),
  units numeric(24, 6) not null check (units >= 0),
  -- Signed. Their sums are the account's running totals.
  paid_in_change numeric(20, 2) not null,
  withdrawn_change numeric(20, 2) not null default 0,
  pfa_id uuid not null,
  price_id uuid not null,
  price numeric(14, 4) not null,
  source_reference text,
  recorded_by_agent_id uuid,
  reversed_transaction_id uuid references transactions,
  reversal_reason text,
  -- Null for a credit that clears through bank_matches.
  clears_at timestamptz,
  created_at timestamptz not null,
  check ((kind = 'reversal') = (reversed_transaction_id is not null))
);
-- An account's rows are scattered over the table. The included columns let charts skip reading them.
create index transactions_by_account on transactions (account_id, created_at, id)
  include (contribution_type, amount);
create index transactions_by_reversed on transactions (reversed_transaction_id)
  where reversed_transaction_id is not null;

create table ledger_entries (
  id bigint generated always as identity,
  transaction_id uuid not null references transactions,
  account_id uuid references accounts,
  house_account text check (house_account in (
    'clearing', 'fees', 'rewards', 'payouts', 'transfers', 'differences'
  )),
  pfa_id uuid,
  amount numeric(20, 2) not null,
  units numeric(24, 6) not null default 0,
  created_at timestamptz not null,
  primary key (transaction_id, id),
  check ((account_id is null) <> (house_account is null)),
  check ((account_id is null) = (pfa_id is null))
);

create function check_entries_balance() returns trigger language plpgsql as $$
begin
  if exists (select from inserted_entries group by transaction_id having sum(amount) <> 0) then
    raise exception 'ledger_entries of one statement must sum to zero for each transaction_id';
  end if;
  return null;
end $$;
create trigger ledger_entries_balance after insert on ledger_entries
  referencing new table as inserted_entries execute function check_entries_balance();

create table bank_matches (
  transaction_id uuid primary key references transactions,
  bank_reference text not null,
  matched_by_user_id uuid not null references users,
  created_at timestamptz not null
);

-- A row holds either the record that the request made or the refusal that it got.
create table idempotency_keys (
  user_id uuid not null,
  key text not null,
  -- Both null for a key that was voided before its request arrived.
  operation text,
  request_hash bytea,
  record_id uuid,
  refusal jsonb,
  created_at timestamptz not null,
  primary key (user_id, key),
  check ((record_id is null) <> (refusal is null))
);

create trigger transactions_append_only before update or delete or truncate on transactions
  execute function reject_change();
create trigger ledger_entries_append_only before update or delete or truncate on ledger_entries
  execute function reject_change();
create trigger bank_matches_append_only before update or delete or truncate on bank_matches
  execute function reject_change();
create trigger idempotency_keys_append_only before update or delete or truncate on idempotency_keys
  execute function reject_change();
