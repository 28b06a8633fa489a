-- Set when the sweep has paused the child's schedules and told the parent.
alter table children add column came_of_age_at timestamptz;
create index children_under_age on children (date_of_birth) where came_of_age_at is null;
create unique index children_identity_key on children (parent_user_id, date_of_birth, lower(full_name));

create table child_handovers (
  id uuid primary key,
  child_id uuid not null references children,
  recipient_user_id uuid not null references users,
  state text not null default 'requested' check (state in ('requested', 'completed', 'rejected')),
  reject_reason text,
  created_at timestamptz not null,
  check ((state = 'rejected') = (reject_reason is not null))
);
create unique index child_handovers_open on child_handovers (child_id) where state = 'requested';
create index child_handovers_by_child on child_handovers (child_id, created_at);
create index child_handovers_to_decide on child_handovers (created_at, id) where state = 'requested';
