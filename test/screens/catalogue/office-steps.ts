import type { Page } from '@playwright/test';
import type { Locate, StepDetails } from '../screen';

type Step = StepDetails[string];

async function closeOpenDialog(page: Page) {
  const dialog = page.getByRole('dialog');
  if (await dialog.isVisible()) await page.keyboard.press('Escape');
  await dialog.waitFor({ state: 'detached' });
}

/** A step that first closes the dialog of the step before it. */
export function defineStep(taps: Locate[], marker: Locate): Step {
  return { prepare: closeOpenDialog, taps, marker };
}

/** The dialog of the first enabled button whose whole name matches `triggerPattern`. */
export function defineDialog(triggerPattern: string, submitLabel?: string): Step {
  const name = new RegExp(`^${triggerPattern}$`);
  const trigger: Locate = (page) => page.getByRole('button', { name, disabled: false }).first();
  return { ...defineStep([trigger], (page) => page.getByRole('dialog')), submitLabel };
}
