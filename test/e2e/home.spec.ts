import { employeesApi } from '@rumbu/contract/staff/employees';
import { createEmployerUser } from '../../dev/factories/employers';
import { publishTodaysPrice } from '../../dev/factories/pfas';
import { createMember, createSampleUser } from '../../dev/factories/users';
import { createPensioner, submitWithdrawal } from '../../dev/factories/withdrawals';
import { signIn, unlockApp } from './support/auth';
import { expect, test } from './support/fixtures';
import { createFundedMember } from './support/member';

const getFigure = (page, name) => page.getByRole('group', { name });

test('Home shows the total value, the balance and the growth', async ({ page, stack }) => {
  const member = await createFundedMember(stack);
  await publishTodaysPrice(stack.dependencies, member.pfaId, '0.9500');
  await signIn(page, stack, member);
  await expect(getFigure(page, 'Total value: ₦9,500.00')).toBeVisible();
  await expect(getFigure(page, 'Balance: ₦10,000.00')).toBeVisible();
  await expect(getFigure(page, 'Growth: −₦500.00')).toBeVisible();
});

test('the hide switch masks every amount, also after a restart', async ({ page, stack }) => {
  await signIn(page, stack, await createFundedMember(stack));
  await page.getByRole('button', { name: 'Hide amounts' }).click();
  await page.reload();
  await unlockApp(page);
  await getFigure(page, 'Total value: ₦••••••').waitFor();
  expect(await page.content()).not.toMatch(/₦\d/);
});

test('a member without an account is led to KYC', async ({ page, stack }) => {
  await signIn(page, stack, await createSampleUser(stack.dependencies, 'member'));
  await page.getByRole('button', { name: 'Verify your identity' }).click();
  await expect(page).toHaveURL(/\/kyc$/);
});

test('Home says that KYC was rejected', async ({ page, stack }) => {
  await signIn(page, stack, await createMember(stack.dependencies, { kycStatus: 'rejected' }));
  await expect(page.getByText('We could not verify your identity')).toBeVisible();
});

test("a pensioner's Home leads with what they can withdraw", async ({ page, stack }) => {
  await signIn(page, stack, await createPensioner(stack, '50000'));
  await expect(page.getByRole('group').first()).toHaveAccessibleName(
    'You can withdraw: ₦50,000.00',
  );
});

test("Home leads to an employer's invitation", async ({ page, stack }) => {
  const member = await createMember(stack.dependencies);
  const employer = await createEmployerUser(stack.dependencies);
  await stack.createClient(employer)(employeesApi.inviteEmployee, {
    body: { fullName: member.fullName, email: member.email },
  });
  await signIn(page, stack, member);
  await page.getByRole('button', { name: 'Review' }).click();
  await expect(page.getByRole('heading', { name: 'Employers', exact: true })).toBeVisible();
});

const FAILURES = [
  {
    name: 'a lost connection',
    message: 'No internet connection',
    failRequest: (route) => route.abort('internetdisconnected'),
  },
  {
    name: 'a timeout',
    message: 'The connection is too slow right now. Please try again.',
    failRequest: (route) => route.abort('timedout'),
  },
  {
    name: 'a 5xx response',
    message: 'Rumbu is having trouble right now. Please try again in a moment.',
    failRequest: (route) => route.fulfill({ status: 502, body: 'Bad Gateway' }),
  },
];

for (const { name, message, failRequest } of FAILURES) {
  test(`after ${name}, Home shows a message whose Retry loads it`, async ({ page, stack }) => {
    await page.route(`${stack.apiUrl}/home`, failRequest);
    // A successful connection probe would reload Home before Retry is pressed.
    await page.route(`${stack.apiUrl}/health`, failRequest);
    await signIn(page, stack, await createFundedMember(stack));
    await expect(page.getByText(message)).toBeVisible();
    await page.unroute(`${stack.apiUrl}/home`);
    await page.getByRole('button', { name: 'Retry' }).last().click();
    await expect(getFigure(page, 'Total value: ₦10,000.00')).toBeVisible();
  });
}

test("a pensioner's withdrawal is listed once", async ({ page, stack }) => {
  const pensioner = await createPensioner(stack, '100000');
  await submitWithdrawal(stack.createClient(pensioner), '12000');
  await signIn(page, stack, pensioner);
  await expect(page.getByRole('button', { name: '₦12,000.00' })).toHaveCount(1);
});
