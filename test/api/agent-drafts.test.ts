import { randomUUID } from 'node:crypto';
import { ApiError } from '@rumbu/contract';
import { expect } from 'vitest';
import { AlreadySentError } from '@/offline/agent/queue';
import { EMPTY_REGISTRATION } from '@/offline/agent/queue-items';
import { createQueueScenario } from '../support/agent-device';
import { test } from '../support/api-test';

async function queueRegistration(stack, { usesRegisteredEmail = false } = {}) {
  const scenario = await createQueueScenario(stack);
  const { pfaId, email } = scenario.member;
  const draftId = randomUUID();
  const values = scenario.device.buildRegistration({
    pfaId,
    ...(usesRegisteredEmail && { email }),
  });
  await scenario.queue.submitDraft(draftId, values);
  return { ...scenario, draftId, values };
}

test('the last of many quick draft saves survives a restart', async ({ stack }) => {
  const { queue, openWorkspace } = await createQueueScenario(stack);
  const draftId = randomUUID();
  const saveName = (fullName) => queue.saveDraft(draftId, { ...EMPTY_REGISTRATION, fullName });
  await Promise.all(['H', 'Ha', 'Hau', 'Hauwa'].map(saveName));
  expect((await openWorkspace()).queue.store.getValue()).toMatchObject([
    { state: 'draft', values: { fullName: 'Hauwa' } },
  ]);
});

test('a first contribution is credited behind its registration', async ({ stack }) => {
  const { draftId, queue, queueContribution } = await queueRegistration(stack);
  await queueContribution(draftId);
  await queue.sendQueue();
  expect(queue.store.getValue()).toMatchObject([
    { state: 'sent' },
    { state: 'sent', outcome: { status: 'credited' } },
  ]);
});

test('a sent registration keeps only the name on the phone', async ({ stack }) => {
  const { queue, device } = await queueRegistration(stack);
  await queue.sendQueue();
  const values = { ...EMPTY_REGISTRATION, fullName: 'Hauwa Garba' };
  expect(queue.store.getValue()).toMatchObject([{ values }]);
  expect(device.files.contents.size).toBe(0);
});

test('a refused registration fails only the contribution behind it', async ({ stack }) => {
  const scenario = await queueRegistration(stack, { usesRegisteredEmail: true });
  await scenario.queueContribution(scenario.draftId);
  await scenario.queueContribution();
  await scenario.queue.sendQueue();
  expect(scenario.listStates()).toEqual(['failed', 'failed', 'sent']);
});

test('correcting a refused registration also sends its contribution', async ({ stack }) => {
  const scenario = await queueRegistration(stack, { usesRegisteredEmail: true });
  const { queue, draftId, values } = scenario;
  await scenario.queueContribution(draftId);
  await queue.sendQueue();
  await queue.reopenDraft(draftId);
  await queue.submitDraft(draftId, { ...values, email: `${draftId}@example.com` });
  await queue.sendQueue();
  expect(scenario.listStates()).toEqual(['sent', 'sent']);
});

test('a registration whose reply was lost cannot be edited', async ({ stack }) => {
  const { queue, draftId, failRequests, restoreNetwork } = await queueRegistration(stack);
  failRequests(new ApiError('network'), { reachesServer: true });
  await expect(queue.sendQueue()).rejects.toThrow('No internet connection');
  restoreNetwork();
  await expect(queue.reopenDraft(draftId)).rejects.toThrow(AlreadySentError);
});

test('a missing photo fails the registration without blocking the queue', async ({ stack }) => {
  const { queue, device, queueContribution, listStates } = await queueRegistration(stack);
  await queueContribution();
  device.files.contents.clear();
  await queue.sendQueue();
  expect(listStates()).toEqual(['failed', 'sent']);
});

test('a registration with a contribution behind it cannot be deleted', async ({ stack }) => {
  const { queue, draftId, queueContribution } = await queueRegistration(stack);
  await queueContribution(draftId);
  await expect(queue.deleteItem(draftId)).rejects.toThrow('A contribution is waiting');
});

test('deleting a registration deletes its photos', async ({ stack }) => {
  const { queue, draftId, device } = await queueRegistration(stack);
  await queue.deleteItem(draftId);
  expect(device.files.contents.size).toBe(0);
});
