import { createMember, SAMPLE_PASSWORD } from '../../dev/factories/users';
import { signIn } from './support/auth';
import { expect, test } from './support/fixtures';
import { openTab } from './support/member';

test('a save that ends after its screen was left closes no other screen', async ({
  page,
  stack,
}) => {
  await signIn(page, stack, await createMember(stack.dependencies));
  await openTab(page, 'More');
  await page.getByRole('button', { name: /^Settings/ }).click();
  await page.getByRole('button', { name: 'Change password' }).click();
  await page.getByRole('textbox', { name: 'Current password' }).fill(SAMPLE_PASSWORD);
  await page.getByRole('textbox', { name: 'New password' }).fill('another long password');
  await page.route('**/auth/password/change', async (route) => {
    await page.getByRole('button', { name: 'Back' }).click();
    await route.fallback();
  });
  await page.getByRole('button', { name: 'Save new password' }).click();
  await page.getByText('Your password was changed').waitFor();
  await expect(page.getByRole('heading', { name: 'Settings' })).toBeVisible();
});
