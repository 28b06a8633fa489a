import { createChild } from '../../dev/factories/children';
import { createSampleUser } from '../../dev/factories/users';
import { TEST_CARDS } from '../../dev/stand-ins/gateway/cards';
import { createPayer, createPayerWithCard } from '../support/payer';
import { signIn, unlockApp } from './support/auth';
import { expect, test } from './support/fixtures';
import { getContributionRows, openFromMore, openTab } from './support/member';
import {
  expectHeading,
  getAmountField,
  getPayButton,
  openAddFund,
  payWithNewCard,
  submitCardPage,
} from './support/payments';

const pressButton = (page, name) => page.getByRole('button', { name, exact: true }).last().click();
const getDetail = (page, name) => page.getByRole('group', { name, exact: true });

async function openForm(page, stack, payer) {
  await signIn(page, stack, payer);
  await openAddFund(page);
  return payer;
}

async function sendPayment(page) {
  await getAmountField(page).fill('10000');
  await getPayButton(page).click();
}

async function restartApp(page) {
  await page.goto('/');
  await unlockApp(page);
}

async function getUnsettledReference(stack) {
  const payments = stack.db.selectFrom('payments').selectAll().where('status', '<>', 'succeeded');
  return (await payments.executeTakeFirstOrThrow()).gatewayReference;
}

test('acceptance 1: the summary of 10,000 shows fee 150.00 and total 10,150.00', async ({
  page,
  stack,
}) => {
  await openForm(page, stack, await createPayer(stack));
  await getAmountField(page).pressSequentially('10000');
  await expect(getDetail(page, 'Amount: ₦10,000.00')).toBeVisible();
  await expect(getDetail(page, 'Fee: ₦150.00')).toBeVisible();
  await expect(getDetail(page, 'Total: ₦10,150.00')).toBeVisible();
});

test('a pasted amount keeps its kobo', async ({ page, stack }) => {
  await openForm(page, stack, await createPayer(stack));
  await getAmountField(page).fill('₦10,000.50');
  await expect(getDetail(page, 'Amount: ₦10,000.50')).toBeVisible();
});

test('the form refuses amounts outside the limits', async ({ page, stack }) => {
  await openForm(page, stack, await createPayer(stack));
  await getAmountField(page).fill('499.99');
  await getPayButton(page).click();
  await expect(page.getByRole('alert')).toHaveText('The smallest contribution is ₦500.00.');
  await getAmountField(page).fill('5,000,000.01');
  await expect(page.getByRole('alert')).toHaveText('The largest contribution is ₦5,000,000.00.');
});

test('a payment with a new card appears in Transactions', async ({ page, stack }) => {
  await openForm(page, stack, await createPayer(stack));
  await payWithNewCard(page, '10000');
  await pressButton(page, 'Done');
  await openTab(page, 'Transactions');
  await expect(getContributionRows(page)).toHaveText([/₦10,000\.00.*Visa •••• 4242/]);
});

test("the result of a child's payment names the child", async ({ page, stack }) => {
  const payer = await createPayerWithCard(stack);
  await createChild(stack, payer);
  await openForm(page, stack, payer);
  await pressButton(page, 'Pay into: My pension');
  await page.getByRole('radio', { name: 'Obi Okafor' }).click();
  await sendPayment(page);
  await expect(getDetail(page, 'For: Obi Okafor')).toBeVisible();
});

test('a card saved with consent is listed and can be removed', async ({ page, stack }) => {
  await openForm(page, stack, await createPayer(stack));
  await page.getByRole('checkbox', { name: 'Save this card' }).click();
  await payWithNewCard(page, '10000');
  await pressButton(page, 'Done');
  await openFromMore(page, 'Cards');
  await pressButton(page, 'Remove Visa ending in 4242');
  await pressButton(page, 'Remove card');
  await expectHeading(page, 'No saved cards yet');
});

test('Retry after a decline opens a new card page', async ({ page, stack }) => {
  const payer = await openForm(page, stack, await createPayer(stack));
  await sendPayment(page);
  await submitCardPage(page, TEST_CARDS.declined);
  await pressButton(page, 'Retry');
  await submitCardPage(page);
  await expectHeading(page, 'Payment successful');
  expect(payer.listChargedTotals()).toEqual(['10150.00']);
});

test('Retry does not charge again when the decline has become a success', async ({
  page,
  stack,
}) => {
  const payer = await openForm(page, stack, await createPayerWithCard(stack));
  Object.assign(stack.gateway.faults, { forcedStatus: 'failed', webhookMode: 'drop' });
  await sendPayment(page);
  await expectHeading(page, 'Payment failed');
  await stack.gateway.markSucceeded(await getUnsettledReference(stack));
  stack.gateway.resetFaults();
  await pressButton(page, 'Retry');
  await expectHeading(page, 'Payment successful');
  expect(payer.listChargedTotals()).toEqual(['1015.00', '10150.00']);
});

for (const fault of ['dropsNextRequest', 'dropsNextReply']) {
  test(`Retry after ${fault} and a restart charges once`, async ({ page, stack }) => {
    const payer = await openForm(page, stack, await createPayerWithCard(stack));
    stack.network[fault] = true;
    await sendPayment(page);
    await expectHeading(page, 'This payment is not finished');
    await restartApp(page);
    await openAddFund(page);
    await pressButton(page, 'Retry');
    await expectHeading(page, 'Payment successful');
    expect(payer.listChargedTotals()).toEqual(['1015.00', '10150.00']);
  });
}

test('cancelling a request that did arrive shows its payment', async ({ page, stack }) => {
  await openForm(page, stack, await createPayerWithCard(stack));
  stack.network.dropsNextReply = true;
  await sendPayment(page);
  await pressButton(page, 'Cancel this payment');
  await expectHeading(page, 'Payment successful');
});

test('closing the card page returns to the filled form', async ({ page, stack }) => {
  await openForm(page, stack, await createPayer(stack));
  await sendPayment(page);
  await expectHeading(page, 'Card details');
  await pressButton(page, 'Close');
  await expect(getAmountField(page)).toHaveValue('10,000');
});

test('a card page that a restart interrupted can be finished', async ({ page, stack }) => {
  await openForm(page, stack, await createPayer(stack));
  await sendPayment(page);
  await expectHeading(page, 'Card details');
  await restartApp(page);
  await openAddFund(page);
  await pressButton(page, 'View');
  await submitCardPage(page);
  await expectHeading(page, 'Payment successful');
});

test('a payment being confirmed shows its result when the bank answers', async ({
  page,
  stack,
}) => {
  await openForm(page, stack, await createPayerWithCard(stack));
  stack.gateway.faults.forcedStatus = 'processing';
  await sendPayment(page);
  await expectHeading(page, 'Confirming your payment');
  await stack.gateway.markSucceeded(await getUnsettledReference(stack));
  await expectHeading(page, 'Payment successful');
});

test('a member with no pension account is led to KYC', async ({ page, stack }) => {
  await openForm(page, stack, await createSampleUser(stack.dependencies, 'member'));
  await expectHeading(page, 'Open your pension first');
  await pressButton(page, 'Verify your identity');
  await expect(page).toHaveURL(/\/kyc$/);
});
