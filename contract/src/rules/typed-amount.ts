import { toAmount } from './money';

const CURRENCY_MARK = /^(?:₦|NGN|N)\s*|\s*(?:₦|NGN|naira)$/gi;
const MAX_INTEGER_DIGITS = 15;

/** Each pattern captures the integer part, then the fraction. */
const AMOUNT_PATTERNS = [
  /^(\d+)(?:\.(\d{0,2}))?$/, // 12500.50
  /^(\d+),(\d{1,2})$/, // 12500,50
  /^([1-9]\d{0,2}(?:,\d{3})+)(?:\.(\d{0,2}))?$/, // 12,500.50
  /^([1-9]\d{0,2}(?:[ '’]\d{3})+)(?:[.,](\d{1,2}))?$/, // 12 500,50
  /^([1-9]\d{0,2}(?:\.\d{3})+),(\d{1,2})$/, // 12.500,50
  /^([1-9]\d{0,2}(?:\.\d{3}){2,})$/, // 1.250.000
];

/**
 * Parses an amount as people type it into a decimal string with two places.
 * Returns null when `text` is invalid, or ambiguous like "12.500".
 */
export function readTypedAmount(text: string): string | null {
  const numberText = text.normalize('NFKC').trim().replace(CURRENCY_MARK, '');
  for (const pattern of AMOUNT_PATTERNS) {
    const [, integerPart, fraction] = pattern.exec(numberText) ?? [];
    if (integerPart === undefined) continue;
    const digits = integerPart.replace(/\D/g, '');
    return digits.length > MAX_INTEGER_DIGITS ? null : toAmount(`${digits}.${fraction || '0'}`);
  }
  return null;
}
