import { childrenApi } from '@rumbu/contract/api/children';
import { staffChildrenApi } from '@rumbu/contract/staff/children';
import { expect } from 'vitest';
import { createChild } from '../../dev/factories/children';
import { payByCard } from '../../dev/factories/payments';
import { createMember, createSampleUser } from '../../dev/factories/users';
import { processChildrenOfAge } from '../../server/src/children/coming-of-age';
import { test } from '../support/api-test';

const DETAILS = { fullName: 'Obi Okafor', dateOfBirth: '2020-03-01' };

async function createFundedChild(stack) {
  stack.clock.setTime('2030-06-15T10:00:00Z');
  const administrator = await createSampleUser(stack.dependencies, 'administrator');
  const parent = await createMember(stack.dependencies);
  const child = await createChild(stack, parent, DETAILS);
  await payByCard(stack, parent, { accountId: child.account.id });
  const params = { childId: child.id };
  const callAsParent = stack.createClient(parent);
  return {
    parent,
    getChild: () => callAsParent(childrenApi.getChild, { params }),
    requestHandover: ({ memberNumber }) =>
      callAsParent(childrenApi.requestHandover, { params, body: { memberNumber } }),
    correctChild: (changes, memberId = parent.id) =>
      stack.createClient(administrator)(staffChildrenApi.correctChild, {
        params: { ...params, memberId },
        body: { ...DETAILS, ...changes, reason: 'As on the certificate' },
      }),
  };
}

test("the office corrects a funded child's name and birth date", async ({ stack }) => {
  const { correctChild, getChild } = await createFundedChild(stack);
  const changes = { fullName: 'Obinna Okafor', dateOfBirth: '2020-01-03' };
  await correctChild(changes);
  expect(await getChild()).toMatchObject(changes);
});

test('a correction is audited with the old and new value', async ({ stack }) => {
  const { correctChild, parent } = await createFundedChild(stack);
  await correctChild({ dateOfBirth: '2020-01-03' });
  const events = await stack.db
    .selectFrom('auditEvents')
    .select('details')
    .where('action', '=', 'child.corrected')
    .where('subjectUserId', '=', parent.id)
    .execute();
  expect(events).toMatchObject([{ details: { dateOfBirth: '2020-03-01 → 2020-01-03' } }]);
});

test('the parent is told of a correction', async ({ stack }) => {
  const { correctChild, parent } = await createFundedChild(stack);
  await correctChild({ fullName: 'Obinna Okafor' });
  await stack.runJobs();
  const subjects = stack.listMailTo(parent.email).map(({ subject }) => subject);
  expect(subjects).toContain("Your child's details were updated");
});

test('a child corrected back to under 18 comes of age again later', async ({ stack }) => {
  const { correctChild, parent } = await createFundedChild(stack);
  await correctChild({ dateOfBirth: '2010-03-01' });
  await processChildrenOfAge(stack.dependencies);
  await correctChild(DETAILS);
  const rows = await stack.db
    .selectFrom('children')
    .select('cameOfAgeAt')
    .where('parentUserId', '=', parent.id)
    .execute();
  expect(rows).toEqual([{ cameOfAgeAt: null }]);
});

test('a future birth date is refused', async ({ stack }) => {
  const { correctChild } = await createFundedChild(stack);
  await expect(correctChild({ dateOfBirth: '2030-06-16' })).rejects.toMatchObject({
    code: 'future_birth_date',
  });
});

test('a correction is refused once a handover is requested', async ({ stack }) => {
  const { correctChild, requestHandover } = await createFundedChild(stack);
  await correctChild({ dateOfBirth: '2010-03-01' });
  await requestHandover(await createMember(stack.dependencies, { dateOfBirth: '2010-03-01' }));
  await expect(correctChild(DETAILS)).rejects.toMatchObject({ code: 'child_locked' });
});

test('a child is not found under another member', async ({ stack }) => {
  const { correctChild } = await createFundedChild(stack);
  const otherMember = await createMember(stack.dependencies);
  await expect(correctChild({ fullName: 'Obinna' }, otherMember.id)).rejects.toMatchObject({
    status: 404,
  });
});
