import { kycApi } from '@rumbu/contract/api/kyc';
import { staffBankAccountsApi } from '@rumbu/contract/staff/bank-accounts';
import { staffKycApi } from '@rumbu/contract/staff/kyc';
import { buildKycSubmission, ensureSampleBank } from '../../dev/factories/kyc';
import { createPfa } from '../../dev/factories/pfas';
import { createSampleUser } from '../../dev/factories/users';

export const APPROVAL = { status: 'verified' } as const;
export const REJECTION = { status: 'rejected', reason: 'The name does not match.' } as const;

/** A member whose photos are uploaded and not yet scanned, ready to submit KYC. */
export async function createApplicant(stack) {
  await ensureSampleBank(stack.dependencies);
  const member = await createSampleUser(stack.dependencies, 'member');
  const callApi = stack.createClient(member);
  const { id: pfaId } = await createPfa(stack.dependencies);
  const submission = await buildKycSubmission(callApi, { pfaId });
  const submitKyc = (overrides = {}) =>
    callApi(kycApi.submitKyc, { body: { ...submission, ...overrides } });
  return { member, callApi, submission, submitKyc };
}

/** Loads the member's review as `reviewer`, or as a new administrator, with its decision calls. */
export async function openReview(stack, member, reviewer?) {
  const callApi = stack.createClient(
    reviewer ?? (await createSampleUser(stack.dependencies, 'administrator')),
  );
  const review = await callApi(staffKycApi.getReview, { params: { memberId: member.id } });
  const params = { submissionId: review.id, bankAccountId: review.bankAccount?.id };
  return {
    callApi,
    review,
    decideKyc: (body) => callApi(staffKycApi.decideKyc, { params, body }),
    overruleKyc: (body) => callApi(staffKycApi.overruleKyc, { params, body }),
    revealNationalId: () => callApi(staffKycApi.revealNationalId, { params }),
    decideBankAccount: (body) => callApi(staffBankAccountsApi.decideBankAccount, { params, body }),
  };
}

export async function listAuditActions(stack, member) {
  const events = await stack.db
    .selectFrom('auditEvents')
    .select('action')
    .where('subjectUserId', '=', member.id)
    .orderBy('id')
    .execute();
  return events.map(({ action }) => action);
}

/** Resolves to the sorted outcomes of `requests`: "ok" or an error code. */
export async function collectOutcomes(requests) {
  const results = await Promise.allSettled(requests);
  return results
    .map((result) => (result.status === 'fulfilled' ? 'ok' : result.reason.code))
    .toSorted();
}
