import { referralsApi } from '@rumbu/contract/api/referrals';
import { createMember } from '../../dev/factories/users';
import { registerMember, signIn } from './support/auth';
import { expect, test } from './support/fixtures';
import { openFromMore } from './support/member';
import { captureSharedFile } from './support/sharing';

async function openReferrals(page, stack) {
  const member = await createMember(stack.dependencies);
  await signIn(page, stack, member);
  await openFromMore(page, 'Refer');
  return member;
}

test('Copy puts the code on the clipboard', async ({ page, stack, context }) => {
  await context.grantPermissions(['clipboard-read', 'clipboard-write']);
  const { referralCode } = await openReferrals(page, stack);
  await page.getByRole('button', { name: 'Copy code' }).click();
  await expect.poll(() => page.evaluate(() => navigator.clipboard.readText())).toBe(referralCode);
});

test('Share sends a message with the code', async ({ page, stack }) => {
  const { referralCode } = await openReferrals(page, stack);
  expect((await captureSharedFile(page, 'Share your code')).text).toContain(referralCode);
});

test('an invited friend appears in the list', async ({ page, stack }) => {
  await openReferrals(page, stack);
  await page.getByRole('textbox', { name: 'Friend’s email' }).fill(' Ngozi@Example.com');
  await page.getByRole('button', { name: 'Send invitation' }).click();
  await expect(page.getByText('ng•••@example.com')).toBeVisible();
});

test('a friend who registers with the code has joined', async ({ page, stack }) => {
  const referrer = await createMember(stack.dependencies);
  await registerMember(page, stack, { referralCode: referrer.referralCode.toLowerCase() });
  const { items } = await stack.createClient(referrer)(referralsApi.listReferrals, { query: {} });
  expect(items).toMatchObject([{ state: 'joined', maskedEmail: 'ad•••@example.com' }]);
});
