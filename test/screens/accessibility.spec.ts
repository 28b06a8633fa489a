import { AxeBuilder } from '@axe-core/playwright';
import { expect, type Page } from '@playwright/test';
import { SCREENS } from './catalogue';
import { test } from './fixtures';
import { listOverflowFaults, listUnreachableControls, scaleText } from './layout-faults';
import { groupByVisitor, openScreen, openStep, signInVisitor, waitForRender } from './navigation';
import type { View } from './screen';

const SMALL_PHONE_VIEWPORT = { width: 320, height: 568 };
/** The same phone, less its status bar and a keyboard of 253 points. */
const KEYBOARD_VIEWPORT = { width: 320, height: 295 };

/** The open dialog, which covers everything else, or the whole page. */
function locateTopLayer(page: Page) {
  return page.locator('body').or(page.getByRole('dialog')).last();
}

async function expectNoAxeFaults(page: Page, { name }: View) {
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
    ...(await locateTopLayer(page).evaluate(listOverflowFaults)),
    ...(await locateTopLayer(page).evaluate(listUnreachableControls)),
  ];
  expect.soft(faults, message).toEqual([]);
}

async function expectUsableOnSmallPhone(page: Page, { name }: View) {
  await page.setViewportSize(SMALL_PHONE_VIEWPORT);
  await expectNoLayoutFaults(page, `${name}: 320 wide`);
  const restoreText = await page.evaluateHandle(scaleText, 2);
  await expectNoLayoutFaults(page, `${name}: 320 wide, 200% text`);
  await restoreText.evaluate((restore) => restore());
}

async function expectUsableAboveKeyboard(page: Page, { name }: View) {
  const layer = locateTopLayer(page);
  if ((await layer.getByRole('textbox').or(layer.getByRole('searchbox')).count()) === 0) return;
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
async function expectFirstErrorInView(page: Page, { name, submitLabel }: View) {
  if (!submitLabel) return;
  await page.setViewportSize(KEYBOARD_VIEWPORT);
  const layer = locateTopLayer(page);
  await layer.getByRole('textbox').last().focus();
  await layer.getByRole('button', { name: submitLabel, exact: true }).click();
  await expect.soft(layer.getByRole('alert').first(), `${name}: first error`).toBeInViewport();
}

async function expectAccessible(page: Page, view: View) {
  await expectNoAxeFaults(page, view);
  await expectUsableOnSmallPhone(page, view);
  await expectUsableAboveKeyboard(page, view);
  await expectFirstErrorInView(page, view);
}

for (const { label, screens } of groupByVisitor(SCREENS)) {
  test(`every screen is accessible: ${label}`, async ({ page, stack }) => {
    await signInVisitor(page, stack, screens[0]);
    for (const screen of screens) {
      await test.step(screen.name, async () => {
        await openScreen(page, stack, screen);
        await expectAccessible(page, screen);
      });
      for (const step of screen.steps) {
        await test.step(step.name, async () => {
          await openStep(page, stack, screen, step);
          await expectAccessible(page, step);
        });
      }
    }
  });
}
