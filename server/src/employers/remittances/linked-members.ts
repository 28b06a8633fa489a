import { sql } from 'kysely';
import type { Database } from '../../database/connection';

export interface LinkedMember {
  fullName: string;
  email: string;
  memberNumber: string;
  pensionNumber: string | null;
  /** The email on the employer's staff list, which differs once the member's has been corrected. */
  listedEmail: string | null;
  /** Null while the member cannot be paid. */
  accountId: string | null;
}

/** The only members that an employer's file is matched against. */
export async function listLinkedMembers(db: Database, employerId: string): Promise<LinkedMember[]> {
  const { rows } = await sql<LinkedMember>`
    select users.full_name, users.email, users.member_number, users.pension_number,
      (select email from employees where link_id = employer_links.id) as listed_email,
      (
        select id from accounts
        where owner_user_id = users.id and child_id is null and closed_at is null
          and users.status = 'active'
      ) as account_id
    from employer_links join users on users.id = employer_links.member_id
    where employer_links.employer_id = ${employerId} and employer_links.ended_at is null
    order by users.search_name
  `.execute(db);
  return rows;
}
