import type { Page } from '@playwright/test';
import { openTab } from './member';

/** Makes the formatting of a time throw `message`, and opens Transactions, which formats one. */
export async function crashTransactionsScreen(page: Page, message: string) {
  await page.getByRole('group', { name: 'Total value' }).waitFor();
  await page.evaluate((text) => {
    console.log(text);
    const { getMinutes } = Date.prototype;
    window.restoreDate = () => Object.assign(Date.prototype, { getMinutes });
    Object.assign(Date.prototype, {
      getMinutes() {
        throw new RangeError(text);
      },
    });
  }, message);
  await openTab(page, 'Transactions');
  await page.getByRole('heading', { name: 'Something went wrong' }).waitFor();
}
