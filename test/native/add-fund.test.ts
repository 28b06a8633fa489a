import { expect, test } from '@jest/globals';
import { Platform } from 'react-native';
import { findTotalValue, startPayment } from './support/app';
import { setUpServer } from './support/server';

// Android does not ask before it follows the redirect of a form POST; it only reports the load.
const NAVIGATION_EVENT = Platform.select({
  ios: 'shouldStartLoadWithRequest',
  android: 'loadingStart',
});

const server = setUpServer();

function findWebView(app) {
  return app.waitFor(() => app.screen.UNSAFE_getByType('RNCWebView'));
}

async function submitCard(app, cardName) {
  const webView = await findWebView(app);
  const paymentUrl = webView.props.newSource.uri;
  const url = await server.runCommand('submitCard', { paymentUrl, cardName });
  await app.fireEvent(webView, NAVIGATION_EVENT, { nativeEvent: { url } });
}

test('a card payment in the web view reaches Home', async () => {
  const { app, member } = await startPayment(server);
  await submitCard(app, 'visa');
  await app.screen.findByText('Payment successful');
  await app.pressControl('Done');
  expect(await findTotalValue(app, '₦10,000.00')).toBeOnTheScreen();
  expect(await server.runCommand('listTransactions', member.accountId)).toMatchObject([
    { kind: 'self', amount: '10000.00', fee: '150.00' },
  ]);
});

test('a declined card credits nothing', async () => {
  const { app, member } = await startPayment(server);
  await submitCard(app, 'declined');
  expect(await app.screen.findByText('Payment failed')).toBeOnTheScreen();
  expect(await server.runCommand('listTransactions', member.accountId)).toHaveLength(0);
});

test('a card page that fails to load offers Retry', async () => {
  const { app } = await startPayment(server);
  await app.fireEvent(await findWebView(app), 'error');
  await app.pressControl('Retry');
  expect(await findWebView(app)).toBeOnTheScreen();
});
