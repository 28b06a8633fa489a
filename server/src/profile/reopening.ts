import { recordAuditEvent } from '../audit/record';
import type { TransactionScope } from '../dependencies';
import { notifyUser } from '../notifications/notify';

/** Reopens each closed membership to which a price correction has returned money. */
export async function reopenFundedMemberships(scope: TransactionScope): Promise<void> {
  const { db } = scope;
  const fundedOwnerIds = db
    .selectFrom('accountValues')
    .select('ownerUserId')
    .where('closedAt', 'is not', null)
    .where('totalValue', '>', '0');
  const members = await db
    .updateTable('users')
    .set({ status: 'active' })
    .where('status', '=', 'closed')
    .where('id', 'in', fundedOwnerIds)
    .returning('id')
    .execute();
  for (const { id } of members) {
    await db
      .updateTable('accounts')
      .set({ closedAt: null })
      .where('ownerUserId', '=', id)
      .where('childId', 'is', null)
      .execute();
    await recordAuditEvent(scope, { actorId: null, action: 'account.reopened', subjectUserId: id });
    await notifyUser(scope, {
      userId: id,
      subject: 'closure',
      title: 'Your account is open again',
      body: 'A corrected unit price means that your pension still holds money. We have reopened your account so that you can sign in and claim it.',
    });
  }
}
