import type { ContributionType, ScheduleFrequency } from '@rumbu/contract';
import type { Generated, Selectable } from 'kysely';

export interface ScheduleTable {
  id: string;
  userId: string;
  accountId: string;
  cardId: string;
  type: ContributionType;
  amount: string;
  frequency: ScheduleFrequency;
  startDate: string;
  state: Generated<'active' | 'paused' | 'deleted'>;
  pauseReason: string | null;
  nextRunDate: string;
  /** The business date of the latest charge, or of a run that was paid in advance. */
  lastRunDate: string | null;
  /** The latest charge, until it succeeds or is given up. */
  openPaymentId: string | null;
  createdAt: Date;
}
export type ScheduleRecord = Selectable<ScheduleTable>;

declare module '../database/tables' {
  interface Tables {
    schedules: ScheduleTable;
  }
}
