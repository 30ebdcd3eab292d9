import type { Feature } from '../../feature.js';

export const oversightFeature: Feature = {};
