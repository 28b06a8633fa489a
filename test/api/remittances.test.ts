import { notificationsApi } from '@rumbu/contract/api/notifications';
import { transactionsApi } from '@rumbu/contract/api/transactions';
import { remittancesApi } from '@rumbu/contract/staff/remittances';
import { MAX_SPREADSHEET_BYTES } from '@rumbu/contract/staff/spreadsheets';
import { expect } from 'vitest';
import { linkMemberToEmployer } from '../../dev/factories/employers';
import { createSampleUser } from '../../dev/factories/users';
import { createSession } from '../../server/src/auth/sessions';
import { getAccount } from '../../server/src/ledger/accounts';
import { getClearedFunds } from '../../server/src/ledger/clearing';
import { test } from '../support/api-test';
import { REMITTANCE_MONTH, setUpEmployer, toCsv, toPayroll } from '../support/employers';

/** A remittance of 10,000 for each of two members, awaiting payment. */
async function setUpRemittance(stack, employerName?) {
  const employer = await setUpEmployer(stack, employerName);
  const members = [await employer.createLinkedMember(), await employer.createLinkedMember()];
  const remittance = await employer.submitFile(toPayroll(...members));
  const params = { remittanceId: remittance.id };
  return {
    ...employer,
    members,
    remittance,
    params,
    cancelRemittance: () => employer.callApi(remittancesApi.cancelRemittance, { params }),
    getBalances: () =>
      Promise.all(
        members.map(async ({ accountId }) => (await getAccount(stack.db, accountId)).balance),
      ),
  };
}

test('the preview charges the capped fee on each row', async ({ stack }) => {
  const { createLinkedMember, previewFile } = await setUpEmployer(stack);
  const [first, second] = [await createLinkedMember(), await createLinkedMember()];
  const { totals } = await previewFile(
    toCsv('Member number,Amount', `${first.memberNumber},501`, `${second.memberNumber},1000000`),
  );
  expect(totals).toEqual({
    rowCount: 2,
    amount: '1000501.00',
    fee: '2007.52',
    total: '1002508.52',
  });
});

test('a linked member who has not submitted KYC is reported', async ({ stack }) => {
  const { user, previewFile } = await setUpEmployer(stack);
  const member = await createSampleUser(stack.dependencies, 'member');
  await linkMemberToEmployer(stack.dependencies, member.id, user.employerId);
  const { problems } = await previewFile(toPayroll(member));
  expect(problems[0].message).toContain('Ada Okafor has no open pension account.');
});

test('a file with an invalid row cannot be submitted', async ({ stack }) => {
  const { createLinkedMember, submitFile } = await setUpEmployer(stack);
  const file = toPayroll(await createLinkedMember(), { email: 'unknown@example.com' });
  await expect(submitFile(file)).rejects.toThrow('Line 3 needs correcting.');
});

test('a file over 5 MB is refused', async ({ stack }) => {
  const { user } = await setUpEmployer(stack);
  const { accessToken } = await createSession(stack.dependencies, user.id, 'Test');
  const response = await stack.app.inject({
    method: 'POST',
    url: `/staff/remittances/preview?month=${REMITTANCE_MONTH}`,
    headers: { authorization: `Bearer ${accessToken}`, 'content-type': 'application/octet-stream' },
    payload: Buffer.alloc(MAX_SPREADSHEET_BYTES + 1),
  });
  expect(response.statusCode).toBe(413);
});

test('a month more than one ahead is refused', async ({ stack }) => {
  const { members, submitFile } = await setUpRemittance(stack);
  await expect(submitFile(toPayroll(...members), '2099-01')).rejects.toThrow('one month ahead');
});

test('submitting posts nothing', async ({ stack }) => {
  const { getBalances } = await setUpRemittance(stack);
  expect(await getBalances()).toEqual(['0.00', '0.00']);
});

test("a confirmed row is a voluntary contribution in the employer's name", async ({ stack }) => {
  const { members, remittance, confirmRemittance } = await setUpRemittance(stack, 'Acme Ltd');
  await confirmRemittance(remittance);
  const { items } = await stack.createClient(members[0])(transactionsApi.listTransactions, {
    query: {},
  });
  expect(items).toMatchObject([
    { kind: 'voluntary', amount: '10000.00', sourceReference: 'Acme Ltd' },
  ]);
});

test('confirmed money is cleared at once', async ({ stack }) => {
  const { members, remittance, confirmRemittance } = await setUpRemittance(stack);
  await confirmRemittance(remittance);
  const account = await getAccount(stack.db, members[0].accountId);
  expect((await getClearedFunds(stack.dependencies, account)).clearedValue).toBe('10000.00');
});

test('each member is notified of a confirmed payment', async ({ stack }) => {
  const { members, remittance, confirmRemittance } = await setUpRemittance(stack, 'Benue Foods');
  await confirmRemittance(remittance);
  const { items } = await stack.createClient(members[1])(notificationsApi.listNotifications, {
    query: {},
  });
  expect(items[0].body).toBe('Benue Foods paid ₦10,000.00 for March 2025.');
});

