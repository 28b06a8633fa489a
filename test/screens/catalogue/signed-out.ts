import type { Page } from '@playwright/test';
import { SAMPLE_PIN } from '../../../dev/factories/users';
import { enterCode, enterPin, signIn, submitPassword } from '../../e2e/support/auth';
import { crashTransactionsScreen } from '../../e2e/support/crash';
import { byButton, byDialog, byHeading, byTextbox, defineScreens } from '../screen';

async function passEmailCode(page, stack, email: string) {
  await enterCode(page, await submitPassword(page, stack, email));
}

/** Restarts the app, and answers its version check with `minimum` and a newer release. */
async function announceRelease(page: Page, minimum: string) {
  const json = {
    minimum,
    latest: '99.0.0',
    androidStoreUrl: 'https://store.example/rumbu',
    iosStoreUrl: null,
  };
  await page.goto('about:blank');
  await page.route('**/app/version', (route) => route.fulfill({ json }), { times: 1 });
  await page.goto('/');
}

// Each entry signs in as a different user, because the server limits codes per address.
export const SIGNED_OUT_SCREENS = defineScreens(
  'signed-out',
  { client: 'app', email: null },
  {
    'sign-in': { route: 'sign-in', taps: [], marker: byHeading('Welcome'), submitLabel: 'Sign in' },
    register: {
      route: 'register',
      taps: [byButton('Create an account')],
      marker: byHeading('Create your account'),
      submitLabel: 'Create account',
    },
    'forgot-password': {
      route: 'forgot-password',
      taps: [byButton('Forgot password')],
      marker: byHeading('Reset your password'),
      submitLabel: 'Send code',
      steps: {
        code: {
          prepare: (page) => byTextbox('Email')(page).fill('planner@example.com'),
          taps: [byButton('Send code')],
          marker: byHeading('Choose a password'),
          submitLabel: 'Save password',
        },
      },
    },
    activate: {
      route: 'activate',
      taps: [byButton('Activate your account')],
      marker: byHeading('Activate your account'),
      submitLabel: 'Send code',
    },
    code: {
      route: 'sign-in',
      prepare: (page, stack) => submitPassword(page, stack, 'history@example.com'),
      taps: [],
      marker: byHeading('Check your email'),
    },
    'new-pin': {
      route: 'pin',
      prepare: (page, stack) => passEmailCode(page, stack, 'first@example.com'),
      taps: [],
      marker: byHeading('Choose a PIN'),
      steps: {
        repeat: {
          prepare: (page) => enterPin(page, SAMPLE_PIN),
          marker: byHeading('Confirm your PIN'),
        },
      },
    },
    pin: {
      route: 'pin',
      prepare: (page, stack) => passEmailCode(page, stack, 'retiring@example.com'),
      taps: [],
      marker: byHeading('Enter your PIN'),
      steps: { replace: { taps: [byButton('Forgot PIN')], marker: byDialog('Replace your PIN') } },
    },
    biometrics: {
      route: 'biometrics',
      async prepare(page, stack) {
        await passEmailCode(page, stack, 'withdraw@example.com');
        await enterPin(page, SAMPLE_PIN);
      },
      taps: [],
      marker: byButton('Turn on'),
    },
    unlock: {
      route: 'index',
      async prepare(page, stack) {
        await signIn(page, stack, { email: 'ineligible@example.com' });
        await page.reload();
      },
      taps: [],
      marker: byHeading('Unlock Rumbu'),
      steps: {
        'wrong-pin': {
          prepare: (page) => enterPin(page, '905173'),
          marker: (page) => page.getByRole('alert'),
        },
        'sign-out': { taps: [byButton('Forgot PIN')], marker: byDialog('Sign out') },
      },
    },
    'update-available': {
      route: 'sign-in',
      prepare: (page) => announceRelease(page, '1.0.0'),
      taps: [],
      marker: byButton('Update'),
    },
    'update-required': {
      route: 'index',
      prepare: (page) => announceRelease(page, '99.0.0'),
      taps: [],
      marker: byHeading('Update Rumbu'),
    },
    crash: {
      route: 'index',
      async prepare(page, stack) {
        await signIn(page, stack, { email: 'transfer@example.com' });
        // React logs the crash, and a console error fails the test.
        await page.evaluate(() => void (console.error = console.info));
        await crashTransactionsScreen(page, 'Invalid time');
      },
      taps: [],
      marker: byHeading('Something went wrong'),
    },
    'not-found': {
      route: '+not-found',
      prepare: (page) => page.goto('/no-such-page'),
      taps: [],
      marker: byHeading('Page not found'),
    },
  },
);
