import { authApi } from '@rumbu/contract/api/auth';
import { expect } from 'vitest';
import { createSampleUser, SAMPLE_PIN } from '../../dev/factories/users';
import { getUser } from '../../server/src/auth/user-lookup';
import { test } from '../support/api-test';
import {
  callSignedOut,
  collectFailures,
  NEW_PIN,
  openPendingSession,
  openSession,
  unlockByPin,
  WRONG_PIN,
} from '../support/sign-in';

const setPin = (stack, { refreshToken }, pin) =>
  callSignedOut(stack, authApi.setPin, { refreshToken, pin });

async function createSignedInMember(stack) {
  const user = await createSampleUser(stack.dependencies, 'member');
  return { user, session: await openSession(stack, user) };
}

async function startFirstSignIn(stack) {
  const user = await createSampleUser(stack.dependencies, 'member', { hasPin: false });
  return { user, pending: await openPendingSession(stack, user) };
}

test('the fifth wrong PIN ends the session', async ({ stack }) => {
  const { session } = await createSignedInMember(stack);
  expect(await collectFailures(5, () => unlockByPin(stack, session, WRONG_PIN))).toEqual([
    'Wrong PIN. 4 tries left.',
    'Wrong PIN. 3 tries left.',
    'Wrong PIN. 2 tries left.',
    'Wrong PIN. One more wrong try signs you out.',
    'Too many wrong PINs. Sign in with your email and password.',
  ]);
  await expect(unlockByPin(stack, session)).rejects.toMatchObject({ code: 'session_ended' });
});

test('concurrent wrong PINs are all counted', async ({ stack }) => {
  const { session } = await createSignedInMember(stack);
  const errorCodes = await Promise.all(
    Array.from({ length: 30 }, () =>
      unlockByPin(stack, session, WRONG_PIN).catch(({ code }) => code),
    ),
  );
  expect(errorCodes.toSorted()).toEqual([
    ...Array(26).fill('session_ended'),
    ...Array(4).fill('wrong_pin'),
  ]);
});

test('a correct PIN resets the failure count', async ({ stack }) => {
  const { session } = await createSignedInMember(stack);
  await collectFailures(4, () => unlockByPin(stack, session, WRONG_PIN));
  const unlocked = await unlockByPin(stack, session);
  await expect(unlockByPin(stack, unlocked, WRONG_PIN)).rejects.toThrow('4 tries left');
});

test('a trivial PIN is refused', async ({ stack }) => {
  const { pending } = await startFirstSignIn(stack);
  await expect(setPin(stack, pending, '123456')).rejects.toThrow('too easy to guess');
});

test('a first PIN holds no withdrawals, also when its request is repeated', async ({ stack }) => {
  const { user, pending } = await startFirstSignIn(stack);
  await Promise.all([setPin(stack, pending, NEW_PIN), setPin(stack, pending, NEW_PIN)]);
  await setPin(stack, pending, NEW_PIN);
  expect((await getUser(stack.db, user.id)).withdrawalsHeldUntil).toBeNull();
});

test('replacing a forgotten PIN holds withdrawals and emails the member', async ({ stack }) => {
  const user = await createSampleUser(stack.dependencies, 'member');
  await setPin(stack, await openPendingSession(stack, user), NEW_PIN);
  await stack.runJobs();
  expect(stack.listMailTo(user.email).at(-1).text).toContain(
    'Your PIN was replaced. To protect your savings, withdrawals are on hold for 24 hours.',
  );
});

test('a locked session cannot replace the PIN', async ({ stack }) => {
  const { session } = await createSignedInMember(stack);
  await callSignedOut(stack, authApi.lock, session);
  await expect(setPin(stack, session, NEW_PIN)).rejects.toMatchObject({ code: 'wrong_pin' });
});

test('changing the PIN takes the current one', async ({ stack }) => {
  const callApi = stack.createClient(await createSampleUser(stack.dependencies, 'member'));
  await expect(
    callApi(authApi.changePin, { body: { pin: WRONG_PIN, newPin: NEW_PIN } }),
  ).rejects.toMatchObject({ status: 400, fields: { pin: 'Wrong PIN. 4 tries left.' } });
});

test('changing the PIN ends the other sessions', async ({ stack }) => {
  const { user, session } = await createSignedInMember(stack);
  await stack.createClient(user)(authApi.changePin, { body: { pin: SAMPLE_PIN, newPin: NEW_PIN } });
  await expect(unlockByPin(stack, session, NEW_PIN)).rejects.toMatchObject({
    code: 'session_ended',
  });
});
