-- A search for whole keys skips most of a common word's entries. A prefix search reads them all.
create function to_name_prefixes(search_name text) returns text[] language sql immutable
  return array(
    select left(word, prefix_length)
    from unnest(tsvector_to_array(to_name_vector(search_name))) as word,
      generate_series(1, length(word)) as prefix_length
  );
create index users_by_name_prefix on users using gin (to_name_prefixes(search_name));
drop index users_by_name_words;

-- Counting a queue excludes these few users, which is cheaper than looking up every other one.
create index users_closed_or_rejected on users (id) where status = 'closed' or kyc_status = 'rejected';
create index users_closed on users (id) where status = 'closed';

create index child_handovers_open_by_recipient on child_handovers (recipient_user_id)
  where state = 'requested';

create index withdrawals_approved on withdrawals (created_at, id)
  where state = 'processing' and payment_file_id is null;

-- With clears_at included, cleared funds are added up without reading the account's scattered rows.
drop index transactions_by_account;
create index transactions_by_account on transactions (account_id, created_at, id)
  include (contribution_type, amount, clears_at);
