import { expect, type Page } from '@playwright/test';
import { signIn } from '../e2e/support/auth';
import { signInToOffice } from '../e2e/support/office';
import { DESKTOP_VIEWPORT, PHONE_VIEWPORT } from '../support/chromium';
import type { TestStack } from '../support/stack';
import type { Screen } from './screen';

export type Visitor = Pick<Screen, 'client' | 'email'>;

/** The viewports at which a screen's `taps` apply. */
export const DEFAULT_VIEWPORTS = { app: PHONE_VIEWPORT, office: DESKTOP_VIEWPORT };

/** Groups `screens` so that each visitor signs in once. */
export function groupByVisitor(screens: Screen[]) {
  const getLabel = ({ client, email }: Visitor) => `${client}, ${email ?? 'signed out'}`;
  return [...new Set(screens.map(getLabel))].map((label) => ({
    label,
    screens: screens.filter((screen) => getLabel(screen) === label),
  }));
}

export async function signInVisitor(page: Page, stack: TestStack, { client, email }: Visitor) {
  await page.setViewportSize(DEFAULT_VIEWPORTS[client]);
  if (email) await (client === 'app' ? signIn : signInToOffice)(page, stack, { email });
}

/** Uses only Back, Close and the first tab, so it fails on a screen that has no way out. */
async function returnToFirstTab(page: Page) {
  const firstTab = page.getByRole('tab', { name: /^(Home|Dashboard)/ });
  const backButton = page.getByRole('button', { name: /^(Back|Close)$/ });
  await firstTab.or(backButton).waitFor();
  while (await backButton.isVisible()) {
    await backButton.click();
    await firstTab.or(backButton).waitFor();
  }
  await firstTab.click();
}

/** Shows the screen from which `taps` start. */
export async function returnToStart(page: Page, stack: TestStack, { client, email }: Visitor) {
  await page.setViewportSize(DEFAULT_VIEWPORTS[client]);
  if (!email) {
    if (page.url() !== 'about:blank') await page.evaluate(() => localStorage.clear());
    await page.goto(client === 'app' ? '/' : `${stack.apiUrl}/office/`);
  } else if (client === 'app') {
    await returnToFirstTab(page);
  } else {
    await page.getByRole('link', { name: 'Overview', exact: true }).click();
  }
}

export async function waitUntilLoaded(page: Page, screen: Screen) {
  await screen.marker(page).waitFor();
  await expect(page.getByRole('progressbar', { name: 'Loading' })).toHaveCount(0);
}

export async function openScreen(page: Page, stack: TestStack, screen: Screen) {
  await returnToStart(page, stack, screen);
  await screen.prepare?.(page, stack);
  for (const locate of screen.taps) await locate(page).click();
  await waitUntilLoaded(page, screen);
}

/** Waits for the renders that follow a change of viewport or colour scheme. */
export function waitForRender(page: Page) {
  return page.evaluate(
    () =>
      new Promise((resolve) =>
        requestAnimationFrame(() => requestIdleCallback(resolve, { timeout: 500 })),
      ),
  );
}
