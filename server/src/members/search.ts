import { normalizeForSearch, readTypedPhone, type Role } from '@rumbu/contract';
import {
  readTypedMemberNumber,
  readTypedPensionNumber,
} from '@rumbu/contract/rules/member-numbers';
import { sql, type RawBuilder } from 'kysely';
import type { Database } from '../database/connection';

const LAST_CODE_POINT = '\u{10FFFF}';

/** A condition that each word of `search` starts a word of the user's name. */
function matchesNameWords(search: string): RawBuilder<boolean> {
  const words = normalizeForSearch(search).match(/[\p{L}\p{N}]+/gu);
  if (!words) return sql`false`;
  return sql`to_name_prefixes(users.search_name) @> ${words}`;
}

/** A range, because `starts_with` makes PostgreSQL test every alternative again on each row found. */
function hasPrefix(column: string, prefix: string | null): RawBuilder<boolean> {
  if (prefix === null) return sql`false`;
  return sql`(${sql.ref(column)} ~>=~ ${prefix} and ${sql.ref(column)} ~<~ ${prefix + LAST_CODE_POINT})`;
}

/** A whole phone number, or the start of a Nigerian one, in E.164. */
function readPhonePrefix(search: string): string | null {
  const [, digits] = /^(?:\+?2340?|0)([789]\d{2,8})$/.exec(search.replace(/[\s()-]/g, '')) ?? [];
  return readTypedPhone(search) ?? (digits ? `+234${digits}` : null);
}

/** A condition on `users`. Every alternative has an index, so no search scans the table. */
export function matchesUserSearch(search: string): RawBuilder<boolean> {
  return sql`(
    ${matchesNameWords(search)}
    or ${hasPrefix('users.email', search.toLowerCase())}
    or ${hasPrefix('users.phone', readPhonePrefix(search))}
    or users.member_number = ${readTypedMemberNumber(search)}
    or users.pension_number = ${readTypedPensionNumber(search)}
  )`;
}

/**
 * The ids of the users who match `search`, for filtering a large table. Given a join instead, the
 * planner cannot tell a rare match from a common one, and tests every row in page order.
 */
export async function listMatchingUserIds(
  db: Database,
  search: string,
  role?: Role,
): Promise<string[]> {
  let query = db.selectFrom('users').select('id').where(matchesUserSearch(search));
  if (role) query = query.where('role', '=', role);
  return (await query.execute()).map((user) => user.id);
}
