import { tz } from '@date-fns/tz';
import { format, parseISO } from 'date-fns';

/** The source of business time. SQL's now() is never used for it. */
export interface Clock {
  now(): Date;
}

export const systemClock: Clock = { now: () => new Date() };

export function toBusinessDate(instant: Date, timeZone: string): string {
  return format(instant, 'yyyy-MM-dd', { in: tz(timeZone) });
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
