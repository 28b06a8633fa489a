import type { Feature } from '../feature';
import { runDueDailyReport } from './daily-reports';
import { registerFinanceRoutes } from './routes';

export const financeFeature: Feature = {
  routes: [registerFinanceRoutes],
  sweeps: { runDueDailyReport },
};
