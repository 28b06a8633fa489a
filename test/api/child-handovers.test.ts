import { childrenApi } from '@rumbu/contract/api/children';
import { staffChildrenApi } from '@rumbu/contract/staff/children';
import { expect } from 'vitest';
import { createChild, getBirthDateForAge } from '../../dev/factories/children';
import { postContribution } from '../../dev/factories/contributions';
import { createPfa, publishTodaysPrice } from '../../dev/factories/pfas';
import { createMember, createSampleUser } from '../../dev/factories/users';
import { runInTransaction } from '../../server/src/dependencies';
import { getAccount } from '../../server/src/ledger/accounts';
import { reverseTransaction } from '../../server/src/ledger/reversals';
import { listClosureBlockers } from '../../server/src/profile/closure-blockers';
import { test } from '../support/api-test';
import { collectOutcomes } from '../support/kyc';

/** A child of 18 with 10,000 paid in and worth 12,000, whose own membership is priced at 4. */
async function createAdultChild(stack, recipientOptions = {}) {
  const { dependencies } = stack;
  const parent = await createMember(dependencies);
  const child = await createChild(stack, parent, { dateOfBirth: getBirthDateForAge(stack, 17) });
  await postContribution(dependencies, child.account.id, '10000');
  stack.clock.advanceBy({ years: 1, days: 2 });
  await publishTodaysPrice(dependencies, parent.pfaId, '1.2000');
  const { id: pfaId } = await createPfa(dependencies, { price: '4.0000' });
  const recipient = await createMember(dependencies, {
    pfaId,
    dateOfBirth: child.dateOfBirth,
    ...recipientOptions,
  });

  const callApi = stack.createClient(parent);
  const callOffice = stack.createClient(await createSampleUser(dependencies, 'administrator'));
  const params = { childId: child.id };
  const getChild = () => callApi(childrenApi.getChild, { params });

  async function requestHandover(memberNumber = recipient.memberNumber) {
    await callApi(childrenApi.requestHandover, { params, body: { memberNumber } });
    const request = { params: { handoverId: (await getChild()).latestHandover.id } };
    return {
      completeHandover: () => callOffice(staffChildrenApi.completeHandover, request),
      rejectHandover: (reason) =>
        callOffice(staffChildrenApi.rejectHandover, { ...request, body: { reason } }),
    };
  }
  return { parent, child, recipient, getChild, requestHandover };
}

test('a handover keeps the value, the balance and the growth', async ({ stack }) => {
  const { recipient, requestHandover } = await createAdultChild(stack);
  await (await requestHandover()).completeHandover();
  expect(await getAccount(stack.db, recipient.accountId)).toMatchObject({
    units: '3000.000000',
    totalValue: '12000.00',
    balance: '10000.00',
    growth: '2000.00',
  });
});

test("a handover empties the child's account", async ({ stack }) => {
  const { getChild, requestHandover } = await createAdultChild(stack);
  await (await requestHandover()).completeHandover();
  expect(await getChild()).toMatchObject({
    status: 'handedOver',
    account: { totalValue: '0.00', balance: '0.00', growth: '0.00' },
  });
});

test("reversing the recipient's earlier payment leaves the handed-over units", async ({
  stack,
}) => {
  const { recipient, requestHandover } = await createAdultChild(stack);
  const { id: transactionId } = await postContribution(
    stack.dependencies,
    recipient.accountId,
    '4000',
  );
  await (await requestHandover()).completeHandover();
  await runInTransaction(stack.dependencies, (scope) =>
    reverseTransaction(scope, { transactionId, reason: 'Refund' }),
  );
  expect((await getAccount(stack.db, recipient.accountId)).units).toBe('3000.000000');
});

test('of two concurrent completions, one posts', async ({ stack }) => {
  const { requestHandover } = await createAdultChild(stack);
  const { completeHandover } = await requestHandover();
  expect(await collectOutcomes([completeHandover(), completeHandover()])).toEqual([
    'already_decided',
    'ok',
  ]);
});

test('a handover waits for uncleared money', async ({ stack }) => {
  const { child, getChild, requestHandover } = await createAdultChild(stack);
  await postContribution(stack.dependencies, child.account.id, '500', { clearsAt: null });
  const { completeHandover } = await requestHandover();
  await expect(completeHandover()).rejects.toMatchObject({ code: 'uncleared_funds' });
  expect((await getChild()).status).toBe('handoverRequested');
});

test('a payment that posts after the handover can be handed over too', async ({ stack }) => {
  const { child, recipient, requestHandover } = await createAdultChild(stack);
  await (await requestHandover()).completeHandover();
  await postContribution(stack.dependencies, child.account.id, '600');
  await (await requestHandover()).completeHandover();
  expect((await getAccount(stack.db, recipient.accountId)).totalValue).toBe('12600.00');
});

test('a rejection gives its reason and reopens the request', async ({ stack }) => {
  const { getChild, requestHandover } = await createAdultChild(stack);
  await (await requestHandover()).rejectHandover('The names differ.');
  expect(await getChild()).toMatchObject({
    status: 'handoverDue',
    latestHandover: { rejectReason: 'The names differ.' },
  });
});

test('the member number is read in any case and spacing', async ({ stack }) => {
  const { recipient, getChild, requestHandover } = await createAdultChild(stack);
  await requestHandover(recipient.memberNumber.replace('RM', ' rm '));
  expect((await getChild()).status).toBe('handoverRequested');
});

test.for([{ kycStatus: 'pending' }, { dateOfBirth: '1990-05-14' }])(
  'a recipient with %j is refused',
  async (recipientOptions, { stack }) => {
    const { requestHandover } = await createAdultChild(stack, recipientOptions);
    await expect(requestHandover()).rejects.toMatchObject({ code: 'recipient_not_found' });
  },
);

test.for(['parent', 'recipient'])(
  "an open handover blocks the %s's closure",
  async (party, { stack }) => {
    const scenario = await createAdultChild(stack);
    await scenario.requestHandover();
    expect(await listClosureBlockers(stack.db, scenario[party].id)).toContain('handover');
  },
);
