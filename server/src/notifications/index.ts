import type { Feature } from '../feature';
import { queueNotificationEmails } from './notify';
import { registerNotificationRoutes } from './routes';

export const notificationsFeature: Feature = {
  routes: [registerNotificationRoutes],
  sweeps: { queueNotificationEmails },
};
