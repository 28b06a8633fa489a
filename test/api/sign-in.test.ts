import { authApi } from '@rumbu/contract/api/auth';
import { expect, onTestFinished } from 'vitest';
import { createSampleUser, SAMPLE_PASSWORD } from '../../dev/factories/users';
import { test } from '../support/api-test';
import {
  callSignedOut,
  collectFailures,
  createWrongCode,
  listDevices,
  openSession,
  readLatestCode,
  requestSignInCode,
} from '../support/sign-in';
import { startTestStack } from '../support/stack';

const sendLogin = (stack, email, password = SAMPLE_PASSWORD) =>
  callSignedOut(stack, authApi.login, { email, password });
const verifyCode = (stack, attempt) => callSignedOut(stack, authApi.verifyCode, attempt);
const resendCode = (stack, attempt) => callSignedOut(stack, authApi.resendCode, attempt);

async function startAttempt(stack) {
  const user = await createSampleUser(stack.dependencies, 'member');
  return { user, attempt: await requestSignInCode(stack, user) };
}

test('a password, a code and the PIN open a session', async ({ stack }) => {
  const user = await createSampleUser(stack.dependencies, 'member');
  const session = await openSession(stack, user);
  expect(session.user).toMatchObject({ id: user.id, role: 'member', fullName: 'Ada Okafor' });
  expect((await listDevices(stack, session)).currentSessionId).toBe(session.sessionId);
});

test('a wrong password and an unknown email get the same reply', async ({ stack }) => {
  const user = await createSampleUser(stack.dependencies, 'member');
  const expected = { status: 400, code: 'wrong_credentials', message: 'Wrong email or password.' };
  await expect(sendLogin(stack, user.email, 'not the password')).rejects.toMatchObject(expected);
  await expect(sendLogin(stack, 'nobody@example.com')).rejects.toMatchObject(expected);
});

test('staff cannot sign in to the app', async ({ stack }) => {
  const { email } = await createSampleUser(stack.dependencies, 'administrator');
  await expect(sendLogin(stack, email)).rejects.toMatchObject({ code: 'wrong_credentials' });
});

test('a suspended user is told so', async ({ stack }) => {
  const { id, email } = await createSampleUser(stack.dependencies, 'agent');
  await stack.db.updateTable('users').set({ status: 'suspended' }).where('id', '=', id).execute();
  await expect(sendLogin(stack, email)).rejects.toThrow('This account is suspended.');
});

test('a code expires after five minutes', async ({ stack }) => {
  const { attempt } = await startAttempt(stack);
  stack.clock.advanceBy({ minutes: 5, seconds: 1 });
  await expect(verifyCode(stack, attempt)).rejects.toMatchObject({
    fields: { code: 'Code expired' },
  });
});

test('a code works once, also when it is sent concurrently', async ({ stack }) => {
  const { attempt } = await startAttempt(stack);
  const results = await Promise.allSettled(
    Array.from({ length: 10 }, () => verifyCode(stack, attempt)),
  );
  expect(results.filter(({ status }) => status === 'fulfilled')).toHaveLength(1);
});

test('only five of many concurrent guesses are checked', async ({ stack }) => {
  const { attempt } = await startAttempt(stack);
  const wrongAttempt = { ...attempt, code: createWrongCode(attempt.code) };
  const errorCodes = await Promise.all(
    Array.from({ length: 20 }, () => verifyCode(stack, wrongAttempt).catch(({ code }) => code)),
  );
  expect(errorCodes.filter((code) => code === 'wrong_code')).toHaveLength(5);
  await expect(verifyCode(stack, attempt)).rejects.toMatchObject({ code: 'code_exhausted' });
});

test('a resend within a minute is refused', async ({ stack }) => {
  const { attempt } = await startAttempt(stack);
  await expect(resendCode(stack, attempt)).rejects.toMatchObject({ status: 429 });
});

test('a resend cancels the previous code', async ({ stack }) => {
  const { attempt } = await startAttempt(stack);
  stack.clock.advanceBy({ seconds: 60 });
  await resendCode(stack, attempt);
  await expect(verifyCode(stack, attempt)).rejects.toMatchObject({ code: 'wrong_code' });
});

test('an expired code can be replaced without the password', async ({ stack }) => {
  const { user, attempt } = await startAttempt(stack);
  stack.clock.advanceBy({ minutes: 20 });
  await resendCode(stack, attempt);
  const code = await readLatestCode(stack, user.email);
  await expect(verifyCode(stack, { ...attempt, code })).resolves.toMatchObject({ hasPin: true });
});

test('an account takes ten password attempts in 15 minutes', async ({ stack }) => {
  const { email } = await createSampleUser(stack.dependencies, 'member');
  await collectFailures(10, () => sendLogin(stack, email, 'not the password'));
  await expect(sendLogin(stack, email)).rejects.toMatchObject({ status: 429 });
  stack.clock.advanceBy({ minutes: 15 });
  await expect(sendLogin(stack, email)).resolves.toHaveProperty('challengeToken');
});

test('an address is limited across accounts', async () => {
  const stack = await startTestStack({ AUTH_ATTEMPTS_PER_ADDRESS: '2' });
  onTestFinished(stack.stop);
  await collectFailures(2, () => sendLogin(stack, 'first@example.com'));
  await expect(sendLogin(stack, 'second@example.com')).rejects.toMatchObject({ status: 429 });
});

test('the log holds no email, password or token', async ({ stack }) => {
  const user = await createSampleUser(stack.dependencies, 'member');
  const { accessToken, refreshToken } = await openSession(stack, user);
  const log = stack.logLines.join('');
  const secrets = [user.email, SAMPLE_PASSWORD, accessToken, refreshToken];
  expect(secrets.filter((secret) => log.includes(secret))).toEqual([]);
});

test('the sweep deletes expired attempts and sessions', async ({ stack }) => {
  const user = await createSampleUser(stack.dependencies, 'member');
  await openSession(stack, user);
  stack.clock.advanceBy({ days: 31 });
  await stack.runSweeps();
  const listRows = (table) =>
    stack.db.selectFrom(table).selectAll().where('userId', '=', user.id).execute();
  expect([await listRows('challenges'), await listRows('sessions')]).toEqual([[], []]);
});
