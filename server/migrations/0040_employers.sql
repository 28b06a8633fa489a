create table employers (
  id uuid primary key,
  name text not null,
  created_at timestamptz not null
);

alter table users
  add column employer_id uuid references employers,
  add check ((role = 'employer') = (employer_id is not null));

create table employer_links (
  id uuid primary key,
  employer_id uuid not null references employers,
  member_id uuid not null references users,
  ended_at timestamptz,
  created_at timestamptz not null
);
create unique index employer_links_active on employer_links (employer_id, member_id)
  where ended_at is null;
