import { expect, type Page } from '@playwright/test';
import { SAMPLE_PASSWORD } from '../../../dev/factories/users';
import type { TestStack } from '../../support/stack';
import { captureEmailedCode } from './auth';

/** Signs in through the forms and leaves `page` on the overview. */
export async function signInToOffice(page: Page, stack: TestStack, user: { email: string }) {
  await page.goto(`${stack.apiUrl}/office/`);
  await page.getByLabel('Email').fill(user.email);
  await page.getByLabel('Password').fill(SAMPLE_PASSWORD);
  const code = await captureEmailedCode(stack, user.email, () =>
    page.getByRole('button', { name: 'Continue' }).click(),
  );
  await page.getByLabel('Code').fill(code);
  await page.getByRole('button', { name: 'Sign in' }).click();
  await expect(page.getByRole('heading', { name: 'Overview' })).toBeVisible();
}

/** Follows the navigation link named `label`, whatever its waiting count. */
export async function openOfficePage(page: Page, label: string) {
  const name = new RegExp(`^${label}( ?\\d+ waiting)?$`);
  await page.getByRole('navigation').getByRole('link', { name }).click();
}

/** Fills the open dialog's fields by label, submits it and waits for it to close. */
export async function submitDialog(
  page: Page,
  submitLabel: string,
  fields: Record<string, string> = {},
) {
  const dialog = page.getByRole('dialog');
  for (const [label, value] of Object.entries(fields)) {
    await dialog.getByLabel(label, { exact: true }).fill(value);
  }
  await dialog.getByRole('button', { name: submitLabel, exact: true }).click();
  await expect(dialog).toBeHidden();
}

/** Follows an invitation, chooses the sample password and leaves `page` on the overview. */
export async function activateOfficeUser(page: Page, stack: TestStack, email: string) {
  await page.goto(`${stack.apiUrl}/office/activate`);
  await page.getByLabel('Email').fill(email);
  const code = await captureEmailedCode(stack, email, () =>
    page.getByRole('button', { name: 'Send code' }).click(),
  );
  await page.getByLabel('Code').fill(code);
  await page.getByLabel('New password').fill(SAMPLE_PASSWORD);
  await page.getByRole('button', { name: 'Save and sign in' }).click();
  await expect(page.getByRole('heading', { name: 'Overview' })).toBeVisible();
}

export async function signOutOfOffice(page: Page) {
  await page.getByRole('button', { name: 'Sign out' }).click();
  await expect(page.getByRole('heading', { name: 'Sign in' })).toBeVisible();
}
