import { expect, type Page } from '@playwright/test';
import { SAMPLE_PASSWORD, SAMPLE_PIN } from '../../../dev/factories/users';
import { listEmailedCodes } from '../../support/mail-codes';
import type { TestStack } from '../../support/stack';

/** Runs `requestCode`, and returns the code that it causes to be sent to `email`. */
export async function captureEmailedCode(
  stack: TestStack,
  email: string,
  requestCode: () => Promise<unknown>,
) {
  const index = listEmailedCodes(stack, email).length;
  await requestCode();
  const getCode = () => listEmailedCodes(stack, email)[index];
  await expect.poll(getCode, { intervals: [50] }).toBeDefined();
  return getCode();
}

export function getUnlockHeading(page: Page) {
  return page.getByRole('heading', { name: 'Unlock Rumbu' });
}

export function enterCode(page: Page, code: string) {
  return page.getByRole('textbox', { name: '6-digit code' }).fill(code);
}

export function enterPin(page: Page, pin: string) {
  return page.getByRole('textbox', { name: 'PIN', exact: true }).fill(pin);
}

/** Submits the open Sign in screen, and returns the emailed code. */
export async function submitPassword(
  page: Page,
  stack: TestStack,
  email: string,
  password = SAMPLE_PASSWORD,
) {
  await page.getByRole('textbox', { name: 'Email' }).fill(email);
  await page.getByRole('textbox', { name: 'Password' }).fill(password);
  return captureEmailedCode(stack, email, () =>
    page.getByRole('button', { name: 'Sign in' }).click(),
  );
}

/** Types a new PIN twice. */
export async function choosePin(page: Page, pin = SAMPLE_PIN, repeatedPin = pin) {
  await page.getByRole('heading', { name: 'Choose a PIN' }).waitFor();
  await enterPin(page, pin);
  await page.getByRole('heading', { name: 'Confirm your PIN' }).waitFor();
  await enterPin(page, repeatedPin);
}

export function declineBiometrics(page: Page) {
  return page.getByRole('button', { name: 'Not now' }).click();
}

/** Opens the app and signs in through its screens, ending on Home or the agent's Dashboard. */
export async function signIn(
  page: Page,
  stack: TestStack,
  user: { email: string; pinHash?: string | null },
  { enablesBiometrics = false } = {},
) {
  await page.goto('/');
  await enterCode(page, await submitPassword(page, stack, user.email));
  if (user.pinHash === null) await choosePin(page);
  else await enterPin(page, SAMPLE_PIN);
  if (enablesBiometrics) await page.getByRole('button', { name: 'Turn on' }).click();
  else await declineBiometrics(page);
  await page.waitForURL(/\/(home|dashboard)$/);
}

/** Passes the Unlock screen, which follows every `page.goto` and `page.reload`. */
export async function unlockApp(page: Page, pin = SAMPLE_PIN) {
  await getUnlockHeading(page).waitFor();
  await enterPin(page, pin);
  await getUnlockHeading(page).waitFor({ state: 'hidden' });
}

export const NEWCOMER = {
  fullName: 'Ada Okafor',
  email: 'ada@example.com',
  phone: '0803 123 4567',
  dateOfBirth: '14/05/1990',
  referralCode: '',
};

/** Opens Register and fills it in, without submitting. */
export async function fillRegistration(page: Page, overrides: Partial<typeof NEWCOMER> = {}) {
  const details = { ...NEWCOMER, ...overrides };
  await page.goto('/');
  await page.getByRole('button', { name: 'Create an account' }).click();
  await page.getByRole('textbox', { name: 'Full name' }).fill(details.fullName);
  await page.getByRole('textbox', { name: 'Email' }).fill(details.email);
  await page.getByRole('textbox', { name: 'Phone number' }).fill(details.phone);
  await page.getByRole('textbox', { name: 'Date of birth' }).fill(details.dateOfBirth);
  await page.getByRole('textbox', { name: 'Password' }).fill(SAMPLE_PASSWORD);
  await page.getByRole('textbox', { name: 'Referral code' }).fill(details.referralCode);
  await page.getByRole('checkbox', { name: 'I agree' }).click();
}

/** Registers a new member through the screens, ending on KYC. */
export async function registerMember(
  page: Page,
  stack: TestStack,
  overrides: Partial<typeof NEWCOMER> = {},
) {
  await fillRegistration(page, overrides);
  const email = (overrides.email ?? NEWCOMER.email).trim().toLowerCase();
  const code = await captureEmailedCode(stack, email, () =>
    page.getByRole('button', { name: 'Create account' }).click(),
  );
  await enterCode(page, code);
  await choosePin(page);
  await declineBiometrics(page);
  await page.waitForURL(/\/kyc/);
}
