import * as z from 'zod';
import { defineEndpoint } from '../endpoint';
import { createPageSchema, emptySchema, instantSchema, pageQuerySchema } from '../schemas';

const jobIdSchema = z.string().regex(/^\d{1,18}$/, 'That job was not recognised.');

const failedJobSchema = z.object({
  id: jobIdSchema,
  name: z.string(),
  error: z.string(),
  attemptCount: z.number(),
  /** Null once the job has used all its attempts. */
  nextAttemptAt: instantSchema.nullable(),
  createdAt: instantSchema,
});
export type FailedJob = z.infer<typeof failedJobSchema>;

const access = ['administrator'] as const;

export const jobsApi = {
  listFailedJobs: defineEndpoint({
    method: 'GET',
    path: '/staff/failed-jobs',
    summary: 'List background jobs whose last attempt failed, oldest first',
    access,
    query: pageQuerySchema.extend({ cursor: jobIdSchema.optional() }),
    response: createPageSchema(failedJobSchema).extend({ failedCount: z.number() }),
  }),
  retryFailedJobs: defineEndpoint({
    method: 'POST',
    path: '/staff/failed-jobs/retry',
    summary: 'Run every failed job again now',
    access,
    response: emptySchema,
  }),
  discardFailedJob: defineEndpoint({
    method: 'DELETE',
    path: '/staff/failed-jobs/:jobId',
    summary: 'Discard a failed job',
    access,
    params: z.object({ jobId: jobIdSchema }),
    response: emptySchema,
  }),
};
