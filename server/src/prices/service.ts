import { formatDate } from '@rumbu/contract';
import {
  calculatePriceMove,
  LARGE_MOVE_CODE,
  LARGE_MOVE_PERCENT,
  type correctPriceSchema,
  type publishPriceSchema,
} from '@rumbu/contract/staff/prices';
import { sql } from 'kysely';
import type * as z from 'zod';
import { recordAuditEvent } from '../audit/record';
import { getToday } from '../clock';
import type { Database } from '../database/connection';
import type { TransactionScope } from '../dependencies';
import { ConflictError, NotFoundError, RefusalError } from '../errors';
import { correctPrice } from '../ledger/price-corrections';
import { publishPrice } from '../ledger/prices';
import { notifyUsers } from '../notifications/notify';
import { reopenFundedMemberships } from '../profile/reopening';

/** Compares `price` with the closest earlier price, or else the closest later one, or else its own date's. */
async function assertSmallMove(
  db: Database,
  pfaId: string,
  priceDate: string,
  price: string,
): Promise<void> {
  const baseline = await db
    .selectFrom('unitPrices')
    .select(['price', 'priceDate'])
    .where('pfaId', '=', pfaId)
    .orderBy(
      sql`price_date = ${priceDate}, price_date > ${priceDate}, abs(price_date - ${priceDate}::date)`,
    )
    .limit(1)
    .executeTakeFirst();
  if (!baseline) return;
  const move = calculatePriceMove(baseline.price, price);
  if (move.abs().lessThanOrEqualTo(LARGE_MOVE_PERCENT)) return;
  throw new ConflictError(
    LARGE_MOVE_CODE,
    `${price} is ${move.abs().toFixed(2)}% ${move.isNegative() ? 'below' : 'above'} ${baseline.price}, ` +
      `the price of ${formatDate(baseline.priceDate)}. Check it against the PFA's notice.`,
  );
}

export async function publishReviewedPrice(
  scope: TransactionScope,
  actorId: string,
  pfaId: string,
  { priceDate, price, isLargeMoveConfirmed }: z.output<typeof publishPriceSchema>,
): Promise<{ id: string }> {
  if (priceDate > getToday(scope)) {
    throw new RefusalError('future_price', 'A price cannot be dated after today.', {
      field: 'priceDate',
    });
  }
  if (!isLargeMoveConfirmed) await assertSmallMove(scope.db, pfaId, priceDate, price);
  const id = await publishPrice(scope, { pfaId, priceDate, price });
  const pfa = await scope.db
    .selectFrom('pfas')
    .select('name')
    .where('id', '=', pfaId)
    .executeTakeFirstOrThrow();
  await recordAuditEvent(scope, {
    actorId,
    action: 'price.published',
    subjectId: id,
    details: { pfa: pfa.name, priceDate, price },
  });
  return { id };
}

export async function correctReviewedPrice(
  scope: TransactionScope,
  actorId: string,
  priceId: string,
  { price, reason, isLargeMoveConfirmed }: z.output<typeof correctPriceSchema>,
): Promise<{ affectedMemberCount: number }> {
  const { pfaId, pfaName, priceDate, oldPrice } = await scope.db
    .selectFrom('unitPrices')
    .innerJoin('pfas', 'pfas.id', 'unitPrices.pfaId')
    .select(['pfaId', 'pfas.name as pfaName', 'priceDate', 'price as oldPrice'])
    .where('unitPrices.id', '=', priceId)
    .forNoKeyUpdate('unitPrices')
    .executeTakeFirstOrThrow(() => new NotFoundError('price'));
  if (price === oldPrice) {
    throw new ConflictError('price_unchanged', `The price is already ${price}.`, {
      field: 'price',
    });
  }
  if (!isLargeMoveConfirmed) await assertSmallMove(scope.db, pfaId, priceDate, price);

  const memberIds = await correctPrice(scope, priceId, price);
  await reopenFundedMemberships(scope);
  const body =
    `The unit price of ${pfaName} for ${formatDate(priceDate)} was corrected from ₦${oldPrice} to ` +
    `₦${price}. We adjusted your units to match. The amounts you paid in or took out are unchanged.`;
  await notifyUsers(
    scope,
    memberIds.map((userId) => ({
      userId,
      subject: 'transaction',
      title: 'A unit price was corrected',
      body,
    })),
  );
  await recordAuditEvent(scope, {
    actorId,
    action: 'price.corrected',
    subjectId: priceId,
    details: { pfa: pfaName, priceDate, oldPrice, price, reason },
  });
  return { affectedMemberCount: memberIds.length };
}
