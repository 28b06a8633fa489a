import { tz } from '@date-fns/tz';
import { toBusinessDate } from '@rumbu/contract';
import { parseISO } from 'date-fns';

/** The source of business time. SQL's now() is never used for it. */
export interface Clock {
  now(): Date;
}

export const systemClock: Clock = { now: () => new Date() };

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
