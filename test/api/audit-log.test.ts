import { auditApi } from '@rumbu/contract/staff/audit';
import { expect } from 'vitest';
import { createSampleUser } from '../../dev/factories/users';
import { recordAuditEvent } from '../../server/src/audit/record';
import { test } from '../support/api-test';

/** Two events by one administrator, either side of midnight in Lagos. */
async function setUpEvents(stack) {
  const actor = await createSampleUser(stack.dependencies, 'administrator');
  stack.clock.setTime(new Date('2025-03-01T22:30:00Z'));
  await recordAuditEvent(stack.dependencies, { actorId: actor.id, action: 'pfa.created' });
  stack.clock.setTime(new Date('2025-03-01T23:30:00Z'));
  await recordAuditEvent(stack.dependencies, { actorId: actor.id, action: 'bank.created' });
  return { actor: actor.email, callApi: stack.createClient(actor) };
}

test('the log is filtered by actor and business date', async ({ stack }) => {
  await setUpEvents(stack);
  const { actor, callApi } = await setUpEvents(stack);
  const { items } = await callApi(auditApi.listEntries, {
    query: { actor, from: '2025-03-02', to: '2025-03-02' },
  });
  expect(items).toMatchObject([{ action: 'bank.created', actorEmail: actor }]);
});

test('each action is offered once as a filter', async ({ stack }) => {
  await setUpEvents(stack);
  const { callApi } = await setUpEvents(stack);
  expect(await callApi(auditApi.listActions)).toEqual({ actions: ['bank.created', 'pfa.created'] });
});

test('the database refuses to delete an entry', async ({ stack }) => {
  await expect(stack.db.deleteFrom('auditEvents').execute()).rejects.toThrow('append-only');
});
