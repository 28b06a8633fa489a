create table referrals (
  id uuid primary key,
  referrer_id uuid not null references users,
  referred_email text not null,
  referred_user_id uuid unique references users,
  reward_transaction_id uuid unique references transactions,
  state text not null generated always as (
    case
      when reward_transaction_id is not null then 'rewarded'
      when referred_user_id is not null then 'joined'
      else 'invited'
    end
  ) stored,
  created_at timestamptz not null,
  check (referred_user_id <> referrer_id),
  check (reward_transaction_id is null or referred_user_id is not null)
);
create unique index referrals_invitation_key on referrals (referrer_id, referred_email)
  where referred_user_id is null;
create index referrals_by_referrer on referrals (referrer_id, created_at, id);
create index referrals_joined on referrals (created_at) where state = 'joined';
