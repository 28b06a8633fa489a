import { expect, type Page } from '@playwright/test';
import { signIn } from '../e2e/support/auth';
import { signInToOffice } from '../e2e/support/office';
import { DESKTOP_VIEWPORT, PHONE_VIEWPORT } from '../support/chromium';
import type { TestStack } from '../support/stack';
import type { Screen, View } from './screen';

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

/** Cancels an open dialog, then uses only Back, Close and Discard, so a dead end fails. */
async function returnToFirstTab(page: Page) {
  const firstTab = page.getByRole('tab', { name: /^(Home|Dashboard)/ });
  const cancelButton = page.getByRole('dialog').getByRole('button').last();
  const exitButton = page.getByRole('button', { name: /^(Back|Close|Discard)$/ }).last();
  if (await cancelButton.isVisible()) await cancelButton.click();
  await firstTab.or(exitButton).waitFor();
  while (await exitButton.isVisible()) {
    await exitButton.click();
    await firstTab.or(exitButton).waitFor();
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
    if (await page.getByRole('dialog').isVisible()) await page.keyboard.press('Escape');
    await page.getByRole('link', { name: 'Overview', exact: true }).click();
  }
}

export async function waitUntilLoaded(page: Page, view: View) {
  await view.marker(page).waitFor();
  await expect(page.getByRole('progressbar', { name: 'Loading' })).toHaveCount(0);
}

async function openView(page: Page, stack: TestStack, view: View) {
  await view.prepare?.(page, stack);
  for (const locate of view.taps) await locate(page).click();
  await waitUntilLoaded(page, view);
}

export async function openScreen(page: Page, stack: TestStack, screen: Screen) {
  await returnToStart(page, stack, screen);
  await openView(page, stack, screen);
}

/** Opens `step` while `page` shows the view before it in `screen.steps`, or `screen` itself. */
export async function openStep(page: Page, stack: TestStack, screen: Screen, step: View) {
  await page.setViewportSize(DEFAULT_VIEWPORTS[screen.client]);
  await waitForRender(page);
  await openView(page, stack, step);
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
