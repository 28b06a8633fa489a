import { randomUUID } from 'node:crypto';
import { agentContributionsApi } from '@rumbu/contract/api/agent-contributions';
import { idempotencyApi } from '@rumbu/contract/api/idempotency';
import { describe, expect, vi } from 'vitest';
import { buildAgentContribution, recordAgentContribution } from '../../dev/factories/agents';
import { createMember, createSampleUser } from '../../dev/factories/users';
import { recordContribution } from '../../server/src/agents/record-contribution';
import { createAgentCreditPoster } from '../../server/src/ledger/agent-credit';
import { getAccount } from '../../server/src/ledger/accounts';
import { createAgentScenario } from '../support/agents';
import { test } from '../support/api-test';
import { collectOutcomes } from '../support/kyc';

const endpoint = agentContributionsApi.recordContribution;

function buildRequest(memberId, overrides = {}) {
  return { idempotencyKey: randomUUID(), body: buildAgentContribution(memberId, overrides) };
}

/** Starts `requests` in one turn of the event loop, so that they share a statement. */
function recordTogether({ dependencies, db }, agent, requests) {
  const postAgentCredit = createAgentCreditPoster(db);
  return requests.map(({ idempotencyKey, body }) =>
    recordContribution(dependencies, postAgentCredit, agent.id, idempotencyKey, body),
  );
}

test('a recorded contribution is credited with its fee and reference', async ({ stack }) => {
  const { member, callApi, listRecordedTransactions } = await createAgentScenario(stack);
  const overrides = { amount: '10,000', type: 'voluntary' } as const;
  const { reference } = await recordAgentContribution(callApi, member.id, overrides);
  expect(await listRecordedTransactions()).toMatchObject([
    {
      accountId: member.accountId,
      kind: 'agentRecorded',
      contributionType: 'voluntary',
      amount: '10000.00',
      fee: '150.00',
      sourceReference: reference,
      clearsAt: null,
    },
  ]);
});

test('concurrent contributions take one statement and no transaction', async ({ stack }) => {
  const { agent, member } = await createAgentScenario(stack);
  const connect = vi.spyOn(stack.dependencies.pool, 'connect');
  const startTransaction = vi.spyOn(stack.db, 'transaction');
  await Promise.all(
    recordTogether(stack, agent, [buildRequest(member.id), buildRequest(member.id)]),
  );
  const callCounts = [connect.mock.calls.length, startTransaction.mock.calls.length];
  vi.restoreAllMocks();
  expect(callCounts).toEqual([1, 0]);
});

describe('in a shared statement,', () => {
  test('each member is credited their own amounts', async ({ stack }) => {
    const { agent, member } = await createAgentScenario(stack);
    const otherMember = await createMember(stack.dependencies, { agentId: agent.id });
    const requests = [
      buildRequest(member.id, { amount: '1000.00' }),
      buildRequest(otherMember.id, { amount: '2000.00' }),
      buildRequest(member.id, { amount: '4000.00' }),
    ];
    await Promise.all(recordTogether(stack, agent, requests));
    expect((await getAccount(stack.db, member.accountId)).totalValue).toBe('5000.00');
    expect((await getAccount(stack.db, otherMember.accountId)).totalValue).toBe('2000.00');
  });

  test('a repeated key posts once', async ({ stack }) => {
    const { agent, member, listRecordedTransactions } = await createAgentScenario(stack);
    const request = buildRequest(member.id);
    const [first, second] = await Promise.all(recordTogether(stack, agent, [request, request]));
    expect(second).toEqual(first);
    expect(await listRecordedTransactions()).toHaveLength(1);
  });

  test('a used reference refuses only its own contribution', async ({ stack }) => {
    const { agent, member, callApi } = await createAgentScenario(stack);
    const { reference } = await recordAgentContribution(callApi, member.id);
    const requests = [buildRequest(member.id), buildRequest(member.id, { reference })];
    expect(await collectOutcomes(recordTogether(stack, agent, requests))).toEqual([
      'ok',
      'reference_used',
    ]);
  });

  test("another agent's member is refused", async ({ stack }) => {
    const { agent, member } = await createAgentScenario(stack);
    const { member: otherMember } = await createAgentScenario(stack);
    const requests = [buildRequest(member.id), buildRequest(otherMember.id)];
    expect(await collectOutcomes(recordTogether(stack, agent, requests))).toEqual([
      'not_found',
      'ok',
    ]);
  });
});

