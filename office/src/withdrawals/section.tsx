import { DECIDER_ROLES } from '@rumbu/contract/staff/requests';
import { staffWithdrawalsApi } from '@rumbu/contract/staff/withdrawals';
import { ArrowUpRight, FileText } from 'react-feather';
import { callApi } from '../api';
import type { Section } from '../shell/section';
import { PaymentFilesPage } from './payment-files-page';
import { WithdrawalPage } from './withdrawal-page';
import { WithdrawalsPage } from './withdrawals-page';

export const section: Section = {
  routes: [
    { path: '/withdrawals', roles: DECIDER_ROLES, Component: WithdrawalsPage },
    { path: '/withdrawals/:withdrawalId', roles: DECIDER_ROLES, Component: WithdrawalPage },
    { path: '/payment-files', roles: ['administrator'], Component: PaymentFilesPage },
  ],
  navigation: [
    {
      label: 'Withdrawals',
      path: '/withdrawals',
      icon: ArrowUpRight,
      group: 'Queues',
      order: 30,
      roles: DECIDER_ROLES,
      fetchWaitingCount: async () => (await callApi(staffWithdrawalsApi.countWaiting)).count,
    },
    {
      label: 'Payment files',
      path: '/payment-files',
      icon: FileText,
      group: 'Money',
      order: 20,
      roles: ['administrator'],
      fetchWaitingCount: async () =>
        (await callApi(staffWithdrawalsApi.getPayoutSummary)).payableCount,
    },
  ],
};
