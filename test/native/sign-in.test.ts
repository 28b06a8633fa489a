import { expect, test } from '@jest/globals';
import { findTotalValue, launchApp, launchSignedIn, submitCredentials } from './support/app';
import { keychain } from './support/native-modules';
import { setUpServer } from './support/server';

const server = setUpServer();

test('a first sign-in sets a PIN and ends on Home', async () => {
  const member = await server.runCommand('createMember', { hasPin: false });
  const app = await launchApp();
  await submitCredentials(app, server, member);
  await app.screen.findByText('Choose a PIN');
  await app.fillField('PIN', member.pin);
  await app.screen.findByText('Confirm your PIN');
  await app.fillField('PIN', member.pin);
  await app.pressControl('Not now');
  expect(await findTotalValue(app)).toBeOnTheScreen();
});

test('the PIN unlocks the next launch', async () => {
  const { member } = await launchSignedIn(server);
  const app = await launchApp();
  await app.screen.findByText('Unlock Rumbu');
  await app.fillField('PIN', member.pin);
  expect(await findTotalValue(app)).toBeOnTheScreen();
});

test('biometrics unlock the next launch', async () => {
  await launchSignedIn(server, { enablesBiometrics: true });
  expect(await findTotalValue(await launchApp())).toBeOnTheScreen();
});

test('a launch without the keychain items opens Sign in', async () => {
  await launchSignedIn(server);
  keychain.clear();
  const app = await launchApp();
  expect(await app.screen.findByRole('button', { name: 'Sign in' })).toBeOnTheScreen();
});
