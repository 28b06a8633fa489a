import { addCalendarDays, addCalendarMonths } from '@rumbu/contract';
import type { StatementRange } from '@rumbu/contract/api/statements';

export const RANGE_OPTIONS = [
  { value: 'last3Months', label: 'Last 3 months' },
  { value: 'last12Months', label: 'Last 12 months' },
  { value: 'thisYear', label: 'This year' },
  { value: 'lastYear', label: 'Last year' },
  { value: 'allTime', label: 'Since the account opened' },
  { value: 'custom', label: 'Choose dates' },
] as const;
export type RangeOption = (typeof RANGE_OPTIONS)[number]['value'];

/** A range that ends today leaves `to` out, because the screen can stay open past midnight. */
export function getPresetRange(
  preset: Exclude<RangeOption, 'custom'>,
  today: string,
): StatementRange {
  const yearStart = `${today.slice(0, 4)}-01-01`;
  switch (preset) {
    case 'last3Months':
      return { from: addCalendarMonths(today, -3) };
    case 'last12Months':
      return { from: addCalendarMonths(today, -12) };
    case 'thisYear':
      return { from: yearStart };
    case 'lastYear':
      return { from: addCalendarMonths(yearStart, -12), to: addCalendarDays(yearStart, -1) };
    case 'allTime':
      return {};
  }
}
