import type { PendingSession, SignedInDevice } from '@rumbu/contract/api/auth';
import { ACCESS_TOKEN_MINUTES, SESSION_DAYS } from '@rumbu/contract/rules/sign-in';
import { STAFF_IDLE_MINUTES, STAFF_SESSION_HOURS } from '@rumbu/contract/staff/auth';
import { addDays, addHours, addMinutes } from 'date-fns';
import type { Insertable } from 'kysely';
import type { Dependencies } from '../dependencies';
import { NotFoundError } from '../errors';
import { createId } from '../ids';
import type { User } from '../users/create-user';
import { createToken, hashToken } from './secrets';
import type { SessionTable } from './tables';

const PIN_STEP_MINUTES = 15;
const MAX_LISTED_DEVICES = 100;

type NewSession = Omit<Insertable<SessionTable>, 'id' | 'lastActiveAt' | 'createdAt'>;

async function insertSession({ db, clock }: Dependencies, session: NewSession): Promise<string> {
  const id = createId();
  const now = clock.now();
  await db
    .insertInto('sessions')
    .values({ ...session, id, lastActiveAt: now, createdAt: now })
    .execute();
  return id;
}

/** Opens a session that is usable at once and has no refresh token. */
export async function createSession(
  dependencies: Dependencies,
  userId: string,
  deviceName: string,
  lifetime?: Pick<SessionTable, 'accessExpiresAt' | 'expiresAt'>,
): Promise<{ sessionId: string; accessToken: string }> {
  const now = dependencies.clock.now();
  const accessToken = createToken();
  const sessionId = await insertSession(dependencies, {
    userId,
    deviceName,
    accessTokenHash: hashToken(accessToken),
    accessExpiresAt: addMinutes(now, ACCESS_TOKEN_MINUTES),
    expiresAt: addDays(now, SESSION_DAYS),
    ...lifetime,
  });
  return { sessionId, accessToken };
}

/** Returns the token for the back office's cookie. */
export async function createStaffSession(
  dependencies: Dependencies,
  userId: string,
): Promise<string> {
  const now = dependencies.clock.now();
  const { accessToken } = await createSession(dependencies, userId, 'Back office', {
    accessExpiresAt: addMinutes(now, STAFF_IDLE_MINUTES),
    expiresAt: addHours(now, STAFF_SESSION_HOURS),
  });
  return accessToken;
}

/** Opens an app session that gets no access token until its PIN step is done. */
export async function createPendingSession(
  dependencies: Dependencies,
  user: User,
  deviceName: string,
): Promise<PendingSession> {
  const now = dependencies.clock.now();
  const refreshToken = createToken();
  await insertSession(dependencies, {
    userId: user.id,
    deviceName,
    isPinPending: true,
    refreshTokenHash: hashToken(refreshToken),
    accessExpiresAt: now,
    expiresAt: addMinutes(now, PIN_STEP_MINUTES),
  });
  return { refreshToken, hasPin: user.pinHash !== null };
}

export async function endUserSessions(
  { db, clock }: Dependencies,
  userId: string,
  { exceptSessionId }: { exceptSessionId?: string } = {},
): Promise<void> {
  await db
    .updateTable('sessions')
    .set({ endedAt: clock.now() })
    .where('userId', '=', userId)
    .where('endedAt', 'is', null)
    .where('id', 'is distinct from', exceptSessionId ?? null)
    .execute();
}

/** Throws a `NotFoundError` unless `sessionId` belongs to `userId`. Safe to repeat. */
export async function endSession(
  { db, clock }: Dependencies,
  userId: string,
  sessionId: string,
): Promise<void> {
  await db
    .updateTable('sessions')
    .set({ endedAt: clock.now() })
    .where('id', '=', sessionId)
    .where('userId', '=', userId)
    .returning('id')
    .executeTakeFirstOrThrow(() => new NotFoundError('device'));
}

/** Ends the session, if any, that holds `token` as its access or refresh token. */
export async function endSessionByToken({ db, clock }: Dependencies, token: string): Promise<void> {
  const tokenHash = hashToken(token);
  await db
    .updateTable('sessions')
    .set({ endedAt: clock.now() })
    .where((where) =>
      where.or({
        accessTokenHash: tokenHash,
        refreshTokenHash: tokenHash,
        previousRefreshTokenHash: tokenHash,
      }),
    )
    .execute();
}

export async function listSignedInDevices(
  { db, clock }: Dependencies,
  userId: string,
): Promise<SignedInDevice[]> {
  const sessions = await db
    .selectFrom('sessions')
    .select(['id', 'deviceName', 'createdAt', 'lastActiveAt'])
    .where('userId', '=', userId)
    .where('endedAt', 'is', null)
    .where('expiresAt', '>', clock.now())
    .orderBy('lastActiveAt', 'desc')
    .limit(MAX_LISTED_DEVICES)
    .execute();
  return sessions.map((session) => ({
    ...session,
    createdAt: session.createdAt.toISOString(),
    lastActiveAt: session.lastActiveAt.toISOString(),
  }));
}

export async function deleteExpiredSessions({ db, clock }: Dependencies): Promise<void> {
  await db.deleteFrom('sessions').where('expiresAt', '<=', clock.now()).execute();
}
