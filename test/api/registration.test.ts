import { randomUUID } from 'node:crypto';
import { addCalendarMonths } from '@rumbu/contract';
import { authApi } from '@rumbu/contract/api/auth';
import { expect } from 'vitest';
import { createSampleUser } from '../../dev/factories/users';
import { findUserByEmail } from '../../server/src/auth/user-lookup';
import { getToday } from '../../server/src/clock';
import { test } from '../support/api-test';
import { callSignedOut, NEW_PASSWORD, readLatestCode, requestCode } from '../support/sign-in';

function buildRegistration(overrides = {}) {
  return {
    fullName: 'Ada Okafor',
    email: `${randomUUID()}@example.com`,
    phone: '0803 123 4567',
    dateOfBirth: '14/05/1990',
    password: NEW_PASSWORD,
    hasConsented: true,
    ...overrides,
  };
}

const startRegistration = (stack, overrides) =>
  requestCode(stack, authApi.register, buildRegistration(overrides));

test('details are stored in one form however they were typed', async ({ stack }) => {
  const attempt = await startRegistration(stack, {
    fullName: "  Ọláolúwa  O'Neil-Bello ",
    email: ' Ada@Example.COM ',
    phone: '+234 (0) 803-123-4567',
  });
  await callSignedOut(stack, authApi.verifyCode, attempt);
  expect(await findUserByEmail(stack.db, 'app', 'ada@example.com')).toMatchObject({
    role: 'member',
    fullName: "Ọláolúwa O'Neil-Bello",
    phone: '+2348031234567',
    dateOfBirth: '1990-05-14',
  });
});

test('no user exists until the code is verified', async ({ stack }) => {
  await startRegistration(stack, { email: 'unverified@example.com' });
  expect(await findUserByEmail(stack.db, 'app', 'unverified@example.com')).toBeUndefined();
});

test('only the mailbox learns that an email is already registered', async ({ stack }) => {
  const { email } = await createSampleUser(stack.dependencies, 'member');
  expect(await startRegistration(stack, { email })).toEqual({
    challengeToken: expect.any(String),
    code: undefined,
  });
  expect(stack.listMailTo(email)).toMatchObject([{ subject: 'You already have a Rumbu account' }]);
});

test('a 17-year-old is refused', async ({ stack }) => {
  const dateOfBirth = addCalendarMonths(getToday(stack.dependencies), -215);
  await expect(startRegistration(stack, { dateOfBirth })).rejects.toMatchObject({
    fields: { dateOfBirth: 'Members must be 18 or over.' },
  });
});

test('consent is required', async ({ stack }) => {
  await expect(startRegistration(stack, { hasConsented: false })).rejects.toThrow('Tick the box');
});

test('an unknown referral code is refused', async ({ stack }) => {
  await expect(startRegistration(stack, { referralCode: 'ZZZZ0000' })).rejects.toMatchObject({
    code: 'unknown_referral_code',
  });
});

test('a referral code records the referral', async ({ stack }) => {
  const referrer = await createSampleUser(stack.dependencies, 'member');
  const attempt = await startRegistration(stack, {
    email: 'friend@example.com',
    referralCode: referrer.referralCode.toLowerCase(),
  });
  await callSignedOut(stack, authApi.verifyCode, attempt);
  const referrals = await stack.db
    .selectFrom('referrals')
    .select('referredEmail')
    .where('referrerId', '=', referrer.id)
    .execute();
  expect(referrals).toEqual([{ referredEmail: 'friend@example.com' }]);
});

test('after a lost reply, a resent code signs the new member in', async ({ stack }) => {
  const attempt = await startRegistration(stack, { email: 'lost.reply@example.com' });
  await callSignedOut(stack, authApi.verifyCode, attempt);
  stack.clock.advanceBy({ minutes: 1 });
  await callSignedOut(stack, authApi.resendCode, attempt);
  const code = await readLatestCode(stack, 'lost.reply@example.com');
  await expect(
    callSignedOut(stack, authApi.verifyCode, { ...attempt, code }),
  ).resolves.toMatchObject({ hasPin: false });
});
