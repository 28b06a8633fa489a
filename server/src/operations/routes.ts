import { jobsApi } from '@rumbu/contract/staff/jobs';
import type { FastifyInstance } from 'fastify';
import { runInTransaction, type Dependencies } from '../dependencies';
import { registerRoute } from '../http/route';
import { discardFailedJob, listFailedJobs, retryFailedJobs } from './jobs';

export function registerOperationsRoutes(app: FastifyInstance, dependencies: Dependencies): void {
  registerRoute(app, jobsApi.listFailedJobs, ({ query }) => listFailedJobs(dependencies.db, query));

  registerRoute(app, jobsApi.retryFailedJobs, async ({ actor }) => {
    await runInTransaction(dependencies, (scope) => retryFailedJobs(scope, actor.userId));
    return {};
  });

  registerRoute(app, jobsApi.discardFailedJob, async ({ actor, params }) => {
    await runInTransaction(dependencies, (scope) =>
      discardFailedJob(scope, actor.userId, params.jobId),
    );
    return {};
  });
}
