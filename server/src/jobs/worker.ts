import { run, type Runner, type RunnerOptions, type TaskList } from 'graphile-worker';
import type { Dependencies } from '../dependencies';
import { features } from '../features';
import { toLoggedError } from '../logger';
import type { RunnableJob } from './job';
import { createWorkerLogger } from './worker-logger';

export function listSweeps(): RunnableJob[] {
  return features
    .flatMap((feature) => Object.entries(feature.sweeps ?? {}))
    .map(([name, runSweep]) => ({ name, run: runSweep }));
}

function createTaskList(dependencies: Dependencies): TaskList {
  const taskList: TaskList = {};
  for (const job of [...features.flatMap((feature) => feature.jobs ?? []), ...listSweeps()]) {
    taskList[job.name] = (payload) =>
      job.run(dependencies, payload).catch((error: unknown) => {
        dependencies.logger.warn({ err: error, job: job.name }, 'job failed');
        // The runner stores and logs the message, so it gets the redacted one.
        throw new Error(toLoggedError(error).message);
      });
  }
  return taskList;
}

export function createRunnerOptions(dependencies: Dependencies): RunnerOptions {
  return {
    pgPool: dependencies.pool,
    logger: createWorkerLogger(dependencies.logger),
    taskList: createTaskList(dependencies),
    noHandleSignals: true,
  };
}

/** Runs queued jobs, and every sweep once a minute across all workers. */
export function startWorker(dependencies: Dependencies): Promise<Runner> {
  return run({
    ...createRunnerOptions(dependencies),
    concurrency: dependencies.settings.WORKER_CONCURRENCY,
    crontab: listSweeps()
      .map(({ name }) => `* * * * * ${name} ?max=1&jobKey=${name}`)
      .join('\n'),
  });
}
