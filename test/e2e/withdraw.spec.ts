import { addCalendarMonths, formatDate, toBusinessDate } from '@rumbu/contract';
import { postContribution } from '../../dev/factories/contributions';
import { createMember, SAMPLE_PIN } from '../../dev/factories/users';
import { createEligibleMember } from '../../dev/factories/withdrawals';
import { signIn, unlockApp } from './support/auth';
import { expect, test } from './support/fixtures';
import { openFromMore, openTab } from './support/member';
import {
  confirmWithdrawal,
  expectTimeline,
  pressButton,
  reviewWithdrawal,
  withdrawFromHome,
} from './support/withdrawals';

const UNRESOLVED_HEADING = 'Your withdrawal of ₦20,000.00 is not confirmed yet';
const WRONG_PIN = '905173';

/** Signs in with a balance of 50,000 and withdraws 20,000 while `fault` is on. */
async function withdrawWithFault(page, stack, fault: 'dropsNextRequest' | 'dropsNextReply') {
  await signIn(page, stack, await createEligibleMember(stack, '50000'));
  stack.network[fault] = true;
  await withdrawFromHome(page, '20000');
  await expect(page.getByRole('heading', { name: UNRESOLVED_HEADING })).toBeVisible();
}

async function reopenAfterRestart(page) {
  await page.goto('/');
  await unlockApp(page);
  await pressButton(page, 'Finish or stop it');
}

async function listWithdrawalAmounts(stack) {
  const rows = await stack.db.selectFrom('withdrawals').select('amount').execute();
  return rows.map(({ amount }) => amount);
}

async function expectOneWithdrawal(page, stack, expectedAmount = '20000.00') {
  await expectTimeline(page, ['Request received', 'Waiting for approval', 'Payment by the bank']);
  expect(await listWithdrawalAmounts(stack)).toEqual([expectedAmount]);
}

test('acceptance 2: Retry after a lost request makes one withdrawal', async ({ page, stack }) => {
  await withdrawWithFault(page, stack, 'dropsNextRequest');
  expect(await listWithdrawalAmounts(stack)).toEqual([]);
  await pressButton(page, 'Retry withdrawal');
  await expectOneWithdrawal(page, stack);
});

test('acceptance 2: Retry after a lost reply finds the one withdrawal', async ({ page, stack }) => {
  await withdrawWithFault(page, stack, 'dropsNextReply');
  expect(await listWithdrawalAmounts(stack)).toEqual(['20000.00']);
  await pressButton(page, 'Retry withdrawal');
  await expectOneWithdrawal(page, stack);
});

test('acceptance 2: Retry after a restart shows ahead of the eligibility check', async ({
  page,
  stack,
}) => {
  await withdrawWithFault(page, stack, 'dropsNextReply');
  await reopenAfterRestart(page);
  await pressButton(page, 'Retry withdrawal');
  await expectOneWithdrawal(page, stack);
});

test('after a restart, a request that never arrived needs the PIN again', async ({
  page,
  stack,
}) => {
  await withdrawWithFault(page, stack, 'dropsNextRequest');
  expect(await page.evaluate(() => JSON.stringify(localStorage))).not.toContain(SAMPLE_PIN);
  await reopenAfterRestart(page);
  await pressButton(page, 'Retry withdrawal');
  await confirmWithdrawal(page);
  await expectOneWithdrawal(page, stack);
});

test('stopping a lost request allows another amount', async ({ page, stack }) => {
  await withdrawWithFault(page, stack, 'dropsNextRequest');
  await pressButton(page, 'Do not send it');
  await expect(page.getByText('That withdrawal was not sent.')).toBeVisible();
  await reviewWithdrawal(page, '5000');
  await confirmWithdrawal(page);
  await expectOneWithdrawal(page, stack, '5000.00');
});

test('stopping a request that had arrived shows its withdrawal', async ({ page, stack }) => {
  await withdrawWithFault(page, stack, 'dropsNextReply');
  await pressButton(page, 'Do not send it');
  await expectOneWithdrawal(page, stack);
});

test('a wrong PIN can be corrected', async ({ page, stack }) => {
  await signIn(page, stack, await createEligibleMember(stack, '50000'));
  await withdrawFromHome(page, '20000', WRONG_PIN);
  await expect(page.getByRole('alert')).toContainText('This withdrawal has not been made yet');
  await confirmWithdrawal(page);
  await expectOneWithdrawal(page, stack);
});

test('going back after a wrong PIN allows another amount', async ({ page, stack }) => {
  await signIn(page, stack, await createEligibleMember(stack, '50000'));
  await withdrawFromHome(page, '20000', WRONG_PIN);
  await expect(page.getByRole('alert')).toContainText('Wrong PIN');
  await pressButton(page, 'Back');
  await reviewWithdrawal(page, '5000');
  await confirmWithdrawal(page);
  await expectOneWithdrawal(page, stack, '5000.00');
});

test('the fifth wrong PIN leads to Sign in and withdraws nothing', async ({ page, stack }) => {
  await signIn(page, stack, await createEligibleMember(stack, '50000'));
  await stack.db.updateTable('sessions').set({ pinFailureCount: 4 }).execute();
  await withdrawFromHome(page, '20000', WRONG_PIN);
  await expect(page.getByRole('button', { name: 'Sign in' })).toBeVisible();
  expect(await listWithdrawalAmounts(stack)).toEqual([]);
});

test('an amount above the limit is refused beside the field', async ({ page, stack }) => {
  await signIn(page, stack, await createEligibleMember(stack, '50000'));
  await pressButton(page, 'Withdraw');
  await reviewWithdrawal(page, '25000.01');
  await expect(page.getByText('The most you can withdraw is ₦25,000.00.')).toBeVisible();
});

test('acceptance 3: an ineligible member gets a disabled button and every reason', async ({
  page,
  stack,
}) => {
  const member = await createMember(stack.dependencies, { kycStatus: 'pending' });
  const { clearsAt } = await postContribution(stack.dependencies, member.accountId, '50000');
  const endDate = formatDate(addCalendarMonths(toBusinessDate(clearsAt, 'Africa/Lagos'), 3));
  await signIn(page, stack, member);
  await pressButton(page, 'Withdraw');
  const reasons = page.getByRole('status');
  await expect(reasons).toContainText('We are still checking your identity');
  await expect(reasons).toContainText('We are still checking your bank account');
  await expect(reasons).toContainText(`This wait ends on ${endDate}.`);
  await expect(page.getByRole('button', { name: 'Review withdrawal' })).toBeDisabled();
});

test('a member who declares retirement can withdraw past the contributor limit', async ({
  page,
  stack,
}) => {
  await signIn(
    page,
    stack,
    await createEligibleMember(stack, '50000', { dateOfBirth: '1958-03-09' }),
  );
  await openFromMore(page, 'Retirement');
  await pressButton(page, 'I have retired');
  await pressButton(page, 'Yes, I have retired');
  await expect(page.getByText('You are now a pensioner')).toBeVisible();
  await pressButton(page, 'Back');
  await openTab(page, 'Home');
  await pressButton(page, 'Withdraw money');
  await reviewWithdrawal(page, '40000');
  await confirmWithdrawal(page);
  await pressButton(page, 'Done');
  await expect(page.getByRole('group', { name: 'You can withdraw: ₦10,000.00' })).toBeVisible();
  await expect(page.getByRole('button', { name: /^₦40,000.00 Submitted / })).toBeVisible();
});
