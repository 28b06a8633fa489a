import { normalizeForSearch } from '@rumbu/contract';

const MAX_HEADER_LENGTH = 80;
const MAX_COLUMN_COUNT = 702;

/** Each pattern matches a header once it is reduced to lower-case letters. */
const HEADER_PATTERNS = {
  fullName: /^(staff|employee|member)?s?(full)?names?(of(staff|employee|member))?$/,
  firstName: /^(first|given|fore)names?$/,
  middleName: /^(middle|other)names?$/,
  lastName: /^(last|family|sur)name$/,
  email: /^(staff|employee|member|work|personal)?email(address|id)?$/,
  phone: /^(phone|mobile|mobilephone|telephone|tel|gsm)(number|num|no)?$/,
  memberNumber: /^(rumbu|member|membership|rumbumember)(number|num|no|id)$/,
  pensionNumber: /^(pen|(pension|rsa|pen)(number|num|no|pin|id))$/,
  amount: /^(amount|(voluntary)?contributions?(amount)?|voluntaryamount|avc)(in)?(ngn|naira|n)?$/,
};

export type ColumnName = keyof typeof HEADER_PATTERNS;

export interface HeaderMatch {
  column: ColumnName;
  index: number;
}

export function matchHeaders(cells: string[], columns: readonly ColumnName[]): HeaderMatch[] {
  return cells.slice(0, MAX_COLUMN_COUNT).flatMap((cell, index) => {
    if (cell.length > MAX_HEADER_LENGTH) return [];
    const letters = normalizeForSearch(cell)
      .replace(/#$/, 'no')
      .replace(/[^a-z]/g, '');
    const column = columns.find((name) => HEADER_PATTERNS[name].test(letters));
    return column ? { column, index } : [];
  });
}

/** Formats a zero-based column index as a spreadsheet does: 0 is "A" and 26 is "AA". */
export function formatColumnLetters(index: number): string {
  const prefix = index < 26 ? '' : formatColumnLetters(Math.floor(index / 26) - 1);
  return prefix + String.fromCharCode(65 + (index % 26));
}
