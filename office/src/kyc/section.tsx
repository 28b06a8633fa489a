import { staffKycApi } from '@rumbu/contract/staff/kyc';
import { UserCheck } from 'react-feather';
import { callApi } from '../api';
import type { Section } from '../shell/section';
import { KycPanel } from './member-panel';
import { KycQueuePage } from './queue-page';
import { ReviewPage } from './review-page';

const roles = ['administrator', 'employer'] as const;
const path = '/kyc';
const label = 'KYC';

async function fetchWaitingCount(): Promise<number> {
  return (await callApi(staffKycApi.listSubmissions, { query: { limit: 1 } })).waitingCount;
}

export const section: Section = {
  routes: [
    { path, roles, Component: KycQueuePage },
    {
      path: `${path}/:memberId`,
      roles,
      Component: () => <ReviewPage back={{ to: path, label }} />,
    },
  ],
  navigation: [
    { label, path, icon: UserCheck, group: 'Queues', order: 1, roles, fetchWaitingCount },
  ],
  memberPanels: [{ column: 'aside', order: 1, Component: KycPanel }],
};
