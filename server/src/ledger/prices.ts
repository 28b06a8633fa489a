import { formatDate } from '@rumbu/contract';
import type { TransactionScope } from '../dependencies';
import { ConflictError, NotFoundError } from '../errors';
import { createId } from '../ids';

/** Stores a price and returns its id. The price with the latest date values every account. */
export async function publishPrice(
  { db, clock }: TransactionScope,
  unitPrice: { pfaId: string; priceDate: string; price: string },
): Promise<string> {
  const { pfaId, priceDate } = unitPrice;
  await db
    .selectFrom('pfas')
    .select('id')
    .where('id', '=', pfaId)
    .forNoKeyUpdate()
    .executeTakeFirstOrThrow(() => new NotFoundError('pension fund administrator'));
  const inserted = await db
    .insertInto('unitPrices')
    .values({ ...unitPrice, id: createId(), createdAt: clock.now() })
    .onConflict((conflict) => conflict.constraint('unit_prices_date_key').doNothing())
    .returning('id')
    .executeTakeFirst();
  if (!inserted) {
    const message = `A price for ${formatDate(priceDate)} is already published. Correct it instead.`;
    throw new ConflictError('price_exists', message, { field: 'priceDate' });
  }
  const latestPriceId = db
    .selectFrom('unitPrices')
    .select('id')
    .where('pfaId', '=', pfaId)
    .orderBy('priceDate', 'desc')
    .limit(1);
  await db.updateTable('pfas').set({ latestPriceId }).where('id', '=', pfaId).execute();
  return inserted.id;
}
