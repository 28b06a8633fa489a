import { AxeBuilder } from '@axe-core/playwright';
import { expect, type Page } from '@playwright/test';
import { SCREENS } from './catalogue';
import { test } from './fixtures';
import { listOverflowFaults, listUnreachableControls, scaleText } from './layout-faults';
import { groupByVisitor, openScreen, signInVisitor, waitForRender } from './navigation';
import type { Screen } from './screen';

const SMALL_PHONE_VIEWPORT = { width: 320, height: 568 };
/** The same phone, less its status bar and a keyboard of 253 points. */
const KEYBOARD_VIEWPORT = { width: 320, height: 295 };

async function expectNoAxeFaults(page: Page, { name }: Screen) {
  for (const colorScheme of ['dark', 'light'] as const) {
    await page.emulateMedia({ colorScheme });
    await waitForRender(page);
    // Legacy mode runs the same rules without opening a second page for cross-origin frames.
    const axe = new AxeBuilder({ page }).setLegacyMode().options({ resultTypes: ['violations'] });
    const faults = (await axe.analyze()).violations
      .filter(({ impact }) => impact === 'serious' || impact === 'critical')
      .flatMap(({ id, nodes }) => nodes.map(({ html }) => `${id}: ${html}`));
    expect.soft(faults, `${name}: axe, ${colorScheme}`).toEqual([]);
  }
}

async function expectNoLayoutFaults(page: Page, message: string) {
  await waitForRender(page);
  const faults = [
    ...(await page.evaluate(listOverflowFaults)),
    ...(await page.evaluate(listUnreachableControls)),
  ];
  expect.soft(faults, message).toEqual([]);
}

async function expectUsableOnSmallPhone(page: Page, { name }: Screen) {
  await page.setViewportSize(SMALL_PHONE_VIEWPORT);
  await expectNoLayoutFaults(page, `${name}: 320 wide`);
  const restoreText = await page.evaluateHandle(scaleText, 2);
  await expectNoLayoutFaults(page, `${name}: 320 wide, 200% text`);
  await restoreText.evaluate((restore) => restore());
}

async function expectUsableAboveKeyboard(page: Page, { name }: Screen) {
  if ((await page.getByRole('textbox').or(page.getByRole('searchbox')).count()) === 0) return;
  // The keyboard covers the tab bar, so the bar takes none of the remaining height.
  const [tabBarHeight = 0] = await page
    .getByRole('tablist')
    .evaluateAll((bars) => bars.map((bar) => bar.clientHeight));
  await page.setViewportSize({
    ...KEYBOARD_VIEWPORT,
    height: KEYBOARD_VIEWPORT.height + tabBarHeight,
  });
  await expectNoLayoutFaults(page, `${name}: above the keyboard`);
}

/** Submits the untouched form from its last field. */
async function expectFirstErrorInView(page: Page, { name, submitLabel }: Screen) {
  if (!submitLabel) return;
  await page.setViewportSize(KEYBOARD_VIEWPORT);
  await page.getByRole('textbox').last().focus();
  await page.getByRole('button', { name: submitLabel, exact: true }).click();
  await expect.soft(page.getByRole('alert').first(), `${name}: first error`).toBeInViewport();
}

for (const { label, screens } of groupByVisitor(SCREENS)) {
  test(`every screen is accessible: ${label}`, async ({ page, stack }) => {
    await signInVisitor(page, stack, screens[0]);
    for (const screen of screens) {
      await test.step(screen.name, async () => {
        await openScreen(page, stack, screen);
        await expectNoAxeFaults(page, screen);
        await expectUsableOnSmallPhone(page, screen);
        await expectUsableAboveKeyboard(page, screen);
        await expectFirstErrorInView(page, screen);
      });
    }
  });
}
