import { enterContribution, pressButton, restartApp, signInAgent } from './support/agent';
import { expect, test } from './support/fixtures';

const MEMBER = 'Ada Okafor';
const BANNER_TEXT = 'A contribution for Ada Okafor is not recorded yet.';

function readReferenceLabel(page) {
  return page
    .getByRole('group', { name: /^Reference: / })
    .first()
    .getAttribute('aria-label');
}

async function reopenInterruptedForm(page, stack) {
  await signInAgent(page, stack);
  await enterContribution(page, MEMBER, '5000');
  const referenceLabel = await readReferenceLabel(page);
  await restartApp(page);
  await pressButton(page, 'Finish');
  return referenceLabel;
}

test('an unrecorded form keeps its reference and amount across a restart', async ({
  page,
  stack,
}) => {
  const referenceLabel = await reopenInterruptedForm(page, stack);
  await expect(page.getByRole('textbox', { name: 'Amount' })).toHaveValue('5,000');
  expect(await readReferenceLabel(page)).toBe(referenceLabel);
});

test('recording the form removes it from the Dashboard', async ({ page, stack }) => {
  await reopenInterruptedForm(page, stack);
  await pressButton(page, 'Continue');
  await pressButton(page, 'Record');
  await pressButton(page, 'Done');
  await page.waitForURL(/dashboard$/);
  await expect(page.getByText(BANNER_TEXT)).toHaveCount(0);
});

test('discarding the form removes it from the Dashboard', async ({ page, stack }) => {
  await reopenInterruptedForm(page, stack);
  await pressButton(page, 'Close');
  await pressButton(page, 'Discard');
  await page.waitForURL(/dashboard$/);
  await expect(page.getByText(BANNER_TEXT)).toHaveCount(0);
});

test("an uncached member's form stays open offline when its amount is cleared", async ({
  page,
  stack,
}) => {
  await signInAgent(page, stack);
  await enterContribution(page, MEMBER, '5000');
  stack.network.isAirplaneMode = true;
  await restartApp(page);
  await pressButton(page, 'Finish');
  const amountField = page.getByRole('textbox', { name: 'Amount' });
  await amountField.fill('');

  const failedRefetch = page.waitForEvent('requestfailed');
  await page.evaluate(() => window.dispatchEvent(new Event('visibilitychange')));
  await failedRefetch;

  await amountField.fill('6000');
  await expect(amountField).toHaveValue('6,000');
});
