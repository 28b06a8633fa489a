import { Decimal, type Page, type PageQuery } from '@rumbu/contract';
import type { Referral, ReferralSummary } from '@rumbu/contract/api/referrals';
import { sql } from 'kysely';
import type { Database } from '../database/connection';
import { fetchPage, mapPage } from '../database/pagination';
import type { Dependencies } from '../dependencies';
import type { Settings } from '../settings';

const NET_REWARD = sql<string | null>`(
  select reward.amount - coalesce(
    (select sum(amount) from transactions where reversed_transaction_id = reward.id), 0
  )
  from transactions as reward where reward.id = referrals.reward_transaction_id
)`;

/** Keeps at most two characters of the local part, and never all of it: "ng•••@example.com". */
function maskEmail(email: string): string {
  const atIndex = email.lastIndexOf('@');
  return `${email.slice(0, Math.min(2, atIndex - 1))}•••${email.slice(atIndex)}`;
}

/** Null when REFERRAL_REWARD is 0. */
export function getReferralOffer({ policy }: Settings): ReferralSummary['offer'] {
  if (new Decimal(policy.referralReward).isZero()) return null;
  return { reward: policy.referralReward, threshold: policy.referralThreshold };
}

export function listStoreUrls(settings: Settings): string[] {
  return [settings.ANDROID_STORE_URL, settings.IOS_STORE_URL].filter((url) => url !== undefined);
}

export async function getReferralSummary(
  { db, settings }: Dependencies,
  memberId: string,
): Promise<ReferralSummary> {
  const totals = await db
    .selectFrom('users')
    .leftJoin('referrals', 'referrals.referrerId', 'users.id')
    .select((eb) => [
      eb.ref('users.referralCode').$notNull().as('code'),
      eb.fn.count<number>('referrals.referredUserId').as('joinedCount'),
      sql<string>`coalesce(sum(${NET_REWARD}), 0.00)`.as('totalEarned'),
    ])
    .where('users.id', '=', memberId)
    .groupBy('users.id')
    .executeTakeFirstOrThrow();
  return { ...totals, offer: getReferralOffer(settings), storeUrls: listStoreUrls(settings) };
}

export async function listReferrals(
  db: Database,
  memberId: string,
  pageQuery: PageQuery,
): Promise<Page<Referral>> {
  const query = db
    .selectFrom('referrals')
    .select(['id', 'referredEmail', 'state', 'createdAt', NET_REWARD.as('reward')])
    .where('referrerId', '=', memberId);
  const page = await fetchPage(query, pageQuery, { table: 'referrals' });
  return mapPage(page, ({ referredEmail, createdAt, ...referral }) => ({
    ...referral,
    maskedEmail: maskEmail(referredEmail),
    createdAt: createdAt.toISOString(),
  }));
}
