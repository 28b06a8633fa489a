import { paymentsApi } from '@rumbu/contract/api/payments';
import { schedulesApi } from '@rumbu/contract/api/schedules';
import { expect } from 'vitest';
import { createChild } from '../../dev/factories/children';
import { buildScheduleInput, createSchedule } from '../../dev/factories/payments';
import { getAccount } from '../../server/src/ledger/accounts';
import { checkDuePayments } from '../../server/src/payments/sweep';
import { chargeDueSchedules } from '../../server/src/schedules/sweep';
import { test } from '../support/api-test';
import { createPayerWithCard } from '../support/payer';

/** A weekly schedule that is created on Friday 28 February 2031 and starts on Monday 3 March. */
async function createWeeklySchedule(stack, overrides = {}) {
  stack.clock.setTime('2031-02-28T09:00:00+01:00');
  const payer = await createPayerWithCard(stack);
  const input = {
    cardId: payer.cardId,
    frequency: 'weekly',
    startDate: '2031-03-03',
    ...overrides,
  };
  const scheduleId = await createSchedule(stack, payer, input);
  const params = { scheduleId };
  const listSchedules = async () => (await payer.callApi(schedulesApi.listSchedules)).schedules;
  const listPayments = () =>
    stack.db
      .selectFrom('payments')
      .selectAll()
      .where('scheduleId', '=', scheduleId)
      .orderBy('createdAt')
      .execute();
  return {
    payer,
    listSchedules,
    listPayments,
    listStatuses: async () => (await listPayments()).map(({ status }) => status),
    runAction: (name, member = payer) => member.callApi(schedulesApi[name], { params }),
    saveChanges: (changes, member = payer) =>
      member.callApi(schedulesApi.saveSchedule, {
        params,
        body: buildScheduleInput(stack, member, { ...input, ...changes }),
      }),
  };
}

async function runSweepAt(stack, lagosTime, faults = {}) {
  stack.clock.setTime(`${lagosTime}:00+01:00`);
  Object.assign(stack.gateway.faults, faults);
  await checkDuePayments(stack.dependencies);
  await chargeDueSchedules(stack.dependencies);
  await stack.gateway.waitForWebhooks();
  stack.gateway.resetFaults();
}

const DECLINE = { forcedStatus: 'failed' };

test('a run is due from midnight in Lagos', async ({ stack }) => {
  const { listStatuses } = await createWeeklySchedule(stack);
  await runSweepAt(stack, '2031-03-02T23:30');
  expect(await listStatuses()).toEqual([]);
  await runSweepAt(stack, '2031-03-03T00:30');
  expect(await listStatuses()).toEqual(['succeeded']);
});

test('a failed charge is retried after 24 hours', async ({ stack }) => {
  const { listStatuses } = await createWeeklySchedule(stack);
  await runSweepAt(stack, '2031-03-03T09:00', DECLINE);
  await runSweepAt(stack, '2031-03-04T08:55');
  expect(await listStatuses()).toEqual(['failed']);
  await runSweepAt(stack, '2031-03-04T09:05');
  expect(await listStatuses()).toEqual(['failed', 'succeeded']);
});

test('a failed retry pauses the schedule and notifies the member', async ({ stack }) => {
  const { payer, listStatuses, listSchedules } = await createWeeklySchedule(stack);
  await runSweepAt(stack, '2031-03-03T09:00', DECLINE);
  await runSweepAt(stack, '2031-03-04T09:05', DECLINE);
  await runSweepAt(stack, '2031-03-10T09:00');
  expect(await listStatuses()).toEqual(['failed', 'failed']);
  expect(await listSchedules()).toMatchObject([{ state: 'paused' }]);
  expect(await payer.listNotificationTitles()).toEqual([
    'Your schedule is paused',
    'Scheduled payment failed',
    'Payment received',
  ]);
});

test('a failure that has become a success is not retried', async ({ stack }) => {
  const { listStatuses, listPayments } = await createWeeklySchedule(stack);
  await runSweepAt(stack, '2031-03-03T09:00', DECLINE);
  await runSweepAt(stack, '2031-03-04T08:55');
  stack.gateway.faults.webhookMode = 'drop';
  await stack.gateway.markSucceeded((await listPayments())[0].gatewayReference);
  await runSweepAt(stack, '2031-03-04T09:05');
  expect(await listStatuses()).toEqual(['succeeded']);
});

test('nothing more is charged while an outcome is unknown', async ({ stack }) => {
  const { listStatuses } = await createWeeklySchedule(stack);
  await runSweepAt(stack, '2031-03-03T09:00', { forcedStatus: 'processing' });
  await runSweepAt(stack, '2031-03-11T09:00');
  expect(await listStatuses()).toEqual(['processing']);
});

test('three weeks of gateway downtime end in one charge', async ({ stack }) => {
  const { listStatuses } = await createWeeklySchedule(stack);
  await runSweepAt(stack, '2031-03-03T09:00', { isDown: true });
  await runSweepAt(stack, '2031-03-17T09:00', { isDown: true });
  await runSweepAt(stack, '2031-03-25T09:00');
  await runSweepAt(stack, '2031-03-26T09:00');
  expect(await listStatuses()).toEqual(['failed', 'succeeded']);
});

