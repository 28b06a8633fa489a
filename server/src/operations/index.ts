import type { Feature } from '../feature';
import { unlockAbandonedJobs } from './jobs';
import { registerOperationsRoutes } from './routes';

export const operationsFeature: Feature = {
  routes: [registerOperationsRoutes],
  sweeps: { unlockAbandonedJobs },
};
