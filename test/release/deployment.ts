import { execFile, spawn } from 'node:child_process';
import { once } from 'node:events';
import { existsSync } from 'node:fs';
import { cp, readFile, symlink, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { promisify } from 'node:util';
import { onTestFinished, vi } from 'vitest';
import { LOOPBACK } from '../../dev/listen';
import { startGatewayStandIn } from '../../dev/stand-ins/gateway';
import { WEBHOOK_PATH } from '../../server/src/payments/gateway-routes';
import { createScratchDatabase } from '../support/database';
import { findFreePort } from '../support/server-process';
import type { TestStack } from '../support/stack';
import { PROJECT_DIRECTORY } from './support';

export const POLL_OPTIONS = { timeout: 60_000, interval: 50 };

/** Holds no setting, so that the server reads them all from its .env file. */
const SHELL_ENVIRONMENT = {
  PATH: process.env.PATH,
  HOME: process.env.HOME,
  npm_config_update_notifier: 'false',
};

/** Copies the tracked files, without dev/ and test/, and links the installed packages. */
export async function copyReleaseFiles(directory: string) {
  const gitArguments = ['ls-files', '-z', '--', ':!dev', ':!test'];
  const { stdout } = await promisify(execFile)('git', gitArguments, { cwd: PROJECT_DIRECTORY });
  for (const path of stdout.split('\0').filter(Boolean)) {
    await cp(join(PROJECT_DIRECTORY, path), join(directory, path));
  }
  for (const workspace of ['.', 'contract', 'office', 'server']) {
    const target = join(PROJECT_DIRECTORY, workspace, 'node_modules');
    if (existsSync(target)) await symlink(target, join(directory, workspace, 'node_modules'));
  }
}

export function runNpm(directory: string, ...npmArguments: string[]) {
  return promisify(execFile)('npm', npmArguments, { cwd: directory, env: SHELL_ENVIRONMENT });
}

/** Copies .env.example to .env, filling in its empty values and its two ports from `settings`. */
export async function writeEnvironmentFile(directory: string, settings: Record<string, string>) {
  const example = await readFile(join(directory, '.env.example'), 'utf8');
  const formatSetting = (_line: string, name: string) => `${name}=${settings[name] ?? ''}`;
  const content = example
    .replace(/^(\w+)=$/gm, formatSetting)
    .replace(/^# (PORT|CLAMD_PORT)=.*$/gm, formatSetting);
  await writeFile(join(directory, '.env'), content);
}

/** Runs `npm start` on an empty database, with the mail server and the scanner of `stack`. */
export async function startDeployment(directory: string, stack: TestStack) {
  // The server's process reads the system's time.
  stack.clock.setTime(new Date());
  const database = await createScratchDatabase();
  onTestFinished(database.drop);
  const port = String(await findFreePort());
  const url = `http://${LOOPBACK}:${port}`;
  const gateway = await startGatewayStandIn({
    host: LOOPBACK,
    apiKey: stack.environment.GATEWAY_API_KEY,
    webhookUrl: url + WEBHOOK_PATH,
    webhookSecret: stack.environment.GATEWAY_WEBHOOK_SECRET,
    clock: stack.clock,
  });
  onTestFinished(gateway.stop);
  await writeEnvironmentFile(directory, {
    ...stack.environment,
    DATABASE_URL: database.url,
    GATEWAY_URL: gateway.url,
    PUBLIC_URL: url,
    PORT: port,
  });

  // A process group of its own, so that a failed test can also end npm's child.
  const npm = spawn('npm', ['start'], {
    cwd: directory,
    env: SHELL_ENVIRONMENT,
    detached: true,
    stdio: ['ignore', 'pipe', 'inherit'],
  });
  npm.stdout.resume();
  const exit = once(npm, 'exit');
  onTestFinished(() => {
    if (!npm.stdout.readableEnded) process.kill(-npm.pid, 'SIGKILL');
  });
  await vi.waitFor(() => fetch(`${url}/ready`), POLL_OPTIONS);

  return {
    url,
    gateway,
    /** Sends SIGTERM to npm alone, as a process manager does. Returns its exit code. */
    async stop() {
      npm.kill('SIGTERM');
      const [exitCode] = await exit;
      return exitCode;
    },
  };
}
