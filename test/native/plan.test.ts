import { expect, jest, test } from '@jest/globals';
import { launchSignedIn } from './support/app';
import { nativeModules } from './support/native-modules';
import { setUpServer } from './support/server';

const server = setUpServer();

async function openProjection() {
  const { app } = await launchSignedIn(server);
  await app.pressControl('Plan', 'tab');
  await app.pressControl('Projection', 'radio');
  await app.fillField('Current age', '30');
  await app.fillField('Retirement age', '60');
  return app;
}

test('the estimate is repeated above the open keyboard', async () => {
  const app = await openProjection();
  const { DeviceEventEmitter } = jest.requireActual('react-native');
  const endCoordinates = { screenX: 0, screenY: 500, width: 390, height: 344 };
  await app.act(async () => DeviceEventEmitter.emit('keyboardDidShow', { endCoordinates }));
  const estimates = app.screen.getAllByLabelText('Estimated value at 60 (nominal): ₦22,604,879.25');
  expect(estimates).toHaveLength(2);
});

test('a screen reader steps through the chart', async () => {
  const app = await openProjection();
  const chart = app.screen.getByLabelText('Estimated value by age');
  await app.fireEvent(chart, 'accessibilityAction', { nativeEvent: { actionName: 'decrement' } });
  expect(chart).toHaveAccessibilityValue({ text: /^At age 59: / });
});

test('a statement is printed and sent to the share sheet', async () => {
  const { ExpoPrint, ExpoSharing } = nativeModules;
  const { app, member } = await launchSignedIn(server);
  await app.pressControl('Statements');
  await app.pressControl('Download PDF');
  await app.waitFor(() => expect(ExpoSharing.shareAsync).toHaveBeenCalled());
  expect(ExpoPrint.printToFileAsync.mock.lastCall[0].html).toContain(member.memberNumber);
  expect(ExpoSharing.shareAsync.mock.lastCall[0]).toMatch(/Rumbu-statement-.+\.pdf$/);
});

test("the hide switch masks a statement's summary", async () => {
  const { app } = await launchSignedIn(server);
  await app.pressControl('Hide amounts');
  await app.pressControl('Statements');
  expect(await app.screen.findByLabelText('Closing value: ₦••••••')).toBeOnTheScreen();
});
