import type { Page, PageQuery } from '@rumbu/contract';
import type { PricedPfa, UnitPrice } from '@rumbu/contract/staff/prices';
import { sql } from 'kysely';
import type { Database } from '../database/connection';
import { toPage } from '../database/pagination';

const previousPrice = sql<string | null>`(
  select price from unit_prices as earlier
  where earlier.pfa_id = unit_prices.pfa_id and earlier.price_date < unit_prices.price_date
  order by earlier.price_date desc limit 1
)`.as('previousPrice');

export async function listLatestPrices(db: Database): Promise<PricedPfa[]> {
  const pfas = await db.selectFrom('pfas').selectAll().orderBy('name').execute();
  const prices = await db
    .selectFrom('unitPrices')
    .selectAll()
    .select(previousPrice)
    .where('id', 'in', db.selectFrom('pfas').select('latestPriceId'))
    .execute();
  return pfas.map((pfa) => ({
    ...pfa,
    latestPrice: prices.find(({ pfaId }) => pfaId === pfa.id) ?? null,
  }));
}

/** The cursor is the date of the last price on the previous page. */
export async function listPrices(
  db: Database,
  pfaId: string,
  { cursor, limit }: PageQuery,
): Promise<Page<UnitPrice>> {
  const rows = await db
    .selectFrom('unitPrices')
    .selectAll()
    .select(previousPrice)
    .where('pfaId', '=', pfaId)
    .where('priceDate', '<', cursor ?? 'infinity')
    .orderBy('priceDate', 'desc')
    .limit(limit + 1)
    .execute();
  return toPage(rows, limit, (row) => row.priceDate);
}
