import type { Feature } from '../feature';
import { registerMemberRoutes } from './routes';

export const membersFeature: Feature = { routes: [registerMemberRoutes] };
