import { postContribution } from '../../dev/factories/contributions';
import { createMember } from '../../dev/factories/users';
import { runInTransaction } from '../../server/src/dependencies';
import { notifyUser } from '../../server/src/notifications/notify';
import { signIn } from './support/auth';
import { expect, test } from './support/fixtures';

test.beforeEach(async ({ page, stack }) => {
  const member = await createMember(stack.dependencies);
  const { id: subjectId } = await postContribution(stack.dependencies, member.accountId, '10000');
  await runInTransaction(stack.dependencies, (scope) =>
    notifyUser(scope, {
      userId: member.id,
      subject: 'transaction',
      subjectId,
      title: 'Money received',
      body: 'Thank you.',
    }),
  );
  await signIn(page, stack, member);
  await page.getByRole('button', { name: 'Notifications, 1 unread' }).click();
});

test('a tap on a notification opens its subject', async ({ page }) => {
  await page.getByRole('button', { name: 'Money received' }).click();
  await expect(page.getByRole('group', { name: 'Total paid: ₦10,150.00' })).toBeVisible();
});

test('going back from the subject shows the notification as read', async ({ page }) => {
  const row = page.getByRole('button', { name: 'Money received' });
  await row.filter({ hasText: 'New' }).click();
  await page.getByRole('heading', { name: 'Receipt' }).waitFor();
  await page.getByRole('button', { name: 'Back' }).click();
  await expect(row).not.toContainText('New');
});

test("marking all as read clears the bell's count", async ({ page }) => {
  await page.getByRole('button', { name: 'Mark all as read' }).click();
  await page.getByRole('button', { name: 'Back' }).click();
  await expect(page.getByRole('button', { name: 'Notifications', exact: true })).toBeVisible();
});

test('a notification with no record returns to the tabs', async ({ page, stack }) => {
  await page.getByRole('button', { name: 'Money received' }).waitFor();
  await stack.db.updateTable('notifications').set({ subjectId: null }).execute();
  await page.getByRole('button', { name: 'Mark all as read' }).click();
  await page.getByRole('button', { name: 'Money received' }).filter({ hasNotText: 'New' }).click();
  await expect(page.getByRole('tab', { name: 'Transactions', selected: true })).toBeVisible();
  await expect(page.getByRole('tablist', { includeHidden: true })).toHaveCount(1);
});
