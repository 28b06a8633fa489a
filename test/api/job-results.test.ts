import { sql } from 'kysely';
import { expect } from 'vitest';
import { deleteGatewayCardJob } from '../../server/src/payments/cards';
import { test } from '../support/api-test';
import { createPayerWithCard } from '../support/payer';

const SLOW_FAILURE_TRIGGER = sql`
  create function delay_write() returns trigger language plpgsql
  as 'begin perform pg_sleep(0.2); return new; end';
  create trigger delay_failure before update of last_error on graphile_worker._private_jobs
  for each row execute function delay_write()
`;

test("a runner stops only after a job's failure is stored", async ({ stack }) => {
  const { cardId } = await createPayerWithCard(stack);
  await stack.db.updateTable('cards').set({ removedAt: new Date() }).execute();
  await SLOW_FAILURE_TRIGGER.execute(stack.db);
  stack.gateway.faults.isDown = true;
  await deleteGatewayCardJob.enqueue(stack.db, { cardId });

  await stack.runJobs();

  const { rows } = await sql`select attempts, locked_at from graphile_worker.jobs`.execute(
    stack.db,
  );
  expect(rows).toEqual([{ attempts: 1, lockedAt: null }]);
});
