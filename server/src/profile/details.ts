import type { Profile } from '@rumbu/contract/api/profile';
import type { Database } from '../database/connection';

export async function getProfile(db: Database, userId: string): Promise<Profile> {
  const row = await db
    .selectFrom('users')
    .leftJoin('accountValues as account', (join) =>
      join.onRef('account.ownerUserId', '=', 'users.id').on('account.childId', 'is', null),
    )
    .leftJoin('users as agent', (join) =>
      join.onRef('agent.id', '=', 'users.agentId').on('agent.status', '=', 'active'),
    )
    .selectAll('users')
    .select(['account.pfaName', 'agent.fullName as agentName', 'agent.phone as agentPhone'])
    .where('users.id', '=', userId)
    .$narrowType<{ role: Profile['role'] }>()
    .executeTakeFirstOrThrow();
  return { ...row, createdAt: row.createdAt.toISOString() };
}
