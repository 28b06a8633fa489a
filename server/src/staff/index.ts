import { registerAuditRoutes } from '../audit/routes';
import type { Feature } from '../feature';
import { registerStaffUserRoutes } from './routes';

export const staffFeature: Feature = { routes: [registerStaffUserRoutes, registerAuditRoutes] };
