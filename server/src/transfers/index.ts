import type { Feature } from '../feature';
import { registerStaffTransferRoutes, registerTransferRoutes } from './routes';

export const transfersFeature: Feature = {
  routes: [registerTransferRoutes, registerStaffTransferRoutes],
};
