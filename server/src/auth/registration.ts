import { ADULT_AGE, getAge } from '@rumbu/contract';
import type { Challenge, PersonalDetails, Registration } from '@rumbu/contract/api/auth';
import { UNDERAGE_MESSAGE } from '@rumbu/contract/rules/sign-in';
import { getToday } from '../clock';
import type { Dependencies, TransactionScope } from '../dependencies';
import { RefusalError } from '../errors';
import { assertReferralCodeValid, recordReferral } from '../referrals/record';
import { createUser, type User } from '../users/create-user';
import { startChallenge, updateChallenge } from './challenges';
import { hashSecret } from './secrets';
import type { ChallengeTable } from './tables';

interface PendingRegistration extends PersonalDetails {
  passwordHash: string;
  referralCode?: string;
}

export function assertAdult(dependencies: Dependencies, dateOfBirth: string): void {
  if (getAge(dateOfBirth, getToday(dependencies)) >= ADULT_AGE) return;
  throw new RefusalError('underage', UNDERAGE_MESSAGE, { field: 'dateOfBirth' });
}

/** No user exists until the code is verified, so nobody can reserve another person's email. */
export async function startRegistration(
  dependencies: Dependencies,
  { fullName, email, phone, dateOfBirth, password, referralCode }: Registration,
): Promise<Challenge> {
  assertAdult(dependencies, dateOfBirth);
  await assertReferralCodeValid(dependencies.db, referralCode);
  const registration: PendingRegistration = {
    fullName,
    email,
    phone,
    dateOfBirth,
    referralCode,
    passwordHash: await hashSecret(password),
  };
  return startChallenge(dependencies, {
    purpose: 'register',
    realm: 'app',
    email,
    encryptedRegistration: dependencies.cipher.encrypt(JSON.stringify(registration)),
  });
}

export async function completeRegistration(
  scope: TransactionScope,
  challenge: ChallengeTable,
  encryptedRegistration: Buffer,
): Promise<User> {
  const json = scope.cipher.decrypt(encryptedRegistration).toString();
  const { referralCode, ...details } = JSON.parse(json) as PendingRegistration;
  const consentedAt = scope.clock.now();
  const user = await createUser(scope, { ...details, role: 'member', consentedAt });
  await recordReferral(scope, user, referralCode);
  // If the reply is lost, a resent code signs the new member in.
  await updateChallenge(scope, challenge, {
    purpose: 'signIn',
    userId: user.id,
    encryptedRegistration: null,
  });
  return user;
}
