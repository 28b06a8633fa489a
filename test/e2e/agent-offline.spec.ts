import { readFile } from 'node:fs/promises';
import { addDays } from 'date-fns';
import { createSampleUser } from '../../dev/factories/users';
import {
  enterContribution,
  getQueueRow,
  prepareMemberOffline,
  pressButton,
  recordContribution,
  restartApp,
  signInAgent,
} from './support/agent';
import { enterPin, getUnlockHeading, signIn } from './support/auth';
import { expect, test } from './support/fixtures';
import { openLargeAgentDevice } from './support/large-agent-device';
import { openTab } from './support/member';

const MEMBER = 'Ada Okafor';
const MEBIBYTE = 1024 * 1024;

async function goOfflineWithMember(page, stack, signInOptions = {}) {
  const scenario = await signInAgent(page, stack, signInOptions);
  await prepareMemberOffline(page, MEMBER);
  stack.network.isAirplaneMode = true;
  return scenario;
}

async function expectQueuedThenCredited(page, stack) {
  await recordContribution(page, MEMBER, '10,000');
  await openTab(page, 'Queue');
  await expect(getQueueRow(page, MEMBER, 'Queued')).toBeVisible();
  stack.network.isAirplaneMode = false;
  await expect(getQueueRow(page, MEMBER, 'Sent')).toBeVisible();
  await openTab(page, 'Members');
  await pressButton(page, /Ready offline/);
  await expect(page.getByText('+₦10,000.00')).toBeVisible();
}

async function signOut(page) {
  await openTab(page, 'More');
  await pressButton(page, 'Sign out');
  await page.getByRole('dialog').getByRole('button', { name: 'Sign out' }).click();
  await page.getByRole('button', { name: 'Sign in' }).waitFor();
}

test('acceptance 8: a contribution queued offline is sent on reconnecting', async ({
  page,
  stack,
}) => {
  await goOfflineWithMember(page, stack);
  await expectQueuedThenCredited(page, stack);
});

test("a queued contribution is listed on its member's screen", async ({ page, stack }) => {
  await goOfflineWithMember(page, stack);
  await recordContribution(page, MEMBER, '10,000');
  await pressButton(page, /Ready offline/);
  await expect(getQueueRow(page, MEMBER, 'Queued')).toContainText('₦10,000.00');
});

test('acceptance 8: the same after a cold start with the API unreachable', async ({
  page,
  stack,
}) => {
  await goOfflineWithMember(page, stack);
  await restartApp(page);
  await expectQueuedThenCredited(page, stack);
});

test('biometrics unlock offline, and the queue later sends from Settings', async ({
  page,
  stack,
}) => {
  page.on('dialog', (prompt) => prompt.accept());
  const scenario = await goOfflineWithMember(page, stack, { enablesBiometrics: true });
  await page.goto('/');
  await recordContribution(page, MEMBER, '5000');
  await openTab(page, 'More');
  await pressButton(page, /^Settings/);
  stack.network.isAirplaneMode = false;
  await expect.poll(scenario.listRecordedTransactions).toHaveLength(1);
});

test('a shared receipt says whether the money is credited', async ({ page, stack }) => {
  async function shareReceipt() {
    const download = page.waitForEvent('download');
    await pressButton(page, 'Share receipt');
    return readFile(await (await download).path(), 'utf8');
  }
  await goOfflineWithMember(page, stack);
  await enterContribution(page, MEMBER, '10000');
  await pressButton(page, 'Record');
  expect(await shareReceipt()).toMatch(/Not credited yet\..*Total: ₦10,150\.00/s);
  stack.network.isAirplaneMode = false;
  await page.getByText("This contribution is in the member's pension.").waitFor();
  expect(await shareReceipt()).toContain('\nCredited.');
});

test('a second contribution on one day is questioned', async ({ page, stack }) => {
  await goOfflineWithMember(page, stack);
  await recordContribution(page, MEMBER, '5000');
  await enterContribution(page, MEMBER, '5000');
  await expect(page.getByText('Already recorded for this member today: ₦5,000.00.')).toBeVisible();
});

test('after Send now fails offline, the item can still be deleted', async ({ page, stack }) => {
  await goOfflineWithMember(page, stack);
  await recordContribution(page, MEMBER, '5000');
  await openTab(page, 'Queue');
  await pressButton(page, 'Send now');
  await page.getByText('No internet connection').waitFor();
  await getQueueRow(page, MEMBER, 'Queued').click();
  await pressButton(page, `Delete: ${MEMBER}`);
  await pressButton(page, 'Delete');
  await pressButton(page, 'Back');
  await expect(page.getByText('Nothing to send')).toBeVisible();
});

test('the day sheet adds up offline', async ({ page, stack }) => {
  await goOfflineWithMember(page, stack);
  await recordContribution(page, MEMBER, '5000');
  await recordContribution(page, MEMBER, '1000');
  await openTab(page, 'Dashboard');
  await pressButton(page, 'Day sheet');
  await expect(page.getByRole('group', { name: 'Queued (2): ₦6,000.00' })).toBeVisible();
  await expect(page.getByRole('group', { name: 'Total with fees: ₦6,090.00' })).toBeVisible();
});

