import type { ReferenceChange, StaffPfa } from '@rumbu/contract/staff/reference-data';
import { recordAuditEvent } from '../audit/record';
import type { Actor } from '../auth/actor';
import { isUniqueViolation, type Database } from '../database/connection';
import type { TransactionScope } from '../dependencies';
import { ConflictError, NotFoundError } from '../errors';
import { createId } from '../ids';

export function listPfas(db: Database): Promise<StaffPfa[]> {
  return db
    .selectFrom('pfas')
    .leftJoin('unitPrices', 'unitPrices.id', 'pfas.latestPriceId')
    .select(['pfas.id', 'name', 'isActive', 'price', 'priceDate'])
    .orderBy('name')
    .execute();
}

function rethrowNameConflict(error: unknown): never {
  if (!isUniqueViolation(error, 'pfas_name_key')) throw error;
  throw new ConflictError('pfa_exists', 'Another PFA has this name.', { field: 'name' });
}

export async function createPfa(
  scope: TransactionScope,
  actor: Actor,
  name: string,
): Promise<string> {
  const id = createId();
  await scope.db.insertInto('pfas').values({ id, name }).execute().catch(rethrowNameConflict);
  await recordAuditEvent(scope, {
    actorId: actor.userId,
    action: 'pfa.created',
    subjectId: id,
    details: { name },
  });
  return id;
}

export async function updatePfa(
  scope: TransactionScope,
  actor: Actor,
  pfaId: string,
  change: ReferenceChange,
): Promise<void> {
  await scope.db
    .updateTable('pfas')
    .set(change)
    .where('id', '=', pfaId)
    .returning('id')
    .executeTakeFirstOrThrow(() => new NotFoundError('pension fund administrator'))
    .catch(rethrowNameConflict);
  await recordAuditEvent(scope, {
    actorId: actor.userId,
    action: 'pfa.updated',
    subjectId: pfaId,
    details: { name: change.name, status: change.isActive ? 'active' : 'inactive' },
  });
}
