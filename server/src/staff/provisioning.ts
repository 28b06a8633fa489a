import { findUserByEmail } from '../auth/user-lookup';
import { runInTransaction, type Dependencies } from '../dependencies';
import { inviteUser, resetUser } from './users';

/** Invites an administrator, or resets an existing one, without a signed-in administrator. */
export function provisionAdministrator(
  dependencies: Dependencies,
  invitee: { email: string; fullName: string },
): Promise<'invited' | 'reset'> {
  return runInTransaction(dependencies, async (scope) => {
    const existingUser = await findUserByEmail(scope.db, 'office', invitee.email);
    if (existingUser?.role === 'administrator') {
      await resetUser(scope, null, existingUser.id);
      return 'reset';
    }
    await inviteUser(scope, null, { ...invitee, role: 'administrator' });
    return 'invited';
  });
}
