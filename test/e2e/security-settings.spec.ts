import { createMember, SAMPLE_PASSWORD, SAMPLE_PIN } from '../../dev/factories/users';
import { NEW_PASSWORD, NEW_PIN, requestSignInCode } from '../support/sign-in';
import { createSession } from '../../server/src/auth/sessions';
import {
  declineBiometrics,
  enterCode,
  enterPin,
  signIn,
  submitPassword,
  unlockApp,
} from './support/auth';
import { expect, test } from './support/fixtures';
import { createFundedMember, openTab } from './support/member';

async function openScreen(page, stack, path, existingMember?) {
  const member = existingMember ?? (await createMember(stack.dependencies));
  await signIn(page, stack, member);
  await page.goto(path);
  await unlockApp(page);
  return member;
}

test('a changed PIN unlocks the app', async ({ page, stack }) => {
  await openScreen(page, stack, '/change-pin');
  await page.getByRole('textbox', { name: 'Current PIN' }).fill(SAMPLE_PIN);
  await page.getByRole('textbox', { name: 'New PIN', exact: true }).fill(NEW_PIN);
  await page.getByRole('textbox', { name: 'Repeat new PIN' }).fill(NEW_PIN);
  await page.getByRole('button', { name: 'Save new PIN' }).click();
  await page.waitForURL('/home');
  await page.reload();
  await unlockApp(page, NEW_PIN);
  await expect(page.getByRole('tab', { name: 'Home' })).toBeVisible();
});

test('a changed password signs in', async ({ page, stack }) => {
  const member = await openScreen(page, stack, '/change-password');
  await page.getByRole('textbox', { name: 'Current password' }).fill(SAMPLE_PASSWORD);
  await page.getByRole('textbox', { name: 'New password' }).fill(NEW_PASSWORD);
  await page.getByRole('button', { name: 'Save new password' }).click();
  await page.waitForURL('/home');
  expect(await requestSignInCode(stack, member, NEW_PASSWORD)).toHaveProperty('challengeToken');
});

test('a lost phone is signed out from the device list', async ({ page, stack }) => {
  const member = await createMember(stack.dependencies);
  await createSession(stack.dependencies, member.id, 'Itel A70');
  await openScreen(page, stack, '/devices', member);
  await page.getByRole('button', { name: 'Sign out Itel A70' }).click();
  await page.getByRole('dialog').getByRole('button', { name: 'Sign out' }).click();
  await expect(page.getByText('Itel A70')).toHaveCount(0);
});

test('biometrics are turned on in Settings', async ({ page, stack }) => {
  await openScreen(page, stack, '/settings');
  const toggle = page.getByRole('switch', { name: 'Unlock with your face' });
  await toggle.click();
  await expect(toggle).toBeChecked();
  await page.reload();
  await expect(page.getByRole('button', { name: 'Unlock with your face' })).toBeEnabled();
});

test("the next user of a phone sees none of the previous user's data", async ({ page, stack }) => {
  const nextMember = await createMember(stack.dependencies);
  await signIn(page, stack, await createFundedMember(stack));
  await page.getByText('₦10,000.00').first().waitFor();
  await openTab(page, 'More');
  await page.getByRole('button', { name: 'Sign out' }).click();
  await page.getByRole('dialog').getByRole('button', { name: 'Sign out' }).click();

  await enterCode(page, await submitPassword(page, stack, nextMember.email));
  await enterPin(page, SAMPLE_PIN);
  await declineBiometrics(page);
  await expect(page.getByText('₦0.00').first()).toBeVisible();
  await expect(page.getByText('₦10,000.00')).toHaveCount(0);
});
