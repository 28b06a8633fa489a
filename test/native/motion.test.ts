import { expect, jest, test } from '@jest/globals';
import { launchSignedIn } from './support/app';
import { setUpServer } from './support/server';

const server = setUpServer();

/** The transitions of the native screens that are mounted while Add Fund is open. */
async function collectStackAnimations(isMotionReduced: boolean) {
  const { app } = await launchSignedIn(server);
  const { AccessibilityInfo } = jest.requireActual('react-native');
  for (const [eventName, listener] of AccessibilityInfo.addEventListener.mock.calls) {
    if (eventName === 'reduceMotionChanged') await app.act(async () => listener(isMotionReduced));
  }
  await app.pressControl('Add Fund', 'tab');
  await app.screen.findByLabelText('Amount');
  const screens = app.screen.root.findAllByType('RNSScreen');
  const stackScreens = screens.filter(({ props }) => props.stackPresentation);
  return new Set(stackScreens.map(({ props }) => props.stackAnimation));
}

test('Add Fund rises from the bottom', async () => {
  expect(await collectStackAnimations(false)).toContain('slide_from_bottom');
});

test('no screen is animated when the phone reduces motion', async () => {
  expect(await collectStackAnimations(true)).toEqual(new Set(['none']));
});
