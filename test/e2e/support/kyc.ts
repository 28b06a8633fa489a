import type { Locator, Page } from '@playwright/test';
import { SAMPLE_BANK } from '../../../dev/factories/kyc';

/** Has a valid check digit for `SAMPLE_BANK`. */
export const VALID_ACCOUNT_NUMBER = '0123456784';

/** Captures from Chromium's generated video. `field` limits the search when a page has two photos. */
export async function takePhoto(page: Page, field: Page | Locator = page) {
  await page.context().grantPermissions(['camera']);
  await field.getByRole('button', { name: 'Take photo' }).click();
  await page.waitForFunction(() => document.querySelector('video')?.readyState === 4);
  await field.getByRole('button', { name: 'Capture' }).click();
  await field.getByRole('button', { name: 'Retake' }).waitFor();
}

/** Presses `buttonName` and answers its picker with a path or an in-memory file. */
export async function chooseFile(page: Page, buttonName: string, file) {
  const fileChooser = page.waitForEvent('filechooser');
  await page.getByRole('button', { name: buttonName }).click();
  await (await fileChooser).setFiles(file);
}

export async function selectOption(page: Page, label: string, option: string) {
  await page.getByRole('button', { name: `${label}:` }).click();
  await page.getByRole('radio', { name: option }).first().click();
}

export async function fillBankAccount(page: Page, accountNumber = VALID_ACCOUNT_NUMBER) {
  await selectOption(page, 'Bank', SAMPLE_BANK.name);
  await page.getByRole('textbox', { name: 'Account number' }).fill(accountNumber);
}
