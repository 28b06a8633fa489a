import { randomUUID } from 'node:crypto';
import { ApiError } from '@rumbu/contract';
import { expect, test, vi } from 'vitest';
import { createRequestJournal } from '@/offline/request-journal';
import { createIdempotentServer } from '../support/idempotent-server';

const BODY = { amount: '10000.00' };
const OTHER_BODY = { amount: '500.00' };

/** Each call of `openJournal` is a fresh start of the app on the same phone. */
function createPhone() {
  const items = new Map();
  const storage = {
    getItem: async (key) => items.get(key) ?? null,
    setItem: vi.fn(async (key, value) => items.set(key, value)),
    removeItem: vi.fn(async (key) => items.delete(key)),
  };
  const server = createIdempotentServer();
  const callApi = (_endpoint, { params }) => server.voidKey(params.key);
  const openJournal = (userId = 'ada') =>
    createRequestJournal({ storage, callApi, createKey: randomUUID, userId, operation: 'payment' });

  async function sendAndFail(error, { reachesServer = false, body = BODY } = {}) {
    const response = openJournal().sendRequest(body, async (request) => {
      if (reachesServer) await server.createRecord(request);
      throw error;
    });
    await expect(response).rejects.toBe(error);
  }
  return { storage, server, openJournal, sendAndFail };
}

test('the key is saved before the request is sent', async () => {
  const { openJournal } = createPhone();
  const savedRequest = await openJournal().sendRequest(BODY, () => openJournal().loadRequest());
  expect(savedRequest).toEqual({ idempotencyKey: expect.any(String), body: BODY });
});

test('a retry after a lost reply and a restart gets the first record', async () => {
  const { server, openJournal, sendAndFail } = createPhone();
  await sendAndFail(new ApiError('timeout'), { reachesServer: true });
  expect(await openJournal().sendRequest(BODY, server.createRecord)).toMatchObject({
    id: 'record-1',
  });
});

test('the same body after a success is a new request', async () => {
  const { server, openJournal } = createPhone();
  await openJournal().sendRequest(BODY, server.createRecord);
  await openJournal().sendRequest(BODY, server.createRecord);
  expect(server.records.size).toBe(2);
});

test.each(['network', 'timeout', 'server', 'unauthorized', 'rateLimited', 'refused'])(
  'an unrecorded error of kind %s keeps the key',
  async (kind) => {
    const { openJournal, sendAndFail } = createPhone();
    await sendAndFail(new ApiError(kind));
    expect(await openJournal().loadRequest()).toMatchObject({ body: BODY });
  },
);

test('a recorded refusal frees the key', async () => {
  const { openJournal, sendAndFail } = createPhone();
  await sendAndFail(
    new ApiError('refused', 422, { code: 'closed', message: 'No.', recorded: true }),
  );
  expect(await openJournal().loadRequest()).toBeNull();
});

test('another body is refused while a request is unresolved', async () => {
  const { server, openJournal, sendAndFail } = createPhone();
  await sendAndFail(new ApiError('network'));
  await expect(openJournal().sendRequest(OTHER_BODY, server.createRecord)).rejects.toThrow(
    'Retry or cancel your earlier request first.',
  );
});

test('a double tap sends one request', async () => {
  const { server, openJournal } = createPhone();
  const journal = openJournal();
  const sendRequest = () => journal.sendRequest(BODY, server.createRecord);
  await Promise.allSettled([sendRequest(), sendRequest()]);
  expect(server.records.size).toBe(1);
});

test('nothing is sent when the key cannot be saved', async () => {
  const { storage, server, openJournal } = createPhone();
  storage.setItem.mockRejectedValueOnce(new Error('disk full'));
  await expect(openJournal().sendRequest(BODY, server.createRecord)).rejects.toThrow(
    'Free some space',
  );
  expect(server.records.size).toBe(0);
});

test('a success is reported even when its key cannot be freed', async () => {
  const { storage, server, openJournal } = createPhone();
  storage.removeItem.mockRejectedValueOnce(new Error('disk error'));
  expect(await openJournal().sendRequest(BODY, server.createRecord)).toMatchObject({
    id: 'record-1',
  });
});

test('a cancelled request cannot arrive late', async () => {
  const { server, openJournal, sendAndFail } = createPhone();
  await sendAndFail(new ApiError('timeout'));
  const delayedRequest = await openJournal().loadRequest();
  await openJournal().cancelRequest();
  await expect(server.createRecord(delayedRequest)).rejects.toMatchObject({ code: 'key_voided' });
});

test('cancelling a request that took effect returns its record', async () => {
  const { openJournal, sendAndFail } = createPhone();
  await sendAndFail(new ApiError('timeout'), { reachesServer: true });
  expect(await openJournal().cancelRequest()).toEqual({
    outcome: 'completed',
    recordId: 'record-1',
  });
});

test("a late reply does not free a newer request's key", async () => {
  const { openJournal, sendAndFail } = createPhone();
  await openJournal().sendRequest(BODY, async () => {
    await openJournal().cancelRequest();
    await sendAndFail(new ApiError('network'), { body: OTHER_BODY });
  });
  expect(await openJournal().loadRequest()).toMatchObject({ body: OTHER_BODY });
});

test("one user does not see another's unresolved request", async () => {
  const { openJournal, sendAndFail } = createPhone();
  await sendAndFail(new ApiError('network'));
  expect(await openJournal('musa').loadRequest()).toBeNull();
});
