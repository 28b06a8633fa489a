-- A resubmission adds a row, so a decision always names the details that its reviewer saw.
create table kyc_submissions (
  id uuid primary key,
  user_id uuid not null references users,
  submitted_by_user_id uuid not null references users,
  encrypted_national_id bytea not null,
  national_id_digest bytea not null,
  id_document_id uuid not null references documents,
  selfie_document_id uuid not null references documents,
  status text not null default 'pending' check (status in ('pending', 'verified', 'rejected')),
  reject_reason text,
  -- Both null while pending, and after a rejection by the virus scan.
  decided_by_user_id uuid references users,
  decided_by_employer_id uuid references employers,
  replaced_at timestamptz,
  created_at timestamptz not null,
  check ((status = 'rejected') = (reject_reason is not null)),
  check (replaced_at is null or status = 'rejected')
);
create unique index kyc_submissions_current on kyc_submissions (user_id) where replaced_at is null;
-- A rejected submission frees its number, so a mistyped one cannot lock out the real holder.
create unique index kyc_submissions_national_id_key on kyc_submissions (national_id_digest)
  where status <> 'rejected';
create index kyc_submissions_by_status on kyc_submissions (status, created_at, id)
  where replaced_at is null;
create index kyc_submissions_by_employers on kyc_submissions (created_at, id)
  where replaced_at is null and decided_by_employer_id is not null;
create index kyc_submissions_by_id_document on kyc_submissions (id_document_id);
create index kyc_submissions_by_selfie_document on kyc_submissions (selfie_document_id);

create table kyc_events (
  id uuid primary key,
  user_id uuid not null references users,
  from_status text not null,
  to_status text not null,
  reason text,
  -- Null for a rejection by the virus scan.
  actor_id uuid references users,
  created_at timestamptz not null
);
create index kyc_events_by_user on kyc_events (user_id, created_at, id);
create trigger kyc_events_append_only before update or delete or truncate on kyc_events
  execute function reject_change();

alter table bank_accounts add column entered_by_agent_id uuid references users;
create index bank_accounts_to_verify on bank_accounts (created_at, id)
  where status = 'pending' and replaced_at is null;
