import { MAX_INVITATIONS_PER_DAY } from '@rumbu/contract/api/referrals';
import { secondsInDay } from 'date-fns/constants';
import { runInTransaction, type Dependencies, type TransactionScope } from '../dependencies';
import { RefusalError } from '../errors';
import { createId } from '../ids';
import type { Mail } from '../mail/mailer';
import { queueBulkMail } from '../mail/queue';
import { enforceRateLimit } from '../security/rate-limit';
import type { Settings } from '../settings';
import type { User } from '../users/create-user';
import { listStoreUrls } from './listing';

function buildInvitationMail(settings: Settings, referrer: User, email: string): Mail {
  // Until KYC has checked it, a name is free text that could carry any message.
  const senderName = referrer.kycStatus === 'verified' ? referrer.fullName : 'A friend';
  const paragraphs = [
    'Hello,',
    `${senderName} saves for retirement with Rumbu and has invited you to open a pension too.`,
    `Install the Rumbu app, create your account and enter the referral code ${referrer.referralCode}.`,
    ...listStoreUrls(settings),
    'If you are not interested, ignore this email. We will send no reminder.',
  ];
  return {
    to: email,
    subject: `${senderName} invited you to Rumbu`,
    text: paragraphs.join('\n\n'),
  };
}

async function recordInvitation(
  scope: TransactionScope,
  referrer: User,
  email: string,
): Promise<void> {
  const { db, clock, settings } = scope;
  const existingReferral = await db
    .selectFrom('referrals')
    .select('id')
    .where('referrerId', '=', referrer.id)
    .where('referredEmail', '=', email)
    .executeTakeFirst();
  if (existingReferral) return;
  const invitation = await db
    .insertInto('referrals')
    .values({
      id: createId(),
      referrerId: referrer.id,
      referredEmail: email,
      createdAt: clock.now(),
    })
    .onConflict((conflict) => conflict.doNothing())
    .returning('id')
    .executeTakeFirst();
  if (!invitation) return;

  const registeredUser = await db
    .selectFrom('users')
    .select('id')
    .where('email', '=', email)
    .where('realm', '=', 'app')
    .executeTakeFirst();
  // A registered address gets no mail, but the same row and reply, so the referrer cannot tell.
  const mails = registeredUser ? [] : [buildInvitationMail(settings, referrer, email)];
  await queueBulkMail(scope, mails);
}

/** Sends the fixed invitation text. Repeating an `email` succeeds and sends nothing. */
export async function inviteFriend(
  dependencies: Dependencies,
  memberId: string,
  email: string,
): Promise<void> {
  const referrer = await dependencies.db
    .selectFrom('users')
    .selectAll()
    .where('id', '=', memberId)
    .executeTakeFirstOrThrow();
  if (referrer.email === email) {
    throw new RefusalError('self_referral', 'That is your own email. Enter a friend’s.', {
      field: 'email',
    });
  }
  await enforceRateLimit(dependencies, {
    key: `referral-invitation:${memberId}`,
    maxAttempts: MAX_INVITATIONS_PER_DAY,
    windowSeconds: secondsInDay,
    message: `You can email ${MAX_INVITATIONS_PER_DAY} invitations a day. Try again tomorrow, or share your code.`,
  });
  await runInTransaction(dependencies, (scope) => recordInvitation(scope, referrer, email));
}
