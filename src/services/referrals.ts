import { referralsApi } from '@rumbu/contract/api/referrals';
import { createPagedQuery } from '@rumbu/contract/react/queries';
import { callApi } from './api';

export const referralsQuery = createPagedQuery([referralsApi.listReferrals.path], (cursor) =>
  callApi(referralsApi.listReferrals, { query: { cursor } }),
);

export async function inviteFriend(email: string): Promise<void> {
  await callApi(referralsApi.inviteFriend, { body: { email } });
}
