import type { TokenPair } from '@rumbu/contract/api/auth';
import { ACCESS_TOKEN_MINUTES } from '@rumbu/contract/rules/sign-in';
import { addMinutes } from 'date-fns';
import type { Selectable } from 'kysely';
import { runInTransaction, type Dependencies, type TransactionScope } from '../dependencies';
import { UnauthorizedError } from '../errors';
import { createToken, hashToken } from './secrets';
import type { SessionTable } from './tables';

const MAX_INACTIVE_MINUTES = 15;

export type Session = Selectable<SessionTable>;

export function createSessionEndedError(): UnauthorizedError {
  return new UnauthorizedError('session_ended', 'Your session has ended. Please sign in again.');
}

/** Finds the open session of `refreshToken`. In a transaction, its row stays locked. */
export function getOpenSession(
  { db, clock }: Dependencies,
  refreshToken: string,
): Promise<Session> {
  const tokenHash = hashToken(refreshToken);
  return db
    .selectFrom('sessions')
    .innerJoin('users', 'users.id', 'sessions.userId')
    .selectAll('sessions')
    .where((where) =>
      where.or({ refreshTokenHash: tokenHash, previousRefreshTokenHash: tokenHash }),
    )
    .where('sessions.endedAt', 'is', null)
    .where('sessions.expiresAt', '>', clock.now())
    .where('users.status', '=', 'active')
    .forUpdate('sessions')
    .executeTakeFirstOrThrow(createSessionEndedError);
}

/**
 * Issues an access token and the successor of `presentedToken`. The successor is derived with the
 * server's key, so a retry and a delayed duplicate of one request both yield the same token.
 */
export async function rotateTokens(
  { db, clock, cipher }: TransactionScope,
  sessionId: string,
  presentedToken: string,
): Promise<TokenPair> {
  const now = clock.now();
  const accessToken = createToken();
  const refreshToken = cipher.computeDigest(`refresh:${presentedToken}`).toString('base64url');
  await db
    .updateTable('sessions')
    .set({
      accessTokenHash: hashToken(accessToken),
      accessExpiresAt: addMinutes(now, ACCESS_TOKEN_MINUTES),
      refreshTokenHash: hashToken(refreshToken),
      previousRefreshTokenHash: hashToken(presentedToken),
      lastActiveAt: now,
    })
    .where('id', '=', sessionId)
    .execute();
  return { accessToken, refreshToken };
}

export function refreshTokens(
  dependencies: Dependencies,
  refreshToken: string,
): Promise<TokenPair> {
  return runInTransaction(dependencies, async (scope) => {
    const session = await getOpenSession(scope, refreshToken);
    const isLocked = session.accessTokenHash === null;
    const isInactive = scope.clock.now() >= addMinutes(session.lastActiveAt, MAX_INACTIVE_MINUTES);
    if (isLocked || isInactive) throw new UnauthorizedError();
    return rotateTokens(scope, session.id, refreshToken);
  });
}

/** Matches only the newest refresh token, so a delayed request cannot undo a later unlock. */
export async function revokeAccessToken({ db }: Dependencies, refreshToken: string): Promise<void> {
  await db
    .updateTable('sessions')
    .set({ accessTokenHash: null })
    .where('refreshTokenHash', '=', hashToken(refreshToken))
    .execute();
}
