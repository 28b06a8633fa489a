import { readFile } from 'node:fs/promises';
import { createChild } from '../../dev/factories/children';
import { postContribution } from '../../dev/factories/contributions';
import { payByCard, startPayment } from '../../dev/factories/payments';
import { createMember } from '../../dev/factories/users';
import { TEST_CARDS } from '../../dev/stand-ins/gateway/cards';
import { TABLET_VIEWPORT } from '../support/chromium';
import { signIn } from './support/auth';
import { expect, test } from './support/fixtures';
import { createFundedMember, getContributionRows, openTab } from './support/member';

const getSearchField = (page) => page.getByLabel('Search transactions');

async function openTransactions(page, stack, member) {
  await signIn(page, stack, member);
  await openTab(page, 'Transactions');
  await getSearchField(page).waitFor();
}

async function createMemberWithFailedPayment(stack) {
  const member = await createMember(stack.dependencies);
  await payByCard(stack, member, { amount: '10000' });
  await payByCard(stack, member, { amount: '2500', type: 'voluntary' });
  await payByCard(stack, member, { amount: '9000', cardNumber: TEST_CARDS.declined });
  await payByCard(stack, member, { amount: '5000', cardNumber: TEST_CARDS.mastercard });
  return member;
}

test('acceptance 4: three successful contributions appear with their cards, and the failed one does not', async ({
  page,
  stack,
}) => {
  await openTransactions(page, stack, await createMemberWithFailedPayment(stack));
  await expect(getContributionRows(page)).toHaveText([
    /₦5,000\.00.*Mastercard •••• 4444/,
    /₦2,500\.00.*Visa •••• 4242/,
    /₦10,000\.00.*Visa •••• 4242/,
  ]);
});

test('acceptance 5: searching for "voluntary" leaves only voluntary items', async ({
  page,
  stack,
}) => {
  await openTransactions(page, stack, await createMemberWithFailedPayment(stack));
  await getSearchField(page).fill('voluntary');
  await expect(getContributionRows(page)).toHaveText([/Voluntary contribution\+₦2,500\.00/]);
});

test('a search narrows the loaded rows before the server answers', async ({ page, stack }) => {
  await openTransactions(page, stack, await createMemberWithFailedPayment(stack));
  await expect(getContributionRows(page)).toHaveCount(3);
  await page.route('**/transactions?*search=*', () => undefined);
  await getSearchField(page).fill('4444');
  await expect(getContributionRows(page)).toHaveText([/Mastercard •••• 4444/]);
});

test('a search finds what only the server can match', async ({ page, stack }) => {
  await openTransactions(page, stack, await createMemberWithFailedPayment(stack));
  await getSearchField(page).fill('10,150');
  await expect(getContributionRows(page)).toHaveText([/₦10,000\.00/]);
});

test('the list keeps its rows while another tab covers it for long', async ({ page, stack }) => {
  await page.clock.install();
  await openTransactions(page, stack, await createFundedMember(stack));
  await getContributionRows(page).waitFor();
  for (const tabName of ['Home', 'More']) {
    await openTab(page, tabName);
    await page.clock.fastForward('04:00');
  }
  stack.network.isAirplaneMode = true;
  await openTab(page, 'Transactions');
  await expect(getContributionRows(page)).toHaveCount(1);
});

test('a search is sent once, after typing pauses', async ({ page, stack }) => {
  await page.clock.install();
  await openTransactions(page, stack, await createFundedMember(stack));
  const searches = [];
  page.on('request', (request) =>
    searches.push(...new URL(request.url()).searchParams.getAll('search')),
  );
  await page.clock.pauseAt(Date.now() + 60_000);
  await getSearchField(page).pressSequentially('voluntary');
  await page.clock.resume();
  await expect(page.getByText('No matching transactions')).toBeVisible();
  expect(searches).toEqual(['voluntary']);
});

for (const [timezoneId, expectedDay] of [
  ['Africa/Lagos', 'Sunday 1 March 2026'],
  ['America/New_York', 'Saturday 28 February 2026'],
]) {
  test.describe(timezoneId, () => {
    test.use({ timezoneId });

    test("date groups follow the device's time zone", async ({ page, stack }) => {
      stack.clock.setTime('2026-02-28T23:30:00Z');
      const member = await createFundedMember(stack);
      stack.clock.setTime(new Date());
      await openTransactions(page, stack, member);
      await expect(page.getByRole('heading', { name: expectedDay })).toBeVisible();
    });
  });
}

test('an unfinished payment shows as a notice, not as a row', async ({ page, stack }) => {
  const member = await createFundedMember(stack);
  await startPayment(stack, member, { amount: '2000' });
  await openTransactions(page, stack, member);
  await expect(page.getByRole('status').filter({ hasText: '₦2,030.00' })).toBeVisible();
  await expect(getContributionRows(page)).toHaveText([/₦10,000\.00/]);
});

test('scrolling loads older pages', async ({ page, stack }) => {
  const member = await createFundedMember(stack);
  for (let index = 0; index < 40; index++)
    await postContribution(stack.dependencies, member.accountId, '500');
  await openTransactions(page, stack, member);
  await getContributionRows(page).first().hover();
  await expect(async () => {
    await page.mouse.wheel(0, 2000);
    await expect(page.getByRole('button', { name: '+₦10,000.00' })).toBeVisible({ timeout: 200 });
  }).toPass();
});

test("a parent switches to a child's transactions", async ({ page, stack }) => {
  const member = await createFundedMember(stack);
  const child = await createChild(stack, member, { fullName: 'Obi Okafor' });
  await postContribution(stack.dependencies, child.account.id, '700');
  await openTransactions(page, stack, member);
  await page.getByRole('radio', { name: 'Obi Okafor' }).click();
  await expect(getContributionRows(page)).toHaveText([/₦700\.00/]);
});

test('a shared receipt keeps a name as text', async ({ page, stack }) => {
  const member = await createMember(stack.dependencies, { fullName: 'Ada <b>Okafor</b>' });
  await postContribution(stack.dependencies, member.accountId, '10000');
  await openTransactions(page, stack, member);
  await getContributionRows(page).click();
  const download = page.waitForEvent('download');
  await page.getByRole('button', { name: 'Share receipt' }).click();
  const html = await readFile(await (await download).path(), 'utf8');
  expect(html).toContain('Ada &lt;b&gt;Okafor&lt;/b&gt;');
});

test('a tablet shows the receipt beside the list', async ({ page, stack }) => {
  await page.setViewportSize(TABLET_VIEWPORT);
  await openTransactions(page, stack, await createFundedMember(stack));
  await getContributionRows(page).click();
  await expect(page.getByRole('group', { name: 'Total paid: ₦10,150.00' })).toBeVisible();
  await expect(getContributionRows(page)).toBeVisible();
});
