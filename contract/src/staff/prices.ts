import * as z from 'zod';
import { defineEndpoint } from '../endpoint';
import { Decimal } from '../rules/money';
import {
  createPageSchema,
  createParsedTextSchema,
  dateInputSchema,
  dateSchema,
  idSchema,
  pageQuerySchema,
  priceSchema,
  reasonInputSchema,
} from '../schemas';

/** A price that moves by more than this percentage must be confirmed. */
export const LARGE_MOVE_PERCENT = 5;
export const LARGE_MOVE_CODE = 'large_price_move';

/** Parses a unit price of up to four decimals. "1,234" could be either separator, so it gives null. */
export function readTypedPrice(text: string): string | null {
  const numberText = text.trim().replace(/^(₦|NGN|N)\s*/i, '');
  let plainNumber: string;
  if (/^\d{1,4}(\.\d{1,4})?$|^\d,\d{3}\.\d{1,4}$/.test(numberText))
    plainNumber = numberText.replace(',', '');
  else if (/^\d{1,4},(\d{1,2}|\d{4})$/.test(numberText)) plainNumber = numberText.replace(',', '.');
  else return null;
  const price = new Decimal(plainNumber);
  return price.isZero() ? null : price.toFixed(4);
}

/** The percentage change from `previousPrice` to `price`, unrounded. */
export function calculatePriceMove(previousPrice: string, price: string): Decimal {
  return Decimal.div(price, previousPrice).minus(1).times(100);
}

const priceInputSchema = createParsedTextSchema(
  readTypedPrice,
  'Enter a price above 0 and below 10,000, with a point and up to four decimals, such as 2.4518.',
);

export const publishPriceSchema = z.object({
  priceDate: dateInputSchema,
  price: priceInputSchema,
  isLargeMoveConfirmed: z.boolean().default(false),
});

export const correctPriceSchema = publishPriceSchema
  .omit({ priceDate: true })
  .extend({ reason: reasonInputSchema });

const unitPriceSchema = z.object({
  id: idSchema,
  priceDate: dateSchema,
  price: priceSchema,
  previousPrice: priceSchema.nullable(),
});
export type UnitPrice = z.infer<typeof unitPriceSchema>;

const pricedPfaSchema = z.object({
  id: idSchema,
  name: z.string(),
  latestPrice: unitPriceSchema.nullable(),
});
export type PricedPfa = z.infer<typeof pricedPfaSchema>;

const access = ['administrator'] as const;
const pfaParamsSchema = z.object({ pfaId: idSchema });

export const pricesApi = {
  listLatestPrices: defineEndpoint({
    method: 'GET',
    path: '/staff/prices',
    summary: 'List every PFA with its latest unit price',
    access,
    response: z.object({ today: dateSchema, pfas: z.array(pricedPfaSchema) }),
  }),
  listPrices: defineEndpoint({
    method: 'GET',
    path: '/staff/pfas/:pfaId/prices',
    summary: "List a PFA's unit prices, newest first",
    access,
    params: pfaParamsSchema,
    query: pageQuerySchema.extend({ cursor: dateInputSchema.optional() }),
    response: createPageSchema(unitPriceSchema),
  }),
  publishPrice: defineEndpoint({
    method: 'POST',
    path: '/staff/pfas/:pfaId/prices',
    summary: "Publish a PFA's unit price for a date",
    access,
    params: pfaParamsSchema,
    body: publishPriceSchema,
    response: z.object({ id: idSchema }),
  }),
  correctPrice: defineEndpoint({
    method: 'POST',
    path: '/staff/prices/:priceId/correction',
    summary: 'Correct a price and restate the units that were traded at it',
    access,
    params: z.object({ priceId: idSchema }),
    body: correctPriceSchema,
    response: z.object({ affectedMemberCount: z.number() }),
  }),
};