test('the member is emailed once', async ({ stack }) => {
  const { member, callApi } = await createAgentScenario(stack);
  const request = buildRequest(member.id);
  await callApi(endpoint, request);
  await callApi(endpoint, request);
  await stack.runSweeps();
  expect(stack.listMailTo(member.email)).toMatchObject([
    { subject: 'Contribution recorded by your agent', text: expect.stringContaining('₦5,000.00') },
  ]);
});

test('concurrent repeats post once and get the same reply', async ({ stack }) => {
  const { member, callApi, listRecordedTransactions } = await createAgentScenario(stack);
  const request = buildRequest(member.id);
  const outcomes = await Promise.all(Array.from({ length: 20 }, () => callApi(endpoint, request)));
  expect(outcomes).toEqual(Array(20).fill(outcomes[0]));
  expect(await listRecordedTransactions()).toHaveLength(1);
});

test('a key is refused with another amount', async ({ stack }) => {
  const { member, callApi } = await createAgentScenario(stack);
  const request = buildRequest(member.id);
  await callApi(endpoint, request);
  const changedRequest = { ...request, body: { ...request.body, amount: '6000' } };
  await expect(callApi(endpoint, changedRequest)).rejects.toMatchObject({ code: 'key_reused' });
});

test('a reference is refused under a second key', async ({ stack }) => {
  const { member, callApi } = await createAgentScenario(stack);
  const { reference } = await recordAgentContribution(callApi, member.id);
  await expect(recordAgentContribution(callApi, member.id, { reference })).rejects.toMatchObject({
    code: 'reference_used',
  });
});

test('a voided key never posts', async ({ stack }) => {
  const { member, callApi } = await createAgentScenario(stack);
  const request = buildRequest(member.id);
  await callApi(idempotencyApi.voidKey, { params: { key: request.idempotencyKey } });
  await expect(callApi(endpoint, request)).rejects.toMatchObject({ code: 'key_voided' });
});

test('a repeat after reassignment returns the credited record', async ({ stack }) => {
  const { member, callApi, reassignMember } = await createAgentScenario(stack);
  const request = buildRequest(member.id);
  const outcome = await callApi(endpoint, request);
  await reassignMember();
  expect(await callApi(endpoint, request)).toEqual(outcome);
});

test('a payment for a reassigned member is held', async ({ stack }) => {
  const scenario = await createAgentScenario(stack);
  await scenario.reassignMember();
  const { status } = await recordAgentContribution(scenario.callApi, scenario.member.id);
  expect(status).toBe('held');
  expect(await scenario.listRecordedTransactions()).toEqual([]);
});

test('a member who was never assigned to the agent is not found', async ({ stack }) => {
  const { callApi } = await createAgentScenario(stack);
  const unassigned = await createMember(stack.dependencies);
  await expect(recordAgentContribution(callApi, unassigned.id)).rejects.toMatchObject({
    status: 404,
  });
});

test('a member without KYC is refused', async ({ stack }) => {
  const { agent, callApi } = await createAgentScenario(stack);
  const newcomer = await createSampleUser(stack.dependencies, 'member', { agentId: agent.id });
  await expect(recordAgentContribution(callApi, newcomer.id)).rejects.toMatchObject({
    code: 'kyc_required',
  });
});

test('a closed account is refused', async ({ stack }) => {
  const { member, callApi } = await createAgentScenario(stack);
  await stack.db
    .updateTable('accounts')
    .set({ closedAt: new Date() })
    .where('id', '=', member.accountId)
    .execute();
  await expect(recordAgentContribution(callApi, member.id)).rejects.toMatchObject({
    code: 'account_closed',
  });
});

test.for([
  [{ channel: 'cash' }, 'Cash payments are not accepted.'],
  [{ amount: '499.99' }, 'The smallest contribution is ₦500.00.'],
  [{ amount: '5000000.01' }, 'The largest contribution is ₦5,000,000.00.'],
] as const)('%o is refused', async ([overrides, message], { stack }) => {
  const { member, callApi } = await createAgentScenario(stack);
  await expect(recordAgentContribution(callApi, member.id, overrides)).rejects.toThrow(message);
});
