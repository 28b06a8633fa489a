import { STAFF_IDLE_MINUTES } from '@rumbu/contract/staff/auth';
import { addMinutes, differenceInSeconds } from 'date-fns';
import type { FastifyRequest } from 'fastify';
import { definePreparedStatement } from '../database/prepared';
import type { Dependencies } from '../dependencies';
import { UnauthorizedError } from '../errors';
import type { Actor } from './actor';
import { hashToken } from './secrets';
import { readStaffCookie } from './staff-cookie';

const ACTIVITY_WRITE_INTERVAL_SECONDS = 60;

const selectActor = definePreparedStatement<
  { tokenHash: Buffer; now: Date },
  Actor & { lastActiveAt: Date }
>(
  'select_actor',
  `select users.id as user_id, sessions.id as session_id, users.role, users.employer_id,
     sessions.last_active_at
   from sessions join users on users.id = sessions.user_id
   where sessions.access_token_hash = $tokenHash
     and sessions.access_expires_at > $now
     and sessions.expires_at > $now
     and sessions.ended_at is null
     and users.status = 'active'`,
);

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
  request: FastifyRequest,
): Promise<Actor> {
  const [, bearerToken] = /^Bearer (\S+)$/i.exec(request.headers.authorization ?? '') ?? [];
  const token = bearerToken ?? readStaffCookie(request);
  if (!token) throw new UnauthorizedError();

  const now = dependencies.clock.now();
  const [row] = await selectActor(dependencies.db, { tokenHash: hashToken(token), now });
  if (!row) throw new UnauthorizedError();

  const { lastActiveAt, ...actor } = row;
  if (differenceInSeconds(now, lastActiveAt) >= ACTIVITY_WRITE_INTERVAL_SECONDS) {
    await recordSessionActivity(dependencies, actor, lastActiveAt);
  }
  return actor;
}
