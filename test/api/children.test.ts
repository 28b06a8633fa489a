import { childrenApi } from '@rumbu/contract/api/children';
import { schedulesApi } from '@rumbu/contract/api/schedules';
import { expect } from 'vitest';
import { createChild } from '../../dev/factories/children';
import { SAMPLE_FILES } from '../../dev/factories/documents';
import { createSchedule, payAndSaveCard, payByCard } from '../../dev/factories/payments';
import { createMember } from '../../dev/factories/users';
import { processChildrenOfAge } from '../../server/src/children/coming-of-age';
import { test } from '../support/api-test';

// 00:30 on 15 June 2030 in Lagos, and still 14 June in UTC.
const EARLY_MORNING_IN_LAGOS = '2030-06-14T23:30:00Z';

async function createFamily(stack, childOptions = {}) {
  stack.clock.setTime(EARLY_MORNING_IN_LAGOS);
  const parent = await createMember(stack.dependencies);
  const child = await createChild(stack, parent, childOptions);
  const callApi = stack.createClient(parent);
  const params = { childId: child.id };
  return {
    parent,
    child,
    callApi,
    fundChild: () => payByCard(stack, parent, { accountId: child.account.id }),
    getChild: () => callApi(childrenApi.getChild, { params }),
    renameChild: (fullName) =>
      callApi(childrenApi.updateChild, {
        params,
        body: { fullName, dateOfBirth: child.dateOfBirth },
      }),
  };
}

async function runSweepAt(stack, instant) {
  stack.clock.setTime(instant);
  await processChildrenOfAge(stack.dependencies);
  await stack.runJobs();
}

const listBirthdayMail = (stack, parent) =>
  stack.listMailTo(parent.email).filter(({ subject }) => subject === 'Obi Okafor has turned 18');

test('a child who is 18 today in Lagos is refused', async ({ stack }) => {
  await expect(createFamily(stack, { dateOfBirth: '2012-06-15' })).rejects.toMatchObject({
    fields: { dateOfBirth: 'A child must be under 18. An adult can register as a member.' },
  });
});

test('a child who is 18 tomorrow is accepted', async ({ stack }) => {
  const { child } = await createFamily(stack, { dateOfBirth: '16/06/2012' });
  expect(child).toMatchObject({ dateOfBirth: '2012-06-16', age: 17, status: 'active' });
});

test('a birth date in the future is refused', async ({ stack }) => {
  await expect(createFamily(stack, { dateOfBirth: '2030-06-16' })).rejects.toMatchObject({
    code: 'future_birth_date',
  });
});

test('adding the same child again returns the existing child', async ({ stack }) => {
  const { parent, child } = await createFamily(stack);
  const repeated = await createChild(stack, parent, {
    fullName: ' obi  OKAFOR ',
    certificate: null,
  });
  expect(repeated).toEqual(child);
});

test("a member cannot read another's child", async ({ stack }) => {
  const { child } = await createFamily(stack);
  const { callApi } = await createFamily(stack);
  await expect(
    callApi(childrenApi.getChild, { params: { childId: child.id } }),
  ).rejects.toMatchObject({ status: 404 });
});

test('a child with a clean certificate can be funded', async ({ stack }) => {
  const { fundChild, getChild } = await createFamily(stack);
  await fundChild();
  expect((await getChild()).account.balance).toBe('10000.00');
});

test.for([
  { state: 'missing', certificate: null },
  { state: 'rejected', certificate: SAMPLE_FILES.rejected },
])('a child whose certificate is $state cannot be funded', async ({ certificate }, { stack }) => {
  const { fundChild } = await createFamily(stack, { certificate });
  await expect(fundChild()).rejects.toMatchObject({ code: 'certificate_required' });
});

test('details can be corrected until the first payment', async ({ stack }) => {
  const { fundChild, getChild, renameChild } = await createFamily(stack);
  await renameChild('Obinna Okafor');
  await fundChild();
  await expect(renameChild('Someone Else')).rejects.toMatchObject({ code: 'child_locked' });
  expect((await getChild()).fullName).toBe('Obinna Okafor');
});

test('funding stops on the 18th birthday, before any sweep', async ({ stack }) => {
  const { fundChild } = await createFamily(stack, { dateOfBirth: '2012-06-16' });
  stack.clock.advanceBy({ hours: 24 });
  await expect(fundChild()).rejects.toMatchObject({ code: 'child_is_adult' });
});

test("the sweep at 18 pauses the child's schedules", async ({ stack }) => {
  const { parent, child, callApi } = await createFamily(stack, { dateOfBirth: '2012-06-16' });
  const cardId = await payAndSaveCard(stack, parent);
  await createSchedule(stack, parent, { cardId, accountId: child.account.id });
  await runSweepAt(stack, '2030-06-16T09:00:00Z');
  expect(await callApi(schedulesApi.listSchedules)).toMatchObject({
    schedules: [{ state: 'paused', pauseReason: 'Obi Okafor has turned 18.' }],
  });
});

test('the parent of a child born on 29 February is told once, on 1 March', async ({ stack }) => {
  const { parent } = await createFamily(stack, { dateOfBirth: '2016-02-29' });
  await runSweepAt(stack, '2034-02-28T12:00:00Z');
  expect(listBirthdayMail(stack, parent)).toHaveLength(0);
  await runSweepAt(stack, '2034-03-01T12:00:00Z');
  await runSweepAt(stack, '2034-03-01T12:01:00Z');
  expect(listBirthdayMail(stack, parent)).toHaveLength(1);
});
