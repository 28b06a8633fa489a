import type { Page, PageQuery } from '@rumbu/contract';
import type { FailedJob } from '@rumbu/contract/staff/jobs';
import { sql } from 'kysely';
import { recordAuditEvent } from '../audit/record';
import type { Database } from '../database/connection';
import { mapPage, toPage } from '../database/pagination';
import type { Dependencies, TransactionScope } from '../dependencies';
import { NotFoundError } from '../errors';

type FailedJobRow = Omit<FailedJob, 'nextAttemptAt' | 'createdAt'> & {
  nextAttemptAt: Date | null;
  createdAt: Date;
};

const fromFailedJobs = sql`from graphile_worker.jobs where last_error is not null`;

export async function listFailedJobs(
  db: Database,
  { cursor = '0', limit }: PageQuery,
): Promise<Page<FailedJob> & { failedCount: number }> {
  const { rows } = await sql<FailedJobRow>`
    select id::text, task_identifier as name, last_error as error, attempts as attempt_count,
      case when attempts < max_attempts then run_at end as next_attempt_at, created_at
    ${fromFailedJobs} and id > ${cursor}
    order by jobs.id limit ${limit + 1}
  `.execute(db);
  const { failedCount } = await db
    .selectNoFrom(sql<number>`(select count(*) ${fromFailedJobs})`.as('failedCount'))
    .executeTakeFirstOrThrow();
  const page = mapPage(
    toPage(rows, limit, (row) => row.id),
    (row) => ({
      ...row,
      nextAttemptAt: row.nextAttemptAt?.toISOString() ?? null,
      createdAt: row.createdAt.toISOString(),
    }),
  );
  return { ...page, failedCount };
}

export async function retryFailedJobs(scope: TransactionScope, actorId: string): Promise<void> {
  await sql`
    select count(*) from graphile_worker.reschedule_jobs(
      array(select id ${fromFailedJobs}), run_at => now(), attempts => 0
    )
  `.execute(scope.db);
  await recordAuditEvent(scope, { actorId, action: 'job.retried' });
}

export async function discardFailedJob(
  scope: TransactionScope,
  actorId: string,
  jobId: string,
): Promise<void> {
  const { rows } = await sql<{ name: string }>`
    select task_identifier as name ${fromFailedJobs} and id = ${jobId} and locked_at is null
  `.execute(scope.db);
  const [job] = rows;
  if (!job) throw new NotFoundError('failed job');
  await sql`select from graphile_worker.complete_jobs(array[${jobId}::bigint])`.execute(scope.db);
  await recordAuditEvent(scope, { actorId, action: 'job.discarded', details: { job: job.name } });
}

/** Frees the jobs of a killed worker, which the runner alone would leave locked for four hours. */
export async function unlockAbandonedJobs({ db }: Dependencies): Promise<void> {
  // The runner stamps its locks with the database's time, so this compares with now().
  await sql`
    select graphile_worker.force_unlock_workers(array(
      select distinct locked_by from graphile_worker.jobs
      where locked_at < now() - interval '15 minutes'
    ))
  `.execute(db);
}
