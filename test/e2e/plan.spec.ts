import { postContribution } from '../../dev/factories/contributions';
import { createMember } from '../../dev/factories/users';
import { signIn } from './support/auth';
import { expect, test } from './support/fixtures';
import { openTab } from './support/member';

const getFigure = (page, name) => page.getByRole('group', { name });

async function openPlan(page, stack, member, view) {
  await signIn(page, stack, member);
  await openTab(page, 'Plan');
  await page.getByRole('radio', { name: view }).click();
}

async function fillFields(page, values) {
  for (const [name, text] of Object.entries(values)) {
    await page.getByRole('textbox', { name }).fill(text);
  }
}

test.describe('projection', () => {
  test.beforeEach(async ({ page, stack }) => {
    await openPlan(page, stack, await createMember(stack.dependencies), 'Projection');
    await fillFields(page, {
      'Current age': '30',
      'Retirement age': '60',
      'Monthly contribution': '10,000',
      'Expected return': '10',
      Inflation: '0',
      'Starting balance': '0',
    });
  });

  test('acceptance 6: the projection is about 22.6 million', async ({ page }) => {
    await expect(getFigure(page, '(nominal): ₦22,604,879.25')).toBeVisible();
    await expect(getFigure(page, '(real): ₦22,604,879.25')).toBeVisible();
  });

  test('a retirement age below the current age gives an error and no figure', async ({ page }) => {
    await fillFields(page, { 'Retirement age': '29' });
    await expect(page.getByRole('alert')).toHaveText('Enter an age above your current age.');
    await expect(getFigure(page, '(nominal): –')).toBeVisible();
  });

  test('the monthly amount for a goal opens in the schedule form', async ({ page }) => {
    await fillFields(page, { 'Your goal': '50,000,000' });
    await expect(getFigure(page, 'Save each month: ₦22,120.00')).toBeVisible();
    await page.getByRole('button', { name: 'Schedule this amount' }).click();
    await expect(page.getByRole('textbox', { name: 'Amount' })).toHaveValue('22,120');
  });
});

test('Income says how long the total value lasts', async ({ page, stack }) => {
  const member = await createMember(stack.dependencies);
  await postContribution(stack.dependencies, member.accountId, '1000000');
  await openPlan(page, stack, member, 'Income');
  await fillFields(page, { 'Monthly withdrawal': '20000', 'Expected return': '12' });
  await expect(getFigure(page, 'Your pension could last: 5 years 9 months')).toBeVisible();
});

test('the chart prompts a new member to add funds', async ({ page, stack }) => {
  await openPlan(page, stack, await createMember(stack.dependencies), 'Chart');
  await expect(page.getByRole('heading', { name: 'No contributions yet' })).toBeVisible();
});

test.describe('chart, on a phone set to New York', () => {
  test.use({ timezoneId: 'America/New_York' });

  test.beforeEach(async ({ page, stack }) => {
    const { dependencies, clock } = stack;
    clock.setTime('2090-01-01T00:30:00+01:00');
    const member = await createMember(dependencies);
    await postContribution(dependencies, member.accountId, '1234.56');
    clock.setTime('2090-12-15T12:00:00Z');
    await postContribution(dependencies, member.accountId, '2000');
    await openPlan(page, stack, member, 'Chart');
  });

  test('a tap on a bar shows its exact figure', async ({ page }) => {
    await page.getByRole('slider').click({ position: { x: 5, y: 100 } });
    await expect(page.getByRole('group', { name: /^January 2090: ₦1,234.56/ })).toBeVisible();
  });

  test('the figures of each quarter are available as text', async ({ page }) => {
    await page.getByRole('radio', { name: 'Quarter' }).click();
    await page.getByRole('button', { name: 'Show the figures: Contributions by quarter' }).click();
    await expect(getFigure(page, 'Q1 2090: ₦1,234.56')).toBeVisible();
    await expect(getFigure(page, 'Q2 2090: ₦0.00')).toBeVisible();
  });
});
