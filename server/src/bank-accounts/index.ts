import type { Feature } from '../feature';

export const bankAccountsFeature: Feature = {};
