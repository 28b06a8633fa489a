import type { Locator, Page } from '@playwright/test';
import type { NetworkFaults } from '../../dev/network-faults';
import type { TestStack } from '../support/stack';

export type Locate = (page: Page) => Locator;

/** What the checks and the screenshots look at: a screen, a dialog or a later step of a flow. */
export interface View {
  /** Unique. It also names the view's screenshots. */
  name: string;
  /** Runs before `taps`, for a view that taps alone cannot reach. */
  prepare?: (page: Page, stack: TestStack) => Promise<unknown>;
  /** The controls to press. A screen's taps start from Home, Dashboard, Overview or Sign in. */
  taps: Locate[];
  /** The view has loaded when this is visible and no spinner is. */
  marker: Locate;
  /** The button that submits the view's form. The untouched form is invalid. */
  submitLabel?: string;
}

export interface Screen extends View {
  client: 'app' | 'office';
  /** A file name in app/ without its extension, or a path of the office's router. */
  route: string;
  /** The sample user who opens the screen, or null for a signed-out visitor. */
  email: string | null;
  /** A sample user for whom the same taps show the empty state. */
  emptyEmail?: string;
  /** Set when the last tap sends a request whose failure the screen shows with Retry. */
  hasErrorState?: boolean;
  /**
   * Dialogs and later steps, in order. Each starts from the view before it, whose dialog is still
   * open. They may change data, so the benchmark does not open them.
   */
  steps: View[];
}

/** Keyed by the suffix of each step's name. */
export type StepDetails = Record<string, Pick<View, 'marker'> & Partial<Omit<View, 'name'>>>;

export type ScreenDetails = Pick<Screen, 'route' | 'taps' | 'marker'> &
  Partial<Omit<Screen, 'steps'>> & { steps?: StepDetails };

/** A string matches the start of the accessible name, which also holds a row's subtitle. */
function createLocatorFactory(role: Parameters<Page['getByRole']>[0]) {
  return (name: string | RegExp): Locate => {
    const pattern = typeof name === 'string' ? new RegExp(`^${name}`) : name;
    return (page) => page.getByRole(role, { name: pattern }).first();
  };
}

export const byButton = createLocatorFactory('button');
export const byDialog = createLocatorFactory('dialog');
export const byHeading = createLocatorFactory('heading');
export const byLink = createLocatorFactory('link');
export const byRadio = createLocatorFactory('radio');
export const byTab = createLocatorFactory('tab');
export const byTextbox = createLocatorFactory('textbox');

/** A button of the open dialog, whose name the covered screen may also use. */
export function byDialogButton(name: string | RegExp): Locate {
  return (page) => page.getByRole('dialog').getByRole('button', { name, exact: true });
}

/** Returns a `prepare` that sets `faults`, which then hold until another step clears them. */
export function createFaultSetter(faults: Partial<NetworkFaults>): View['prepare'] {
  return async (_page, stack) => Object.assign(stack.network, faults);
}

/** Names each entry of `screens` as `<prefix>-<key>` and applies `defaults` to it. */
export function defineScreens(
  prefix: string,
  defaults: Pick<Screen, 'client' | 'email'> & Partial<Screen>,
  screens: Record<string, ScreenDetails>,
): Screen[] {
  return Object.entries(screens).map(([key, { steps = {}, ...details }]) => ({
    name: `${prefix}-${key}`,
    ...defaults,
    ...details,
    steps: Object.entries(steps).map(([stepKey, step]) => ({
      name: `${prefix}-${key}-${stepKey}`,
      taps: [],
      ...step,
    })),
  }));
}
