create table pfa_transfers (
  id uuid primary key,
  member_id uuid not null references users,
  from_pfa_id uuid not null references pfas,
  to_pfa_id uuid not null references pfas,
  reason text not null,
  state text not null default 'requested'
    check (state in ('requested', 'underReview', 'approved', 'completed', 'rejected')),
  is_cancelled boolean not null default false,
  deciding_employer_id uuid references employers,
  employer_rejected_at timestamptz,
  expected_date date not null,
  completed_at timestamptz,
  created_at timestamptz not null,
  check (from_pfa_id <> to_pfa_id),
  check (state = 'rejected' or not is_cancelled),
  check ((state = 'completed') = (completed_at is not null))
);
create unique index pfa_transfers_one_open on pfa_transfers (member_id)
  where state in ('requested', 'underReview', 'approved');
create index pfa_transfers_by_member on pfa_transfers (member_id, created_at, id);
create index pfa_transfers_by_state on pfa_transfers (state, created_at, id);
create index pfa_transfers_undecided on pfa_transfers (created_at, id)
  where state in ('requested', 'underReview');
