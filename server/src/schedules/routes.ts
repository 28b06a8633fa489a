import { schedulesApi } from '@rumbu/contract/api/schedules';
import type { FastifyInstance } from 'fastify';
import type { Actor } from '../auth/actor';
import { getToday } from '../clock';
import { runInTransaction, type Dependencies } from '../dependencies';
import { registerRoute } from '../http/route';
import {
  deleteSchedule,
  pauseSchedule,
  resumeSchedule,
  saveSchedule,
  type ScheduleKey,
} from './editing';
import { listSchedules } from './list-schedules';

function toScheduleKey(request: { actor: Actor; params: { scheduleId: string } }): ScheduleKey {
  return { userId: request.actor.userId, id: request.params.scheduleId };
}

export function registerScheduleRoutes(app: FastifyInstance, dependencies: Dependencies): void {
  const { db } = dependencies;

  registerRoute(app, schedulesApi.listSchedules, async ({ actor }) => ({
    schedules: await listSchedules(db, actor.userId),
    today: getToday(dependencies),
  }));

  registerRoute(app, schedulesApi.saveSchedule, async (request) => {
    await runInTransaction(dependencies, (scope) =>
      saveSchedule(scope, toScheduleKey(request), request.body),
    );
    return {};
  });

  registerRoute(app, schedulesApi.pauseSchedule, async (request) => {
    await pauseSchedule(db, toScheduleKey(request));
    return {};
  });

  registerRoute(app, schedulesApi.resumeSchedule, async (request) => {
    await runInTransaction(dependencies, (scope) => resumeSchedule(scope, toScheduleKey(request)));
    return {};
  });

  registerRoute(app, schedulesApi.deleteSchedule, async (request) => {
    await deleteSchedule(db, toScheduleKey(request));
    return {};
  });
}
