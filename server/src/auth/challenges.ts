import { randomInt, timingSafeEqual } from 'node:crypto';
import type { Challenge } from '@rumbu/contract/api/auth';
import {
  CODE_EXPIRED_MESSAGE,
  CODE_LENGTH,
  CODE_LIFETIME_MINUTES,
  CODE_RESEND_SECONDS,
} from '@rumbu/contract/rules/sign-in';
import { addMinutes, differenceInSeconds } from 'date-fns';
import { runInTransaction, type Dependencies, type TransactionScope } from '../dependencies';
import { CredentialError, RateLimitError, RefusalError } from '../errors';
import type { User } from '../users/create-user';
import { lockUser } from '../users/lock-user';
import { queueChallengeMail } from './challenge-mail';
import { limitCodeRequests } from './limits';
import { createToken, hashToken } from './secrets';
import type { ChallengeTable, Realm } from './tables';

const CHALLENGE_LIFETIME_MINUTES = 60;
const MAX_GUESSES = 5;
const GUESSES_EXHAUSTED_MESSAGE = 'Too many wrong codes. Ask for a new one.';

type NewChallenge = Pick<ChallengeTable, 'purpose' | 'realm' | 'email'> &
  Partial<Pick<ChallengeTable, 'userId' | 'encryptedRegistration'>>;

export interface CodeAttempt extends Challenge {
  realm: Realm;
  code: string;
}

export function createChallengeEndedError(): RefusalError {
  return new RefusalError('challenge_ended', 'This attempt has ended. Go back and start again.');
}

function hashCode({ cipher }: Dependencies, challengeToken: string, code: string): Buffer {
  return cipher.computeDigest(`code:${challengeToken}:${code}`);
}

/** Queues the mail of a new code, and returns the columns that store it. */
async function issueCode(
  scope: TransactionScope,
  challenge: NewChallenge,
  challengeToken: string,
): Promise<Pick<ChallengeTable, 'codeHash' | 'codeSentAt' | 'guessCount'>> {
  const code = String(randomInt(10 ** CODE_LENGTH)).padStart(CODE_LENGTH, '0');
  await queueChallengeMail(scope, challenge, code);
  const codeHash = hashCode(scope, challengeToken, code);
  return { codeHash, codeSentAt: scope.clock.now(), guessCount: 0 };
}

/** In a transaction, the challenge's row stays locked. */
function getOpenChallenge(
  { db, clock }: Dependencies,
  realm: Realm,
  challengeToken: string,
): Promise<ChallengeTable> {
  return db
    .selectFrom('challenges')
    .selectAll()
    .where('tokenHash', '=', hashToken(challengeToken))
    .where('realm', '=', realm)
    .where('expiresAt', '>', clock.now())
    .forUpdate()
    .executeTakeFirstOrThrow(createChallengeEndedError);
}

export async function updateChallenge(
  { db }: TransactionScope,
  { tokenHash }: ChallengeTable,
  changes: Partial<ChallengeTable>,
): Promise<void> {
  await db.updateTable('challenges').set(changes).where('tokenHash', '=', tokenHash).execute();
}

export async function startChallenge(
  dependencies: Dependencies,
  challenge: NewChallenge,
): Promise<Challenge> {
  await limitCodeRequests(dependencies, challenge);
  const challengeToken = createToken();
  await runInTransaction(dependencies, async (scope) => {
    const codeColumns = await issueCode(scope, challenge, challengeToken);
    const expiresAt = addMinutes(scope.clock.now(), CHALLENGE_LIFETIME_MINUTES);
    await scope.db
      .insertInto('challenges')
      .values({ ...challenge, ...codeColumns, tokenHash: hashToken(challengeToken), expiresAt })
      .execute();
  });
  return { challengeToken };
}

async function getResendableChallenge(
  dependencies: Dependencies,
  realm: Realm,
  challengeToken: string,
): Promise<ChallengeTable> {
  const challenge = await getOpenChallenge(dependencies, realm, challengeToken);
  const elapsedSeconds = differenceInSeconds(dependencies.clock.now(), challenge.codeSentAt);
  if (elapsedSeconds >= CODE_RESEND_SECONDS) return challenge;
  throw new RateLimitError(
    CODE_RESEND_SECONDS - elapsedSeconds,
    'We sent a code less than a minute ago. Check your email before asking for another.',
  );
}

export async function resendCode(
  dependencies: Dependencies,
  realm: Realm,
  challengeToken: string,
): Promise<void> {
  const challenge = await getResendableChallenge(dependencies, realm, challengeToken);
  await limitCodeRequests(dependencies, challenge);
  await runInTransaction(dependencies, async (scope) => {
    // Checked again under the row lock, so that concurrent requests send one code.
    await getResendableChallenge(scope, realm, challengeToken);
    await updateChallenge(scope, challenge, await issueCode(scope, challenge, challengeToken));
  });
}

/** Uses up a correct code and returns its challenge. A wrong code is counted, then thrown. */
export async function redeemCode(
  dependencies: Dependencies,
  { realm, challengeToken, code }: CodeAttempt,
  purposes: readonly ChallengeTable['purpose'][],
): Promise<ChallengeTable> {
  const { challenge, isCorrect } = await runInTransaction(dependencies, async (scope) => {
    const challenge = await getOpenChallenge(scope, realm, challengeToken);
    const { purpose, codeHash, codeSentAt, guessCount } = challenge;
    if (!purposes.includes(purpose)) throw createChallengeEndedError();
    if (!codeHash || scope.clock.now() > addMinutes(codeSentAt, CODE_LIFETIME_MINUTES)) {
      throw new CredentialError('code_expired', CODE_EXPIRED_MESSAGE, 'code');
    }
    if (guessCount >= MAX_GUESSES) {
      throw new CredentialError('code_exhausted', GUESSES_EXHAUSTED_MESSAGE, 'code');
    }
    const isCorrect = timingSafeEqual(codeHash, hashCode(scope, challengeToken, code));
    const changes = isCorrect ? { codeHash: null } : { guessCount: guessCount + 1 };
    await updateChallenge(scope, challenge, changes);
    return { challenge, isCorrect };
  });
  if (isCorrect) return challenge;
  const isLastGuess = challenge.guessCount + 1 >= MAX_GUESSES;
  const message = isLastGuess ? GUESSES_EXHAUSTED_MESSAGE : 'Wrong code. Check your latest email.';
  throw new CredentialError('wrong_code', message, 'code');
}

/** Locks the challenge's user, who must still be active and own the email that got the code. */
export async function lockChallengeUser(
  scope: TransactionScope,
  challenge: ChallengeTable,
): Promise<User> {
  const user = challenge.userId === null ? null : await lockUser(scope, challenge.userId);
  if (user?.status === 'active' && user.email === challenge.email) return user;
  throw createChallengeEndedError();
}

export async function deleteExpiredChallenges({ db, clock }: Dependencies): Promise<void> {
  await db.deleteFrom('challenges').where('expiresAt', '<=', clock.now()).execute();
}
