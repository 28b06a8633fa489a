import { createMember, createSampleUser } from '../../dev/factories/users';
import { pressButton, signInAgent } from './support/agent';
import { signIn } from './support/auth';
import { expect, test } from './support/fixtures';
import { openFromMore } from './support/member';
import { signInToOffice } from './support/office';

/** Half past midnight on 1 January in Lagos, and still 31 December in New York. */
const NEW_YEAR = new Date('2035-12-31T23:30:00Z');

test.use({ timezoneId: 'America/New_York' });

test.beforeEach(async ({ page, stack }) => {
  stack.clock.setTime(NEW_YEAR);
  await page.clock.install({ time: NEW_YEAR });
});

test("a statement's dates end on the business date", async ({ page, stack }) => {
  await signIn(page, stack, await createMember(stack.dependencies));
  await openFromMore(page, 'Statements');
  await page.getByRole('button', { name: 'Period' }).click();
  await page.getByRole('radio', { name: 'Choose dates' }).click();
  await expect(page.getByRole('textbox', { name: 'End date' })).toHaveValue('01/01/2036');
});

test("an agent's commissions open on the business month", async ({ page, stack }) => {
  await signInAgent(page, stack);
  await pressButton(page, 'Commissions');
  await expect(page.getByRole('heading', { name: 'January 2036' })).toBeVisible();
});

test("the office's commissions open on the business month", async ({ page, stack }) => {
  await signInToOffice(page, stack, await createSampleUser(stack.dependencies, 'administrator'));
  await page.goto(`${stack.apiUrl}/office/commissions`);
  await expect(page.getByLabel('Month')).toHaveValue('2036-01');
});
