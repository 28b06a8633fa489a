import { addCalendarDays, addCalendarMonths, formatDate } from '@rumbu/contract';
import { createSchedule } from '../../dev/factories/payments';
import { getToday } from '../../server/src/clock';
import { createPayer, createPayerWithCard } from '../support/payer';
import { signIn } from './support/auth';
import { expect, test } from './support/fixtures';
import { openFromMore } from './support/member';
import { expectHeading, getAmountField, getPayButton, submitCardPage } from './support/payments';

const pressButton = (page, name) => page.getByRole('button', { name }).click();
const getNextRunLine = (page, date) => page.getByText(`Next payment: ${formatDate(date)}`);
const getFutureDate = (stack) => addCalendarDays(getToday(stack.dependencies), 10);

async function openNewSchedule(page, stack, payer) {
  await signIn(page, stack, payer);
  await openFromMore(page, 'Schedules');
  await pressButton(page, 'New schedule');
  await getAmountField(page).fill('2000');
}

async function signInWithSchedule(page, stack) {
  const payer = await createPayerWithCard(stack);
  await createSchedule(stack, payer, { cardId: payer.cardId, startDate: getFutureDate(stack) });
  await signIn(page, stack, payer);
}

test('a new schedule shows its total and next date before it is started', async ({
  page,
  stack,
}) => {
  const startDate = getFutureDate(stack);
  await openNewSchedule(page, stack, await createPayerWithCard(stack));
  await page.getByRole('radio', { name: 'Weekly' }).click();
  await page.getByRole('textbox', { name: 'Start date' }).fill(formatDate(startDate));
  await expect(page.getByRole('group', { name: 'Total: ₦2,030.00' })).toBeVisible();
  await expect(page.getByRole('group', { name: formatDate(startDate) })).toBeVisible();
  await pressButton(page, 'Start schedule');
  await expect(getNextRunLine(page, startDate)).toBeVisible();
});

test('with no saved card, the first instalment is paid once and the form is kept', async ({
  page,
  stack,
}) => {
  const payer = await createPayer(stack);
  await openNewSchedule(page, stack, payer);
  await getPayButton(page).click();
  await submitCardPage(page);
  await pressButton(page, 'Continue to schedule');
  await expect(getAmountField(page)).toHaveValue('2,000');
  await pressButton(page, 'Start schedule');
  await expect(
    getNextRunLine(page, addCalendarMonths(getToday(stack.dependencies), 1)),
  ).toBeVisible();
  await stack.runSweeps();
  expect(payer.listChargedTotals()).toEqual(['2030.00']);
});

test('an edited amount shows in the list', async ({ page, stack }) => {
  await signInWithSchedule(page, stack);
  await openFromMore(page, 'Schedules');
  await pressButton(page, 'Edit ₦5,000.00 monthly');
  await getAmountField(page).fill('7500');
  await pressButton(page, 'Save changes');
  await expect(
    page.getByRole('group', { name: 'Scheduled over a year: ₦90,000.00' }),
  ).toBeVisible();
});

test('a paused schedule can be resumed', async ({ page, stack }) => {
  await signInWithSchedule(page, stack);
  await openFromMore(page, 'Schedules');
  await pressButton(page, 'Pause');
  await expect(page.getByText('Nothing is charged until you resume.')).toBeVisible();
  await pressButton(page, 'Resume');
  await expect(getNextRunLine(page, getFutureDate(stack))).toBeVisible();
});

test('a schedule is deleted after a question', async ({ page, stack }) => {
  await signInWithSchedule(page, stack);
  await openFromMore(page, 'Schedules');
  await pressButton(page, 'Delete ₦5,000.00 monthly');
  await pressButton(page, 'Delete schedule');
  await expectHeading(page, 'No schedules yet');
});

test('removing a card first says that its schedule will pause', async ({ page, stack }) => {
  await signInWithSchedule(page, stack);
  await openFromMore(page, 'Cards');
  await pressButton(page, 'Remove Visa ending in 4242');
  await expect(page.getByText('This will pause 1 schedule that the card pays.')).toBeVisible();
});
