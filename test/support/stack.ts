import { runOnce } from 'graphile-worker';
import { sql } from 'kysely';
import { createClient } from '../../dev/factories/clients';
import { startStack } from '../../dev/stack';
import { createRunnerOptions, listSweeps } from '../../server/src/jobs/worker';
import { createScratchDatabase } from './database';
import {
  assertLogsArePrivate,
  recordStoredValues,
  recordTrafficValues,
  type SensitiveValues,
} from './log-privacy';

export type TestStack = Awaited<ReturnType<typeof startTestStack>>;

/** The real server on its own database and free ports. `environment` overrides its settings. */
export async function startTestStack(
  environment: Record<string, string> = {},
  templateName = process.env.TEST_TEMPLATE_DATABASE,
) {
  const database = await createScratchDatabase(templateName);
  const logLines: string[] = [];
  const sensitiveValues: SensitiveValues = new Map();
  const stack = await startStack({
    databaseUrl: database.url,
    environment,
    logDestination: { write: (line) => logLines.push(line) },
    addHooks: (app) => recordTrafficValues(sensitiveValues, app),
  });
  const { dependencies } = stack;

  /** Runs every queued job, including those that are waiting to be retried. */
  async function runJobs() {
    await sql`
      select from graphile_worker.reschedule_jobs(
        array(select id from graphile_worker.jobs where attempts > 0), run_at => now()
      )
    `.execute(dependencies.db);
    await runOnce(createRunnerOptions(dependencies));
  }

  return {
    ...stack,
    db: dependencies.db,
    logLines,
    runJobs,
    createClient: (user?: { id: string }) => createClient(stack, user),
    /** Runs every sweep once, then the jobs that they queued. */
    async runSweeps() {
      for (const sweep of listSweeps()) await sweep.run(dependencies, null);
      await runJobs();
    },
    listMailTo: (email: string) => stack.mail.messages.filter((message) => message.to === email),
    /** Rejects if `logLines` holds a secret or personal value that this stack handled. */
    async stop() {
      try {
        if (logLines.length > 0) await recordStoredValues(sensitiveValues, stack);
      } finally {
        await stack.stop();
        await database.drop();
      }
      assertLogsArePrivate(logLines, sensitiveValues);
    },
  };
}
