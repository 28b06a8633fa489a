import { transfersApi } from '@rumbu/contract/api/transfers';
import { withdrawalsApi } from '@rumbu/contract/api/withdrawals';
import { createEmployerUser, linkMemberToEmployer } from '../../dev/factories/employers';
import { createPfa } from '../../dev/factories/pfas';
import { createSampleUser } from '../../dev/factories/users';
import { createEligibleMember, submitWithdrawal } from '../../dev/factories/withdrawals';
import type { TestStack } from './stack';

export async function createAdministratorClient(stack: TestStack) {
  return stack.createClient(await createSampleUser(stack.dependencies, 'administrator'));
}

export async function createLinkedEmployerClient(stack: TestStack, member: { id: string }) {
  const employerUser = await createEmployerUser(stack.dependencies);
  await linkMemberToEmployer(stack.dependencies, member.id, employerUser.employerId);
  return stack.createClient(employerUser);
}

/** A contributor who paid in 50,000 at a price of 1 and has asked to withdraw 20,000. */
export async function createSubmittedWithdrawal(stack: TestStack, memberOptions = {}) {
  const member = await createEligibleMember(stack, '50000', memberOptions);
  const callAsMember = stack.createClient(member);
  const { id: withdrawalId, reference } = await submitWithdrawal(callAsMember, '20000');
  const params = { withdrawalId };
  const getWithdrawal = () => callAsMember(withdrawalsApi.getWithdrawal, { params });
  return { member, callAsMember, withdrawalId, reference, params, getWithdrawal };
}

/** A contributor who paid in 50,000 at a price of 1 and has asked to move to a PFA priced at 2.5. */
export async function createRequestedTransfer(stack: TestStack) {
  const member = await createEligibleMember(stack, '50000');
  const targetPfa = await createPfa(stack.dependencies, { price: '2.5000' });
  const callAsMember = stack.createClient(member);
  const requestTransfer = (toPfaId = targetPfa.id) =>
    callAsMember(transfersApi.requestTransfer, { body: { toPfaId, reason: 'Better service' } });
  const params = { transferId: (await requestTransfer()).id };
  const getLatestTransfer = async () =>
    (await callAsMember(transfersApi.listTransfers, { query: {} })).items[0];
  return { member, targetPfa, callAsMember, params, requestTransfer, getLatestTransfer };
}
