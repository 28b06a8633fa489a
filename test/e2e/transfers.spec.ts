import { createPfa } from '../../dev/factories/pfas';
import { createSampleUser } from '../../dev/factories/users';
import { createEligibleMember } from '../../dev/factories/withdrawals';
import { createRequestedTransfer } from '../support/requests';
import { signIn } from './support/auth';
import { expect, test } from './support/fixtures';
import { openFromMore } from './support/member';
import { openOfficePage, signInToOffice, submitDialog } from './support/office';
import { expectTimeline, pressButton } from './support/withdrawals';

async function openTransfers(page, stack, member) {
  await signIn(page, stack, member);
  await openFromMore(page, 'Transfer');
}

test('acceptance 11: a second transfer is blocked with a message', async ({ page, stack }) => {
  await openTransfers(page, stack, (await createRequestedTransfer(stack)).member);
  await pressButton(page, 'New transfer');
  await expect(page.getByText('You can have only one open transfer at a time.')).toBeVisible();
  await expect(page.getByRole('button', { name: 'Request transfer' })).toBeDisabled();
});

test('the member cancels an undecided transfer', async ({ page, stack }) => {
  await openTransfers(page, stack, (await createRequestedTransfer(stack)).member);
  await pressButton(page, 'Cancel transfer');
  await pressButton(page, 'Yes, cancel it');
  await expectTimeline(page, ['Request received', 'Cancelled by you']);
});

test('a transfer is reviewed, approved and completed, and the member sees each state', async ({
  page,
  officePage,
  stack,
}) => {
  await createPfa(stack.dependencies, { name: 'Iroko Trust Pensions', price: '2.5000' });
  await openTransfers(page, stack, await createEligibleMember(stack, '50000'));
  await pressButton(page, 'New transfer');
  await pressButton(page, 'Move to: not chosen');
  await page.getByRole('radio', { name: 'Iroko Trust Pensions' }).click();
  await page.getByRole('textbox', { name: 'Reason' }).fill('Nearer to my home');
  await pressButton(page, 'Request transfer');
  await expectTimeline(page, ['Request received', 'Waiting for approval', 'Your pension moves']);

  await signInToOffice(
    officePage,
    stack,
    await createSampleUser(stack.dependencies, 'administrator'),
  );
  await openOfficePage(officePage, 'Transfers');
  await officePage.getByRole('link', { name: 'Open' }).click();

  async function decideAndReopen(actionLabel: string) {
    await pressButton(officePage, actionLabel);
    await submitDialog(officePage, actionLabel);
    await pressButton(page, 'Back');
    await openFromMore(page, 'Transfer');
  }

  await decideAndReopen('Start review');
  await expectTimeline(page, [
    'Request received',
    'Review started',
    'Waiting for approval',
    'Your pension moves',
  ]);
  await decideAndReopen('Approve');
  await expectTimeline(page, [
    'Request received',
    'Review started',
    'Approved',
    'Your pension moves',
  ]);
  await decideAndReopen('Complete transfer');
  await expectTimeline(page, ['Request received', 'Review started', 'Approved', 'Pension moved']);
  await expect(
    page.getByRole('group', { name: 'Your pension is with: Iroko Trust Pensions' }),
  ).toBeVisible();
});
