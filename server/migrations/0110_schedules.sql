create table schedules (
  id uuid primary key,
  user_id uuid not null references users,
  account_id uuid not null references accounts,
  card_id uuid not null,
  type text not null check (type in ('self', 'voluntary')),
  amount numeric(20, 2) not null check (amount > 0),
  frequency text not null check (frequency in ('weekly', 'monthly')),
  start_date date not null,
  state text not null default 'active' check (state in ('active', 'paused', 'deleted')),
  pause_reason text,
  next_run_date date not null,
  last_run_date date,
  -- The latest charge, until it succeeds or is given up. No new period is charged while it is set.
  open_payment_id uuid references payments deferrable initially deferred,
  created_at timestamptz not null,
  foreign key (card_id, user_id) references cards (id, user_id)
);
create index schedules_by_user on schedules (user_id);
create index schedules_by_account on schedules (account_id) where state = 'active';
create index schedules_by_card on schedules (card_id) where state = 'active';
create index schedules_due on schedules (next_run_date)
  where state = 'active' and open_payment_id is null;
create index schedules_open on schedules (open_payment_id)
  where state = 'active' and open_payment_id is not null;

alter table payments
  add column schedule_id uuid references schedules,
  add column schedule_run_date date,
  add column is_retry boolean not null default false,
  add check ((schedule_id is null) = (schedule_run_date is null));
create unique index payments_by_schedule_run on payments (schedule_id, schedule_run_date, is_retry)
  where schedule_id is not null;
