import { ApiError } from '@rumbu/contract';
import { createApiClient } from '@rumbu/contract/client';
import { staffAgentPaymentsApi } from '@rumbu/contract/staff/agent-payments';
import axios from 'axios';
import { expect } from 'vitest';
import { AlreadySentError } from '@/offline/agent/queue';
import { countItemsByState } from '@/offline/agent/queue-items';
import { deleteAgentCaches } from '@/offline/agent/storage-keys';
import { createSampleUser } from '../../dev/factories/users';
import { createQueueScenario } from '../support/agent-device';
import { test } from '../support/api-test';

const ignoreError = () => undefined;

test('200 items post once and in order despite lost replies, taps and kills', async ({ stack }) => {
  const scenario = await createQueueScenario(stack);
  const { agent, device, network, openWorkspace } = scenario;
  const references = [];
  for (let index = 0; index < 200; index += 1) references.push(await scenario.queueContribution());

  let replyCount = 0;
  let writeCount = 0;
  let killApp: () => Promise<never>;
  network.intercept = async (send) => {
    const response = await send();
    replyCount += 1;
    if (replyCount % 11 === 0) return killApp();
    if (replyCount % 7 === 0) throw new ApiError('network');
    return response;
  };
  async function setItem(key, value) {
    writeCount += 1;
    return writeCount % 13 === 0 ? killApp() : device.storage.setItem(key, value);
  }

  let sentCount = 0;
  for (let launchCount = 0; launchCount < 200 && sentCount < 200; launchCount += 1) {
    const { queue } = await openWorkspace({ storage: { ...device.storage, setItem } });
    const killed = new Promise((resolve) => {
      // A killed app runs no more code, so the pending call never settles.
      killApp = () => new Promise(() => resolve(undefined));
    });
    const taps = [queue.sendQueue(), queue.sendQueue(), queue.sendQueue()];
    await Promise.race([killed, Promise.allSettled(taps)]);
    sentCount = countItemsByState(queue.store.getValue()).sent;
  }

  const transactions = await scenario.listRecordedTransactions();
  const commissions = await stack.db
    .selectFrom('commissions')
    .select('transactionId as id')
    .where('agentId', '=', agent.id)
    .orderBy('transactionId')
    .execute();
  expect(sentCount).toBe(200);
  expect(transactions.map((transaction) => transaction.sourceReference)).toEqual(references);
  expect(commissions).toEqual(transactions.map(({ id }) => ({ id })));
});

test("a Wi-Fi portal's page does not count as sent", async ({ stack }) => {
  const { queue, network, queueContribution, listStates } = await createQueueScenario(stack);
  const portalReply = { status: 200, statusText: 'OK', headers: {}, data: '<html>Log in</html>' };
  const callPortal = createApiClient(
    axios.create({ adapter: async (config) => ({ ...portalReply, config }) }),
  );
  network.intercept = (send, endpoint) => (endpoint.idempotent ? callPortal(endpoint) : send());
  await queueContribution();
  await expect(queue.sendQueue()).rejects.toThrow('No internet connection');
  expect(listStates()).toEqual(['queued']);
});

test('a failed storage write never shows as queued', async ({ stack }) => {
  const { device, queueContribution, listStates } = await createQueueScenario(stack);
  device.storage.setItem = () => Promise.reject(new Error('database or disk is full'));
  await expect(queueContribution()).rejects.toThrow('Your phone could not save this.');
  expect(listStates()).toEqual([]);
});

test.for(['network', 'timeout', 'unauthorized', 'rateLimited'] as const)(
  'items stay queued however often sending ends in %s',
  async (kind, { stack }) => {
    const { queue, queueContribution, failRequests, listStates } = await createQueueScenario(stack);
    await queueContribution();
    await queueContribution();
    failRequests(new ApiError(kind));
    for (let attempt = 0; attempt < 5; attempt += 1) await queue.sendQueue().catch(ignoreError);
    expect(listStates()).toEqual(['queued', 'queued']);
  },
);

test('a refused item fails with its error and the rest go on', async ({ stack }) => {
  const { member, queue, queueContribution } = await createQueueScenario(stack);
  await queueContribution(member.id, { channel: 'cash' });
  await queueContribution();
  await queue.sendQueue();
  expect(queue.store.getValue()).toMatchObject([
    { state: 'failed', lastError: 'Cash payments are not accepted.' },
    { state: 'sent' },
  ]);
});

test('the third server error fails an item', async ({ stack }) => {
  const { queue, queueContribution, failRequests, listStates } = await createQueueScenario(stack);
  await queueContribution();
  failRequests(new ApiError('server'));
  const states = [];
  for (let attempt = 0; attempt < 3; attempt += 1) {
    await queue.sendQueue().catch(ignoreError);
    states.push(...listStates());
  }
  expect(states).toEqual(['queued', 'queued', 'failed']);
});

test('retrying an item that posted behind server errors posts nothing more', async ({ stack }) => {
  const scenario = await createQueueScenario(stack);
  const { queue } = scenario;
  const itemId = await scenario.queueContribution();
  scenario.failRequests(new ApiError('server'), { reachesServer: true });
  for (let attempt = 0; attempt < 3; attempt += 1) await queue.sendQueue().catch(ignoreError);
  scenario.restoreNetwork();
  await queue.retryItem(itemId);
  await queue.sendQueue();
  expect(scenario.listStates()).toEqual(['sent']);
  expect(await scenario.listRecordedTransactions()).toHaveLength(1);
});

