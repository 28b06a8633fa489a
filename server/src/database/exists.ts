import { sql, type RawBuilder } from 'kysely';
import type { Database } from './connection';

/** Whether `subquery` returns a row. */
export async function hasRows(db: Database, subquery: RawBuilder<unknown>): Promise<boolean> {
  const { hasRow } = await db
    .selectNoFrom(sql<boolean>`exists (${subquery})`.as('hasRow'))
    .executeTakeFirstOrThrow();
  return hasRow;
}
