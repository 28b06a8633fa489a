import { SAMPLE_PIN } from '../../../dev/factories/users';
import { enterCode, enterPin, signIn, submitPassword } from '../../e2e/support/auth';
import { byButton, byHeading, defineScreens } from '../screen';

async function passEmailCode(page, stack, email: string) {
  await enterCode(page, await submitPassword(page, stack, email));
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
    },
    pin: {
      route: 'pin',
      prepare: (page, stack) => passEmailCode(page, stack, 'retiring@example.com'),
      taps: [],
      marker: byHeading('Enter your PIN'),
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
    },
    'not-found': {
      route: '+not-found',
      prepare: (page) => page.goto('/no-such-page'),
      taps: [],
      marker: byHeading('Page not found'),
    },
  },
);
