import { kycApi } from '@rumbu/contract/api/kyc';
import { staffKycApi } from '@rumbu/contract/staff/kyc';
import { expect } from 'vitest';
import { createEmployerUser, linkMemberToEmployer } from '../../dev/factories/employers';
import { createMember, createSampleUser } from '../../dev/factories/users';
import { test } from '../support/api-test';
import {
  APPROVAL,
  collectOutcomes,
  createApplicant,
  listAuditActions,
  openReview,
  REJECTION,
} from '../support/kyc';

const createPendingMember = (stack) => createMember(stack.dependencies, { kycStatus: 'pending' });
const getKyc = (stack, member) => stack.createClient(member)(kycApi.getKyc);

async function createLinkedMember(stack, employer) {
  const member = await createPendingMember(stack);
  await linkMemberToEmployer(stack.dependencies, member.id, employer.employerId);
  return member;
}

async function openEmployerReview(stack) {
  const employer = await createEmployerUser(stack.dependencies);
  const member = await createLinkedMember(stack, employer);
  return { member, ...(await openReview(stack, member, employer)) };
}

test('a decision is audited', async ({ stack }) => {
  const member = await createPendingMember(stack);
  await (await openReview(stack, member)).decideKyc(APPROVAL);
  expect(await listAuditActions(stack, member)).toEqual(['kyc.verified']);
});

test('a rejection emails its reason to the member', async ({ stack }) => {
  const member = await createPendingMember(stack);
  await (await openReview(stack, member)).decideKyc(REJECTION);
  await stack.runJobs();
  expect(stack.listMailTo(member.email)).toMatchObject([
    { text: expect.stringContaining(REJECTION.reason) },
  ]);
});

test('of two concurrent decisions, one stands and the other is refused', async ({ stack }) => {
  const member = await createPendingMember(stack);
  const first = await openReview(stack, member);
  const second = await openReview(stack, member);
  const outcomes = await collectOutcomes([first.decideKyc(APPROVAL), second.decideKyc(REJECTION)]);
  expect(outcomes).toEqual(['already_decided', 'ok']);
  expect((await getKyc(stack, member)).events).toHaveLength(2);
});

test('a decision on a replaced submission does not apply to the new one', async ({ stack }) => {
  const { member, submitKyc } = await createApplicant(stack);
  await submitKyc();
  const { decideKyc } = await openReview(stack, member);
  await decideKyc(REJECTION);
  await submitKyc();
  await expect(decideKyc(APPROVAL)).rejects.toThrow('The member has since sent new details.');
});

test('approval is refused until both photos have been scanned', async ({ stack }) => {
  const { member, submitKyc } = await createApplicant(stack);
  await submitKyc();
  const { decideKyc } = await openReview(stack, member);
  await expect(decideKyc(APPROVAL)).rejects.toMatchObject({ code: 'document_not_clean' });
});

test('an administrator cannot decide their own membership', async ({ stack }) => {
  const member = await createPendingMember(stack);
  const administrator = await createSampleUser(stack.dependencies, 'administrator', {
    email: member.email,
  });
  const { decideKyc } = await openReview(stack, member, administrator);
  await expect(decideKyc(APPROVAL)).rejects.toMatchObject({ status: 403 });
});

test('revealing the national ID is audited', async ({ stack }) => {
  const { member, submission, submitKyc } = await createApplicant(stack);
  await submitKyc();
  const { revealNationalId } = await openReview(stack, member);
  expect(await revealNationalId()).toEqual({ nationalId: submission.nationalId });
  expect(await listAuditActions(stack, member)).toEqual(['nationalId.viewed']);
});

test("an employer's queue holds its linked members, oldest first", async ({ stack }) => {
  const employer = await createEmployerUser(stack.dependencies);
  const older = await createLinkedMember(stack, employer);
  await createPendingMember(stack);
  const newer = await createLinkedMember(stack, employer);
  expect(
    await stack.createClient(employer)(staffKycApi.listSubmissions, { query: {} }),
  ).toMatchObject({
    items: [{ memberId: older.id }, { memberId: newer.id }],
    waitingCount: 2,
  });
});

test('an employer cannot decide for a member who is not linked', async ({ stack }) => {
  const { review } = await openReview(stack, await createPendingMember(stack));
  const { callApi } = await openEmployerReview(stack);
  const decision = callApi(staffKycApi.decideKyc, {
    params: { submissionId: review.id },
    body: APPROVAL,
  });
  await expect(decision).rejects.toMatchObject({ status: 404 });
});

test('an employer is not sent the bank account', async ({ stack }) => {
  const { review } = await openEmployerReview(stack);
  expect(review.bankAccount).toBeNull();
});

test.for([
  [APPROVAL, REJECTION],
  [REJECTION, APPROVAL],
])(
  "an administrator overrules an employer's decision %j",
  async ([decision, overrule], { stack }) => {
    const { member, decideKyc } = await openEmployerReview(stack);
    await decideKyc(decision);
    await (await openReview(stack, member)).overruleKyc(overrule);
    expect((await getKyc(stack, member)).status).toBe(overrule.status);
  },
);

test("an administrator's decision cannot be overruled", async ({ stack }) => {
  const { decideKyc, overruleKyc } = await openReview(stack, await createPendingMember(stack));
  await decideKyc(APPROVAL);
  await expect(overruleKyc(REJECTION)).rejects.toMatchObject({ code: 'already_decided' });
});
