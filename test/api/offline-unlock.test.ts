import { authApi } from '@rumbu/contract/api/auth';
import { addDays } from 'date-fns';
import { expect, onTestFinished, vi } from 'vitest';
import { getCachePrefix, getQueuePrefix } from '@/offline/agent/storage-keys';
import { SAMPLE_PIN } from '../../dev/factories/users';
import { endUserSessions } from '../../server/src/auth/sessions';
import { test } from '../support/api-test';
import { createSignedInDevice } from '../support/session-device';
import { collectFailures, NEW_PIN, WRONG_PIN } from '../support/sign-in';

function launchOffline(device) {
  device.network.isOffline = true;
  return device.launchApp();
}

async function unlockAgentOffline(stack) {
  const { user, device } = await createSignedInDevice(stack, 'agent');
  const app = await launchOffline(device);
  await app.unlockWithPin(SAMPLE_PIN);
  return { user, device, app };
}

test('a member cannot unlock offline', async ({ stack }) => {
  const app = await launchOffline((await createSignedInDevice(stack, 'member')).device);
  await expect(app.unlockWithPin(SAMPLE_PIN)).rejects.toThrow('No internet connection');
});

test('after an offline unlock, requests go out with no second prompt', async ({ stack }) => {
  const { device, app } = await unlockAgentOffline(stack);
  stack.clock.advanceBy({ hours: 8 });
  device.network.isOffline = false;
  await app.callApi(authApi.listDevices);
  expect(app.getState()).toMatchObject({ lockReason: null, offlineProof: null });
});

test('an agent unlocks offline with biometrics', async ({ stack }) => {
  const { device, app: firstApp } = await createSignedInDevice(stack, 'agent');
  await firstApp.enableBiometrics();
  const app = await launchOffline(device);
  await app.unlockWithBiometrics();
  expect(app.getState().lockReason).toBeNull();
});

test('the PIN itself is never stored', async ({ stack }) => {
  const { device } = await unlockAgentOffline(stack);
  expect([...device.secretValues.values()].join()).not.toContain(`"${SAMPLE_PIN}"`);
});

test('locking discards the offline proof', async ({ stack }) => {
  const { app } = await unlockAgentOffline(stack);
  await app.lockApp();
  expect(app.getState().offlineProof).toBeNull();
});

test('a revoked device is signed out when it reconnects', async ({ stack }) => {
  const { user, device, app } = await unlockAgentOffline(stack);
  await endUserSessions(stack.dependencies, user.id);
  device.network.isOffline = false;
  await app.renewAgingToken();
  expect(app.getState().current).toBeNull();
});

test('an expired session does not unlock offline', async ({ stack }) => {
  const app = await launchOffline((await createSignedInDevice(stack, 'agent')).device);
  onTestFinished(() => void vi.useRealTimers());
  vi.setSystemTime(addDays(new Date(), 31));
  await expect(app.unlockWithPin(SAMPLE_PIN)).rejects.toThrow('Your session has expired.');
});

test('online and offline wrong PINs share one count across a restart', async ({ stack }) => {
  const { device } = await createSignedInDevice(stack, 'agent');
  const onlineApp = await device.launchApp();
  await collectFailures(4, () => onlineApp.unlockWithPin(WRONG_PIN));
  const offlineApp = await launchOffline(device);
  await expect(offlineApp.unlockWithPin(WRONG_PIN)).rejects.toThrow('Too many wrong PINs.');
  expect((await device.launchApp()).getState().current).toBeNull();
});

test('a lockout deletes the member cache and keeps the queue', async ({ stack }) => {
  const { user, device } = await createSignedInDevice(stack, 'agent');
  const queueKey = `${getQueuePrefix(user.id)}item`;
  await device.storage.setItem(queueKey, 'queued contribution');
  await device.storage.setItem(`${getCachePrefix(user.id, 'members')}item`, 'cached member');
  const app = await launchOffline(device);
  await collectFailures(5, () => app.unlockWithPin(WRONG_PIN));
  expect(await device.storage.getAllKeys()).toEqual([queueKey]);
});

test('a changed PIN replaces the old one offline', async ({ stack }) => {
  const { device, app: onlineApp } = await createSignedInDevice(stack, 'agent');
  await onlineApp.changePin({ pin: SAMPLE_PIN, newPin: NEW_PIN });
  const app = await launchOffline(device);
  await expect(app.unlockWithPin(SAMPLE_PIN)).rejects.toThrow('Wrong PIN.');
  await expect(app.unlockWithPin(NEW_PIN)).resolves.toBeUndefined();
});

test('a PIN change whose reply was lost works offline after one online unlock', async ({
  stack,
}) => {
  const { device, app } = await createSignedInDevice(stack, 'agent');
  device.network.dropsReplies = true;
  await expect(app.changePin({ pin: SAMPLE_PIN, newPin: NEW_PIN })).rejects.toThrow('No internet');
  device.network.dropsReplies = false;
  await (await device.launchApp()).unlockWithPin(NEW_PIN);
  await expect((await launchOffline(device)).unlockWithPin(NEW_PIN)).resolves.toBeUndefined();
});
