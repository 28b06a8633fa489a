import { staffAuthApi } from '@rumbu/contract/staff/auth';
import { staffUsersApi } from '@rumbu/contract/staff/users';
import { expect } from 'vitest';
import { createSampleUser, SAMPLE_PASSWORD } from '../../dev/factories/users';
import { runInTransaction } from '../../server/src/dependencies';
import { provisionAdministrator } from '../../server/src/staff/provisioning';
import { suspendUser } from '../../server/src/staff/users';
import { test } from '../support/api-test';

const body = { reason: 'Left the company' };

async function createAdministrator(stack) {
  const user = await createSampleUser(stack.dependencies, 'administrator');
  const callApi = stack.createClient(user);
  return {
    ...user,
    callApi,
    params: { userId: user.id },
    submitPassword: () =>
      callApi(staffAuthApi.login, { body: { email: user.email, password: SAMPLE_PASSWORD } }),
  };
}

const createTwoAdministrators = (stack) =>
  Promise.all([createAdministrator(stack), createAdministrator(stack)]);

test('the command invites an administrator by email', async ({ stack }) => {
  await provisionAdministrator(stack.dependencies, {
    email: 'first@example.com',
    fullName: 'Funke Adeyemi',
  });
  await stack.runJobs();
  expect(stack.listMailTo('first@example.com')[0].text).toContain('/office/activate');
});

test('the command resets an administrator who already exists', async ({ stack }) => {
  const { email, fullName } = await createAdministrator(stack);
  await provisionAdministrator(stack.dependencies, { email, fullName });
  await stack.runJobs();
  expect(stack.listMailTo(email)[0].text).toContain('/office/reset-password');
});

test('an email cannot be invited twice', async ({ stack }) => {
  const { callApi, email } = await createAdministrator(stack);
  await expect(
    callApi(staffUsersApi.inviteUser, {
      body: { role: 'administrator', fullName: 'Ada Eze', email: email.toUpperCase() },
    }),
  ).rejects.toMatchObject({ fields: { email: 'This email is already registered.' } });
});

test("suspending ends the user's session", async ({ stack }) => {
  const [actor, target] = await createTwoAdministrators(stack);
  await target.callApi(staffAuthApi.getCurrentUser);
  await actor.callApi(staffUsersApi.suspendUser, { params: target.params, body });
  await expect(target.callApi(staffAuthApi.getCurrentUser)).rejects.toMatchObject({ status: 401 });
});

test('a restored user can sign in again', async ({ stack }) => {
  const [actor, { params, submitPassword }] = await createTwoAdministrators(stack);
  await actor.callApi(staffUsersApi.suspendUser, { params, body });
  await actor.callApi(staffUsersApi.restoreUser, { params });
  expect(await submitPassword()).toHaveProperty('challengeToken');
});

test('a reset disables the old password', async ({ stack }) => {
  const [actor, { params, submitPassword }] = await createTwoAdministrators(stack);
  await actor.callApi(staffUsersApi.resetUser, { params });
  await expect(submitPassword()).rejects.toMatchObject({ status: 400 });
});

test('an administrator cannot suspend their own account', async ({ stack }) => {
  const { callApi, params } = await createAdministrator(stack);
  await expect(callApi(staffUsersApi.suspendUser, { params, body })).rejects.toMatchObject({
    code: 'own_account',
  });
});

test("a member's password cannot be reset as a staff user's", async ({ stack }) => {
  const { callApi } = await createAdministrator(stack);
  const { id: userId } = await createSampleUser(stack.dependencies, 'member');
  await expect(callApi(staffUsersApi.resetUser, { params: { userId } })).rejects.toMatchObject({
    status: 404,
  });
});

test('the last two administrators cannot suspend each other at once', async ({ stack }) => {
  await stack.db.updateTable('users').set({ status: 'suspended' }).execute();
  const [first, second] = await createTwoAdministrators(stack);
  const suspendUserAs = (actor, target) =>
    runInTransaction(stack.dependencies, (scope) =>
      suspendUser(scope, actor.id, target.id, body.reason),
    );
  const results = await Promise.allSettled([
    suspendUserAs(first, second),
    suspendUserAs(second, first),
  ]);
  expect(results.filter(({ status }) => status === 'rejected')).toMatchObject([
    { reason: { code: 'last_administrator' } },
  ]);
});
