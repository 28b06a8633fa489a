create function reject_change() returns trigger language plpgsql as $$
begin
  raise exception 'table % is append-only', tg_table_name;
end $$;

create sequence member_numbers start 10000001;

create table users (
  id uuid primary key,
  role text not null check (role in ('member', 'agent', 'administrator', 'employer')),
  -- One email can hold an app sign-in and a separate back office sign-in.
  realm text not null generated always as (
    case when role in ('member', 'agent') then 'app' else 'office' end
  ) stored,
  status text not null default 'active' check (status in ('active', 'suspended', 'closed')),
  email text not null,
  phone text,
  full_name text not null,
  search_name text not null,
  date_of_birth date,
  -- Null until an invited or enrolled user activates their sign-in.
  password_hash text,
  pin_hash text,
  member_number text unique,
  pension_number text unique check (pension_number ~ '^PEN\d{12}$'),
  referral_code text unique,
  kyc_status text not null default 'none'
    check (kyc_status in ('none', 'pending', 'verified', 'rejected')),
  kyc_reject_reason text,
  agent_id uuid references users,
  enrolled_by_agent_id uuid references users,
  consented_at timestamptz,
  retired_at timestamptz,
  withdrawals_held_until timestamptz,
  created_at timestamptz not null,
  constraint users_email_key unique (email, realm),
  check ((role = 'member') = (member_number is not null))
);
create index users_by_agent on users (agent_id, search_name, id) where agent_id is not null;

create table banks (
  code text primary key,
  name text not null,
  is_active boolean not null default true
);

-- A change adds a row, so a withdrawal keeps the account that it was sent to.
create table bank_accounts (
  id uuid primary key,
  user_id uuid not null references users,
  bank_code text not null references banks,
  number text not null check (number ~ '^\d{10}$'),
  name text not null,
  status text not null default 'pending' check (status in ('pending', 'verified', 'rejected')),
  reject_reason text,
  replaced_at timestamptz,
  created_at timestamptz not null
);
create unique index bank_accounts_current on bank_accounts (user_id) where replaced_at is null;

create table notifications (
  id uuid primary key default gen_random_uuid(),
  user_id uuid not null references users,
  title text not null,
  body text not null,
  subject text not null,
  subject_id uuid,
  is_read boolean not null default false,
  is_email_pending boolean not null default true,
  created_at timestamptz not null
);
create index notifications_by_user on notifications (user_id, created_at, id);
create index notifications_unread on notifications (user_id) where not is_read;
create index notifications_email_pending on notifications (created_at) where is_email_pending;

create table audit_events (
  id uuid primary key,
  -- Null for an action of the server or of a command-line tool.
  actor_id uuid references users,
  action text not null,
  subject_user_id uuid references users,
  subject_id uuid,
  details jsonb not null,
  created_at timestamptz not null
);
create index audit_events_by_time on audit_events (created_at, id);
create index audit_events_by_subject_user on audit_events (subject_user_id, created_at, id);
create trigger audit_events_append_only before update or delete or truncate on audit_events
  execute function reject_change();

create table rate_limits (
  key_hash bytea primary key,
  attempt_count integer not null,
  resets_at timestamptz not null
);
