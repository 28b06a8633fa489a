create table daily_reports (
  report_date date primary key,
  is_balanced boolean not null,
  content jsonb not null,
  checked_at timestamptz not null
);

create index transactions_reversals_by_time on transactions (created_at, id) where kind = 'reversal';
