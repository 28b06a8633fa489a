import { execFile, spawn } from 'node:child_process';
import { once } from 'node:events';
import { createServer } from 'node:net';
import { createInterface } from 'node:readline';
import { setTimeout as sleep } from 'node:timers/promises';
import { fileURLToPath } from 'node:url';
import { promisify } from 'node:util';
import { systemApi } from '@rumbu/contract/api/system';
import { LOOPBACK, startListening } from '../../dev/listen';

const REPOSITORY_DIRECTORY = fileURLToPath(new URL('../..', import.meta.url));
const START_TIMEOUT_MS = 60_000;
const POLL_INTERVAL_MS = 50;

export type ServerProcess = Awaited<ReturnType<typeof startServerProcess>>;

/** Builds the production server of the checkout in `directory`. */
export async function buildServer({
  directory = REPOSITORY_DIRECTORY,
  includesOffice = false,
} = {}) {
  const workspaceArguments = includesOffice ? [] : ['--workspace', 'server'];
  await promisify(execFile)('npm', ['run', 'build', ...workspaceArguments], { cwd: directory });
}

export async function findFreePort() {
  const server = createServer();
  const port = await startListening(server);
  await once(server.close(), 'close');
  return port;
}

/** Runs the built server with `environment` as its only settings, and does not wait for it. */
function spawnServerProcess(environment: Record<string, string>, directory = REPOSITORY_DIRECTORY) {
  const child = spawn(
    process.execPath,
    ['--enable-source-maps', '--heap-growing-percent=30', 'server/dist/main.js'],
    {
      cwd: directory,
      env: { NODE_ENV: 'production', ...environment },
      stdio: ['ignore', 'pipe', 'pipe'],
    },
  );
  const logLines: string[] = [];
  for (const input of [child.stdout, child.stderr]) {
    createInterface({ input }).on('line', (line) => logLines.push(line));
  }
  const killChild = () => child.kill('SIGKILL');
  process.once('exit', killChild);
  const exitCode = once(child, 'close').then(([code]): number | null => {
    process.off('exit', killChild);
    return code;
  });

  return {
    pid: child.pid,
    /** The lines of stdout and stderr. */
    logLines,
    /** Resolves when the process has ended, to null if a signal killed it. */
    exitCode,
    isRunning: () => child.exitCode === null && child.signalCode === null,
    stop(signal: 'SIGTERM' | 'SIGKILL' = 'SIGTERM') {
      child.kill(signal);
      return exitCode;
    },
  };
}

function isServerReady(url: string) {
  return fetch(url + systemApi.getReadiness.path).then(
    (response) => response.ok,
    () => false,
  );
}

/**
 * Runs the built server on `environment.PORT`, or on a free port, and waits until its API is ready.
 * A process whose PROCESS_ROLE is `worker` has no API, so it is returned at once.
 */
export async function startServerProcess(
  environment: Record<string, string>,
  directory = REPOSITORY_DIRECTORY,
) {
  const port = environment.PORT ?? String(await findFreePort());
  const url = `http://${LOOPBACK}:${port}`;
  const server = spawnServerProcess({ ...environment, HOST: LOOPBACK, PORT: port }, directory);
  const deadline = performance.now() + START_TIMEOUT_MS;
  while (environment.PROCESS_ROLE !== 'worker' && !(await isServerReady(url))) {
    if (!server.isRunning() || performance.now() > deadline) {
      await server.stop('SIGKILL');
      throw new Error(`The server at ${url} did not start:\n${server.logLines.join('\n')}`);
    }
    await sleep(POLL_INTERVAL_MS);
  }
  return { ...server, url };
}
