import type { Feature } from '../feature';

export const childrenFeature: Feature = {};
