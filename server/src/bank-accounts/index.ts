import type { Feature } from '../feature';
import { registerBankAccountRoutes } from './routes';

export const bankAccountsFeature: Feature = { routes: [registerBankAccountRoutes] };
