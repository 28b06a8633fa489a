import type { Feature } from '../feature';
import { registerReferenceDataRoutes } from './routes';

export const referenceDataFeature: Feature = { routes: [registerReferenceDataRoutes] };
