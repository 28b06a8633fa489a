import { addDays, addMinutes } from 'date-fns';
import type { Dependencies } from '../dependencies';
import { createId } from '../ids';
import { createToken, hashToken } from './secrets';

const ACCESS_TOKEN_MINUTES = 10;
const SESSION_DAYS = 30;

export async function createSession(
  { db, clock }: Dependencies,
  userId: string,
  deviceName: string,
): Promise<{ sessionId: string; accessToken: string }> {
  const now = clock.now();
  const sessionId = createId();
  const accessToken = createToken();
  await db
    .insertInto('sessions')
    .values({
      id: sessionId,
      userId,
      deviceName,
      accessTokenHash: hashToken(accessToken),
      accessExpiresAt: addMinutes(now, ACCESS_TOKEN_MINUTES),
      lastActiveAt: now,
      expiresAt: addDays(now, SESSION_DAYS),
      createdAt: now,
    })
    .execute();
  return { sessionId, accessToken };
}

export async function endUserSessions({ db, clock }: Dependencies, userId: string): Promise<void> {
  await db
    .updateTable('sessions')
    .set({ endedAt: clock.now() })
    .where('userId', '=', userId)
    .where('endedAt', 'is', null)
    .execute();
}
