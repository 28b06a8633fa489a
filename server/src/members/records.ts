import type { Page } from '@rumbu/contract';
import type { MemberRecord, MemberSummary, SearchPageQuery } from '@rumbu/contract/staff/members';
import { sql } from 'kysely';
import type { Database } from '../database/connection';
import { fetchPage, mapPage } from '../database/pagination';
import { toManagedUser } from '../staff/users';
import type { User } from '../users/create-user';
import { matchesUserSearch } from './search';

function toMemberSummary(member: User): MemberSummary {
  const { phone, memberNumber, kycStatus } = member;
  return { ...toManagedUser(member), phone, memberNumber, kycStatus };
}

export async function searchMembers(
  db: Database,
  query: SearchPageQuery,
): Promise<Page<MemberSummary>> {
  let users = db.selectFrom('users').selectAll();
  // OFFSET 0 is an optimisation fence: without it, the planner tests every member in page order.
  if (query.search) users = users.where(matchesUserSearch(query.search)).offset(sql.lit(0));
  const members = db.selectFrom(users.as('users')).selectAll().where('role', '=', 'member');
  return mapPage(await fetchPage(members, query, { table: 'users' }), toMemberSummary);
}

export async function getMemberRecord(db: Database, member: User): Promise<MemberRecord> {
  const accounts = await db
    .selectFrom('accountValues')
    .leftJoin('children', 'children.id', 'accountValues.childId')
    .selectAll('accountValues')
    .select(['children.fullName as childName', 'children.dateOfBirth as childDateOfBirth'])
    .where('ownerUserId', '=', member.id)
    .orderBy('children.createdAt', (order) => order.asc().nullsFirst())
    .orderBy('children.id')
    .execute();
  return {
    ...toMemberSummary(member),
    dateOfBirth: member.dateOfBirth,
    pensionNumber: member.pensionNumber,
    retiredAt: member.retiredAt?.toISOString() ?? null,
    accounts: accounts.map((account) => ({ ...account, isClosed: account.closedAt !== null })),
  };
}
