-- A refund or lost dispute that could not be reversed because the money had left the account.
create table shortfalls (
  id uuid primary key,
  transaction_id uuid not null unique references transactions,
  account_id uuid not null references accounts,
  -- The cumulative part of the transaction's amount that went back to the payer.
  returned_amount numeric(20, 2) not null,
  written_off_amount numeric(20, 2) not null default 0,
  reason text not null,
  resolved_at timestamptz,
  created_at timestamptz not null
);
create index shortfalls_open on shortfalls (account_id) where resolved_at is null;
create index shortfalls_to_resolve on shortfalls (created_at, id) where resolved_at is null;
