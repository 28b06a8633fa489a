import { afterEach, jest } from '@jest/globals';

const QUERY_TIMEOUT_MS = 60_000;

let unmountApp = async () => {};
afterEach(() => unmountApp());

/** The cache's garbage collection timers would keep Jest running for five minutes. */
function disableQueryGarbageCollection() {
  const { queryClient } = jest.requireActual('@/config/query-client');
  const { queries, mutations } = queryClient.getDefaultOptions();
  queryClient.setDefaultOptions({
    queries: { ...queries, gcTime: Infinity },
    mutations: { ...mutations, gcTime: Infinity },
  });
}

/** Starts the production entry with fresh modules. Only what is on the device outlives a launch. */
export async function launchApp() {
  await unmountApp();
  jest.resetModules();
  const testingLibrary = jest.requireActual('@testing-library/react-native');
  const { createElement } = jest.requireActual('react');
  const { AppRegistry } = jest.requireActual('react-native');
  const registerComponent = jest.spyOn(AppRegistry, 'registerComponent');
  jest.requireActual('../../../index');
  const [, getRootComponent] = registerComponent.mock.lastCall;
  disableQueryGarbageCollection();

  testingLibrary.configure({ asyncUtilTimeout: QUERY_TIMEOUT_MS });
  unmountApp = testingLibrary.cleanupAsync;
  const screen = await testingLibrary.renderAsync(createElement(getRootComponent()));
  // Replies from a real server arrive outside `act`, which React would report as an error.
  globalThis.IS_REACT_ACT_ENVIRONMENT = false;
  const user = testingLibrary.userEvent.setup();
  return {
    screen,
    act: testingLibrary.act,
    waitFor: testingLibrary.waitFor,
    fireEvent: testingLibrary.fireEventAsync,
    pressControl: async (name, role = 'button') =>
      user.press(await screen.findByRole(role, { name, disabled: false })),
    fillField: async (label, text) =>
      testingLibrary.fireEventAsync.changeText(await screen.findByLabelText(label), text),
  };
}

export async function submitPassword(app, { email, password }) {
  await app.fillField('Email', email);
  await app.fillField('Password', password);
  await app.pressControl('Sign in');
  await app.screen.findByLabelText('6-digit code');
}

/** Passes the password and the emailed code, which leaves the app at the PIN step. */
export async function submitCredentials(app, server, member) {
  await submitPassword(app, member);
  await app.fillField('6-digit code', await server.runCommand('getEmailedCode', member.email));
}

export function findTotalValue(app, amount = '₦0.00') {
  return app.screen.findByLabelText(`Total value: ${amount}`);
}

/** Creates a member and signs in through the screens, ending on Home. */
export async function launchSignedIn(server, { enablesBiometrics = false } = {}) {
  const member = await server.runCommand('createMember');
  const app = await launchApp();
  await submitCredentials(app, server, member);
  await app.fillField('PIN', member.pin);
  await app.pressControl(enablesBiometrics ? 'Turn on' : 'Not now');
  await findTotalValue(app);
  return { app, member };
}

/** Signs in and starts a payment of ₦10,000 with a new card. */
export async function startPayment(server) {
  const { app, member } = await launchSignedIn(server);
  await app.pressControl('Add Fund', 'tab');
  await app.fillField('Amount', '10000');
  await app.pressControl('Pay ₦10,150.00');
  return { app, member };
}
