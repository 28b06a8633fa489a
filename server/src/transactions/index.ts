import type { Feature } from '../feature';
import { registerTransactionRoutes } from './routes';

export const transactionsFeature: Feature = { routes: [registerTransactionRoutes] };
