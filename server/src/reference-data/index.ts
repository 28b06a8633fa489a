import type { Feature } from '../feature';

export const referenceDataFeature: Feature = {};
