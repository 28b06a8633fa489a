import { authApi } from '@rumbu/contract/api/auth';
import { expect, onTestFinished, vi } from 'vitest';
import { createSampleUser, SAMPLE_PIN } from '../../dev/factories/users';
import { test } from '../support/api-test';
import { createSignedInDevice, signInToApp } from '../support/session-device';

test('concurrent requests with an expired token share one refresh', async ({ stack }) => {
  const { device, app } = await createSignedInDevice(stack, 'member');
  stack.clock.advanceBy({ minutes: 11 });
  await Promise.all(Array.from({ length: 5 }, () => app.callApi(authApi.listDevices)));
  expect(device.network.sentPaths.filter((path) => path === '/auth/refresh')).toHaveLength(1);
});

test('an active user who sends no request keeps the session', async ({ stack }) => {
  const { app } = await createSignedInDevice(stack, 'member');
  onTestFinished(() => void vi.useRealTimers());
  for (let elapsedMinutes = 0; elapsedMinutes < 30; elapsedMinutes += 1) {
    vi.setSystemTime(Date.now() + 60_000);
    await app.renewAgingToken();
  }
  expect((await app.callApi(authApi.listDevices)).items).toHaveLength(1);
});

test('a session that the server will not renew locks the app', async ({ stack }) => {
  const { app } = await createSignedInDevice(stack, 'member');
  stack.clock.advanceBy({ minutes: 16 });
  await expect(app.callApi(authApi.listDevices)).rejects.toMatchObject({ kind: 'unauthorized' });
  expect(app.getState().lockReason).toBe('expired');
});

test('a locked app sends no authenticated request', async ({ stack }) => {
  const { device, app } = await createSignedInDevice(stack, 'member');
  await app.lockApp();
  await expect(app.callApi(authApi.listDevices)).rejects.toMatchObject({ kind: 'unauthorized' });
  expect(device.network.sentPaths).toEqual(['/auth/lock']);
});

test('a lost unlock reply and a restart sign nobody out', async ({ stack }) => {
  const { device } = await createSignedInDevice(stack, 'member');
  device.network.dropsReplies = true;
  await expect((await device.launchApp()).unlockWithPin(SAMPLE_PIN)).rejects.toThrow('No internet');
  device.network.dropsReplies = false;
  const app = await device.launchApp();
  await app.unlockWithPin(SAMPLE_PIN);
  expect(app.getState().lockReason).toBeNull();
});

test("a slow request is never repeated with the next user's token", async ({ stack }) => {
  const { device, app } = await createSignedInDevice(stack, 'member');
  const nextUser = await createSampleUser(stack.dependencies, 'member');
  device.network.beforeSend = async (path) => {
    if (path !== authApi.listDevices.path) return;
    stack.clock.advanceBy({ minutes: 11 });
    await app.signOut();
    await signInToApp(stack, app, nextUser);
  };
  await expect(app.callApi(authApi.listDevices)).rejects.toMatchObject({ kind: 'unauthorized' });
  expect(app.getState()).toMatchObject({
    current: { user: { id: nextUser.id } },
    lockReason: null,
  });
});

test('secrets that outlive a reinstall are erased', async ({ stack }) => {
  const { device, app } = await createSignedInDevice(stack, 'member');
  await app.enableBiometrics();
  await device.storage.multiRemove(await device.storage.getAllKeys());
  expect((await device.launchApp()).getState().current).toBeNull();
  expect(device.secretValues.size).toBe(0);
});

test('an unreadable secure store leads to Sign in', async ({ stack }) => {
  const { device } = await createSignedInDevice(stack, 'member');
  device.secrets.getSecret = () => Promise.reject(new Error('Could not decrypt the value'));
  expect((await device.launchApp()).getState()).toMatchObject({ isRestored: true, current: null });
});

test('a cancelled biometric prompt leaves the app locked', async ({ stack }) => {
  const { device, app } = await createSignedInDevice(stack, 'member');
  await app.enableBiometrics();
  await app.lockApp();
  device.biometrics.readSecret = () => Promise.reject(new Error('Prompt was cancelled'));
  await app.unlockWithBiometrics();
  expect(app.getState().lockReason).toBe('idle');
});

test('changed biometrics are turned off', async ({ stack }) => {
  const { device, app } = await createSignedInDevice(stack, 'member');
  await app.enableBiometrics();
  await app.lockApp();
  await device.biometrics.deleteSecret();
  await expect(app.unlockWithBiometrics()).rejects.toThrow('Use your PIN');
  expect(app.getState()).toMatchObject({ lockReason: 'idle', current: { deviceSecretHash: null } });
});
