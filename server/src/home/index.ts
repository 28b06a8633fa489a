import type { Feature } from '../feature';
import { registerHomeRoutes } from './routes';

export const homeFeature: Feature = { routes: [registerHomeRoutes] };
