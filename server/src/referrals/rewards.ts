import { Decimal, formatNaira } from '@rumbu/contract';
import { sql } from 'kysely';
import { runInTransaction, type Dependencies, type TransactionScope } from '../dependencies';
import { getAccount, lockAccount } from '../ledger/accounts';
import { getClearedFunds } from '../ledger/clearing';
import { postCredit } from '../ledger/credits';
import { notifyUser } from '../notifications/notify';
import { getReferralOffer } from './listing';

interface RewardCandidate {
  referralId: string;
  referrerId: string;
  referrerAccountId: string;
  friendAccountId: string;
}

/**
 * Both members must be verified: a national ID belongs to one member, so they are two people.
 * The filter sums cleared payments before reversals; `payReward` applies the exact rule.
 */
async function listRewardCandidates({
  db,
  clock,
  settings,
}: Dependencies): Promise<RewardCandidate[]> {
  const { referralThreshold } = settings.policy;
  const { rows } = await sql<RewardCandidate>`
    select
      referrals.id as referral_id, referrer.id as referrer_id,
      referrer_account.id as referrer_account_id, friend_account.id as friend_account_id
    from referrals
    join users as referrer on referrer.id = referrals.referrer_id
    join users as friend on friend.id = referrals.referred_user_id
    join accounts as referrer_account
      on referrer_account.owner_user_id = referrer.id and referrer_account.child_id is null
    join accounts as friend_account
      on friend_account.owner_user_id = friend.id and friend_account.child_id is null
    where referrals.state = 'joined'
      and referrer.status = 'active' and referrer.kyc_status = 'verified'
      and referrer_account.closed_at is null
      and friend.status = 'active' and friend.kyc_status = 'verified'
      and friend_account.paid_in >= ${referralThreshold}
      and ${referralThreshold} <= (
        select coalesce(sum(amount), 0) from transactions
        left join bank_matches on bank_matches.transaction_id = transactions.id
        where account_id = friend_account.id and contribution_type is not null
          and coalesce(clears_at, bank_matches.created_at) <= ${clock.now()}
      )
    order by referrals.created_at
  `.execute(db);
  return rows;
}

async function payReward(scope: TransactionScope, candidate: RewardCandidate): Promise<void> {
  const { db, clock, settings } = scope;
  const { referralReward, referralThreshold } = settings.policy;
  const referrerAccount = await lockAccount(scope, candidate.referrerAccountId);
  const { state } = await db
    .selectFrom('referrals')
    .select('state')
    .where('id', '=', candidate.referralId)
    .forUpdate()
    .executeTakeFirstOrThrow();
  if (state !== 'joined' || referrerAccount.closedAt) return;
  const friendAccount = await getAccount(db, candidate.friendAccountId);
  const { clearedContributions } = await getClearedFunds(scope, friendAccount);
  if (new Decimal(clearedContributions).lessThan(referralThreshold)) return;

  const reward = await postCredit(scope, {
    accountId: referrerAccount.id,
    kind: 'reward',
    contributionType: null,
    amount: referralReward,
    fee: '0.00',
    sourceReference: null,
    clearsAt: clock.now(),
  });
  await db
    .updateTable('referrals')
    .set({ rewardTransactionId: reward.id })
    .where('id', '=', candidate.referralId)
    .execute();
  await notifyUser(scope, {
    userId: candidate.referrerId,
    subject: 'referral',
    subjectId: candidate.referralId,
    title: 'You earned a referral reward',
    body: `A friend you referred is now saving with Rumbu, so we added ${formatNaira(referralReward)} to your pension.`,
  });
}

export async function payReferralRewards(dependencies: Dependencies): Promise<void> {
  if (!getReferralOffer(dependencies.settings)) return;
  for (const candidate of await listRewardCandidates(dependencies)) {
    try {
      await runInTransaction(dependencies, (scope) => payReward(scope, candidate));
    } catch (error) {
      const { referralId } = candidate;
      dependencies.logger.error({ err: error, referralId }, 'referral reward failed');
    }
  }
}
