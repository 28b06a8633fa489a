import { authApi } from '@rumbu/contract/api/auth';
import { expect } from 'vitest';
import { createSampleUser, SAMPLE_PASSWORD } from '../../dev/factories/users';
import { startPasswordReset } from '../../server/src/auth/invitations';
import { getUser } from '../../server/src/auth/user-lookup';
import { runInTransaction } from '../../server/src/dependencies';
import { test } from '../support/api-test';
import {
  callSignedOut,
  NEW_PASSWORD,
  openSession,
  requestCode,
  requestSignInCode,
  unlockByPin,
} from '../support/sign-in';

const requestPasswordCode = (stack, { email }) =>
  requestCode(stack, authApi.requestPasswordCode, { email });
const setPassword = (stack, attempt) =>
  callSignedOut(stack, authApi.setPassword, { ...attempt, password: NEW_PASSWORD });
const resetPassword = async (stack, user) =>
  setPassword(stack, await requestPasswordCode(stack, user));
const changePassword = (stack, user, currentPassword) =>
  stack.createClient(user)(authApi.changePassword, {
    body: { currentPassword, newPassword: NEW_PASSWORD },
  });

async function createResetAgent(stack) {
  const agent = await createSampleUser(stack.dependencies, 'agent');
  await runInTransaction(stack.dependencies, (scope) => startPasswordReset(scope, agent.id));
  return agent;
}

test('a reset replaces the password', async ({ stack }) => {
  const member = await createSampleUser(stack.dependencies, 'member');
  await resetPassword(stack, member);
  await expect(requestSignInCode(stack, member)).rejects.toThrow('Wrong email or password.');
  await expect(requestSignInCode(stack, member, NEW_PASSWORD)).resolves.toHaveProperty(
    'challengeToken',
  );
});

test('a reset ends the other sessions', async ({ stack }) => {
  const session = await openSession(stack, await createSampleUser(stack.dependencies, 'member'));
  await resetPassword(stack, session.user);
  await expect(unlockByPin(stack, session)).rejects.toMatchObject({ code: 'session_ended' });
});

test('a reset holds withdrawals and emails the member', async ({ stack }) => {
  const member = await createSampleUser(stack.dependencies, 'member');
  await resetPassword(stack, member);
  await stack.runJobs();
  expect(stack.listMailTo(member.email).at(-1).text).toContain(
    'withdrawals are on hold for 24 hours',
  );
});

test('an unknown email gets the usual reply and no mail', async ({ stack }) => {
  const { challengeToken } = await requestPasswordCode(stack, { email: 'nobody@example.com' });
  expect(challengeToken).toHaveLength(43);
  expect(stack.listMailTo('nobody@example.com')).toEqual([]);
});

test('a reset code does not sign in without a new password', async ({ stack }) => {
  const attempt = await requestPasswordCode(
    stack,
    await createSampleUser(stack.dependencies, 'member'),
  );
  await expect(callSignedOut(stack, authApi.verifyCode, attempt)).rejects.toMatchObject({
    code: 'challenge_ended',
  });
});

test('activation holds no withdrawals', async ({ stack }) => {
  const member = await createSampleUser(stack.dependencies, 'member', { passwordHash: null });
  await resetPassword(stack, member);
  expect((await getUser(stack.db, member.id)).withdrawalsHeldUntil).toBeNull();
});

test('a code stops working when the email is corrected', async ({ stack }) => {
  const member = await createSampleUser(stack.dependencies, 'member', { passwordHash: null });
  const attempt = await requestPasswordCode(stack, member);
  await stack.db
    .updateTable('users')
    .set({ email: 'corrected@example.com' })
    .where('id', '=', member.id)
    .execute();
  await expect(setPassword(stack, attempt)).rejects.toMatchObject({ code: 'challenge_ended' });
});

test('an agent gets no code unless an administrator started the reset', async ({ stack }) => {
  const agent = await createSampleUser(stack.dependencies, 'agent');
  await requestPasswordCode(stack, agent);
  expect(stack.listMailTo(agent.email)).toMatchObject([{ subject: 'About your Rumbu password' }]);
});

test("an administrator's reset disables the old password", async ({ stack }) => {
  const agent = await createResetAgent(stack);
  await expect(requestSignInCode(stack, agent)).rejects.toThrow('Wrong email or password.');
});

test("an administrator's reset can be used once", async ({ stack }) => {
  const agent = await createResetAgent(stack);
  await resetPassword(stack, agent);
  await requestPasswordCode(stack, agent);
  expect(stack.listMailTo(agent.email).at(-1).subject).toBe('About your Rumbu password');
});

test('changing the password takes the current one', async ({ stack }) => {
  const member = await createSampleUser(stack.dependencies, 'member');
  await expect(changePassword(stack, member, 'not the password')).rejects.toMatchObject({
    status: 400,
    code: 'wrong_password',
  });
});

test('changing the password cancels a sign-in that the old one started', async ({ stack }) => {
  const member = await createSampleUser(stack.dependencies, 'member');
  const attempt = await requestSignInCode(stack, member);
  await changePassword(stack, member, SAMPLE_PASSWORD);
  await expect(callSignedOut(stack, authApi.verifyCode, attempt)).rejects.toMatchObject({
    code: 'challenge_ended',
  });
});
