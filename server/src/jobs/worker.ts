import { setTimeout as sleep } from 'node:timers/promises';
import { run, type Runner, type RunnerOptions, type TaskList } from 'graphile-worker';
import type { Dependencies } from '../dependencies';
import { features } from '../features';
import { toLoggedError } from '../logger';
import type { RunnableJob } from './job';
import { createWorkerLogger } from './worker-logger';

const RESTART_DELAY_MS = 1000;

export interface Worker {
  /** Waits for the running jobs to end. */
  stop(): Promise<void>;
}

export function listSweeps(): RunnableJob[] {
  return features
    .flatMap((feature) => Object.entries(feature.sweeps ?? {}))
    .map(([name, runSweep]) => ({
      name,
      // The runner's payload is left out: a sweep's function can have other, optional parameters.
      run: (dependencies) => runSweep(dependencies),
    }));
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
    // Without batching, nothing awaits the write of a job's result: the runner can stop before it,
    // and its failure is an unhandled rejection, which ends the process and its API.
    preset: { worker: { completeJobBatchDelay: 0, failJobBatchDelay: 0 } },
  };
}

function startRunner(dependencies: Dependencies): Promise<Runner> {
  return run({
    ...createRunnerOptions(dependencies),
    concurrency: dependencies.settings.WORKER_CONCURRENCY,
    crontab: listSweeps()
      .map(({ name }) => `* * * * * ${name} ?max=1&jobKey=${name}`)
      .join('\n'),
  });
}

/**
 * Runs queued jobs, and every sweep once a minute across all workers. A runner that stops by itself,
 * as it does when it loses the database, is replaced.
 */
export async function startWorker(dependencies: Dependencies): Promise<Worker> {
  let activeRunner: Runner | null = null;
  let pendingRestart = Promise.resolve();
  let isStopping = false;

  async function startSupervisedRunner(): Promise<void> {
    activeRunner = await startRunner(dependencies);
    const { events, promise: runnerExit } = activeRunner;
    events.once('stop', () => {
      activeRunner = null;
      pendingRestart = runnerExit.then(restartRunner, restartRunner);
    });
  }

  async function restartRunner(): Promise<void> {
    while (!isStopping && !activeRunner) {
      await sleep(RESTART_DELAY_MS);
      await startSupervisedRunner().catch((error: unknown) =>
        dependencies.logger.warn({ err: error }, 'job runner failed to restart'),
      );
    }
  }

  await startSupervisedRunner();
  return {
    async stop() {
      isStopping = true;
      await pendingRestart;
      await activeRunner?.stop();
    },
  };
}
