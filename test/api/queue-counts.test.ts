import { staffAgentPaymentsApi } from '@rumbu/contract/staff/agent-payments';
import { staffBankAccountsApi } from '@rumbu/contract/staff/bank-accounts';
import { staffKycApi } from '@rumbu/contract/staff/kyc';
import { expect } from 'vitest';
import { recordAgentContribution } from '../../dev/factories/agents';
import { createMember } from '../../dev/factories/users';
import { runInTransaction } from '../../server/src/dependencies';
import { reverseTransaction } from '../../server/src/ledger/reversals';
import { createAgentScenario } from '../support/agents';
import { test } from '../support/api-test';
import { createAdministratorClient } from '../support/requests';

const QUEUE_ENDPOINTS = {
  KYC: staffKycApi.listSubmissions,
  'bank account': staffBankAccountsApi.listPendingBankAccounts,
};

test.for([
  { queue: 'KYC', changes: { status: 'closed' } },
  { queue: 'bank account', changes: { status: 'closed' } },
  { queue: 'bank account', changes: { kycStatus: 'rejected' } },
] as const)(
  'the $queue count leaves out a member with $changes',
  async ({ queue, changes }, { stack }) => {
    const { id } = await createMember(stack.dependencies, { kycStatus: 'pending' });
    const callOffice = await createAdministratorClient(stack);
    const getCount = async () =>
      (await callOffice(QUEUE_ENDPOINTS[queue], { query: {} })).waitingCount;
    const initialCount = await getCount();
    await stack.db.updateTable('users').set(changes).where('id', '=', id).execute();
    expect(await getCount()).toBe(initialCount - 1);
  },
);

test.for([
  { amount: '400.00', expectedChange: 0 },
  { amount: '1000.00', expectedChange: -1 },
])(
  'reversing $amount of 1,000 changes the count of unmatched payments by $expectedChange',
  async ({ amount, expectedChange }, { stack }) => {
    const { member, callApi, callOffice, listRecordedTransactions } =
      await createAgentScenario(stack);
    await recordAgentContribution(callApi, member.id, { amount: '1000' });
    const [{ id: transactionId }] = await listRecordedTransactions();
    const getCount = async () =>
      (await callOffice(staffAgentPaymentsApi.countWaiting)).unmatchedCount;
    const initialCount = await getCount();
    await runInTransaction(stack.dependencies, (scope) =>
      reverseTransaction(scope, { transactionId, amount, reason: 'Not received' }),
    );
    expect(await getCount()).toBe(initialCount + expectedChange);
  },
);
