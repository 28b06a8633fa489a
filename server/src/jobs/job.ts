import { sql } from 'kysely';
import type * as z from 'zod';
import type { Database } from '../database/connection';
import type { Dependencies } from '../dependencies';

export interface RunnableJob {
  name: string;
  run(dependencies: Dependencies, payload: unknown): Promise<void>;
}

export interface Job<Payload> extends RunnableJob {
  /** Pass the open transaction as `db`, so that the job exists only if the change commits. */
  enqueue(db: Database, payload: Payload): Promise<void>;
  enqueueMany(db: Database, payloads: readonly Payload[]): Promise<void>;
}

interface JobDefinition<Payload> {
  name: string;
  payloadSchema: z.ZodType<Payload>;
  /** A payload is not enqueued while a job with the same key is waiting or running. */
  getDeduplicationKey?: (payload: Payload) => string;
  /** A lower number runs first. The default is 0. */
  priority?: number;
  /** Runs at least once, so it must be safe to repeat. A throw retries it with backoff. */
  run: (dependencies: Dependencies, payload: Payload) => Promise<void>;
}

export function defineJob<Payload>(definition: JobDefinition<Payload>): Job<Payload> {
  const { name, payloadSchema, getDeduplicationKey, priority = 0, run } = definition;

  async function enqueueMany(db: Database, payloads: readonly Payload[]): Promise<void> {
    const jobs = payloads.map((payload) => ({
      payload,
      key: getDeduplicationKey && `${name}:${getDeduplicationKey(payload)}`,
    }));
    await sql`
      select count(graphile_worker.add_job(
        ${name}, job.payload, job_key => job.key, job_key_mode => 'unsafe_dedupe', priority => ${priority}
      ))
      from json_to_recordset(${JSON.stringify(jobs)}) as job (payload json, key text)
    `.execute(db);
  }

  return {
    name,
    run: (dependencies, payload) => run(dependencies, payloadSchema.parse(payload)),
    enqueue: (db, payload) => enqueueMany(db, [payload]),
    enqueueMany,
  };
}
