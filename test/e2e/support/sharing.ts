import { readFile } from 'node:fs/promises';
import type { Page } from '@playwright/test';

/** Presses a button that opens the share sheet, and returns what the preview downloads for it. */
export async function captureSharedFile(page: Page, buttonName: string) {
  const downloadEvent = page.waitForEvent('download');
  await page.getByRole('button', { name: buttonName }).click();
  const download = await downloadEvent;
  return {
    name: download.suggestedFilename(),
    text: await readFile(await download.path(), 'utf8'),
  };
}