test('a refused item succeeds on retry once the cause is gone', async ({ stack }) => {
  const { member, queue, queueContribution, listStates } = await createQueueScenario(stack);
  const setStatus = (status) =>
    stack.db.updateTable('users').set({ status }).where('id', '=', member.id).execute();
  const itemId = await queueContribution();
  await setStatus('suspended');
  await queue.sendQueue();
  expect(listStates()).toEqual(['failed']);
  await setStatus('active');
  await queue.retryItem(itemId);
  await queue.sendQueue();
  expect(listStates()).toEqual(['sent']);
});

test('an item that never left the phone can be deleted offline', async ({ stack }) => {
  const { queue, network, queueContribution, listStates } = await createQueueScenario(stack);
  network.intercept = () => Promise.reject(new ApiError('network'));
  const itemId = await queueContribution();
  await queue.sendQueue().catch(ignoreError);
  await queue.deleteItem(itemId);
  expect(listStates()).toEqual([]);
});

test('a request that arrives after its item was deleted is refused', async ({ stack }) => {
  const { queue, network, queueContribution } = await createQueueScenario(stack);
  let sendDelayedRequest;
  network.intercept = (send, endpoint) => {
    if (!endpoint.idempotent) return send();
    sendDelayedRequest = send;
    return Promise.reject(new ApiError('timeout'));
  };
  const itemId = await queueContribution();
  await queue.sendQueue().catch(ignoreError);
  await queue.deleteItem(itemId);
  await expect(sendDelayedRequest()).rejects.toMatchObject({ code: 'key_voided' });
});

test('deleting an item that did post marks it sent', async ({ stack }) => {
  const scenario = await createQueueScenario(stack);
  const itemId = await scenario.queueContribution();
  scenario.failRequests(new ApiError('network'), { reachesServer: true });
  await scenario.queue.sendQueue().catch(ignoreError);
  scenario.restoreNetwork();
  await expect(scenario.queue.deleteItem(itemId)).rejects.toThrow(AlreadySentError);
  expect(scenario.listStates()).toEqual(['sent']);
});

test.for([
  [6, ['sent', 'queued']],
  [8, ['queued']],
] as const)('after %i days the queue holds %j', async ([days, expected], { stack }) => {
  const { queue, queueContribution, listStates } = await createQueueScenario(stack);
  await queueContribution();
  await queue.sendQueue();
  await queueContribution();
  stack.clock.advanceBy({ days });
  await queue.pruneSentItems();
  expect(listStates()).toEqual(expected);
});

test("a held item learns the office's decision", async ({ stack }) => {
  const scenario = await createQueueScenario(stack);
  const { queue, workspace, callOffice } = scenario;
  await scenario.queueContribution();
  await scenario.reassignMember();
  await queue.sendQueue();
  const params = { contributionId: queue.store.getValue()[0].outcome.id };
  await callOffice(staffAgentPaymentsApi.creditHeldPayment, { params });
  await workspace.refreshStaleData();
  expect(queue.store.getValue()).toMatchObject([{ outcome: { status: 'credited' } }]);
});

test('a reassigned member is dropped from the offline cache', async ({ stack }) => {
  const { workspace, openWorkspace, reassignMember } = await createQueueScenario(stack);
  await workspace.members.markAllMembers();
  await reassignMember();
  stack.clock.advanceBy({ minutes: 1 });
  const { members, refreshStaleData } = await openWorkspace();
  expect(members.store.getValue()).toHaveLength(1);
  await refreshStaleData();
  expect(members.store.getValue()).toEqual([]);
});

test('sign-out drops the cache and keeps the queue', async ({ stack }) => {
  const { device, workspace, openWorkspace, queueContribution } = await createQueueScenario(stack);
  await workspace.members.markAllMembers();
  await queueContribution();
  await deleteAgentCaches(device.storage);
  const { members, queue } = await openWorkspace();
  expect([members.store.getValue().length, queue.store.getValue().length]).toEqual([0, 1]);
});

test("a second agent's workspace holds none of the first one's data", async ({ stack }) => {
  const { device, workspace, queueContribution } = await createQueueScenario(stack);
  await workspace.members.markAllMembers();
  await queueContribution();
  const other = await createSampleUser(stack.dependencies, 'agent');
  const { members, queue } = await device.openWorkspace(other.id, stack.createClient(other));
  expect([...members.store.getValue(), ...queue.store.getValue()]).toEqual([]);
});

test('a damaged item is reported and kept, and the others open', async ({ stack }) => {
  const { device, openWorkspace, queueContribution } = await createQueueScenario(stack);
  await queueContribution();
  const intactId = await queueContribution();
  const [damagedKey] = await device.storage.getAllKeys();
  await device.storage.setItem(damagedKey, 'damaged');
  const { queue } = await openWorkspace();
  expect(queue.unreadableCount).toBe(1);
  expect(queue.store.getValue()).toMatchObject([{ id: intactId }]);
  expect(await device.storage.getItem(damagedKey)).toBe('damaged');
});
