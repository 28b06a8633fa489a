import { formatCount } from '@rumbu/contract';
import { addHours } from 'date-fns';
import type { TransactionScope } from '../dependencies';
import { notifyUser } from '../notifications/notify';

/**
 * Tells the user of a sensitive change and, for a member, holds withdrawals for the configured time.
 * `change` is a sentence without its full stop, such as "Your password was reset".
 */
export async function startSecurityHold(
  scope: TransactionScope,
  userId: string,
  change: string,
): Promise<void> {
  const { securityHoldHours } = scope.settings.policy;
  const { role } = await scope.db
    .updateTable('users')
    .set({ withdrawalsHeldUntil: addHours(scope.clock.now(), securityHoldHours) })
    .where('id', '=', userId)
    .returning('role')
    .executeTakeFirstOrThrow();
  const holdNotice =
    role === 'member' && securityHoldHours > 0
      ? ` To protect your savings, withdrawals are on hold for ${formatCount(securityHoldHours, 'hour')}.`
      : '';
  await notifyUser(scope, {
    userId,
    subject: 'security',
    title: change,
    body: `${change}.${holdNotice} If this was not you, contact us at once.`,
  });
}
