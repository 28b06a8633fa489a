import { createSampleUser } from '../../dev/factories/users';
import { runInTransaction } from '../../server/src/dependencies';
import { reverseOrRecordShortfall } from '../../server/src/ledger/shortfalls';
import { createLedgerAccount } from '../support/ledger-account';
import { expect, test } from './support/fixtures';
import { openOfficePage, signInToOffice, submitDialog } from './support/office';

/** Signs an administrator in beside an account that holds 1,000 units at 3.0000. */
async function openFundedOffice(stack, page) {
  const account = await createLedgerAccount(stack);
  const contribution = await account.postContribution('3000');
  await signInToOffice(page, stack, await createSampleUser(stack.dependencies, 'administrator'));
  return { account, contribution };
}

test('a large price move is published only after a second look', async ({ stack, officePage }) => {
  const { account } = await openFundedOffice(stack, officePage);
  await openOfficePage(officePage, 'Unit prices');
  await officePage.getByRole('button', { name: 'Publish price' }).click();
  await officePage.getByLabel('Price of one unit').fill('3.3');
  await officePage.keyboard.press('Enter');
  await expect(officePage.getByRole('alert')).toContainText('10.00% above 3.0000');
  await officePage.getByLabel('I have checked this price again').check();
  await submitDialog(officePage, 'Publish');
  expect((await account.getValue()).totalValue).toBe('3300.00');
});

test('correcting a price adjusts the units bought at it', async ({ stack, officePage }) => {
  const { account } = await openFundedOffice(stack, officePage);
  await openOfficePage(officePage, 'Unit prices');
  await officePage.getByRole('link', { name: (await account.getValue()).pfaName }).click();
  await officePage.getByRole('button', { name: 'Correct' }).click();
  await submitDialog(officePage, 'Correct price', {
    'Price of one unit (₦)': '3.125',
    Reason: 'Mistyped',
  });
  await expect(officePage.getByText('Price corrected for 1 member')).toBeVisible();
  expect((await account.getValue()).units).toBe('960.000000');
});

test('an administrator reverses part of a contribution', async ({ stack, officePage }) => {
  const { account, contribution } = await openFundedOffice(stack, officePage);
  await openOfficePage(officePage, 'Reversals');
  await officePage.getByLabel('Transaction reference').fill(contribution.reference.toLowerCase());
  await officePage.getByRole('button', { name: 'Find' }).click();
  await officePage.getByRole('button', { name: 'Reverse' }).click();
  await submitDialog(officePage, 'Reverse transaction', {
    'Amount (₦)': '1,200',
    Reason: 'Overstated',
  });
  await expect(officePage.getByRole('table', { name: 'Posted reversals' })).toContainText(
    '₦1,200.00',
  );
  expect((await account.getValue()).totalValue).toBe('1800.00');
});

test('an administrator writes off a shortfall', async ({ stack, officePage }) => {
  const { account, contribution } = await openFundedOffice(stack, officePage);
  await account.postWithdrawal('3000.00');
  await runInTransaction(stack.dependencies, (scope) =>
    reverseOrRecordShortfall(scope, {
      transactionId: contribution.id,
      returnedAmount: '3000.00',
      reason: 'Dispute lost',
    }),
  );
  await openOfficePage(officePage, 'Reversals');
  await officePage.getByRole('button', { name: 'Write off' }).click();
  await submitDialog(officePage, 'Write it off', { Reason: 'Not recoverable' });
  await expect(officePage.getByText('No open shortfalls')).toBeVisible();
});

test("the daily report shows the day's contributions and passes its checks", async ({
  stack,
  officePage,
}) => {
  await openFundedOffice(stack, officePage);
  await openOfficePage(officePage, 'Daily reports');
  await officePage.getByRole('button', { name: 'Run a report' }).click();
  await submitDialog(officePage, 'Run');
  await expect(officePage.getByRole('table', { name: 'Ledger balances' })).toContainText(
    '−₦3,045.00',
  );
  await expect(officePage.getByText('Yes', { exact: true })).toHaveCount(3);
});
