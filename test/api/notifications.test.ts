import { notificationsApi } from '@rumbu/contract/api/notifications';
import { expect } from 'vitest';
import { createMember } from '../../dev/factories/users';
import { runInTransaction } from '../../server/src/dependencies';
import { notifyUser, notifyUsers } from '../../server/src/notifications/notify';
import { test } from '../support/api-test';

const buildNotification = (userId, title) =>
  ({ userId, title, body: 'Details', subject: 'kyc' }) as const;

async function createNotifiedMember(stack, titles) {
  const member = await createMember(stack.dependencies);
  for (const title of titles) {
    await runInTransaction(stack.dependencies, (scope) =>
      notifyUser(scope, buildNotification(member.id, title)),
    );
  }
  const callApi = stack.createClient(member);
  const listPage = (query = {}) => callApi(notificationsApi.listNotifications, { query });
  return { member, callApi, listPage };
}

test('the inbox pages from newest to oldest', async ({ stack }) => {
  const { listPage } = await createNotifiedMember(stack, ['First', 'Second', 'Third']);
  const firstPage = await listPage({ limit: 2 });
  const secondPage = await listPage({ limit: 2, cursor: firstPage.nextCursor });
  expect(firstPage.items).toMatchObject([{ title: 'Third' }, { title: 'Second' }]);
  expect(secondPage).toMatchObject({ items: [{ title: 'First' }], nextCursor: null });
});

test('marking all as read clears the unread count', async ({ stack }) => {
  const { callApi, listPage } = await createNotifiedMember(stack, ['First', 'Second']);
  await callApi(notificationsApi.markAllRead);
  expect((await listPage()).unreadCount).toBe(0);
});

test("a member cannot mark another's notification as read", async ({ stack }) => {
  const owner = await createNotifiedMember(stack, ['First']);
  const other = await createNotifiedMember(stack, []);
  const [{ id: notificationId }] = (await owner.listPage()).items;
  await other.callApi(notificationsApi.markRead, { params: { notificationId } });
  expect((await owner.listPage()).unreadCount).toBe(1);
});

test('an email is delivered after the mail server recovers', async ({ stack }) => {
  stack.mail.isDown = true;
  const { member } = await createNotifiedMember(stack, ['Verified']);
  await stack.runJobs();
  stack.mail.isDown = false;
  await stack.runJobs();
  expect(stack.listMailTo(member.email)).toMatchObject([{ subject: 'Verified' }]);
});

test('a bulk notification is emailed once', async ({ stack }) => {
  const member = await createMember(stack.dependencies);
  await runInTransaction(stack.dependencies, (scope) =>
    notifyUsers(scope, [buildNotification(member.id, 'Paid')]),
  );
  await stack.runSweeps();
  await stack.runSweeps();
  expect(stack.listMailTo(member.email)).toMatchObject([{ subject: 'Paid' }]);
});
