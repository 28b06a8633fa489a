import { authApi } from '@rumbu/contract/api/auth';
import { expect } from 'vitest';
import { createSampleUser } from '../../dev/factories/users';
import { createSessionLookup } from '../../server/src/auth/session-lookup';
import { test } from '../support/api-test';
import {
  callSignedOut,
  listDevices,
  openPendingSession,
  openSession,
  unlockByPin,
} from '../support/sign-in';

const LOCKED = { status: 401, code: 'unauthorized' };
const ENDED = { status: 401, code: 'session_ended' };

const refreshTokens = (stack, { refreshToken }) =>
  callSignedOut(stack, authApi.refresh, { refreshToken });
const openMemberSession = async (stack) =>
  openSession(stack, await createSampleUser(stack.dependencies, 'member'));
const createDeviceSecret = (stack, { accessToken }) =>
  stack.createClient()(authApi.createDeviceSecret, { accessToken });
const unlockByProof = (stack, { refreshToken }, proof) =>
  callSignedOut(stack, authApi.unlock, { refreshToken, proof });

test('a session gets no access token before its PIN step', async ({ stack }) => {
  const pending = await openPendingSession(
    stack,
    await createSampleUser(stack.dependencies, 'member'),
  );
  await expect(refreshTokens(stack, pending)).rejects.toMatchObject(LOCKED);
});

test('an access token expires after ten minutes', async ({ stack }) => {
  const session = await openMemberSession(stack);
  stack.clock.advanceBy({ minutes: 10 });
  await expect(listDevices(stack, session)).rejects.toMatchObject(LOCKED);
});

test('a refresh whose reply was lost can be repeated', async ({ stack }) => {
  const session = await openMemberSession(stack);
  await refreshTokens(stack, session);
  const renewed = await refreshTokens(stack, session);
  expect((await listDevices(stack, renewed)).currentSessionId).toBe(session.sessionId);
});

test('a delayed duplicate of a refresh leaves the new refresh token valid', async ({ stack }) => {
  const session = await openMemberSession(stack);
  const renewed = await refreshTokens(stack, session);
  await refreshTokens(stack, session);
  await expect(refreshTokens(stack, renewed)).resolves.toHaveProperty('accessToken');
});

test('a refresh token stops working once its successor is used', async ({ stack }) => {
  const session = await openMemberSession(stack);
  await refreshTokens(stack, await refreshTokens(stack, session));
  await expect(refreshTokens(stack, session)).rejects.toMatchObject(ENDED);
});

test('a session that was inactive for 15 minutes is not renewed', async ({ stack }) => {
  const session = await openMemberSession(stack);
  stack.clock.advanceBy({ minutes: 15 });
  await expect(refreshTokens(stack, session)).rejects.toMatchObject(LOCKED);
});

test('a request counts as activity', async ({ stack }) => {
  const session = await openMemberSession(stack);
  stack.clock.advanceBy({ minutes: 8 });
  await listDevices(stack, session);
  stack.clock.advanceBy({ minutes: 8 });
  await expect(refreshTokens(stack, session)).resolves.toHaveProperty('accessToken');
});

test('locking revokes the access token and its renewal', async ({ stack }) => {
  const session = await openMemberSession(stack);
  await callSignedOut(stack, authApi.lock, session);
  await expect(listDevices(stack, session)).rejects.toMatchObject(LOCKED);
  await expect(refreshTokens(stack, session)).rejects.toMatchObject(LOCKED);
});

test('a delayed lock does not undo a later unlock', async ({ stack }) => {
  const session = await openMemberSession(stack);
  const unlocked = await unlockByPin(stack, session);
  await callSignedOut(stack, authApi.lock, session);
  expect((await listDevices(stack, unlocked)).currentSessionId).toBe(session.sessionId);
});

test('a session ends 30 days after its sign-in', async ({ stack }) => {
  const session = await openMemberSession(stack);
  stack.clock.advanceBy({ days: 29 });
  const unlocked = await unlockByPin(stack, session);
  stack.clock.advanceBy({ days: 1 });
  await expect(unlockByPin(stack, unlocked)).rejects.toMatchObject(ENDED);
});

test('signing out ends the session', async ({ stack }) => {
  const session = await openMemberSession(stack);
  await callSignedOut(stack, authApi.signOut, session);
  await expect(unlockByPin(stack, session)).rejects.toMatchObject(ENDED);
});

test('a device secret unlocks its session', async ({ stack }) => {
  const session = await openMemberSession(stack);
  const proof = await createDeviceSecret(stack, session);
  stack.clock.advanceBy({ days: 1 });
  expect((await unlockByProof(stack, session, proof)).sessionId).toBe(session.sessionId);
});

test('a device secret does not replace the PIN step of a new sign-in', async ({ stack }) => {
  const session = await openMemberSession(stack);
  const proof = await createDeviceSecret(stack, session);
  const pending = await openPendingSession(stack, session.user);
  await expect(unlockByProof(stack, pending, proof)).rejects.toMatchObject({
    code: 'wrong_device_secret',
  });
});

test('a revoked device is signed out', async ({ stack }) => {
  const session = await openMemberSession(stack);
  await stack.createClient(session.user)(authApi.revokeDevice, {
    params: { sessionId: session.sessionId },
  });
  await expect(unlockByPin(stack, session)).rejects.toMatchObject(ENDED);
});

test('revoking the other devices keeps this one', async ({ stack }) => {
  const { user } = await openMemberSession(stack);
  const session = await openSession(stack, user, 'Itel A70');
  await stack.createClient()(authApi.revokeOtherDevices, { accessToken: session.accessToken });
  expect((await listDevices(stack, session)).items).toMatchObject([{ deviceName: 'Itel A70' }]);
});

test("a member cannot revoke another member's device", async ({ stack }) => {
  const { sessionId } = await openMemberSession(stack);
  const callApi = stack.createClient(await createSampleUser(stack.dependencies, 'member'));
  await expect(callApi(authApi.revokeDevice, { params: { sessionId } })).rejects.toMatchObject({
    status: 404,
  });
});

test('tokens looked up together each find their own session', async ({ stack }) => {
  const [first, second] = [await openMemberSession(stack), await openMemberSession(stack)];
  const tokens = [second.accessToken, 'unknown', first.accessToken, second.accessToken];
  const sessions = await Promise.all(tokens.map(createSessionLookup(stack.dependencies)));
  expect(sessions.map((session) => session?.sessionId)).toEqual([
    second.sessionId,
    undefined,
    first.sessionId,
    second.sessionId,
  ]);
});
