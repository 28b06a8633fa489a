import { staffAuthApi } from '@rumbu/contract/staff/auth';
import { expect } from 'vitest';
import { createSampleUser, SAMPLE_PASSWORD } from '../../dev/factories/users';
import { test } from '../support/api-test';
import { callSignedOut, requestCode, requestSignInCode } from '../support/sign-in';

async function signInAsAdministrator(stack) {
  const { email } = await createSampleUser(stack.dependencies, 'administrator');
  const body = await requestCode(stack, staffAuthApi.login, { email, password: SAMPLE_PASSWORD });
  const response = await stack.app.inject({
    method: 'POST',
    url: staffAuthApi.verifyCode.path,
    body,
  });
  const [cookie] = response.cookies;
  const getStatus = async ({ method, path }, headers = {}) =>
    (
      await stack.app.inject({
        method,
        url: path,
        headers,
        cookies: { [cookie.name]: cookie.value },
      })
    ).statusCode;
  return { cookie, getStatus };
}

test('the session cookie is HttpOnly and SameSite=Strict', async ({ stack }) => {
  const { cookie } = await signInAsAdministrator(stack);
  expect(cookie).toMatchObject({ httpOnly: true, sameSite: 'Strict' });
});

test('a session ends after 30 idle minutes', async ({ stack }) => {
  const { getStatus } = await signInAsAdministrator(stack);
  stack.clock.advanceBy({ minutes: 30 });
  expect(await getStatus(staffAuthApi.getCurrentUser)).toBe(401);
});

test('activity extends a session to at most 12 hours', async ({ stack }) => {
  const { getStatus } = await signInAsAdministrator(stack);
  const statuses: number[] = [];
  for (let elapsedMinutes = 20; elapsedMinutes <= 12 * 60; elapsedMinutes += 20) {
    stack.clock.advanceBy({ minutes: 20 });
    statuses.push(await getStatus(staffAuthApi.getCurrentUser));
  }
  expect(statuses).toEqual([...Array(35).fill(200), 401]);
});

test('the cookie is ignored on a request from another origin', async ({ stack }) => {
  const { getStatus } = await signInAsAdministrator(stack);
  expect(await getStatus(staffAuthApi.getCurrentUser, { 'sec-fetch-site': 'same-site' })).toBe(401);
});

test('signing out ends the session on the server', async ({ stack }) => {
  const { getStatus } = await signInAsAdministrator(stack);
  await getStatus(staffAuthApi.signOut);
  expect(await getStatus(staffAuthApi.getCurrentUser)).toBe(401);
});

test("a member's code opens no cookie session, which would skip the PIN", async ({ stack }) => {
  const attempt = await requestSignInCode(
    stack,
    await createSampleUser(stack.dependencies, 'member'),
  );
  await expect(callSignedOut(stack, staffAuthApi.verifyCode, attempt)).rejects.toMatchObject({
    code: 'challenge_ended',
  });
});
