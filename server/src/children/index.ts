import type { Feature } from '../feature';
import { processChildrenOfAge } from './coming-of-age';
import { registerChildRoutes, registerStaffChildRoutes } from './routes';

export const childrenFeature: Feature = {
  routes: [registerChildRoutes, registerStaffChildRoutes],
  sweeps: { processChildrenOfAge },
};
