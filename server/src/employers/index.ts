import type { Feature } from '../feature';

export const employersFeature: Feature = {};
