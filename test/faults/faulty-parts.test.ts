import { randomUUID } from 'node:crypto';
import { sql } from 'kysely';
import { describe, expect, test } from 'vitest';
import { simulateOnNewStack, SIMULATION_TIMEOUT_MS } from './fixtures';

const OPTIONS = { seed: 3, operationCount: 80 };

function replaceIdempotencyKey(request) {
  return request.idempotencyKey ? { ...request, idempotencyKey: randomUUID() } : request;
}

/** Reports the first write of each queue item as saved, and does not save it. */
function dropNewQueueItems(storage) {
  const writtenKeys = new Set();
  return {
    ...storage,
    async setItem(key, value) {
      if (writtenKeys.has(key) || !key.includes('queue')) await storage.setItem(key, value);
      writtenKeys.add(key);
    },
  };
}

async function dropTenthAccountUpdate({ db }) {
  await sql`
    create sequence account_updates;
    create function drop_tenth_update() returns trigger language plpgsql as $$
    begin
      return case when nextval('account_updates') <> 10 then new end;
    end $$;
    create trigger drop_tenth_update before update of units on accounts
      for each row execute function drop_tenth_update();
  `.execute(db);
}

describe('the checker fails a simulation', { timeout: SIMULATION_TIMEOUT_MS }, () => {
  test('whose client makes a new key on retry', async () => {
    const faultyParts = { rewriteRequest: replaceIdempotencyKey };
    const { violations } = await simulateOnNewStack({ ...OPTIONS, faultyParts });
    expect(Object.keys(violations)).toContain('doubledOperation');
  });

  test("whose phone's store drops writes", async () => {
    const faultyParts = { wrapStorage: dropNewQueueItems };
    const { violations } = await simulateOnNewStack({ ...OPTIONS, faultyParts });
    expect(Object.keys(violations)).toContain('lostOperation');
  });

  test('whose database drops a write', async () => {
    const options = { ...OPTIONS, operationCount: 30 };
    const { violations } = await simulateOnNewStack(options, dropTenthAccountUpdate);
    expect(Object.keys(violations)).toEqual(['wrongStoredTotals']);
  });
});
