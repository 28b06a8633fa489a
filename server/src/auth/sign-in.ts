import type { Challenge } from '@rumbu/contract/api/auth';
import { runInTransaction, type Dependencies } from '../dependencies';
import { CredentialError, RefusalError } from '../errors';
import type { User } from '../users/create-user';
import { lockChallengeUser, redeemCode, startChallenge, type CodeAttempt } from './challenges';
import { limitPasswordAttempts } from './limits';
import { completeRegistration } from './registration';
import { hashSecret, verifySecret } from './secrets';
import type { Realm } from './tables';
import { findUserByEmail } from './user-lookup';

async function isPasswordCorrect(user: User | undefined, password: string): Promise<boolean> {
  if (user?.passwordHash) return verifySecret(user.passwordHash, password);
  // Costs as much as a verification, so the response time does not reveal an unknown email.
  await hashSecret(password);
  return false;
}

export async function startSignIn(
  dependencies: Dependencies,
  realm: Realm,
  { email, password }: { email: string; password: string },
): Promise<Challenge> {
  await limitPasswordAttempts(dependencies, { realm, email }, 'login');
  const user = await findUserByEmail(dependencies.db, realm, email);
  const isCorrect = await isPasswordCorrect(user, password);
  if (!user || !isCorrect) {
    throw new CredentialError('wrong_credentials', 'Wrong email or password.', 'password');
  }
  if (user.status !== 'active') {
    const supportEmail = dependencies.settings.policy.support.email;
    const message = `This account is ${user.status}. Write to ${supportEmail} for help.`;
    throw new RefusalError('account_inactive', message);
  }
  return startChallenge(dependencies, { purpose: 'signIn', realm, email, userId: user.id });
}

/** Returns the user that the code signs in. For a registration, it creates that user. */
export async function verifySignInCode(
  dependencies: Dependencies,
  attempt: CodeAttempt,
): Promise<User> {
  const challenge = await redeemCode(dependencies, attempt, ['signIn', 'register']);
  return runInTransaction(dependencies, (scope) =>
    challenge.encryptedRegistration
      ? completeRegistration(scope, challenge, challenge.encryptedRegistration)
      : lockChallengeUser(scope, challenge),
  );
}
