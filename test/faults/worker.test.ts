import { expect, onTestFinished, vi } from 'vitest';
import { closeDependencies, createDependencies } from '../../server/src/dependencies';
import { listSweeps, startWorker } from '../../server/src/jobs/worker';
import { queueMail } from '../../server/src/mail/queue';
import { test } from '../support/api-test';
import { startDatabaseProxy } from './processes/database-proxy';

const POLL_OPTIONS = { timeout: 30_000 };
const CRON_PAYLOAD = { _cron: { ts: '2027-03-10T10:00:00.000Z', backfilled: false } };

test.for(listSweeps())("sweep $name accepts the job runner's payload", async (sweep, { stack }) => {
  await expect(sweep.run(stack.dependencies, CRON_PAYLOAD)).resolves.toBeUndefined();
});

test('a worker that loses the database as it ends a job runs later jobs', async ({ stack }) => {
  const { settings, clock, logger } = stack.dependencies;
  const proxy = await startDatabaseProxy(settings.DATABASE_URL);
  const dependencies = createDependencies({ ...settings, DATABASE_URL: proxy.url }, clock, logger);
  vi.spyOn(dependencies.mailer, 'sendMail').mockImplementationOnce(async () => {
    proxy.isDown = true;
    proxy.cutConnections();
  });
  const worker = await startWorker(dependencies);
  onTestFinished(async () => {
    await worker.stop();
    await closeDependencies(dependencies);
    proxy.stop();
  });

  await queueMail(stack.dependencies, { to: 'first@example.com', subject: 'Hello', text: '' });
  await expect.poll(() => stack.logLines.join(), POLL_OPTIONS).toContain('failed to restart');
  proxy.isDown = false;
  await queueMail(stack.dependencies, { to: 'second@example.com', subject: 'Hello', text: '' });

  await expect.poll(() => stack.listMailTo('second@example.com'), POLL_OPTIONS).toHaveLength(1);
});
