import { enableCrashReports } from '../support/sentry-dsn';
import { signIn, unlockApp } from './support/auth';
import { crashTransactionsScreen } from './support/crash';
import { test as baseTest, expect } from './support/fixtures';
import { createFundedMember } from './support/member';

// React logs the crash, and the default context fails a test on any console error.
const test = baseTest.extend({
  async context({ browser, baseURL }, provide) {
    const context = await browser.newContext({ baseURL });
    await provide(context);
    await context.close();
  },
});

/** Gives the preview a DSN on its own origin, and returns the bodies that are sent to it. */
async function captureEnvelopes(page, stack) {
  const envelopes = [];
  await page.route('**/api/1/envelope/**', (route) => {
    envelopes.push(route.request().postData());
    return route.fulfill({ json: {} });
  });
  await enableCrashReports(page);
  return envelopes;
}

test('the report of a crash while signed in holds no personal data', async ({ page, stack }) => {
  const envelopes = await captureEnvelopes(page, stack);
  const member = await createFundedMember(stack);
  const homeRequest = page.waitForRequest(`${stack.apiUrl}/home`, { timeout: 0 });
  await signIn(page, stack, member);
  const accessToken = (await homeRequest).headers().authorization.replace('Bearer ', '');
  const personalValues = [
    'Okafor',
    member.email,
    member.phone,
    member.id,
    '10,000.00',
    '10000.00',
    accessToken,
  ];
  await crashTransactionsScreen(page, personalValues.join('\n'));
  await expect.poll(() => envelopes.join()).toContain('RangeError');
  expect(personalValues.filter((value) => envelopes.join().includes(value))).toEqual([]);
});

test('only the error and its breadcrumbs are sent', async ({ page, stack }) => {
  const envelopes = await captureEnvelopes(page, stack);
  await signIn(page, stack, await createFundedMember(stack));
  await crashTransactionsScreen(page, 'Invalid time');
  await expect.poll(() => envelopes.length).toBe(1);
  const [, itemHeader, event, ...otherItems] = envelopes[0]
    .split('\n')
    .map((line) => JSON.parse(line));
  expect([itemHeader, ...otherItems]).toEqual([{ type: 'event' }]);
  expect(event.exception.values[0].stacktrace.frames).not.toEqual([]);
  expect(event.breadcrumbs.map(({ message }) => message)).toEqual(
    expect.arrayContaining(['(member)/(tabs)/transactions', 'GET /transactions 200']),
  );
});

test('Retry on the crash screen returns to the app', async ({ page, stack }) => {
  await signIn(page, stack, await createFundedMember(stack));
  await crashTransactionsScreen(page, 'Invalid time');
  await page.evaluate(() => void window.restoreDate());
  await page.getByRole('button', { name: 'Retry' }).click();
  await unlockApp(page);
  await expect(page.getByRole('tab', { name: 'Home' })).toBeVisible();
});
