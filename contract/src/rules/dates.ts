import { addDays } from 'date-fns/addDays';
import { addMonths } from 'date-fns/addMonths';
import { format } from 'date-fns/format';
import { isValid } from 'date-fns/isValid';
import { parseISO } from 'date-fns/parseISO';

// A calendar date is a "YYYY-MM-DD" string. It is parsed and formatted in one zone, so it never shifts.

/** The age at which a child can become a member. */
export const ADULT_AGE = 18;

/** The calendar date of `instant` in the time zone of this device. */
export function toLocalDate(instant: Date): string {
  return format(instant, 'yyyy-MM-dd');
}

const dateFormatters = new Map<string, Intl.DateTimeFormat>();

/** Not for the app, where `Intl` differs by platform: it takes business dates from the API. */
export function toBusinessDate(instant: Date, timeZone: string): string {
  // Swedish dates are written as YYYY-MM-DD.
  const formatter = dateFormatters.get(timeZone) ?? new Intl.DateTimeFormat('sv-SE', { timeZone });
  dateFormatters.set(timeZone, formatter);
  return formatter.format(instant);
}

export function addCalendarDays(date: string, dayCount: number): string {
  return toLocalDate(addDays(parseISO(date), dayCount));
}

/** Clamps to the end of a shorter month: 31 January plus one month is 28 February. */
export function addCalendarMonths(date: string, monthCount: number): string {
  return toLocalDate(addMonths(parseISO(date), monthCount));
}

/** Completed years on `today`. A 29 February birthday falls on 1 March in other years. */
export function getAge(dateOfBirth: string, today: string): number {
  const yearDifference = Number(today.slice(0, 4)) - Number(dateOfBirth.slice(0, 4));
  return today.slice(5) < dateOfBirth.slice(5) ? yearDifference - 1 : yearDifference;
}

/** Formats a calendar date, or an ISO instant in the device's zone, as "8 Jan 2027". */
export function formatDate(dateOrInstant: string): string {
  return format(parseISO(dateOrInstant), 'd MMM yyyy');
}

/** Formats an ISO instant in the device's zone as "8 Jan 2027, 14:05". */
export function formatDateTime(instant: string): string {
  return format(parseISO(instant), 'd MMM yyyy, HH:mm');
}

/** The "YYYY-MM" month of a calendar date. */
export function toMonth(date: string): string {
  return date.slice(0, 'YYYY-MM'.length);
}

export function shiftMonth(month: string, monthCount: number): string {
  return toMonth(addCalendarMonths(`${month}-01`, monthCount));
}

/** Formats "2027-01" as "January 2027". */
export function formatMonth(month: string): string {
  return format(parseISO(month), 'MMMM yyyy');
}

const MONTH_NAMES =
  'january february march april may june july august september october november december'.split(
    ' ',
  );

function readMonthNumber(text: string): string {
  if (/^\d+$/.test(text)) return text;
  return String(MONTH_NAMES.findIndex((name) => text.length >= 3 && name.startsWith(text)) + 1);
}

/**
 * Parses "1990-05-14", "14/05/1990", "14051990", "14th May 1990" or "May 14, 1990". Numeric dates
 * are day first, as in Nigeria. Returns null when `text` is invalid or has a two-digit year.
 */
export function readTypedDate(text: string): string | null {
  const [first, second, third, ...extraParts] = text
    .trim()
    .toLowerCase()
    .replace(/^(\d{2})(\d{2})(\d{4})$/, '$1 $2 $3')
    .replace(/(\d)(?:st|nd|rd|th)\b( of\b)?/, '$1')
    .split(/[\s,./-]+/);
  if (!first || !second || !third || extraParts.length > 0) return null;

  let parts = { year: third, month: second, day: first };
  if (/^\d{4}$/.test(first)) parts = { year: first, month: second, day: third };
  else if (/^[a-z]+$/.test(first)) parts = { year: third, month: first, day: second };

  const month = readMonthNumber(parts.month).padStart(2, '0');
  const date = `${parts.year}-${month}-${parts.day.padStart(2, '0')}`;
  return /^(19|2[01])\d{2}-\d{2}-\d{2}$/.test(date) && isValid(parseISO(date)) ? date : null;
}
