import type { ReferenceChange, StaffBank } from '@rumbu/contract/staff/reference-data';
import { recordAuditEvent } from '../audit/record';
import type { Actor } from '../auth/actor';
import type { Database } from '../database/connection';
import type { TransactionScope } from '../dependencies';
import { ConflictError, NotFoundError } from '../errors';

export function listBanks(db: Database): Promise<StaffBank[]> {
  return db.selectFrom('banks').selectAll().orderBy('name').execute();
}

export async function createBank(
  scope: TransactionScope,
  actor: Actor,
  bank: { code: string; name: string },
): Promise<void> {
  await scope.db
    .insertInto('banks')
    .values(bank)
    .onConflict((conflict) => conflict.doNothing())
    .returning('code')
    .executeTakeFirstOrThrow(
      () => new ConflictError('bank_exists', 'Another bank has this code.', { field: 'code' }),
    );
  await recordAuditEvent(scope, { actorId: actor.userId, action: 'bank.created', details: bank });
}

export async function updateBank(
  scope: TransactionScope,
  actor: Actor,
  code: string,
  change: ReferenceChange,
): Promise<void> {
  await scope.db
    .updateTable('banks')
    .set(change)
    .where('code', '=', code)
    .returning('code')
    .executeTakeFirstOrThrow(() => new NotFoundError('bank'));
  await recordAuditEvent(scope, {
    actorId: actor.userId,
    action: 'bank.updated',
    details: { code, name: change.name, status: change.isActive ? 'active' : 'inactive' },
  });
}
