create function to_name_vector(search_name text) returns tsvector language sql immutable
  return to_tsvector('simple', translate(search_name, '-./@', '    '));

create index users_by_role on users (role, created_at, id);
create index users_by_employer on users (employer_id) where employer_id is not null;
create index users_by_name_words on users using gin (to_name_vector(search_name));
create index users_by_email_prefix on users (email text_pattern_ops);
create index users_by_phone_prefix on users (phone text_pattern_ops);

create index audit_events_by_action on audit_events (action, created_at, id);
create index audit_events_by_actor on audit_events (actor_id, created_at, id);
