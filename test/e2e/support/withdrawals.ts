import { expect, type Page } from '@playwright/test';
import { SAMPLE_PIN } from '../../../dev/factories/users';
import { enterPin } from './auth';

export function pressButton(page: Page, name: string) {
  return page.getByRole('button', { name, exact: true }).click();
}

export async function reviewWithdrawal(page: Page, amount: string) {
  await page.getByRole('textbox', { name: 'Amount' }).fill(amount);
  await pressButton(page, 'Review withdrawal');
}

export async function confirmWithdrawal(page: Page, pin = SAMPLE_PIN) {
  await enterPin(page, pin);
  await page.getByRole('button', { name: /^Withdraw ₦/ }).click();
}

/** Withdraws `amount`, starting on a contributor's Home. */
export async function withdrawFromHome(page: Page, amount: string, pin = SAMPLE_PIN) {
  await pressButton(page, 'Withdraw');
  await reviewWithdrawal(page, amount);
  await confirmWithdrawal(page, pin);
}

/** Expects the visible timeline to have exactly these steps, each given by a part of its text. */
export async function expectTimeline(page: Page, expectedSteps: string[]) {
  await expect(page.getByRole('listitem')).toContainText(expectedSteps);
  await expect(page.getByRole('listitem')).toHaveCount(expectedSteps.length);
}
