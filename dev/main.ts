import { spawn } from 'node:child_process';
import { mkdir } from 'node:fs/promises';
import { fileURLToPath } from 'node:url';
import closeWithGrace from 'close-with-grace';
import { migrateDatabase } from '../server/src/database/migrate';
import { startWorker } from '../server/src/jobs/worker';
import { OFFICE_DIRECTORY } from '../server/src/paths';
import { startConsolePage } from './console-page';
import { LOOPBACK } from './listen';
import { ensureDevDatabase } from './postgres';
import { printSampleLogins, seedDatabase } from './seed';
import { startStack } from './stack';

const PORTS = { api: 4000, console: 4001, gateway: 4002, mail: 4003, scanner: 4004, preview: 8081 };
const SCAN_DELAY_MS = 8000;

// The server expects this directory at start. Vite fills it a moment later.
await mkdir(OFFICE_DIRECTORY, { recursive: true });
const stack = await startStack({
  databaseUrl: await ensureDevDatabase(),
  host: process.env.DEV_HOST,
  ports: PORTS,
  environment: {
    LOG_LEVEL: 'warn',
    CORS_ORIGINS: `http://localhost:${PORTS.preview},http://${LOOPBACK}:${PORTS.preview}`,
    APP_MINIMUM_VERSION: process.env.APP_MINIMUM_VERSION ?? '',
    APP_LATEST_VERSION: process.env.APP_LATEST_VERSION ?? '',
  },
});
const { dependencies } = stack;
await migrateDatabase(dependencies.pool, dependencies.logger);
if (!(await dependencies.db.selectFrom('pfas').select('id').executeTakeFirst())) {
  console.log('Creating the sample data…');
  await seedDatabase(stack);
}
stack.scanner.delayMs = SCAN_DELAY_MS;
const worker = await startWorker(dependencies);
const consolePage = await startConsolePage(stack, PORTS.console);

const bundlers = [
  { directory: '../office', command: 'vite', args: ['build', '--watch', '--logLevel', 'error'] },
  {
    directory: 'preview',
    command: 'expo',
    args: ['start', '--localhost', '--port', String(PORTS.preview)],
  },
].map(({ directory, command, args }) =>
  spawn(command, args, {
    cwd: fileURLToPath(new URL(directory, import.meta.url)),
    env: {
      ...process.env,
      EXPO_OFFLINE: '1',
      EXPO_NO_TELEMETRY: '1',
      EXPO_PUBLIC_API_URL: stack.apiUrl,
    },
    stdio: ['ignore', 'ignore', 'inherit'],
    shell: process.platform === 'win32',
  }),
);

console.log(`
Rumbu is running.

  App preview      http://localhost:${PORTS.preview}  (the first load bundles for about a minute)
  Back office      ${stack.apiUrl}/office/
  Inbox and faults http://${LOOPBACK}:${PORTS.console}  (sign-in codes arrive here)
  API              ${stack.apiUrl}
`);
await printSampleLogins();

closeWithGrace(async ({ err }) => {
  if (err) console.error(err);
  for (const bundler of bundlers) bundler.kill();
  await Promise.all([worker.stop(), consolePage.close()]);
  await stack.stop();
});
