create table closure_requests (
  id uuid primary key,
  member_id uuid not null references users,
  reason text,
  state text not null default 'open' check (state in ('open', 'cancelled', 'declined', 'closed')),
  decline_reason text,
  resolved_at timestamptz,
  created_at timestamptz not null,
  check ((state = 'open') = (resolved_at is null)),
  check ((state = 'declined') = (decline_reason is not null))
);
create unique index closure_requests_open on closure_requests (member_id) where state = 'open';
create index closure_requests_by_member on closure_requests (member_id, created_at, id);
create index closure_requests_by_state on closure_requests (state, created_at, id);
