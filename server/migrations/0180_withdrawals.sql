-- The timeline of a withdrawal or of a PFA transfer.
create table request_state_changes (
  -- Assigned under the member's row lock, so it orders one request's changes exactly.
  id bigint generated always as identity,
  request_id uuid not null,
  state text not null,
  actor_id uuid not null references users,
  reason text,
  created_at timestamptz not null,
  primary key (request_id, id)
);
create trigger request_state_changes_append_only
  before update or delete or truncate on request_state_changes execute function reject_change();

create table payment_files (
  id uuid primary key,
  reference text not null unique,
  issued_by_user_id uuid not null references users,
  created_at timestamptz not null
);
create index payment_files_by_time on payment_files (created_at, id);
create trigger payment_files_append_only before update or delete or truncate on payment_files
  execute function reject_change();

create table withdrawals (
  id uuid primary key,
  member_id uuid not null references users,
  account_id uuid not null references accounts,
  bank_account_id uuid not null references bank_accounts,
  -- Replaced when a rejected withdrawal is reinstated, which sells units again.
  transaction_id uuid not null unique references transactions,
  amount numeric(20, 2) not null check (amount > 0),
  state text not null default 'submitted'
    check (state in ('submitted', 'processing', 'paid', 'rejected')),
  deciding_employer_id uuid references employers,
  employer_rejected_at timestamptz,
  -- The administrator who approved it or, after an employer's approval, issued its payment file.
  authorised_by_user_id uuid references users,
  payment_file_id uuid references payment_files,
  -- The administrator who recorded the bank's answer.
  recorded_by_user_id uuid references users,
  bank_reference text,
  created_at timestamptz not null,
  constraint withdrawals_two_administrators check (recorded_by_user_id <> authorised_by_user_id),
  constraint withdrawals_issued_after_approval check (
    payment_file_id is null or (state <> 'submitted' and authorised_by_user_id is not null)
  ),
  constraint withdrawals_issued_end_by_bank check (
    (recorded_by_user_id is not null) = (payment_file_id is not null and state in ('paid', 'rejected'))
  ),
  constraint withdrawals_paid_by_bank check (
    (state = 'paid') = (bank_reference is not null and payment_file_id is not null)
  )
);
create index withdrawals_by_member on withdrawals (member_id, created_at, id);
create index withdrawals_by_state on withdrawals (state, created_at, id);
create index withdrawals_by_payment_file on withdrawals (payment_file_id)
  where payment_file_id is not null;

create function reject_reissue() returns trigger language plpgsql as $$
begin
  raise exception 'payment_file_id of withdrawal % is already set', old.id;
end $$;
create trigger withdrawals_issued_once before update of payment_file_id on withdrawals
  for each row when (old.payment_file_id is not null) execute function reject_reissue();
