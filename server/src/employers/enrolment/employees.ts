import { normalizeForSearch, type Page } from '@rumbu/contract';
import { readTypedMemberNumber } from '@rumbu/contract/rules/member-numbers';
import type { Employee, EmployeeQuery, EnrolmentProgress } from '@rumbu/contract/staff/employees';
import { sql, type AliasedRawBuilder } from 'kysely';
import type { Database } from '../../database/connection';
import { fetchPage, mapPage } from '../../database/pagination';
import { toContainsPattern } from '../../database/search';

type EmployeeRow = Omit<Employee, 'invitedAt'> & {
  searchName: string;
  invitedAt: Date;
  createdAt: Date;
};

/** The staff list as its employer may see it: `users` is reached only through an active link. */
function selectStaffList(employerId: string): AliasedRawBuilder<EmployeeRow, 'staffList'> {
  return sql<EmployeeRow>`(
    select employees.id, employees.full_name, employees.search_name, employees.email, employees.phone,
      employees.invited_at, employees.created_at, users.member_number, users.kyc_status,
      case when link_id is null then 'invited' when ended_at is null then 'linked' else 'ended' end
        as status
    from employees
    left join employer_links on employer_links.id = employees.link_id
    left join users on users.id = employer_links.member_id and employer_links.ended_at is null
    where employees.employer_id = ${employerId}
  )`.as('staffList');
}

export async function listEmployees(
  db: Database,
  employerId: string,
  query: EmployeeQuery,
): Promise<Page<Employee>> {
  const { status, search } = query;
  let employees = db.selectFrom(selectStaffList(employerId)).selectAll();
  if (status) employees = employees.where('status', '=', status);
  if (search) {
    const words = normalizeForSearch(search).split(' ');
    employees = employees.where((builder) =>
      builder.or([
        builder.and(words.map((word) => builder('searchName', 'like', toContainsPattern(word)))),
        builder('email', 'like', toContainsPattern(search.toLowerCase())),
        builder('memberNumber', '=', readTypedMemberNumber(search)),
      ]),
    );
  }
  const page = await fetchPage(employees, query, { table: 'staffList' });
  return mapPage(page, (row) => ({ ...row, invitedAt: row.invitedAt.toISOString() }));
}

export function listAllEmployees(db: Database, employerId: string): Promise<EmployeeRow[]> {
  return db.selectFrom(selectStaffList(employerId)).selectAll().orderBy('searchName').execute();
}

export function getEnrolmentProgress(db: Database, employerId: string): Promise<EnrolmentProgress> {
  return db
    .selectFrom(selectStaffList(employerId))
    .select(({ fn }) => [
      fn.countAll<number>().as('listedCount'),
      fn.countAll<number>().filterWhere('status', '=', 'invited').as('invitedCount'),
      fn.countAll<number>().filterWhere('status', '=', 'linked').as('linkedCount'),
      fn.countAll<number>().filterWhere('kycStatus', '!=', 'none').as('payableCount'),
    ])
    .executeTakeFirstOrThrow();
}
