import { fileURLToPath } from 'node:url';
import type { Page } from '@playwright/test';
import { createSampleUser } from '../../dev/factories/users';
import { unlockApp } from '../e2e/support/auth';
import { DESKTOP_VIEWPORT, PHONE_VIEWPORT, TABLET_VIEWPORT } from '../support/chromium';
import type { TestStack } from '../support/stack';
import { SCREENS } from './catalogue';
import { test } from './fixtures';
import {
  groupByVisitor,
  openScreen,
  openStep,
  returnToStart,
  signInVisitor,
  waitForRender,
} from './navigation';
import { byButton, type Screen, type View } from './screen';

const OUTPUT_DIRECTORY = fileURLToPath(new URL('../../screenshots', import.meta.url));
const SCREEN_PATTERN = new RegExp(process.env.SCREEN_PATTERN ?? '');
const ADMINISTRATOR = { email: 'admin@example.com', fullName: 'Funke Adeyemi' };
const VIEWPORTS = {
  app: { phone: PHONE_VIEWPORT, tablet: TABLET_VIEWPORT },
  office: {
    desktop: DESKTOP_VIEWPORT,
    tablet: { width: 820, height: 1180 },
    phone: PHONE_VIEWPORT,
  },
};

async function captureVariants(page: Page, client: Screen['client'], fileName: string) {
  for (const [device, viewport] of Object.entries(VIEWPORTS[client])) {
    await page.setViewportSize(viewport);
    for (const colorScheme of ['dark', 'light'] as const) {
      await page.emulateMedia({ colorScheme });
      await waitForRender(page);
      const path = `${OUTPUT_DIRECTORY}/${device}-${colorScheme}/${fileName}.png`;
      await page.screenshot({ path, animations: 'disabled', fullPage: client === 'office' });
    }
  }
}

/** Reloads to empty the query cache, then answers the screen's reads with status 500. */
async function openFailingScreen(page: Page, stack: TestStack, screen: Screen) {
  const failReads = () =>
    page.route(`${stack.apiUrl}/**`, (route) =>
      route.request().method() === 'GET'
        ? route.fulfill({ status: 500, json: {} })
        : route.continue(),
    );
  await page.unrouteAll();
  await returnToStart(page, stack, screen);
  await page.reload();
  if (screen.taps.length === 0) await failReads();
  if (screen.client === 'app') await unlockApp(page);
  for (const locate of screen.taps) {
    await locate(page).waitFor();
    if (locate === screen.taps.at(-1)) await failReads();
    await locate(page).click();
  }
  await byButton('Retry')(page).waitFor();
}

function defineCaptures(state: string, screens: Screen[], open = openScreen) {
  const isSelected = ({ name }: View) => SCREEN_PATTERN.test(`${name}.${state}`);
  const selectedScreens = screens
    .map((screen) => (state === 'loaded' ? screen : { ...screen, steps: [] }))
    .filter((screen) => [screen, ...screen.steps].some(isSelected));
  for (const group of groupByVisitor(selectedScreens)) {
    test(`${state}: ${group.label}`, async ({ page, stack }) => {
      await signInVisitor(page, stack, group.screens[0]);
      for (const screen of group.screens) {
        for (const view of [screen, ...screen.steps]) {
          await test.step(view.name, async () => {
            if (view === screen) await open(page, stack, screen);
            else await openStep(page, stack, screen, view);
            if (isSelected(view))
              await captureVariants(page, screen.client, `${view.name}.${state}`);
          });
        }
      }
    });
  }
}

defineCaptures('loaded', SCREENS);
defineCaptures(
  'empty',
  SCREENS.flatMap((screen) => (screen.emptyEmail ? { ...screen, email: screen.emptyEmail } : [])),
);
defineCaptures(
  'error',
  SCREENS.filter((screen) => screen.hasErrorState),
  openFailingScreen,
);

// An administrator sees every record, so those lists are empty only in a new installation.
test.describe('without samples', () => {
  test.use({ isSeeded: false });
  test.beforeEach(({ stack }) =>
    createSampleUser(stack.dependencies, 'administrator', ADMINISTRATOR),
  );
  defineCaptures(
    'empty',
    SCREENS.filter(({ email, taps }) => email === ADMINISTRATOR.email && taps.length === 1),
  );
});
