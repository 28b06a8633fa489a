import { STAFF_IDLE_MINUTES } from '@rumbu/contract/staff/auth';
import { addMinutes, differenceInSeconds } from 'date-fns';
import type { FastifyRequest } from 'fastify';
import type { Dependencies } from '../dependencies';
import { UnauthorizedError } from '../errors';
import type { Actor } from './actor';
import type { SessionLookup } from './session-lookup';
import { readStaffCookie } from './staff-cookie';

const ACTIVITY_WRITE_INTERVAL_SECONDS = 60;

/** Staff have no refresh token, so their activity extends the access token itself. */
async function recordSessionActivity(
  { db, clock }: Dependencies,
  actor: Actor,
  previousActiveAt: Date,
): Promise<void> {
  const now = clock.now();
  const isStaff = actor.role === 'administrator' || actor.role === 'employer';
  await db
    .updateTable('sessions')
    .set({
      lastActiveAt: now,
      accessExpiresAt: isStaff ? addMinutes(now, STAFF_IDLE_MINUTES) : undefined,
    })
    .where('id', '=', actor.sessionId)
    // Of several concurrent requests, only the first writes.
    .where('lastActiveAt', '=', previousActiveAt)
    .execute();
}

export async function authenticateRequest(
  dependencies: Dependencies,
  findSession: SessionLookup,
  request: FastifyRequest,
): Promise<Actor> {
  const [, bearerToken] = /^Bearer (\S+)$/i.exec(request.headers.authorization ?? '') ?? [];
  const token = bearerToken ?? readStaffCookie(request);
  if (!token) throw new UnauthorizedError();

  const session = await findSession(token);
  if (!session) throw new UnauthorizedError();

  const { lastActiveAt, ...actor } = session;
  const idleSeconds = differenceInSeconds(dependencies.clock.now(), lastActiveAt);
  if (idleSeconds >= ACTIVITY_WRITE_INTERVAL_SECONDS) {
    await recordSessionActivity(dependencies, actor, lastActiveAt);
  }
  return actor;
}
