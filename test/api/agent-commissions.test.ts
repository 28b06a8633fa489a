import { agentDashboardApi } from '@rumbu/contract/api/agent-dashboard';
import { commissionsApi } from '@rumbu/contract/api/commissions';
import { staffAgentPaymentsApi } from '@rumbu/contract/staff/agent-payments';
import { staffAgentsApi } from '@rumbu/contract/staff/agents';
import { addDays } from 'date-fns';
import { expect } from 'vitest';
import { enrolSampleMember, recordAgentContribution } from '../../dev/factories/agents';
import { postContribution } from '../../dev/factories/contributions';
import { runInTransaction } from '../../server/src/dependencies';
import { findOwnAccount } from '../../server/src/ledger/accounts';
import { reverseTransaction } from '../../server/src/ledger/reversals';
import { createAgentScenario } from '../support/agents';
import { test } from '../support/api-test';

function reverseInLedger(stack, transactionId, amount?) {
  return runInTransaction(stack.dependencies, (scope) =>
    reverseTransaction(scope, { transactionId, amount, reason: 'Not received' }),
  );
}

async function createEnrolmentScenario(stack) {
  const scenario = await createAgentScenario(stack);
  const { memberId } = await enrolSampleMember(scenario.callApi, { pfaId: scenario.member.pfaId });
  const { id: accountId } = await findOwnAccount(stack.db, memberId);
  const listEnrolmentCommissions = async () =>
    (await scenario.listCommissions()).filter(({ kind }) => kind === 'enrolment');
  return { ...scenario, memberId, accountId, listEnrolmentCommissions };
}

test('a contribution earns a commission at once', async ({ stack }) => {
  const { member, callApi, listCommissions } = await createAgentScenario(stack);
  await recordAgentContribution(callApi, member.id);
  expect(await listCommissions()).toMatchObject([
    { kind: 'contribution', amount: '20.00', status: 'pending', memberName: 'Ada Okafor' },
  ]);
});

test('matching the payment makes its commission payable', async ({ stack }) => {
  const { member, callApi, callOffice, listCommissions } = await createAgentScenario(stack);
  const { id: contributionId } = await recordAgentContribution(callApi, member.id);
  await callOffice(staffAgentPaymentsApi.matchPayment, {
    params: { contributionId },
    body: { bankReference: 'NIP 1' },
  });
  expect(await listCommissions()).toMatchObject([{ status: 'payable' }]);
});

test.for([
  [undefined, 'reversed'],
  ['1000.00', 'pending'],
])('after a reversal of %s the commission is %s', async ([amount, status], { stack }) => {
  const scenario = await createAgentScenario(stack);
  await recordAgentContribution(scenario.callApi, scenario.member.id);
  const [transaction] = await scenario.listRecordedTransactions();
  await reverseInLedger(stack, transaction.id, amount);
  expect(await scenario.listCommissions()).toMatchObject([{ status }]);
});

test('the enrolment commission is earned once, when payments reach 1,000', async ({ stack }) => {
  const { memberId, callApi, listEnrolmentCommissions } = await createEnrolmentScenario(stack);
  const amountsAfterEachPayment = [];
  for (const amount of ['500', '500', '2000']) {
    await recordAgentContribution(callApi, memberId, { amount });
    amountsAfterEachPayment.push((await listEnrolmentCommissions()).map((line) => line.amount));
  }
  expect(amountsAfterEachPayment).toEqual([[], ['500.00'], ['500.00']]);
});

test('concurrent payments and a sweep earn one enrolment commission', async ({ stack }) => {
  const { memberId, callApi, listEnrolmentCommissions } = await createEnrolmentScenario(stack);
  const payments = Array.from({ length: 6 }, () => recordAgentContribution(callApi, memberId));
  await Promise.all([...payments, stack.runSweeps()]);
  expect(await listEnrolmentCommissions()).toHaveLength(1);
});

test('a card payment earns the enrolment commission, payable on clearing', async ({ stack }) => {
  stack.clock.setTime('2027-03-10T10:00:00Z');
  const { accountId, listEnrolmentCommissions } = await createEnrolmentScenario(stack);
  const clearsAt = addDays(stack.clock.now(), 3);
  await postContribution(stack.dependencies, accountId, '1000', { clearsAt });
  await stack.runSweeps();
  expect(await listEnrolmentCommissions()).toMatchObject([{ status: 'pending' }]);
  stack.clock.advanceBy({ days: 3 });
  expect(await listEnrolmentCommissions()).toMatchObject([{ status: 'payable' }]);
});

test('a referral reward does not count towards the enrolment commission', async ({ stack }) => {
  const { accountId, listEnrolmentCommissions } = await createEnrolmentScenario(stack);
  const reward = { kind: 'reward', contributionType: null, fee: '0.00' } as const;
  await postContribution(stack.dependencies, accountId, '500', reward);
  await postContribution(stack.dependencies, accountId, '500');
  await stack.runSweeps();
  expect(await listEnrolmentCommissions()).toEqual([]);
});

test('the enrolment commission is reversed with its payment', async ({ stack }) => {
  const scenario = await createEnrolmentScenario(stack);
  await recordAgentContribution(scenario.callApi, scenario.memberId);
  const [transaction] = await scenario.listRecordedTransactions();
  await reverseInLedger(stack, transaction.id);
  expect(await scenario.listEnrolmentCommissions()).toMatchObject([{ status: 'reversed' }]);
});

test('a commission belongs to its month in Lagos', async ({ stack }) => {
  stack.clock.setTime('2027-01-31T23:30:00Z');
  const { member, callApi } = await createAgentScenario(stack);
  await recordAgentContribution(callApi, member.id);
  const getEarned = async (month) =>
    (await callApi(commissionsApi.getTotals, { params: { month } })).earned;
  expect([await getEarned('2027-01'), await getEarned('2027-02')]).toEqual(['0.00', '20.00']);
});

test('the dashboard adds up members, commissions and activity', async ({ stack }) => {
  const { memberId, callApi } = await createEnrolmentScenario(stack);
  await recordAgentContribution(callApi, memberId);
  const dashboard = await callApi(agentDashboardApi.getDashboard);
  expect(dashboard).toMatchObject({
    memberCount: 2,
    commissions: { earned: '520.00', pending: '520.00', payable: '0.00', reversed: '0.00' },
  });
  expect(dashboard.recentActivity.slice(0, 2)).toMatchObject([
    { kind: 'contribution', memberName: 'Hauwa Garba', amount: '5000.00', status: 'credited' },
    { kind: 'kyc', memberName: 'Hauwa Garba', toStatus: 'pending' },
  ]);
});

test("the export holds each agent's totals", async ({ stack }) => {
  const { agent, member, callApi, callOffice, getMonth } = await createAgentScenario(stack);
  await recordAgentContribution(callApi, member.id);
  const month = getMonth();
  const csv = await callOffice(staffAgentsApi.exportCommissions, { params: { month } });
  expect(new TextDecoder().decode(csv).split('\r\n')).toContain(
    `${month},Musa Danjuma,${agent.email},0.00,20.00,0.00`,
  );
});
