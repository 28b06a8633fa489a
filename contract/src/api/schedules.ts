import * as z from 'zod';
import { defineEndpoint } from '../endpoint';
import { addCalendarDays, addCalendarMonths } from '../rules/dates';
import { nextScheduledRun, SCHEDULE_FREQUENCIES, type ScheduleFrequency } from '../rules/schedule';
import {
  amountSchema,
  contributionTypeSchema,
  dateInputSchema,
  dateSchema,
  emptySchema,
  idSchema,
  instantSchema,
} from '../schemas';
import { contributionInputSchema } from './payments';

export const SCHEDULE_RETRY_HOURS = 24;
const MAX_START_MONTHS_AHEAD = 12;

export const frequencySchema = z.enum(SCHEDULE_FREQUENCIES, 'Choose weekly or monthly.');

export const FREQUENCY_LABELS: Record<ScheduleFrequency, string> = {
  weekly: 'Weekly',
  monthly: 'Monthly',
};

export const scheduleInputSchema = contributionInputSchema.extend({
  frequency: frequencySchema,
  startDate: dateInputSchema,
  cardId: idSchema,
  /** The run that the member has just paid by hand, to save the card. It is not charged again. */
  prepaidRunDate: dateInputSchema.optional(),
});
export type ScheduleInput = z.output<typeof scheduleInputSchema>;

export const scheduleSchema = z.object({
  id: idSchema,
  accountId: idSchema,
  childName: z.string().nullable(),
  type: contributionTypeSchema,
  amount: amountSchema,
  frequency: frequencySchema,
  startDate: dateSchema,
  /** Null once the card has been removed. */
  cardId: idSchema.nullable(),
  cardReference: z.string(),
  state: z.enum(['active', 'paused']),
  /** Null when the member paused it. */
  pauseReason: z.string().nullable(),
  nextRunDate: dateSchema,
  lastRunDate: dateSchema.nullable(),
  /** Set while a failed charge waits for its retry. */
  retryAt: instantSchema.nullable(),
});
export type Schedule = z.infer<typeof scheduleSchema>;

type ScheduleTiming = Pick<Schedule, 'startDate' | 'frequency'>;
type StoredTiming = ScheduleTiming &
  Pick<Schedule, 'nextRunDate' | 'lastRunDate'> & { state: string };

export function getLatestStartDate(today: string): string {
  return addCalendarMonths(today, MAX_START_MONTHS_AHEAD);
}

/** The message for a `startDate` out of range. An existing schedule may keep its `stored` one. */
export function findStartDateError(
  startDate: string,
  today: string,
  stored?: ScheduleTiming,
): string | null {
  if (startDate === stored?.startDate) return null;
  if (startDate < today) return 'Choose today or a later date.';
  return startDate > getLatestStartDate(today) ? 'Choose a date within the next year.' : null;
}

/**
 * The next run date of a schedule that is saved or resumed with `timing`: the first from `today` on
 * that has not been paid. An active schedule whose timing is unchanged keeps an overdue run.
 */
export function calculateNextRunDate(
  timing: ScheduleTiming & Pick<ScheduleInput, 'prepaidRunDate'>,
  today: string,
  stored?: StoredTiming,
): string {
  const { startDate, frequency, prepaidRunDate } = timing;
  const isUnchanged = stored?.startDate === startDate && stored.frequency === frequency;
  const earliestDate = isUnchanged && stored.state === 'active' ? stored.nextRunDate : today;
  const lastRunDate = prepaidRunDate ?? stored?.lastRunDate;
  const after =
    lastRunDate && lastRunDate >= earliestDate ? lastRunDate : addCalendarDays(earliestDate, -1);
  return nextScheduledRun({ startDate, frequency, after });
}

const access = ['member'] as const;
const scheduleAction = {
  access,
  params: z.object({ scheduleId: idSchema }),
  response: emptySchema,
};

export const schedulesApi = {
  listSchedules: defineEndpoint({
    method: 'GET',
    path: '/schedules',
    summary: 'List schedules, the active ones first, by next run date',
    access,
    response: z.object({ schedules: z.array(scheduleSchema), today: dateSchema }),
  }),
  saveSchedule: defineEndpoint({
    ...scheduleAction,
    method: 'PUT',
    path: '/schedules/:scheduleId',
    summary: 'Create or change a schedule. The client chooses the id, so a repeat creates nothing',
    body: scheduleInputSchema,
  }),
  pauseSchedule: defineEndpoint({
    ...scheduleAction,
    method: 'POST',
    path: '/schedules/:scheduleId/pause',
    summary: 'Pause a schedule',
  }),
  resumeSchedule: defineEndpoint({
    ...scheduleAction,
    method: 'POST',
    path: '/schedules/:scheduleId/resume',
    summary: 'Resume a schedule from its next run date',
  }),
  deleteSchedule: defineEndpoint({
    ...scheduleAction,
    method: 'DELETE',
    path: '/schedules/:scheduleId',
    summary: 'Delete a schedule',
  }),
};
