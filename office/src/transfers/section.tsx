import { DECIDER_ROLES } from '@rumbu/contract/staff/requests';
import { staffTransfersApi } from '@rumbu/contract/staff/transfers';
import { Shuffle } from 'react-feather';
import { callApi } from '../api';
import type { Section } from '../shell/section';
import { TransferPage } from './transfer-page';
import { TransfersPage } from './transfers-page';

export const section: Section = {
  routes: [
    { path: '/transfers', roles: DECIDER_ROLES, Component: TransfersPage },
    { path: '/transfers/:transferId', roles: DECIDER_ROLES, Component: TransferPage },
  ],
  navigation: [
    {
      label: 'Transfers',
      path: '/transfers',
      icon: Shuffle,
      group: 'Queues',
      order: 35,
      roles: DECIDER_ROLES,
      fetchWaitingCount: async () => (await callApi(staffTransfersApi.countWaiting)).count,
    },
  ],
};
