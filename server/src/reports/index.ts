import type { Feature } from '../feature';
import { registerReportRoutes } from './routes';

export const reportsFeature: Feature = { routes: [registerReportRoutes] };
