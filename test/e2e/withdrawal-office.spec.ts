import { readFile } from 'node:fs/promises';
import { createEmployerUser, linkMemberToEmployer } from '../../dev/factories/employers';
import { publishTodaysPrice } from '../../dev/factories/pfas';
import { createSampleUser } from '../../dev/factories/users';
import { createEligibleMember } from '../../dev/factories/withdrawals';
import { createSubmittedWithdrawal } from '../support/requests';
import { signIn } from './support/auth';
import { expect, test } from './support/fixtures';
import { openFromMore, openTab } from './support/member';
import { openOfficePage, signInToOffice, submitDialog } from './support/office';
import { expectTimeline, pressButton, withdrawFromHome } from './support/withdrawals';

/** Signs in as `user`, or as a new administrator, and opens the withdrawal queue. */
async function openQueue(officePage, stack, user?) {
  await officePage.context().clearCookies();
  await signInToOffice(
    officePage,
    stack,
    user ?? (await createSampleUser(stack.dependencies, 'administrator')),
  );
  await openOfficePage(officePage, 'Withdrawals');
}

/** Opens the member's withdrawal from the list, checks its timeline and returns to the list. */
async function expectMemberTimeline(page, expectedSteps: string[]) {
  await page.getByRole('button', { name: /^₦20,000.00/ }).click();
  await expectTimeline(page, expectedSteps);
  await pressButton(page, 'Done');
}

test('a withdrawal is approved, issued and paid, and the member sees each state', async ({
  page,
  officePage,
  stack,
}) => {
  await signIn(page, stack, await createEligibleMember(stack, '50000'));
  await withdrawFromHome(page, '20000');
  await pressButton(page, 'Done');
  await openFromMore(page, 'Withdrawals');
  await expectMemberTimeline(page, [
    'Request received',
    'Waiting for approval',
    'Payment by the bank',
  ]);

  await openQueue(officePage, stack);
  await pressButton(officePage, 'Approve');
  await submitDialog(officePage, 'Approve');
  await expectMemberTimeline(page, ['Request received', 'Approved', 'Waiting for the bank to pay']);

  await openOfficePage(officePage, 'Payment files');
  await pressButton(officePage, 'Issue payment file');
  await submitDialog(officePage, 'Issue file');
  const [download] = await Promise.all([
    officePage.waitForEvent('download'),
    pressButton(officePage, 'Download'),
  ]);
  expect(await readFile(await download.path(), 'utf8')).toContain(
    ',901,Savannah Trust Bank,20000.00,NGN',
  );

  await openQueue(officePage, stack);
  await openTab(officePage, 'With the bank');
  await pressButton(officePage, 'Record paid');
  await submitDialog(officePage, 'Record paid', { "Bank's reference": 'NIP000123' });
  await expectMemberTimeline(page, ['Request received', 'Approved', 'Paid into your account']);
});

test('a rejection after a price move gives the member the reason and all the units back', async ({
  page,
  officePage,
  stack,
}) => {
  const { member } = await createSubmittedWithdrawal(stack);
  await signIn(page, stack, member);
  await expect(page.getByRole('group', { name: 'Balance: ₦30,000.00' })).toBeVisible();
  await publishTodaysPrice(stack.dependencies, member.pfaId, '1.0400');

  await openQueue(officePage, stack);
  await pressButton(officePage, 'Reject');
  await submitDialog(officePage, 'Reject', { Reason: 'The account is dormant.' });

  await openFromMore(page, 'Withdrawals');
  await expectMemberTimeline(page, ['Request received', 'Reason: The account is dormant.']);
  await pressButton(page, 'Back');
  await openTab(page, 'Home');
  await expect(page.getByRole('group', { name: 'Total value: ₦52,000.00' })).toBeVisible();
  await expect(page.getByRole('group', { name: 'Balance: ₦50,000.00' })).toBeVisible();
});

test('the office says when there is only one administrator', async ({ officePage, stack }) => {
  await openQueue(officePage, stack);
  await expect(officePage.getByText('You are the only administrator')).toBeVisible();
});

test("an administrator overrules an employer's rejection", async ({ officePage, stack }) => {
  const { member, getWithdrawal } = await createSubmittedWithdrawal(stack);
  const employerUser = await createEmployerUser(stack.dependencies);
  await linkMemberToEmployer(stack.dependencies, member.id, employerUser.employerId);
  await openQueue(officePage, stack, employerUser);
  await pressButton(officePage, 'Reject');
  await submitDialog(officePage, 'Reject', { Reason: 'Still employed.' });

  await openQueue(officePage, stack);
  await openTab(officePage, 'Rejected');
  await pressButton(officePage, 'Overrule');
  await submitDialog(officePage, 'Approve', { Reason: 'The member is within the limit.' });
  expect((await getWithdrawal()).state).toBe('processing');
});
