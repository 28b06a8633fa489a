import type { Feature } from '../feature';
import { sendBulkMailJob, sendMailJob } from '../mail/queue';
import { deleteExpiredRateLimits } from '../security/rate-limit';
import { registerSystemRoutes } from './routes';

export const systemFeature: Feature = {
  routes: [registerSystemRoutes],
  jobs: [sendMailJob, sendBulkMailJob],
  sweeps: { deleteExpiredRateLimits },
};
