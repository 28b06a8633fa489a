import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { differenceInCalendarMonths } from 'date-fns/differenceInCalendarMonths';
import { parseISO } from 'date-fns/parseISO';
import { addCalendarDays, addCalendarMonths } from './dates';

export const SCHEDULE_FREQUENCIES = ['weekly', 'monthly'] as const;
export type ScheduleFrequency = (typeof SCHEDULE_FREQUENCIES)[number];

interface ScheduledRunInput {
  startDate: string;
  frequency: ScheduleFrequency;
  after: string;
}

/** The first run date later than `after`. Monthly runs count from `startDate` to keep its day. */
export function nextScheduledRun({ startDate, frequency, after }: ScheduledRunInput): string {
  if (startDate > after) return startDate;
  if (frequency === 'weekly') {
    const elapsedDays = differenceInCalendarDays(parseISO(after), parseISO(startDate));
    return addCalendarDays(startDate, (Math.floor(elapsedDays / 7) + 1) * 7);
  }
  const elapsedMonths = differenceInCalendarMonths(parseISO(after), parseISO(startDate));
  const sameMonthRun = addCalendarMonths(startDate, elapsedMonths);
  return sameMonthRun > after ? sameMonthRun : addCalendarMonths(startDate, elapsedMonths + 1);
}
