import type { Feature } from '../feature';

export const financeFeature: Feature = {};
