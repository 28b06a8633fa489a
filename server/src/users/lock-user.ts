import type { TransactionScope } from '../dependencies';
import { NotFoundError } from '../errors';
import type { User } from './create-user';

/** Locks the user's row until the transaction ends, and reads it. Take it before any account lock. */
export function lockUser({ db }: TransactionScope, userId: string): Promise<User> {
  return db
    .selectFrom('users')
    .selectAll()
    .where('id', '=', userId)
    .forNoKeyUpdate()
    .executeTakeFirstOrThrow(() => new NotFoundError('user'));
}