test('a contribution that cannot be stored shows an error and no receipt', async ({
  page,
  stack,
}) => {
  await goOfflineWithMember(page, stack);
  await enterContribution(page, MEMBER, '5000');
  await page.evaluate(() => {
    Storage.prototype.setItem = () => {
      throw new Error('QuotaExceededError');
    };
  });
  await pressButton(page, 'Record');
  await expect(page.getByText('Your phone could not save this.')).toBeVisible();
  await expect(page.getByRole('heading', { name: 'Receipt' })).toBeHidden();
});

test('signing out with unsent work is questioned', async ({ page, stack }) => {
  await goOfflineWithMember(page, stack);
  await recordContribution(page, MEMBER, '5000');
  await openTab(page, 'More');
  await pressButton(page, 'Sign out');
  await expect(page.getByRole('dialog')).toContainText('You have 1 unsent item.');
});

test("the Dashboard's offline copy names no member", async ({ page, stack }) => {
  await signInAgent(page, stack);
  await recordContribution(page, MEMBER, '10,000');
  await page.getByRole('button', { name: /Ada Okafor.*₦10,000/ }).waitFor();
  stack.network.isAirplaneMode = true;
  await restartApp(page);
  await page.getByRole('group', { name: /^Members: / }).waitFor();
  await expect(page.getByText(MEMBER)).toHaveCount(0);
});

test('the Dashboard warns two days before the session expires', async ({ page, stack }) => {
  await goOfflineWithMember(page, stack);
  await page.clock.install({ time: addDays(new Date(), 28) });
  await restartApp(page);
  await expect(page.getByText('Your sign-in ends soon')).toBeVisible();
});

test("a second agent gets none of the first one's data, who gets it back", async ({
  page,
  stack,
}) => {
  const { agent, listRecordedTransactions } = await goOfflineWithMember(page, stack);
  await recordContribution(page, MEMBER, '5000');
  await signOut(page);
  stack.network.isAirplaneMode = false;

  await signIn(page, stack, await createSampleUser(stack.dependencies, 'agent'));
  await openTab(page, 'Members');
  await expect(page.getByText('No members yet')).toBeVisible();
  await openTab(page, 'Queue');
  await expect(page.getByText('Nothing to send')).toBeVisible();
  await signOut(page);
  expect(await listRecordedTransactions()).toEqual([]);

  stack.clock.advanceBy({ minutes: 2 });
  await signIn(page, stack, agent);
  await openTab(page, 'Queue');
  await expect(getQueueRow(page, MEMBER, 'Sent')).toBeVisible();
});

test('five wrong PINs across a restart force a sign-in and keep the queue', async ({
  page,
  stack,
}) => {
  const { agent } = await goOfflineWithMember(page, stack);
  await recordContribution(page, MEMBER, '5000');
  await page.goto('/');
  for (const feedback of [/4 tries/, /3 tries/, /2 tries/, /One more wrong/]) {
    await enterPin(page, '909090');
    await page.getByText(feedback).waitFor();
  }
  await page.goto('/');
  await expect(page.getByText('One more wrong try signs you out.')).toBeVisible();
  await enterPin(page, '909090');
  await expect(getUnlockHeading(page)).toBeHidden();

  stack.network.isAirplaneMode = false;
  stack.clock.advanceBy({ minutes: 2 });
  await signIn(page, stack, agent);
  await openTab(page, 'Queue');
  await expect(getQueueRow(page, MEMBER, 'Sent')).toBeVisible();
});

test('200 items arrive once and in order across lost replies and restarts', async ({
  page,
  stack,
}) => {
  const counts = { memberCount: 10, queuedCount: 200, draftCount: 0 };
  const { references } = await openLargeAgentDevice(page, stack, counts);
  async function listReceivedReferences() {
    const rows = await stack.db
      .selectFrom('agentContributions')
      .selectAll()
      .orderBy('id')
      .execute();
    return rows.map((row) => row.reference);
  }
  stack.network.isAirplaneMode = false;
  for (const receivedCount of [20, 50]) {
    stack.network.dropsNextReply = true;
    await restartApp(page);
    await expect
      .poll(async () => (await listReceivedReferences()).length, {
        intervals: [20],
        timeout: 60_000,
      })
      .toBeGreaterThan(receivedCount);
  }
  await restartApp(page);
  await expect.poll(listReceivedReferences, { timeout: 60_000 }).toEqual(references);
});

test("a full day's data stays under half of Android's storage limits", async ({ page, stack }) => {
  const { members } = await openLargeAgentDevice(page, stack);
  await openTab(page, 'Queue');
  await expect(page.getByText('500 items to send')).toBeVisible();
  await openTab(page, 'Members');
  await page.getByLabel('Search members').fill(members[499].memberNumber);
  await expect(page.getByRole('button', { name: 'Ready offline' })).toHaveCount(1);

  const rowSizes = await page.evaluate(() =>
    Object.entries(localStorage).map(([key, value]) => key.length + value.length),
  );
  expect(rowSizes.reduce((sum, size) => sum + size)).toBeLessThan(3 * MEBIBYTE);
  expect(Math.max(...rowSizes)).toBeLessThan(MEBIBYTE);
});

test('stored members and contributions are encrypted', async ({ page, stack }) => {
  await goOfflineWithMember(page, stack);
  await recordContribution(page, MEMBER, '5000');
  const decodedValues = await page.evaluate(() =>
    Object.entries(localStorage)
      .filter(([key]) => /^rumbu\.agent\.(queue|.*\.members)\./.test(key))
      .map(([, value]) => atob(value)),
  );
  expect(decodedValues.map((value) => value.includes(MEMBER))).toEqual([false, false]);
});
