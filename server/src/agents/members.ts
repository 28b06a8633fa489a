import type { Page } from '@rumbu/contract';
import type {
  AssignedMember,
  AssignedMemberQuery,
  MemberDetail,
} from '@rumbu/contract/api/agent-members';
import { toMemberSearchTerms } from '@rumbu/contract/rules/member-search';
import { sql, type RawBuilder } from 'kysely';
import type { Database } from '../database/connection';
import { toPage } from '../database/pagination';
import { toContainsPattern } from '../database/search';
import { NotFoundError } from '../errors';
import { FUNDING_REFUSAL_SQL } from '../ledger/accounts';
import { buildRecentTransactionsSql } from '../transactions/list';

/** A condition that `columns`, joined, contain every term of `search`. */
export function matchesSearch(search: string, columns: readonly string[]): RawBuilder<boolean> {
  const patterns = toMemberSearchTerms(search).map(toContainsPattern);
  const values = sql.join(columns.map((column) => sql.ref(column)));
  return sql`lower(concat_ws(' ', ${values})) like all (${patterns})`;
}

/** In name order. The cursor is the id of the previous page's last member. */
export async function listAssignedMembers(
  db: Database,
  agentId: string,
  { search, cursor, limit }: AssignedMemberQuery,
): Promise<Page<AssignedMember>> {
  const isAfterCursor = sql<boolean>`
    (search_name, id) > (select search_name, id from users where id = ${cursor})`;
  const members = await db
    .selectFrom('users')
    .select(['id', 'fullName', 'phone', 'memberNumber', 'kycStatus'])
    .where('agentId', '=', agentId)
    .where(matchesSearch(search, ['searchName', 'phone', 'memberNumber']))
    .$if(cursor !== undefined, (query) => query.where(isAfterCursor))
    .orderBy('searchName')
    .orderBy('id')
    .limit(limit + 1)
    .execute();
  return toPage(members, limit, (member) => member.id);
}

/** Leaves out each of `memberIds` who is not assigned to the agent. */
export async function listMemberDetails(
  db: Database,
  agentId: string,
  memberIds: readonly string[],
): Promise<MemberDetail[]> {
  const { rows } = await sql<MemberDetail>`
    select
      users.id, full_name, phone, member_number, kyc_status, kyc_reject_reason,
      case when password_hash is null then email end as activation_email,
      ${sql.raw(FUNDING_REFUSAL_SQL)} is null as can_contribute,
      account.pfa_name,
      account.total_value,
      ${sql.raw(buildRecentTransactionsSql('account.id'))} as recent_transactions
    from users
    left join account_values as account on account.owner_user_id = users.id and account.child_id is null
    where users.agent_id = ${agentId} and users.id = any (${memberIds})
  `.execute(db);
  return rows;
}

export async function getMemberDetail(
  db: Database,
  agentId: string,
  memberId: string,
): Promise<MemberDetail> {
  const [member] = await listMemberDetails(db, agentId, [memberId]);
  if (!member) throw new NotFoundError('member');
  return member;
}
