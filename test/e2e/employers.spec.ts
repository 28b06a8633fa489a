import { readFile } from 'node:fs/promises';
import type { Page } from '@playwright/test';
import { MAX_SPREADSHEET_BYTES } from '@rumbu/contract/staff/spreadsheets';
import { sql } from 'kysely';
import { createMember, createSampleUser } from '../../dev/factories/users';
import { setUpEmployer, toCsv, toPayroll } from '../support/employers';
import type { TestStack } from '../support/stack';
import { signIn, unlockApp } from './support/auth';
import { expect, test } from './support/fixtures';
import {
  activateOfficeUser,
  openOfficePage,
  signInToOffice,
  signOutOfOffice,
  submitDialog,
} from './support/office';

function chooseFile(page: Page, buffer: Buffer) {
  return page
    .getByLabel('File')
    .setInputFiles({ name: 'payroll.csv', mimeType: 'text/csv', buffer });
}

async function openNewRemittance(page: Page) {
  await openOfficePage(page, 'Remittances');
  await page.getByRole('link', { name: 'New remittance' }).click();
}

/** The server receives a file, but cannot answer until `callback` has resolved. */
function runWithRemittancesLocked(stack: TestStack, callback: () => Promise<void>) {
  return stack.db.transaction().execute(async (transaction) => {
    await sql`lock table remittances`.execute(transaction);
    await callback();
  });
}

async function openAppRoute(page: Page, path: string) {
  await page.goto(path);
  await unlockApp(page);
}

test("a new employer's payment reaches a member's Home", async ({ page, officePage, stack }) => {
  test.slow();
  const administrator = await createSampleUser(stack.dependencies, 'administrator');
  const member = await createMember(stack.dependencies);
  const employerEmail = 'payroll@example.com';

  await test.step('an administrator adds the employer and invites its user', async () => {
    await signInToOffice(officePage, stack, administrator);
    await openOfficePage(officePage, 'Employers');
    await officePage.getByRole('button', { name: 'Add employer' }).click();
    await submitDialog(officePage, 'Add', { Name: 'Kaduna Textiles' });
    await officePage.getByRole('button', { name: 'Invite user' }).click();
    await submitDialog(officePage, 'Send invitation', {
      'Full name': 'Grace Yakubu',
      Email: employerEmail,
    });
    await signOutOfOffice(officePage);
  });

  await test.step('the employer uploads its staff list', async () => {
    await activateOfficeUser(officePage, stack, employerEmail);
    await openOfficePage(officePage, 'Staff');
    await officePage.getByRole('link', { name: 'Upload staff list' }).click();
    await chooseFile(
      officePage,
      toCsv('Name,Email', `Ada Okafor,${member.email}`, 'Ini Etim,ini@example.com'),
    );
    await officePage.getByRole('button', { name: 'Invite 2 people' }).click();
    await expect(officePage.getByRole('row', { name: 'Ada Okafor' })).toContainText('Invited');
  });

  await test.step('the member accepts the link', async () => {
    await signIn(page, stack, member);
    await openAppRoute(page, '/employers');
    await page.getByRole('button', { name: 'Accept Kaduna Textiles' }).click();
    await page.getByRole('button', { name: 'Accept and link' }).click();
    await expect(page.getByText('Linked since')).toBeVisible();
  });

  await test.step('the employer submits a remittance', async () => {
    await openNewRemittance(officePage);
    await chooseFile(
      officePage,
      toCsv('Member number,Amount', `${member.memberNumber},"₦12,500.00"`),
    );
    await officePage.getByRole('button', { name: 'Submit remittance' }).click();
    await expect(officePage.getByRole('region', { name: 'How to pay' })).toContainText(
      '₦12,687.50',
    );
    await expect(officePage.getByRole('link', { name: /^Remittances ?1 waiting$/ })).toBeVisible();
    await signOutOfOffice(officePage);
  });

  await test.step('the administrator confirms the bank credit', async () => {
    await signInToOffice(officePage, stack, administrator);
    await openOfficePage(officePage, 'Remittances');
    await officePage.getByRole('row', { name: 'Kaduna Textiles' }).getByRole('link').click();
    await officePage.getByRole('button', { name: 'Confirm bank credit' }).click();
    await submitDialog(officePage, 'Confirm and post', {
      'Amount received': '12,687.50',
      'Bank reference': 'NIP/000123',
    });
  });

  await openAppRoute(page, '/home');
  await expect(page.getByRole('button', { name: 'Kaduna Textiles' })).toContainText('₦12,500.00');
});

