import type { TransactionScope } from '../dependencies';
import { notifyUser } from '../notifications/notify';

/** Reports a change that took the old PIN or password, and therefore holds no withdrawals. */
export function notifyCredentialChange(
  scope: TransactionScope,
  userId: string,
  title: string,
): Promise<void> {
  return notifyUser(scope, {
    userId,
    subject: 'security',
    title,
    body: `${title}, and your other devices were signed out. If this was not you, contact us at once.`,
  });
}
