import { createMember, createSampleUser, SAMPLE_PIN } from '../../dev/factories/users';
import { findUserByEmail } from '../../server/src/auth/user-lookup';
import { NEW_PASSWORD, NEW_PIN, WRONG_PIN } from '../support/sign-in';
import {
  captureEmailedCode,
  choosePin,
  declineBiometrics,
  enterCode,
  enterPin,
  fillRegistration,
  registerMember,
  submitPassword,
} from './support/auth';
import { expect, test } from './support/fixtures';

async function openCodeStep(page, stack, memberOptions = {}) {
  const { email } = await createMember(stack.dependencies, memberOptions);
  await page.goto('/');
  return { email, code: await submitPassword(page, stack, email) };
}

async function openPinStep(page, stack, memberOptions = {}) {
  await enterCode(page, (await openCodeStep(page, stack, memberOptions)).code);
}

async function setPasswordByCode(page, stack, email, linkName) {
  await page.goto('/');
  await page.getByRole('button', { name: linkName }).click();
  const sendButton = page.getByRole('button', { name: 'Send code' });
  await sendButton.waitFor();
  await page.getByRole('textbox', { name: 'Email' }).fill(email);
  await enterCode(page, await captureEmailedCode(stack, email, () => sendButton.click()));
  await page.getByRole('textbox', { name: 'New password' }).fill(NEW_PASSWORD);
  await page.getByRole('button', { name: 'Save password' }).click();
}

test('acceptance 12: a code more than 5 minutes old is expired and can be resent', async ({
  page,
  stack,
}) => {
  const { email, code } = await openCodeStep(page, stack);
  stack.clock.advanceBy({ minutes: 5, seconds: 1 });
  await enterCode(page, code);
  await expect(page.getByRole('alert')).toHaveText('Code expired');

  const resendButton = page.getByRole('button', { name: 'Resend code' });
  await enterCode(page, await captureEmailedCode(stack, email, () => resendButton.click()));
  await expect(page.getByRole('heading', { name: 'Enter your PIN' })).toBeVisible();
});

test('Resend code appears after 60 seconds', async ({ page, stack }) => {
  await page.clock.install();
  await openCodeStep(page, stack);
  await expect(page.getByText(/ask again in \d+s/)).toBeVisible();
  await page.clock.fastForward('01:00');
  await expect(page.getByRole('button', { name: 'Resend code' })).toBeVisible();
});

test('a code can be pasted with the words around it', async ({ page, stack }) => {
  const { code } = await openCodeStep(page, stack);
  await enterCode(page, `Your code is ${code} `);
  await expect(page.getByRole('heading', { name: 'Enter your PIN' })).toBeVisible();
});

test('a wrong password is a form error', async ({ page }) => {
  await page.goto('/');
  await page.getByRole('textbox', { name: 'Email' }).fill('nobody@example.com');
  await page.getByRole('textbox', { name: 'Password' }).fill('not the password');
  await page.keyboard.press('Enter');
  await expect(page.getByRole('alert')).toHaveText('Wrong email or password.');
});

test('a signed-out link to a member screen leads to Sign in', async ({ page }) => {
  await page.goto('/transactions');
  await expect(page).toHaveURL('/sign-in');
});

test('a trivial first PIN is refused', async ({ page, stack }) => {
  await openPinStep(page, stack, { hasPin: false });
  await enterPin(page, '123456');
  await expect(page.getByRole('alert')).toContainText('too easy to guess');
});

test('a first PIN must be typed the same twice', async ({ page, stack }) => {
  await openPinStep(page, stack, { hasPin: false });
  await choosePin(page, NEW_PIN, WRONG_PIN);
  await expect(page.getByRole('alert')).toContainText('The two PINs were different');
  await expect(page.getByRole('heading', { name: 'Choose a PIN' })).toBeVisible();
});

test('a forgotten PIN is replaced after a warning of the hold', async ({ page, stack }) => {
  await openPinStep(page, stack);
  await page.getByRole('button', { name: 'Forgot PIN?' }).click();
  await expect(page.getByRole('dialog')).toContainText('withdrawals wait 24 hours');
  await page.getByRole('button', { name: 'Choose a new PIN' }).click();
  await choosePin(page, NEW_PIN);
  await declineBiometrics(page);
  await expect(page).toHaveURL('/home');
});

test('registration takes details as people type them', async ({ page, stack }) => {
  const fullName = "Ọláolúwa O'Neil-Bello";
  await registerMember(page, stack, {
    fullName,
    email: ' Ada@Example.COM ',
    phone: '+234 (0) 803-123-4567',
  });
  expect(await findUserByEmail(stack.db, 'app', 'ada@example.com')).toMatchObject({
    fullName,
    phone: '+2348031234567',
  });
});

test('a new member can leave KYC for Home', async ({ page, stack }) => {
  await registerMember(page, stack);
  await page.getByRole('button', { name: 'Back', exact: true }).click();
  await expect(page).toHaveURL(/\/home/);
});

test('an applicant under 18 sees why beside the date of birth', async ({ page }) => {
  await fillRegistration(page, { dateOfBirth: `01/01/${new Date().getFullYear() - 16}` });
  await page.getByRole('button', { name: 'Create account' }).click();
  await expect(page.getByRole('alert')).toHaveText('Members must be 18 or over.');
});

test('a member resets a forgotten password', async ({ page, stack }) => {
  const { email } = await createMember(stack.dependencies);
  await setPasswordByCode(page, stack, email, 'Forgot password?');
  await enterPin(page, SAMPLE_PIN);
  await declineBiometrics(page);
  await expect(page).toHaveURL('/home');
});

test('an invited agent activates their sign-in', async ({ page, stack }) => {
  const { email } = await createSampleUser(stack.dependencies, 'agent', {
    passwordHash: null,
    hasPin: false,
  });
  await setPasswordByCode(page, stack, email, 'Activate your account');
  await choosePin(page);
  await declineBiometrics(page);
  await expect(page.getByRole('tab', { name: 'Dashboard' })).toBeVisible();
});
