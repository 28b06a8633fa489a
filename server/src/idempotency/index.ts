import type { Feature } from '../feature';
import { registerIdempotencyRoutes } from './routes';

export const idempotencyFeature: Feature = { routes: [registerIdempotencyRoutes] };
