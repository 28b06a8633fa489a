import { normalizeForSearch } from '@rumbu/contract';
import { sql, type Insertable, type Selectable } from 'kysely';
import { isUniqueViolation } from '../database/connection';
import type { Dependencies } from '../dependencies';
import { ConflictError } from '../errors';
import { createId, createReadableCode } from '../ids';
import type { UserTable } from './tables';

export type User = Selectable<UserTable>;

export type NewUser = Pick<
  Insertable<UserTable>,
  | 'role'
  | 'email'
  | 'fullName'
  | 'phone'
  | 'dateOfBirth'
  | 'passwordHash'
  | 'agentId'
  | 'enrolledByAgentId'
  | 'employerId'
  | 'consentedAt'
> & { id?: string };

function createEmailConflict(): ConflictError {
  return new ConflictError('email_taken', 'This email is already registered.', { field: 'email' });
}

/** Rethrows the `error` of an update, as a refusal when another user holds the email. */
export function rethrowEmailConflict(error: unknown): never {
  throw isUniqueViolation(error, 'users_email_key') ? createEmailConflict() : error;
}

/** Inserts a user of any role. A member also gets a member number and a referral code. */
export async function createUser({ db, clock }: Dependencies, newUser: NewUser): Promise<User> {
  const isMember = newUser.role === 'member';
  const user = await db
    .insertInto('users')
    .values({
      ...newUser,
      id: newUser.id ?? createId(),
      searchName: normalizeForSearch(newUser.fullName),
      memberNumber: isMember ? sql<string>`'RM' || nextval('member_numbers')` : null,
      referralCode: isMember ? createReadableCode(8) : null,
      createdAt: clock.now(),
    })
    .onConflict((conflict) => conflict.constraint('users_email_key').doNothing())
    .returningAll()
    .executeTakeFirst();
  if (user) return user;
  throw createEmailConflict();
}
