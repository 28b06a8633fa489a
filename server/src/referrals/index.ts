import type { Feature } from '../feature';
import { payReferralRewards } from './rewards';
import { registerReferralRoutes } from './routes';

export const referralsFeature: Feature = {
  routes: [registerReferralRoutes],
  sweeps: { payReferralRewards },
};
