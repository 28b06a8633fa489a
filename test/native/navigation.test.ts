import { expect, jest, test } from '@jest/globals';
import { Platform } from 'react-native';
import { launchApp, launchSignedIn, startPayment, submitPassword } from './support/app';
import { setUpServer } from './support/server';

const server = setUpServer();

async function openCardPage() {
  const { app } = await startPayment(server);
  await app.screen.findByText('Card details');
  return app;
}

function pressBackButton(app) {
  const { DeviceEventEmitter } = jest.requireActual('react-native');
  return app.act(async () => DeviceEventEmitter.emit('hardwareBackPress'));
}

if (Platform.OS === 'android') {
  test('the back button returns from the code to the sign-in form', async () => {
    const member = await server.runCommand('createMember');
    const app = await launchApp();
    await submitPassword(app, member);
    await pressBackButton(app);
    expect(app.screen.getByLabelText('Email')).toHaveDisplayValue(member.email);
  });

  test('the back button returns from the card page to the filled form', async () => {
    const app = await openCardPage();
    await pressBackButton(app);
    expect(await app.screen.findByLabelText('Amount')).toHaveDisplayValue('10,000');
  });
}

if (Platform.OS === 'ios') {
  test('a swipe cannot close the card page', async () => {
    const app = await openCardPage();
    const topScreen = app.screen.UNSAFE_getAllByType('RNSScreen').at(-1);
    expect(topScreen.props.gestureEnabled).toBe(false);
  });

  test("a dialog's background is 420 points wide in a wider window", async () => {
    const { app } = await launchSignedIn(server);
    await app.pressControl('More', 'tab');
    await app.pressControl('Sign out');
    expect(await app.screen.findByTestId('modal-surface-outer-layer')).toHaveStyle({ width: 420 });
  });
}
