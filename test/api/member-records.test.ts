import { accountsApi } from '@rumbu/contract/api/accounts';
import { auditApi } from '@rumbu/contract/staff/audit';
import { staffMembersApi } from '@rumbu/contract/staff/members';
import { expect } from 'vitest';
import { postContribution } from '../../dev/factories/contributions';
import { createMember, createSampleUser } from '../../dev/factories/users';
import { test } from '../support/api-test';

async function setUpRecord(stack, memberOptions?) {
  const callApi = stack.createClient(await createSampleUser(stack.dependencies, 'administrator'));
  const member = await createMember(stack.dependencies, memberOptions);
  const params = { memberId: member.id };
  return {
    member,
    callApi,
    getRecord: () => callApi(staffMembersApi.getMember, { params }),
    correctMember: (values) =>
      callApi(staffMembersApi.correctMember, {
        params,
        body: { reason: 'Typing error', ...values },
      }),
    searchIds: async (search) =>
      (await callApi(staffMembersApi.searchMembers, { query: { search } })).items.map(
        ({ id }) => id,
      ),
  };
}

test('a member is found by each detail as people type it', async ({ stack }) => {
  await createMember(stack.dependencies, { phone: '+2349051112222' });
  const { member, correctMember, searchIds } = await setUpRecord(stack, {
    fullName: "Ọláolúwa O'Neil-Bello",
    email: 'lolu@example.com',
    phone: '+2347031234567',
  });
  await correctMember({ pensionNumber: 'PEN100200300400' });
  const searches = [
    "Ọláolúwa O'Neil-Bello",
    'bello OLAOL',
    'o’neil',
    ' Lolu@Example.COM ',
    'lolu@',
    '0703 123 4567',
    '+234 (0) 703-123-4567',
    '0703 123',
    'pen 1002 0030 0400',
    member.memberNumber.toLowerCase(),
    member.memberNumber.slice(2),
  ];
  for (const search of searches) expect(await searchIds(search), search).toEqual([member.id]);
});

test.for(['%', '_', "' | !", '\\'])('the search %s is literal text', async (search, { stack }) => {
  const { searchIds } = await setUpRecord(stack);
  expect(await searchIds(search)).toEqual([]);
});

test('the record values the account', async ({ stack }) => {
  const { member, getRecord } = await setUpRecord(stack);
  await postContribution(stack.dependencies, member.accountId, '2500');
  expect((await getRecord()).accounts).toMatchObject([{ totalValue: '2500.00', childName: null }]);
});

test('a corrected name can be searched', async ({ stack }) => {
  const { member, correctMember, searchIds } = await setUpRecord(stack);
  await correctMember({ fullName: 'Ada Chukwuemeka' });
  expect(await searchIds('chukwu')).toEqual([member.id]);
});

test('a correction is audited with the old and new values', async ({ stack }) => {
  const { member, callApi, correctMember } = await setUpRecord(stack);
  await correctMember({ fullName: 'Ada Okafor', dateOfBirth: '15/05/1990' });
  const { items } = await callApi(auditApi.listEntries, {
    query: { subjectUserId: member.id, action: 'member.corrected' },
  });
  expect(items.map(({ details }) => details)).toEqual([
    { reason: 'Typing error', dateOfBirth: '1990-05-14 → 1990-05-15' },
  ]);
});

test('an email correction warns the old address', async ({ stack }) => {
  const { member, correctMember } = await setUpRecord(stack);
  await correctMember({ email: 'moved@example.com' });
  await stack.runJobs();
  expect(stack.listMailTo(member.email)).toMatchObject([
    { subject: 'Your Rumbu email address was changed' },
  ]);
});

test('an email correction signs the member out', async ({ stack }) => {
  const { member, correctMember } = await setUpRecord(stack);
  const callAsMember = stack.createClient(member);
  await callAsMember(accountsApi.listAccounts);
  await correctMember({ email: 'signed.out@example.com' });
  await expect(callAsMember(accountsApi.listAccounts)).rejects.toMatchObject({ status: 401 });
});

test('two members cannot share a pension number', async ({ stack }) => {
  const [first, second] = [await setUpRecord(stack), await setUpRecord(stack)];
  await first.correctMember({ pensionNumber: 'PEN111111111111' });
  await expect(second.correctMember({ pensionNumber: '1111 1111 1111' })).rejects.toMatchObject({
    code: 'pension_number_taken',
  });
});

test('an empty pension number removes it', async ({ stack }) => {
  const { correctMember, getRecord } = await setUpRecord(stack);
  await correctMember({ pensionNumber: 'PEN222222222222' });
  await correctMember({ pensionNumber: '' });
  expect((await getRecord()).pensionNumber).toBeNull();
});

test('a correction cannot make a member underage', async ({ stack }) => {
  const { correctMember } = await setUpRecord(stack);
  const dateOfBirth = `${stack.clock.now().getFullYear() - 10}-01-01`;
  await expect(correctMember({ dateOfBirth })).rejects.toMatchObject({ code: 'underage' });
});
