import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { rm } from 'node:fs/promises';
import { Agent, request as createRequest } from 'node:http';
import { accountsApi } from '@rumbu/contract/api/accounts';
import { kycApi } from '@rumbu/contract/api/kyc';
import { paymentsApi } from '@rumbu/contract/api/payments';
import { staffUsersApi } from '@rumbu/contract/staff/users';
import { afterAll, beforeAll, describe, expect } from 'vitest';
import { buildKycSubmission } from '../../dev/factories/kyc';
import { buildNewPayment, submitHostedPage } from '../../dev/factories/payments';
import { findServerUrl, runStatement } from '../../dev/postgres';
import { test } from '../support/api-test';
import { createScratchDatabase } from '../support/database';
import { startServerProcess } from '../support/server-process';
import {
  copyReleaseFiles,
  POLL_OPTIONS,
  runNpm,
  startDeployment,
  writeEnvironmentFile,
} from './deployment';
import { activateAdministrator, addReferenceData, registerMember } from './first-start';
import { BUILD_TIMEOUT_MS, createScratchDirectory } from './support';

/** The status of a GET of `url`, or null when nothing listens there. */
function fetchStatus(url: string) {
  return fetch(url).then(
    ({ status }) => status,
    () => null,
  );
}

describe('the server, built without dev/ and test/,', { timeout: 180_000 }, () => {
  let directory: string;
  beforeAll(async () => {
    directory = await createScratchDirectory();
    await copyReleaseFiles(directory);
    await runNpm(directory, 'run', 'build');
  }, BUILD_TIMEOUT_MS);
  afterAll(() => rm(directory, { recursive: true }));

  test("goes from an empty database to a first member's contribution", async ({ stack }) => {
    const { url, gateway } = await startDeployment(directory, stack);
    await runNpm(
      directory,
      'run',
      'invite-administrator',
      '--',
      'funke@example.com',
      'Funke',
      'Adeyemi',
    );
    const listInvitations = () => stack.listMailTo('funke@example.com');
    await expect.poll(listInvitations, POLL_OPTIONS).toHaveLength(1);
    const [activationUrl] = /http\S+/.exec(listInvitations()[0].text);
    expect(await fetchStatus(activationUrl)).toBe(200);
    const callOffice = await activateAdministrator(stack, url, 'funke@example.com');
    const pfaId = await addReferenceData(stack, callOffice);
    await callOffice(staffUsersApi.inviteUser, {
      body: { role: 'administrator', fullName: 'Musa Danjuma', email: 'musa@example.com' },
    });

    const callApi = await registerMember(stack, url, 'ada@example.com');
    await callApi(kycApi.submitKyc, { body: await buildKycSubmission(callApi, { pfaId }) });
    const getAccount = async () => (await callApi(accountsApi.listAccounts)).accounts[0];
    const body = buildNewPayment({ accountId: (await getAccount()).id });
    await submitHostedPage(
      await callApi(paymentsApi.createPayment, { idempotencyKey: randomUUID(), body }),
    );
    await gateway.waitForWebhooks();

    expect(await getAccount()).toMatchObject({ balance: '10000.00', totalValue: '10000.00' });
  });

  test('names a missing setting and does not start', async ({ stack }) => {
    await writeEnvironmentFile(directory, { ...stack.environment, SMTP_URL: '' });
    await expect(runNpm(directory, 'start', '--silent')).rejects.toMatchObject({
      code: 1,
      stdout: '',
      stderr: 'Rumbu cannot start. Correct these settings:\nSMTP_URL is missing\n',
    });
  });

  test('is healthy but not ready while its database is down', async ({ stack, onTestFinished }) => {
    const database = await createScratchDatabase(process.env.TEST_TEMPLATE_DATABASE);
    const server = await startServerProcess(
      { ...stack.environment, DATABASE_URL: database.url },
      directory,
    );
    onTestFinished(() => server.stop('SIGKILL').then(database.drop));
    const serverUrl = await findServerUrl();
    const probeServer = async () => ({
      health: await fetchStatus(`${server.url}/health`),
      ready: await fetchStatus(`${server.url}/ready`),
    });

    await runStatement(serverUrl, `alter database ${database.name} allow_connections false`);
    await runStatement(
      serverUrl,
      `select pg_terminate_backend(pid, 5000) from pg_stat_activity
       where datname = '${database.name}' and usename = current_user`,
    );
    expect(await probeServer()).toEqual({ health: 200, ready: 503 });

    await runStatement(serverUrl, `alter database ${database.name} allow_connections true`);
    await expect.poll(probeServer, POLL_OPTIONS).toEqual({ health: 200, ready: 200 });
  });

  test('finishes a request in flight and exits 0 when `npm start` gets SIGTERM', async ({
    stack,
  }) => {
    const { url, stop } = await startDeployment(directory, stack);
    // Like a proxy, this client keeps its connection open after the reply.
    const request = createRequest(`${url}/auth/password/code`, {
      method: 'POST',
      agent: new Agent({ keepAlive: true }),
      headers: { 'content-type': 'application/json', expect: '100-continue' },
    });
    await once(request, 'continue');

    const exitCode = stop();
    await expect.poll(() => fetchStatus(`${url}/health`), POLL_OPTIONS).toBeNull();
    const [response] = await once(request.end('{"email":"ada@example.com"}'), 'response');
    response.resume();

    expect({ status: response.statusCode, exitCode: await exitCode }).toEqual({
      status: 200,
      exitCode: 0,
    });
  });
});
