create table sessions (
  id uuid primary key,
  user_id uuid not null references users,
  device_name text not null,
  access_token_hash bytea unique,
  access_expires_at timestamptz not null,
  pin_failure_count integer not null default 0,
  last_active_at timestamptz not null,
  expires_at timestamptz not null,
  ended_at timestamptz,
  created_at timestamptz not null
);
create index sessions_by_user on sessions (user_id);
