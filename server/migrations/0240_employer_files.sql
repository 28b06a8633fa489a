create unique index employers_name_key on employers (lower(name));
create index employer_links_by_member on employer_links (member_id) where ended_at is null;

-- An employer's staff list. A row with no link and no refusal is an open link request.
create table employees (
  id uuid primary key,
  employer_id uuid not null references employers,
  email text not null,
  full_name text not null,
  search_name text not null,
  phone text,
  link_id uuid references employer_links,
  is_declined boolean not null default false,
  is_invitation_pending boolean not null default true,
  invited_at timestamptz not null,
  created_at timestamptz not null,
  constraint employees_email_key unique (email, employer_id),
  check (link_id is null or not is_declined)
);
create index employees_by_employer on employees (employer_id, created_at, id);
create unique index employees_link_key on employees (link_id) where link_id is not null;
create index employees_invitation_pending on employees (id) where is_invitation_pending;

create table remittances (
  id uuid primary key,
  reference text not null unique,
  employer_id uuid not null references employers,
  month text not null check (month ~ '^\d{4}-\d{2}$'),
  -- SHA-256 of the sorted accounts and amounts, so a file's format and row order do not matter.
  content_hash bytea not null,
  row_count integer not null check (row_count > 0),
  amount numeric(20, 2) not null check (amount > 0),
  fee numeric(20, 2) not null check (fee >= 0),
  total numeric(20, 2) not null check (total = amount + fee),
  state text not null default 'awaitingPayment'
    check (state in ('awaitingPayment', 'posted', 'rejected', 'cancelled')),
  bank_reference text,
  reject_reason text,
  submitted_by_user_id uuid not null references users,
  decided_at timestamptz,
  created_at timestamptz not null,
  check ((state = 'awaitingPayment') = (decided_at is null)),
  check ((state = 'posted') = (bank_reference is not null)),
  check ((state = 'rejected') = (reject_reason is not null))
);
create unique index remittances_content_key on remittances (employer_id, content_hash, month)
  where state in ('awaitingPayment', 'posted');
create unique index remittances_bank_reference_key on remittances (upper(replace(bank_reference, ' ', '')));
create index remittances_by_time on remittances (created_at, id);
create index remittances_by_employer on remittances (employer_id, created_at, id);
create index remittances_by_state on remittances (state, created_at, id);

-- The member's name and number are copied, so a record shows nothing newer than its link.
create table remittance_rows (
  id uuid primary key,
  remittance_id uuid not null references remittances,
  line integer not null,
  account_id uuid not null references accounts,
  full_name text not null,
  member_number text not null,
  amount numeric(20, 2) not null check (amount > 0),
  fee numeric(20, 2) not null check (fee >= 0),
  created_at timestamptz not null,
  unique (account_id, remittance_id)
);
create index remittance_rows_by_remittance on remittance_rows (remittance_id, created_at, id);

-- The primary key lets a row post only once.
create table remittance_postings (
  row_id uuid primary key references remittance_rows,
  transaction_id uuid not null references transactions
);

create trigger remittance_rows_append_only before update or delete or truncate on remittance_rows
  execute function reject_change();
create trigger remittance_postings_append_only
  before update or delete or truncate on remittance_postings execute function reject_change();
