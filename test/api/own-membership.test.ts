import { transfersApi } from '@rumbu/contract/api/transfers';
import { staffMembersApi } from '@rumbu/contract/staff/members';
import { staffTransfersApi } from '@rumbu/contract/staff/transfers';
import { staffWithdrawalsApi } from '@rumbu/contract/staff/withdrawals';
import { expect } from 'vitest';
import { createPfa } from '../../dev/factories/pfas';
import { createSampleUser } from '../../dev/factories/users';
import { createPensioner, submitWithdrawal } from '../../dev/factories/withdrawals';
import { test } from '../support/api-test';

const REFUSAL = 'This is your own membership. Someone else must decide it.';

async function createMemberWhoIsAdministrator(stack) {
  const member = await createPensioner(stack, '50000');
  const administrator = await createSampleUser(stack.dependencies, 'administrator', {
    email: member.email,
  });
  return {
    member,
    callAsMember: stack.createClient(member),
    callAsAdministrator: stack.createClient(administrator),
  };
}

test('an administrator cannot approve their own withdrawal', async ({ stack }) => {
  const { callAsMember, callAsAdministrator } = await createMemberWhoIsAdministrator(stack);
  const { id: withdrawalId } = await submitWithdrawal(callAsMember, '1000');
  const approval = callAsAdministrator(staffWithdrawalsApi.approveWithdrawal, {
    params: { withdrawalId },
  });
  await expect(approval).rejects.toThrow(REFUSAL);
});

test('an administrator cannot approve their own transfer', async ({ stack }) => {
  const { callAsMember, callAsAdministrator } = await createMemberWhoIsAdministrator(stack);
  const { id: toPfaId } = await createPfa(stack.dependencies);
  const { id: transferId } = await callAsMember(transfersApi.requestTransfer, {
    body: { toPfaId, reason: 'Better returns' },
  });
  const approval = callAsAdministrator(staffTransfersApi.approveTransfer, {
    params: { transferId },
  });
  await expect(approval).rejects.toThrow(REFUSAL);
});

test('an administrator cannot correct their own record', async ({ stack }) => {
  const { member, callAsAdministrator } = await createMemberWhoIsAdministrator(stack);
  const correction = callAsAdministrator(staffMembersApi.correctMember, {
    params: { memberId: member.id },
    body: { dateOfBirth: '1950-01-01', reason: 'Typo' },
  });
  await expect(correction).rejects.toThrow(REFUSAL);
});
