import type { FastifyRequest } from 'fastify';
import { definePreparedStatement } from '../database/prepared';
import type { Dependencies } from '../dependencies';
import { UnauthorizedError } from '../errors';
import type { Actor } from './actor';
import { hashToken } from './secrets';

const selectActor = definePreparedStatement<{ tokenHash: Buffer; now: Date }, Actor>(
  'select_actor',
  `select users.id as user_id, sessions.id as session_id, users.role, users.employer_id
   from sessions join users on users.id = sessions.user_id
   where sessions.access_token_hash = $tokenHash
     and sessions.access_expires_at > $now
     and sessions.expires_at > $now
     and sessions.ended_at is null
     and users.status = 'active'`,
);

export async function authenticateRequest(
  { db, clock }: Dependencies,
  request: FastifyRequest,
): Promise<Actor> {
  const [, token] = /^Bearer (\S+)$/i.exec(request.headers.authorization ?? '') ?? [];
  if (!token) throw new UnauthorizedError();
  const [actor] = await selectActor(db, { tokenHash: hashToken(token), now: clock.now() });
  if (!actor) throw new UnauthorizedError();
  return actor;
}
