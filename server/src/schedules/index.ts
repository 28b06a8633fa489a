import type { Feature } from '../feature';
import { registerScheduleRoutes } from './routes';
import { chargeDueSchedules } from './sweep';

export const schedulesFeature: Feature = {
  routes: [registerScheduleRoutes],
  sweeps: { chargeDueSchedules },
};
