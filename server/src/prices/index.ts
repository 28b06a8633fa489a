import type { Feature } from '../feature';

export const pricesFeature: Feature = {};
