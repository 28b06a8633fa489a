import type { Challenge, PasswordChange } from '@rumbu/contract/api/auth';
import { runInTransaction, type Dependencies, type TransactionScope } from '../dependencies';
import { CredentialError } from '../errors';
import type { User } from '../users/create-user';
import { startSecurityHold } from '../users/security-hold';
import type { Actor } from './actor';
import {
  createChallengeEndedError,
  lockChallengeUser,
  redeemCode,
  startChallenge,
  type CodeAttempt,
} from './challenges';
import { notifyCredentialChange } from './credential-change';
import { limitPasswordAttempts } from './limits';
import { hashSecret, verifySecret } from './secrets';
import { endUserSessions } from './sessions';
import type { Realm } from './tables';
import { canSetPasswordByCode, findUserByEmail, getUser } from './user-lookup';

/** Also ends every session and sign-in attempt that the old password started. */
export async function savePasswordHash(
  scope: TransactionScope,
  userId: string,
  passwordHash: string,
  options: { exceptSessionId?: string } = {},
): Promise<void> {
  const { db } = scope;
  await db.updateTable('users').set({ passwordHash }).where('id', '=', userId).execute();
  await db.deleteFrom('passwordResets').where('userId', '=', userId).execute();
  await db.deleteFrom('challenges').where('userId', '=', userId).execute();
  await endUserSessions(scope, userId, options);
}

export async function requestPasswordCode(
  dependencies: Dependencies,
  realm: Realm,
  email: string,
): Promise<Challenge> {
  const user = await findUserByEmail(dependencies.db, realm, email);
  return startChallenge(dependencies, { purpose: 'setPassword', realm, email, userId: user?.id });
}

/** Activates a sign-in, or resets its password. Only a reset holds withdrawals. */
export async function setPasswordByCode(
  dependencies: Dependencies,
  attempt: CodeAttempt & { password: string },
): Promise<User> {
  const challenge = await redeemCode(dependencies, attempt, ['setPassword']);
  const passwordHash = await hashSecret(attempt.password);
  return runInTransaction(dependencies, async (scope) => {
    const user = await lockChallengeUser(scope, challenge);
    if (!(await canSetPasswordByCode(scope.db, user))) throw createChallengeEndedError();
    await savePasswordHash(scope, user.id, passwordHash);
    if (user.passwordHash !== null) {
      await startSecurityHold(scope, user.id, 'Your password was reset');
    }
    return user;
  });
}

export async function changePassword(
  dependencies: Dependencies,
  { userId, sessionId }: Actor,
  { currentPassword, newPassword }: PasswordChange,
): Promise<void> {
  const user = await getUser(dependencies.db, userId);
  await limitPasswordAttempts(dependencies, user, 'change');
  if (!user.passwordHash || !(await verifySecret(user.passwordHash, currentPassword))) {
    const message = 'That is not your current password.';
    throw new CredentialError('wrong_password', message, 'currentPassword');
  }
  const passwordHash = await hashSecret(newPassword);
  await runInTransaction(dependencies, async (scope) => {
    await savePasswordHash(scope, userId, passwordHash, { exceptSessionId: sessionId });
    await notifyCredentialChange(scope, userId, 'Your password was changed');
  });
}
