import { startServerProcess } from '../../support/server-process';
import { startDatabaseProxy } from './database-proxy';

const CRASH_LOG_LINE_COUNT = 20;
const WORKER_START_TIMEOUT_MS = 60_000;

export type ClusterNode = Awaited<ReturnType<typeof startClusterNode>>;

/** A process of the built server that reaches the database through a proxy of its own. */
export async function startClusterNode(environment: Record<string, string>) {
  const proxy = await startDatabaseProxy(environment.DATABASE_URL);
  const role = environment.PROCESS_ROLE;
  const crashes: string[] = [];
  let server = await startProcess();

  async function startProcess() {
    const started = await startServerProcess({ ...environment, DATABASE_URL: proxy.url });
    if (role === 'api') return started;
    // A worker has no readiness route. It has started once it listens for new jobs.
    await proxy.waitForStatement('LISTEN', AbortSignal.timeout(WORKER_START_TIMEOUT_MS));
    return started;
  }

  async function killProcess() {
    if (!server.isRunning()) {
      const log = server.logLines.slice(-CRASH_LOG_LINE_COUNT).join('\n');
      crashes.push(`The ${role} process exited by itself with ${await server.exitCode}:\n${log}`);
    }
    await server.stop('SIGKILL');
  }

  return {
    role,
    proxy,
    url: server.url,
    /** The exits that no kill caused. */
    crashes,
    /** Sends SIGKILL before it returns its promise. */
    async restartProcess() {
      await killProcess();
      server = await startProcess();
    },
    async stop() {
      await killProcess();
      proxy.stop();
    },
  };
}
