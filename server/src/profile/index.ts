import type { Feature } from '../feature';
import { registerProfileRoutes } from './routes';

export const profileFeature: Feature = { routes: [registerProfileRoutes] };
