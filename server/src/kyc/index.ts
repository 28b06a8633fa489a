import type { Feature } from '../feature';
import { registerKycRoutes, registerStaffKycRoutes } from './routes';

export const kycFeature: Feature = { routes: [registerKycRoutes, registerStaffKycRoutes] };
