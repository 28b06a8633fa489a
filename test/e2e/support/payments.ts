import { expect, type Page } from '@playwright/test';
import { TEST_CARDS } from '../../../dev/stand-ins/gateway/cards';
import { openTab } from './member';

export function getAmountField(page: Page) {
  return page.getByRole('textbox', { name: 'Amount' });
}

export function getPayButton(page: Page) {
  return page.getByRole('button', { name: /^Pay( ₦|$)/ });
}

export async function openAddFund(page: Page) {
  await openTab(page, 'Add Fund');
}

/** Submits the gateway's hosted page, once it has opened. */
export async function submitCardPage(page: Page, cardNumber: string = TEST_CARDS.visa) {
  const frame = page.frameLocator('iframe[title="Card payment"]');
  await frame.getByLabel('Card number').fill(cardNumber);
  await frame.getByRole('button', { name: /^Pay / }).click();
}

export async function expectHeading(page: Page, name: string) {
  await expect(page.getByRole('heading', { name })).toBeVisible();
}

/** Pays `amount` with a new card from the open Add Fund screen, and ends on its result. */
export async function payWithNewCard(page: Page, amount: string) {
  await getAmountField(page).fill(amount);
  await page.getByRole('radio', { name: 'New card' }).click();
  await getPayButton(page).click();
  await submitCardPage(page);
  await expectHeading(page, 'Payment successful');
}
