create index users_agents on users (created_at, id) where role = 'agent';

-- agent_id and member_id have no foreign key where a row is written for every payment: its check
-- would lock the user's row each time. Users are never deleted.
create table agent_contributions (
  id uuid primary key,
  agent_id uuid not null,
  member_id uuid not null,
  reference text not null constraint agent_contributions_reference_key unique,
  contribution_type text not null check (contribution_type in ('self', 'voluntary')),
  channel text not null check (channel in ('bankTransfer', 'pos', 'ussd', 'cash')),
  amount numeric(20, 2) not null check (amount > 0),
  fee numeric(20, 2) not null check (fee >= 0),
  state text not null check (state in ('held', 'declined', 'credited', 'matched')),
  transaction_id uuid references transactions,
  decline_reason text,
  -- By the device's clock. created_at is when the server received it.
  recorded_at timestamptz not null,
  created_at timestamptz not null,
  check ((state in ('credited', 'matched')) = (transaction_id is not null)),
  check ((state = 'declined') = (decline_reason is not null))
);
create index agent_contributions_by_agent on agent_contributions (agent_id, created_at, id);
create index agent_contributions_by_member on agent_contributions (member_id);
create index agent_contributions_by_time on agent_contributions (created_at, id);
create index agent_contributions_waiting on agent_contributions (state, created_at, id)
  where state in ('held', 'credited');

create table agent_enrolments (
  id uuid primary key,
  agent_id uuid not null references users,
  member_id uuid not null unique references users,
  is_commission_pending boolean not null default true,
  created_at timestamptz not null
);
create index agent_enrolments_by_agent on agent_enrolments (agent_id, created_at);
create index agent_enrolments_commission_pending on agent_enrolments (member_id)
  where is_commission_pending;

-- Whether a commission is payable or reversed is derived from the ledger, never stored.
create table commissions (
  id uuid primary key default gen_random_uuid(),
  agent_id uuid not null,
  member_id uuid not null,
  transaction_id uuid not null references transactions,
  kind text not null check (kind in ('contribution', 'enrolment')),
  amount numeric(20, 2) not null check (amount >= 0),
  created_at timestamptz not null,
  unique (transaction_id, kind)
);
create unique index commissions_one_enrolment on commissions (member_id) where kind = 'enrolment';
create index commissions_by_agent on commissions (agent_id, created_at, id);
create trigger commissions_append_only before update or delete or truncate on commissions
  execute function reject_change();

-- A late payment from one of these agents is held for the office. Any other agent's is refused.
create table former_assignments (
  member_id uuid not null references users,
  agent_id uuid not null references users,
  primary key (member_id, agent_id)
);
