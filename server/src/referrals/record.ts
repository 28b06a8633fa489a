import type { Database } from '../database/connection';
import type { TransactionScope } from '../dependencies';
import { RefusalError } from '../errors';
import { createId } from '../ids';

async function findReferrerId(db: Database, referralCode: string): Promise<string | undefined> {
  const referrer = await db
    .selectFrom('users')
    .select('id')
    .where('referralCode', '=', referralCode)
    .where('status', '=', 'active')
    .executeTakeFirst();
  return referrer?.id;
}

/** Refuses a code that no active member holds. An empty or missing `referralCode` passes. */
export async function assertReferralCodeValid(
  db: Database,
  referralCode: string | null | undefined,
): Promise<void> {
  if (!referralCode || (await findReferrerId(db, referralCode))) return;
  throw new RefusalError(
    'unknown_referral_code',
    'We do not know this referral code. Check it, or leave it empty.',
    { field: 'referralCode' },
  );
}

/**
 * Records that `member` joined with `referralCode`, in place of that referrer's invitation.
 * A code that is empty, no longer valid or the member's own is ignored, as is a second referral.
 */
export async function recordReferral(
  { db, clock }: TransactionScope,
  member: { id: string; email: string },
  referralCode: string | null | undefined,
): Promise<void> {
  const referrerId = referralCode && (await findReferrerId(db, referralCode));
  if (!referrerId || referrerId === member.id) return;
  const referral = await db
    .insertInto('referrals')
    .values({
      id: createId(),
      referrerId,
      referredEmail: member.email,
      referredUserId: member.id,
      createdAt: clock.now(),
    })
    .onConflict((conflict) => conflict.column('referredUserId').doNothing())
    .returning('id')
    .executeTakeFirst();
  if (!referral) return;
  await db
    .deleteFrom('referrals')
    .where('referrerId', '=', referrerId)
    .where('referredEmail', '=', member.email)
    .where('referredUserId', 'is', null)
    .execute();
}