test('concurrent confirmations post once, and the other administrator is told', async ({
  stack,
}) => {
  const { remittance, confirmRemittance, getBalances } = await setUpRemittance(stack);
  const results = await Promise.allSettled([
    confirmRemittance(remittance),
    confirmRemittance(remittance),
  ]);
  expect(results.filter(({ status }) => status === 'rejected')).toMatchObject([
    { reason: { message: 'This remittance has already been posted.' } },
  ]);
  expect(await getBalances()).toEqual(['10000.00', '10000.00']);
});

test('a closed account stops the whole batch', async ({ stack }) => {
  const { members, remittance, confirmRemittance, getBalances } = await setUpRemittance(stack);
  await stack.db
    .updateTable('accounts')
    .set({ closedAt: new Date() })
    .where('id', '=', members[1].accountId)
    .execute();
  await expect(confirmRemittance(remittance)).rejects.toThrow('on line 3, has closed');
  expect(await getBalances()).toEqual(['0.00', '0.00']);
});

test('the bank credit must equal the total', async ({ stack }) => {
  const { remittance, confirmRemittance } = await setUpRemittance(stack);
  await expect(confirmRemittance(remittance, { amountReceived: '20,000' })).rejects.toThrow(
    'The bank credit must be exactly ₦20,300.00.',
  );
});

test('one bank credit cannot confirm two remittances', async ({ stack }) => {
  const { members, remittance, submitFile, confirmRemittance } = await setUpRemittance(stack);
  const nextRemittance = await submitFile(toPayroll(...members), '2025-04');
  await confirmRemittance(remittance, { bankReference: 'NIP 42' });
  await expect(confirmRemittance(nextRemittance, { bankReference: 'nip42' })).rejects.toMatchObject(
    { code: 'bank_credit_used' },
  );
});

test('a cancelled remittance cannot be confirmed', async ({ stack }) => {
  const { remittance, cancelRemittance, confirmRemittance } = await setUpRemittance(stack);
  await cancelRemittance();
  await expect(confirmRemittance(remittance)).rejects.toThrow('already been cancelled');
});

test('a posted remittance cannot be cancelled', async ({ stack }) => {
  const { remittance, cancelRemittance, confirmRemittance } = await setUpRemittance(stack);
  await confirmRemittance(remittance);
  await expect(cancelRemittance()).rejects.toThrow('already been posted');
});

test('a rejection emails its reason to the employer', async ({ stack }) => {
  const { user, params, callAsAdministrator } = await setUpRemittance(stack);
  await callAsAdministrator(remittancesApi.rejectRemittance, {
    params,
    body: { reason: 'No credit arrived' },
  });
  await stack.runJobs();
  expect(stack.listMailTo(user.email)[0].text).toContain('Reason: No credit arrived');
});

test('the same content in another format and order is recognised', async ({ stack }) => {
  const { members, remittance, submitFile } = await setUpRemittance(stack);
  const rows = members.toReversed().map(({ memberNumber }) => `10 000,00;${memberNumber}`);
  expect((await submitFile(toCsv('AMOUNT;Member No', ...rows))).id).toBe(remittance.id);
});

test('concurrent submissions of one file make one remittance', async ({ stack }) => {
  const { createLinkedMember, submitFile } = await setUpEmployer(stack);
  const file = toPayroll(await createLinkedMember());
  const [first, second] = await Promise.all([submitFile(file), submitFile(file)]);
  expect(second.id).toBe(first.id);
});

test('a cancelled file can be submitted again', async ({ stack }) => {
  const { members, submitFile, cancelRemittance } = await setUpRemittance(stack);
  await cancelRemittance();
  expect((await submitFile(toPayroll(...members))).state).toBe('awaitingPayment');
});

test("the preview points out another month's identical content", async ({ stack }) => {
  const { members, previewFile } = await setUpRemittance(stack);
  expect(await previewFile(toPayroll(...members), '2025-04')).toMatchObject({
    identicalRemittance: { month: REMITTANCE_MONTH },
    repeatedMemberCount: 0,
  });
});

test('the preview counts members who are already in a remittance of the month', async ({
  stack,
}) => {
  const { members, previewFile } = await setUpRemittance(stack);
  expect(await previewFile(toPayroll(members[0]))).toMatchObject({
    identicalRemittance: null,
    repeatedMemberCount: 1,
  });
});

test('rows page in file order', async ({ stack }) => {
  const { callApi, params } = await setUpRemittance(stack);
  const { nextCursor } = await callApi(remittancesApi.listRows, { params, query: { limit: 1 } });
  const secondPage = await callApi(remittancesApi.listRows, {
    params,
    query: { cursor: nextCursor },
  });
  expect(secondPage).toMatchObject({ items: [{ line: 3 }], nextCursor: null });
});
