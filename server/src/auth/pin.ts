import type { PinChange } from '@rumbu/contract/api/auth';
import {
  describeWrongPin,
  MAX_PIN_FAILURES,
  PIN_LOCKOUT_MESSAGE,
} from '@rumbu/contract/rules/sign-in';
import { runInTransaction, type Dependencies, type TransactionScope } from '../dependencies';
import { CredentialError, UnauthorizedError } from '../errors';
import type { Actor } from './actor';
import { notifyCredentialChange } from './credential-change';
import { hashSecret, verifySecret } from './secrets';
import { endUserSessions } from './sessions';
import { createSessionEndedError } from './tokens';

type SessionOwner = Pick<Actor, 'userId' | 'sessionId'>;

/** Returns the session's consecutive failures. The row lock serialises concurrent guesses. */
async function recordPinAttempt(
  { db, clock }: TransactionScope,
  sessionId: string,
  pin: string,
): Promise<number> {
  const { pinHash, pinFailureCount } = await db
    .selectFrom('sessions')
    .innerJoin('users', 'users.id', 'sessions.userId')
    .select(['users.pinHash', 'sessions.pinFailureCount'])
    .where('sessions.id', '=', sessionId)
    .where('sessions.endedAt', 'is', null)
    .forUpdate('sessions')
    .executeTakeFirstOrThrow(createSessionEndedError);
  const isCorrect = pinHash !== null && (await verifySecret(pinHash, pin));
  const failureCount = isCorrect ? 0 : pinFailureCount + 1;
  if (failureCount !== pinFailureCount) {
    const endedAt = failureCount >= MAX_PIN_FAILURES ? clock.now() : null;
    await db
      .updateTable('sessions')
      .set({ pinFailureCount: failureCount, endedAt })
      .where('id', '=', sessionId)
      .execute();
  }
  return failureCount;
}

/**
 * Throws a `CredentialError` on the field `pin` when `pin` is wrong. The fifth consecutive failure
 * ends the session. Call it outside a transaction, so that a rollback cannot undo the count.
 */
export async function verifyPin(
  dependencies: Dependencies,
  { sessionId }: Pick<Actor, 'sessionId'>,
  pin: string,
): Promise<void> {
  const failureCount = await runInTransaction(dependencies, (scope) =>
    recordPinAttempt(scope, sessionId, pin),
  );
  if (failureCount >= MAX_PIN_FAILURES) {
    throw new UnauthorizedError('session_ended', PIN_LOCKOUT_MESSAGE);
  }
  if (failureCount > 0)
    throw new CredentialError('wrong_pin', describeWrongPin(failureCount), 'pin');
}

/** Ends the other sessions, because an agent's other phones would still accept the old PIN offline. */
export async function savePinHash(
  scope: TransactionScope,
  { userId, sessionId }: SessionOwner,
  pinHash: string,
): Promise<void> {
  await scope.db.updateTable('users').set({ pinHash }).where('id', '=', userId).execute();
  await endUserSessions(scope, userId, { exceptSessionId: sessionId });
}

export async function changePin(
  dependencies: Dependencies,
  actor: Actor,
  { pin, newPin }: PinChange,
): Promise<void> {
  await verifyPin(dependencies, actor, pin);
  if (newPin === pin) {
    throw new CredentialError('same_pin', 'Choose a PIN other than your current one.', 'newPin');
  }
  const pinHash = await hashSecret(newPin);
  await runInTransaction(dependencies, async (scope) => {
    await savePinHash(scope, actor, pinHash);
    await notifyCredentialChange(scope, actor.userId, 'Your PIN was changed');
  });
}
