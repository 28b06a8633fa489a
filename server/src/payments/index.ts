import type { Feature } from '../feature';
import { deleteGatewayCardJob } from './cards';
import { registerGatewayRoutes } from './gateway-routes';
import { registerPaymentRoutes } from './routes';
import { registerStaffPaymentRoutes } from './staff-routes';
import { checkDuePayments } from './sweep';

export const paymentsFeature: Feature = {
  routes: [registerPaymentRoutes, registerGatewayRoutes, registerStaffPaymentRoutes],
  jobs: [deleteGatewayCardJob],
  sweeps: { checkDuePayments },
};
