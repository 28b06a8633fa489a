import { sql, type SelectQueryBuilder } from 'kysely';

/** Counts the rows of `query`, which must have no ordering, grouping or limit. */
export async function countRows<DB, TB extends keyof DB, Row>(
  query: SelectQueryBuilder<DB, TB, Row>,
): Promise<number> {
  const { rowCount } = await query
    .clearSelect()
    .select(sql<number>`count(*)`.as('rowCount'))
    .$castTo<{ rowCount: number }>()
    .executeTakeFirstOrThrow();
  return rowCount;
}
