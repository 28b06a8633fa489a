import { kycApi } from '@rumbu/contract/api/kyc';
import { expect } from 'vitest';
import { postContribution } from '../../dev/factories/contributions';
import { SAMPLE_FILES, uploadSampleDocument } from '../../dev/factories/documents';
import { createPfa } from '../../dev/factories/pfas';
import { findCurrentSubmission } from '../../server/src/kyc/status';
import { findOwnAccount } from '../../server/src/ledger/accounts';
import { test } from '../support/api-test';
import { APPROVAL, createApplicant, openReview, REJECTION } from '../support/kyc';

async function createRejectedApplicant(stack, { isBankAccountVerified = false } = {}) {
  const applicant = await createApplicant(stack);
  await applicant.submitKyc();
  await stack.runJobs();
  const { decideKyc, decideBankAccount } = await openReview(stack, applicant.member);
  if (isBankAccountVerified) await decideBankAccount(APPROVAL);
  await decideKyc(REJECTION);
  return applicant;
}

test('submitting opens the pension account at the chosen PFA', async ({ stack }) => {
  const { member, submission, submitKyc } = await createApplicant(stack);
  expect(await submitKyc()).toMatchObject({ status: 'pending' });
  expect(await findOwnAccount(stack.db, member.id)).toMatchObject({
    pfaId: submission.pfaId,
    totalValue: '0.00',
  });
});

test('the national ID is stored encrypted and returned masked', async ({ stack }) => {
  const { member, submitKyc } = await createApplicant(stack);
  const { submission } = await submitKyc({ nationalId: ' 123-4567 8901 ' });
  const { encryptedNationalId } = await findCurrentSubmission(stack.db, member.id);
  expect(submission.maskedNationalId).toBe('••• •••• 8901');
  expect(encryptedNationalId.includes('12345678901')).toBe(false);
});

test('two members cannot hold one national ID', async ({ stack }) => {
  const first = await createApplicant(stack);
  const second = await createApplicant(stack);
  await first.submitKyc();
  await expect(second.submitKyc({ nationalId: first.submission.nationalId })).rejects.toMatchObject(
    { code: 'national_id_taken' },
  );
});

test('a rejected submission frees its national ID', async ({ stack }) => {
  const { submission } = await createRejectedApplicant(stack);
  const { submitKyc } = await createApplicant(stack);
  expect(await submitKyc({ nationalId: submission.nationalId })).toMatchObject({
    status: 'pending',
  });
});

test('a pending submission cannot be replaced', async ({ stack }) => {
  const { submitKyc } = await createApplicant(stack);
  await submitKyc();
  await expect(submitKyc()).rejects.toMatchObject({ code: 'kyc_already_submitted' });
});

test("a submission cannot use another user's upload", async ({ stack }) => {
  const { submission } = await createApplicant(stack);
  const { submitKyc } = await createApplicant(stack);
  await expect(submitKyc({ idDocumentId: submission.idDocumentId })).rejects.toMatchObject({
    code: 'document_missing',
  });
});

test('a photo that fails its scan rejects the submission', async ({ stack }) => {
  const { callApi, submitKyc } = await createApplicant(stack);
  const idDocumentId = await uploadSampleDocument(callApi, 'id', {
    content: SAMPLE_FILES.rejected,
  });
  await submitKyc({ idDocumentId });
  await stack.runJobs();
  expect(await callApi(kycApi.getKyc)).toMatchObject({
    status: 'rejected',
    rejectReason: 'The ID photo did not pass our virus scan. Take a new one.',
  });
});

test('the history keeps every status change', async ({ stack }) => {
  const { submitKyc } = await createRejectedApplicant(stack);
  expect((await submitKyc()).events).toMatchObject([
    { fromStatus: 'none', toStatus: 'pending' },
    { fromStatus: 'pending', toStatus: 'rejected', reason: REJECTION.reason },
    { fromStatus: 'rejected', toStatus: 'pending' },
  ]);
});

test('a resubmission moves an account with no transactions to another PFA', async ({ stack }) => {
  const { submitKyc } = await createRejectedApplicant(stack);
  const { id: pfaId } = await createPfa(stack.dependencies);
  expect((await submitKyc({ pfaId })).submission.pfaId).toBe(pfaId);
});

test('a resubmission cannot move units to another PFA', async ({ stack }) => {
  const { member, submitKyc } = await createRejectedApplicant(stack);
  const account = await findOwnAccount(stack.db, member.id);
  await postContribution(stack.dependencies, account.id, '10000');
  const { id: pfaId } = await createPfa(stack.dependencies, { price: '5.0000' });
  await expect(submitKyc({ pfaId })).rejects.toMatchObject({ code: 'pfa_locked' });
  expect((await findOwnAccount(stack.db, member.id)).totalValue).toBe('10000.00');
});

test('a resubmission cannot change a verified bank account', async ({ stack }) => {
  const { submitKyc } = await createRejectedApplicant(stack, { isBankAccountVerified: true });
  await expect(submitKyc({ accountNumber: '0123456789' })).rejects.toMatchObject({
    code: 'bank_account_verified',
  });
});

test('a resubmission needs its bank account verified again', async ({ stack }) => {
  const { submitKyc } = await createRejectedApplicant(stack, { isBankAccountVerified: true });
  expect((await submitKyc()).submission.bankAccount.status).toBe('pending');
});
