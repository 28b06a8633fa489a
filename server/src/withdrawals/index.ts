import type { Feature } from '../feature';

export const withdrawalsFeature: Feature = {};
