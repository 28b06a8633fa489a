import { tz } from '@date-fns/tz';
import { parseISO } from 'date-fns';

/** The source of business time. SQL's now() is never used for it. */
export interface Clock {
  now(): Date;
}

export const systemClock: Clock = { now: () => new Date() };

const dateFormatters = new Map<string, Intl.DateTimeFormat>();

/** Home calls this on every request, so each zone's formatter is reused. */
export function toBusinessDate(instant: Date, timeZone: string): string {
  // Swedish dates are written as YYYY-MM-DD.
  const formatter = dateFormatters.get(timeZone) ?? new Intl.DateTimeFormat('sv-SE', { timeZone });
  dateFormatters.set(timeZone, formatter);
  return formatter.format(instant);
}

/** The instant at which the calendar date `date` starts in `timeZone`. */
export function getStartOfBusinessDate(date: string, timeZone: string): Date {
  return new Date(parseISO(date, { in: tz(timeZone) }).getTime());
}

export function getToday(dependencies: {
  clock: Clock;
  settings: { policy: { timeZone: string } };
}): string {
  return toBusinessDate(dependencies.clock.now(), dependencies.settings.policy.timeZone);
}
