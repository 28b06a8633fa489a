import type { Locator, Page } from '@playwright/test';
import type { TestStack } from '../support/stack';

export type Locate = (page: Page) => Locator;

export interface Screen {
  /** Unique. It also names the screen's screenshots. */
  name: string;
  client: 'app' | 'office';
  /** A file name in app/ without its extension, or a path of the office's router. */
  route: string;
  /** The sample user who opens the screen, or null for a signed-out visitor. */
  email: string | null;
  /** Runs before `taps`, for a screen that taps alone cannot reach. */
  prepare?: (page: Page, stack: TestStack) => Promise<unknown>;
  /** The controls to press, starting from Home, Dashboard, Overview or Sign in. */
  taps: Locate[];
  /** The screen has loaded when this is visible and no spinner is. */
  marker: Locate;
  /** A sample user for whom the same taps show the empty state. */
  emptyEmail?: string;
  /** Set when the last tap sends a request whose failure the screen shows with Retry. */
  hasErrorState?: boolean;
  /** The button that submits the screen's form. The untouched form is invalid. */
  submitLabel?: string;
}

export type ScreenDetails = Pick<Screen, 'route' | 'taps' | 'marker'> & Partial<Screen>;

/** A string matches the start of the accessible name, which also holds a row's subtitle. */
function createLocatorFactory(role: Parameters<Page['getByRole']>[0]) {
  return (name: string | RegExp): Locate => {
    const pattern = typeof name === 'string' ? new RegExp(`^${name}`) : name;
    return (page) => page.getByRole(role, { name: pattern }).first();
  };
}

export const byButton = createLocatorFactory('button');
export const byHeading = createLocatorFactory('heading');
export const byLink = createLocatorFactory('link');
export const byRadio = createLocatorFactory('radio');
export const byTab = createLocatorFactory('tab');
export const byTextbox = createLocatorFactory('textbox');

/** Names each entry of `screens` as `<prefix>-<key>` and applies `defaults` to it. */
export function defineScreens(
  prefix: string,
  defaults: Pick<Screen, 'client' | 'email'> & Partial<Screen>,
  screens: Record<string, ScreenDetails>,
): Screen[] {
  return Object.entries(screens).map(([key, details]) => ({
    name: `${prefix}-${key}`,
    ...defaults,
    ...details,
  }));
}
