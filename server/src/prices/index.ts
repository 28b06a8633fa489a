import type { Feature } from '../feature';
import { registerPriceRoutes } from './routes';

export const pricesFeature: Feature = { routes: [registerPriceRoutes] };
