import { TrendingUp } from 'react-feather';
import type { Section } from '../shell/section';
import { PriceHistoryPage } from './price-history-page';
import { PricesPage } from './prices-page';

const roles = ['administrator'] as const;

export const section: Section = {
  routes: [
    { path: '/prices', roles, Component: PricesPage },
    { path: '/prices/:pfaId', roles, Component: PriceHistoryPage },
  ],
  navigation: [
    { label: 'Unit prices', path: '/prices', icon: TrendingUp, group: 'Money', order: 5, roles },
  ],
};