test('a corrected file replaces the list of invalid lines', async ({ officePage, stack }) => {
  const { user, createLinkedMember } = await setUpEmployer(stack);
  const member = await createLinkedMember();
  const submitButton = officePage.getByRole('button', { name: 'Submit remittance' });
  await signInToOffice(officePage, stack, user);
  await openNewRemittance(officePage);

  await chooseFile(officePage, toCsv('Email,Amount', `${member.email},12.500`));
  await expect(officePage.getByRole('table', { name: '1 line to correct' })).toContainText(
    'Cell B2 holds "12.500"',
  );
  await expect(submitButton).toBeHidden();

  await chooseFile(officePage, toPayroll(member));
  await expect(submitButton).toBeVisible();
});

test('a file that was already sent for the month is recognised', async ({ officePage, stack }) => {
  const { user, createLinkedMember, submitFile } = await setUpEmployer(stack);
  const file = toPayroll(await createLinkedMember());
  await signInToOffice(officePage, stack, user);
  await openNewRemittance(officePage);
  const { reference } = await submitFile(file, await officePage.getByLabel('Month').inputValue());
  await chooseFile(officePage, file);
  await expect(officePage.getByText(`Remittance ${reference} has the same people`)).toBeVisible();
});

test('a check in progress gives its number of lines', async ({ officePage, stack }) => {
  const { user, createLinkedMember } = await setUpEmployer(stack);
  const file = toPayroll(await createLinkedMember());
  await signInToOffice(officePage, stack, user);
  await openNewRemittance(officePage);
  await runWithRemittancesLocked(stack, async () => {
    await chooseFile(officePage, file);
    await expect(officePage.getByRole('progressbar', { name: 'Checking 2 lines' })).toBeVisible();
  });
});

test('a submission in progress gives its number of rows', async ({ officePage, stack }) => {
  const { user, createLinkedMember } = await setUpEmployer(stack);
  const file = toPayroll(await createLinkedMember());
  const submitButton = officePage.getByRole('button', { name: 'Submit remittance' });
  await signInToOffice(officePage, stack, user);
  await openNewRemittance(officePage);
  await chooseFile(officePage, file);
  await submitButton.waitFor();
  await runWithRemittancesLocked(stack, async () => {
    await submitButton.click();
    await expect(
      officePage.getByRole('progressbar', { name: 'Saving 1 contribution' }),
    ).toBeVisible();
  });
});

test("a new employer's overview leads to the staff upload", async ({ officePage, stack }) => {
  await signInToOffice(officePage, stack, (await setUpEmployer(stack)).user);
  await officePage.getByRole('link', { name: 'Enrol your staff' }).click();
  await expect(officePage.getByRole('heading', { name: 'Upload staff list' })).toBeVisible();
});

test('a file over 5 MB is refused with the limit', async ({ officePage, stack }) => {
  await signInToOffice(officePage, stack, (await setUpEmployer(stack)).user);
  await openNewRemittance(officePage);
  await chooseFile(officePage, Buffer.alloc(MAX_SPREADSHEET_BYTES + 1));
  await expect(officePage.getByRole('alert')).toContainText('This file is larger than 5 MB.');
});

test("the remittance template lists the employer's staff", async ({ officePage, stack }) => {
  const { user, createLinkedMember } = await setUpEmployer(stack);
  const { memberNumber, email } = await createLinkedMember();
  await signInToOffice(officePage, stack, user);
  await openNewRemittance(officePage);
  const download = officePage.waitForEvent('download');
  await officePage.getByRole('button', { name: 'Template with your staff' }).click();
  expect(await readFile(await (await download).path(), 'utf8')).toContain(
    `Ada Okafor,${memberNumber},${email},`,
  );
});

test('a member ends a link', async ({ page, stack }) => {
  const { createLinkedMember } = await setUpEmployer(stack, 'Kaduna Textiles');
  await signIn(page, stack, await createLinkedMember());
  await openAppRoute(page, '/employers');
  await page.getByRole('button', { name: 'End link with Kaduna Textiles' }).click();
  await page.getByRole('button', { name: 'End the link' }).click();
  await expect(page.getByRole('heading', { name: 'No employer is linked' })).toBeVisible();
});
