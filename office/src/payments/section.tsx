import { staffPaymentsApi } from '@rumbu/contract/staff/payments';
import { CreditCard } from 'react-feather';
import { callApi } from '../api';
import type { Section } from '../shell/section';
import { StuckPaymentsPage } from './stuck-payments-page';

const page = { path: '/stuck-payments', roles: ['administrator'] } as const;

export const section: Section = {
  routes: [{ ...page, Component: StuckPaymentsPage }],
  navigation: [
    {
      ...page,
      label: 'Stuck payments',
      icon: CreditCard,
      group: 'Queues',
      order: 80,
      fetchWaitingCount: async () => (await callApi(staffPaymentsApi.countStuckPayments)).count,
    },
  ],
};
