import { staffBankAccountsApi } from '@rumbu/contract/staff/bank-accounts';
import { CheckSquare } from 'react-feather';
import { callApi } from '../api';
import { ReviewPage } from '../kyc/review-page';
import type { Section } from '../shell/section';
import { BankAccountQueuePage } from './queue-page';

const roles = ['administrator'] as const;
const path = '/bank-accounts';
const label = 'Bank accounts';

async function fetchWaitingCount(): Promise<number> {
  const page = await callApi(staffBankAccountsApi.listPendingBankAccounts, { query: { limit: 1 } });
  return page.waitingCount;
}

export const section: Section = {
  routes: [
    { path, roles, Component: BankAccountQueuePage },
    {
      path: `${path}/:memberId`,
      roles,
      Component: () => <ReviewPage back={{ to: path, label }} />,
    },
  ],
  navigation: [
    { label, path, icon: CheckSquare, group: 'Queues', order: 2, roles, fetchWaitingCount },
  ],
};
