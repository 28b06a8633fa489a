import { addCalendarDays } from '@rumbu/contract';
import { expect } from 'vitest';
import { createSchedule } from '../../dev/factories/payments';
import { closeDependencies, createDependencies } from '../../server/src/dependencies';
import { checkDuePayments } from '../../server/src/payments/sweep';
import { chargeDueSchedules } from '../../server/src/schedules/sweep';
import { test } from '../support/api-test';
import { createPayerWithCard } from '../support/payer';

const DATES = Array.from({ length: 365 }, (_, index) => addCalendarDays('2031-01-01', index));
const MONDAYS = DATES.filter((date) => new Date(date).getUTCDay() === 1);
const MONTH_ENDS = DATES.filter((date) => addCalendarDays(date, 1).endsWith('-01'));
const TIMEOUT_DATES = ['2031-02-28', '2031-03-31', '2031-07-11', '2031-10-06'];
const RECOVERY_DATE = '2031-07-11';

const isDuringOutage = (date) => date >= '2031-06-20' && date < RECOVERY_DATE;

function toExpectedChargeDates(runDates) {
  return [...runDates.filter((date) => !isDuringOutage(date)), RECOVERY_DATE].sort();
}

/** A worker process's dependencies: a pool of its own, and a short gateway timeout. */
function createWorker({ dependencies: { settings, clock, logger } }) {
  return createDependencies({ ...settings, GATEWAY_TIMEOUT_MS: 2000 }, clock, logger);
}

async function runPaymentSweeps(worker) {
  await Promise.all([chargeDueSchedules(worker), checkDuePayments(worker)]);
}

test(
  'two workers charge a year of schedules once per period, through an outage and timeouts',
  { timeout: 180_000 },
  async ({ stack, onTestFinished }) => {
    stack.clock.setTime('2031-01-01T08:00:00Z');
    const payer = await createPayerWithCard(stack);
    const { cardId } = payer;
    await createSchedule(stack, payer, {
      cardId,
      amount: '2000',
      frequency: 'weekly',
      startDate: MONDAYS[0],
    });
    await createSchedule(stack, payer, { cardId, amount: '5000', startDate: MONTH_ENDS[0] });
    const workers = [createWorker(stack), createWorker(stack)];
    onTestFinished(() => Promise.all(workers.map(closeDependencies)));
    stack.gateway.faults.webhookMode = 'drop';

    for (const date of DATES.filter((candidate) => !isDuringOutage(candidate))) {
      stack.clock.setTime(`${date}T09:00:00Z`);
      stack.gateway.faults.replyFault = TIMEOUT_DATES.includes(date) ? 'timeout' : null;
      await Promise.all(workers.map(runPaymentSweeps));
    }

    const listChargeDates = (total) =>
      stack.gateway
        .listCharges(payer.id)
        .filter((charge) => charge.total === total)
        .map(({ createdAt }) => createdAt.toISOString().slice(0, 10));
    expect(listChargeDates('2030.00')).toEqual(toExpectedChargeDates(MONDAYS));
    expect(listChargeDates('5075.00')).toEqual(toExpectedChargeDates(MONTH_ENDS));
    // 1,000 to save the card, 50 weekly charges of 2,000 and 12 monthly charges of 5,000.
    expect(await payer.getBalance()).toBe('161000.00');
  },
);
