import type { Feature } from '../feature';

export const referralsFeature: Feature = {};
