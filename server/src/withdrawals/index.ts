import type { Feature } from '../feature';
import { registerWithdrawalRoutes } from './routes';
import { registerPaymentFileRoutes, registerStaffWithdrawalRoutes } from './staff-routes';

export const withdrawalsFeature: Feature = {
  routes: [registerWithdrawalRoutes, registerStaffWithdrawalRoutes, registerPaymentFileRoutes],
};
