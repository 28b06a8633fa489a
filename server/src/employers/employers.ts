import type { Page } from '@rumbu/contract';
import type { Employer, EmployerQuery } from '@rumbu/contract/staff/employers';
import { sql } from 'kysely';
import { recordAuditEvent } from '../audit/record';
import type { Actor } from '../auth/actor';
import { isUniqueViolation, type Database } from '../database/connection';
import { fetchPage, mapPage } from '../database/pagination';
import { toContainsPattern } from '../database/search';
import type { TransactionScope } from '../dependencies';
import { ConflictError, NotFoundError } from '../errors';
import { createId } from '../ids';

const LINKED_COUNT = sql<number>`(
  select count(*) from employer_links where employer_id = employers.id and ended_at is null
)`.as('linkedCount');

export async function listEmployers(db: Database, query: EmployerQuery): Promise<Page<Employer>> {
  let employers = db.selectFrom('employers').selectAll().select(LINKED_COUNT);
  if (query.search) employers = employers.where('name', 'ilike', toContainsPattern(query.search));
  if (query.memberId) {
    const linkedEmployerIds = db
      .selectFrom('employerLinks')
      .select('employerId')
      .where('memberId', '=', query.memberId)
      .where('endedAt', 'is', null);
    employers = employers.where('id', 'in', linkedEmployerIds);
  }
  const page = await fetchPage(employers, query, { table: 'employers' });
  return mapPage(page, (row) => ({ ...row, createdAt: row.createdAt.toISOString() }));
}

export async function getEmployer(db: Database, employerId: string): Promise<Employer> {
  const employer = await db
    .selectFrom('employers')
    .selectAll()
    .select(LINKED_COUNT)
    .where('id', '=', employerId)
    .executeTakeFirstOrThrow(() => new NotFoundError('employer'));
  return { ...employer, createdAt: employer.createdAt.toISOString() };
}

function rethrowNameConflict(error: unknown): never {
  if (!isUniqueViolation(error, 'employers_name_key')) throw error;
  throw new ConflictError('employer_exists', 'Another employer has this name.', { field: 'name' });
}

export async function createEmployer(
  scope: TransactionScope,
  actor: Actor,
  name: string,
): Promise<string> {
  const id = createId();
  await scope.db
    .insertInto('employers')
    .values({ id, name, createdAt: scope.clock.now() })
    .execute()
    .catch(rethrowNameConflict);
  await recordAuditEvent(scope, {
    actorId: actor.userId,
    action: 'employer.created',
    subjectId: id,
    details: { name },
  });
  return id;
}

export async function renameEmployer(
  scope: TransactionScope,
  actor: Actor,
  employerId: string,
  name: string,
): Promise<void> {
  const { name: previousName } = await getEmployer(scope.db, employerId);
  await scope.db
    .updateTable('employers')
    .set({ name })
    .where('id', '=', employerId)
    .execute()
    .catch(rethrowNameConflict);
  await recordAuditEvent(scope, {
    actorId: actor.userId,
    action: 'employer.renamed',
    subjectId: employerId,
    details: { previousName, name },
  });
}
