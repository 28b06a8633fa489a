import { remittancesApi } from '@rumbu/contract/staff/remittances';
import { Layers } from 'react-feather';
import { callApi } from '../api';
import type { Section } from '../shell/section';
import { NewRemittancePage } from './new-remittance-page';
import { RemittancePage } from './remittance-page';
import { RemittancesPage } from './remittances-page';

const roles = ['administrator', 'employer'] as const;

export const section: Section = {
  routes: [
    { path: '/remittances', roles, Component: RemittancesPage },
    { path: '/remittances/new', roles: ['employer'], Component: NewRemittancePage },
    { path: '/remittances/:remittanceId', roles, Component: RemittancePage },
  ],
  navigation: [
    {
      label: 'Remittances',
      path: '/remittances',
      icon: Layers,
      group: 'Money',
      order: 25,
      roles,
      fetchWaitingCount: async () =>
        (await callApi(remittancesApi.listRemittances, { query: { limit: 1 } })).awaitingCount,
    },
  ],
};
