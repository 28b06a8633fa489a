import { format } from 'date-fns/format';
import { isToday } from 'date-fns/isToday';
import { isYesterday } from 'date-fns/isYesterday';

/** The title of the date group that an ISO instant falls in, in the device's time zone. */
export function formatDayTitle(instant: string): string {
  const date = new Date(instant);
  if (isToday(date)) return 'Today';
  if (isYesterday(date)) return 'Yesterday';
  return format(date, 'EEEE d MMMM yyyy');
}
