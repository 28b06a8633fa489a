import { Decimal, toAmount } from '@rumbu/contract';

export function toUnits(value: Decimal | string): string {
  return new Decimal(value).toDecimalPlaces(6).toFixed(6);
}

export function convertAmountToUnits(amount: string, price: string): string {
  return toUnits(new Decimal(amount).dividedBy(price));
}

export function convertUnitsToAmount(units: Decimal | string, price: string): string {
  return toAmount(new Decimal(units).times(price));
}

/** True when the two unit counts differ by less than half a kobo's worth, which is rounding. */
export function isWithinRounding(units: string, otherUnits: string, price: string): boolean {
  return new Decimal(convertUnitsToAmount(Decimal.sub(units, otherUnits), price)).isZero();
}
