create table sessions (
  id uuid primary key,
  user_id uuid not null references users,
  device_name text not null,
  -- True from the emailed code until the PIN step of an app sign-in.
  is_pin_pending boolean not null default false,
  -- Null while the session is locked.
  access_token_hash bytea unique,
  access_expires_at timestamptz not null,
  -- Null for a back office session.
  refresh_token_hash bytea unique,
  -- Valid until its successor is used, so that a lost reply signs nobody out.
  previous_refresh_token_hash bytea unique,
  device_secret_hash bytea,
  pin_failure_count integer not null default 0,
  last_active_at timestamptz not null,
  expires_at timestamptz not null,
  ended_at timestamptz,
  created_at timestamptz not null,
  check (not is_pin_pending or (access_token_hash is null and device_secret_hash is null)),
  check (pin_failure_count < 5 or ended_at is not null)
);
create index sessions_by_user on sessions (user_id);
create index sessions_by_expiry on sessions (expires_at);

-- An attempt that is waiting for its emailed code.
create table challenges (
  token_hash bytea primary key,
  purpose text not null check (purpose in ('signIn', 'register', 'setPassword')),
  realm text not null check (realm in ('app', 'office')),
  email text not null,
  -- Null for a registration, and for an email that is not registered.
  user_id uuid references users,
  encrypted_registration bytea,
  -- Null once the code has been used.
  code_hash bytea,
  code_sent_at timestamptz not null,
  guess_count integer not null default 0 check (guess_count <= 5),
  expires_at timestamptz not null,
  check ((purpose = 'register') = (encrypted_registration is not null))
);
create index challenges_by_user on challenges (user_id) where user_id is not null;
create index challenges_by_expiry on challenges (expires_at);

-- A reset that an administrator has started and the user has not finished.
create table password_resets (
  user_id uuid primary key references users,
  created_at timestamptz not null
);
