import AxeBuilder from '@axe-core/playwright';
import { addHours } from 'date-fns';
import { postContribution } from '../../dev/factories/contributions';
import { createEmployerUser } from '../../dev/factories/employers';
import { createMember, createSampleUser } from '../../dev/factories/users';
import { expect, test } from './support/fixtures';
import { openOfficePage, signInToOffice, signOutOfOffice, submitDialog } from './support/office';

async function signInAsAdministrator(page, stack) {
  await signInToOffice(page, stack, await createSampleUser(stack.dependencies, 'administrator'));
}

async function openMemberRecord(page, stack) {
  const member = await createMember(stack.dependencies, { phone: '+2348031234567' });
  await postContribution(stack.dependencies, member.accountId, '2500000');
  await signInAsAdministrator(page, stack);
  await openOfficePage(page, 'Members');
  await page.getByRole('searchbox').fill('0803 123 4567');
  await page.getByRole('link', { name: 'Ada Okafor' }).click();
  await expect(page.getByRole('table', { name: 'Transactions' })).toContainText('+₦2,500,000.00');
}

test("a correction shows in the member's record and in the audit log", async ({
  officePage,
  stack,
}) => {
  await openMemberRecord(officePage, stack);
  const details = officePage.getByRole('region', { name: 'Details' });
  await details.getByRole('button', { name: 'Correct' }).click();
  await submitDialog(officePage, 'Save correction', {
    'Pension number': 'pen 100200300400',
    Reason: 'Letter from the regulator',
  });
  await expect(details).toContainText('PEN100200300400');
  await openOfficePage(officePage, 'Audit log');
  await expect(officePage.getByRole('row', { name: 'Member corrected' })).toContainText(
    'Letter from the regulator',
  );
});

test('the member record has no accessibility violation in either theme', async ({
  officePage,
  stack,
}) => {
  await openMemberRecord(officePage, stack);
  for (const colorScheme of ['light', 'dark'] as const) {
    await officePage.emulateMedia({ colorScheme, reducedMotion: 'reduce' });
    expect((await new AxeBuilder({ page: officePage }).analyze()).violations).toEqual([]);
  }
});

test('Escape warns before it discards input, then returns the focus', async ({
  officePage,
  stack,
}) => {
  await signInAsAdministrator(officePage, stack);
  await openOfficePage(officePage, 'Administrators');
  const trigger = officePage.getByRole('button', { name: 'Invite administrator' });
  await trigger.press('Enter');
  await officePage.getByLabel('Full name').fill('Ibrahim');
  await officePage.keyboard.press('Escape');
  await expect(officePage.getByRole('dialog')).toContainText('Press Escape again');
  await officePage.keyboard.press('Escape');
  await expect(trigger).toBeFocused();
});

test('an idle session leads to the sign-in page', async ({ officePage, stack }) => {
  await signInAsAdministrator(officePage, stack);
  await expect(officePage.getByText('Counting…')).toBeHidden();
  stack.clock.setTime(addHours(stack.clock.now(), 1));
  await openOfficePage(officePage, 'Members');
  await expect(officePage.getByRole('heading', { name: 'Sign in' })).toBeVisible();
});

test("an administrator's page is not found for an employer", async ({ officePage, stack }) => {
  await signInToOffice(officePage, stack, await createEmployerUser(stack.dependencies));
  await officePage.goto('/office/members');
  await expect(officePage.getByRole('heading', { name: 'Page not found' })).toBeVisible();
});

test("signing out leaves the last user's page", async ({ officePage, stack }) => {
  await signInAsAdministrator(officePage, stack);
  await openOfficePage(officePage, 'Members');
  await signOutOfOffice(officePage);
  await expect(officePage).toHaveURL('/office/');
});

test('opening a queue updates its waiting count', async ({ officePage, stack }) => {
  await signInAsAdministrator(officePage, stack);
  await expect(officePage.getByText('You are all caught up')).toBeVisible();
  await createMember(stack.dependencies, { kycStatus: 'pending' });
  await openOfficePage(officePage, 'KYC');
  await expect(officePage.getByRole('link', { name: /^KYC ?1 waiting$/ })).toBeVisible();
});

test("a new installation's overview leads through adding a bank and a priced PFA", async ({
  officePage,
  stack,
}) => {
  await signInAsAdministrator(officePage, stack);
  await officePage.getByRole('link', { name: 'Set them up' }).click();
  await officePage.getByRole('button', { name: 'Add bank' }).click();
  await submitDialog(officePage, 'Add', { Name: 'Confluence Bank', 'Bank code': '902' });
  await officePage.getByRole('button', { name: 'Add PFA' }).click();
  await submitDialog(officePage, 'Add', { Name: 'Harmattan Pensions' });
  await officePage.getByRole('link', { name: 'Publish one' }).click();
  await officePage.getByRole('button', { name: 'Publish price' }).click();
  await submitDialog(officePage, 'Publish', { 'Price of one unit (₦)': '2.5' });
  await openOfficePage(officePage, 'Overview');
  await expect(officePage.getByRole('heading', { name: 'Overview' })).toBeVisible();
  await expect(officePage.getByText('Members cannot open a pension yet')).toBeHidden();
});
