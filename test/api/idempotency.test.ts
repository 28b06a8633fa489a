import { randomUUID } from 'node:crypto';
import { idempotencyApi } from '@rumbu/contract/api/idempotency';
import { expect, vi } from 'vitest';
import { createMember } from '../../dev/factories/users';
import { RefusalError } from '../../server/src/errors';
import { runIdempotently } from '../../server/src/idempotency/service';
import { test } from '../support/api-test';

async function createKeyedRequest(stack) {
  const member = await createMember(stack.dependencies);
  const key = randomUUID();
  const request = { userId: member.id, key, operation: 'test', body: { amount: '500.00' } };
  const createRecord = vi.fn(async () => {});
  return {
    createRecord,
    sendRequest: (changes = {}) =>
      runIdempotently(stack.dependencies, { ...request, ...changes }, createRecord),
    voidKey: () => stack.createClient(member)(idempotencyApi.voidKey, { params: { key } }),
  };
}

test('concurrent repeats share one record', async ({ stack }) => {
  const { sendRequest, createRecord } = await createKeyedRequest(stack);
  const results = await Promise.all(Array.from({ length: 50 }, () => sendRequest()));
  expect(new Set(results.map((result) => result.recordId)).size).toBe(1);
  expect(createRecord).toHaveBeenCalledOnce();
});

test('the same key with another body is refused', async ({ stack }) => {
  const { sendRequest } = await createKeyedRequest(stack);
  await sendRequest();
  await expect(sendRequest({ body: { amount: '600.00' } })).rejects.toMatchObject({
    code: 'key_reused',
  });
});

test('a key belongs to one user', async ({ stack }) => {
  const { sendRequest } = await createKeyedRequest(stack);
  const otherMember = await createMember(stack.dependencies);
  await sendRequest();
  expect(await sendRequest({ userId: otherMember.id })).toMatchObject({ isReplay: false });
});

test('a repeat of a refused request is refused even when it would now succeed', async ({
  stack,
}) => {
  const { sendRequest, createRecord } = await createKeyedRequest(stack);
  createRecord.mockRejectedValueOnce(new RefusalError('not_eligible', 'Not yet.'));
  await expect(sendRequest()).rejects.toMatchObject({ code: 'not_eligible' });
  await expect(sendRequest()).rejects.toMatchObject({ code: 'not_eligible' });
});

test('an unexpected error leaves the key free for a retry', async ({ stack }) => {
  const { sendRequest, createRecord } = await createKeyedRequest(stack);
  createRecord.mockRejectedValueOnce(new Error('connection lost'));
  await expect(sendRequest()).rejects.toThrow('connection lost');
  expect(await sendRequest()).toMatchObject({ isReplay: false });
});

test('a request that arrives after its key was voided is refused', async ({ stack }) => {
  const { sendRequest, voidKey } = await createKeyedRequest(stack);
  expect(await voidKey()).toEqual({ outcome: 'voided' });
  await expect(sendRequest()).rejects.toMatchObject({ code: 'key_voided' });
});

test('voiding a key that took effect returns its record', async ({ stack }) => {
  const { sendRequest, voidKey } = await createKeyedRequest(stack);
  const { recordId } = await sendRequest();
  expect(await voidKey()).toEqual({ outcome: 'completed', recordId });
});
