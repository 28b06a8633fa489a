import { idSchema, instantSchema, type Page, type PageQuery } from '@rumbu/contract';
import { sql, type SelectQueryBuilder } from 'kysely';
import * as z from 'zod';
import { RequestError } from '../errors';

const cursorSchema = z.tuple([instantSchema.transform((text) => new Date(text)), idSchema]);

function readCursor(cursor: string): [createdAt: Date, id: string] {
  const parsed = cursorSchema.safeParse(cursor.split('_'));
  if (parsed.success) return parsed.data;
  throw new RequestError(400, 'invalid_cursor', 'This list is out of date. Please reload it.');
}

/**
 * Reads one page of `query` by keyset on the `created_at` and `id` of `options.table`, both of
 * which `query` must select. Newest first unless `options.order` is 'asc'.
 */
export async function fetchPage<
  DB,
  TB extends keyof DB,
  Row extends { id: string; createdAt: Date },
>(
  query: SelectQueryBuilder<DB, TB, Row>,
  { cursor, limit }: PageQuery,
  options: { table: TB & string; order?: 'asc' | 'desc' },
): Promise<Page<Row>> {
  const { table, order = 'desc' } = options;
  const createdAtColumn = sql.ref(`${table}.createdAt`);
  const idColumn = sql.ref(`${table}.id`);
  let pageQuery = query.orderBy(createdAtColumn, order).orderBy(idColumn, order);
  if (cursor) {
    const [createdAt, id] = readCursor(cursor);
    const operator = sql.raw(order === 'asc' ? '>' : '<');
    pageQuery = pageQuery.where(
      sql<boolean>`(${createdAtColumn}, ${idColumn}) ${operator} (${createdAt}, ${id})`,
    );
  }
  const rows: Row[] = await pageQuery.limit(limit + 1).execute();
  return toPage(rows, limit, (row) => `${row.createdAt.toISOString()}_${row.id}`);
}

/** Builds a page from up to `limit + 1` rows. The extra row shows that another page follows. */
export function toPage<Row>(
  rows: Row[],
  limit: number,
  getCursor: (row: Row) => string,
): Page<Row> {
  const lastRow = rows.length > limit ? rows[limit - 1] : undefined;
  return { items: rows.slice(0, limit), nextCursor: lastRow ? getCursor(lastRow) : null };
}

export function mapPage<Row, Item>(page: Page<Row>, toItem: (row: Row) => Item): Page<Item> {
  return { items: page.items.map(toItem), nextCursor: page.nextCursor };
}
