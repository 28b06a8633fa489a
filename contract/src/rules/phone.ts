const NIGERIAN_MOBILE = /^(?:\+?234)?0?([789][01]\d{8})$/;
const FOREIGN_NUMBER = /^\+(?!234)[1-9]\d{7,14}$/;

/**
 * Parses a phone number as people type it into E.164. A number with no country code is Nigerian.
 * Returns null when `text` is invalid.
 */
export function readTypedPhone(text: string): string | null {
  const compact = text
    .normalize('NFKC')
    .replace('(0)', '')
    .replace(/[\s().\p{Pd}\p{Cf}]/gu, '')
    .replace(/^00/, '+');
  const [, nationalNumber] = NIGERIAN_MOBILE.exec(compact) ?? [];
  if (nationalNumber) return `+234${nationalNumber}`;
  return FOREIGN_NUMBER.test(compact) ? compact : null;
}

/** Formats "+2348031234567" as "0803 123 4567". Foreign numbers stay in E.164. */
export function formatPhone(phone: string): string {
  return phone.replace(/^\+234(\d{3})(\d{3})(\d{4})$/, '0$1 $2 $3');
}
