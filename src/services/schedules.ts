import { schedulesApi, type ScheduleInput } from '@rumbu/contract/api/schedules';
import { callApi, createQuery } from './api';

export const schedulesQuery = createQuery(schedulesApi.listSchedules);

export async function saveSchedule(scheduleId: string, body: ScheduleInput): Promise<void> {
  await callApi(schedulesApi.saveSchedule, { params: { scheduleId }, body });
}

export async function pauseSchedule(scheduleId: string): Promise<void> {
  await callApi(schedulesApi.pauseSchedule, { params: { scheduleId } });
}

export async function resumeSchedule(scheduleId: string): Promise<void> {
  await callApi(schedulesApi.resumeSchedule, { params: { scheduleId } });
}

export async function deleteSchedule(scheduleId: string): Promise<void> {
  await callApi(schedulesApi.deleteSchedule, { params: { scheduleId } });
}
