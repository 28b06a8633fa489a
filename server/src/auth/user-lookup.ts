import { staffUserSchema, type StaffUser } from '@rumbu/contract/staff/auth';
import type { Database } from '../database/connection';
import type { Dependencies } from '../dependencies';
import type { User } from '../users/create-user';
import type { Realm } from './tables';

export function getUser(db: Database, userId: string): Promise<User> {
  return db.selectFrom('users').selectAll().where('id', '=', userId).executeTakeFirstOrThrow();
}

export async function getStaffUser(
  { db, settings }: Dependencies,
  userId: string,
): Promise<StaffUser> {
  const user = await db
    .selectFrom('users')
    .leftJoin('employers', 'employers.id', 'users.employerId')
    .selectAll('users')
    .select('employers.name as employerName')
    .where('users.id', '=', userId)
    .executeTakeFirstOrThrow();
  return staffUserSchema.parse({ ...user, timeZone: settings.policy.timeZone });
}

export function findUserByEmail(
  db: Database,
  realm: Realm,
  email: string,
): Promise<User | undefined> {
  return db
    .selectFrom('users')
    .selectAll()
    .where('email', '=', email)
    .where('realm', '=', realm)
    .executeTakeFirst();
}

/** Members may at any time; agents and staff only to activate, or after an administrator's reset. */
export async function canSetPasswordByCode(db: Database, user: User): Promise<boolean> {
  if (user.status !== 'active') return false;
  if (user.role === 'member' || user.passwordHash === null) return true;
  const reset = await db
    .selectFrom('passwordResets')
    .select('userId')
    .where('userId', '=', user.id)
    .executeTakeFirst();
  return reset !== undefined;
}
