import closeWithGrace from 'close-with-grace';
import { buildApp } from './app';
import { closeDependencies } from './dependencies';
import { startWorker } from './jobs/worker';
import { initializeProcess } from './startup';

const SHUTDOWN_TIMEOUT_MS = 25_000;

const dependencies = await initializeProcess();
const { settings, logger } = dependencies;

const worker = settings.PROCESS_ROLE === 'api' ? null : await startWorker(dependencies);
const app = settings.PROCESS_ROLE === 'worker' ? null : await buildApp(dependencies);
await app?.listen({ host: settings.HOST, port: settings.PORT });

closeWithGrace({ delay: SHUTDOWN_TIMEOUT_MS, logger: false }, async ({ err }) => {
  if (err) logger.error({ err }, 'uncaught error');
  // close() ends only the connections that are idle now. A busy one must not stay open after its reply.
  if (app) app.server.keepAliveTimeout = 1;
  await Promise.all([app?.close(), worker?.stop()]);
  await closeDependencies(dependencies);
});
