import { hasErrorCode } from '@rumbu/contract';
import { kycApi, type KycSubmission } from '@rumbu/contract/api/kyc';
import { callApi, createQuery } from './api';

export const kycQuery = createQuery(kycApi.getKyc);

export async function submitKyc(submission: KycSubmission): Promise<void> {
  try {
    await callApi(kycApi.submitKyc, { body: submission });
  } catch (error) {
    // An earlier attempt took effect, and its reply was lost.
    const isRepeat = hasErrorCode(error, 'kyc_already_submitted');
    if (!isRepeat) throw error;
  }
}
