import { systemApi } from '@rumbu/contract/api/system';
import { jobsApi } from '@rumbu/contract/staff/jobs';
import { sql } from 'kysely';
import { describe, expect } from 'vitest';
import { createSampleUser } from '../../dev/factories/users';
import { createSession } from '../../server/src/auth/sessions';
import { createPool } from '../../server/src/database/connection';
import { migrateDatabase } from '../../server/src/database/migrate';
import { queueMail } from '../../server/src/mail/queue';
import { readSettings } from '../../server/src/settings';
import { test } from '../support/api-test';
import { createScratchDatabase } from '../support/database';
import { startTestStack } from '../support/stack';

describe('failed jobs', () => {
  async function createFailedMailJob(stack, to) {
    await stack.runJobs();
    stack.mail.isDown = true;
    await queueMail(stack.dependencies, { to, subject: 'Hello', text: 'Hello' });
    await stack.runJobs();
    stack.mail.isDown = false;
    const callApi = stack.createClient(await createSampleUser(stack.dependencies, 'administrator'));
    return { callApi, listJobs: () => callApi(jobsApi.listFailedJobs, { query: {} }) };
  }

  test('a failed job is listed with its error', async ({ stack }) => {
    const { listJobs } = await createFailedMailJob(stack, 'listed@example.com');
    expect(await listJobs()).toMatchObject({
      failedCount: 1,
      items: [{ name: 'sendMail', error: expect.stringContaining('451') }],
    });
  });

  test('retrying restores its attempts', async ({ stack }) => {
    const { callApi, listJobs } = await createFailedMailJob(stack, 'retried@example.com');
    await callApi(jobsApi.retryFailedJobs);
    expect((await listJobs()).items).toMatchObject([{ attemptCount: 0 }]);
  });

  test('a discarded job never runs', async ({ stack }) => {
    const { callApi, listJobs } = await createFailedMailJob(stack, 'discarded@example.com');
    const [{ id: jobId }] = (await listJobs()).items;
    await callApi(jobsApi.discardFailedJob, { params: { jobId } });
    await stack.runJobs();
    expect(stack.listMailTo('discarded@example.com')).toEqual([]);
  });

  test('a job that a killed worker held runs after 15 minutes', async ({ stack }) => {
    await queueMail(stack.dependencies, {
      to: 'held@example.com',
      subject: 'Hello',
      text: 'Hello',
    });
    await sql`
      update graphile_worker._private_jobs set locked_by = 'killed', locked_at = now() - interval '16 minutes'
    `.execute(stack.db);
    await stack.runSweeps();
    expect(stack.listMailTo('held@example.com')).toHaveLength(1);
  });
});

describe('the request rate limit', () => {
  async function listStatuses(environment, forwardedAddresses) {
    const stack = await startTestStack({ REQUESTS_PER_MINUTE: '1', ...environment });
    const statuses = [];
    for (const address of forwardedAddresses) {
      const response = await stack.app.inject({
        url: '/app/version',
        headers: { 'x-forwarded-for': address },
      });
      statuses.push(response.statusCode);
    }
    await stack.stop();
    return statuses;
  }

  test('ignores X-Forwarded-For by default', async () => {
    expect(await listStatuses({}, ['127.0.0.2', '127.0.0.3'])).toEqual([200, 429]);
  });

  test('takes the address from a proxy named in the settings', async () => {
    const addresses = ['127.0.0.2', '127.0.0.3', '127.0.0.9, 127.0.0.2'];
    expect(await listStatuses({ TRUSTED_PROXIES: '127.0.0.1' }, addresses)).toEqual([
      200, 200, 429,
    ]);
  });
});

describe('security headers', () => {
  const COMMON_HEADERS = {
    'cache-control': 'no-store',
    'cross-origin-resource-policy': 'same-origin',
    'strict-transport-security': expect.stringContaining('max-age='),
    'x-content-type-options': 'nosniff',
  };

  test.for(['/app/policy', '/home', '/unknown'])(
    'the JSON reply to %s cannot load or be framed by anything',
    async (url, { stack }) => {
      expect((await stack.app.inject({ url })).headers).toMatchObject({
        ...COMMON_HEADERS,
        'content-security-policy': "default-src 'none'; frame-ancestors 'none'",
      });
    },
  );

  test.for(['/payment-return', '/staff/commissions/2026-01/export'])(
    'the document at %s has the full set',
    async (url, { stack }) => {
      const administrator = await createSampleUser(stack.dependencies, 'administrator');
      const { accessToken } = await createSession(stack.dependencies, administrator.id, 'Browser');
      const headers = { authorization: `Bearer ${accessToken}` };
      expect((await stack.app.inject({ url, headers })).headers).toMatchObject({
        ...COMMON_HEADERS,
        'content-security-policy': expect.stringContaining("script-src 'self'"),
        'cross-origin-opener-policy': 'same-origin',
        'referrer-policy': 'no-referrer',
        'x-frame-options': 'SAMEORIGIN',
      });
    },
  );
});

test('readiness passes while the database answers', async ({ stack }) => {
  expect(await stack.createClient()(systemApi.getReadiness)).toEqual({ status: 'ok' });
});

test('processes that start together apply each migration once', async ({
  stack,
  onTestFinished,
}) => {
  const { logger } = stack.dependencies;
  const database = await createScratchDatabase();
  const pools = Array.from({ length: 3 }, () => createPool(database.url, 2, logger));
  onTestFinished(() => Promise.all(pools.map((pool) => pool.end())).then(database.drop));

  await Promise.all(pools.map((pool) => migrateDatabase(pool, logger)));

  const listMigrations = async (pool) =>
    (await pool.query('select name from kysely_migration order by name')).rows;
  expect(await listMigrations(pools[0])).toEqual(await listMigrations(stack.dependencies.pool));
});

describe('settings', () => {
  test.for([
    'DATABASE_URL',
    'DATA_ENCRYPTION_KEY',
    'SMTP_URL',
    'GATEWAY_URL',
    'GATEWAY_WEBHOOK_SECRET',
    'CLAMD_HOST',
  ])('a missing %s is named', (name, { stack }) => {
    expect(() => readSettings({ ...stack.environment, [name]: '' })).toThrow(`${name} is missing`);
  });

  test('an invalid secret is named without its value', ({ stack }) => {
    expect(() => readSettings({ ...stack.environment, DATA_ENCRYPTION_KEY: 'c2hvcnQ=' })).toThrow(
      /^DATA_ENCRYPTION_KEY is invalid: expected 32 bytes in base64$/,
    );
  });
});
