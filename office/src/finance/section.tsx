import { financeApi } from '@rumbu/contract/staff/finance';
import { Clipboard, RotateCcw } from 'react-feather';
import { callApi } from '../api';
import type { Section } from '../shell/section';
import { DailyReportPage } from './daily-report-page';
import { DailyReportsPage } from './daily-reports-page';
import { ReversalsPage } from './reversals-page';

const roles = ['administrator'] as const;

export const section: Section = {
  routes: [
    { path: '/reversals', roles, Component: ReversalsPage },
    { path: '/daily-reports', roles, Component: DailyReportsPage },
    { path: '/daily-reports/:reportDate', roles, Component: DailyReportPage },
  ],
  navigation: [
    {
      label: 'Reversals',
      path: '/reversals',
      icon: RotateCcw,
      group: 'Money',
      order: 80,
      roles,
      fetchWaitingCount: async () =>
        (await callApi(financeApi.listShortfalls, { query: { limit: 1 } })).openCount,
    },
    {
      label: 'Daily reports',
      path: '/daily-reports',
      icon: Clipboard,
      group: 'Money',
      order: 90,
      roles,
    },
  ],
};
