import type { Role } from '@rumbu/contract';
import type { Dependencies, TransactionScope } from '../dependencies';
import { queueMail } from '../mail/queue';
import type { Settings } from '../settings';
import type { User } from '../users/create-user';
import { lockUser } from '../users/lock-user';
import { savePasswordHash } from './passwords';
import { createToken, hashSecret } from './secrets';

const INVITATION_REASONS: Record<Role, string> = {
  member: 'You have been enrolled for a Rumbu pension.',
  agent: 'You have been invited to work as a Rumbu agent.',
  administrator: 'You have been invited to the Rumbu back office as an administrator.',
  employer: "You have been invited to manage your employees' contributions with Rumbu.",
};

const ENTRY_POINTS = {
  activation: { appLabel: 'Activate your account', officePath: '/office/activate' },
  reset: { appLabel: 'Forgot password?', officePath: '/office/reset-password' },
};

function describeCodeRequest(
  settings: Settings,
  role: Role,
  kind: keyof typeof ENTRY_POINTS,
): string {
  const { appLabel, officePath } = ENTRY_POINTS[kind];
  const firstStep =
    role === 'member' || role === 'agent'
      ? `Open the Rumbu app, choose "${appLabel}"`
      : `Open ${settings.PUBLIC_URL}${officePath}`;
  return `${firstStep} and enter this email address. We will send you a code for choosing your password. Keep both to yourself.`;
}

/** The mail holds no code or link with a secret, so it never expires and is safe to resend. */
export function sendActivationMail(
  scope: Dependencies,
  { role, email, fullName }: Pick<User, 'role' | 'email' | 'fullName'>,
): Promise<void> {
  return queueMail(scope, {
    to: email,
    subject: 'Activate your Rumbu account',
    text: [
      `Hello ${fullName},`,
      INVITATION_REASONS[role],
      describeCodeRequest(scope.settings, role, 'activation'),
    ].join('\n\n'),
  });
}

/**
 * An administrator's reset: disables the password, ends every session and lets the user choose a
 * new password by emailed code. A user who has not activated gets the invitation again.
 */
export async function startPasswordReset(scope: TransactionScope, userId: string): Promise<void> {
  const user = await lockUser(scope, userId);
  if (user.passwordHash === null) return sendActivationMail(scope, user);

  // A null hash would mean "not activated", so the password becomes a random one.
  await savePasswordHash(scope, userId, await hashSecret(createToken()));
  await scope.db
    .insertInto('passwordResets')
    .values({ userId, createdAt: scope.clock.now() })
    .execute();
  await queueMail(scope, {
    to: user.email,
    subject: 'Choose a new Rumbu password',
    text: [
      `Hello ${user.fullName},`,
      'An administrator has reset your sign-in. Your old password no longer works.',
      describeCodeRequest(scope.settings, user.role, 'reset'),
    ].join('\n\n'),
  });
}
