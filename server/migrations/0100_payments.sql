create table cards (
  id uuid primary key,
  user_id uuid not null references users,
  brand text not null,
  last4 text not null,
  provider_token text not null,
  removed_at timestamptz,
  created_at timestamptz not null,
  -- The target of foreign keys that tie a card's use to its owner.
  unique (id, user_id)
);
create unique index cards_saved on cards (user_id, provider_token) where removed_at is null;

create table payments (
  id uuid primary key,
  user_id uuid not null references users,
  account_id uuid not null references accounts,
  type text not null check (type in ('self', 'voluntary')),
  amount numeric(20, 2) not null check (amount > 0),
  fee numeric(20, 2) not null check (fee >= 0),
  total numeric(20, 2) not null generated always as (amount + fee) stored,
  status text not null default 'processing'
    check (status in ('awaitingCard', 'processing', 'succeeded', 'failed')),
  failure_reason text
    check (failure_reason in ('declined', 'cancelled', 'unavailable', 'closed', 'refunded')),
  hold_reason text check (hold_reason in ('amountMismatch', 'accountClosed')),
  -- Null for a payment on the hosted page.
  card_id uuid,
  saves_card boolean not null,
  saved_card_id uuid references cards,
  card_reference text,
  gateway_reference text not null unique,
  -- Null until the gateway has acknowledged the payment.
  gateway_status text,
  payment_url text,
  transaction_id uuid references transactions,
  failed_at timestamptz,
  next_check_at timestamptz,
  created_at timestamptz not null,
  foreign key (card_id, user_id) references cards (id, user_id),
  check ((status = 'succeeded') = (transaction_id is not null)),
  check ((status = 'failed') = (failure_reason is not null)),
  check ((status = 'failed') = (failed_at is not null)),
  check (status <> 'awaitingCard' or payment_url is not null)
);
create index payments_unsuccessful on payments (user_id, created_at) where status <> 'succeeded';
create index payments_pending on payments (created_at, id)
  where status in ('awaitingCard', 'processing');
create index payments_to_check on payments (next_check_at) where next_check_at is not null;
