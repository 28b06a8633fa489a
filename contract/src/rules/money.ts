import { Decimal as BaseDecimal } from 'decimal.js';

export const Decimal = BaseDecimal.clone({ precision: 40, rounding: BaseDecimal.ROUND_HALF_UP });
// eslint-disable-next-line @typescript-eslint/no-redeclare -- The instance type of the constructor above.
export type Decimal = BaseDecimal;

export const CURRENCY = 'NGN';
export const MIN_CONTRIBUTION = '500.00';
export const MAX_CONTRIBUTION = '5000000.00';
export const FEE_PERCENT = '1.5';
export const FEE_CAP = '2000.00';

export interface ContributionQuote {
  amount: string;
  fee: string;
  total: string;
}

/** Rounds half up to the wire format of money: a decimal string with two places. */
export function toAmount(value: Decimal | string): string {
  return new Decimal(value).toDecimalPlaces(2).toFixed(2);
}

export function sumAmounts(amounts: readonly string[]): string {
  return toAmount(amounts.reduce((sum, amount) => sum.plus(amount), new Decimal(0)));
}

export function quoteContribution(amount: string): ContributionQuote {
  const uncappedFee = new Decimal(amount).times(FEE_PERCENT).dividedBy(100);
  const fee = toAmount(Decimal.min(uncappedFee, FEE_CAP));
  return { amount: toAmount(amount), fee, total: sumAmounts([amount, fee]) };
}

export function groupThousands(digits: string): string {
  return digits.replace(/\B(?=(\d{3})+(?!\d))/g, ',');
}

/** Formats "10150" as "₦10,150.00". Avoids Intl, whose output differs between phones. */
export function formatNaira(amount: string): string {
  const rounded = toAmount(amount);
  const sign = rounded.startsWith('-') ? '−' : '';
  return `${sign}₦${groupThousands(rounded.replace('-', ''))}`;
}

/** Like `formatNaira`, with a plus sign on amounts above zero. */
export function formatSignedNaira(amount: string): string {
  return `${new Decimal(amount).greaterThan(0) ? '+' : ''}${formatNaira(amount)}`;
}

const COMPACT_SCALES = [
  { divisor: 1e12, suffix: 'tn' },
  { divisor: 1e9, suffix: 'bn' },
  { divisor: 1e6, suffix: 'm' },
  { divisor: 1e3, suffix: 'k' },
];

/** Formats a non-negative amount for a chart axis: "1200000" becomes "₦1.2m". */
export function formatCompactNaira(amount: string): string {
  const rounded = new Decimal(amount).toSignificantDigits(3);
  const scale = COMPACT_SCALES.find(({ divisor }) => rounded.greaterThanOrEqualTo(divisor));
  if (!scale) return `₦${rounded.toFixed(0)}`;
  return `₦${rounded.dividedBy(scale.divisor).toDecimalPlaces(1).toFixed()}${scale.suffix}`;
}