test('resuming charges neither missed periods nor a waiting retry', async ({ stack }) => {
  const { runAction, listStatuses, listSchedules } = await createWeeklySchedule(stack);
  await runSweepAt(stack, '2031-03-03T09:00', DECLINE);
  await runAction('pauseSchedule');
  await runSweepAt(stack, '2031-03-19T09:00');
  await runAction('resumeSchedule');
  await runSweepAt(stack, '2031-03-19T10:00');
  expect(await listStatuses()).toEqual(['failed']);
  expect(await listSchedules()).toMatchObject([{ state: 'active', nextRunDate: '2031-03-24' }]);
});

test('resuming or editing on the day of a charge does not charge again', async ({ stack }) => {
  const { runAction, saveChanges, listSchedules } = await createWeeklySchedule(stack);
  await runSweepAt(stack, '2031-03-03T09:00');
  await runAction('pauseSchedule');
  await runAction('resumeSchedule');
  expect(await listSchedules()).toMatchObject([{ nextRunDate: '2031-03-10' }]);
  await saveChanges({ frequency: 'monthly' });
  expect(await listSchedules()).toMatchObject([{ nextRunDate: '2031-04-03' }]);
});

test('a run that was paid in advance is skipped', async ({ stack }) => {
  const { listSchedules } = await createWeeklySchedule(stack, { prepaidRunDate: '2031-03-03' });
  expect(await listSchedules()).toMatchObject([{ nextRunDate: '2031-03-10' }]);
});

test('paying a failed run by hand cancels its retry', async ({ stack }) => {
  const { saveChanges, listStatuses } = await createWeeklySchedule(stack);
  await runSweepAt(stack, '2031-03-03T09:00', DECLINE);
  await saveChanges({ prepaidRunDate: '2031-03-03' });
  await runSweepAt(stack, '2031-03-05T09:00');
  expect(await listStatuses()).toEqual(['failed']);
});

test('repeating the request that created a schedule creates no other', async ({ stack }) => {
  const { saveChanges, listSchedules } = await createWeeklySchedule(stack);
  await saveChanges({});
  expect(await listSchedules()).toHaveLength(1);
});

test('a deleted schedule is not charged', async ({ stack }) => {
  const { runAction, listStatuses } = await createWeeklySchedule(stack);
  await runAction('deleteSchedule');
  await runSweepAt(stack, '2031-03-03T09:00');
  expect(await listStatuses()).toEqual([]);
});

test('removing the card pauses its schedule until it has another', async ({ stack }) => {
  const { payer, runAction, listSchedules } = await createWeeklySchedule(stack);
  await payer.callApi(paymentsApi.removeCard, { params: { cardId: payer.cardId } });
  expect(await listSchedules()).toMatchObject([{ state: 'paused', cardId: null }]);
  await expect(runAction('resumeSchedule')).rejects.toMatchObject({ code: 'card_removed' });
});

test("a child's schedule pays the child until the 18th birthday, then pauses", async ({
  stack,
}) => {
  const { payer, saveChanges, listSchedules } = await createWeeklySchedule(stack);
  const { account } = await createChild(stack, payer, { dateOfBirth: '2013-03-10' });
  await saveChanges({ accountId: account.id });
  await runSweepAt(stack, '2031-03-03T09:00');
  await runSweepAt(stack, '2031-03-10T09:00');
  expect(await getAccount(stack.db, account.id)).toMatchObject({ balance: '5000.00' });
  expect(await listSchedules()).toMatchObject([{ state: 'paused', childName: 'Obi Okafor' }]);
});

test.for([
  ['2031-02-27', 'Choose today or a later date.'],
  ['2032-03-01', 'Choose a date within the next year.'],
])('the start date %s is refused', async ([startDate, expectedMessage], { stack }) => {
  await expect(createWeeklySchedule(stack, { startDate })).rejects.toMatchObject({
    fields: { startDate: expectedMessage },
  });
});

test.for(['cardId', 'accountId'])(
  "a schedule cannot use another member's %s",
  async (field, { stack }) => {
    const { saveChanges } = await createWeeklySchedule(stack);
    const other = await createPayerWithCard(stack);
    await expect(saveChanges({ [field]: other[field] })).rejects.toMatchObject({ status: 404 });
  },
);

test("a member cannot overwrite another's schedule", async ({ stack }) => {
  const { saveChanges } = await createWeeklySchedule(stack);
  const other = await createPayerWithCard(stack);
  await expect(saveChanges({ cardId: other.cardId }, other)).rejects.toMatchObject({ status: 404 });
});

test.for(['pauseSchedule', 'resumeSchedule', 'deleteSchedule'])(
  "%s does not find another member's schedule",
  async (name, { stack }) => {
    const { runAction } = await createWeeklySchedule(stack);
    await expect(runAction(name, await createPayerWithCard(stack))).rejects.toMatchObject({
      status: 404,
    });
  },
);
