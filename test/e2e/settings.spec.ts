import { createMember, createSampleUser } from '../../dev/factories/users';
import { signIn, unlockApp } from './support/auth';
import { expect, test } from './support/fixtures';
import { openFromMore } from './support/member';
import { openOfficePage, signInToOffice, submitDialog } from './support/office';

async function requestClosure(page) {
  await openFromMore(page, 'Settings');
  await page.getByRole('button', { name: 'Close account' }).click();
  await page.getByRole('textbox', { name: 'Why are you leaving?' }).fill('Moving abroad');
  await page.getByRole('button', { name: 'Ask to close my account' }).click();
  await page.getByRole('heading', { name: 'We have your request' }).waitFor();
}

test('the profile shows the member number', async ({ page, stack }) => {
  const member = await createMember(stack.dependencies);
  await signIn(page, stack, member);
  await openFromMore(page, 'Profile:');
  await expect(
    page.getByRole('group', { name: `Member number: ${member.memberNumber}` }),
  ).toBeVisible();
});

test('the dark theme survives a restart', async ({ page, stack }) => {
  await signIn(page, stack, await createMember(stack.dependencies));
  await openFromMore(page, 'Settings');
  await page.getByRole('radio', { name: 'Dark' }).click();
  await page.goto('/');
  await unlockApp(page);
  await expect(page.getByRole('heading', { name: 'Ada' })).toHaveCSS('color', 'rgb(248, 250, 252)');
});

test('a member cancels their request to close the account', async ({ page, stack }) => {
  await signIn(page, stack, await createMember(stack.dependencies));
  await requestClosure(page);
  await page.getByRole('button', { name: 'Keep my account' }).click();
  await expect(page.getByRole('button', { name: 'Ask to close my account' })).toBeVisible();
});

test('the back office closes an empty account on request', async ({ page, officePage, stack }) => {
  await signIn(page, stack, await createMember(stack.dependencies));
  await requestClosure(page);
  await signInToOffice(
    officePage,
    stack,
    await createSampleUser(stack.dependencies, 'administrator'),
  );
  await openOfficePage(officePage, 'Closures');
  await officePage.getByRole('button', { name: 'Close account' }).click();
  await submitDialog(officePage, 'Close account');
  await officePage.getByRole('tab', { name: 'Closed' }).click();
  await expect(officePage.getByRole('row', { name: 'Moving abroad' })).toContainText('Ada Okafor');
});
