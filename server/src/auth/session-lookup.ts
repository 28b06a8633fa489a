import { batchCalls } from '../database/batch';
import { definePreparedStatement } from '../database/prepared';
import type { Dependencies } from '../dependencies';
import type { Actor } from './actor';
import { hashToken } from './secrets';

type ActiveSession = Actor & { lastActiveAt: Date };

export type SessionLookup = (accessToken: string) => Promise<ActiveSession | undefined>;

// The subquery hides the array's length. Otherwise PostgreSQL plans again for each short array.
const selectActiveSessions = definePreparedStatement<
  { tokenHashes: Buffer[]; now: Date },
  ActiveSession & { tokenIndex: number }
>(
  'select_active_sessions',
  `select token.position - 1 as token_index, users.id as user_id, sessions.id as session_id,
     users.role, users.employer_id, sessions.last_active_at
   from unnest((select $tokenHashes::bytea[])) with ordinality as token (hash, position)
   join sessions on sessions.access_token_hash = token.hash
   join users on users.id = sessions.user_id
   where sessions.access_expires_at > $now
     and sessions.expires_at > $now
     and sessions.ended_at is null
     and users.status = 'active'`,
);

export function createSessionLookup({ db, clock }: Dependencies): SessionLookup {
  return batchCalls(async (accessTokens) => {
    const tokenHashes = accessTokens.map(hashToken);
    const rows = await selectActiveSessions(db, { tokenHashes, now: clock.now() });
    const sessions = new Map(rows.map(({ tokenIndex, ...session }) => [tokenIndex, session]));
    return accessTokens.map((_token, tokenIndex) => sessions.get(tokenIndex));
  });
}
