import { createMember, createSampleUser, SAMPLE_PIN } from '../../dev/factories/users';
import { endUserSessions } from '../../server/src/auth/sessions';
import { WRONG_PIN } from '../support/sign-in';
import { enterPin, getUnlockHeading, signIn, unlockApp } from './support/auth';
import { expect, test } from './support/fixtures';
import { openTab } from './support/member';

/** Opens a form under a controllable clock, and returns one of its fields. */
async function openForm(page, stack) {
  await page.clock.install();
  await signIn(page, stack, await createMember(stack.dependencies));
  await page.goto('/change-password');
  await unlockApp(page);
  const field = page.getByRole('textbox', { name: 'New password' });
  await field.fill('half typed');
  return field;
}

async function enterFourWrongPins(page) {
  for (const expected of ['4 tries left', '3 tries left', '2 tries left', 'One more wrong try']) {
    await enterPin(page, WRONG_PIN);
    await expect(page.getByRole('alert')).toContainText(expected);
  }
}

test('acceptance 7: Unlock appears after 5 idle minutes', async ({ page, stack }) => {
  await page.clock.install();
  await signIn(page, stack, await createMember(stack.dependencies));
  await page.clock.fastForward('05:00');
  await expect(getUnlockHeading(page)).toBeVisible();
});

test('typing postpones the lock', async ({ page, stack }) => {
  const field = await openForm(page, stack);
  await page.clock.fastForward('03:00');
  await field.fill('typed some more');
  await page.clock.fastForward('03:00');
  await field.click();
  await expect(getUnlockHeading(page)).toBeHidden();
});

test('a form keeps its text through the lock', async ({ page, stack }) => {
  const field = await openForm(page, stack);
  await page.clock.fastForward('05:00');
  await unlockApp(page);
  await expect(field).toHaveValue('half typed');
});

test('the lock hides the screen and its dialog from screen readers', async ({ page, stack }) => {
  await openForm(page, stack);
  await page.getByRole('button', { name: 'Back' }).click();
  await page.getByRole('dialog').waitFor();
  await page.clock.fastForward('05:00');
  await expect(page.getByRole('heading')).toHaveText(['Unlock Rumbu']);
});

test('a launch reaches Home in three requests', async ({ page, stack }) => {
  await signIn(page, stack, await createMember(stack.dependencies));
  await page.goto('about:blank');
  const paths: string[] = [];
  page.on('request', (request) => {
    if (request.url().startsWith(stack.apiUrl)) paths.push(new URL(request.url()).pathname);
  });
  await page.goto('/');
  await unlockApp(page);
  await page.getByText(/^Total .*value$/i).waitFor();
  expect(paths.sort()).toEqual(['/app/version', '/auth/unlock', '/home']);
});

test('Home mounts behind Unlock, hidden from screen readers', async ({ page, stack }) => {
  await signIn(page, stack, await createMember(stack.dependencies));
  await page.reload();
  await page.getByRole('tablist', { includeHidden: true }).waitFor();
  await expect(page.getByRole('heading')).toHaveText(['Unlock Rumbu']);
});

test('a linked screen does not take the typed PIN from Unlock', async ({ page, stack }) => {
  await signIn(page, stack, await createMember(stack.dependencies));
  await page.goto('/change-pin');
  await getUnlockHeading(page).waitFor();
  await page.keyboard.type(SAMPLE_PIN, { delay: 300 });
  await expect(getUnlockHeading(page)).toBeHidden();
});

test('the keypad unlocks, and its delete key corrects a digit', async ({ page, stack }) => {
  await signIn(page, stack, await createMember(stack.dependencies));
  await page.reload();
  for (const name of ['7', 'Delete last digit', ...SAMPLE_PIN]) {
    await page.getByRole('button', { name, exact: true }).click();
  }
  await expect(getUnlockHeading(page)).toBeHidden();
});

test('a hardware keyboard unlocks', async ({ page, stack }) => {
  await signIn(page, stack, await createMember(stack.dependencies));
  await page.reload();
  await getUnlockHeading(page).waitFor();
  await page.keyboard.type(SAMPLE_PIN);
  await expect(getUnlockHeading(page)).toBeHidden();
});

test('biometrics unlock at launch', async ({ page, stack }) => {
  await signIn(page, stack, await createMember(stack.dependencies), { enablesBiometrics: true });
  page.once('dialog', (prompt) => prompt.accept());
  await page.goto('/devices');
  await expect(page.getByText('This device')).toBeVisible();
});

test('an offline member sees No internet connection with Retry', async ({ page, stack }) => {
  await signIn(page, stack, await createMember(stack.dependencies));
  stack.network.isAirplaneMode = true;
  await page.reload();
  await enterPin(page, SAMPLE_PIN);
  await expect(page.getByRole('alert')).toContainText('No internet connection');
  stack.network.isAirplaneMode = false;
  await page.getByRole('alert').getByRole('button', { name: 'Retry' }).click();
  await expect(getUnlockHeading(page)).toBeHidden();
});

test('a 401 leads to Unlock, and the screen then loads', async ({ page, stack }) => {
  await signIn(page, stack, await createMember(stack.dependencies));
  await page.getByText(/^Total .*value$/i).waitFor();
  stack.clock.advanceBy({ minutes: 16 });
  await openTab(page, 'Transactions');
  await expect(page.getByText('Your session expired. Unlock to continue.')).toBeVisible();
  await unlockApp(page);
  await expect(page.getByRole('heading', { name: 'No transactions yet' })).toBeVisible();
});

test('a session that was ended elsewhere leads to Sign in', async ({ page, stack }) => {
  const member = await createMember(stack.dependencies);
  await signIn(page, stack, member);
  await page.getByText(/^Total .*value$/i).waitFor();
  await endUserSessions(stack.dependencies, member.id);
  await openTab(page, 'Transactions');
  await expect(page.getByText('Your session has ended. Please sign in again.')).toBeVisible();
  await expect(page).toHaveURL('/sign-in');
});

for (const { role, isAirplaneMode } of [
  { role: 'member', isAirplaneMode: false },
  { role: 'agent', isAirplaneMode: true },
] as const) {
  const user = `an ${isAirplaneMode ? 'offline' : 'online'} ${role}`;
  test(`four wrong PINs, a restart and one more sign out ${user}`, async ({ page, stack }) => {
    await signIn(page, stack, await createSampleUser(stack.dependencies, role));
    stack.network.isAirplaneMode = isAirplaneMode;
    await page.reload();
    await enterFourWrongPins(page);
    await page.reload();
    await enterPin(page, WRONG_PIN);
    await expect(page).toHaveURL('/sign-in');
    await expect(page.getByText('Too many wrong PINs.')).toBeVisible();
  });
}
